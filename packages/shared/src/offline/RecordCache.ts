import { groupBy, isEqual } from "es-toolkit";

import type { AnyRecord, CollectionName, RecordOf } from "../types/records";
import type { RecordPatch } from "./mutation";
import { RecordTable, type IndexKeyFunction } from "./RecordTable";

export interface CacheEntry {
  collection: CollectionName;
  record: AnyRecord;
}

/**
 * What screens read: the server's records with the queued patches applied on top. Lists exclude
 * deleted records; getRecord returns them, because history shows their names.
 */
export class RecordCache {
  private serverRecordsById = new Map<string, AnyRecord>();
  private patchesById: Record<string, RecordPatch[]> = {};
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

  readonly getRevision = (): number => this.revision;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  isNewerThanCached(record: AnyRecord): boolean {
    return record.syncVersion > (this.serverRecordsById.get(record.id)?.syncVersion ?? 0);
  }

  mergeServerRecords(entries: readonly CacheEntry[]): void {
    if (entries.length === 0) return;
    this.storeServerRecords(entries);
    this.notifyListeners();
  }

  replaceServerRecords(entries: readonly CacheEntry[]): void {
    this.serverRecordsById = new Map();
    this.tables = new Map();
    this.storeServerRecords(entries);
    for (const { collection, id } of Object.values(this.patchesById).flat())
      this.rebuildRecord(collection, id);
    this.notifyListeners();
  }

  setPatches(patches: readonly RecordPatch[]): void {
    const affectedPatches = [...Object.values(this.patchesById).flat(), ...patches];
    this.patchesById = groupBy(patches, (patch) => patch.id);
    const changedPatches = affectedPatches.filter(({ collection, id }) =>
      this.rebuildRecord(collection, id),
    );
    if (changedPatches.length > 0) this.notifyListeners();
  }

  private storeServerRecords(entries: readonly CacheEntry[]): void {
    for (const { collection, record } of entries) {
      if (!this.isNewerThanCached(record)) continue;
      this.serverRecordsById.set(record.id, record);
      this.rebuildRecord(collection, record.id);
    }
  }

  /** Returns whether the visible record changed. */
  private rebuildRecord(collection: CollectionName, id: string): boolean {
    const table = this.getTable(collection);
    const previousRecord = table.getRecord(id);
    const record = this.applyPatches(id, this.patchesById[id] ?? []);
    if (previousRecord === record || (previousRecord && isEqual(previousRecord, record)))
      return false;
    table.setRecord(id, record);
    return true;
  }

  /** Returns the server's record with recordPatches on top, without changing the cache. */
  applyPatches(id: string, recordPatches: readonly RecordPatch[]): AnyRecord | undefined {
    let record = this.serverRecordsById.get(id);
    for (const { fields, isCreation } of recordPatches) {
      if (isCreation)
        record ??= {
          id,
          orgId: this.orgId,
          syncVersion: 0,
          deletedAt: null,
          ...fields,
        } as AnyRecord;
      else if (record) record = { ...record, ...fields } as AnyRecord;
    }
    return record;
  }

  private getTable<C extends CollectionName>(collection: C): RecordTable<RecordOf<C>> {
    if (!this.tables.has(collection)) this.tables.set(collection, new RecordTable());
    return this.tables.get(collection) as RecordTable<RecordOf<C>>;
  }

  private notifyListeners(): void {
    this.revision += 1;
    this.listeners.forEach((listener) => listener());
  }
}
