import { isOpenStay } from "@faunaday/shared/domains/boarding/rules/stays";
import {
  canContinueStay,
  listRemainingSeriesStays,
} from "@faunaday/shared/domains/boarding/selectors/stays";
import { t } from "@faunaday/shared/i18n/translate";
import type { StayRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import BedDouble from "lucide-react-native/icons/bed-double";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Clock from "lucide-react-native/icons/clock";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState, type ReactNode } from "react";

import { MenuButton } from "@/components/ui/MenuSheet";
import { useAccess } from "@/stores/access";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useIsOffline, useWorkspace } from "@/stores/workspace";

import { ExtendStaySheet, MoveBoxSheet } from "./RescheduleSheets";
import { continueStay } from "../movements/replacementStays";
import { cancelSeries, cancelStay } from "../movements/stayTransitions";
import { openNewStay, openStayEditor } from "../navigation";
import { useBoxLocation } from "../stayHooks";

interface StayMenuProps {
  stay: StayRead;
  onShareDiary: () => void;
}

export function StayMenu({ stay, onShareDiary }: StayMenuProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<"extend" | "move">();
  const isOffline = useIsOffline();
  const workspace = useWorkspace();
  const location = useBoxLocation(stay.boxId);
  const isManager = useAccess().manager;
  const nowMs = useNowMs();
  const { seriesStayCount, canContinue } = useCacheSelector((cache) => ({
    seriesStayCount: listRemainingSeriesStays(cache, stay).length,
    canContinue: canContinueStay(cache, stay, nowMs),
  }));
  const isOpen = isOpenStay(stay);
  const sheetProps = { onClose: () => setOpenSheet(undefined) };
  return (
    <>
      <MenuButton
        title={t("boarding.stay")}
        actions={[
          isOpen && {
            icon: CalendarPlus,
            label: t("boarding.detail.extend"),
            onPress: () => setOpenSheet("extend"),
          },
          isOpen && {
            icon: ArrowRightLeft,
            label: t("boarding.detail.move"),
            onPress: () => setOpenSheet("move"),
          },
          {
            icon: Pencil,
            label: t("boarding.editStay"),
            onPress: () => openStayEditor(stay.id),
          },
          stay.status === "in" && {
            icon: Share,
            label: t("boarding.diary.share"),
            description: t(isOffline ? "common.needsConnection" : "boarding.diary.shareHint"),
            onPress: onShareDiary,
          },
          {
            icon: BedDouble,
            label: t("boarding.detail.bookAgain"),
            onPress: () => openNewStay({ animalId: stay.animalId }),
          },
          isManager &&
            stay.checkedInAt !== null && {
              icon: Clock,
              label: t("stayMovements.correction.title"),
              onPress: () => router.push(`/stays/${stay.id}/correction`),
            },
          isManager &&
            canContinue && {
              icon: Undo2,
              label: t("stayMovements.continuation.action"),
              description: t("stayMovements.continuation.hint"),
              onPress: () => void continueStay(workspace, stay, location),
            },
          stay.status === "reserved" && {
            icon: CalendarX,
            label: t("stayMovements.cancelled.action"),
            isDestructive: true,
            onPress: () => void cancelStay(workspace, stay, location.timezone),
          },
          stay.status === "reserved" &&
            seriesStayCount > 1 && {
              icon: CalendarX,
              label: t("stayMovements.cancelled.seriesAction"),
              description: t("units.days", { count: seriesStayCount }),
              isDestructive: true,
              onPress: () => void cancelSeries(workspace, stay, location.timezone),
            },
        ]}
      />
      {isOpen && <ExtendStaySheet stay={stay} {...sheetProps} isOpen={openSheet === "extend"} />}
      {isOpen && <MoveBoxSheet stays={[stay]} {...sheetProps} isOpen={openSheet === "move"} />}
    </>
  );
}
