import { listLivingClientAnimals } from "@faunaday/shared/domains/records/selectors/animals";
import { searchClients } from "@faunaday/shared/domains/records/selectors/search";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ClientRead } from "@faunaday/shared/types/api";
import { Children, useState, type PropsWithChildren, type ReactNode } from "react";

import { RecordList } from "@/components/layout/RecordList";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { usePaging } from "@/components/layout/usePaging";
import { AddListItem } from "@/components/ui/AddListItem";
import { ListCard } from "@/components/ui/Card";
import { CompactRow } from "@/components/ui/CompactRow";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { Text } from "@/components/ui/Text";
import { useCacheSelector } from "@/stores/records";

import { PinnedSearchInput } from "./PinnedSearchInput";

function ClientOption({ client, onPress }: { client: ClientRead; onPress: () => void }): ReactNode {
  const animals = useCacheSelector((cache) => listLivingClientAnimals(cache, client.id));
  const name = formatClientName(client);
  return (
    <CompactRow
      title={name}
      subtitle={joinDetails(animals.map((animal) => animal.name).join(", "), client.phone)}
      leading={<InitialsAvatar name={name} size="compact" />}
      onPress={onPress}
    />
  );
}

interface ClientPickerScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  excludedClientIds?: readonly (string | null)[];
  onSelect: (client: ClientRead) => void;
  /** Receives the search text, to prefill the new client with. */
  onAddClient?: (query: string) => void;
}

/** children are further choices, shown as rows under "New client". */
export function ClientPickerScreen({
  title,
  subtitle,
  excludedClientIds = [],
  onSelect,
  onAddClient,
  children,
}: ClientPickerScreenProps): ReactNode {
  const [query, setQuery] = useState("");
  const trimmedQuery = query.trim();
  const paging = usePaging(trimmedQuery);
  const clients = useCacheSelector((cache) =>
    searchClients(cache, trimmedQuery, {
      limit: paging.rowLimit + 1,
      isIncluded: ({ id }) => !excludedClientIds.includes(id),
    }),
  );

  return (
    <Screen header={<ScreenHeader title={title} subtitle={subtitle} isForm />} isScrollable={false}>
      <PinnedSearchInput value={query} onChangeText={setQuery} />
      <RecordList
        isOneCard
        records={clients}
        paging={paging}
        header={
          (onAddClient !== undefined || Children.count(children) > 0) && (
            <ListCard>
              {onAddClient && (
                <AddListItem
                  title={t("clients.new")}
                  iconSize={44}
                  onPress={() => onAddClient(query)}
                />
              )}
              {children}
            </ListCard>
          )
        }
        emptyState={
          trimmedQuery !== "" && (
            <Text color="textMuted" className="py-4 text-center">
              {t("clients.noResults.message", { query: trimmedQuery })}
            </Text>
          )
        }
        scrollResetKey={trimmedQuery}
        renderRecord={(client) => <ClientOption client={client} onPress={() => onSelect(client)} />}
      />
    </Screen>
  );
}
