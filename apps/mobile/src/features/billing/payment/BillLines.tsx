import type { BillLine } from "@faunaday/shared/domains/billing/selectors/bill";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";

import { AmountText } from "../AmountText";

export function BillLines({ lines }: { lines: readonly BillLine[] }): ReactNode {
  return (
    <View className="gap-2.5">
      {lines.map(({ id, label, amountMinor }) => (
        <View key={id} className="flex-row items-center gap-3">
          <Text className="flex-1">{label}</Text>
          <AmountText
            amountMinor={amountMinor}
            color={amountMinor < 0 ? "successText" : undefined}
          />
        </View>
      ))}
    </View>
  );
}
