import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";
import { SearchInput } from "@/components/ui/SearchInput";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

import { Field } from "./Field";
import { PickerValueDisplay } from "./PickerValueDisplay";
import type { ControlledFieldProps } from "./useSchemaForm";

export interface SearchOption {
  value: string;
  title: string;
  subtitle?: string;
  isSelected: boolean;
}

interface SearchSource {
  searchPlaceholder: string;
  noResultsMessage: string;
  searchOptions: (query: string, selectedValue: string | null) => SearchOption[];
}

interface OptionSearchProps extends SearchSource {
  value: string | null;
  onSelect: (value: string) => void;
}

const MAX_RESULT_COUNT = 30;

function OptionSearch({
  searchPlaceholder,
  noResultsMessage,
  searchOptions,
  value,
  onSelect,
}: OptionSearchProps): ReactNode {
  const [query, setQuery] = useState("");
  const options = searchOptions(query, value).slice(0, MAX_RESULT_COUNT);

  return (
    <View className="min-h-96 gap-cardGap">
      <SearchInput placeholder={searchPlaceholder} value={query} onChangeText={setQuery} />
      {options.length === 0 ? (
        <Text color="textMuted" className="text-center">
          {noResultsMessage}
        </Text>
      ) : (
        <ListCard>
          {options.map((option) => (
            <ListItem
              key={option.value}
              title={option.title}
              subtitle={option.subtitle}
              trailing={option.isSelected && <Icon icon={Check} color="accentText" />}
              onPress={() => onSelect(option.value)}
            />
          ))}
        </ListCard>
      )}
    </View>
  );
}

interface SearchPickerFieldProps<Input extends FieldValues>
  extends ControlledFieldProps<Input>, SearchSource {
  label: string;
  icon: LucideIcon;
  formatValue: (value: string | null) => string;
}

/** Picks one value from a list that is too long to show whole. */
export function SearchPickerField<Input extends FieldValues>({
  control,
  name,
  label,
  icon,
  formatValue,
  ...searchSource
}: SearchPickerFieldProps<Input>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const text = formatValue(field.value);

  function selectValue(value: string): void {
    field.onChange(value);
    setIsOpen(false);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${text}`}
        className="rounded-input"
        onPress={() => setIsOpen(true)}
      >
        <PickerValueDisplay icon={icon} text={text} />
      </Touchable>
      <BottomSheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <OptionSearch {...searchSource} value={field.value} onSelect={selectValue} />
      </BottomSheet>
    </Field>
  );
}
