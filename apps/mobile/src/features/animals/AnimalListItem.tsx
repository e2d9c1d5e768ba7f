import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import type { AnimalRead } from "@faunaday/shared/types/api";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Badge, BadgeRow } from "@/components/ui/Badge";
import { ListItem, type ListItemProps } from "@/components/ui/ListItem";
import { useRecord } from "@/stores/records";

import { formatBreed } from "./animalOptions";

export function AnimalListItem({
  animal,
  ...itemProps
}: { animal: AnimalRead } & Partial<ListItemProps>): ReactNode {
  const client = useRecord("clients", animal.clientId);
  return (
    <ListItem
      title={animal.name}
      subtitle={joinDetails(formatClientName(client), formatBreed(animal))}
      leading={<AnimalAvatar animal={animal} />}
      {...itemProps}
    >
      {animal.alertText ? (
        <BadgeRow>
          <Badge tone="danger" icon={TriangleAlert} label={animal.alertText} />
        </BadgeRow>
      ) : null}
    </ListItem>
  );
}
