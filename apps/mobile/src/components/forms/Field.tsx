import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { useErrorViewRef } from "../layout/errorScroll";
import { Text } from "../ui/Text";

interface FieldProps extends PropsWithChildren {
  label: string;
  error?: string;
  hint?: string;
  className?: string;
}

function ErrorText({ children }: PropsWithChildren): ReactNode {
  const viewRef = useErrorViewRef();
  return (
    <Text ref={viewRef} role="alert" variant="label" color="dangerText">
      {children}
    </Text>
  );
}

export function FieldError({ message }: { message?: string }): ReactNode {
  return message ? <ErrorText>{message}</ErrorText> : null;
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
