import { formatMeasuredValue } from "@faunaday/shared/domains/clinical/formatters/measures";
import { measuredValueField } from "@faunaday/shared/domains/clinical/schemas/treatmentPlan";
import { listReadings } from "@faunaday/shared/domains/clinical/selectors/measures";
import type { SessionEntry } from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import { t } from "@faunaday/shared/i18n/translate";
import type { PlanMeasure } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { View, type TextStyle } from "react-native";

import { FieldError } from "@/components/forms/Field";
import { ListCard } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { TextInput } from "@/components/ui/TextInput";
import { Touchable } from "@/components/ui/Touchable";
import { useFontScale } from "@/theme/fontScale";
import { TEXT_VARIANTS } from "@/theme/typography";

import type { SessionForm } from "./useSessionForm";
import { MeasureChart } from "../measures/MeasureChart";

const INPUT_WIDTH = 88;
const INPUT_CONTENT_STYLE: TextStyle = {
  fontFamily: TEXT_VARIANTS.title.style.fontFamily,
  paddingHorizontal: 8,
  textAlign: "center",
};

interface MeasureRowProps {
  form: SessionForm;
  inputIndex: number;
  measure: PlanMeasure;
  lastValue: number | undefined;
  onSelect: () => void;
}

function MeasureRow({
  form,
  inputIndex,
  measure,
  lastValue,
  onSelect,
}: MeasureRowProps): ReactNode {
  const { name, unit } = measure;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: `measurements.${inputIndex}.value` });
  const inputWidth = INPUT_WIDTH * useFontScale();

  return (
    <View className="gap-1 px-cardPadding py-2">
      <View className="flex-row items-center gap-3">
        <Touchable
          accessibilityHint={t("treatmentPlans.measures.showChart", { name })}
          className="min-h-11 flex-1 justify-center"
          onPress={onSelect}
        >
          <Text variant="title">{name}</Text>
          <Text variant="secondary">
            {lastValue === undefined
              ? t(`treatmentPlans.measures.${unit ? "firstValueInUnit" : "firstValue"}`, { unit })
              : t("treatmentPlans.measures.lastValue", {
                  value: formatMeasuredValue(lastValue, unit),
                })}
          </Text>
        </Touchable>
        <View style={{ width: inputWidth }}>
          <TextInput
            ref={ref}
            label={name}
            value={value}
            error={fieldState.invalid}
            contentStyle={INPUT_CONTENT_STYLE}
            inputMode="decimal"
            autoComplete="off"
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={onChange}
            onFocus={onSelect}
            onBlur={onBlur}
          />
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

interface SessionMeasuresProps {
  form: SessionForm;
  measures: readonly PlanMeasure[];
  earlierEntries: readonly SessionEntry[];
  date: string;
}

/** An input for each measure, under the chart of the selected one, which follows what is typed. */
export function SessionMeasures({
  form,
  measures,
  earlierEntries,
  date,
}: SessionMeasuresProps): ReactNode {
  const inputs = useWatch({ control: form.control, name: "measurements" });
  const [selectedId, setSelectedId] = useState<string>();
  const selectedMeasure = measures.find(({ measureId }) => measureId === selectedId) ?? measures[0];
  if (!selectedMeasure) return null;

  const selectedInput = inputs.find(({ measureId }) => measureId === selectedMeasure.measureId);
  const value = measuredValueField.safeParse(selectedInput?.value).data;
  const readings = [
    ...listReadings(earlierEntries, selectedMeasure.measureId),
    ...(typeof value === "number" ? [{ ordinal: earlierEntries.length + 1, date, value }] : []),
  ];

  return (
    <>
      <MeasureChart measure={selectedMeasure} readings={readings} />
      <ListCard>
        {inputs.map(({ measureId }, inputIndex) => {
          const measure = measures.find((planMeasure) => planMeasure.measureId === measureId);
          return (
            measure && (
              <MeasureRow
                key={measureId}
                form={form}
                inputIndex={inputIndex}
                measure={measure}
                lastValue={listReadings(earlierEntries, measureId).at(-1)?.value}
                onSelect={() => setSelectedId(measureId)}
              />
            )
          );
        })}
      </ListCard>
    </>
  );
}
