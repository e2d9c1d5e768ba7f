import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentStatus } from "@faunaday/shared/types/api";
import { createEnumLookup } from "@faunaday/shared/types/enums";
import Check from "lucide-react-native/icons/check";
import UserX from "lucide-react-native/icons/user-x";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import { Badge, type BadgeProps } from "@/components/ui/Badge";

const getStatusStyle = createEnumLookup<AppointmentStatus, Pick<BadgeProps, "tone" | "icon">>(
  {
    booked: { tone: "accent" },
    done: { tone: "success", icon: Check },
    cancelled: { tone: "neutral", icon: X },
    noshow: { tone: "warning", icon: UserX },
  },
  { tone: "neutral" },
);

export function AppointmentStatusBadge({ status }: { status: AppointmentStatus }): ReactNode {
  return <Badge {...getStatusStyle(status)} label={t(`appointments.statuses.${status}`)} />;
}
