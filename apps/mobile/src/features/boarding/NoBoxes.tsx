import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { useAccess } from "@/stores/access";

function openBoxSeries(): void {
  router.push("/settings/boxes/series");
}

function getMessage(isManager: boolean): string {
  return t(isManager ? "boarding.boxes.emptyMessage" : "boarding.boxes.emptyOperatorMessage");
}

export function NoBoxesState(): ReactNode {
  const isManager = useAccess().manager;
  return (
    <EmptyState
      artwork="dog"
      title={t("boarding.boxes.emptyTitle")}
      message={getMessage(isManager)}
      action={
        isManager
          ? { label: t("boarding.series.title"), icon: Plus, onPress: openBoxSeries }
          : undefined
      }
    />
  );
}

/** The compact form of NoBoxesState, for a screen that has other content. */
export function NoBoxesCard(): ReactNode {
  const isManager = useAccess().manager;
  return (
    <ListCard>
      <ListItem
        title={t(isManager ? "boarding.series.title" : "boarding.boxes.emptyTitle")}
        subtitle={getMessage(isManager)}
        leading={<IconBadge icon={LayoutGrid} tone="boarding" />}
        onPress={isManager ? openBoxSeries : undefined}
      />
    </ListCard>
  );
}
