import { listDuplicateClients } from "@faunaday/shared/domains/records/selectors/duplicates";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ClientRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { ClientListItem } from "@/features/clients/ClientListItem";
import { ClientPickerScreen } from "@/features/clients/ClientPickerScreen";
import { useCacheSelector } from "@/stores/records";

const MAX_SUGGESTION_COUNT = 3;

function selectTarget({ id }: ClientRead): void {
  router.setParams({ intoId: id });
}

export function ClientTargetPicker({ source }: { source: ClientRead }): ReactNode {
  const duplicates = useCacheSelector((cache) =>
    listDuplicateClients(cache, source).slice(0, MAX_SUGGESTION_COUNT),
  );
  return (
    <ClientPickerScreen
      title={t("merging.action")}
      subtitle={t("merging.source", { name: formatClientName(source) })}
      excludedClientIds={[source.id, ...duplicates.map(({ client }) => client.id)]}
      onSelect={selectTarget}
    >
      {duplicates.map(({ client, reason }) => (
        <ClientListItem
          key={client.id}
          client={client}
          trailing={<Badge tone="warning" label={t(`clients.duplicates.reasons.${reason}`)} />}
          onPress={() => selectTarget(client)}
        />
      ))}
    </ClientPickerScreen>
  );
}
