import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];

const NO_DEV_CODE = {
  regex: "(^|/)(dev|test|e2e)/|^(react-native-web|react-dom|sql\\.js)",
  message: "Production code must not import development or test code.",
};
const NO_NATIVE_LIBRARIES = {
  regex:
    "/platform/|^@(dr\\.pogodin|op-engineering|react-native-[^/]+)/|^react-native-(?!(svg|reanimated|worklets|gesture-handler|safe-area-context|screens)$)",
  message: "Only src/platform imports native libraries. Use a member of Services.",
};
const NO_ICON_BARREL = {
  regex: "^lucide-react-native$",
  allowTypeImports: true,
  message: "Import each icon from lucide-react-native/icons/<name>.",
};

/** Forbids runtime imports from the directories named in `layers`. */
function forbidLayers(layers) {
  return {
    regex: `^\\.\\./(.*/)?(${layers.join("|")})/`,
    allowTypeImports: true,
    message: "Imports point one way: screens, store, data, core.",
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
  };
}

const APP_PATTERNS = [NO_DEV_CODE, NO_NATIVE_LIBRARIES, NO_ICON_BARREL];

export default defineConfig(
  { ignores: ["android/", "ios/", "server/", "out/", "**/*.generated.ts"] },
  js.configs.recommended,
  typescript.configs.recommended,
  { files: ["{src,dev}/**"], ignores: TEST_FILES, extends: [reactHooks.configs.flat.recommended] },
  {
    files: ["**/*.{js,mjs}"],
    languageOptions: { globals: globals.node },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      eqeqeq: "error",
    },
  },
  restrictImports(["src/**"], APP_PATTERNS),
  restrictImports(["src/platform/**", "index.js"], [NO_DEV_CODE, NO_ICON_BARREL]),
  restrictImports(
    ["src/core/**"],
    [...APP_PATTERNS, forbidLayers(["features", "account", "components", "navigation"])],
  ),
  restrictImports(["src/components/**"], [...APP_PATTERNS, forbidLayers(["features"])]),
  restrictImports(
    ["src/features/*/{screens,components}/**"],
    [...APP_PATTERNS, forbidLayers(["data"])],
  ),
  restrictImports(
    ["src/features/*/store/**"],
    [...APP_PATTERNS, forbidLayers(["screens", "components"])],
  ),
  restrictImports(
    ["src/features/*/data/**"],
    [...APP_PATTERNS, forbidLayers(["screens", "components", "store"])],
  ),
  restrictImports(
    ["src/features/*/domain/**"],
    [
      ...APP_PATTERNS,
      forbidLayers(["screens", "components", "store", "data", "services", "account"]),
      { regex: "^react", message: "Domain code is pure and imports no framework." },
    ],
  ),
);
