import { t } from "@faunaday/shared/i18n/translate";
import { searchClients } from "@faunaday/shared/selectors/search";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { RecordList } from "@/components/layout/RecordList";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/ScreenHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { SearchInput } from "@/components/ui/SearchInput";
import { useCacheSelector } from "@/stores/records";
import { contentWidth } from "@/theme/tokens";

import { ClientCard } from "./ClientCard";

export function ClientListScreen({
  onOpenClient,
}: {
  onOpenClient: (clientId: string) => void;
}): ReactNode {
  const [query, setQuery] = useState("");
  const clients = useCacheSelector((cache) => searchClients(cache, query));
  const isSearching = query.trim() !== "";

  function addClient(): void {
    router.push({
      pathname: "/clients/new",
      params: clients.length === 0 && isSearching ? { query } : {},
    });
  }

  const emptyState = (
    <EmptyState
      artwork={isSearching ? "rabbit" : "dog"}
      title={t(isSearching ? "clients.noResults.title" : "clients.empty.title")}
      message={t(isSearching ? "clients.noResults.message" : "clients.empty.message", {
        query: query.trim(),
      })}
      action={{ label: t("clients.add"), icon: Plus, onPress: addClient }}
    />
  );

  return (
    <Screen
      header={<TabHeader title={t("common.tabs.clients")} />}
      floatingButton={
        clients.length > 0 && <FloatingButton label={t("clients.add")} onPress={addClient} />
      }
      isScrollable={false}
    >
      <View className="w-full self-center px-5 pt-4" style={{ maxWidth: contentWidth.page }}>
        <SearchInput
          placeholder={t("clients.searchPlaceholder")}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <RecordList
        records={clients}
        emptyState={emptyState}
        renderRecord={(client) => <ClientCard client={client} onPress={onOpenClient} />}
      />
    </Screen>
  );
}
