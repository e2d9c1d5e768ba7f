import { t } from "@faunaday/shared/i18n/translate";
import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import { use, useImperativeHandle, type PropsWithChildren, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

import { useDestinations } from "./destinations";
import { ScreenVisibility } from "./ScreenVisibility";
import { TabBarContext } from "./TabBarContext";

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { hasSideRail } = useBreakpoints();
  const destinations = useDestinations();

  function emitTabPress(routeName: string): void {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    // useScrollToTop listens for this event.
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
  }

  function pressTab(routeName: string): void {
    emitTabPress(routeName);
    navigation.navigate(routeName, undefined, { merge: true });
  }

  useImperativeHandle(use(TabBarContext), () => ({ emitTabPress }));
  if (hasSideRail) return null;

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface px-2"
      style={{ paddingBottom: insets.bottom }}
    >
      {destinations.map(({ routeName, labelKey, icon }) => {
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

/** Sets the bottom inset to 0 while TabBar is visible, because TabBar applies that inset. */
function TabScreenInsets({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const { hasSideRail } = useBreakpoints();
  const screenInsets = hasSideRail ? insets : { ...insets, bottom: 0 };
  return <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>;
}

export function AppTabs(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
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
