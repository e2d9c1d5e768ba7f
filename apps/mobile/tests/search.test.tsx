import { buildAnimal, buildClient } from "@faunaday/shared/testing/records";
import { range } from "es-toolkit";
import { screen } from "expo-router/testing-library";

import { fillField, pressControl, renderApp } from "./support/renderApp";

/** Six clients named Hannah, who each have an animal named Biscuit. */
const records = {
  clients: range(6).map((index) => buildClient({ id: `client-${index}` })),
  animals: range(6).map((index) =>
    buildAnimal({ id: `animal-${index}`, clientId: `client-${index}` }),
  ),
};

function countRows() {
  return {
    animalCount: screen.queryAllByText("Hannah Clarke · Dog").length,
    clientCount: screen.queryAllByText("Hannah Clarke").length,
  };
}

async function renderSearch(query) {
  await renderApp("/search", { records });
  await fillField("Search", query);
}

test("the results start with four rows of each group", async () => {
  await renderSearch("bisc");

  expect(countRows()).toEqual({ animalCount: 4, clientCount: 4 });
});

test("See all shows one group whole", async () => {
  await renderSearch("bisc");

  await pressControl("Clients: See all 6");

  expect(countRows()).toEqual({ animalCount: 0, clientCount: 6 });
});

test("See fewer returns to both groups", async () => {
  await renderSearch("bisc");
  await pressControl("Animals: See all 6");

  await pressControl("See fewer");

  expect(countRows()).toEqual({ animalCount: 4, clientCount: 4 });
});

test("another query returns to both groups", async () => {
  await renderSearch("bisc");
  await pressControl("Animals: See all 6");

  await fillField("Search", "biscu");

  expect(countRows()).toEqual({ animalCount: 4, clientCount: 4 });
});
