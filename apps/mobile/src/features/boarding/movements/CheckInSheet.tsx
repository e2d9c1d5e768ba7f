import {
  formatBoxNames,
  formatGuestPhrase,
} from "@faunaday/shared/domains/boarding/formatters/guests";
import { formatCheckInWarning } from "@faunaday/shared/domains/boarding/formatters/warnings";
import {
  listCheckInWarnings,
  type CheckInWarning,
} from "@faunaday/shared/domains/boarding/selectors/checkInWarnings";
import type { Household } from "@faunaday/shared/domains/boarding/selectors/movements";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { uniqBy } from "es-toolkit";
import type { LucideIcon } from "lucide-react-native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import LogIn from "lucide-react-native/icons/log-in";
import Pill from "lucide-react-native/icons/pill";
import Syringe from "lucide-react-native/icons/syringe";
import Users from "lucide-react-native/icons/users";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { openNewHealthRecord } from "@/features/health/healthNavigation";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";
import type { Tone } from "@/theme/tones";

import { closeCheckInPrompt, useCheckInPrompt } from "./checkIn";
import { saveTransitions } from "./stayTransitions";
import { MoveBoxSheet } from "../detail/RescheduleSheets";
import { openCareEditor, openStay, openStayEditor } from "../navigation";
import { useBoxLocation, useHousehold } from "../stayHooks";

const WARNING_STYLES: Record<CheckInWarning["kind"], { icon: LucideIcon; tone: Tone }> = {
  vaccination: { icon: Syringe, tone: "danger" },
  medicine: { icon: Pill, tone: "warning" },
  alreadyIn: { icon: LogIn, tone: "danger" },
  boxOccupied: { icon: Users, tone: "warning" },
  early: { icon: CalendarClock, tone: "warning" },
  noShow: { icon: CalendarClock, tone: "warning" },
};

interface FixButtonsProps {
  stays: Household;
  warnings: readonly CheckInWarning[];
  onChangeBox: () => void;
}

function FixButtons({ stays, warnings, onChangeBox }: FixButtonsProps): ReactNode {
  const workspace = useWorkspace();
  const createClosingFix = (label: string, action: () => unknown): ButtonProps => ({
    label,
    onPress: () => {
      closeCheckInPrompt();
      return action();
    },
  });

  function listFixes(warning: CheckInWarning): ButtonProps[] {
    const { id, animalId } = warning.stay;
    const dateFix = createClosingFix(t("stayMovements.fixes.changeDates"), () =>
      openStayEditor(id),
    );
    switch (warning.kind) {
      case "vaccination":
        return [
          createClosingFix(t("stayMovements.fixes.addVaccination"), () =>
            openNewHealthRecord({
              animalId,
              previousDoseId: warning.vaccination.dose?.id,
              name: warning.vaccination.name,
            }),
          ),
        ];
      case "medicine":
        return [createClosingFix(t("stayMovements.fixes.checkMedicine"), () => openCareEditor(id))];
      case "alreadyIn":
        return [
          createClosingFix(t("stayMovements.fixes.openOtherStay"), () =>
            openStay(warning.otherStay.id),
          ),
        ];
      case "boxOccupied":
        return [{ label: t("stayMovements.fixes.changeBox"), onPress: onChangeBox }];
      case "early":
        return [dateFix];
      case "noShow":
        return [
          createClosingFix(t("stayMovements.cancelled.action"), () =>
            saveTransitions(workspace, stays, "cancelled"),
          ),
          dateFix,
        ];
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {uniqBy(warnings.flatMap(listFixes), ({ label }) => label).map((fix) => (
        <Button key={fix.label} variant="secondary" className="grow basis-[45%]" {...fix} />
      ))}
    </View>
  );
}

function CheckInPrompt({ stays, isOpen }: { stays: Household; isOpen: boolean }): ReactNode {
  const workspace = useWorkspace();
  const [firstStay] = stays;
  const { timezone } = useBoxLocation(firstStay.boxId);
  const nowMs = useNowMs();
  const [isChangingBox, setIsChangingBox] = useState(false);
  const animal = useRecord("animals", firstStay.animalId);
  const client = useRecord("clients", firstStay.clientId);
  const { name, boxNames, warnings } = useCacheSelector((cache) => ({
    name: formatGuestPhrase(cache, stays),
    boxNames: formatBoxNames(cache, stays),
    warnings: listCheckInWarnings(cache, stays, timezone, nowMs).map((warning) => ({
      ...warning,
      message: formatCheckInWarning(cache, warning, timezone, nowMs),
    })),
  }));

  function confirmCheckIn(): Promise<void> {
    closeCheckInPrompt();
    return saveTransitions(workspace, stays, "in");
  }

  const footer = (
    <>
      {warnings.length > 0 && (
        <FixButtons stays={stays} warnings={warnings} onChangeBox={() => setIsChangingBox(true)} />
      )}
      <Button
        label={t(`stayMovements.in.${warnings.length > 0 ? "overrideAction" : "action"}`)}
        onPress={confirmCheckIn}
      />
    </>
  );
  return (
    <>
      <BottomSheet
        title={t("stayMovements.in.title", { name })}
        isOpen={isOpen && !isChangingBox}
        footer={footer}
        onClose={closeCheckInPrompt}
      >
        <View className="flex-row items-center gap-3">
          <AnimalAvatar animal={animal} />
          <View className="flex-1">
            {client && <Text variant="title">{formatClientName(client)}</Text>}
            <Text variant="secondary">
              {joinDetails(stays.length === 1 && animal?.breed, boxNames)}
            </Text>
          </View>
        </View>
        {warnings.map(({ kind, message }) => (
          <Notice key={message} title={message} {...WARNING_STYLES[kind]} />
        ))}
      </BottomSheet>
      <MoveBoxSheet
        stays={stays}
        isArriving
        isOpen={isChangingBox}
        onClose={() => setIsChangingBox(false)}
      />
    </>
  );
}

/** Shows the warnings of checkInStays, each with the step that resolves it. */
export function CheckInSheet(): ReactNode {
  const { stayIds, isOpen } = useCheckInPrompt();
  const stays = useHousehold(stayIds);
  // A sign-out must not leave the sheet open for the next workspace.
  useEffect(() => closeCheckInPrompt, []);
  return stays && <CheckInPrompt stays={stays} isOpen={isOpen} />;
}
