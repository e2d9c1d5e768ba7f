import { listRemainingSteps } from "../../../src/domains/scheduling/rules/visitProgress";
import { listVisitSteps } from "../../../src/domains/workflows/selectors/visitSteps";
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
