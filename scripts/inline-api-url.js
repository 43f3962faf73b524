const VARIABLE_NAME = "VERTECOR_API_URL";

// 10.0.2.2 is the Android emulator's alias of the host's loopback interface.
const DEBUG_URLS = { android: "http://10.0.2.2:8000", ios: "http://localhost:8000" };

/**
 * @param {string} configuredUrl
 * @param {boolean} isRelease
 * @param {"android" | "ios"} platform
 * @returns {string} The server's address, without a trailing slash.
 */
function resolveApiUrl(configuredUrl, isRelease, platform) {
  const url = configuredUrl.trim() || (isRelease ? "" : DEBUG_URLS[platform]);
  const protocols = isRelease ? ["https:"] : ["https:", "http:"];
  if (!URL.canParse(url) || !protocols.includes(new URL(url).protocol)) {
    throw new Error(
      `${VARIABLE_NAME} must be a URL with protocol ${protocols.join(" or ")}, got "${configuredUrl}"`,
    );
  }
  return new URL(url).href.replace(/\/+$/, "");
}

/**
 * Babel plugin that replaces `process.env.VERTECOR_API_URL` with the server's address.
 *
 * @param {import("@babel/core").ConfigAPI & typeof import("@babel/core")} api
 * @returns {import("@babel/core").PluginObj}
 */
module.exports = function inlineApiUrl(api) {
  const configuredUrl = api.cache.using(() => process.env[VARIABLE_NAME] ?? "");
  const isRelease = api.env("production");
  const platform = api.caller((caller) =>
    caller && "platform" in caller && caller.platform === "android" ? "android" : "ios",
  );
  return {
    name: "inline-api-url",
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern(`process.env.${VARIABLE_NAME}`)) {
          const url = resolveApiUrl(configuredUrl, isRelease, platform);
          path.replaceWith(api.types.stringLiteral(url));
        }
      },
    },
  };
};
