import { compact, uniq } from "es-toolkit";

import { joinDetails } from "../../../formatters/names";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import { buildDeleteMutation, buildUpdateMutation } from "../../../offline/queue/mutationBuilders";
import { generateId } from "../../../offline/storage/ids";
import type { AnimalRead } from "../../../types/api";
import { buildClientCreation } from "../../records/actions/clients";
import { splitFullName } from "../../records/schemas/client";
import type { BuyerValues } from "../schemas/buyer";
import { listLitterBuyers, type BuyerSummary } from "../selectors/buyers";

/** Returns the buyer's client id and, for a new buyer, the mutation that creates that client. */
export function resolveBuyer(values: BuyerValues): { clientId: string; creation?: Mutation } {
  if (values.buyerKind === "existing") return { clientId: values.clientId };

  const { fullName, ...contactFields } = values.newBuyer;
  const clientId = generateId();
  const creation = buildClientCreation({
    id: clientId,
    ...splitFullName(fullName),
    ...contactFields,
  });
  return { clientId, creation };
}

/** Points the client's open entry on the litter's list at the animal that they receive. */
export function buildBuyerFulfilment(
  cache: RecordCache,
  animal: AnimalRead,
  clientId: string,
): Mutation | undefined {
  const entries = listLitterBuyers(cache, animal.litterId).filter(
    ({ client, status }) => client.id === clientId && status !== "handedOver",
  );
  const entry = entries.find(({ buyer }) => buyer.animalId === animal.id) ?? entries[0];
  return entry && buildUpdateMutation("litterBuyers", entry.buyer, { animalId: animal.id });
}

/** A buyer who is already waiting for litterId keeps that entry, with the preferences of both. */
export function buildBuyerCarryOver(
  cache: RecordCache,
  buyers: readonly BuyerSummary[],
  litterId: string,
): Mutation[] {
  const targetEntries = listLitterBuyers(cache, litterId);
  return buyers.flatMap(({ buyer }) => {
    const existingBuyer = targetEntries.find(
      ({ client, status }) => client.id === buyer.clientId && status === "waiting",
    )?.buyer;
    if (!existingBuyer)
      return buildUpdateMutation("litterBuyers", buyer, { litterId, animalId: null }) ?? [];

    const preferences = joinDetails(...uniq([existingBuyer.preferences, buyer.preferences]));
    return compact([
      buildUpdateMutation("litterBuyers", existingBuyer, { preferences }),
      buildDeleteMutation("litterBuyers", buyer.id),
    ]);
  });
}
