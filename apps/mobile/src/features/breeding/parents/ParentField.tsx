import { t } from "@faunaday/shared/i18n/translate";
import Mars from "lucide-react-native/icons/mars";
import Venus from "lucide-react-native/icons/venus";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import { Field } from "@/components/forms/Field";
import { PickerValueDisplay } from "@/components/forms/PickerValueDisplay";
import type { ControlledFieldProps } from "@/components/forms/useSchemaForm";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { useRecord } from "@/stores/records";

import { ParentSheet, type ParentSheetProps } from "./ParentSheet";

type ParentFieldProps<Input extends FieldValues> = ControlledFieldProps<Input> &
  Pick<ParentSheetProps, "criteria" | "newParentDefaults"> & {
    onValueChange?: (animalId: string) => void;
  };

/** Holds a dam's or a sire's id, or an empty string. */
export function ParentField<Input extends FieldValues>({
  control,
  name,
  onValueChange,
  ...sheetProps
}: ParentFieldProps<Input>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const parent = useRecord("animals", field.value);
  const [isOpen, setIsOpen] = useState(false);
  const { role } = sheetProps.criteria;
  const label = t(`breeding.roles.parent.${role}`);
  const text = parent?.name ?? t("common.choose");

  function changeParent(animalId: string): void {
    field.onChange(animalId);
    onValueChange?.(animalId);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View className="justify-center">
        <Touchable
          aria-label={`${label}: ${text}`}
          className="rounded-input"
          onPress={() => setIsOpen(true)}
        >
          <PickerValueDisplay
            icon={role === "dam" ? Venus : Mars}
            text={text}
            isPlaceholder={!parent}
            hasAction={parent !== undefined}
          />
        </Touchable>
        {parent && (
          <View className="absolute right-1">
            <IconButton
              icon={X}

              label={t("common.clear", { label })}
              onPress={() => changeParent("")}
            />
          </View>
        )}
      </View>
      <ParentSheet
        {...sheetProps}
        title={t(`breeding.parents.choose.${role}`)}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={changeParent}
      />
    </Field>
  );
}
