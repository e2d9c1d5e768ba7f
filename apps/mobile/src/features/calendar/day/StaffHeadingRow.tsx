import { getStaffName, getStaffShortName } from "@faunaday/shared/domains/identity/selectors/staff";
import { t } from "@faunaday/shared/i18n/translate";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactNode, RefObject } from "react";
import { ScrollView, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { Text } from "@/components/ui/Text";
import { useCacheSelector } from "@/stores/records";

import { GRID_FONT_SCALE, GUTTER_WIDTH } from "./geometry";

const MIN_WIDTH_WITH_AVATAR = 148;

function StaffHeading({ staffUserId, width }: { staffUserId: string; width: number }): ReactNode {
  const { fullName, shortName } = useCacheSelector((cache) => ({
    fullName: getStaffName(cache, staffUserId),
    shortName: getStaffShortName(cache, staffUserId),
  }));
  return (
    <View className="flex-row items-center justify-center gap-2 px-2" style={{ width }}>
      {width >= MIN_WIDTH_WITH_AVATAR && <InitialsAvatar name={fullName} size="small" />}
      <Text
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={GRID_FONT_SCALE}
        className="shrink"
      >
        {shortName}
      </Text>
    </View>
  );
}

interface StaffHeadingRowProps {
  /** The grid scrolls the row together with its columns. */
  scrollViewRef: RefObject<ScrollView | null>;
  staffUserIds: readonly string[];
  columnWidth: number;
  onAddTimeOff: () => void;
}

export function StaffHeadingRow({
  scrollViewRef,
  staffUserIds,
  columnWidth,
  onAddTimeOff,
}: StaffHeadingRowProps): ReactNode {
  return (
    <View className="flex-row border-b border-border">
      <View className="items-center" style={{ width: GUTTER_WIDTH }}>
        <IconButton icon={CalendarOff} label={t("timeOff.add")} onPress={onAddTimeOff} />
      </View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        scrollEnabled={false}
        showsHorizontalScrollIndicator={false}
      >
        {staffUserIds.map((staffUserId) => (
          <StaffHeading key={staffUserId} staffUserId={staffUserId} width={columnWidth} />
        ))}
      </ScrollView>
    </View>
  );
}
