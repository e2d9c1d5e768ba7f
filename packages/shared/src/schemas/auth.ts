import { z } from "zod";

import { t } from "../i18n/translate";
import type { LoginRequest, SignupRequest } from "../types/api";
import { emailField, nameField, newPasswordField } from "./fields";

export const signInSchema = z.object({
  email: emailField,
  password: z.string().min(1, t("validation.required")),
}) satisfies z.ZodType<LoginRequest>;

export const signUpSchema = z.object({
  displayName: nameField,
  email: emailField,
  password: newPasswordField,
}) satisfies z.ZodType<SignupRequest>;
