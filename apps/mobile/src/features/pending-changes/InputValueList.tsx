import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { View } from "react-native";

import { copyText } from "@/components/ui/copyText";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";

import type { InputValue } from "./inputValues";

export function InputValueList({ values }: { values: readonly InputValue[] }): ReactNode {
  if (values.length === 0) return null;
  const plainText = values.map(({ label, text }) => `${label}: ${text}`).join("\n");
  return (
    <View className="gap-2 rounded-input border border-border px-3.5 py-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" className="shrink">
          {t("changes.typedTitle")}
        </Text>
        <TextButton label={t("common.copy")} onPress={() => copyText(plainText)} />
      </View>
      {values.map(({ label, text, isParagraph }, index) => (
        <View key={index} className={isParagraph ? "gap-0.5" : "flex-row items-baseline gap-3"}>
          <Text variant="secondary" className={isParagraph ? "" : "w-[30%]"}>
            {label}
          </Text>
          <Text selectable className={isParagraph ? "" : "flex-1"}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
