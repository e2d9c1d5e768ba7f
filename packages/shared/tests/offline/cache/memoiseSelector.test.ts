import { memoiseRead, memoiseSelector } from "../../../src/offline/cache/memoiseSelector";
import { buildPatch } from "../../../src/offline/queue/mutationBuilders";
import { buildAnimal, buildCache, buildClient } from "../../support/records";

const createCache = () => buildCache({ clients: [buildClient()], animals: [buildAnimal()] });
const listClientNames = (cache) => cache.listRecords("clients").map(({ firstName }) => firstName);
const renameClient = (cache) =>
  cache.setPatches([buildPatch("clients", "client-1", { firstName: "Anna" })]);

test("a change to another collection keeps the result", () => {
  const cache = createCache();
  const getNames = memoiseRead(cache, () => listClientNames(cache));
  const names = getNames();

  cache.setPatches([buildPatch("animals", "animal-1", { name: "Pepper" })]);

  expect(getNames()).toBe(names);
});

test("a change to a collection that was read replaces the result", () => {
  const cache = createCache();
  const getNames = memoiseRead(cache, () => listClientNames(cache));
  getNames();

  renameClient(cache);

  expect(getNames()).toEqual(["Anna"]);
});

test("the first record of an empty collection replaces the result", () => {
  const cache = buildCache();
  const getNames = memoiseRead(cache, () => listClientNames(cache));
  getNames();

  cache.mergeServerRecords([{ collection: "clients", record: buildClient() }]);

  expect(getNames()).toEqual(["Hannah"]);
});

test("a reset of the cache replaces the result", () => {
  const cache = createCache();
  const getNames = memoiseRead(cache, () => listClientNames(cache));
  getNames();

  cache.replaceServerRecords([]);

  expect(getNames()).toEqual([]);
});

test("a read depends on the collections behind a memoised result that it uses", () => {
  const cache = createCache();
  const listMemoisedNames = memoiseSelector(listClientNames);
  listMemoisedNames(cache);
  const getText = memoiseRead(cache, () => listMemoisedNames(cache).join());
  getText();

  renameClient(cache);

  expect(getText()).toBe("Anna");
});

test("a memoised selector runs again for other parameters", () => {
  const cache = createCache();
  const getClient = memoiseSelector((selectedCache, id) => selectedCache.getRecord("clients", id));
  getClient(cache, "client-1");

  expect(getClient(cache, "client-2")).toBeUndefined();
});
