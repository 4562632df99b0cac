const FORBIDDEN_MODULE_PATTERNS = [
  /^(apps|packages)\/[^/]+\/(dev|test)\//,
  /^apps\/server\//,
  /node_modules\/(react-dom|react-native-web|@sqlite\.org|zxing-wasm)\//,
  /\.web\.[jt]sx?$/,
];

/** Returns the development, test and web modules among `modulePaths` (relative to the repository). */
function findForbiddenModules(modulePaths) {
  return modulePaths.filter((modulePath) =>
    FORBIDDEN_MODULE_PATTERNS.some((pattern) => pattern.test(modulePath)),
  );
}

module.exports = { findForbiddenModules };
