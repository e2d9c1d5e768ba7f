import { t } from "@faunaday/shared/i18n/translate";
import { isOpenStay } from "@faunaday/shared/rules/stays";
import { listDiaryDays } from "@faunaday/shared/selectors/diary";
import type { StayRead, StayStatus } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { RecordList } from "@/components/layout/RecordList";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { SectionHeader } from "@/components/ui/Section";
import { Spinner } from "@/components/ui/Spinner";
import { Text } from "@/components/ui/Text";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import { useAnimalHistory } from "@/stores/history";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useSyncedDownload } from "@/stores/useSyncedDownload";

import { DiaryDayCard } from "../diary/DiaryDayCard";
import { DiaryShortcuts } from "../diary/DiaryShortcuts";
import { openNewDiaryEntry, openNewStay } from "../navigation";
import { useBoxLocation, useGuestName } from "../stayHooks";
import { useStayTransition } from "../useStayTransition";
import { StayMenu } from "./StayMenu";
import { StaySummary } from "./StaySummary";

function StayDetail({ stay }: { stay: StayRead }): ReactNode {
  const { timezone } = useBoxLocation(stay.boxId);
  const name = useGuestName(stay.animalId);
  const changeStatus = useStayTransition(stay);
  const needsUploads = useCacheSelector((cache) =>
    cache.listByField("media", "stayId", stay.id).some((media) => media.uploadState === "pending"),
  );
  const { startDownload, isDownloading } = useSyncedDownload({ needsUploads });
  const days = useCacheSelector((cache) => listDiaryDays(cache, stay.id, timezone));
  // The first sync always includes the diary of an open stay.
  const historyStatus = useAnimalHistory(isOpenStay(stay) ? [] : [stay.animalId]);
  const hasDiary = stay.checkedInAt !== null || days.length > 0;

  function shareDiary(): void {
    startDownload({
      path: `/stays/${stay.id}/pdf`,
      title: t("boarding.diary.fileTitle", { name }),
      format: "pdf",
    });
  }

  const addEntryButton: ButtonProps = {
    label: t("boarding.diary.addEntry"),
    variant: "secondary",
    onPress: () => openNewDiaryEntry(stay.id),
  };
  const buttonsByStatus: Record<StayStatus, ButtonProps[]> = {
    reserved: [
      {
        label: t("common.edit"),
        variant: "secondary",
        onPress: () => router.push(`/stays/${stay.id}/edit`),
      },
      { label: t("boarding.transitions.in.action"), onPress: () => changeStatus("in") },
    ],
    in: [
      addEntryButton,
      { label: t("boarding.transitions.out.action"), onPress: () => changeStatus("out") },
    ],
    out: [
      addEntryButton,
      { label: t("boarding.diary.share"), isLoading: isDownloading, onPress: shareDiary },
    ],
    cancelled: [
      {
        label: t("boarding.detail.bookAgain"),
        onPress: () => openNewStay({ animalId: stay.animalId }),
      },
    ],
  };

  const header = (
    <ScreenHeader title={t("boarding.stay")}>
      {isDownloading && stay.status === "in" && <Spinner />}
      <StayMenu stay={stay} onCancel={() => changeStatus("cancelled")} onShareDiary={shareDiary} />
    </ScreenHeader>
  );
  const footer = (
    <ActionBar>
      {buttonsByStatus[stay.status].map((button) => (
        <Button key={button.label} className="flex-1" {...button} />
      ))}
    </ActionBar>
  );
  const emptyDiary = (
    <Text color="textMuted" className="px-6 py-3 text-center">
      {t("boarding.diary.empty")}
    </Text>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <RecordList
        records={days}
        renderRecord={(day) => <DiaryDayCard day={day} timezone={timezone} />}
        emptyState={hasDiary && historyStatus === "complete" && emptyDiary}
        header={
          <>
            <StaySummary stay={stay} />
            {hasDiary && <SectionHeader title={t("boarding.diary.title")} />}
            {stay.status === "in" && <DiaryShortcuts stay={stay} />}
            <HistoryNotice status={historyStatus} />
          </>
        }
      />
    </Screen>
  );
}

export function StayDetailScreen({ stayId }: { stayId: string }): ReactNode {
  const stay = useRecord("stays", stayId);
  return stay && !stay.deletedAt ? <StayDetail key={stay.id} stay={stay} /> : <NotFoundScreen />;
}
