import { compact } from "es-toolkit";

import { buildClientCreation } from "./clients";
import { generateId } from "../offline/ids";
import type { Mutation } from "../offline/mutation";
import { buildUpdateMutation } from "../offline/mutationBuilders";
import { splitFullName } from "../schemas/client";
import type { HandOverValues } from "../schemas/handOver";
import type { AnimalRead } from "../types/api";

/** Creates the buyer if they are new, then makes them the animal's client. */
export function buildHandOver(animal: AnimalRead, values: HandOverValues): Mutation[] {
  const { handedOverOn, microchip } = values;
  if (values.buyerKind === "existing")
    return compact([
      buildUpdateMutation("animals", animal, {
        clientId: values.clientId,
        handedOverOn,
        microchip,
      }),
    ]);

  const { fullName, ...contactFields } = values.newBuyer;
  const clientId = generateId();
  return compact([
    buildClientCreation({ id: clientId, ...splitFullName(fullName), ...contactFields }),
    buildUpdateMutation("animals", animal, { clientId, handedOverOn, microchip }),
  ]);
}

export function buildHandOverReversal(animal: AnimalRead): Mutation | undefined {
  return buildUpdateMutation("animals", animal, { clientId: null, handedOverOn: null });
}
