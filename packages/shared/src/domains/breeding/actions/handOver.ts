import { compact } from "es-toolkit";

import { resolveBuyer } from "./buyers";
import type { Mutation } from "../../../offline/queue/mutation";
import { buildUpdateMutation } from "../../../offline/queue/mutationBuilders";
import type { AnimalRead } from "../../../types/api";
import type { HandOverValues } from "../schemas/handOver";

/** Creates the buyer if they are new, then makes them the animal's client. */
export function buildHandOver(animal: AnimalRead, values: HandOverValues): Mutation[] {
  const { handedOverOn, microchip } = values;
  const { clientId, creation } = resolveBuyer(values);
  return compact([
    creation,
    buildUpdateMutation("animals", animal, { clientId, handedOverOn, microchip }),
  ]);
}

export function buildHandOverReversal(animal: AnimalRead): Mutation | undefined {
  return buildUpdateMutation("animals", animal, { clientId: null, handedOverOn: null });
}
