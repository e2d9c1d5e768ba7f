import { t } from "@faunaday/shared/i18n/translate";
import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

import { useDestinations } from "./destinations";
import { ScreenVisibility } from "./ScreenVisibility";

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  function pressTab(routeName: string): void {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    // useScrollToTop listens for this event.
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(routeName, undefined, { merge: true });
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface px-2"
      style={{ paddingBottom: insets.bottom }}
    >
      {useDestinations().map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            className="flex-1 items-center gap-0.5 pb-2.5 pt-2 active:opacity-60"
            onPress={() => pressTab(routeName)}
          >
            <View
              className={`h-[30px] w-14 items-center justify-center overflow-hidden rounded-badge ${isSelected ? "bg-accentSoft" : "bg-surface"}`}
            >
              <Icon icon={icon} color={isSelected ? "accentText" : "textMuted"} size={22} />
            </View>
            <Text
              variant="tab"
              color={isSelected ? "heading" : "textMuted"}
              maxFontSizeMultiplier={1.3}
            >
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

/** The tab bar already clears the home indicator, so the screens above it must not. */
function TabScreenInsets({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const { hasSideRail } = useBreakpoints();
  const screenInsets = hasSideRail ? insets : { ...insets, bottom: 0 };
  return <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>;
}

export function AppTabs(): ReactNode {
  const { hasSideRail } = useBreakpoints();
  return (
    <Tabs
      tabBar={(props) => !hasSideRail && <TabBar {...props} />}
      screenLayout={({ children }) => (
        <ScreenVisibility>
          <TabScreenInsets>{children}</TabScreenInsets>
        </ScreenVisibility>
      )}
      // With freezeOnBlur, a tab that is left again before react-native-screens has run its
      // unfreeze timer freezes while it is still visible, and covers the selected tab.
      screenOptions={{ headerShown: false, freezeOnBlur: false }}
    />
  );
}
