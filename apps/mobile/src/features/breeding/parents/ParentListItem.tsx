import type { ParentRole } from "@faunaday/shared/domains/records/rules/ancestry";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { ListItem } from "@/components/ui/ListItem";

export function ParentListItem({
  role,
  parent,
  onPress,
}: {
  role: ParentRole;
  parent: AnimalRead;
  onPress?: () => void;
}): ReactNode {
  return (
    <ListItem
      title={parent.name}
      subtitle={joinDetails(
        t(`breeding.roles.parent.${role}`),
        parent.coatColor,
        parent.registrationNumber,
      )}
      leading={<AnimalAvatar animal={parent} />}
      onPress={onPress ?? (() => router.push(`/animals/${parent.id}`))}
    />
  );
}
