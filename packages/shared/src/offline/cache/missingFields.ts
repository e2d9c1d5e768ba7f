/**
 * The app and the server are updated at different times, so a stored, queued or fetched record can
 * lack fields that this app's screens read. These functions add them in place.
 */
import { isPlainObject, keyBy, sortBy } from "es-toolkit";

import type { CacheEntry, RecordCache } from "./RecordCache";
import { RECORD_DEFAULTS, RECORD_SCHEMA_HASH, type AnimalRead } from "../../types/api";

type JsonObject = Record<string, unknown>;

interface ObjectDefaults {
  values: JsonObject;
  /** For each field that holds an object or a list of objects. */
  nested: Record<string, ObjectDefaults>;
}

function addDefaults(object: JsonObject, { values, nested }: ObjectDefaults): void {
  for (const [name, value] of Object.entries(values))
    if (object[name] === undefined) object[name] = value;
  for (const [name, defaults] of Object.entries(nested))
    for (const item of [object[name]].flat().filter(isPlainObject)) addDefaults(item, defaults);
}

export function addMissingFields(
  { collection, record }: CacheEntry,
  getAnimal: (animalId: string) => AnimalRead | undefined,
): void {
  const defaults: ObjectDefaults | undefined = RECORD_DEFAULTS[collection];
  // A newer server can send a collection that this app lacks.
  if (!defaults) return;
  const fields: JsonObject = record;
  // These predict the server's migrations, which mark only one birth weight for each animal.
  if ("clientId" in defaults.values && fields.clientId === undefined)
    fields.clientId = getAnimal(String(fields.animalId))?.clientId ?? null;
  if (collection === "animals" && fields.buyerId === undefined)
    fields.buyerId = fields.handedOverOn || fields.litterId ? fields.clientId : null;
  if (collection === "weightEntries" && fields.isBirthWeight === undefined)
    fields.isBirthWeight = fields.measuredOn === getAnimal(String(fields.animalId))?.birthDate;
  addDefaults(fields, defaults);
}

/** schemaHash is that of the server that sent entries. They must not be in cache yet. */
export function upgradeEntries(
  entries: readonly CacheEntry[],
  schemaHash: string | undefined,
  cache: RecordCache,
): void {
  if (schemaHash === RECORD_SCHEMA_HASH) return;
  const animals = entries
    .filter(({ collection }) => collection === "animals")
    .map(({ record }) => record as AnimalRead);
  const animalsById = keyBy(sortBy(animals, ["syncVersion"]), ({ id }) => id);
  for (const entry of entries)
    addMissingFields(entry, (id) => animalsById[id] ?? cache.getRecord("animals", id));
}
