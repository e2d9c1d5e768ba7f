import {
  findUsualStaffUserId,
  listRecentNoShows,
} from "../../../src/domains/scheduling/selectors/bookingHabits";
import { buildAppointment, buildCache, buildMembership } from "../../support/records";

const NOW_MS = Date.parse("2027-06-01T00:00:00Z");

test.each([
  ["the most frequent person", ["user-2", "user-2", "user-1"], true, "user-2"],
  ["the latest person in a tie", ["user-1", "user-2"], true, "user-2"],
  ["someone who still takes appointments", ["user-1", "user-2", "user-2"], false, "user-1"],
])("the usual person is %s", (_name, staffUserIds, takesAppointments, expected) => {
  const cache = buildCache({
    memberships: [
      buildMembership(),
      buildMembership({ id: "membership-2", userId: "user-2", takesAppointments }),
    ],
    appointments: staffUserIds.map((staffUserId, index) =>
      buildAppointment({
        id: `appointment-${index}`,
        staffUserId,
        start: `2027-05-0${index + 1}T08:00:00Z`,
      }),
    ),
  });

  expect(findUsualStaffUserId(cache, "animal-1", NOW_MS)).toBe(expected);
});

test("a no-show from over a year ago is not recent", () => {
  const recentNoShow = buildAppointment({ status: "noshow" });
  const oldNoShow = { ...recentNoShow, id: "appointment-2", start: "2026-05-04T08:00:00Z" };
  const cache = buildCache({ appointments: [recentNoShow, oldNoShow] });

  expect(listRecentNoShows(cache, "client-1", NOW_MS)).toEqual([recentNoShow]);
});
