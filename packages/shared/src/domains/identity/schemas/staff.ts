import { z } from "zod";

import { createEnumField, emailField } from "../../../forms/fields";
import type { Role, Permission, MembershipUpdate } from "../../../types/api";

export const ROLES = ["operator", "manager", "owner"] as const;

const memberAccessField = z.object({
  role: createEnumField<Role>(),
  permissions: z.array(createEnumField<Permission>()),
}) satisfies z.ZodType<MembershipUpdate>;

export type MemberAccess = z.output<typeof memberAccessField>;

export const memberSchema = z.object({ access: memberAccessField });

export type MemberValues = z.output<typeof memberSchema>;

export const inviteSchema = memberSchema.extend({ email: emailField });

export type InviteValues = z.output<typeof inviteSchema>;
