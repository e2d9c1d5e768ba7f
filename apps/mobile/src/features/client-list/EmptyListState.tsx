import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { NoResultsState } from "@/features/clients/NoResultsState";
import { useAccess } from "@/stores/access";

import type { ListCriteria } from "./listedRecords";

interface EmptyListStateProps extends ListCriteria {
  onAdd: () => void;
  onClearFilter: () => void;
}

export function EmptyListState({
  listKind,
  filter,
  query,
  onAdd,
  onClearFilter,
}: EmptyListStateProps): ReactNode {
  const access = useAccess();
  const addLabel = t(`${listKind}.add`);

  if (filter !== "all") {
    const filterName = t(`clientList.filters.${filter}`);
    return (
      <EmptyState
        title={query ? t("clients.noResults.title") : t(`clientList.empty.${filter}.title`)}
        message={
          query
            ? t("clientList.noMatch", { filter: filterName, query })
            : t(`clientList.empty.${filter}.message`)
        }
        action={{ label: t("clientList.showAll"), onPress: onClearFilter }}
      />
    );
  }
  if (query) return <NoResultsState query={query} addLabel={addLabel} onAdd={onAdd} />;
  return (
    <EmptyState
      artwork={listKind === "clients" ? "dog" : "cat"}
      title={t(`${listKind}.empty.title`)}
      message={t(`${listKind}.empty.message`)}
      action={{ label: addLabel, icon: Plus, onPress: onAdd }}
    >
      {access.manager && (
        <Button
          label={t("clients.import")}
          icon={FileUp}
          variant="secondary"
          onPress={() => router.push("/settings/import")}
        />
      )}
    </EmptyState>
  );
}
