/** Checks the release build of both platforms as far as is possible without their SDKs. */
import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { isAbsolute, relative } from "node:path";
import {
  findForbiddenSources,
  getPackageDirectory,
  getPackageName,
  type LockedPackages,
} from "./shipped-sources";

type Platform = "android" | "ios";

const OUTPUT_DIRECTORY = "out/phone";
const REACT_NATIVE_CLI = "node_modules/react-native/cli.js";
const CODEGEN_SCRIPT = "node_modules/react-native/scripts/generate-codegen-artifacts.js";
const HERMES_BUILD = process.platform === "darwin" ? "osx-bin" : "linux64-bin";
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_BUILD}/hermesc`;

/** Inlined into the bundles and never contacted. */
const API_URL = "https://api.vertecor.invalid";

function runProgram(file: string, args: string[]): string {
  const { status, stdout, error } = spawnSync(file, args, {
    encoding: "utf8",
    env: { ...process.env, VERTECOR_API_URL: API_URL },
    maxBuffer: Infinity,
    stdio: ["ignore", "pipe", "inherit"],
  });
  // Metro prints its errors to the standard output.
  assert(status === 0, error ?? `${file} ${args.join(" ")} exited with ${status}\n${stdout}`);
  return stdout;
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, "utf8")) as Value;
}

/** Builds the release bundle and returns the paths of its modules, from the project root. */
function buildBundle(platform: Platform, bundlePath: string): string[] {
  runProgram(process.execPath, [
    ...[REACT_NATIVE_CLI, "bundle", "--platform", platform, "--entry-file", "index.js"],
    // The native builds also pass Hermes an unminified bundle.
    ...["--dev", "false", "--minify", "false"],
    ...["--bundle-output", bundlePath, "--sourcemap-output", `${bundlePath}.map`],
    ...["--assets-dest", `${OUTPUT_DIRECTORY}/assets-${platform}`],
  ]);
  assert(readFileSync(bundlePath, "utf8").includes(API_URL), `${bundlePath} lacks ${API_URL}`);
  // Metro's virtual modules, such as its prelude, have no absolute path or no file.
  return readJson<{ sources: string[] }>(`${bundlePath}.map`)
    .sources.filter((source) => isAbsolute(source) && existsSync(source))
    .map((source) => relative(".", source));
}

function checkShippedSources(sources: string[]): void {
  assert(sources.includes("src/app.tsx"), "The source map does not list src/app.tsx");
  const { packages } = readJson<{ packages: LockedPackages }>("package-lock.json");
  const forbiddenSources = findForbiddenSources(sources, packages);
  assert(forbiddenSources.length === 0, `The bundle contains ${forbiddenSources.join(", ")}`);
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  runProgram(HERMES_COMPILER, ["-O", "-w", "-emit-binary", "-out", bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

/** Returns the declared and the bundled packages that contain native code. */
function listNativePackages(sources: string[]): string[] {
  const { dependencies } = readJson<{ dependencies: Record<string, string> }>("package.json");
  const directories = new Set([
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...sources.flatMap((source) => getPackageDirectory(source) ?? []),
  ]);
  return [...directories]
    .filter((directory) => readdirSync(directory).some((name) => name.endsWith(".podspec")))
    .map(getPackageName)
    .filter((name) => name !== "react-native");
}

function checkAutolinking(platform: Platform, nativePackages: string[]): void {
  const output = runProgram(process.execPath, [REACT_NATIVE_CLI, "config", "--platform", platform]);
  const { project, dependencies } = JSON.parse(output) as {
    project: Partial<Record<Platform, unknown>>;
    dependencies: Record<string, { platforms: Partial<Record<Platform, unknown>> }>;
  };
  assert(project[platform], `The React Native CLI finds no ${platform} project`);
  const unlinkedPackages = nativePackages.filter(
    (name) => !dependencies[name]?.platforms[platform],
  );
  assert(unlinkedPackages.length === 0, `Autolinking omits ${unlinkedPackages.join(", ")}`);
}

/** Returns the number of generated files. */
function generateNativeCode(platform: Platform): number {
  const directory = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
  runProgram(process.execPath, [CODEGEN_SCRIPT, "-p", ".", "-t", platform, "-o", directory]);
  const entries = readdirSync(directory, { recursive: true, withFileTypes: true });
  const fileCount = entries.filter((entry) => entry.isFile()).length;
  assert(fileCount > 0, `Codegen wrote no file to ${directory}`);
  return fileCount;
}

function checkPlatform(platform: Platform): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sources = buildBundle(platform, bundlePath);
  checkShippedSources(sources);
  console.log(`${platform}: bundled ${sources.length} modules, none for development or tests`);

  const megabytes = compileBytecode(bundlePath) / 1e6;
  console.log(`${platform}: compiled ${megabytes.toFixed(1)} MB of Hermes bytecode`);

  const nativePackages = listNativePackages(sources);
  checkAutolinking(platform, nativePackages);
  console.log(`${platform}: autolinked all ${nativePackages.length} native packages`);

  console.log(`${platform}: generated ${generateNativeCode(platform)} native source files`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkPlatform("android");
checkPlatform("ios");
