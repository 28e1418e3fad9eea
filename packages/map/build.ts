import { createHash } from "node:crypto";
import { mkdir, readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";

const PAGES_DIRECTORY = path.join(__dirname, "src/pages");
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

async function buildPage(entryFileName: string): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [path.join(PAGES_DIRECTORY, entryFileName)],
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    minify: true,
    write: false,
    target: ["safari15", "chrome90"],
    loader: { ".woff2": "dataurl" },
  });
  const getOutput = (extension: string) =>
    outputFiles.find((file) => file.path.endsWith(extension))?.text ?? "";

  const outputPath = path.join(OUTPUT_DIRECTORY, `${path.parse(entryFileName).name}.html`);
  await writeFile(outputPath, renderHtml(getOutput(".js"), getOutput(".css")));
}

/** Writes one self-contained HTML file to dist/ for each entry file in src/pages/. */
async function buildPages(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const entryFileNames = (await readdir(PAGES_DIRECTORY)).filter((name) => /^\w+\.ts$/.test(name));
  await Promise.all(entryFileNames.map(buildPage));
}

void buildPages();
