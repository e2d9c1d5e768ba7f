/** Appends the record schemas' hash and defaults to the generated API types, which hold no values. */
const { appendFileSync, readFileSync } = require("node:fs");
const path = require("node:path");

const { mapValues, pick } = require("es-toolkit");

const OPENAPI_PATH = path.join(__dirname, "../../../server/openapi.json");
const TYPES_PATH = path.join(__dirname, "../src/types/api.ts");

const { schemas } = JSON.parse(readFileSync(OPENAPI_PATH, "utf8")).components;

/** The declared default, or the type's empty value. An id, a date, a number or an enum has none. */
function getDefaultValue(field) {
  if ("default" in field) return field.default;
  if (field.anyOf?.some(({ type }) => type === "null")) return null;
  return field.format ? undefined : { array: [], boolean: false, string: "" }[field.type];
}

/** Returns undefined unless field holds an object or a list of objects. */
function buildObjectDefaults(field) {
  const reference = (field.items ?? field.anyOf?.[0] ?? field).$ref;
  const { properties, required = [] } = schemas[reference?.split("/").at(-1)] ?? {};
  if (!properties) return undefined;
  return {
    values: mapValues(pick(properties, required), getDefaultValue),
    nested: mapValues(properties, buildObjectDefaults),
  };
}

const schemaHash = schemas.ChangeFeedPage.properties.schemaHash.default;
const recordDefaults = mapValues(schemas.Changes.properties, buildObjectDefaults);
appendFileSync(
  TYPES_PATH,
  `export const RECORD_SCHEMA_HASH = "${schemaHash}";\n` +
    `export const RECORD_DEFAULTS = ${JSON.stringify(recordDefaults, null, 4)};\n`,
);
