import { listOnSiteStays } from "@faunaday/shared/domains/boarding/selectors/onSite";
import { t } from "@faunaday/shared/i18n/translate";
import FileDown from "lucide-react-native/icons/file-down";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { RecordList } from "@/components/layout/RecordList";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useSyncedDownload } from "@/features/sync-status/useSyncedDownload";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { OnSiteGuestCard } from "./OnSiteGuestCard";

export function OnSiteScreen(): ReactNode {
  const location = useActiveLocation();
  const stays = useCacheSelector((cache) => listOnSiteStays(cache, location.id));
  const isGuest = (id: string): boolean => stays.some(({ animalId }) => animalId === id);
  const { startDownload, isDownloading } = useSyncedDownload({
    stays: ({ checkedInAt }) => checkedInAt !== null,
    boxes: ({ locationId }) => locationId === location.id,
    animals: ({ id }) => isGuest(id),
    healthRecords: ({ animalId }) => isGuest(animalId),
    clients: ({ id }) => stays.some(({ clientId }) => clientId === id),
  });
  const title = t("round.onSite.title");

  const header = (
    <ScreenHeader title={title} subtitle={t("round.onSite.count", { count: stays.length })} />
  );
  const footer = stays.length > 0 && (
    <ActionBar>
      <Button
        label={t("round.onSite.share")}
        icon={FileDown}
        className="flex-1"
        isLoading={isDownloading}
        onPress={() =>
          startDownload({ path: `/locations/${location.id}/guests/pdf`, title, format: "pdf" })
        }
      />
    </ActionBar>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <RecordList
        records={stays}
        renderRecord={(stay) => <OnSiteGuestCard stay={stay} />}
        emptyState={
          <EmptyState
            artwork="dog"
            title={t("round.onSite.emptyTitle")}
            message={t("round.onSite.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
