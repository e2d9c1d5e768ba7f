import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { Badge, BadgeRow } from "@/components/ui/Badge";
import { ListItem, type ListItemProps } from "@/components/ui/ListItem";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useHasUnsentChanges, useRecord } from "@/stores/records";

import { formatBreed } from "./animalOptions";

export function AnimalListItem({
  animal,
  ...itemProps
}: { animal: AnimalRead } & Partial<ListItemProps>): ReactNode {
  const client = useRecord("clients", animal.clientId);
  const hasUnsentChanges = useHasUnsentChanges(animal.id);
  const alertText = animal.deceasedOn ? null : animal.alertText;

  return (
    <ListItem
      title={animal.name}
      subtitle={joinDetails(formatClientName(client), formatBreed(animal))}
      leading={<AnimalAvatar animal={animal} />}
      {...itemProps}
    >
      {alertText || animal.deceasedOn || hasUnsentChanges ? (
        <BadgeRow>
          {alertText ? <Badge tone="danger" icon={TriangleAlert} label={alertText} /> : null}
          {animal.deceasedOn ? <Badge label={t("animals.deceased.badge")} /> : null}
          <UnsentMarker recordId={animal.id} />
        </BadgeRow>
      ) : null}
    </ListItem>
  );
}
