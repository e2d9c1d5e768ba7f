import { compact } from "es-toolkit";

import { buildAnimalMove } from "./animalMove";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import type { AnimalRead } from "../../../types/api";
import { buildBuyerFulfilment, resolveBuyer } from "../../breeding/actions/buyers";
import type { BuyerCorrectionValues } from "../../breeding/schemas/buyer";
import type { HandOverValues } from "../../breeding/schemas/handOver";

/** Creates the buyer if they are new, then makes them the animal's client. */
export function buildHandOver(
  cache: RecordCache,
  animal: AnimalRead,
  values: HandOverValues,
): Mutation[] {
  const { handedOverOn, microchip } = values;
  const { clientId, creation } = resolveBuyer(values);
  return compact([
    creation,
    buildAnimalMove(
      cache,
      animal,
      { clientId, handedOverOn, microchip },
      { derivedFields: { buyerId: clientId } },
    ),
    buildBuyerFulfilment(cache, animal, clientId),
  ]);
}

export function buildHandOverReversal(
  cache: RecordCache,
  animal: AnimalRead,
): Mutation | undefined {
  return buildAnimalMove(
    cache,
    animal,
    { clientId: null, handedOverOn: null },
    { derivedFields: { buyerId: null, buyerCorrectionReason: null } },
  );
}

/** The animal moves to the corrected buyer, unless it has since moved to another client. */
export function buildBuyerCorrection(
  cache: RecordCache,
  animal: AnimalRead,
  values: BuyerCorrectionValues,
  userId: string,
): Mutation[] {
  const { clientId: buyerId, creation } = resolveBuyer(values);
  const { buyerCorrectionReason } = values;
  const clientId = animal.clientId === animal.buyerId ? buyerId : animal.clientId;
  return compact([
    creation,
    buildAnimalMove(
      cache,
      animal,
      { clientId, buyerId, buyerCorrectionReason },
      {
        derivedFields: { buyerCorrectedById: userId },
        // The server requires the reason even if it equals that of the previous correction.
        requestOptions: { buyerCorrectionReason },
      },
    ),
    buildBuyerFulfilment(cache, animal, buyerId),
  ]);
}
