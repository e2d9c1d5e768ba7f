import type { Changes, paths } from "./api";

export type CollectionName = keyof Changes;
export type RecordOf<C extends CollectionName> = Changes[C][number];
export type AnyRecord = RecordOf<CollectionName>;

/** A record without the fields that only the server or the cache assigns. */
export type RecordFields<C extends CollectionName> = Omit<
  RecordOf<C>,
  "orgId" | "syncVersion" | "createdAt" | "deletedAt"
>;

/** For each list field, the keys of the items that an edit added, changed or removed. */
export type ChangedKeys = Record<string, string[]>;

export interface RecordPatch<C extends CollectionName = CollectionName> {
  collection: C;
  id: string;
  fields: Partial<RecordOf<C>>;
  changedKeys?: ChangedKeys;
  isCreation?: boolean;
}

/** The JSON body that the OpenAPI document declares for a route. */
export type RequestBody<Path extends string, Method extends string> =
  paths extends Record<
    Path,
    Record<Method, { requestBody?: { content: { "application/json": infer Body } } }>
  >
    ? Body
    : never;
