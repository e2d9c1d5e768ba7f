import type { DuplicateClient } from "@faunaday/shared/domains/records/selectors/duplicates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";

import { ClientListItem } from "./ClientListItem";
import { pushRecordScreen } from "./recordNavigation";

const MAX_DUPLICATE_COUNT = 3;

function openClient(clientId: string): void {
  pushRecordScreen({ clientId });
}

export function DuplicateClientNotice({
  duplicates,
  onSelect = openClient,
}: {
  duplicates: readonly DuplicateClient[];
  onSelect?: (clientId: string) => void;
}): ReactNode {
  return (
    <Notice title={t("clients.duplicates.title")}>
      <ListCard>
        {duplicates.slice(0, MAX_DUPLICATE_COUNT).map(({ client, reason }) => (
          <ClientListItem
            key={client.id}
            client={client}
            subtitle={joinDetails(t(`clients.duplicates.reasons.${reason}`), client.phone)}
            onPress={() => onSelect(client.id)}
          />
        ))}
      </ListCard>
    </Notice>
  );
}
