import { formatShiftNote } from "@faunaday/shared/domains/boarding/formatters/round";
import type { DatedRound } from "@faunaday/shared/domains/boarding/rules/rounds";
import {
  listShiftNotes,
  type ShiftNote,
} from "@faunaday/shared/domains/boarding/selectors/shiftNotes";
import { t } from "@faunaday/shared/i18n/translate";
import { isEqual } from "es-toolkit";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Pill from "lucide-react-native/icons/pill";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Utensils from "lucide-react-native/icons/utensils";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { Touchable } from "@/components/ui/Touchable";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";
import { TONES } from "@/theme/tones";
import { useColors } from "@/theme/useColors";

const PREVIEW_COUNT = 3;
const NOTE_STYLES = {
  repeatedDose: { icon: TriangleAlert, tone: TONES.danger },
  missedDose: { icon: Pill, tone: TONES.danger },
  unconfirmedMedicine: { icon: Pill, tone: TONES.warning },
  uneatenMeal: { icon: Utensils, tone: TONES.warning },
  health: { icon: HeartPulse, tone: TONES.warning },
};

interface ShiftNotesProps {
  /** Its uneaten meals are omitted: a new note would move the rows between two presses. */
  shownRound?: DatedRound;
  onOpenStay: (stayId: string) => void;
}

function ShiftNoteRow({ note, onOpenStay }: ShiftNotesProps & { note: ShiftNote }): ReactNode {
  const { timezone } = useActiveLocation();
  const today = useToday();
  const text = useCacheSelector((cache) => formatShiftNote(cache, note, timezone, today));
  const { icon, tone } = NOTE_STYLES[note.kind];
  return (
    <Touchable
      className="min-h-11 flex-row items-center gap-2 rounded-input px-3.5 py-1.5"
      style={{ backgroundColor: useColors()[tone.background] }}
      onPress={() => onOpenStay(note.stay.id)}
    >
      <Icon icon={icon} color={tone.foreground} size={17} />
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="smallTitle" color={tone.foreground} className="shrink">
          {text.title}
        </Text>
        <Text variant="meta" color={tone.foreground} className="shrink">
          {text.details}
        </Text>
      </View>
    </Touchable>
  );
}

function formatExpansionLabel(hiddenNotes: readonly ShiftNote[]): string {
  const count = hiddenNotes.length;
  const medicineCount = hiddenNotes.filter(({ medicineName }) => medicineName).length;
  return medicineCount > 0
    ? t("round.notes.showMoreWithMedicine", { count, medicineCount })
    : t("common.showMore", { count });
}

/** Renders nothing without notes. */
export function ShiftNotes({ shownRound, onOpenStay }: ShiftNotesProps): ReactNode {
  const location = useActiveLocation();
  const nowMs = useNowMs();
  const notes = useCacheSelector((cache) =>
    listShiftNotes(cache, location, nowMs).filter(
      ({ kind, datedRound }) => kind !== "uneatenMeal" || !isEqual(datedRound, shownRound),
    ),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  if (notes.length === 0) return null;

  // The button is as tall as one note, so it never hides only one.
  const isCollapsible = notes.length > PREVIEW_COUNT + 1;
  const shownNotes = isCollapsible && !isExpanded ? notes.slice(0, PREVIEW_COUNT) : notes;

  return (
    <View className="gap-1.5">
      {shownNotes.map((note) => (
        <ShiftNoteRow key={note.id} note={note} onOpenStay={onOpenStay} />
      ))}
      {isCollapsible && (
        <View className="items-center py-3">
          <TextButton
            label={
              isExpanded
                ? t("round.notes.showFewer")
                : formatExpansionLabel(notes.slice(PREVIEW_COUNT))
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </View>
  );
}
