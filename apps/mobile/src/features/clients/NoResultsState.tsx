import { t } from "@faunaday/shared/i18n/translate";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";

interface NoResultsStateProps {
  query: string;
  addLabel: string;
  onAdd: () => void;
}

export function NoResultsState({ query, addLabel, onAdd }: NoResultsStateProps): ReactNode {
  return (
    <EmptyState
      artwork="rabbit"
      title={t("clients.noResults.title")}
      message={t("clients.noResults.message", { query: query.trim() })}
      action={{ label: addLabel, icon: Plus, onPress: onAdd }}
    />
  );
}
