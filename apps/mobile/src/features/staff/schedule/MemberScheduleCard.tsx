import { formatMemberSchedule } from "@faunaday/shared/domains/identity/formatters/hours";
import { t } from "@faunaday/shared/i18n/translate";
import type { MembershipRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";

export function MemberScheduleCard({ member }: { member: MembershipRead }): ReactNode {
  return (
    <ListCard>
      <ListItem
        title={t("staff.schedule.title")}
        subtitle={formatMemberSchedule(member)}
        leading={<IconBadge icon={CalendarClock} />}
        onPress={() => router.push(`/settings/staff/schedule/${member.id}`)}
      />
    </ListCard>
  );
}
