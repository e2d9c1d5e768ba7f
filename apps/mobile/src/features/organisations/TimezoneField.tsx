import { t } from "@faunaday/shared/i18n/translate";
import { findTimezone } from "@faunaday/shared/time/timezoneAliases";
import Check from "lucide-react-native/icons/check";
import Globe from "lucide-react-native/icons/globe";
import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import { Field } from "@/components/forms/Field";
import { PickerValueDisplay } from "@/components/forms/PickerValueDisplay";
import type { ControlledFieldProps } from "@/components/forms/useSchemaForm";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";
import { SearchInput } from "@/components/ui/SearchInput";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

import { formatTimezone, searchTimezones } from "./timezones";

function TimezoneSearch({
  timezone,
  onSelect,
}: {
  timezone: string;
  onSelect: (timezone: string) => void;
}): ReactNode {
  const [query, setQuery] = useState("");
  const currentZone = findTimezone(timezone);
  const zones = searchTimezones(query, currentZone);

  return (
    <View className="min-h-96 gap-cardGap">
      <SearchInput
        placeholder={t("onboarding.timezoneSearch")}
        value={query}
        onChangeText={setQuery}
      />
      {zones.length === 0 ? (
        <Text color="textMuted" className="text-center">
          {t("onboarding.noTimezone")}
        </Text>
      ) : (
        <ListCard>
          {zones.map((zone) => (
            <ListItem
              key={zone.name}
              title={formatTimezone(zone.name)}
              subtitle={zone.alternativeName}
              trailing={zone === currentZone && <Icon icon={Check} color="accentText" />}
              onPress={() => onSelect(zone.name)}
            />
          ))}
        </ListCard>
      )}
    </View>
  );
}

export function TimezoneField<Input extends FieldValues>({
  control,
  name,
}: ControlledFieldProps<Input>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const label = t("onboarding.timezone");

  function selectTimezone(timezone: string): void {
    field.onChange(timezone);
    setIsOpen(false);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${formatTimezone(field.value)}`}
        className="rounded-input"
        onPress={() => setIsOpen(true)}
      >
        <PickerValueDisplay icon={Globe} text={formatTimezone(field.value)} />
      </Touchable>
      <BottomSheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <TimezoneSearch timezone={field.value} onSelect={selectTimezone} />
      </BottomSheet>
    </Field>
  );
}
