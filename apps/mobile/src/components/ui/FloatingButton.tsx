import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { FAB } from "react-native-paper";

import { shadow } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import { acceptPress } from "./doubleTap";
import { Icon } from "./Icon";

/** The bottom padding that lets content scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

function PlusIcon(): ReactNode {
  return <Icon icon={Plus} color="onPrimary" size={24} />;
}

export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <View className="absolute bottom-4 right-5 rounded-2xl" style={{ boxShadow: shadow.floating }}>
      <FAB
        mode="flat"
        animated={false}
        icon={PlusIcon}
        accessibilityLabel={label}
        style={{ backgroundColor: useColors().primary }}
        onPress={(event) => {
          if (acceptPress(event)) onPress();
        }}
      />
    </View>
  );
}
