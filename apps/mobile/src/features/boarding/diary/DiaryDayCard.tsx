import type { DiaryDay } from "@faunaday/shared/domains/boarding/selectors/diary";
import { getStaffShortName } from "@faunaday/shared/domains/identity/selectors/staff";
import { formatRelativeDate, formatTime } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { DiaryEntryRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";
import { MediaThumbnail } from "@/features/media/MediaThumbnail";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { getDiaryCategoryStyle } from "./diaryCategories";
import { ShareEntryButton } from "./ShareEntryButton";
import { useCanEditEntry } from "./useCanEditEntry";

function DiaryEntryRow({
  entry,
  timezone,
}: {
  entry: DiaryEntryRead;
  timezone: string;
}): ReactNode {
  const authorName = useCacheSelector((cache) => getStaffShortName(cache, entry.authorId));
  const canEdit = useCanEditEntry(entry);
  return (
    <>
      <ListItem
        title={entry.text || t("boarding.diary.photo")}
        subtitle={joinDetails(
          formatTime(entry.at, timezone),
          t(`boarding.diary.categories.${entry.category}`),
          authorName,
        )}
        leading={<IconBadge {...getDiaryCategoryStyle(entry.category)} />}
        trailing={<UnsentMarker recordId={entry.id} />}
        action={
          <>
            {entry.mediaId ? <MediaThumbnail mediaId={entry.mediaId} size={52} /> : null}
            <ShareEntryButton entry={entry} timezone={timezone} />
          </>
        }
        onPress={canEdit ? () => router.push(`/diary-entries/${entry.id}/edit`) : undefined}
      />
      <TextConflictNotice recordId={entry.id} field="text" />
    </>
  );
}

export function DiaryDayCard({ day, timezone }: { day: DiaryDay; timezone: string }): ReactNode {
  const today = useToday();
  return (
    <View className="gap-2">
      <Text variant="label">{formatRelativeDate(day.id, today)}</Text>
      <ListCard>
        {day.entries.map((entry) => (
          <DiaryEntryRow key={entry.id} entry={entry} timezone={timezone} />
        ))}
      </ListCard>
    </View>
  );
}
