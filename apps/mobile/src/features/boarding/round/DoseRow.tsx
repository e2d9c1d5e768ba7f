import { formatCareLine } from "@faunaday/shared/domains/boarding/formatters/careLines";
import { formatEntryAuthors } from "@faunaday/shared/domains/boarding/formatters/round";
import type { DatedRound } from "@faunaday/shared/domains/boarding/rules/rounds";
import { isRecordedLate, type Dose } from "@faunaday/shared/domains/boarding/selectors/round";
import { t } from "@faunaday/shared/i18n/translate";
import type { StayRead } from "@faunaday/shared/types/api";
import Check from "lucide-react-native/icons/check";
import Pill from "lucide-react-native/icons/pill";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CompactButton } from "@/components/ui/CompactButton";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { TONES } from "@/theme/tones";
import { useColors } from "@/theme/useColors";

import { useRoundActions } from "./useRoundActions";
import { openCareEditor } from "../navigation";
import { useBoxLocation, useGuestName } from "../stayHooks";

const DOSE_STYLES = {
  unconfirmed: { icon: Pill, tone: TONES.warning },
  due: { icon: Pill, tone: TONES.danger },
  given: { icon: Check, tone: TONES.success },
  repeated: { icon: TriangleAlert, tone: TONES.danger },
};

interface DoseRowProps {
  stay: StayRead;
  dose: Dose;
  datedRound: DatedRound;
  onSave?: (datedRound: DatedRound) => void;
}

function getDoseStatus({ line, entries }: Dose): keyof typeof DOSE_STYLES {
  if (entries.length > 0) return entries.length > 1 ? "repeated" : "given";
  return line.confirmedAt ? "due" : "unconfirmed";
}

function DoseAction({ stay, dose, datedRound, onSave }: DoseRowProps): ReactNode {
  const { giveDose, undoDose } = useRoundActions(stay.id, datedRound, onSave);
  const names = { name: useGuestName(stay.animalId), medicine: dose.line.name };
  const status = getDoseStatus(dose);
  const isLate = datedRound.date < useToday();

  if (status === "unconfirmed")
    return (
      <CompactButton
        variant="primary"
        label={t("round.dose.check")}
        accessibilityLabel={t("round.dose.checkNamed", names)}
        onPress={() => openCareEditor(stay.id)}
      />
    );
  if (status === "due")
    return (
      <CompactButton
        variant="primary"
        label={t(isLate ? "round.dose.giveLate" : "round.dose.give")}
        accessibilityLabel={t(isLate ? "round.dose.giveLateNamed" : "round.dose.giveNamed", names)}
        onPress={() => giveDose(dose.line)}
      />
    );
  return (
    <View className="px-3 py-3">
      <TextButton
        label={t("common.undo")}
        accessibilityLabel={t("round.dose.undoNamed", names)}
        onPress={() => void undoDose(dose.line)}
      />
    </View>
  );
}

export function DoseRow(props: DoseRowProps): ReactNode {
  const { line, entries } = props.dose;
  const { timezone } = useBoxLocation(props.stay.boxId);
  const records = useCacheSelector((cache) => formatEntryAuthors(cache, entries, timezone));
  const status = getDoseStatus(props.dose);
  const { icon, tone } = DOSE_STYLES[status];

  function formatStatus(): string {
    if (status === "unconfirmed") return t("round.care.unconfirmed");
    if (status === "given" && isRecordedLate(props.dose, props.datedRound, timezone))
      return t("round.dose.lateRecord", { records });
    return t("round.dose.record", { count: entries.length, records });
  }

  return (
    <View
      className="min-h-12 flex-row items-center gap-2 rounded-input pl-3 pr-1.5"
      style={{ backgroundColor: useColors()[tone.background] }}
    >
      <Icon icon={icon} color={tone.foreground} size={17} />
      <View className="flex-1 py-1">
        <Text variant="smallTitle" color={tone.foreground}>
          {formatCareLine(line)}
        </Text>
        {status !== "due" && (
          <Text variant="meta" color={tone.foreground}>
            {formatStatus()}
          </Text>
        )}
      </View>
      <DoseAction {...props} />
    </View>
  );
}
