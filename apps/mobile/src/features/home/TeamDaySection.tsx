import { getStaffShortName } from "@faunaday/shared/domains/identity/selectors/staff";
import { clipToDate, getWorkingRange } from "@faunaday/shared/domains/scheduling/rules/dayLayout";
import { listStaffColumns } from "@faunaday/shared/domains/scheduling/selectors/staffColumns";
import { t } from "@faunaday/shared/i18n/translate";
import { parseInterval } from "@faunaday/shared/time/intervals";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";
import { useFontScale } from "@/theme/fontScale";

import { StaffDayRow } from "./StaffDayRow";

const PREVIEW_ROW_COUNT = 8;
const MAX_INLINE_NAME_LENGTH = 7;

export function TeamDaySection(): ReactNode {
  const { workspace, location } = useActiveOrganisation();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const staffDays = useCacheSelector((cache) =>
    listStaffColumns(cache, location, today, workspace.userId).map((column) => ({
      ...column,
      name: getStaffShortName(cache, column.staffUserId),
    })),
  );
  const visibleStaffDays = isExpanded ? staffDays : staffDays.slice(0, PREVIEW_ROW_COUNT);
  const isStacked =
    useFontScale() > 1 || staffDays.some(({ name }) => name.length > MAX_INLINE_NAME_LENGTH);
  const workingRange = getWorkingRange(
    location,
    today,
    staffDays
      .flatMap(({ appointments }) => appointments)
      .map((appointment) => clipToDate(parseInterval(appointment), today, location.timezone)),
  );

  return (
    <Section
      title={t("home.team.title")}
      action={{
        label: t("home.team.openCalendar"),
        onPress: () =>
          router.navigate({ pathname: "/calendar", params: { date: today, view: "day" } }),
      }}
    >
      <ListCard>
        {visibleStaffDays.map((staffDay) => (
          <StaffDayRow
            key={staffDay.staffUserId}
            {...staffDay}
            workingRange={workingRange}
            isStacked={isStacked}
          />
        ))}
        {visibleStaffDays.length < staffDays.length && (
          <ListItem
            title={t("common.seeAllCount", { count: staffDays.length })}
            titleColor="accentText"
            trailing={null}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </Section>
  );
}
