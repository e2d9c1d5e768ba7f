import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { LitterBuyerRead } from "../../../types/api";
import { sumDeposits } from "../../billing/selectors/balances";

export interface BuyerDeposit {
  clientId: string;
  /** The animal that the deposit is, or would be, paid on. */
  animalId: string;
  amountMinor: number;
}

/**
 * A deposit is paid on the reserved animal or, before there is one, on the dam. It stays on that
 * animal when the reservation or the litter changes.
 */
export function getBuyerDeposit(
  cache: RecordCache,
  buyer: LitterBuyerRead,
  damId: string,
): BuyerDeposit {
  const { clientId } = buyer;
  const earlierHandOverDates = cache
    .listByField("animals", "clientId", clientId)
    .flatMap(({ litterId, handedOverOn }) => (litterId !== buyer.litterId && handedOverOn) || []);
  const payment = cache
    .listByField("payments", "clientId", clientId)
    .find(({ animalId, paidAt, voidedAt }) => {
      const animal = cache.getRecord("animals", animalId);
      const isForBreeding = animal && (animal.clientId === null || animal.litterId !== null);
      return (
        isForBreeding &&
        !voidedAt &&
        earlierHandOverDates.every((date) => paidAt.slice(0, 10) > date)
      );
    });
  const subject = { clientId, animalId: payment?.animalId ?? buyer.animalId ?? damId };
  return { ...subject, amountMinor: payment ? sumDeposits(cache, subject) : 0 };
}
