import type { LaunchOptions } from "@playwright/test";
import which from "which";

export function getChromiumOptions(): LaunchOptions {
  const executablePath = which.sync(process.env.CHROMIUM_PATH ?? "chromium", { nothrow: true });
  if (!executablePath) throw new Error("Chromium was not found: set CHROMIUM_PATH.");

  return {
    executablePath,
    // SwiftShader provides WebGL without a GPU. Chromium's own software path draws the rest faster.
    args: [
      "--use-angle=swiftshader",
      "--enable-unsafe-swiftshader",
      "--disable-gpu-compositing",
      "--disable-gpu-rasterization",
      "--disable-quic",
    ],
  };
}
