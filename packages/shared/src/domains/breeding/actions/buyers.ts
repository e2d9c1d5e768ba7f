import type { Mutation } from "../../../offline/queue/mutation";
import { generateId } from "../../../offline/storage/ids";
import { buildClientCreation } from "../../records/actions/clients";
import { splitFullName } from "../../records/schemas/client";
import type { BuyerValues } from "../schemas/buyer";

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
