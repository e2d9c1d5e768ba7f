import { sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import { toLocalDate } from "../../../time/time";
import type { AnimalRead, LitterBuyerRead, PaymentRead } from "../../../types/api";
import { isUnvoided, sumAmounts } from "../../billing/rules/ledger";

export interface BuyerDeposit {
  clientId: string;
  /** What a new deposit is paid on: the reserved animal or, before there is one, the dam. */
  animalId: string;
  amountMinor: number;
}

function isBreedingDeposit(cache: RecordCache, { animalId, stayId }: PaymentRead): boolean {
  const animal = cache.getRecord("animals", animalId);
  if (!animal || stayId) return false;
  return animal.clientId === null || animal.handedOverOn !== null;
}

/**
 * The handed-over animal that a deposit went towards: the one that it was paid on, or else the
 * first that its client received from that day on. Undefined while the client is still waiting.
 */
function findPurchasedAnimal(cache: RecordCache, payment: PaymentRead): AnimalRead | undefined {
  const timezone = cache.getRecord("locations", payment.locationId)?.timezone ?? "UTC";
  const paidOn = toLocalDate(payment.paidAt, timezone);
  const animals = sortBy(cache.listByField("animals", "clientId", payment.clientId), [
    ({ handedOverOn }) => handedOverOn ?? "",
  ]);
  return (
    animals.find(({ id }) => id === payment.animalId) ??
    animals.find(({ handedOverOn }) => handedOverOn && handedOverOn >= paidOn)
  );
}

/** A deposit follows its buyer between litters and reservations, until a hand-over settles it. */
export function getBuyerDeposit(
  cache: RecordCache,
  { clientId, animalId }: LitterBuyerRead,
  damId: string,
): BuyerDeposit {
  const animal = cache.getRecord("animals", animalId);
  const purchasedAnimalId = animal?.clientId === clientId ? animal.id : undefined;
  const deposits = cache
    .listByField("payments", "clientId", clientId)
    .filter((payment) => isUnvoided(payment) && isBreedingDeposit(cache, payment))
    .filter((payment) => findPurchasedAnimal(cache, payment)?.id === purchasedAnimalId);
  return { clientId, animalId: animalId ?? damId, amountMinor: sumAmounts(deposits) };
}
