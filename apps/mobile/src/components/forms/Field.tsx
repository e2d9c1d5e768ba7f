import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../ui/Text";

interface FieldProps extends PropsWithChildren {
  label: string;
  error?: string;
  hint?: string;
  className?: string;
}

export function FieldError({ message }: { message?: string }): ReactNode {
  return message ? (
    <Text role="alert" variant="label" color="dangerText">
      {message}
    </Text>
  ) : null;
}

export function Field({ label, error, hint, className = "", children }: FieldProps): ReactNode {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="meta">{hint}</Text> : null}
    </View>
  );
}
