import { pick, uniq } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import { getTargetPatch, type Mutation } from "../../../offline/queue/mutation";
import {
  buildCreateMutation,
  buildDeleteMutation,
  pickChangedFields,
} from "../../../offline/queue/mutationBuilders";
import { generateId } from "../../../offline/storage/ids";
import type { ReportTemplateRead } from "../../../types/api";
import { buildHealthRecordCreation } from "../../records/actions/health";
import { calculateRenewalDueDate, haveSameName } from "../../records/rules/health";
import { suggestBatchNumber } from "../../records/selectors/healthSuggestions";
import {
  EMPTY_REPORT_TEXT,
  REPORT_TEXT_FIELDS,
  type ReportTemplateValues,
  type ReportText,
} from "../schemas/visitReport";
import { getReportContents, type ReportContents } from "../selectors/reportLines";

/** What a report's new lines belong to. */
export interface LineTarget {
  animalId: string;
  visitReportId: string;
  date: string;
}

/** A change to an open report: text for its form, and mutations of its lines. */
export interface ReportChange {
  text: Partial<ReportText>;
  mutations: Mutation[];
}

export function buildTemplateCreation(
  values: ReportTemplateValues,
  { healthRecords, medicines }: ReportContents,
): Mutation {
  const vaccines = healthRecords.map((record) =>
    pick(record, ["kind", "name", "givenOn", "nextDueOn"]),
  );
  const medicineNames = uniq(medicines.map(({ name }) => name));
  return buildCreateMutation(
    "reportTemplates",
    { id: generateId(), ...values, vaccines, medicineNames },
    {},
  );
}

/** Fills only the empty fields of currentText, and adds only the vaccines that the report lacks. */
export function buildTemplateApplication(
  cache: RecordCache,
  template: ReportTemplateRead,
  { date, ...links }: LineTarget,
  currentText: ReportText,
): ReportChange {
  const { healthRecords } = getReportContents(cache, links.visitReportId);
  const emptyNames = REPORT_TEXT_FIELDS.filter((name) => currentText[name].trim() === "");
  const mutations = template.vaccines
    .filter((vaccine) => !healthRecords.some((record) => haveSameName(record, vaccine)))
    .map((vaccine) =>
      buildHealthRecordCreation({
        id: generateId(),
        ...links,
        ...pick(vaccine, ["kind", "name"]),
        givenOn: date,
        batchNumber: suggestBatchNumber(cache, vaccine.name),
        nextDueOn: calculateRenewalDueDate(vaccine, date),
      }),
    );
  return { text: pick(template, emptyNames), mutations };
}

/** Reverts application, except for the fields and lines that have been edited since. */
export function buildTemplateRemoval(
  cache: RecordCache,
  application: ReportChange,
  currentText: ReportText,
): ReportChange {
  const uneditedNames = REPORT_TEXT_FIELDS.filter(
    (name) => currentText[name] === application.text[name],
  );
  const uneditedPatches = application.mutations.map(getTargetPatch).filter(({ id, fields }) => {
    const record = cache.getRecord("healthRecords", id);
    if (!record || record.deletedAt) return false;
    // The server assigns its own createdAt.
    const changes = pickChangedFields<object>(record, { ...fields, createdAt: undefined });
    return Object.keys(changes).length === 0;
  });
  return {
    text: pick(EMPTY_REPORT_TEXT, uneditedNames),
    mutations: uneditedPatches.map(({ id }) => buildDeleteMutation("healthRecords", id)),
  };
}
