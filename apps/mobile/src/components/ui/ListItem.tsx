import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "@/theme/tokens";

import { Icon } from "./Icon";
import { StatusChangeHighlight, type StatusRecord } from "./StatusChangeHighlight";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ListItemProps extends PropsWithChildren {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Decoration at the end of the row. A row that can be pressed defaults to a chevron. */
  trailing?: ReactNode;
  /** Rendered as a sibling of the row, so that buttons are never nested. */
  action?: ReactNode;
  /** The row is highlighted briefly when this record's status changes. */
  statusRecord?: StatusRecord;
  onPress?: () => void;
}

/** children appear under the subtitle. */
export function ListItem({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  action,
  statusRecord,
  onPress,
  children,
}: ListItemProps): ReactNode {
  const hasChevron = onPress && trailing === undefined && !action;
  const className = `min-h-14 flex-row items-center gap-3 p-cardPadding ${action ? "flex-1" : ""}`;
  const hoverClassName = onPress ? "web:hover:bg-tint" : "";
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="title" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {hasChevron ? <Icon icon={ChevronRight} color="textMuted" size={18} /> : trailing}
    </>
  );

  const row = onPress ? (
    <Touchable
      className={action ? className : `${className} ${hoverClassName}`}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  ) : (
    <View className={className}>{content}</View>
  );

  const rowWithAction = action ? (
    <View className={`flex-row items-center ${hoverClassName}`}>
      {row}
      <View className="flex-row items-center gap-2 pr-cardPadding">{action}</View>
    </View>
  ) : (
    row
  );

  if (!statusRecord) return rowWithAction;
  return <StatusChangeHighlight record={statusRecord}>{rowWithAction}</StatusChangeHighlight>;
}
