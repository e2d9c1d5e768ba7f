import {
  isBoxFree,
  type BoxAvailability,
  type StayAvailability,
} from "@faunaday/shared/domains/boarding/selectors/stayAvailability";
import { t } from "@faunaday/shared/i18n/translate";
import { partition } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Field } from "@/components/forms/Field";
import { ChipGroup, type ChoiceOption } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";

interface BoxPickerProps {
  availability: StayAvailability;
  onChange: (boxId: string) => void;
}

function buildOptions(boxes: readonly BoxAvailability[]): ChoiceOption<string>[] {
  return boxes.map(({ box }) => ({ value: box.id, label: box.name }));
}

/** Lists the available boxes. Selecting a full box shows the dates on which it is full. */
export function BoxPicker({
  availability: { boxes, selectedBox },
  onChange,
}: BoxPickerProps): ReactNode {
  const [areFullBoxesShown, setAreFullBoxesShown] = useState(false);
  if (!selectedBox) return null;

  const [freeBoxes, fullBoxes] = partition(boxes, isBoxFree);
  const visibleFullBoxes = fullBoxes.filter(
    (option) => areFullBoxesShown || option === selectedBox,
  );
  const freeLabel = t(
    freeBoxes.length > 0 ? "boarding.availability.freeBoxes" : "boarding.availability.noFreeBoxes",
  );
  const fullLabel = t("boarding.availability.fullBoxes");
  return (
    <>
      <View className="z-10 flex-row items-center justify-between gap-3">
        <Text variant="label" className="shrink">
          {freeLabel}
        </Text>
        {visibleFullBoxes.length < fullBoxes.length && (
          <TextButton
            label={t("boarding.availability.showFullBoxes")}
            onPress={() => setAreFullBoxesShown(true)}
          />
        )}
      </View>
      {freeBoxes.length > 0 && (
        <ChipGroup
          label={freeLabel}
          options={buildOptions(freeBoxes)}
          value={selectedBox.box.id}
          onChange={onChange}
        />
      )}
      {visibleFullBoxes.length > 0 && (
        <Field label={fullLabel}>
          <ChipGroup
            label={fullLabel}
            options={buildOptions(visibleFullBoxes)}
            value={selectedBox.box.id}
            onChange={onChange}
          />
        </Field>
      )}
    </>
  );
}
