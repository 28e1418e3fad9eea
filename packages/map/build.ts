import { createHash } from "node:crypto";
import { mkdir, readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";

const PAGES_DIRECTORY = path.join(__dirname, "src/pages");
const RASTER_WORKER_PATH = path.join(__dirname, "src/rasters/worker.ts");
const OUTPUT_DIRECTORY = path.join(__dirname, "dist");

/** Allows the page's own script and in-memory resources, and no network access. */
function createContentSecurityPolicy(script: string): string {
  const scriptHash = createHash("sha256").update(script).digest("base64");
  return [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}'`,
    "style-src 'unsafe-inline'",
    "font-src data:",
    "img-src data: blob:",
    "worker-src blob:",
    // Safari before 15.5 reads this directive instead of worker-src.
    "child-src blob:",
    "base-uri 'none'",
    "form-action 'none'",
  ].join("; ");
}

function renderHtml(script: string, stylesheet: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createContentSecurityPolicy(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no, viewport-fit=cover">
<style>${stylesheet}</style>
</head>
<body><script>${script}</script></body>
</html>
`;
}

async function bundleEntry(entryPath: string, define?: Record<string, string>) {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    minify: true,
    write: false,
    target: ["safari15", "chrome90"],
    loader: { ".woff2": "dataurl" },
    define,
  });
  const getOutput = (extension: string) =>
    outputFiles.find((file) => file.path.endsWith(extension))?.text ?? "";
  return { script: getOutput(".js"), stylesheet: getOutput(".css") };
}

async function buildPage(entryFileName: string, workerScript: string): Promise<void> {
  const { script, stylesheet } = await bundleEntry(path.join(PAGES_DIRECTORY, entryFileName), {
    RASTER_WORKER_SCRIPT: JSON.stringify(workerScript),
  });
  const outputPath = path.join(OUTPUT_DIRECTORY, `${path.parse(entryFileName).name}.html`);
  await writeFile(outputPath, renderHtml(script, stylesheet));
}

/** Writes one self-contained HTML file to dist/ for each entry file in src/pages/. */
async function buildPages(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const entryFileNames = (await readdir(PAGES_DIRECTORY)).filter((name) => /^\w+\.ts$/.test(name));
  const worker = await bundleEntry(RASTER_WORKER_PATH);
  await Promise.all(entryFileNames.map((name) => buildPage(name, worker.script)));
}

void buildPages();
