import { formatLitterName, formatParentNames } from "@faunaday/shared/formatters/litters";
import type { LitterSummary } from "@faunaday/shared/selectors/litters";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { ListItem } from "@/components/ui/ListItem";

import { LitterBadges } from "./LitterBadges";

export function LitterListItem({
  summary,
  action,
}: {
  summary: LitterSummary;
  action?: ReactNode;
}): ReactNode {
  return (
    <ListItem
      title={formatLitterName(summary)}
      subtitle={summary.litter.name ? formatParentNames(summary) : undefined}
      leading={<AnimalAvatar animal={summary.dam} />}
      action={action}
      onPress={() => router.push(`/litters/${summary.id}`)}
    >
      <LitterBadges summary={summary} />
    </ListItem>
  );
}
