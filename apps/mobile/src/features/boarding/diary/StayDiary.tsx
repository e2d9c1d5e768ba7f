import { isOpenStay } from "@faunaday/shared/domains/boarding/rules/stays";
import { listDiaryDays } from "@faunaday/shared/domains/boarding/selectors/diary";
import { t } from "@faunaday/shared/i18n/translate";
import type { StayRead } from "@faunaday/shared/types/api";
import type { PropsWithChildren, ReactNode } from "react";

import { RecordList } from "@/components/layout/RecordList";
import { SectionHeader } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import { useAnimalHistory } from "@/stores/history";
import { useCacheSelector } from "@/stores/records";

import { DiaryDayCard } from "./DiaryDayCard";
import { DiaryShortcuts } from "./DiaryShortcuts";
import { useBoxLocation } from "../stayHooks";

/** The stay's diary as a virtualised list. children scroll with it, above its heading. */
export function StayDiary({ stay, children }: PropsWithChildren<{ stay: StayRead }>): ReactNode {
  const { timezone } = useBoxLocation(stay.boxId);
  const days = useCacheSelector((cache) => listDiaryDays(cache, stay.id, timezone));
  // The first sync always includes the diary of an open stay.
  const historyStatus = useAnimalHistory(isOpenStay(stay) ? [] : [stay.animalId]);
  const hasDiary = stay.checkedInAt !== null || days.length > 0;

  const emptyDiary = (
    <Text color="textMuted" className="px-6 py-3 text-center">
      {t("boarding.diary.empty")}
    </Text>
  );
  return (
    <RecordList
      records={days}
      renderRecord={(day) => <DiaryDayCard day={day} timezone={timezone} />}
      emptyState={hasDiary && historyStatus === "complete" && emptyDiary}
      header={
        <>
          {children}
          {hasDiary && <SectionHeader title={t("boarding.diary.title")} />}
          {stay.status === "in" && <DiaryShortcuts stay={stay} />}
          <HistoryNotice status={historyStatus} />
        </>
      }
    />
  );
}
