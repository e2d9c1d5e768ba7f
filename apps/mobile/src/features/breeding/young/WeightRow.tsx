import {
  optionalGramsField,
  type LitterWeightsInput,
  type LitterWeightsValues,
} from "@faunaday/shared/domains/breeding/schemas/litterWeights";
import {
  convertToGrams,
  findWeightEntries,
} from "@faunaday/shared/domains/breeding/selectors/growth";
import { formatRelativeDate } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { formatWeight } from "@faunaday/shared/formatters/quantities";
import { isPoundsInput } from "@faunaday/shared/forms/weights";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead, WeightEntryRead, WeightUnit } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { FieldError } from "@/components/forms/Field";
import { PoundsInputs } from "@/components/forms/PoundsInputs";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { Text } from "@/components/ui/Text";
import { TextInput } from "@/components/ui/TextInput";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useWeightUnit } from "@/stores/workspace";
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
}

export function WeightRow({ form: { control }, animal }: WeightRowProps): ReactNode {
  const today = useToday();
  const fontScale = useFontScale();
  const measuredOn = useWatch({ control, name: "measuredOn" });
  const {
    field: { ref, value = "", onChange, onBlur },
    fieldState,
  } = useController({ control, name: `gramsByAnimalId.${animal.id}` });
  const { sameDayEntry, previousEntry } = useCacheSelector((cache) =>
    findWeightEntries(cache, animal.id, measuredOn),
  );
  const weightUnit = useWeightUnit();
  const isPounds = isPoundsInput(value, weightUnit);
  const inputProps = { ref, value, error: fieldState.invalid, onChangeText: onChange, onBlur };
  const grams = optionalGramsField.safeParse(value).data;

  function describeEntries(): string {
    if (sameDayEntry)
      return t("breeding.weights.replaces", { weight: formatEntry(sameDayEntry, weightUnit) });
    if (!previousEntry) return t("breeding.weights.notWeighed");
    return joinDetails(
      formatEntry(previousEntry, weightUnit),
      formatRelativeDate(previousEntry.measuredOn, today),
    );
  }

  return (
    <View className="gap-1.5 px-cardPadding py-2.5">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View className="shrink grow-[100]" style={{ flexBasis: MIN_LABEL_WIDTH * fontScale }}>
          <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
            <Text variant="title" className="shrink">
              {animal.name}
            </Text>
            {grams && previousEntry ? (
              <WeightGainBadge gainGrams={grams - convertToGrams(previousEntry.weightKg)} />
            ) : null}
          </View>
          <Text variant="secondary">{describeEntries()}</Text>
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
              onSubmitEditing={() => KeyboardController.setFocusTo("next")}
            />
          )}
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
