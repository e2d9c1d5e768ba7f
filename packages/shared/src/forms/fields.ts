/** Form fields. Inputs are the strings that controls hold; outputs are the API's values. */
import { z } from "zod";

import { isValidEmail, normaliseEmail } from "./email";
import { t } from "../i18n/translate";

const NAME_MAX_LENGTH = 120;
const LINE_MAX_LENGTH = 500;
export const LONG_TEXT_MAX_LENGTH = 20_000;
const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_BYTES = 72;

function createTextField(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t("validation.tooLong", { maxLength }))
    .refine((text) => !text.includes("\0"), t("validation.unsupportedCharacter"));
}

function convertBlankToNull(text: string): string | null {
  return text === "" ? null : text;
}

export const shortTextField = createTextField(NAME_MAX_LENGTH);
export const nameField = shortTextField.min(1, t("validation.required"));
export const longTextField = createTextField(LONG_TEXT_MAX_LENGTH);
export const optionalShortTextField = shortTextField.transform(convertBlankToNull);
export const lineField = createTextField(LINE_MAX_LENGTH);
export const optionalLineField = lineField.transform(convertBlankToNull);

export const emailField = z
  .string()
  .overwrite(normaliseEmail)
  .refine(isValidEmail, t("validation.email"));
export const optionalEmailField = z
  .string()
  .trim()
  .transform(convertBlankToNull)
  .pipe(emailField.nullable());

export const newPasswordField = z
  .string()
  .min(PASSWORD_MIN_LENGTH, t("validation.passwordTooShort", { minLength: PASSWORD_MIN_LENGTH }))
  .refine(
    (password) => new TextEncoder().encode(password).length <= PASSWORD_MAX_BYTES,
    t("validation.passwordTooLong"),
  );

export const dateField = z.iso
  .date(t("validation.date"))
  .regex(/^(19|20|21)/, t("validation.date"));
export const optionalDateField = z
  .string()
  .transform(convertBlankToNull)
  .pipe(dateField.nullable());
export const clockTimeField = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, t("validation.time"));

/** For a picker over an API enum. A stored value that only a newer server knows stays valid. */
export function createEnumField<Value extends string>(): z.ZodType<Value, Value> {
  return z.custom<Value>((value) => typeof value === "string");
}
