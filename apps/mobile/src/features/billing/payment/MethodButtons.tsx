import { t } from "@faunaday/shared/i18n/translate";
import type { PaymentMethod } from "@faunaday/shared/types/api";
import { createEnumLookup } from "@faunaday/shared/types/enums";
import type { LucideIcon } from "lucide-react-native";
import Banknote from "lucide-react-native/icons/banknote";
import CreditCard from "lucide-react-native/icons/credit-card";
import Landmark from "lucide-react-native/icons/landmark";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_HEADER_FONT_SCALE } from "@/theme/fontScale";

const OFFERED_METHODS = ["card", "cash", "transfer"] as const;

export const getMethodIcon = createEnumLookup<PaymentMethod, LucideIcon>(
  { card: CreditCard, cash: Banknote, transfer: Landmark, other: Wallet },
  Wallet,
);

export function MethodButtons({
  onPress,
}: {
  onPress: (method: PaymentMethod) => void;
}): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      {OFFERED_METHODS.map((method) => (
        <Touchable
          key={method}
          className="min-h-[68px] flex-1 items-center justify-center gap-0.5 rounded-card bg-primary p-1"
          onPress={() => onPress(method)}
        >
          <Icon icon={getMethodIcon(method)} color="onPrimary" size={21} />
          <Text
            variant="smallTitle"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {t(`billing.methods.${method}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
