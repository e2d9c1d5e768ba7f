import { ApiError, NetworkError } from "@faunaday/shared/http/errors";
import { buildMembership } from "@faunaday/shared/testing/records";
import { act, screen, waitFor } from "expo-router/testing-library";

import { pressControl, renderApp } from "./support/renderApp";

const COLUMN = {
  index: 0,
  sheetName: "",
  header: "Owner",
  field: "full_name",
  closeFields: [],
  sampleValues: ["Priya Shah"],
};
const PREVIEW = {
  rowCount: 2000,
  sheets: [{ index: 0, name: "", status: "read", rowCount: 2000 }],
  encodingChoices: [],
  newVaccinationCount: 0,
  newClientCount: 1500,
  newAnimalCount: 2000,
  existingClientCount: 0,
  existingAnimalCount: 0,
  problemCount: 1,
  problems: [{ rowNumber: 7, cause: "damaged_microchip", header: "Chip", value: "9.99E+14" }],
  options: { columnMapping: {} },
  columns: [COLUMN],
  questions: [],
  samples: [
    {
      client: {
        status: "new",
        acceptsReminders: true,
        firstName: "Priya",
        lastName: "Shah",
        phone: null,
        email: null,
      },
      animals: [
        {
          status: "new",
          deceasedOn: null,
          vaccinations: [],
          name: "Nala",
          species: "dog",
          breed: null,
          sex: "f",
          birthDate: "2021-03-04",
          microchip: null,
          weightKg: 9.5,
        },
      ],
    },
  ],
};

async function renderOnline(url) {
  const app = await renderApp(url);
  jest.spyOn(app.workspace.coordinator, "requestSync").mockResolvedValue();
  jest.spyOn(app.workspace.http, "get").mockResolvedValue({ data: { items: [] } });
  act(() => app.workspace.coordinator.state.setState({ hasFailed: false }));
  return app;
}

/** Returns the mock that responds to the wizard's requests. */
async function renderWizard({ preview = {}, sizeBytes = 100 } = {}) {
  const { services, workspace } = await renderOnline("/settings/import");
  services.pickDocument.mockResolvedValue({ name: "clients.csv", sizeBytes, appendTo: jest.fn() });
  return jest.spyOn(workspace.http, "post").mockResolvedValue({ data: { ...PREVIEW, ...preview } });
}

async function acceptColumns() {
  for (const buttonName of ["Choose a file", "Continue"]) {
    await pressControl(buttonName);
    await waitFor(() => expect(screen.getByRole("button", { name: "Back" })).toBeEnabled());
  }
}

test("the review shows a problem with its row and cause", async () => {
  await renderWizard();

  await acceptColumns();

  expect(await screen.findByText("Row 7 · Chip")).toBeVisible();
  expect(screen.getByText(/cut this microchip short/)).toBeVisible();
});

test("an unanswered question blocks the next step", async () => {
  const questions = [{ code: "ambiguous_date_order", rowNumber: 2, value: "03/04/2021" }];
  await renderWizard({ preview: { questions } });

  await acceptColumns();

  expect(await screen.findByText("Row 2 has “03/04/2021”.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

test("a column with several closeFields requires a selection", async () => {
  const columns = [{ ...COLUMN, closeFields: ["full_name", "animal_name"] }];
  await renderWizard({ preview: { columns } });

  await acceptColumns();

  expect(await screen.findByText("What is in “Owner”?")).toBeVisible();
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

test("an import without new records reports that result", async () => {
  const postMock = await renderWizard();
  await acceptColumns();
  postMock.mockResolvedValue({ data: { ...PREVIEW, newClientCount: 0, newAnimalCount: 0 } });

  await pressControl("Import");

  expect(await screen.findByText("Nothing was added")).toBeVisible();
});

test("a running import shows its row count", async () => {
  const postMock = await renderWizard();
  await acceptColumns();
  postMock.mockReturnValue(new Promise(() => {}));

  await pressControl("Import");

  expect(await screen.findByText("Importing 2,000 rows")).toBeVisible();
});

test("an interrupted import can be repeated", async () => {
  const postMock = await renderWizard();
  await acceptColumns();
  postMock.mockRejectedValueOnce(new NetworkError("Network Error"));
  await pressControl("Import");
  await screen.findByText("The import didn’t finish");

  await pressControl("Import");

  expect(await screen.findByText("You’ve moved in")).toBeVisible();
});

test("an oversized file is rejected without an upload", async () => {
  const postMock = await renderWizard({ sizeBytes: 30_000_000 });

  await pressControl("Choose a file");

  expect(await screen.findByText(/larger than 20 MB/)).toBeVisible();
  expect(postMock).not.toHaveBeenCalled();
});

test("a malformed file is rejected with its row number", async () => {
  const postMock = await renderWizard();
  const body = { code: "malformed_row", message: "", fieldErrors: { "rows.12": "" } };
  postMock.mockRejectedValue(new ApiError(422, body));

  await pressControl("Choose a file");

  expect(await screen.findByText(/^Row 12 · A quotation mark/)).toBeVisible();
});

test.each([
  ["/settings/import", "Choose a file"],
  ["/settings/export", "Download everything"],
])("%s reports that it requires a connection", async (url, buttonName) => {
  await renderApp(url);

  expect(await screen.findByText("This needs a connection.")).toBeVisible();
  expect(screen.getByRole("button", { name: buttonName })).toBeDisabled();
});

test.each([
  ["/settings/import", "operator"],
  ["/settings/export", "manager"],
])("%s denies access to the role %s", async (url, role) => {
  await renderApp(url, { records: { memberships: [buildMembership({ role })] } });

  expect(await screen.findByText("You don’t have access")).toBeVisible();
});
