import { isPlainObject, mapValues, pickBy } from "es-toolkit";

import { FREE_TEXT_FIELDS, pickChangedFields } from "../queue/mutationBuilders";

type FormValues = Record<string, unknown>;

/** A form's input that has been typed but not saved. It is stored in workspace.drafts. */
export interface StoredFormDraft {
  changes: FormValues;
  /** What each changed free-text field held when the form opened. */
  baseValues: FormValues;
}

/** Returns undefined when nothing differs from initialValues. */
export function buildFormDraft(
  initialValues: FormValues,
  values: FormValues,
): StoredFormDraft | undefined {
  const changes = pickChangedFields(initialValues, values);
  if (Object.keys(changes).length === 0) return undefined;
  const baseValues = pickBy(
    initialValues,
    (_value, name) => name in changes && FREE_TEXT_FIELDS.has(name),
  );
  return { changes, baseValues };
}

/** A field is one text, or an object with one text for each animal. */
function mergeText(typedText: unknown, baseText: unknown, currentText: unknown): unknown {
  if (isPlainObject(typedText) && isPlainObject(baseText) && isPlainObject(currentText))
    return mapValues(typedText, (text, key) => mergeText(text, baseText[key], currentText[key]));
  if (typeof typedText !== "string" || typeof currentText !== "string") return typedText;
  const isCurrentTextSeen = currentText === baseText || typedText.includes(currentText);
  return isCurrentTextSeen ? typedText : `${currentText}\n${typedText}`;
}

/**
 * Returns the changes to show in a reopened form. Text that a colleague has saved since is put in
 * front of the draft's, because saving the form would otherwise overwrite it unseen.
 */
export function restoreFormDraft<Values extends FormValues>(
  { changes, baseValues }: StoredFormDraft,
  initialValues: Values,
): Partial<Values> {
  return mapValues(changes, (value, name) =>
    name in baseValues ? mergeText(value, baseValues[name], initialValues[name]) : value,
  ) as Partial<Values>;
}
