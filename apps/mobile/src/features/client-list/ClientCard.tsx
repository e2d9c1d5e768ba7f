import { formatClientName } from "@faunaday/shared/formatters/names";
import { listClientAnimals } from "@faunaday/shared/selectors/animals";
import type { ClientRead } from "@faunaday/shared/types/api";
import { memo, type ReactNode } from "react";

import { SpeciesArtwork } from "@/components/icons/SpeciesArtwork";
import { Badge, BadgeRow } from "@/components/ui/Badge";
import { ListCard } from "@/components/ui/Card";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { ListItem } from "@/components/ui/ListItem";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useCacheSelector, useHasUnsentChanges } from "@/stores/records";

export const ClientCard = memo(function ClientCard({
  client,
  onPress,
}: {
  client: ClientRead;
  onPress: (clientId: string) => void;
}): ReactNode {
  const animals = useCacheSelector((cache) => listClientAnimals(cache, client.id));
  const hasUnsentChanges = useHasUnsentChanges(client.id);
  const name = formatClientName(client);

  return (
    <ListCard>
      <ListItem
        title={name}
        subtitle={client.phone ?? client.email}
        leading={<InitialsAvatar name={name} />}
        onPress={() => onPress(client.id)}
      >
        {(animals.length > 0 || hasUnsentChanges) && (
          <BadgeRow>
            {animals.map((animal) => (
              <Badge
                key={animal.id}
                label={animal.name}
                leading={<SpeciesArtwork species={animal.species} size={16} />}
              />
            ))}
            <UnsentMarker recordId={client.id} />
          </BadgeRow>
        )}
      </ListItem>
    </ListCard>
  );
});
