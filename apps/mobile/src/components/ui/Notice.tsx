import type { LucideIcon } from "lucide-react-native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { useFontScale } from "@/theme/fontScale";
import { TONES, type Tone } from "@/theme/tones";
import { useColors } from "@/theme/useColors";

import { Icon } from "./Icon";
import { Text } from "./Text";

const MIN_TEXT_WIDTH = 125;

interface NoticeProps extends PropsWithChildren {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Rendered beside the text. It wraps at a large font scale. */
  trailing?: ReactNode;
}

export function Notice({
  title,
  message,
  tone = "warning",
  icon = TriangleAlert,
  trailing,
  children,
}: NoticeProps): ReactNode {
  const { background, foreground } = TONES[tone];
  const fontScale = useFontScale();
  return (
    <View
      role="status"
      aria-live="polite"
      className="gap-2 rounded-input px-3.5 py-2.5"
      style={{ backgroundColor: useColors()[background] }}
    >
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View
          className="shrink grow flex-row gap-2"
          style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}
        >
          <Icon icon={icon} color={foreground} size={17 * fontScale} />
          <View className="flex-1 gap-0.5">
            <Text variant="smallTitle" color={foreground}>
              {title}
            </Text>
            {message ? (
              <Text variant="secondary" color={foreground}>
                {message}
              </Text>
            ) : null}
          </View>
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}
