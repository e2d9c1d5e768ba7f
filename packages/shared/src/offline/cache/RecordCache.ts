import { cloneDeep, groupBy, isEqual } from "es-toolkit";

import { mergePatchFields } from "./listFields";
import { addMissingFields } from "./missingFields";
import { RecordTable, type IndexKeyFunction } from "./RecordTable";
import { internSharedIds } from "./sharedIds";
import type { AnyRecord, CollectionName, RecordOf, RecordPatch } from "../../types/records";

export interface CacheEntry {
  collection: CollectionName;
  record: AnyRecord;
}

export function listCacheEntries(recordsByCollection: {
  [C in CollectionName]?: readonly RecordOf<C>[];
}): CacheEntry[] {
  return (Object.entries(recordsByCollection) as [CollectionName, AnyRecord[]][]).flatMap(
    ([collection, records]) => records.map((record) => ({ collection, record })),
  );
}

/**
 * The server's records with the queued patches applied, which is what screens read. Lists exclude
 * deleted records; getRecord returns them, because history shows their names.
 */
export class RecordCache {
  private patchesById = new Map<string, RecordPatch[]>();
  /** The server's version of each patched record. A table holds it for every other record. */
  private unpatchedRecordsById = new Map<string, AnyRecord | undefined>();
  private tables = new Map<CollectionName, unknown>();
  private readonly listeners = new Set<() => void>();
  private revision = 0;

  constructor(readonly orgId: string) {}

  getRecord<C extends CollectionName>(
    collection: C,
    id: string | null | undefined,
  ): RecordOf<C> | undefined {
    return id ? this.getTable(collection).getRecord(id) : undefined;
  }

  listRecords<C extends CollectionName>(collection: C): readonly RecordOf<C>[] {
    return this.getTable(collection).listActive();
  }

  listDeletedRecords<C extends CollectionName>(collection: C): readonly RecordOf<C>[] {
    return this.getTable(collection).listDeleted();
  }

  /** Every record of every collection, deleted ones included. */
  listAllEntries(): CacheEntry[] {
    return [...this.tables.keys()].flatMap((collection) =>
      [...this.listRecords(collection), ...this.listDeletedRecords(collection)].map((record) => ({
        collection,
        record,
      })),
    );
  }

  listByField<C extends CollectionName, F extends keyof RecordOf<C>>(
    collection: C,
    field: F,
    value: RecordOf<C>[F] | undefined,
  ): readonly RecordOf<C>[] {
    return this.getTable(collection).listByField(field, value);
  }

  /** getKeys must be a module-level function: each distinct function builds its own index. */
  listByKey<C extends CollectionName>(
    collection: C,
    getKeys: IndexKeyFunction<RecordOf<C>>,
    key: unknown,
  ): readonly RecordOf<C>[] {
    return this.getTable(collection).listByKey(getKeys, key);
  }

  /** The keys of getKeys's index. It can include some that no longer have a record. */
  listKeys<C extends CollectionName, Key>(
    collection: C,
    getKeys: (record: RecordOf<C>) => readonly Key[],
  ): Key[] {
    return this.getTable(collection).listKeys(getKeys) as Key[];
  }

  /** The record as the server last sent it, without the queued patches. */
  getServerRecord<C extends CollectionName>(collection: C, id: string): RecordOf<C> | undefined {
    return this.unpatchedRecordsById.has(id)
      ? (this.unpatchedRecordsById.get(id) as RecordOf<C> | undefined)
      : this.getTable(collection).getRecord(id);
  }

  /** The records that a queued mutation creates or changes. */
  listPatchedRecords<C extends CollectionName>(collection: C): RecordOf<C>[] {
    return [...this.patchesById.keys()].flatMap((id) => this.getRecord(collection, id) ?? []);
  }

  /** A WeakMap key for derived data, which is freed when the records are replaced or released. */
  getLoadKey(): object {
    return this.tables;
  }

  readonly getRevision = (): number => this.revision;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  isNewerThanCached({ collection, record }: CacheEntry): boolean {
    return record.syncVersion > (this.getServerRecord(collection, record.id)?.syncVersion ?? 0);
  }

  mergeServerRecords(entries: readonly CacheEntry[]): void {
    if (entries.length === 0) return;
    this.storeServerRecords(entries);
    this.notifyListeners();
  }

  replaceServerRecords(entries: readonly CacheEntry[]): void {
    this.unpatchedRecordsById = new Map();
    this.tables = new Map();
    internSharedIds(entries);
    this.storeServerRecords(entries);
    for (const { collection, id } of this.listPatches()) this.rebuildRecord(collection, id);
    this.notifyListeners();
  }

  setPatches(patches: readonly RecordPatch[]): void {
    const affectedPatches = [...this.listPatches(), ...patches];
    this.patchesById = new Map(Object.entries(groupBy(patches, (patch) => patch.id)));
    const changedPatches = affectedPatches.filter(({ collection, id }) =>
      this.rebuildRecord(collection, id),
    );
    if (changedPatches.length > 0) this.notifyListeners();
  }

  /** Returns the server's record with recordPatches on top, without changing the cache. */
  applyPatches(id: string, recordPatches: readonly RecordPatch[]): AnyRecord | undefined {
    return this.patchRecord(this.findServerEntry(id)?.record, recordPatches);
  }

  /** Like getServerRecord, for an id whose collection is unknown. */
  findServerEntry(id: string): CacheEntry | undefined {
    for (const collection of this.tables.keys()) {
      const record = this.getServerRecord(collection, id);
      if (record) return { collection, record };
    }
    return undefined;
  }

  private notifyListeners(): void {
    this.revision += 1;
    this.listeners.forEach((listener) => listener());
  }

  private storeServerRecords(entries: readonly CacheEntry[]): void {
    for (const entry of entries) {
      if (!this.isNewerThanCached(entry)) continue;
      const { collection, record } = entry;
      if (this.patchesById.has(record.id)) {
        this.unpatchedRecordsById.set(record.id, record);
        this.rebuildRecord(collection, record.id);
      } else {
        this.getTable(collection).setRecord(record.id, record);
      }
    }
  }

  private listPatches(): RecordPatch[] {
    return [...this.patchesById.values()].flat();
  }

  /** Returns whether the visible record changed. */
  private rebuildRecord(collection: CollectionName, id: string): boolean {
    const serverRecord = this.getServerRecord(collection, id);
    const recordPatches = this.patchesById.get(id) ?? [];
    if (recordPatches.length > 0) this.unpatchedRecordsById.set(id, serverRecord);
    else this.unpatchedRecordsById.delete(id);

    const table = this.getTable(collection);
    const previousRecord = table.getRecord(id);
    const record = this.patchRecord(serverRecord, recordPatches);
    if (previousRecord === record || (previousRecord && isEqual(previousRecord, record)))
      return false;
    table.setRecord(id, record);
    return true;
  }

  private patchRecord(
    serverRecord: AnyRecord | undefined,
    recordPatches: readonly RecordPatch[],
  ): AnyRecord | undefined {
    let record = serverRecord;
    for (const patch of recordPatches) {
      if (patch.isCreation) record ??= this.createRecord(patch);
      else if (record) record = { ...record, ...mergePatchFields(record, patch) };
    }
    return record;
  }

  private createRecord({ collection, id, fields }: RecordPatch): AnyRecord {
    const baseFields = { id, orgId: this.orgId, syncVersion: 0, deletedAt: null };
    // A copy, because the queued request can share objects with fields.
    const record = { ...baseFields, ...cloneDeep(fields) } as AnyRecord;
    addMissingFields({ collection, record }, (animalId) => this.getRecord("animals", animalId));
    return record;
  }

  private getTable<C extends CollectionName>(collection: C): RecordTable<RecordOf<C>> {
    let table = this.tables.get(collection) as RecordTable<RecordOf<C>> | undefined;
    if (!table) {
      table = new RecordTable();
      this.tables.set(collection, table);
    }
    return table;
  }
}
