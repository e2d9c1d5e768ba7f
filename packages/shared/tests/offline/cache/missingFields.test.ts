import { serialiseCacheUpdate } from "../../../src/offline/cache/cacheStorage";
import { listCacheEntries } from "../../../src/offline/cache/RecordCache";
import { FeedDevice } from "../../support/feedDevice";
import { buildAnimal, buildCache, buildRecord } from "../../support/records";

test("a stored creation without the newer fields shows its animal's client and no moves", () => {
  const cache = buildCache({ animals: [buildAnimal()] });
  const fields = { animalId: "animal-1", boxId: "box-1" };

  cache.setPatches([{ collection: "stays", id: "stay-1", fields, isCreation: true }]);

  expect(cache.getRecord("stays", "stay-1")).toMatchObject({ clientId: "client-1", boxMoves: [] });
});

test("a record from an older server gets the fields that it lacks", async () => {
  const device = Object.assign(new FeedDevice(), { schemaHash: "older" });

  await device.receiveChanges({ stays: [buildRecord({ id: "stay-1" })] });

  expect(device.workspace.cache.getRecord("stays", "stay-1").careLines).toEqual([]);
});

describe("a cache in an older schema", () => {
  let device;

  async function startWithRecords(changes) {
    device = new FeedDevice();
    const position = { cursor: "0", schemaHash: "older", isFirstSyncComplete: true };
    await device.cacheStore.writeEntries(
      serialiseCacheUpdate({ entries: listCacheEntries(changes), cacheId: "cache-1", position }),
    );
    return (await device.restartApp()).cache;
  }

  test.each([
    ["treatmentPlans", { referringVet: null, homeExercises: "", measures: [] }],
    ["boxes", { isGroupArea: false }],
    ["memberships", { takesAppointments: true }],
  ])("gives %s the defaults %j", async (collection, expectedFields) => {
    const cache = await startWithRecords({ [collection]: [buildRecord({ id: "record-1" })] });

    expect(cache.getRecord(collection, "record-1")).toMatchObject(expectedFields);
  });

  test.each([
    ["2027-03-01", "client-1"],
    [null, null],
  ])("gives an animal with handedOverOn=%s buyerId=%s", async (handedOverOn, expectedBuyerId) => {
    const animal = buildAnimal({ handedOverOn, buyerId: undefined });

    const cache = await startWithRecords({ animals: [animal] });

    expect(cache.getRecord("animals", animal.id).buyerId).toBe(expectedBuyerId);
  });

  test.each([
    ["2027-03-01", true],
    ["2027-03-02", false],
  ])("gives a weight with measuredOn=%s isBirthWeight=%s", async (measuredOn, isBirthWeight) => {
    const cache = await startWithRecords({
      animals: [buildAnimal({ birthDate: "2027-03-01" })],
      weightEntries: [buildRecord({ id: "weight-1", animalId: "animal-1", measuredOn })],
    });

    expect(cache.listRecords("weightEntries")).toMatchObject([{ isBirthWeight }]);
  });

  test("keeps a stored value that differs from the default", async () => {
    const membership = buildRecord({ id: "membership-1", takesAppointments: false });

    const cache = await startWithRecords({ memberships: [membership] });

    expect(cache.listRecords("memberships")).toMatchObject([membership]);
  });

  test("gives the items of a list their defaults", async () => {
    const plan = buildRecord({ id: "plan-1", measures: [{ id: "measure-1" }] });

    const cache = await startWithRecords({ treatmentPlans: [plan] });

    expect(cache.getRecord("treatmentPlans", "plan-1").measures).toMatchObject([{ name: "" }]);
  });

  test("gives a stay the latest client of its animal", async () => {
    const cache = await startWithRecords({
      stays: [buildRecord({ id: "stay-1", animalId: "animal-1" })],
      animals: [buildAnimal({ clientId: "client-2", syncVersion: 2 }), buildAnimal()],
    });

    expect(cache.getRecord("stays", "stay-1").clientId).toBe("client-2");
  });

  test("is replaced by the server's records after a feed reset", async () => {
    const box = buildRecord({ id: "box-1" });
    const cache = await startWithRecords({ boxes: [box] });

    device.needsReset = true;
    await device.receiveChanges({ boxes: [{ ...box, isGroupArea: true }] });

    expect(cache.getRecord("boxes", "box-1").isGroupArea).toBe(true);
  });
});
