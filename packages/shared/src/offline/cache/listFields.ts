/** A list field is merged by item key, as in the server's merge_list. */
import { isEqual, isPlainObject, mapValues, omit, uniq } from "es-toolkit";

import type { ChangedKeys, RecordPatch } from "../../types/records";

type Fields = Record<string, unknown>;

/** What one control edits: a set's value, a weekday's rules, a treatment, a species' list, a measure or a line. */
function getItemKey(item: unknown): string | undefined {
  const key: unknown = isPlainObject(item)
    ? (item.weekday ?? item.treatmentTypeId ?? item.species ?? item.measureId ?? item.id)
    : item;
  return typeof key === "string" || typeof key === "number" ? String(key) : undefined;
}

function isKeyedList(value: unknown): value is unknown[] {
  return Array.isArray(value) && value.every((item) => getItemKey(item) !== undefined);
}

function listKeys(items: readonly unknown[]): string[] {
  return uniq(items.flatMap((item) => getItemKey(item) ?? []));
}

/** Omits order, which changes when another item is removed. */
function listItemsWithKey(items: readonly unknown[], key: string): unknown[] {
  return items
    .filter((item) => getItemKey(item) === key)
    .map((item) => (isPlainObject(item) ? omit(item, ["order"]) : item));
}

/** For each list in fields, the keys whose items differ from record's. Undefined if it has no list. */
export function getChangedKeys(record: object, fields: object): ChangedKeys | undefined {
  const entries = Object.entries(fields).flatMap(([name, items]) => {
    const baseItems = (record as Fields)[name];
    if (!isKeyedList(items) || !isKeyedList(baseItems)) return [];
    const keys = listKeys([...items, ...baseItems]).filter(
      (key) => !isEqual(listItemsWithKey(items, key), listItemsWithKey(baseItems, key)),
    );
    return [[name, keys] as const];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function mergeList(storedItems: unknown[], sentItems: unknown[], changedKeys: string[]): unknown[] {
  const isChanged = (item: unknown): boolean => changedKeys.includes(getItemKey(item) ?? "");
  const retainedItems = storedItems.filter((item) => !isChanged(item));
  if (
    isEqual(
      retainedItems,
      sentItems.filter((item) => !isChanged(item)),
    )
  )
    return sentItems;
  const keys = listKeys([...sentItems, ...storedItems]);
  return [...sentItems.filter(isChanged), ...retainedItems].sort(
    (item, otherItem) =>
      keys.indexOf(getItemKey(item) ?? "") - keys.indexOf(getItemKey(otherItem) ?? ""),
  );
}

/** Repeats on currentItems the edit that turned baseItems into editedItems. */
export function applyListEdit(
  currentItems: unknown[],
  baseItems: unknown[],
  editedItems: unknown[],
): unknown[] {
  const changedKeys = getChangedKeys({ items: baseItems }, { items: editedItems })?.items;
  return changedKeys ? mergeList(currentItems, editedItems, changedKeys) : editedItems;
}

/** The fields of patch, with record's own items for the list keys that patch does not change. */
export function mergePatchFields(record: object, { fields, changedKeys }: RecordPatch): object {
  if (!changedKeys) return fields;
  return mapValues(fields as Fields, (value, name) => {
    const storedValue = (record as Fields)[name];
    const keys = changedKeys[name];
    return keys && isKeyedList(value) && isKeyedList(storedValue)
      ? mergeList(storedValue, value, keys)
      : value;
  });
}
