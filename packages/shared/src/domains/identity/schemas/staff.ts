import { z } from "zod";

import { emailField } from "../../../forms/fields";
import type { MembershipUpdate } from "../../../types/api";
import { ALL_PERMISSIONS } from "../rules/permissions";

export const ROLES = ["operator", "manager", "owner"] as const;

const memberAccessField = z.object({
  role: z.enum(ROLES),
  permissions: z.array(z.enum(ALL_PERMISSIONS)),
}) satisfies z.ZodType<MembershipUpdate>;

export type MemberAccess = z.output<typeof memberAccessField>;

export const memberSchema = z.object({ access: memberAccessField });

export type MemberValues = z.output<typeof memberSchema>;

export const inviteSchema = memberSchema.extend({ email: emailField });

export type InviteValues = z.output<typeof inviteSchema>;
