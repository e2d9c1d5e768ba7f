/** A buyer's deposit is a payment on an animal, without a stay. It counts for one list entry. */
import { sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import { toLocalDate } from "../../../time/time";
import type { AnimalRead, LitterBuyerRead, PaymentRead } from "../../../types/api";
import { isUnvoided, sumAmounts } from "../../billing/rules/ledger";
import { listClientBuyerEntries, type BuyerSummary } from "../../breeding/selectors/buyers";

/** The animals that were handed over to the payment's client from its date on, earliest first. */
function listPurchasedAnimals(cache: RecordCache, payment: PaymentRead): AnimalRead[] {
  const timezone = cache.getRecord("locations", payment.locationId)?.timezone ?? "UTC";
  const paidOn = toLocalDate(payment.paidAt, timezone);
  const animals = cache
    .listByField("animals", "buyerId", payment.clientId)
    .filter(({ handedOverOn }) => handedOverOn && handedOverOn >= paidOn);
  return sortBy(animals, ["handedOverOn"]);
}

/** Whether the entry predates the payment, which is on its litter's dam or one of its young. */
function isPaidOnLitter(cache: RecordCache, payment: PaymentRead, buyer: LitterBuyerRead): boolean {
  return (
    buyer.createdAt <= payment.createdAt &&
    (cache.getRecord("litters", buyer.litterId)?.damId === payment.animalId ||
      cache.getRecord("animals", payment.animalId)?.litterId === buyer.litterId)
  );
}

/**
 * The entry that the deposit was paid on. If that one has been carried over or removed, the deposit
 * goes towards the client's next purchase or, until then, their earliest open entry.
 */
function findDepositEntry(cache: RecordCache, payment: PaymentRead): BuyerSummary | undefined {
  const entries = listClientBuyerEntries(cache, payment.clientId);
  const purchasedAnimals = listPurchasedAnimals(cache, payment);
  const unsettledEntries = entries.filter(
    ({ status, animal }) =>
      status !== "handedOver" || (animal && purchasedAnimals.includes(animal)),
  );
  const [firstPurchase] = purchasedAnimals;
  return (
    entries.find(({ animal }) => animal?.id === payment.animalId) ??
    unsettledEntries.filter(({ buyer }) => isPaidOnLitter(cache, payment, buyer)).at(-1) ??
    unsettledEntries.find(({ animal }) => !firstPurchase || animal === firstPurchase)
  );
}

export function sumBuyerDeposits(cache: RecordCache, { id, clientId }: LitterBuyerRead): number {
  return sumAmounts(
    cache
      .listByField("payments", "clientId", clientId)
      .filter((payment) => isUnvoided(payment) && payment.animalId && !payment.stayId)
      .filter((payment) => findDepositEntry(cache, payment)?.id === id),
  );
}
