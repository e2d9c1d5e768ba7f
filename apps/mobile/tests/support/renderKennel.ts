import { buildBox } from "@faunaday/shared/testing/boardingRecords";
import { buildAnimal, buildClient } from "@faunaday/shared/testing/records";

import { renderApp } from "./renderApp";

/** Defaults to two single boxes, and one client with the dogs Biscuit and Olive. */
export function renderKennel(url, stays, records = {}) {
  return renderApp(url, {
    records: {
      clients: [buildClient()],
      animals: [buildAnimal(), buildAnimal({ id: "animal-2", name: "Olive" })],
      boxes: [buildBox(), buildBox({ id: "box-2", name: "Box 2" })],
      stays,
      ...records,
    },
  });
}
