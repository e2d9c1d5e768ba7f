import { listRemainingSteps } from "../../../src/domains/scheduling/rules/visitProgress";
import {
  isCollectedByClient,
  listVisitSteps,
} from "../../../src/domains/workflows/selectors/visitSteps";
import { buildMayInstant, buildStay } from "../../support/boardingRecords";
import { buildAppointment, buildCache, buildOrganisation } from "../../support/records";

const INSTANT = "2027-05-04T08:00:00Z";

test.each([
  ["grooming", {}, ["arrived", "ready", "collected"]],
  ["grooming", { arrivedAt: INSTANT }, ["ready", "collected"]],
  ["grooming", { readyAt: INSTANT }, ["collected"]],
  ["grooming", { status: "noshow" }, []],
  ["grooming", { place: "home" }, []],
  ["clinic", {}, ["arrived"]],
  ["physio", { arrivedAt: INSTANT }, []],
])(
  "with the module %s, an appointment with %j has the steps %j left",
  (module, fields, expected) => {
    const cache = buildCache({ organisations: [buildOrganisation({ modules: [module] })] });
    const appointment = buildAppointment(fields);

    expect(listRemainingSteps(appointment, listVisitSteps(cache, appointment))).toEqual(expected);
  },
);

test.each([
  ["in", 8, false],
  ["in", 4, true],
  ["reserved", 8, true],
])(
  "with a stay that is %s until %i May, the client collects on 4 May: %s",
  (status, day, expected) => {
    const cache = buildCache({
      stays: [buildStay({ status, plannedOut: buildMayInstant(day, "17:00") })],
    });

    expect(isCollectedByClient(cache, buildAppointment())).toBe(expected);
  },
);
