import { groupBy, orderBy, range, sortBy } from "es-toolkit";

import { applyPrediction } from "./provisionalCharges";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { getDateInterval, listDayNumbers } from "../../../time/intervals";
import { DAY_MS, listDates, toClockTime, toLocalDate } from "../../../time/time";
import type { ChargeKind, LocationRead, PaymentMethod, PaymentRead } from "../../../types/api";
import type { RecordOf } from "../../../types/records";
import { getEntryTimeMs, isUnvoided, sumAmounts, type LedgerEntry } from "../rules/ledger";
import type { Period } from "../rules/periods";

/** A day's chart covers at least these hours. */
const FIRST_CHART_HOUR = 8;
const LAST_CHART_HOUR = 18;

export interface Subtotal<Key> {
  key: Key;
  amountMinor: number;
  entryCount: number;
}

export interface Takings {
  /** Newest first. */
  payments: PaymentRead[];
  paidByMethod: Subtotal<PaymentMethod>[];
  chargedByKind: Subtotal<ChargeKind>[];
  chargedByStaffUserId: Subtotal<string>[];
}

function getDayKeys(entry: LedgerEntry): number[] {
  return [Math.floor(getEntryTimeMs(entry) / DAY_MS)];
}

function createEntryFilter(
  location: LocationRead,
  period: Period,
): (entry: LedgerEntry) => boolean {
  const { startMs, endMs } = getDateInterval(period.firstDate, location.timezone, period.lastDate);
  return (entry) => {
    const timeMs = getEntryTimeMs(entry);
    return (
      isUnvoided(entry) && entry.locationId === location.id && timeMs >= startMs && timeMs < endMs
    );
  };
}

/** The unvoided entries of location within period, by its time zone. */
export function listPeriodEntries<C extends "charges" | "payments">(
  cache: RecordCache,
  collection: C,
  location: LocationRead,
  period: Period,
): RecordOf<C>[] {
  return listDayNumbers(getDateInterval(period.firstDate, location.timezone, period.lastDate))
    .flatMap((dayNumber) => cache.listByKey(collection, getDayKeys, dayNumber))
    .filter(createEntryFilter(location, period));
}

/** Largest first. */
function listSubtotals<Entry extends LedgerEntry, Key extends string>(
  entries: readonly Entry[],
  getKey: (entry: Entry) => Key,
): Subtotal<Key>[] {
  const subtotals = Object.entries<Entry[]>(groupBy(entries, getKey)).map(([key, group]) => ({
    key: key as Key,
    amountMinor: sumAmounts(group),
    entryCount: group.length,
  }));
  return sortBy(subtotals, [(subtotal) => -subtotal.amountMinor]);
}

/** Parses each time once. sortBy would call a key function in every comparison. */
function sortNewestFirst(payments: readonly PaymentRead[]): PaymentRead[] {
  const entries = payments.map((payment) => ({ payment, timeMs: getEntryTimeMs(payment) }));
  return orderBy(entries, ["timeMs"], ["desc"]).map(({ payment }) => payment);
}

export function getTakings(cache: RecordCache, location: LocationRead, period: Period): Takings {
  const payments = listPeriodEntries(cache, "payments", location, period);
  const charges = applyPrediction(
    cache,
    listPeriodEntries(cache, "charges", location, period),
    createEntryFilter(location, period),
  );
  return {
    payments: sortNewestFirst(payments),
    paidByMethod: listSubtotals(payments, (payment) => payment.method),
    chargedByKind: listSubtotals(charges, (charge) => charge.kind),
    chargedByStaffUserId: listSubtotals(
      charges.filter((charge) => charge.staffUserId),
      (charge) => charge.staffUserId ?? "",
    ),
  };
}

export function sumPaymentsByDate(
  payments: readonly PaymentRead[],
  { firstDate, lastDate }: Period,
  timezone: string,
): { date: string; amountMinor: number }[] {
  const paymentsByDate = groupBy(payments, ({ paidAt }) => toLocalDate(paidAt, timezone));
  return listDates(firstDate, lastDate).map((date) => ({
    date,
    amountMinor: sumAmounts(paymentsByDate[date] ?? []),
  }));
}

export function sumPaymentsByHour(
  payments: readonly PaymentRead[],
  timezone: string,
): { hour: number; amountMinor: number }[] {
  const paymentsByHour = groupBy(payments, ({ paidAt }) =>
    Number(toClockTime(paidAt, timezone).slice(0, 2)),
  );
  const hours = [FIRST_CHART_HOUR, LAST_CHART_HOUR, ...Object.keys(paymentsByHour).map(Number)];
  return range(Math.min(...hours), Math.max(...hours) + 1).map((hour) => ({
    hour,
    amountMinor: sumAmounts(paymentsByHour[hour] ?? []),
  }));
}
