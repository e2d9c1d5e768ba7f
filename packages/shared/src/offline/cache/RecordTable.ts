/** Returns the keys under which a record is listed. Its identity names the index. */
export type IndexKeyFunction<R> = (record: R) => readonly unknown[];

interface TableRecord {
  id: string;
  deletedAt: string | null;
}

interface Bucket<R> {
  records: R[];
  /** Set once records has been returned to a caller. The next change then copies the array. */
  isShared: boolean;
}

type Index<R> = Map<unknown, Bucket<R>>;

const NO_RECORDS: readonly never[] = [];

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
    const bucket = this.getIndex(getKeys).get(key);
    if (!bucket) return NO_RECORDS;
    bucket.isShared = true;
    return bucket.records;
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

function getWritableRecords<R>(bucket: Bucket<R>): R[] {
  if (bucket.isShared) bucket.records = [...bucket.records];
  bucket.isShared = false;
  return bucket.records;
}

function addToIndex<R>(index: Index<R>, getKeys: IndexKeyFunction<R>, record: R): void {
  for (const key of getKeys(record)) {
    const bucket = index.get(key);
    if (!bucket) index.set(key, { records: [record], isShared: false });
    // getKeys may return the same key twice.
    else if (bucket.records.at(-1) !== record) getWritableRecords(bucket).push(record);
  }
}

function removeFromIndex<R>(index: Index<R>, getKeys: IndexKeyFunction<R>, record: R): void {
  for (const key of getKeys(record)) {
    const bucket = index.get(key);
    const recordIndex = bucket?.records.indexOf(record) ?? -1;
    if (bucket && recordIndex >= 0) getWritableRecords(bucket).splice(recordIndex, 1);
  }
}
