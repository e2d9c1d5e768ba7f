import {
  buildTemplateApplication,
  buildTemplateCreation,
  buildTemplateRemoval,
} from "../../../src/domains/clinical/actions/reportTemplates";
import { EMPTY_REPORT_TEXT } from "../../../src/domains/clinical/schemas/visitReport";
import { buildHealthRecord, buildMedicine } from "../../support/healthRecords";
import { buildCache } from "../../support/records";

const TARGET = { animalId: "animal-1", visitReportId: "report-1", date: "2027-05-04" };
const TEXT = { reason: "Booster", findings: "Well", diagnosis: "Fit", therapy: "Given" };
const TEMPLATE = {
  ...TEXT,
  vaccines: [
    { kind: "vaccination", name: "Rabies", givenOn: "2026-01-10", nextDueOn: "2027-01-10" },
  ],
};

const applyTemplate = (cache, typedText = {}) =>
  buildTemplateApplication(cache, TEMPLATE, TARGET, { ...EMPTY_REPORT_TEXT, ...typedText });

test("a template does not overwrite typed text", () => {
  const { text } = applyTemplate(buildCache({}), { findings: "Murmur" });

  expect(text).toEqual({ reason: "Booster", diagnosis: "Fit", therapy: "Given" });
});

test("a template's vaccine repeats its interval", () => {
  const { mutations } = applyTemplate(buildCache({}));

  expect(mutations[0].request.body).toMatchObject({
    givenOn: "2027-05-04",
    nextDueOn: "2028-05-04",
  });
});

test("a template's vaccine takes the batch of the business's latest report line", () => {
  const healthRecords = [
    buildHealthRecord({ id: "a", visitReportId: "x", givenOn: "2027-04-01", batchNumber: "NEW" }),
    buildHealthRecord({ id: "b", visitReportId: "y", givenOn: "2027-01-01", batchNumber: "OLD" }),
    buildHealthRecord({ id: "c", givenOn: "2027-05-01", batchNumber: "OTHER PRACTICE" }),
  ];

  const { mutations } = applyTemplate(buildCache({ healthRecords }));

  expect(mutations[0].request.body.batchNumber).toBe("NEW");
});

test("a template does not repeat a vaccine that the report has", () => {
  const healthRecords = [buildHealthRecord({ name: "rabies", visitReportId: "report-1" })];

  expect(applyTemplate(buildCache({ healthRecords })).mutations).toEqual([]);
});

test("a template stores no dose", () => {
  const contents = { healthRecords: [], medicines: [buildMedicine()] };

  const { request } = buildTemplateCreation({ name: "Pain", ...TEXT }, contents);

  expect(request.body).toEqual({
    id: expect.any(String),
    name: "Pain",
    ...TEXT,
    vaccines: [],
    medicineNames: ["Meloxicam"],
  });
});

describe("removing a template", () => {
  function removeTemplate({ textEdits = {}, lineEdits = {} }) {
    const cache = buildCache({});
    const application = applyTemplate(cache);
    const [patch] = application.mutations[0].recordPatches;
    cache.setPatches([{ ...patch, fields: { ...patch.fields, ...lineEdits } }]);
    return buildTemplateRemoval(cache, application, { ...TEXT, ...textEdits });
  }

  test("keeps an edited field", () => {
    const { text } = removeTemplate({ textEdits: { findings: "Well, but thin" } });

    expect(text).toEqual({ reason: "", diagnosis: "", therapy: "" });
  });

  test("deletes its vaccine", () => {
    expect(removeTemplate({}).mutations).toMatchObject([{ request: { method: "DELETE" } }]);
  });

  test("keeps an edited vaccine", () => {
    expect(removeTemplate({ lineEdits: { batchNumber: "B2" } }).mutations).toEqual([]);
  });
});
