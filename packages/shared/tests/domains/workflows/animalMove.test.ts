import { listClientAppointments } from "../../../src/domains/scheduling/selectors/appointments";
import { buildAnimalMove } from "../../../src/domains/workflows/actions/animalMove";
import { buildAnimal, buildAppointment, buildCache } from "../../support/records";

test("only the previous client's future appointment follows a moved animal", () => {
  const start = "2099-05-04T08:00:00Z";
  const cache = buildCache({
    animals: [buildAnimal()],
    appointments: [
      buildAppointment({ id: "past", start: "2020-05-04T08:00:00Z" }),
      buildAppointment({ id: "future", start }),
      buildAppointment({ id: "visit", start, clientId: "client-3" }),
    ],
  });

  cache.setPatches(buildAnimalMove(cache, buildAnimal(), { clientId: "client-2" }).recordPatches);

  expect(listClientAppointments(cache, "client-2")).toMatchObject([{ id: "future" }]);
});
