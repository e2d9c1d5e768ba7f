import { t } from "@faunaday/shared/i18n/translate";
import type { Role } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";

export function RoleBadge({ memberRole }: { memberRole: Role }): ReactNode {
  return <Badge label={t(`staff.roles.${memberRole}.name`)} tone="accent" />;
}
