import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { MainActivity } from "@/stores/useMainActivity";
import { useFontScale } from "@/theme/fontScale";

import type { HomeTrade } from "./useHomeTrades";

const MIN_WIDTH_PER_TRADE_FOR_COUNTS = 180;

interface TradeSwitchProps {
  trades: readonly HomeTrade[];
  value: MainActivity;
  onChange: (name: MainActivity) => void;
}

export function TradeSwitch({ trades, ...choiceProps }: TradeSwitchProps): ReactNode {
  const { hasDetailPane } = useBreakpoints();
  const widthPerTrade = useWindowDimensions().width / useFontScale() / trades.length;
  const options = trades.map(({ name, label, count }) => ({
    value: name,
    label: joinDetails(label, widthPerTrade >= MIN_WIDTH_PER_TRADE_FOR_COUNTS && count),
  }));

  return (
    <View className={hasDetailPane ? "" : "px-5 pb-2.5"}>
      <SegmentedControl
        label={t("home.tradeSwitch")}
        options={options}
        isCompact={hasDetailPane}
        {...choiceProps}
      />
    </View>
  );
}
