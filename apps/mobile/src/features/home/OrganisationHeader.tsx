import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import Search from "lucide-react-native/icons/search";
import type { PropsWithChildren, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { BusinessIcon } from "@/features/organisations/BusinessIcon";
import { OrganisationButton } from "@/features/organisations/OrganisationButton";
import { SyncBadge } from "@/features/sync-status/SyncBadge";
import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { useRecords } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";
import { MAX_HEADER_FONT_SCALE, useFontScale } from "@/theme/fontScale";

/** The icon is hidden in a narrow window, or beside a long business name. */
const MIN_WIDTH_FOR_ICON = 380;
const MAX_NAME_LENGTH_WITH_ICON = 16;

/** children follow the date on a window with a side rail. */
export function OrganisationHeader({ children }: PropsWithChildren): ReactNode {
  const { organisation } = useActiveOrganisation();
  const { hasSideRail } = useBreakpoints();
  const today = useToday();
  const hasSeveralLocations = useRecords("locations").length > 1;
  const hasWidthForIcon =
    useWindowDimensions().width / useFontScale() >= MIN_WIDTH_FOR_ICON &&
    organisation.name.length <= MAX_NAME_LENGTH_WITH_ICON;
  const searchButton = useAccess().calendar && (
    <IconButton icon={Search} label={t("common.search")} onPress={() => router.push("/search")} />
  );

  if (hasSideRail)
    return (
      <View className="min-h-[68px] flex-row items-center gap-2.5 px-5 py-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
          <Text variant="tabHeader" role="heading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {formatDate(today, "long")}
          </Text>
          {children}
        </View>
        {searchButton}
      </View>
    );
  return (
    <View
      className={`min-h-[72px] flex-row items-center gap-1 py-1.5 pr-2.5 ${hasWidthForIcon ? "pl-5" : "pl-3"}`}
    >
      {hasWidthForIcon && <BusinessIcon organisation={organisation} />}
      <OrganisationButton
        className="min-w-24 flex-1 px-2"
        subtitle={hasSeveralLocations ? undefined : formatDate(today, "weekdayDayMonth")}
      />
      <SyncBadge />
      {searchButton}
    </View>
  );
}
