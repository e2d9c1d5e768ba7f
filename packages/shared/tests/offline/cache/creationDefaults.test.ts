import { buildAnimal, buildCache } from "../../support/records";

test("a stored creation without the newer fields shows its animal's client and no moves", () => {
  const cache = buildCache({ animals: [buildAnimal()] });
  const fields = { animalId: "animal-1", boxId: "box-1" };

  cache.setPatches([{ collection: "stays", id: "stay-1", fields, isCreation: true }]);

  expect(cache.getRecord("stays", "stay-1")).toMatchObject({ clientId: "client-1", boxMoves: [] });
});
