import type { SessionEntry } from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import { formatClockTime, formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { openSession } from "./navigation";

export function formatSessionTitle({ ordinal }: SessionEntry): string {
  return ordinal
    ? t("treatmentPlans.sessions.numbered", { ordinal })
    : t("treatmentPlans.sessions.unnumbered");
}

function describeBooking(
  { state, appointment, date, clockTime }: SessionEntry,
  today: string,
): string | undefined {
  if (state === "done") return undefined;
  if (state === "missed")
    return t(
      appointment?.status === "noshow"
        ? "appointments.statuses.noshow"
        : "appointments.statuses.cancelled",
    );
  if (date < today) return t("treatmentPlans.sessions.overdue");
  return clockTime
    ? t("treatmentPlans.sessions.bookedFor", { time: formatClockTime(clockTime) })
    : t("treatmentPlans.sessions.notBooked");
}

function SessionMarker({ entry: { state, ordinal } }: { entry: SessionEntry }): ReactNode {
  const className = "h-10 w-10 items-center justify-center rounded-full";
  if (state === "done") {
    return (
      <View
        accessible
        role="img"
        aria-label={t("common.done")}
        className={`${className} bg-successSoft`}
      >
        <Icon icon={Check} color="successText" size={18} />
      </View>
    );
  }
  return (
    <View aria-hidden className={`${className} bg-surfaceMuted`}>
      {state === "missed" ? (
        <Icon icon={X} color="textMuted" size={18} />
      ) : (
        <Text variant="smallTitle" maxFontSizeMultiplier={1.3}>
          {ordinal}
        </Text>
      )}
    </View>
  );
}

export function SessionListItem({
  entry,
  isReadOnly,
}: {
  entry: SessionEntry;
  isReadOnly?: boolean;
}): ReactNode {
  const today = useToday();
  const { session } = entry;
  const hasConflict = useCacheSelector(
    (cache) => cache.listByField("textConflicts", "recordId", session.id).length > 0,
  );
  return (
    <>
      <ListItem
        title={joinDetails(formatSessionTitle(entry), formatNearbyDate(entry.date, today))}
        titleColor={entry.state === "missed" ? "textMuted" : undefined}
        subtitle={joinDetails(describeBooking(entry, today), session.notes)}
        leading={<SessionMarker entry={entry} />}
        onPress={isReadOnly ? undefined : () => openSession(session.id)}
      />
      {hasConflict && (
        <View className="gap-2 px-cardPadding pb-cardPadding">
          <TextConflictNotice recordId={session.id} field="notes" />
        </View>
      )}
    </>
  );
}
