import type { LaunchOptions } from "@playwright/test";
import which from "which";

/** Software compositing is faster, but can leave a blank band on a map that a sheet overlaps. */
export function getChromiumOptions(compositor: "software" | "gpu" = "software"): LaunchOptions {
  const executablePath = which.sync(process.env.CHROMIUM_PATH ?? "chromium", { nothrow: true });
  if (!executablePath) throw new Error("Chromium was not found: set CHROMIUM_PATH.");

  return {
    executablePath,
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
