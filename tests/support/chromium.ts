import type { LaunchOptions } from "@playwright/test";
import which from "which";

/** The headless shell is preferred because it loads no browser UI for each context. */
const EXECUTABLE_NAMES = ["chromium-headless-shell", "chromium"];

function findChromium(): string {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium was not found: set CHROMIUM_PATH.");
  return executablePath;
}

/** Software compositing is faster, but can leave a blank band on a map that a sheet overlaps. */
export function getChromiumOptions(compositor: "software" | "gpu" = "software"): LaunchOptions {
  return {
    executablePath: findChromium(),
    // SwiftShader provides WebGL without a GPU.
    args: [
      "--use-angle=swiftshader",
      "--enable-unsafe-swiftshader",
      ...(compositor === "software" ? ["--disable-gpu-compositing"] : []),
      "--disable-gpu-rasterization",
      "--disable-quic",
    ],
  };
}
