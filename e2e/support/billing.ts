import type { ApiUser } from "./api";

/** Every treatment costs £20, a night £25 and a daycare day £18. */
export async function enableBilling(owner: ApiUser) {
  await owner.sendRequest("PATCH", `/organisations/${owner.orgId}`, {
    modules: ["billing"],
    changedKeys: { modules: ["billing"] },
    currency: "GBP",
    nightPriceMinor: 2500,
    daycarePriceMinor: 1800,
  });
  for (const { id } of await owner.listRecords("/treatment-types"))
    await owner.sendRequest("PATCH", `/treatment-types/${id}`, { priceMinor: 2000 });
}
