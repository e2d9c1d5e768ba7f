import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentStatus } from "@faunaday/shared/types/api";
import Check from "lucide-react-native/icons/check";
import UserX from "lucide-react-native/icons/user-x";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import { Badge, type BadgeProps } from "@/components/ui/Badge";

const STATUS_STYLES: Record<AppointmentStatus, Pick<BadgeProps, "tone" | "icon">> = {
  booked: { tone: "accent" },
  done: { tone: "success", icon: Check },
  cancelled: { tone: "neutral", icon: X },
  noshow: { tone: "warning", icon: UserX },
};

export function AppointmentStatusBadge({ status }: { status: AppointmentStatus }): ReactNode {
  return <Badge {...STATUS_STYLES[status]} label={t(`appointments.statuses.${status}`)} />;
}
