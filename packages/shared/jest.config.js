// Tests use locations in Europe, so this zone exposes any dependence on the device's zone.
process.env.TZ = "America/New_York";

module.exports = {
  roots: ["<rootDir>/tests"],
  transform: { "\\.[jt]s$": "@sucrase/jest-plugin" },
  transformIgnorePatterns: ["/node_modules/(?!(uuid|country-to-currency)/)"],
};
