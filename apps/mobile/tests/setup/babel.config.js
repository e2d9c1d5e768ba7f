const appConfig = require("../../babel.config");

// As in a release, an import from a package's index loads one module instead of hundreds.
module.exports = { ...appConfig, plugins: appConfig.env.production.plugins };
