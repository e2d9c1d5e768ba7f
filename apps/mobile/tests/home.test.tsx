import { buildBox, buildMayInstant, buildStay } from "@faunaday/shared/testing/boardingRecords";
import {
  buildAnimal,
  buildAppointment,
  buildClient,
  buildMembership,
  buildOrganisation,
} from "@faunaday/shared/testing/records";
import { range } from "es-toolkit";
import { screen } from "expo-router/testing-library";

import { renderApp } from "./support/renderApp";

describe("for the newest member of a team of eight", () => {
  const colleagues = range(2, 9).map((index) =>
    buildMembership({
      id: `membership-${index}`,
      userId: `user-${index}`,
      displayName: `Colleague${index}`,
      createdAt: "2026-01-01T00:00:00Z",
    }),
  );
  const records = {
    memberships: [...colleagues, buildMembership()],
    clients: [buildClient()],
    animals: [buildAnimal()],
    appointments: [
      ...colleagues.map(({ userId }) =>
        buildAppointment({ id: `appointment-${userId}`, staffUserId: userId }),
      ),
      buildAppointment({ start: "2027-05-04T12:00:00Z", end: "2027-05-04T13:00:00Z" }),
    ],
  };

  test("the team's day starts with their own row", async () => {
    await renderApp("/", { records });

    const [firstName] = await screen.findAllByText(/^(Maya|Colleague\d)$/);

    expect(firstName).toHaveTextContent("Maya");
  });

  test("the next appointments include their own", async () => {
    await renderApp("/", { records });

    expect(await screen.findByText("14:00 · Bath · Maya")).toBeVisible();
  });

  test("an operator's own appointments come first", async () => {
    const memberships = [...colleagues, buildMembership({ role: "operator" })];
    await renderApp("/", { records: { ...records, memberships } });

    const [firstRow] = await screen.findAllByText(/ · Bath · /);

    expect(firstRow).toHaveTextContent("14:00 · Bath · Maya");
  });
});

describe("for a kennel without appointments", () => {
  const records = {
    organisations: [buildOrganisation({ modules: ["calendar", "boarding"] })],
    boxes: [buildBox()],
    animals: [buildAnimal()],
  };

  test("a day with an arrival has no empty state", async () => {
    await renderApp("/", { records: { ...records, stays: [buildStay()] } });

    expect(await screen.findByRole("button", { name: "Check in Biscuit" })).toBeVisible();
    expect(screen.queryByRole("button", { name: "Add appointment" })).toBeNull();
  });

  test("a day without arrivals or departures has nothing scheduled", async () => {
    const laterStay = buildStay({ plannedIn: buildMayInstant(6, "09:00") });

    await renderApp("/", { records: { ...records, stays: [laterStay] } });

    expect(await screen.findByText("Nothing scheduled today")).toBeVisible();
  });
});
