/** Returns the keys under which a record is listed. Its identity names the index. */
export type IndexKeyFunction<R> = (record: R) => readonly unknown[];

interface TableRecord {
  id: string;
  deletedAt: string | null;
}

type Index<R> = Map<unknown, R[]>;

const NO_RECORDS: readonly never[] = [];
/** The lists of an index that a caller holds. A change copies such a list first. */
const returnedLists = new WeakSet<unknown[]>();

/**
 * One collection's records. An index is built on first use and then kept current. A returned array
 * keeps its identity until one of its records changes.
 */
export class RecordTable<R extends TableRecord> {
  private readonly recordsById = new Map<string, R>();
  private readonly indexes = new Map<IndexKeyFunction<R>, Index<R>>();
  private readonly fieldKeyFunctions = new Map<keyof R, IndexKeyFunction<R>>();
  private activeSnapshot?: readonly R[];
  private deletedSnapshot?: readonly R[];

  getRecord(id: string): R | undefined {
    return this.recordsById.get(id);
  }

  setRecord(id: string, record: R | undefined): void {
    const previousRecord = this.recordsById.get(id);
    if (record) this.recordsById.set(id, record);
    else this.recordsById.delete(id);

    this.activeSnapshot = undefined;
    if (previousRecord?.deletedAt || record?.deletedAt) this.deletedSnapshot = undefined;
    this.indexes.forEach((index, getKeys) => {
      if (previousRecord && !previousRecord.deletedAt)
        removeFromIndex(index, getKeys, previousRecord);
      if (record && !record.deletedAt) addToIndex(index, getKeys, record);
    });
  }

  listActive(): readonly R[] {
    this.activeSnapshot ??= [...this.recordsById.values()].filter((record) => !record.deletedAt);
    return this.activeSnapshot;
  }

  listDeleted(): readonly R[] {
    this.deletedSnapshot ??= [...this.recordsById.values()].filter((record) => record.deletedAt);
    return this.deletedSnapshot;
  }

  listByKey(getKeys: IndexKeyFunction<R>, key: unknown): readonly R[] {
    const records = this.getIndex(getKeys).get(key);
    if (!records) return NO_RECORDS;
    returnedLists.add(records);
    return records;
  }

  listKeys(getKeys: IndexKeyFunction<R>): unknown[] {
    return [...this.getIndex(getKeys).keys()];
  }

  listByField(field: keyof R, value: unknown): readonly R[] {
    const getKeys = this.fieldKeyFunctions.get(field) ?? ((record: R) => [record[field]]);
    this.fieldKeyFunctions.set(field, getKeys);
    return this.listByKey(getKeys, value);
  }

  private getIndex(getKeys: IndexKeyFunction<R>): Index<R> {
    let index = this.indexes.get(getKeys);
    if (!index) {
      index = new Map();
      for (const record of this.listActive()) addToIndex(index, getKeys, record);
      this.indexes.set(getKeys, index);
    }
    return index;
  }
}

function getWritableList<R>(index: Index<R>, key: unknown, records: R[]): R[] {
  if (!returnedLists.has(records)) return records;
  const copy = [...records];
  index.set(key, copy);
  return copy;
}

function addToIndex<R>(index: Index<R>, getKeys: IndexKeyFunction<R>, record: R): void {
  for (const key of getKeys(record)) {
    const records = index.get(key);
    if (!records) index.set(key, [record]);
    // getKeys may return the same key twice.
    else if (records.at(-1) !== record) getWritableList(index, key, records).push(record);
  }
}

function removeFromIndex<R>(index: Index<R>, getKeys: IndexKeyFunction<R>, record: R): void {
  for (const key of getKeys(record)) {
    const records = index.get(key) ?? [];
    const recordIndex = records.indexOf(record);
    if (recordIndex >= 0) getWritableList(index, key, records).splice(recordIndex, 1);
  }
}
