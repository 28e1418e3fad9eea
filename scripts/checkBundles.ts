/** Fails when a production bundle or the server binary contains development code. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { SERVER_DIRECTORY } from "./devServer";

const BUNDLE_DIRECTORY = path.join(__dirname, "../packages/app/dist/_expo/static/js");
const DEVELOPMENT_SOURCE = /^(\.\.\/)*\/?(dev|tests)\/|@toposcope\/dev\/|packages\/.*\/testing\//;

function listBundledSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => readFileSync(path.join(directory, fileName), "utf8"))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
  if (sources.length === 0) throw new Error(`${directory} contains no source map.`);
  return sources;
}

function listServerPackages(): string[] {
  const options = { cwd: SERVER_DIRECTORY, encoding: "utf8" } as const;
  return execFileSync("go", ["list", "-deps", "./cmd/toposcope"], options).split("\n");
}

const violations = [
  ...["ios", "android"].flatMap(listBundledSources).filter((name) => DEVELOPMENT_SOURCE.test(name)),
  ...listServerPackages().filter((name) => name.startsWith("toposcope/server/dev")),
];

if (violations.length > 0) {
  console.error(`Production builds contain development code:\n${violations.join("\n")}`);
  process.exit(1);
}
console.log("Production builds contain no development code.");
