import { searchClients } from "@faunaday/shared/domains/records/selectors/search";
import { t } from "@faunaday/shared/i18n/translate";
import type { ClientRead } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";

import { AddListItem } from "@/components/ui/AddListItem";
import { ListCard } from "@/components/ui/Card";
import { SearchInput } from "@/components/ui/SearchInput";
import { Text } from "@/components/ui/Text";
import { ClientListItem } from "@/features/clients/ClientListItem";
import { useCacheSelector } from "@/stores/records";

const MAX_RESULT_COUNT = 4;

interface BuyerSearchProps {
  /** Listed instead of all clients while the query is empty. */
  suggestedClients?: readonly ClientRead[];
  onSelect: (clientId: string) => void;
  onAdd: (query: string) => void;
}

export function BuyerSearch({ suggestedClients, onSelect, onAdd }: BuyerSearchProps): ReactNode {
  const [query, setQuery] = useState("");
  const clients = useCacheSelector((cache) =>
    query.trim() === "" && suggestedClients?.length
      ? suggestedClients
      : searchClients(cache, query, { limit: MAX_RESULT_COUNT + 1 }),
  );

  return (
    <>
      <SearchInput
        placeholder={t("breeding.buyer.searchPlaceholder")}
        value={query}
        onChangeText={setQuery}
      />
      <ListCard>
        {clients.slice(0, MAX_RESULT_COUNT).map((client) => (
          <ClientListItem
            key={client.id}
            client={client}
            trailing={null}
            onPress={() => onSelect(client.id)}
          />
        ))}
        {clients.length > MAX_RESULT_COUNT && (
          <Text variant="secondary" className="p-cardPadding text-center">
            {t("breeding.moreResults")}
          </Text>
        )}
        {clients.length === 0 && (
          <AddListItem
            title={t("breeding.buyer.add")}
            subtitle={query.trim() && t("clients.noResults.message", { query: query.trim() })}
            iconSize={44}
            onPress={() => onAdd(query)}
          />
        )}
      </ListCard>
    </>
  );
}
