import { isEqual, isPlainObject, mapValues, omitBy, pickBy } from "es-toolkit";

import { applyListEdit } from "../cache/listFields";
import { FREE_TEXT_FIELDS, pickChangedFields } from "../queue/mutationBuilders";

export type FormValues = Record<string, unknown>;

export interface Draft<Values extends FormValues> {
  changes: Partial<Values>;
  /** The value of each changed free-text or list field when the edit began. */
  baseValues: Partial<Values>;
}

/** Returns undefined if no field differs from baseValues by more than added outer whitespace. */
export function buildDraft<Values extends FormValues>(
  baseValues: Values,
  values: Values,
): Draft<Values> | undefined {
  const changes = omitBy(
    pickChangedFields(baseValues, values),
    (value, name) => typeof value === "string" && value.trim() === baseValues[name],
  );
  if (Object.keys(changes).length === 0) return undefined;
  return {
    changes,
    baseValues: pickBy(
      baseValues,
      (value, name) =>
        name in changes && (Array.isArray(value) || FREE_TEXT_FIELDS.has(String(name))),
    ),
  };
}

/** Each parameter is a string, or an object that maps animal ids to strings. */
function mergeText(typedText: unknown, baseText: unknown, currentText: unknown): unknown {
  if (isPlainObject(typedText) && isPlainObject(baseText) && isPlainObject(currentText))
    return mapValues(typedText, (text, key) => mergeText(text, baseText[key], currentText[key]));
  if (typeof typedText !== "string" || typeof currentText !== "string") return typedText;
  const isCurrentTextSeen = currentText === baseText || typedText.includes(currentText);
  return isCurrentTextSeen ? typedText : `${currentText}\n${typedText}`;
}

/** A list of lists, such as the rules of each weekday, is merged by index. */
function mergeValue(typedValue: unknown, baseValue: unknown, currentValue: unknown): unknown {
  if (!Array.isArray(typedValue) || !Array.isArray(baseValue) || !Array.isArray(currentValue))
    return mergeText(typedValue, baseValue, currentValue);
  if (isEqual(baseValue, currentValue)) return typedValue;
  if (!typedValue.some(Array.isArray)) return applyListEdit(currentValue, baseValue, typedValue);
  return typedValue.map((items: unknown, index): unknown =>
    isEqual(items, baseValue[index]) ? currentValue[index] : items,
  );
}

/**
 * Returns the changes to show in a reopened form. Where initialValues differs from baseValues, its
 * text is prepended to the draft's and its list items are kept, so that saving does not overwrite a
 * concurrent edit.
 */
export function restoreDraft<Values extends FormValues>(
  { changes, baseValues }: Draft<Values>,
  initialValues: Values,
): Partial<Values> {
  return mapValues(changes, (value, name) =>
    name in baseValues ? mergeValue(value, baseValues[name], initialValues[name]) : value,
  ) as Partial<Values>;
}
