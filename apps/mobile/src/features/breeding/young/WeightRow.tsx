import { formatWeightChange } from "@faunaday/shared/domains/breeding/formatters/growth";
import {
  getMeasurementTime,
  optionalGramsField,
  type LitterWeightsInput,
  type LitterWeightsValues,
} from "@faunaday/shared/domains/breeding/schemas/litterWeights";
import { convertToGrams, getGrowth } from "@faunaday/shared/domains/breeding/selectors/growth";
import { formatRelativeDate, formatTime } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { formatWeight } from "@faunaday/shared/formatters/quantities";
import { isPoundsInput } from "@faunaday/shared/forms/weights";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead, WeightEntryRead, WeightUnit } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";

import { FieldError } from "@/components/forms/Field";
import { PoundsInputs } from "@/components/forms/PoundsInputs";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Text } from "@/components/ui/Text";
import { TextInput } from "@/components/ui/TextInput";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation, useWeightUnit } from "@/stores/workspace";
import { useFontScale } from "@/theme/fontScale";

import { WeightGainBadge } from "./WeightGainBadge";

const INPUT_WIDTH = 116;
const POUNDS_INPUTS_WIDTH = 204;
const MIN_LABEL_WIDTH = 100;

/** In the unit of the row's input, so never in kilograms. */
function formatEntry({ weightKg }: WeightEntryRead, unit: WeightUnit): string {
  return unit === "lb"
    ? formatWeight(weightKg, unit)
    : t("units.grams", { grams: convertToGrams(weightKg) });
}

interface WeightRowProps {
  form: SchemaForm<LitterWeightsInput, LitterWeightsValues>;
  animal: AnimalRead;
  autoFocus: boolean;
  /** Called on Enter. */
  onSubmitEditing: () => void;
}

export function WeightRow({
  form: { control },
  animal,
  autoFocus,
  onSubmitEditing,
}: WeightRowProps): ReactNode {
  const today = useToday();
  const fontScale = useFontScale();
  const { timezone } = useActiveLocation();
  const [measuredOn, clockTime] = useWatch({ control, name: ["measuredOn", "clockTime"] });
  const {
    field: { ref, value = "", onChange, onBlur },
    fieldState,
  } = useController({ control, name: `gramsByAnimalId.${animal.id}` });
  const { birthEntry, latestEntry } = useCacheSelector((cache) =>
    getGrowth(cache, animal.id, getMeasurementTime({ measuredOn, clockTime }, timezone)),
  );
  const weightUnit = useWeightUnit();
  const isPounds = isPoundsInput(value, weightUnit);
  const inputProps = {
    ref,
    value,
    error: fieldState.invalid,
    onChangeText: onChange,
    onBlur,
    autoFocus,
    onSubmitEditing,
  };
  const grams = optionalGramsField.safeParse(value).data;
  const gainSinceBirthGrams =
    grams && birthEntry ? convertToGrams(grams / 1000 - birthEntry.weightKg) : undefined;

  function describeLatestEntry(): string | undefined {
    if (!latestEntry) return t("breeding.weights.notWeighed");
    if (latestEntry.isBirthWeight) return undefined;
    const time =
      latestEntry.measuredAt && latestEntry.measuredOn === today
        ? formatTime(latestEntry.measuredAt, timezone)
        : formatRelativeDate(latestEntry.measuredOn, today);
    return t("breeding.weights.lastWeight", { weight: formatEntry(latestEntry, weightUnit), time });
  }

  function describeBirthEntry(): string | undefined {
    if (!birthEntry) return undefined;
    return gainSinceBirthGrams === undefined || latestEntry?.isBirthWeight
      ? t("breeding.weights.birthWeight", { weight: formatEntry(birthEntry, weightUnit) })
      : t("breeding.weights.changeSinceBirth", {
          change: formatWeightChange(gainSinceBirthGrams, weightUnit),
        });
  }

  const comparisons = compact([describeLatestEntry(), describeBirthEntry()]);
  return (
    <View className="gap-1.5 px-cardPadding py-2.5">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View className="shrink grow-[100]" style={{ flexBasis: MIN_LABEL_WIDTH * fontScale }}>
          <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
            <AnimalAvatar animal={animal} size={20} />
            <Text variant="title" className="shrink">
              {animal.name}
            </Text>
            {grams && latestEntry ? (
              <WeightGainBadge
                gainGrams={convertToGrams(grams / 1000 - latestEntry.weightKg)}
                isBelowBirthWeight={(gainSinceBirthGrams ?? 0) < 0}
              />
            ) : null}
          </View>
          {!isPounds && <Text variant="secondary">{comparisons.join("\n")}</Text>}
        </View>
        <View
          className="grow"
          style={{ width: (isPounds ? POUNDS_INPUTS_WIDTH : INPUT_WIDTH) * fontScale }}
        >
          {isPounds ? (
            <PoundsInputs {...inputProps} label={animal.name} />
          ) : (
            <TextInput
              {...inputProps}
              label={t("breeding.weights.inputLabel", { name: animal.name })}
              inputMode="numeric"
              autoComplete="off"
              action={
                <Text color="textMuted" className="px-3">
                  {t("breeding.weights.gramsUnit")}
                </Text>
              }
              returnKeyType="next"
              submitBehavior="submit"
            />
          )}
        </View>
      </View>
      {isPounds && <Text variant="secondary">{joinDetails(...comparisons)}</Text>}
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
