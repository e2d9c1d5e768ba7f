import { isOpenStay } from "@faunaday/shared/domains/boarding/rules/stays";
import { t } from "@faunaday/shared/i18n/translate";
import type { StayRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import BedDouble from "lucide-react-native/icons/bed-double";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactNode } from "react";

import { MenuButton } from "@/components/ui/MenuSheet";
import { useIsOffline } from "@/stores/workspace";

import { openNewStay } from "../navigation";
import { ExtendStaySheet, MoveBoxSheet } from "./RescheduleSheets";

interface StayMenuProps {
  stay: StayRead;
  onCancel: () => void;
  onShareDiary: () => void;
}

export function StayMenu({ stay, onCancel, onShareDiary }: StayMenuProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<"extend" | "move">();
  const isOffline = useIsOffline();
  const isOpen = isOpenStay(stay);
  const sheetProps = { stay, onClose: () => setOpenSheet(undefined) };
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
            onPress: () => router.push(`/stays/${stay.id}/edit`),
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
          stay.status === "reserved" && {
            icon: CalendarX,
            label: t("boarding.transitions.cancelled.action"),
            isDestructive: true,
            onPress: onCancel,
          },
        ]}
      />
      {isOpen && <ExtendStaySheet {...sheetProps} isOpen={openSheet === "extend"} />}
      {isOpen && <MoveBoxSheet {...sheetProps} isOpen={openSheet === "move"} />}
    </>
  );
}
