import { isEqual, kebabCase, pickBy } from "es-toolkit";

import type { Mutation } from "./mutation";
import { getCurrentInstant } from "../../time/time";
import type {
  CollectionName,
  RecordFields,
  RecordOf,
  RequestBody,
  RecordPatch,
} from "../../types/records";
import { getChangedKeys } from "../cache/listFields";

type KebabCase<Name extends string> = Name extends `${infer First}${infer Rest}`
  ? `${First extends Lowercase<First> ? First : `-${Lowercase<First>}`}${KebabCase<Rest>}`
  : Name;

export type CreateBody<C extends CollectionName> = RequestBody<`/${KebabCase<C>}`, "post"> & {
  id: string;
};
/** The server rejects a field that its route does not declare. This makes one a type error. */
type OnlyDeclaredFields<Body, Declared> = Body & {
  [Name in Exclude<keyof Body, keyof Declared>]?: never;
};
export type UpdateBody<C extends CollectionName> = Partial<RecordOf<C>>;

/** On a concurrent edit of one of these, the server stores the overwritten text as a conflict. */
export const FREE_TEXT_FIELDS = new Set([
  "notes",
  "careNotes",
  "alertText",
  "reason",
  "findings",
  "diagnosis",
  "therapy",
  "goal",
  "homeExercises",
  "buyerAdvice",
  "text",
]);

export function getRecordPath(collection: CollectionName, id: string): string {
  return `/${kebabCase(collection)}/${id}`;
}

export function buildPatch<C extends CollectionName>(
  collection: C,
  id: string,
  fields: Partial<RecordOf<C>>,
): RecordPatch {
  return { collection, id, fields };
}

export function buildCreationPatch<C extends CollectionName>(
  collection: C,
  fields: RecordFields<C> & { id: string },
): RecordPatch {
  return {
    collection,
    id: fields.id,
    fields: { createdAt: getCurrentInstant(), ...(fields as object) },
    isCreation: true,
  };
}

/** derivedFields completes the record with what the server will add to body. */
export function buildCreateMutation<C extends CollectionName, Body extends CreateBody<C>>(
  collection: C,
  body: OnlyDeclaredFields<Body, CreateBody<C>>,
  derivedFields: Omit<RecordFields<C>, keyof Body> & Partial<RecordFields<C>>,
): Mutation {
  const fields = { ...(body as object), ...derivedFields, id: body.id } as RecordFields<C> & {
    id: string;
  };
  return {
    request: { method: "POST", path: `/${kebabCase(collection)}`, body },
    recordPatches: [buildCreationPatch(collection, fields)],
  };
}

export function pickChangedFields<R extends object>(record: R, fields: Partial<R>): Partial<R> {
  return pickBy(
    fields,
    (value, name) => value !== undefined && !isEqual(value, record[name as keyof R]),
  );
}

export interface UpdateOptions<C extends CollectionName> {
  /** Fields that the server will recompute. They are shown but not sent. */
  derivedFields?: Partial<RecordOf<C>>;
  /** Body values that are not fields of the record, such as allowOverlap. */
  requestOptions?: Record<string, unknown>;
  otherPatches?: RecordPatch[];
}

/**
 * Sends only the fields that differ from record, which must be the version that the user saw.
 * Returns undefined when nothing differs.
 */
export function buildUpdateMutation<C extends CollectionName>(
  collection: C,
  record: RecordOf<C>,
  fields: UpdateBody<C>,
  { derivedFields, requestOptions, otherPatches = [] }: UpdateOptions<C> = {},
): Mutation | undefined {
  const changes = pickChangedFields(record, fields);
  if (Object.keys(changes).length === 0) return undefined;

  const baseValues = pickBy(
    record,
    (_value, name) => name in changes && FREE_TEXT_FIELDS.has(String(name)),
  );
  const patch = buildPatch(collection, record.id, { ...changes, ...derivedFields });
  return {
    request: {
      method: "PATCH",
      path: getRecordPath(collection, record.id),
      body: { ...changes, ...requestOptions, baseValues },
    },
    recordPatches: [
      { ...patch, changedKeys: getChangedKeys(record, patch.fields) },
      ...otherPatches,
    ],
  };
}

export function buildDeletionPatch(collection: CollectionName, id: string): RecordPatch {
  return buildPatch(collection, id, { deletedAt: getCurrentInstant() });
}

export function buildDeleteMutation(
  collection: CollectionName,
  id: string,
  otherPatches: RecordPatch[] = [],
): Mutation {
  return {
    request: { method: "DELETE", path: getRecordPath(collection, id) },
    recordPatches: [buildDeletionPatch(collection, id), ...otherPatches],
  };
}

/** Builds POST /{collection}/{id}/{command} for the record of the first patch. */
export function buildCommandMutation(
  command: string,
  body: Record<string, unknown>,
  recordPatches: Mutation["recordPatches"],
): Mutation {
  const [{ collection, id }] = recordPatches;
  return {
    request: { method: "POST", path: `${getRecordPath(collection, id)}/${command}`, body },
    recordPatches,
  };
}
