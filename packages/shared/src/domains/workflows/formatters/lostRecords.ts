import { capitalize, compact, isPlainObject, lowerCase, sortBy } from "es-toolkit";

import { formatDate, formatDateTime } from "../../../formatters/dates";
import { formatClientName, joinDetails } from "../../../formatters/names";
import { formatWeight } from "../../../formatters/quantities";
import { findText, t } from "../../../i18n/translate";
import type { CacheEntry, RecordCache } from "../../../offline/cache/RecordCache";
import type { AnyRecord } from "../../../types/records";
import { formatCachedAmount } from "../../billing/formatters/ledger";
import { getWeightUnit } from "../../identity/selectors/organisation";
import { getStaffName } from "../../identity/selectors/staff";
import { getRemovalKind } from "../actions/lostRemovals";

const INTERNAL_FIELDS = [
  "id",
  "orgId",
  "syncVersion",
  "order",
  "balanceMinor",
  "isCustomPrice",
  "isSetupDismissed",
  "path",
  "mimeType",
  "sizeBytes",
  "uploadState",
];
/** These are false on most records, so they are listed only when true. */
const RARE_FLAG_FIELDS = ["isBirthWeight", "isExternal", "isStillborn"];
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const DATE_FIELD_PATTERN = /(^date|Date|On)$/;
const REFERENCE_FIELD_PATTERN = /(Id|^createdBy)$/;

export interface DescriptionContext {
  cache: RecordCache;
  /** A lost record can refer to another that the cache no longer holds. */
  lostRecordsById: ReadonlyMap<string, AnyRecord>;
  timezone: string;
}

export interface LostRecordDescription {
  title: string;
  fields: { label: string; value: string }[];
}

/** Removals come first, then the other records in the order in which they were saved. */
export function sortLostRecords<Entry extends CacheEntry>(entries: readonly Entry[]): Entry[] {
  return sortBy(entries, [
    (entry) => (getRemovalKind(entry) ? 0 : 1),
    ({ record }) => record.syncVersion,
  ]);
}

function findName(context: DescriptionContext, id: string): string {
  const record = context.lostRecordsById.get(id) ?? context.cache.applyPatches(id, []);
  return record ? getRecordName(context, record) : getStaffName(context.cache, id);
}

function getRecordName(context: DescriptionContext, record: AnyRecord): string {
  if ("firstName" in record) return formatClientName(record);
  if ("displayName" in record) return record.displayName;
  if ("amountMinor" in record || "preferences" in record) return findName(context, record.clientId);
  if ("animalId" in record) return findName(context, record.animalId);
  if ("stayId" in record) return findName(context, record.stayId);
  if ("planId" in record) return findName(context, record.planId);
  return "name" in record ? record.name : "";
}

function formatValue(context: DescriptionContext, fieldName: string, value: unknown): string {
  if (Array.isArray(value))
    return compact(value.map((item) => formatValue(context, fieldName, item))).join("\n");
  if (isPlainObject(value)) return formatFields(listFields(context, value)).join(", ");
  if (typeof value === "boolean") return t(value ? "restore.yes" : "restore.no");
  if (typeof value === "number" && fieldName.endsWith("Minor"))
    return formatCachedAmount(context.cache, value);
  if (typeof value === "number" && fieldName === "weightKg")
    return formatWeight(value, getWeightUnit(context.cache));
  if (typeof value !== "string") return typeof value === "number" ? String(value) : "";
  if (REFERENCE_FIELD_PATTERN.test(fieldName)) return findName(context, value);
  if (DATE_FIELD_PATTERN.test(fieldName)) return formatDate(value, "dayMonthYear");
  if (INSTANT_PATTERN.test(value) && Date.parse(value))
    return formatDateTime(value, context.timezone);
  return (/^\w+$/.test(value) && findText(`restore.values.${fieldName}.${value}`)) || value;
}

/** Lists every field that has a value, so that a field added later is shown too. */
function listFields(context: DescriptionContext, values: object): LostRecordDescription["fields"] {
  return Object.entries(values)
    .filter(([fieldName]) => !INTERNAL_FIELDS.includes(fieldName))
    .filter(([fieldName, value]) => value !== false || !RARE_FLAG_FIELDS.includes(fieldName))
    .map(([fieldName, value]) => ({
      label:
        findText(`restore.fields.${fieldName}`) ??
        capitalize(lowerCase(fieldName.replace(/(Id|Minor)$/, ""))),
      value: formatValue(context, fieldName, value),
    }))
    .filter(({ value }) => value !== "");
}

function formatFields(fields: LostRecordDescription["fields"]): string[] {
  return fields.map(({ label, value }) => `${label}: ${value}`);
}

export function describeLostRecord(
  context: DescriptionContext,
  entry: CacheEntry,
): LostRecordDescription {
  const { collection, record } = entry;
  const restoredRecord = context.cache.getRecord(collection, record.id);
  const removalKind = getRemovalKind(entry);
  if (removalKind) {
    const name = getRecordName(context, restoredRecord ?? record);
    return { title: joinDetails(t(`restore.${removalKind}.title`), name), fields: [] };
  }
  const editKind = restoredRecord ? "update" : "creation";
  const change = t(`sync.changeKinds.${record.deletedAt ? "deletion" : editKind}`, {
    record: t(`sync.records.${collection}`),
  });
  return {
    title: joinDetails(change, getRecordName(context, record)),
    fields: record.deletedAt ? [] : listFields(context, record),
  };
}

export function formatLostRecords(
  context: DescriptionContext,
  entries: readonly CacheEntry[],
): string {
  return entries
    .map((entry) => describeLostRecord(context, entry))
    .map(({ title, fields }) => [title, ...formatFields(fields)].join("\n"))
    .join("\n\n");
}
