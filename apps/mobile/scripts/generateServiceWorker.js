// Adds a service worker to the web build, so that the web app also starts without a connection.
const { generateSW } = require("workbox-build");

generateSW({
  globDirectory: "dist/web",
  globPatterns: ["**/*.{css,html,ico,js,png,ttf}"],
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  swDest: "dist/web/service-worker.js",
  navigateFallback: "index.html",
  inlineWorkboxRuntime: true,
  sourcemap: false,
  // The build is one bundle, so an open tab never needs a file of the version that it replaces.
  skipWaiting: true,
  clientsClaim: true,
}).then(({ warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
});
