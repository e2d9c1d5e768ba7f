import { z } from "zod";

import { signInSchema } from "./auth";
import { nameField, newPasswordField } from "../../../forms/fields";
import type { AccountDeletion, PasswordChange, ProfileUpdate } from "../../../types/api";

const currentPasswordField = signInSchema.shape.password;

export const profileSchema = z.object({
  displayName: nameField,
}) satisfies z.ZodType<ProfileUpdate>;

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordField,
  newPassword: newPasswordField,
}) satisfies z.ZodType<PasswordChange>;

export const accountDeletionSchema = z.object({
  password: currentPasswordField,
}) satisfies z.ZodType<AccountDeletion>;
