import type { OrganisationRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { IconBadge } from "@/components/ui/IconBadge";

import { BUSINESS_TYPE_ICONS } from "./businessTypeIcons";

export function BusinessIcon({ organisation }: { organisation: OrganisationRead }): ReactNode {
  return (
    <IconBadge icon={BUSINESS_TYPE_ICONS[organisation.businessTypes[0] ?? "grooming"]} size={44} />
  );
}
