import { getDefaultModules } from "@faunaday/shared/domains/identity/rules/modules";
import { buildBox } from "@faunaday/shared/testing/boardingRecords";
import {
  buildAnimal,
  buildAppointment,
  buildClient,
  buildMembership,
  buildOrganisation,
} from "@faunaday/shared/testing/records";
import { screen } from "expo-router/testing-library";

import { fillField, NOW, pressControl, renderApp } from "./support/renderApp";

function renderNewBusiness(url, businessTypes, records = {}) {
  const modules = getDefaultModules(businessTypes);
  return renderApp(url, {
    records: {
      organisations: [buildOrganisation({ businessTypes, modules, createdAt: NOW })],
      clients: [buildClient()],
      animals: [buildAnimal()],
      ...records,
    },
  });
}

async function listShortcutLabels() {
  const shortcuts = await screen.findAllByLabelText(/^(Book|Book a visit|Breeding|New \w+)$/);
  return shortcuts.map(({ props }) => props.accessibilityLabel);
}

test.each([
  ["grooming", ["Book", "New client"]],
  ["boarding", ["New stay", "New client", "Book a visit"]],
  ["breeder", ["Book a visit", "New client"]],
  ["clinic", ["Book", "New client", "New report"]],
  ["physio", ["Book", "New client", "New plan"]],
])("Home for %s has the shortcuts %j", async (businessType, expectedLabels) => {
  await renderNewBusiness("/", [businessType]);

  expect(await listShortcutLabels()).toEqual(expectedLabels);
});

test("a kennel's operator without the boarding permission is not offered a stay", async () => {
  await renderNewBusiness("/", ["boarding"], {
    memberships: [buildMembership({ role: "operator" })],
  });

  expect(await listShortcutLabels()).toEqual(["Book", "New client"]);
});

test.each([
  ["grooming", "Book an appointment"],
  ["grooming", "Invite staff"],
  ["boarding", "Reserve a stay"],
  ["breeder", "Record a mating or a litter"],
])("the set-up list for %s includes %j", async (businessType, expectedStep) => {
  await renderNewBusiness("/", [businessType]);

  expect(await screen.findByText(expectedStep)).toBeVisible();
});

test("the set-up list follows the day's work once there is an appointment", async () => {
  await renderNewBusiness("/", ["grooming"], { appointments: [buildAppointment()] });
  await screen.findByText("Get set up");

  const [firstTitle] = screen.getAllByText(/^(Get set up|Next appointments)$/);

  expect(firstTitle).toHaveTextContent("Next appointments");
});

test("a kennel books a stay from a client's record", async () => {
  await renderNewBusiness("/clients/client-1", ["boarding"], { boxes: [buildBox()] });

  await pressControl("New stay");

  expect(screen).toHavePathname("/stays/new");
  expect(screen.getByText("Biscuit")).toBeVisible();
});

test("a physio starts a plan from Home", async () => {
  const { listQueuedRequests } = await renderNewBusiness("/", ["physio"], {
    animals: [buildAnimal({ createdAt: NOW })],
  });

  await pressControl("New plan");
  await pressControl(/Biscuit/);
  await fillField("Goal", "Walk without a limp");
  await pressControl("Save");

  expect(listQueuedRequests()).toMatchObject([
    { path: "/treatment-plans", body: { animalId: "animal-1" } },
  ]);
});

test.each([
  [["freelance_vet"], "Home visit"],
  [["freelance_vet", "grooming"], "On-site"],
])("a new appointment for %j starts as %j", async (businessTypes, expectedLabel) => {
  await renderNewBusiness("/calendar/appointments/new", businessTypes);

  expect(await screen.findByRole("radio", { name: expectedLabel })).toBeChecked();
});
