/** The input that a mutation carries, as text. It is read from the queue, so it needs no permission. */
import { formatCachedAmount } from "@faunaday/shared/domains/billing/formatters/ledger";
import {
  formatCareLine,
  formatCareSchedule,
} from "@faunaday/shared/domains/boarding/formatters/careLines";
import { formatHoursRanges } from "@faunaday/shared/domains/identity/formatters/hours";
import { getWeightUnit } from "@faunaday/shared/domains/identity/selectors/organisation";
import { getStaffName } from "@faunaday/shared/domains/identity/selectors/staff";
import { formatDate, formatDateTime, formatWeekday } from "@faunaday/shared/formatters/dates";
import {
  formatDecimal,
  formatDuration,
  formatWeight,
} from "@faunaday/shared/formatters/quantities";
import { changes } from "@faunaday/shared/i18n/en/changes";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { getTargetPatch, type QueuedMutation } from "@faunaday/shared/offline/queue/mutation";
import { FREE_TEXT_FIELDS } from "@faunaday/shared/offline/queue/mutationBuilders";
import type {
  AppointmentItemInput,
  CareLine,
  HoursRule,
  Measurement,
  PlanMeasure,
} from "@faunaday/shared/types/api";
import { capitalize, lowerCase } from "es-toolkit";
import { z } from "zod";

import { getSubjectName } from "@/features/sync-status/describeChange";

export interface InputValue {
  name: string;
  label: string;
  text: string;
  isParagraph: boolean;
}

interface FieldInput {
  name: string;
  value: unknown;
  changedKeys: readonly string[] | undefined;
}

/** The card's title states these, or no user chose them. */
const HIDDEN_FIELDS = new Set([
  "id",
  "animalId",
  "clientId",
  "stayId",
  "planId",
  "sessionId",
  "locationId",
  "appointmentId",
  "visitReportId",
  "followUpOfId",
  "mediaId",
  "status",
  "place",
  "mimeType",
  "tag",
  "color",
  "requiredVaccinations",
]);
const ENUM_FIELDS = new Set(["kind", "method", "sex", "species"]);
const instantSchema = z.iso.datetime({ offset: true });
const dateSchema = z.iso.date();

function formatIdentifier(identifier: string): string {
  return capitalize(lowerCase(identifier));
}

function hasLabel(name: string): name is keyof typeof changes.fields {
  return name in changes.fields;
}

function formatHours(rules: readonly HoursRule[], changedKeys: FieldInput["changedKeys"]): string {
  const weekdays = changedKeys?.map(Number) ?? [0, 1, 2, 3, 4, 5, 6];
  return weekdays
    .map((weekday) => {
      const dayRules = rules.filter((rule) => rule.weekday === weekday && rule.kind !== "bookable");
      return `${formatWeekday(weekday, "weekday")} ${formatHoursRanges(dayRules) || t("changes.values.closed")}`;
    })
    .join("\n");
}

function formatItems(cache: RecordCache, items: readonly AppointmentItemInput[]): string {
  return items
    .map(({ treatmentTypeId, minutes }) =>
      [cache.getRecord("treatmentTypes", treatmentTypeId)?.name, formatDuration(minutes)].join(" "),
    )
    .join(", ");
}

function formatCareLines(lines: readonly CareLine[]): string {
  return lines.map((line) => `${formatCareLine(line)} (${formatCareSchedule(line)})`).join("\n");
}

function formatList(
  cache: RecordCache,
  { name, changedKeys }: FieldInput,
  items: unknown[],
): string {
  if (name === "items") return formatItems(cache, items as AppointmentItemInput[]);
  if (name === "careLines") return formatCareLines(items as CareLine[]);
  if (name === "measures") return (items as PlanMeasure[]).map((item) => item.name).join(", ");
  if (name === "measurements")
    return (items as Measurement[]).map(({ value }) => formatDecimal(value)).join(" · ");
  if (/hours/i.test(name)) return formatHours(items as HoursRule[], changedKeys);
  return (changedKeys ?? [])
    .map((key) =>
      t(items.includes(key) ? "changes.values.added" : "changes.values.removed", {
        name: formatIdentifier(key),
      }),
    )
    .join(", ");
}

function formatString(cache: RecordCache, name: string, value: string, timezone: string): string {
  if (FREE_TEXT_FIELDS.has(name)) return value;
  if (ENUM_FIELDS.has(name)) return formatIdentifier(value);
  if (name.endsWith("UserId")) return getStaffName(cache, value);
  if (name.endsWith("Id")) return getSubjectName(cache, cache.findServerEntry(value)?.record) ?? "";
  if (instantSchema.safeParse(value).success) return formatDateTime(value, timezone);
  return dateSchema.safeParse(value).success ? formatDate(value, "dayMonthYear") : value;
}

/** Text is always shown. A number or a switch is shown only if its field has a label. */
function formatValue(cache: RecordCache, field: FieldInput, timezone: string): string {
  const { name, value } = field;
  if (value === null || value === "") return t("changes.values.cleared");
  if (typeof value === "string") return formatString(cache, name, value, timezone);
  if (Array.isArray(value)) return formatList(cache, field, value);
  if (typeof value === "number" && name.endsWith("Minor")) return formatCachedAmount(cache, value);
  if (!hasLabel(name)) return "";
  if (typeof value === "number")
    return name === "weightKg" ? formatWeight(value, getWeightUnit(cache)) : formatDecimal(value);
  return t(value ? "changes.values.yes" : "changes.values.no");
}

function listFieldInputs(mutation: QueuedMutation): FieldInput[] {
  const { method, body = {} } = mutation.request;
  const { fields, changedKeys, isCreation } = getTargetPatch(mutation);
  return Object.entries(fields)
    .map(([name, value]): FieldInput => ({ name, value, changedKeys: changedKeys?.[name] }))
    .filter(({ name }) => (name in body || method === "PUT") && !HIDDEN_FIELDS.has(name))
    .filter(({ value }) => !isCreation || Boolean(value));
}

/** mutations have one target and are in queue order. A field shows its last value. */
export function listInputValues(
  cache: RecordCache,
  mutations: readonly QueuedMutation[],
  timezone: string,
): InputValue[] {
  const fieldsByName = new Map(
    mutations
      .flatMap(listFieldInputs)
      .map((field) => [[field.name, field.changedKeys].join(), field]),
  );
  return [...fieldsByName.values()]
    .map((field) => ({
      name: field.name,
      label: hasLabel(field.name)
        ? t(`changes.fields.${field.name}`)
        : formatIdentifier(field.name.replace(/(Id|Minor)$/, "")),
      text: formatValue(cache, field, timezone),
      isParagraph: FREE_TEXT_FIELDS.has(field.name),
    }))
    .filter(({ text }) => text !== "")
    .sort((value, otherValue) => Number(value.isParagraph) - Number(otherValue.isParagraph));
}
