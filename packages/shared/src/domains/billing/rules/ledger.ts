import { sumBy } from "es-toolkit";

import type { ChargeRead, PaymentRead } from "../../../types/api";

export type LedgerEntry = ChargeRead | PaymentRead;

export function isCharge(entry: LedgerEntry): entry is ChargeRead {
  return "chargedAt" in entry;
}

export function isUnvoided(entry: LedgerEntry): boolean {
  return entry.voidedAt === null;
}

export function getEntryTimeMs(entry: LedgerEntry): number {
  return Date.parse(isCharge(entry) ? entry.chargedAt : entry.paidAt);
}

/** What entry adds to its client's balance. */
export function getBalanceChange(entry: LedgerEntry | undefined): number {
  if (!entry || entry.voidedAt) return 0;
  return isCharge(entry) ? entry.amountMinor : -entry.amountMinor;
}

export function sumAmounts(entries: readonly { amountMinor: number }[]): number {
  return sumBy(entries, (entry) => entry.amountMinor);
}
