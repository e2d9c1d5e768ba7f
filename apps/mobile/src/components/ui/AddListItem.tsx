import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { IconBadge } from "./IconBadge";
import { ListItem, type ListItemProps } from "./ListItem";

interface AddListItemProps extends Pick<ListItemProps, "title" | "subtitle"> {
  onPress: () => void;
  /** The size of the other rows' leading tiles, so that the titles align. */
  iconSize?: number;
}

/** The last row of a ListCard, which adds another row. */
export function AddListItem({ iconSize, ...itemProps }: AddListItemProps): ReactNode {
  return (
    <ListItem
      titleColor="accentText"
      leading={<IconBadge icon={Plus} size={iconSize} />}
      trailing={null}
      {...itemProps}
    />
  );
}
