import { searchClients } from "@faunaday/shared/domains/records/selectors/search";
import { t } from "@faunaday/shared/i18n/translate";
import type { ClientRead } from "@faunaday/shared/types/api";
import { Children, useState, type PropsWithChildren, type ReactNode } from "react";

import { RecordList } from "@/components/layout/RecordList";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { usePaging } from "@/components/layout/usePaging";
import { AddListItem } from "@/components/ui/AddListItem";
import { ListCard } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useCacheSelector } from "@/stores/records";

import { ClientListItem } from "./ClientListItem";
import { PinnedSearchInput } from "./PinnedSearchInput";

interface ClientPickerScreenProps extends PropsWithChildren {
  title: string;
  excludedClientIds?: readonly (string | null)[];
  onSelect: (client: ClientRead) => void;
  /** Receives the search text, to prefill the new client with. */
  onAddClient?: (query: string) => void;
}

/** children are further choices, shown as rows under "New client". */
export function ClientPickerScreen({
  title,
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
    <Screen header={<ScreenHeader title={title} isForm />} isScrollable={false}>
      <PinnedSearchInput value={query} onChangeText={setQuery} />
      <RecordList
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
        renderRecord={(client) => (
          <ListCard>
            <ClientListItem client={client} trailing={null} onPress={() => onSelect(client)} />
          </ListCard>
        )}
      />
    </Screen>
  );
}
