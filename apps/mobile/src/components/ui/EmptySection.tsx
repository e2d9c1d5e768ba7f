import type { ReactNode } from "react";

import { AddListItem } from "./AddListItem";
import { ListCard } from "./Card";

const ICON_SIZE = 28;

/** Replaces a section that has no rows with one line, which adds the first. */
export function EmptySection({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <ListCard>
      <AddListItem title={label} iconSize={ICON_SIZE} onPress={onPress} />
    </ListCard>
  );
}
