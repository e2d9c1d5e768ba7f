import { compact, sumBy } from "es-toolkit";

import { findOldestUnpaidCharge, getBalance, listClientEntries } from "./balances";
import { getAppointmentTotal, getStayPrice } from "./prices";
import { formatNearbyDate } from "../../../formatters/dates";
import { joinDetails } from "../../../formatters/names";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { toLocalDate } from "../../../time/time";
import type { AppointmentRead, StayRead } from "../../../types/api";
import { describeEntry } from "../formatters/ledger";
import { getBalanceChange, getEntryTimeMs, isUnvoided, sumAmounts } from "../rules/ledger";

export interface BillLine {
  id: string;
  label: string;
  amountMinor: number;
}

export interface Bill {
  lines: BillLine[];
  /** The sum of lines. It is negative for a client in credit. */
  totalMinor: number;
}

interface Clock {
  nowMs: number;
  timezone: string;
}

/** Today's work that has begun but has no charge yet, so that a household can pay once. */
function listUnfinishedLines(
  cache: RecordCache,
  clientId: string,
  { nowMs, timezone }: Clock,
): BillLine[] {
  const isToday = (instant: string): boolean =>
    toLocalDate(instant, timezone) === toLocalDate(nowMs, timezone);

  function buildLine(source: AppointmentRead | StayRead, amountMinor: number | null): BillLine[] {
    const label = joinDetails(
      cache.getRecord("animals", source.animalId)?.name,
      t("boxId" in source ? "billing.bill.leavesToday" : "billing.bill.unfinished"),
    );
    return amountMinor ? [{ id: source.id, label, amountMinor }] : [];
  }

  return [
    ...cache
      .listByField("appointments", "clientId", clientId)
      .filter(({ status, start }) => status === "booked" && isToday(start))
      .filter(({ arrivedAt, start }) => Boolean(arrivedAt) || Date.parse(start) <= nowMs)
      .flatMap((appointment) => buildLine(appointment, getAppointmentTotal(cache, appointment))),
    ...cache
      .listByField("stays", "clientId", clientId)
      .filter(({ status, plannedOut }) => status === "in" && isToday(plannedOut))
      .flatMap((stay) => buildLine(stay, getStayPrice(cache, stay).totalMinor)),
  ];
}

function describeEarlierDebt(cache: RecordCache, clientId: string, clock: Clock): string {
  const today = toLocalDate(clock.nowMs, clock.timezone);
  const charge = findOldestUnpaidCharge(cache, clientId);
  const date = charge ? toLocalDate(charge.chargedAt, clock.timezone) : today;
  return date < today
    ? t("billing.bill.owedFrom", { date: formatNearbyDate(date, today, "dayMonth") })
    : t("billing.bill.owed");
}

/** What a client has to pay now: today's lines, and the balance from before today. */
export function getBill(cache: RecordCache, clientId: string, clock: Clock): Bill {
  const today = toLocalDate(clock.nowMs, clock.timezone);
  const entries = listClientEntries(cache, clientId)
    .filter(isUnvoided)
    .filter((entry) => toLocalDate(getEntryTimeMs(entry), clock.timezone) === today)
    .reverse();
  const earlierMinor = getBalance(cache, clientId) - sumBy(entries, getBalanceChange);

  const lines = compact<BillLine | false>([
    ...entries.map((entry) => ({
      id: entry.id,
      label: describeEntry(cache, entry),
      amountMinor: getBalanceChange(entry),
    })),
    ...listUnfinishedLines(cache, clientId, clock),
    earlierMinor !== 0 && {
      id: "earlier",
      label:
        earlierMinor > 0 ? describeEarlierDebt(cache, clientId, clock) : t("billing.bill.credit"),
      amountMinor: earlierMinor,
    },
  ]);
  return { lines, totalMinor: sumAmounts(lines) };
}
