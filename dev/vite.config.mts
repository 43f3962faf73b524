import { transformAsync } from "@babel/core";
import path from "node:path";
import { defineConfig, type Plugin } from "vite";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "..");

/** Libraries ship their browser code as `.web.*` files. The app's own source has none. */
const EXTENSIONS = [".web.tsx", ".web.ts", ".web.mjs", ".web.js", ".tsx", ".ts", ".mjs", ".js"];

/** Runs the worklets Babel plugin, as Metro does, on the source files that can hold a worklet. */
function compileWorklets(): Plugin {
  return {
    name: "compile-worklets",
    enforce: "pre",
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler|worklets)|["']worklet["']/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          cwd: ROOT_DIRECTORY,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: filename.endsWith("x") ? ["typescript", "jsx"] : ["typescript"] },
          plugins: ["react-native-worklets/plugin"],
        });
        return { code: result?.code ?? source, map: JSON.stringify(result?.map) };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: path.join(import.meta.dirname, "preview"),
  publicDir: path.join(import.meta.dirname, "samples"),
  cacheDir: path.join(ROOT_DIRECTORY, "node_modules/.vite"),
  clearScreen: false,
  plugins: [compileWorklets()],
  define: { __DEV__: String(mode === "development"), global: "globalThis" },
  oxc: { jsx: { runtime: "automatic" } },
  resolve: { alias: { "react-native": "react-native-web" }, extensions: EXTENSIONS },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  build: { minify: false, reportCompressedSize: false, chunkSizeWarningLimit: Infinity },
  server: {
    host: "127.0.0.1",
    strictPort: true,
    fs: { allow: [ROOT_DIRECTORY] },
    proxy: {
      "/api": {
        target: process.env.API_URL ?? "http://127.0.0.1:8000",
        ws: true,
        rewrite: (url: string): string => url.slice("/api".length),
      },
    },
  },
}));
