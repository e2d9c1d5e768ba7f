import { z } from "zod";

import { emailField, nameField, newPasswordField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type {
  InviteLookup,
  LoginRequest,
  PasswordResetConfirmation,
  PasswordResetRequest,
  SignupRequest,
} from "../../../types/api";

export const signInSchema = z.object({
  email: emailField,
  password: z.string().min(1, t("validation.required")),
}) satisfies z.ZodType<LoginRequest>;

export const signUpSchema = z.object({
  displayName: nameField,
  email: emailField,
  password: newPasswordField,
}) satisfies z.ZodType<SignupRequest>;

export const resetRequestSchema = z.object({
  email: emailField,
}) satisfies z.ZodType<PasswordResetRequest>;

export const resetConfirmationSchema = z.object({
  code: nameField,
  password: newPasswordField,
}) satisfies z.ZodType<PasswordResetConfirmation>;

export const inviteCodeSchema = z.object({
  code: nameField,
  email: emailField,
}) satisfies z.ZodType<InviteLookup>;

export type InviteCodeValues = z.output<typeof inviteCodeSchema>;

export const newInviteeSchema = signUpSchema.omit({ email: true });

export const existingInviteeSchema = z.object({ password: newPasswordField });
