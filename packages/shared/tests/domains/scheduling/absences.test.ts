import { summariseAbsences } from "../../../src/domains/scheduling/selectors/absences";
import { buildCache, buildLocation, buildMembership, buildTimeOff } from "../../support/records";

const location = buildLocation();
const owner = buildMembership();
const colleague = buildMembership({
  id: "membership-2",
  userId: "user-2",
  displayName: "Ben Shah",
});
const closure = buildTimeOff({ staffUserId: null, locationId: location.id });

test.each([
  ["no absence", [owner], [], undefined],
  ["the only person's time off", [owner], [buildTimeOff()], { label: "Sick", isUnavailable: true }],
  [
    "one colleague's time off",
    [owner, colleague],
    [buildTimeOff()],
    { label: "Maya off", isUnavailable: false },
  ],
  [
    "a colleague's time off for part of the day",
    [owner, colleague],
    [buildTimeOff({ end: "2027-05-04T10:00:00Z" })],
    { label: "Maya out", isUnavailable: false },
  ],
  ["a closure", [owner, colleague], [closure], { label: "Closed", isUnavailable: true }],
  [
    "time off and a day off",
    [owner, { ...colleague, workingHours: [{ weekday: 0, from: "09:00", to: "17:00" }] }],
    [buildTimeOff()],
    { label: "2 off", isUnavailable: true },
  ],
])("the summary of a date with %s", (_name, memberships, timeOff, expected) => {
  const cache = buildCache({ locations: [location], memberships, timeOff });

  expect(summariseAbsences(cache, location, "2027-05-04")).toEqual(expected);
});
