import { compact, sortBy, uniq } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead, ClientRead, LitterBuyerRead } from "../../../types/api";
import { isLivingOwnAnimal } from "../rules/litters";

export const BUYER_STATUSES = ["waiting", "reserved", "handedOver"] as const;

export interface BuyerSummary {
  id: string;
  buyer: LitterBuyerRead;
  client: ClientRead;
  /** Undefined while the status is "waiting". */
  animal?: AnimalRead;
  status: (typeof BUYER_STATUSES)[number];
}

/** A buyer waits again if their animal has died or has gone to someone else. */
export function summariseBuyer(
  cache: RecordCache,
  buyer: LitterBuyerRead,
): BuyerSummary | undefined {
  const client = cache.getRecord("clients", buyer.clientId);
  if (!client || client.deletedAt) return undefined;
  const summary = { id: buyer.id, buyer, client };
  const animal = cache.getRecord("animals", buyer.animalId);
  if (animal?.buyerId === client.id) return { ...summary, animal, status: "handedOver" };
  if (animal && isLivingOwnAnimal(animal)) return { ...summary, animal, status: "reserved" };
  return { ...summary, status: "waiting" };
}

/** Grouped by status, then in the order in which they joined a list. */
export function listLitterBuyers(cache: RecordCache, litterId: string | null): BuyerSummary[] {
  if (!litterId) return [];
  const summaries = cache
    .listByField("litterBuyers", "litterId", litterId)
    .flatMap((buyer) => summariseBuyer(cache, buyer) ?? []);
  return sortBy(summaries, [({ status }) => BUYER_STATUSES.indexOf(status), "id"]);
}

/** A client's entries on all lists, in the order in which they joined. */
export function listClientBuyerEntries(cache: RecordCache, clientId: string): BuyerSummary[] {
  return sortBy(cache.listByField("litterBuyers", "clientId", clientId), ["id"]).flatMap(
    (buyer) => summariseBuyer(cache, buyer) ?? [],
  );
}

export function findReservation(
  cache: RecordCache,
  { id, litterId }: AnimalRead,
): BuyerSummary | undefined {
  return listLitterBuyers(cache, litterId).find(
    ({ status, animal }) => status === "reserved" && animal?.id === id,
  );
}

/** The client who has reserved the animal, then those who are waiting for its litter. */
export function listLikelyBuyers(cache: RecordCache, animal: AnimalRead): ClientRead[] {
  const waitingBuyers = listLitterBuyers(cache, animal.litterId).filter(
    ({ status }) => status === "waiting",
  );
  return uniq(
    compact([findReservation(cache, animal), ...waitingBuyers]).map(({ client }) => client),
  );
}
