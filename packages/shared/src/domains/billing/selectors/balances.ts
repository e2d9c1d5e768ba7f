/** A balance is the server's, which covers all history, plus the effect of the queued mutations. */
import { compact, sortBy, union } from "es-toolkit";

import { applyPrediction, predictCharges } from "./provisionalCharges";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { MINUTE_MS } from "../../../time/time";
import type { ChargeRead, ClientRead, PaymentRead, StayRead } from "../../../types/api";
import {
  getBalanceChange,
  getEntryTimeMs,
  isCharge,
  isUnvoided,
  sumAmounts,
  type LedgerEntry,
} from "../rules/ledger";

const DUPLICATE_PAYMENT_WINDOW_MS = 60 * MINUTE_MS;

export interface Debtor {
  id: string;
  client: ClientRead;
  balanceMinor: number;
}

function getDebtKeys({ balanceMinor }: ClientRead): boolean[] {
  return (balanceMinor ?? 0) > 0 ? [true] : [];
}

/** Maps a client id to what the queued mutations add to its balance. */
function getQueuedChanges(cache: RecordCache): Map<string, number> {
  const changesByClientId = new Map<string, number>();
  function addChange({ clientId }: LedgerEntry, amountMinor: number): void {
    changesByClientId.set(clientId, (changesByClientId.get(clientId) ?? 0) + amountMinor);
  }

  for (const collection of ["charges", "payments"] as const) {
    for (const entry of cache.listPatchedRecords(collection)) {
      const storedEntry = cache.getServerRecord(collection, entry.id);
      addChange(entry, getBalanceChange(entry) - getBalanceChange(storedEntry));
    }
  }
  const { provisionalCharges, supersededCharges } = predictCharges(cache);
  for (const charge of provisionalCharges) addChange(charge, charge.amountMinor);
  for (const charge of supersededCharges) addChange(charge, -charge.amountMinor);
  return changesByClientId;
}

/** Positive is owed, and negative is credit. */
export function getBalance(cache: RecordCache, clientId: string | null | undefined): number {
  const client = cache.getRecord("clients", clientId);
  return client ? (client.balanceMinor ?? 0) + (getQueuedChanges(cache).get(client.id) ?? 0) : 0;
}

/** Largest balance first. */
export function listDebtors(cache: RecordCache): Debtor[] {
  const queuedChanges = getQueuedChanges(cache);
  const clients = union(
    cache.listByKey("clients", getDebtKeys, true),
    compact([...queuedChanges.keys()].map((id) => cache.getRecord("clients", id))),
  );
  const debtors = clients
    .map((client) => ({
      id: client.id,
      client,
      balanceMinor: (client.balanceMinor ?? 0) + (queuedChanges.get(client.id) ?? 0),
    }))
    .filter(({ client, balanceMinor }) => balanceMinor > 0 && !client.deletedAt);
  return sortBy(debtors, [(debtor) => -debtor.balanceMinor]);
}

/** The cached entries, voided ones included, newest first. */
export function listClientEntries(cache: RecordCache, clientId: string): LedgerEntry[] {
  const charges = applyPrediction(
    cache,
    cache.listByField("charges", "clientId", clientId),
    (charge) => charge.clientId === clientId,
  );
  return sortBy<LedgerEntry>(
    [...cache.listByField("payments", "clientId", clientId), ...charges],
    [(entry) => -getEntryTimeMs(entry)],
  );
}

/** Payments settle the oldest charges first. Undefined if the debt predates the cached history. */
export function findOldestUnpaidCharge(
  cache: RecordCache,
  clientId: string,
): ChargeRead | undefined {
  let unpaidMinor = getBalance(cache, clientId);
  if (unpaidMinor <= 0) return undefined;
  for (const charge of listClientEntries(cache, clientId).filter(isUnvoided).filter(isCharge)) {
    unpaidMinor -= charge.amountMinor;
    if (unpaidMinor <= 0) return charge;
  }
  return undefined;
}

/** The latest payment, if it repeats the one before and the client's credit is at least as large. */
export function findPossibleDuplicatePayment(
  cache: RecordCache,
  clientId: string,
): PaymentRead | undefined {
  const payments = cache.listByField("payments", "clientId", clientId).filter(isUnvoided);
  const [latest, previous] = sortBy(payments, [(payment) => -getEntryTimeMs(payment)]);
  if (!latest || !previous) return undefined;
  const isRepeat =
    latest.amountMinor > 0 &&
    latest.amountMinor === previous.amountMinor &&
    latest.animalId === previous.animalId &&
    latest.stayId === previous.stayId &&
    getEntryTimeMs(latest) - getEntryTimeMs(previous) < DUPLICATE_PAYMENT_WINDOW_MS;
  return isRepeat && getBalance(cache, clientId) <= -latest.amountMinor ? latest : undefined;
}

export interface DepositSubject {
  clientId: string;
  animalId?: string;
  stayId?: string;
}

export function sumStayDeposits(cache: RecordCache, stay: StayRead): number {
  return sumAmounts(
    cache
      .listByField("payments", "stayId", stay.id)
      .filter((payment) => isUnvoided(payment) && payment.clientId === stay.clientId),
  );
}
