import fc from "fast-check";

import { suggestBox } from "../../../src/domains/boarding/rules/boxSuggestion";

const DOG = { clientId: "client-1", species: "dog" };

const guestArbitrary = fc.record({
  clientId: fc.constantFrom("client-1", "client-2"),
  species: fc.constantFrom("dog", "cat"),
});
const boxIdArbitrary = fc.constantFrom("box-1", "box-2", "box-3");
const candidatesArbitrary = fc.array(
  fc.record({
    box: fc.record({ id: boxIdArbitrary, isGroupArea: fc.boolean() }),
    freePlaceCount: fc.nat(4),
    occupants: fc.array(guestArbitrary, { maxLength: 2 }),
  }),
);
const requestArbitrary = fc.record({
  guest: guestArbitrary,
  kind: fc.constantFrom("boarding", "daycare"),
  guestCount: fc.integer({ min: 1, max: 4 }),
  previousBoxId: boxIdArbitrary,
});

const buildCandidate = (freePlaceCount, { isGroupArea = false, occupants = [] } = {}) => ({
  box: { id: "added-box", isGroupArea },
  freePlaceCount,
  occupants,
});
const assertProperty = (checkProperty) =>
  fc.assert(fc.property(candidatesArbitrary, requestArbitrary, checkProperty), { numRuns: 500 });

test("a full box is never suggested", () => {
  assertProperty((candidates, request) => {
    expect(suggestBox(candidates, request)?.freePlaceCount).not.toBe(0);
  });
});

test("a suggestion never holds another species", () => {
  assertProperty((candidates, request) => {
    const occupants = suggestBox(candidates, request)?.occupants ?? [];

    expect(occupants.filter(({ species }) => species !== request.guest.species)).toEqual([]);
  });
});

test("a suggestion holds another client's animal only if it is a group area", () => {
  assertProperty((candidates, request) => {
    const suggestion = suggestBox(candidates, request);
    fc.pre(suggestion?.box.isGroupArea === false);

    expect(
      suggestion.occupants.filter(({ clientId }) => clientId !== request.guest.clientId),
    ).toEqual([]);
  });
});

test("there is a suggestion whenever a box is empty", () => {
  assertProperty((candidates, request) => {
    expect(suggestBox([...candidates, buildCandidate(1)], request)).toBeDefined();
  });
});

test("boarding never gets a group area", () => {
  assertProperty((candidates, request) => {
    expect(suggestBox(candidates, { ...request, kind: "boarding" })?.box.isGroupArea).not.toBe(
      true,
    );
  });
});

test("daycare gets a group area whenever one is empty", () => {
  assertProperty((candidates, request) => {
    const yard = buildCandidate(1, { isGroupArea: true });

    expect(suggestBox([...candidates, yard], { ...request, kind: "daycare" }).box.isGroupArea).toBe(
      true,
    );
  });
});

test("a boarder joins its household whenever their box has a free place", () => {
  assertProperty((candidates, request) => {
    const householdBox = buildCandidate(1, { occupants: [request.guest] });

    const suggestion = suggestBox([...candidates, householdBox], { ...request, kind: "boarding" });

    expect(suggestion.occupants).toContainEqual(request.guest);
  });
});

test("an empty suggestion fits the whole household whenever an empty box does", () => {
  assertProperty((candidates, request) => {
    const allCandidates = [...candidates, buildCandidate(request.guestCount)];

    const suggestion = suggestBox(allCandidates, { ...request, kind: "boarding" });
    fc.pre(suggestion.occupants.length === 0);

    expect(suggestion.freePlaceCount).toBeGreaterThanOrEqual(request.guestCount);
  });
});

test("a single guest gets the smallest empty box", () => {
  const candidates = [buildCandidate(2), buildCandidate(1)];

  expect(suggestBox(candidates, { guest: DOG, kind: "boarding", guestCount: 1 })).toBe(
    candidates[1],
  );
});
