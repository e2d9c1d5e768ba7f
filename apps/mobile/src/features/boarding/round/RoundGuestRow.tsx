import { formatCareLine } from "@faunaday/shared/domains/boarding/formatters/careLines";
import {
  formatBoxNames,
  formatOwnerName,
} from "@faunaday/shared/domains/boarding/formatters/guests";
import { abbreviateBoxName } from "@faunaday/shared/domains/boarding/formatters/round";
import { MEAL_OUTCOMES, type DatedRound } from "@faunaday/shared/domains/boarding/rules/rounds";
import { getRoundTasks } from "@faunaday/shared/domains/boarding/selectors/round";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { RoundOutcome, StayRead } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";
import StickyNote from "lucide-react-native/icons/sticky-note";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { COMPACT_AVATAR_SIZE, CompactRow } from "@/components/ui/CompactRow";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useCacheSelector, useRecord } from "@/stores/records";
import { MAX_HEADER_FONT_SCALE, useFontScale } from "@/theme/fontScale";

import { DoseRow } from "./DoseRow";
import { selectRound } from "./roundSelection";
import { useRoundActions } from "./useRoundActions";
import { useGuestName } from "../stayHooks";

/** A longer food text gets the row's full width, where it is never truncated. */
const MAX_INLINE_FOOD_LENGTH = 36;
/** In a narrower window, the name and the food wrap beside the meal buttons. */
const MIN_WIDTH_FOR_AVATAR = 375;

interface RoundGuestProps {
  stay: StayRead;
  datedRound: DatedRound;
}

function useHasAvatar(): boolean {
  return useWindowDimensions().width >= MIN_WIDTH_FOR_AVATAR;
}

function MealButtons({
  stay,
  datedRound,
  recordedOutcome,
}: RoundGuestProps & { recordedOutcome?: RoundOutcome }): ReactNode {
  const name = useGuestName(stay.animalId);
  const { toggleMeal } = useRoundActions(stay.id, datedRound, selectRound);
  return (
    <View className="flex-row rounded-input bg-surfaceMuted">
      {MEAL_OUTCOMES.map((outcome) => {
        const isSelected = recordedOutcome === outcome;
        const label = t(`round.meal.outcomes.${outcome}`);
        return (
          <Touchable
            key={outcome}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t("round.meal.choice", { outcome: label, name })}
            isRepeatable={false}
            className="min-h-11 min-w-11 rounded-input p-[3px]"
            onPress={() => void toggleMeal(outcome)}
          >
            <View
              className={`grow items-center justify-center rounded-[11px] px-1 md:px-3 ${isSelected ? "bg-primary" : ""}`}
            >
              <Text
                variant="label"
                color={isSelected ? "onPrimary" : "text"}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function InstructionRow({ text, isAlert }: { text: string; isAlert?: boolean }): ReactNode {
  const color = isAlert ? "dangerText" : "textMuted";
  const iconWidth = useHasAvatar() ? COMPACT_AVATAR_SIZE : undefined;
  return (
    <View className="-mt-1 flex-row gap-2.5">
      <View className="items-center pt-0.5" style={{ width: iconWidth }}>
        <Icon icon={isAlert ? TriangleAlert : StickyNote} color={color} size={15} />
      </View>
      <Text variant={isAlert ? "label" : "secondary"} color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function RoundGuestRow({
  stay,
  datedRound,
  onOpenStay,
}: RoundGuestProps & { onOpenStay: (stayId: string) => void }): ReactNode {
  const { meal, doses } = useCacheSelector((cache) => getRoundTasks(cache, stay, datedRound));
  const animal = useRecord("animals", stay.animalId);
  const name = useGuestName(stay.animalId);
  const titleSuffix = useCacheSelector((cache) =>
    joinDetails(formatOwnerName(cache, stay), abbreviateBoxName(formatBoxNames(cache, [stay]))),
  );
  const foodText = meal
    ? joinDetails(...meal.lines.map(formatCareLine)) || t("round.meal.noFood")
    : "";
  const alertText = animal?.alertText ?? "";
  const hasAvatar = useHasAvatar();
  const isFoodInline = foodText.length * useFontScale() <= MAX_INLINE_FOOD_LENGTH;
  const instructions = compact([!isFoodInline && foodText, stay.careNotes]).join("\n");

  return (
    <>
      <CompactRow
        title={name}
        titleSuffix={titleSuffix}
        subtitle={isFoodInline ? foodText : undefined}
        leading={hasAvatar && <AnimalAvatar animal={animal} size={COMPACT_AVATAR_SIZE} />}
        action={
          meal && <MealButtons stay={stay} datedRound={datedRound} recordedOutcome={meal.outcome} />
        }
        onPress={() => onOpenStay(stay.id)}
      />
      {(alertText !== "" || instructions !== "" || doses.length > 0) && (
        <View className="gap-1.5 px-cardPadding pb-2.5">
          {alertText !== "" && <InstructionRow text={alertText} isAlert />}
          {instructions !== "" && <InstructionRow text={instructions} />}
          {doses.map((dose) => (
            <DoseRow
              key={dose.line.id}
              stay={stay}
              dose={dose}
              onSave={selectRound}
              datedRound={datedRound}
            />
          ))}
        </View>
      )}
    </>
  );
}
