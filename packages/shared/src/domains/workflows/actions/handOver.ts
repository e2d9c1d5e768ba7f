import { compact } from "es-toolkit";

import { buildAnimalMove } from "./animalMove";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import type { AnimalRead } from "../../../types/api";
import { buildBuyerFulfilment, resolveBuyer } from "../../breeding/actions/buyers";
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
    buildAnimalMove(cache, animal, { clientId, handedOverOn, microchip }),
    buildBuyerFulfilment(cache, animal, clientId),
  ]);
}

export function buildHandOverReversal(
  cache: RecordCache,
  animal: AnimalRead,
): Mutation | undefined {
  return buildAnimalMove(cache, animal, { clientId: null, handedOverOn: null });
}
