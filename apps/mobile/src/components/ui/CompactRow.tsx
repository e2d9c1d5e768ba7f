import type { LucideIcon } from "lucide-react-native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useFontScale } from "@/theme/fontScale";
import type { ColorName } from "@/theme/tokens";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export const COMPACT_AVATAR_SIZE = 36;

/** Above this font scale, the text needs the avatar's width. */
const MAX_FONT_SCALE_WITH_AVATAR = 1.5;
/** A longer warning gets its own line, which also spans the action's width. */
const MAX_INLINE_WARNING_LENGTH = 16;

interface RowMarkProps {
  icon: LucideIcon;
  color: ColorName;
  /** The icon's meaning, for screen readers. */
  label: string;
}

export function RowMark({ icon, color, label }: RowMarkProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon icon={icon} color={color} size={15} />
    </View>
  );
}

function WarningLine({ warning }: { warning: string }): ReactNode {
  return (
    <View className="-mt-1.5 w-full flex-row gap-2.5 px-cardPadding pb-2">
      <View className="items-end pt-0.5" style={{ width: COMPACT_AVATAR_SIZE }}>
        <Icon icon={TriangleAlert} color="dangerText" size={15} />
      </View>
      <Text variant="label" color="dangerText" className="flex-1">
        {warning}
      </Text>
    </View>
  );
}

export interface CompactRowProps {
  title: string;
  /** Muted text after the title, such as the owner's surname. */
  titleSuffix?: string | null;
  /** RowMark icons and small badges after the title. */
  marks?: ReactNode;
  subtitle?: string | null;
  /** A safety warning. The row grows to show all of it. */
  warning?: string | null;
  /** An avatar of COMPACT_AVATAR_SIZE. */
  leading?: ReactNode;
  /** Text or a badge at the end of the row. */
  trailing?: ReactNode;
  /** A CompactButton. Rendered as a sibling of the row, so that buttons are never nested. */
  action?: ReactNode;
  onPress: () => void;
}

/** The two-line row of a long list, for a ListCard or createCardRows. */
export function CompactRow({
  title,
  titleSuffix,
  marks,
  subtitle,
  warning,
  leading,
  trailing,
  action,
  onPress,
}: CompactRowProps): ReactNode {
  const hasWidthForAvatar = useFontScale() <= MAX_FONT_SCALE_WITH_AVATAR;
  const inlineWarning = warning && warning.length <= MAX_INLINE_WARNING_LENGTH ? warning : null;
  return (
    <View className="flex-row flex-wrap items-center web:hover:bg-tint">
      <Touchable
        className={`min-h-[57px] flex-1 flex-row items-center gap-2.5 py-2 pl-cardPadding ${action ? "pr-2" : "pr-cardPadding"}`}
        onPress={() => onPress()}
      >
        {hasWidthForAvatar && leading}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="title" className="shrink">
              {title}
              {titleSuffix ? <Text variant="secondary">{` ${titleSuffix}`}</Text> : null}
            </Text>
            {marks}
            {inlineWarning ? <Icon icon={TriangleAlert} color="dangerText" size={15} /> : null}
          </View>
          {subtitle || inlineWarning ? (
            <Text variant="secondary" numberOfLines={inlineWarning ? undefined : 3}>
              {subtitle && inlineWarning ? `${subtitle} · ` : subtitle}
              {inlineWarning ? (
                <Text variant="label" color="dangerText">
                  {inlineWarning}
                </Text>
              ) : null}
            </Text>
          ) : null}
        </View>
        {trailing}
      </Touchable>
      {action ? (
        <View className="flex-row items-center gap-1.5 pr-cardPadding">{action}</View>
      ) : null}
      {warning && !inlineWarning ? <WarningLine warning={warning} /> : null}
    </View>
  );
}
