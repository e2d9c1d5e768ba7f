/** Removes the globals that Hermes lacks, and then loads modules in the entry file's order. */
jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => bytes.fill(0xab) }));

beforeAll(() => {
  delete globalThis.crypto;
  delete Intl.PluralRules;
  jest.requireActual("@/platform/native/polyfills");
});

test("ids get their random bytes from expo-crypto", () => {
  const { generateId } = jest.requireActual("@faunaday/shared/offline/storage/ids");

  expect(generateId()).toMatch(/abababab$/);
});

test("English plural rules are available to i18next", () => {
  const pluralRules = new Intl.PluralRules("en");

  expect([pluralRules.select(1), pluralRules.select(2)]).toEqual(["one", "other"]);
});
