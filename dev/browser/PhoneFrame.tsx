import type { CSSProperties } from "react";

const MAX_PHONE_WIDTH = 600;

export function isDesktopWindow(): boolean {
  return window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads this page again in a phone-sized iframe, where the app measures a phone's window. */
export function PhoneFrame() {
  return (
    <div style={styles.backdrop}>
      <iframe title="Toposcope" src={window.location.href} style={styles.phone} />
      <p style={styles.hint}>In the Finder, the arrow keys turn the phone.</p>
    </div>
  );
}

const styles = {
  backdrop: { flex: 1, display: "grid", placeItems: "center", background: "#cbd5e1" },
  hint: {
    position: "absolute",
    left: 20,
    bottom: 8,
    width: 150,
    font: "14px system-ui",
    color: "#334155",
  },
  phone: {
    width: 390,
    height: "min(844px, 100vh - 48px)",
    border: "10px solid #0f172a",
    borderRadius: 44,
    background: "#ffffff",
    boxShadow: "0 24px 60px rgba(15, 23, 42, 0.35)",
  },
} satisfies Record<string, CSSProperties>;
