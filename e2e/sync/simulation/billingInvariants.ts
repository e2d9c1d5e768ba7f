import { getBalance, listClientEntries } from "@faunaday/shared/domains/billing/selectors/balances";
import { isPending } from "@faunaday/shared/offline/queue/mutation";
import { isEqual, sumBy } from "es-toolkit";

function calculateBalance(entries, clientId) {
  return sumBy(
    entries.filter((entry) => entry.clientId === clientId && !entry.voidedAt),
    (entry) => ("paidAt" in entry ? -entry.amountMinor : entry.amountMinor),
  );
}

function listWrongBalances({ name, workspace: { cache } }, listEntries) {
  return [...cache.listRecords("clients"), ...cache.listDeletedRecords("clients")].flatMap(
    ({ id }) => {
      const [actual, expected] = [getBalance(cache, id), calculateBalance(listEntries(id), id)];
      return actual === expected
        ? []
        : `${name} has balance=${actual} instead of ${expected} for clientId=${id}`;
    },
  );
}

/** At any time, each balance on a device equals the charges minus the payments that it lists. */
export function listInconsistentBalances(device) {
  return listWrongBalances(device, (clientId) =>
    listClientEntries(device.workspace.cache, clientId),
  );
}

/** With nothing left to send, each balance equals the server's charges minus its payments. */
export function listDivergentBalances(device, { charges, payments }) {
  if (device.workspace.queue.mutations.some(isPending)) return [];
  return listWrongBalances(device, () => [...charges, ...payments]);
}

/** Finished work has one unvoided charge of its price. No simulated stay lasts beyond one night. */
export function listWrongCharges({ appointments, stays, charges }) {
  function getExpectedAmount({ status, items, rateMinor }) {
    if (status === "done") return sumBy(items, (item) => item.priceMinor);
    return status === "out" ? rateMinor : 0;
  }

  return [...appointments, ...stays].flatMap((source) => {
    const amounts = charges
      .filter(
        (charge) => !charge.voidedAt && [charge.appointmentId, charge.stayId].includes(source.id),
      )
      .map((charge) => charge.amountMinor);
    return isEqual(amounts, [getExpectedAmount(source)].filter(Boolean))
      ? []
      : `Charged amounts=[${amounts}] for ${JSON.stringify(source)}`;
  });
}
