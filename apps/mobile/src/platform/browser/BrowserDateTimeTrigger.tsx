import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useActiveColorScheme } from "@/theme/useColors";

import type { DateTimeTriggerProps } from "../PlatformServices";

/** A transparent input covers the field, so the browser's picker and keyboard entry both work. */
export function BrowserDateTimeTrigger({
  mode,
  value,
  label,
  onChange,
  children,
}: DateTimeTriggerProps): ReactNode {
  // Holds an invalid intermediate value, such as a partially typed year.
  const [typedValue, setTypedValue] = useState<string>();
  const colorScheme = useActiveColorScheme();

  function handleChange(input: HTMLInputElement): void {
    setTypedValue(input.validity.valid ? undefined : input.value);
    if (input.validity.valid) onChange(input.value);
  }

  return (
    <View className="rounded-input outline-2 outline-accent focus-within:outline">
      {children}
      <input
        required
        type={mode}
        aria-label={label}
        min={mode === "date" ? "1900-01-01" : undefined}
        max={mode === "date" ? "2199-12-31" : undefined}
        value={typedValue ?? value}
        style={{
          position: "absolute",
          inset: 0,
          width: "100%",
          height: "100%",
          opacity: 0,
          cursor: "pointer",
          colorScheme,
        }}
        onBlur={() => setTypedValue(undefined)}
        onChange={(event) => handleChange(event.currentTarget)}
        onClick={(event) => event.currentTarget.showPicker()}
      />
    </View>
  );
}
