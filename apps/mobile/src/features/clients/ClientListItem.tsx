import { listLivingClientAnimals } from "@faunaday/shared/domains/records/selectors/animals";
import { formatClientName, formatEmail } from "@faunaday/shared/formatters/names";
import type { ClientRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { SpeciesArtwork } from "@/components/icons/SpeciesArtwork";
import { Badge, BadgeRow } from "@/components/ui/Badge";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { ListItem, type ListItemProps } from "@/components/ui/ListItem";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useCacheSelector, useHasUnsentChanges } from "@/stores/records";

const MAX_ANIMAL_BADGE_COUNT = 4;

export function ClientListItem({
  client,
  ...itemProps
}: { client: ClientRead } & Partial<ListItemProps>): ReactNode {
  const animals = useCacheSelector((cache) => listLivingClientAnimals(cache, client.id));
  const hasUnsentChanges = useHasUnsentChanges(client.id);
  const name = formatClientName(client);
  const hiddenAnimalCount = animals.length - MAX_ANIMAL_BADGE_COUNT;

  return (
    <ListItem
      title={name}
      subtitle={client.phone ?? formatEmail(client.email ?? "")}
      leading={<InitialsAvatar name={name} />}
      {...itemProps}
    >
      {(animals.length > 0 || hasUnsentChanges) && (
        <BadgeRow>
          {animals.slice(0, MAX_ANIMAL_BADGE_COUNT).map((animal) => (
            <Badge
              key={animal.id}
              label={animal.name}
              leading={<SpeciesArtwork species={animal.species} size={16} />}
            />
          ))}
          {hiddenAnimalCount > 0 && <Badge label={`+${hiddenAnimalCount}`} />}
          {hasUnsentChanges && <UnsentMarker recordId={client.id} />}
        </BadgeRow>
      )}
    </ListItem>
  );
}
