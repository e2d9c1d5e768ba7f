import { t } from "@faunaday/shared/i18n/translate";
import { router, usePathname } from "expo-router";
import { useRef, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SpeciesArtwork } from "@/components/icons/SpeciesArtwork";
import { SIDE_RAIL_WIDTH, useBreakpoints } from "@/components/layout/useBreakpoints";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { OrganisationButton } from "@/features/organisations/OrganisationButton";
import { SyncBadge } from "@/features/sync-status/SyncBadge";

import { isWithinDestination, useDestinations, type Destination } from "./destinations";
import { TabBarContext, type TabBarHandle } from "./TabBarContext";

function SideRail({ onPressTab }: { onPressTab: (routeName: string) => void }): ReactNode {
  const pathname = usePathname();
  const insets = useSafeAreaInsets();

  function openDestination({ routeName, path }: Destination): void {
    onPressTab(routeName);
    if (router.canDismiss()) router.dismissAll();
    router.navigate(path);
  }

  return (
    <View
      role="navigation"
      className="gap-3 border-r border-border bg-surface px-3.5"
      style={{
        width: SIDE_RAIL_WIDTH,
        paddingTop: insets.top + 22,
        paddingBottom: insets.bottom + 8,
      }}
    >
      <View className="flex-row items-center gap-2 px-2">
        <SpeciesArtwork species="other" size={30} />
        <Text variant="tabHeader" maxFontSizeMultiplier={1.3}>
          {t("common.appName")}
        </Text>
      </View>
      <OrganisationButton className="border border-border px-3 py-2" />
      <View role="tablist" className="flex-1 gap-0.5">
        {useDestinations().map((destination) => {
          const isSelected = isWithinDestination(pathname, destination);
          const color = isSelected ? "accentText" : "text";
          return (
            <Touchable
              key={destination.path}
              role="tab"
              aria-selected={isSelected}
              className={`min-h-[46px] flex-row items-center gap-3 rounded-input px-3 web:hover:bg-tint ${isSelected ? "bg-accentSoft" : "bg-surface"}`}
              onPress={() => openDestination(destination)}
            >
              <Icon icon={destination.icon} color={color} />
              <Text variant="title" color={color}>
                {t(destination.labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View className="items-start">
        <SyncBadge />
      </View>
    </View>
  );
}

export function SideRailLayout({ children }: PropsWithChildren): ReactNode {
  const { hasSideRail } = useBreakpoints();
  const isViewerOpen = usePathname().startsWith("/media/");
  const tabBarRef = useRef<TabBarHandle>(null);
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 flex-row bg-surface"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {hasSideRail && !isViewerOpen && (
        <SideRail onPressTab={(routeName) => tabBarRef.current?.emitTabPress(routeName)} />
      )}
      <View className="flex-1">
        <TabBarContext value={tabBarRef}>{children}</TabBarContext>
      </View>
    </View>
  );
}
