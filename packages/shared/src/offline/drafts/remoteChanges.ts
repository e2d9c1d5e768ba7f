import { intersection, omit, pickBy } from "es-toolkit";

import type { FormValues } from "./draft";
import { pickChangedFields } from "../queue/mutationBuilders";

interface OpenForm<EditedRecord, Values> {
  /** The version that the form shows in its unedited fields. */
  baseRecord: EditedRecord;
  values: Values;
  getInput: (record: EditedRecord) => Values;
}

interface RemoteChanges<EditedRecord> {
  recordFields: Partial<EditedRecord>;
  /** The form values that show recordFields. */
  formValues: FormValues;
}

/**
 * Returns the changes in currentRecord that the form can show without replacing an edited value.
 * Every other field keeps its base value, so the server still detects the concurrent edit.
 */
export function getRemoteChanges<EditedRecord extends object, Values extends FormValues>(
  currentRecord: EditedRecord,
  { baseRecord, values, getInput }: OpenForm<EditedRecord, Values>,
): RemoteChanges<EditedRecord> {
  const baseInput = getInput(baseRecord);
  const editedNames = Object.keys(pickChangedFields(baseInput, values));
  const getChangedInput = (fields: object): FormValues =>
    pickChangedFields(baseInput, getInput({ ...baseRecord, ...fields }));

  const recordFields = pickBy(pickChangedFields(baseRecord, currentRecord), (value, fieldName) => {
    const inputNames = Object.keys(getChangedInput({ [fieldName]: value }));
    return inputNames.length > 0 && intersection(inputNames, editedNames).length === 0;
  });
  return { recordFields, formValues: omit(getChangedInput(recordFields), editedNames) };
}
