import {
  isBoxFree,
  type BoxAvailability,
  type StayAvailability,
} from "@faunaday/shared/domains/boarding/selectors/stayAvailability";
import { t } from "@faunaday/shared/i18n/translate";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Field } from "@/components/forms/Field";
import { Chip } from "@/components/ui/Chip";
import { TextButton } from "@/components/ui/TextButton";

const BOX_GROUPS = ["household", "empty", "groupArea", "shared", "full"] as const;

export function getBoxGroup(availability: BoxAvailability): (typeof BOX_GROUPS)[number] {
  if (!isBoxFree(availability)) return "full";
  if (availability.box.isGroupArea) return "groupArea";
  if (availability.incompatibleStays.length > 0) return "shared";
  return availability.occupants.length > 0 ? "household" : "empty";
}

interface BoxPickerProps {
  availability: StayAvailability;
  onSelect: (box: BoxAvailability) => void;
}

/** Lists the boxes by who else is in them. Selecting a full box shows the dates on which it is full. */
export function BoxPicker({
  availability: { boxes, selectedBox },
  onSelect,
}: BoxPickerProps): ReactNode {
  const [areFullBoxesShown, setAreFullBoxesShown] = useState(false);
  const visibleBoxes = boxes.filter(
    (option) => areFullBoxesShown || isBoxFree(option) || option === selectedBox,
  );

  return (
    <>
      {BOX_GROUPS.map((group) => {
        const label = t(`boarding.availability.groups.${group}`);
        const options = visibleBoxes.filter((option) => getBoxGroup(option) === group);
        if (options.length === 0) return null;
        return (
          <Field key={group} label={label}>
            <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
              {options.map((option) => (
                <Chip
                  key={option.box.id}
                  role="radio"
                  label={option.box.name}
                  isSelected={option === selectedBox}
                  onPress={() => onSelect(option)}
                />
              ))}
            </View>
          </Field>
        );
      })}
      {visibleBoxes.length < boxes.length && (
        <View className="items-start py-1">
          <TextButton
            label={t("boarding.availability.showFullBoxes")}
            onPress={() => setAreFullBoxesShown(true)}
          />
        </View>
      )}
    </>
  );
}
