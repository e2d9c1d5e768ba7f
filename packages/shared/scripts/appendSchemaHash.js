/** Appends the server's record schema hash to the generated API types, which hold no values. */
const { appendFileSync, readFileSync } = require("node:fs");
const path = require("node:path");

const OPENAPI_PATH = path.join(__dirname, "../../../server/openapi.json");
const TYPES_PATH = path.join(__dirname, "../src/types/api.ts");

const { components } = JSON.parse(readFileSync(OPENAPI_PATH, "utf8"));
const schemaHash = components.schemas.ChangeFeedPage.properties.schemaHash.default;
appendFileSync(TYPES_PATH, `export const RECORD_SCHEMA_HASH = "${schemaHash}";\n`);
