import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

/** Builds the WebView pages into packages/map/dist. */
export async function buildPages(): Promise<void> {
  await promisify(execFile)("npm", ["run", "build"], {
    cwd: path.join(__dirname, "../packages/map"),
  });
}
