import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

export function resolvePath(relativePath: string): string {
  return path.resolve(ROOT_DIRECTORY, relativePath);
}

export const PYTHON = resolvePath("server/.venv/bin/python");
export const SERVER_CLI = resolvePath("server/.venv/bin/vertecor");
export const VITE = resolvePath("node_modules/.bin/vite");
export const VITE_CONFIG = resolvePath("dev/vite.config.mts");
