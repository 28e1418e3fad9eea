import { readFileSync } from "node:fs";
import path from "node:path";

import { REPOSITORY_DIRECTORY } from "./runProgram";

export function requireVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`The environment variable ${name} is not set.`);
  return value;
}

export function getReferencePath(relativePath: string): string {
  const directory = requireVariable("REFERENCE_DATA_DIRECTORY");
  return path.resolve(REPOSITORY_DIRECTORY, directory, relativePath);
}

export function readReferenceJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(getReferencePath(relativePath), "utf8")) as Content;
}
