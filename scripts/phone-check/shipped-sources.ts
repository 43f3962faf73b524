const APP_SOURCE = /^(index\.js|app\.json|src\/.+|assets\/.+)$/;
const TEST_SOURCE = /\.test\.tsx?$/;

/** The preview's stand-ins. npm marks some as optional peers of app dependencies, not as `dev`. */
const PREVIEW_PACKAGES = ["react-native-web", "react-dom", "sql.js"];

/** The `packages` object of package-lock.json, keyed by directory. */
export type LockedPackages = Record<string, { dev?: boolean }>;

/** Returns the directory of the innermost package that contains `source`, or undefined. */
export function getPackageDirectory(source: string): string | undefined {
  return /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(source)?.[0];
}

export function getPackageName(directory: string): string {
  return directory.replace(/^.*node_modules\//, "");
}

/** Returns the `sources` (paths from the project root) that must not be in a release bundle. */
export function findForbiddenSources(sources: string[], packages: LockedPackages): string[] {
  return sources.filter((source) => {
    const directory = getPackageDirectory(source);
    if (directory === undefined) {
      return !APP_SOURCE.test(source) || TEST_SOURCE.test(source);
    }
    return packages[directory]?.dev || PREVIEW_PACKAGES.includes(getPackageName(directory));
  });
}
