import { buildClientCreation } from "./clients";
import { generateId } from "../offline/ids";
import type { Mutation } from "../offline/mutation";
import type { BuyerValues } from "../schemas/buyer";
import { splitFullName } from "../schemas/client";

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
