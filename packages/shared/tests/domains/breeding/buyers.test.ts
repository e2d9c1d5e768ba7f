import { buildBuyerCarryOver } from "../../../src/domains/breeding/actions/buyers";
import { listLikelyBuyers, listLitterBuyers } from "../../../src/domains/breeding/selectors/buyers";
import { buildLitterBuyer, buildPuppy } from "../../support/breeding";
import { buildCache, buildClient } from "../../support/records";

const clients = [buildClient(), buildClient({ id: "client-2" }), buildClient({ id: "client-3" })];

test("a buyer whose reserved puppy died is waiting again", () => {
  const cache = buildCache({
    clients,
    animals: [buildPuppy("Clove", { deceasedOn: "2027-07-10" })],
    litterBuyers: [buildLitterBuyer({ animalId: "clove" })],
  });

  expect(listLitterBuyers(cache, "litter-1")).toMatchObject([{ status: "waiting" }]);
});

test("a buyer's entry stays handed over after the puppy moves to another client", () => {
  const cache = buildCache({
    clients,
    animals: [buildPuppy("Clove", { clientId: "client-2", buyerId: "client-1" })],
    litterBuyers: [buildLitterBuyer({ animalId: "clove" })],
  });

  expect(listLitterBuyers(cache, "litter-1")).toMatchObject([{ status: "handedOver" }]);
});

test("the likely buyers are the animal's own, then those who are waiting", () => {
  const clove = buildPuppy("Clove");
  const cache = buildCache({
    clients,
    animals: [clove, buildPuppy("Sumac")],
    litterBuyers: [
      buildLitterBuyer(),
      buildLitterBuyer({ id: "litter-buyer-2", clientId: "client-2", animalId: "sumac" }),
      buildLitterBuyer({ id: "litter-buyer-3", clientId: "client-3", animalId: "clove" }),
    ],
  });

  expect(listLikelyBuyers(cache, clove)).toMatchObject([{ id: "client-3" }, { id: "client-1" }]);
});

test("a carry-over to a list that the buyer is already on leaves one entry", () => {
  const cache = buildCache({
    clients,
    litterBuyers: [
      buildLitterBuyer({ preferences: "A girl" }),
      buildLitterBuyer({ id: "litter-buyer-2", litterId: "litter-2", preferences: "Black" }),
    ],
  });

  const mutations = buildBuyerCarryOver(cache, listLitterBuyers(cache, "litter-1"), "litter-2");

  expect(mutations.map(({ request }) => request)).toMatchObject([
    { path: "/litter-buyers/litter-buyer-2", body: { preferences: "Black · A girl" } },
    { path: "/litter-buyers/litter-buyer-1", method: "DELETE" },
  ]);
});
