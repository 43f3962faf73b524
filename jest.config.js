const ES_MODULE_PACKAGES = [
  "react-native[^/]*",
  "@react-native[^/]*",
  "@react-navigation",
  "lucide-react-native",
  "standard-navigation",
  "uuid",
];

module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "react-native-reanimated/jest/resolver.js",
  roots: ["<rootDir>/src", "<rootDir>/scripts", "<rootDir>/test"],
  testMatch: ["**/*.test.ts?(x)"],
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  transform: { "\\.m?[jt]sx?$": "babel-jest" },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
  // The first render in a file transforms much of React Native when the cache is cold.
  testTimeout: 240_000,
};
