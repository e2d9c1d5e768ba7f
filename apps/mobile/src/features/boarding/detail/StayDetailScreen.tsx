import { t } from "@faunaday/shared/i18n/translate";
import type { StayRead, StayStatus } from "@faunaday/shared/types/api";
import { createEnumLookup } from "@faunaday/shared/types/enums";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { ActionBar } from "@/components/layout/ActionBar";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen, SCREEN_CONTENT_STYLE } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useIsInDetailPane } from "@/components/layout/SplitView";
import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { useIsAnimalDeleted } from "@/features/animals/useIsAnimalDeleted";
import { SendDocumentSheet } from "@/features/documents/SendDocumentSheet";
import { useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";
import { contentWidth } from "@/theme/tokens";

import { StayMenu } from "./StayMenu";
import { StaySummary } from "./StaySummary";
import { StayDiary } from "../diary/StayDiary";
import { checkInStays } from "../movements/checkIn";
import { checkOutStays } from "../movements/stayTransitions";
import { openNewDiaryEntry, openNewStay, openStayEditor } from "../navigation";
import { useBoxLocation } from "../stayHooks";

function StayDetail({ stay }: { stay: StayRead }): ReactNode {
  const isInDetailPane = useIsInDetailPane();
  const hasDiaryColumn =
    useBreakpoints().hasDetailPane && !isInDetailPane && stay.checkedInAt !== null;
  const isReadOnly = useIsAnimalDeleted(stay.animalId);
  const workspace = useWorkspace();
  const { timezone } = useBoxLocation(stay.boxId);
  const animal = useRecord("animals", stay.animalId);
  const [isSendOpen, setIsSendOpen] = useState(false);
  const shareDiary = (): void => setIsSendOpen(true);

  const addEntryButton: ButtonProps = {
    label: t("boarding.diary.addEntry"),
    variant: "secondary",
    onPress: () => openNewDiaryEntry(stay.id),
  };
  const shareButton: ButtonProps = {
    label: t("boarding.diary.share"),
    onPress: shareDiary,
  };
  const buttonsByStatus: Record<StayStatus, ButtonProps[]> = {
    reserved: [
      {
        label: t("common.edit"),
        variant: "secondary",
        onPress: () => openStayEditor(stay.id),
      },
      {
        label: t("stayMovements.in.action"),
        onPress: () => checkInStays(workspace, [stay], timezone),
      },
    ],
    in: [
      addEntryButton,
      {
        label: t("stayMovements.out.action"),
        onPress: () => checkOutStays(workspace, [stay], timezone),
      },
    ],
    out: [addEntryButton, shareButton],
    cancelled: [
      {
        label: t("boarding.detail.bookAgain"),
        onPress: () => openNewStay({ animalId: stay.animalId }),
      },
    ],
  };

  const header = (
    <ScreenHeader title={t("boarding.stay")}>
      {!isReadOnly && <StayMenu stay={stay} onShareDiary={shareDiary} />}
    </ScreenHeader>
  );
  const listButtons = createEnumLookup(buttonsByStatus, []);
  const buttons = listButtons(stay.status).filter(
    (button) => !isReadOnly || button === shareButton,
  );
  const footer = buttons.length > 0 && (
    <ActionBar>
      {buttons.map((button, index) => (
        <Button key={index} className="flex-1" {...button} />
      ))}
    </ActionBar>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <View
        className="w-full flex-1 flex-row self-center"
        style={{ maxWidth: 2 * contentWidth.form }}
      >
        {hasDiaryColumn && (
          <ScrollView
            className="flex-1"
            contentContainerStyle={[SCREEN_CONTENT_STYLE, { paddingRight: 8 }]}
          >
            <StaySummary stay={stay} />
          </ScrollView>
        )}
        <View className="flex-1">
          <StayDiary stay={stay}>{!hasDiaryColumn && <StaySummary stay={stay} />}</StayDiary>
        </View>
      </View>
      {animal && (
        <SendDocumentSheet
          animal={animal}
          kinds={["stay_diary"]}
          recordId={stay.id}
          isOpen={isSendOpen}
          onClose={() => setIsSendOpen(false)}
        />
      )}
    </Screen>
  );
}

export function StayDetailScreen({ stayId }: { stayId: string }): ReactNode {
  const stay = useRecord("stays", stayId);
  return stay && !stay.deletedAt ? <StayDetail key={stay.id} stay={stay} /> : <NotFoundScreen />;
}
