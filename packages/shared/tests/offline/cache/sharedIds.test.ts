import { range } from "es-toolkit";

import { internSharedIds, MIN_INTERNED_RECORD_COUNT } from "../../../src/offline/cache/sharedIds";
import { buildAppointment, buildClient, buildTimeOff } from "../../support/records";

test.each([
  ["appointments", buildAppointment],
  ["clients", buildClient],
  ["timeOff", buildTimeOff],
])("interning changes no value in %s", (collection, buildFixture) => {
  const entry = { collection, record: buildFixture() };

  internSharedIds(range(MIN_INTERNED_RECORD_COUNT).map(() => entry));

  expect(entry.record).toStrictEqual(buildFixture());
});
