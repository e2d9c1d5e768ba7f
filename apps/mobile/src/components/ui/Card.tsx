import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { palettes, shadow } from "@/theme/tokens";
import { useActiveColorScheme } from "@/theme/useColors";

import { Touchable } from "./Touchable";

// Style objects, because toggling NativeWind's shadow classes can crash on a phone.
const CARD_EDGES = {
  light: { boxShadow: shadow.card },
  dark: { borderWidth: 1, borderColor: palettes.dark.border },
};

export function useCardEdge(): ViewStyle {
  return CARD_EDGES[useActiveColorScheme()];
}

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  className?: string;
}

export function Card({ onPress, className = "", children }: CardProps): ReactNode {
  const props = {
    className: `gap-cardGap rounded-card bg-surface p-cardPadding ${className}`,
    style: useCardEdge(),
    children,
  };
  return onPress ? <Touchable {...props} onPress={() => onPress()} /> : <View {...props} />;
}

export function Divider({ className = "" }: { className?: string }): ReactNode {
  return <View className={`h-px bg-border ${className}`} />;
}

/** A card of ListItem rows, with a divider between them. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="overflow-hidden rounded-card bg-surface" style={useCardEdge()}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider className="mx-cardPadding" />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
