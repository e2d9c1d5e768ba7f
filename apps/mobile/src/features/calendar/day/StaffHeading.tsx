import { getStaffName, getStaffShortName } from "@faunaday/shared/selectors/staff";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { Text } from "@/components/ui/Text";
import { useCacheSelector } from "@/stores/records";

import { GRID_FONT_SCALE } from "./geometry";

export const StaffHeading = memo(function StaffHeading({
  staffUserId,
  width,
}: {
  staffUserId: string;
  width: number;
}): ReactNode {
  const { fullName, shortName } = useCacheSelector((cache) => ({
    fullName: getStaffName(cache, staffUserId),
    shortName: getStaffShortName(cache, staffUserId),
  }));
  return (
    <View className="flex-row items-center justify-center gap-2 px-2" style={{ width }}>
      <InitialsAvatar name={fullName} size="small" />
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
});
