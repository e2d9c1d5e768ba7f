import {
  formatLitterDetails,
  formatLitterName,
} from "@faunaday/shared/domains/breeding/formatters/litters";
import type { LitterSummary } from "@faunaday/shared/domains/breeding/selectors/litters";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { ListItem, type ListItemProps } from "@/components/ui/ListItem";

import { LitterBadges } from "./LitterBadges";
import { openLitter } from "../navigation";

export function LitterListItem({
  summary,
  ...itemProps
}: { summary: LitterSummary } & Pick<ListItemProps, "subtitle" | "action" | "onPress">): ReactNode {
  return (
    <ListItem
      title={formatLitterName(summary)}
      subtitle={formatLitterDetails(summary)}
      leading={<AnimalAvatar animal={summary.dam} />}
      onPress={() => openLitter(summary.id)}
      {...itemProps}
    >
      <LitterBadges summary={summary} />
    </ListItem>
  );
}
