import { formatClockTime, formatDate } from "@faunaday/shared/formatters/dates";
import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { Keyboard, Platform, View } from "react-native";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Touchable } from "@/components/ui/Touchable";
import { useActiveColorScheme, useColors } from "@/theme/useColors";

import type { DateTimeTriggerProps } from "../PlatformServices";

// value is already in the location's local time, so the picker must apply no UTC offset.
const PICKER_TIMEZONE = "UTC";

function parsePickerValue(mode: DateTimeTriggerProps["mode"], value: string): Date {
  if (mode === "time") return new Date(`2001-01-01T${value || "09:00"}:00Z`);
  return new Date(`${value || toLocalDate(Date.now(), getDeviceLocale().timezone)}T12:00:00Z`);
}

function formatPickerValue(mode: DateTimeTriggerProps["mode"], date: Date): string {
  return mode === "time" ? date.toISOString().slice(11, 16) : date.toISOString().slice(0, 10);
}

function formatAccessibleValue(mode: DateTimeTriggerProps["mode"], value: string): string {
  return mode === "time" ? formatClockTime(value) : formatDate(value, "dayMonthYear");
}

export function NativeDateTimeTrigger({
  mode,
  value,
  label,
  onChange,
  children,
}: DateTimeTriggerProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [sheetDate, setSheetDate] = useState(() => parsePickerValue(mode, value));
  const scheme = useActiveColorScheme();
  const colors = useColors();

  function openPicker(): void {
    if (Platform.OS === "android") {
      Keyboard.dismiss();
      // The declarative API would reopen the dialog on every render.
      DateTimePickerAndroid.open({
        mode,
        value: parsePickerValue(mode, value),
        timeZoneName: PICKER_TIMEZONE,
        is24Hour: getDeviceLocale().uses24HourClock,
        onValueChange: (_event, date) => onChange(formatPickerValue(mode, date)),
      });
    } else {
      setSheetDate(parsePickerValue(mode, value));
      setIsSheetOpen(true);
    }
  }

  function confirmSheetDate(): void {
    onChange(formatPickerValue(mode, sheetDate));
    setIsSheetOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={value && formatAccessibleValue(mode, value)}
        className="rounded-input"
        onPress={openPicker}
      >
        {children}
      </Touchable>
      <BottomSheet
        isOpen={isSheetOpen}
        title={label}
        isContentDraggable={false}
        onClose={() => setIsSheetOpen(false)}
      >
        <View className="items-center">
          <DateTimePicker
            mode={mode}
            display={mode === "date" ? "inline" : "spinner"}
            value={sheetDate}
            timeZoneName={PICKER_TIMEZONE}
            themeVariant={scheme}
            accentColor={colors.accentText}
            onValueChange={(_event, date) => setSheetDate(date)}
          />
        </View>
        <Button label={t("common.done")} onPress={confirmSheetDate} />
      </BottomSheet>
    </>
  );
}
