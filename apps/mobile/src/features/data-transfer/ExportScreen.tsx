import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Download from "lucide-react-native/icons/download";
import Hourglass from "lucide-react-native/icons/hourglass";
import Images from "lucide-react-native/icons/images";
import Table2 from "lucide-react-native/icons/table-2";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useSyncedDownload } from "@/features/sync-status/useSyncedDownload";
import { useWorkspaceSelector } from "@/stores/records";
import { useActiveOrganisation, useIsOffline } from "@/stores/workspace";

import { TransferIntroduction } from "./TransferIntroduction";
import { TransferLayout } from "./TransferLayout";

export function ExportScreen(): ReactNode {
  const { organisation, location } = useActiveOrganisation();
  const unsentCount = useWorkspaceSelector((workspace) => workspace.countUnsentChanges());
  const isOffline = useIsOffline();
  const download = useSyncedDownload("all");

  function startDownload(): void {
    const date = toLocalDate(Date.now(), location.timezone);
    const title = t("dataTransfer.export.fileTitle", { name: organisation.name, date });
    download.startDownload({ path: "/export", title, format: "zip" });
  }

  function renderNotice(): ReactNode {
    if (download.isDownloading) {
      return (
        <Notice
          tone="accent"
          icon={Hourglass}
          title={t("dataTransfer.export.runningTitle")}
          message={t("dataTransfer.export.runningMessage")}
        />
      );
    }
    if (isOffline)
      return <Notice tone="neutral" icon={WifiOff} title={t("common.needsConnection")} />;
    if (unsentCount > 0)
      return <Notice title={t("dataTransfer.export.unsent", { count: unsentCount })} />;
    return (
      download.hasDownloaded && (
        <Notice tone="success" icon={CircleCheck} title={t("dataTransfer.export.done")} />
      )
    );
  }

  return (
    <TransferLayout
      header={<ScreenHeader title={t("dataTransfer.export.title")} />}
      notice={renderNotice()}
      buttons={
        <Button
          label={t("dataTransfer.export.submit")}
          icon={Download}
          className="flex-1"
          isLoading={download.isDownloading}
          isDisabled={isOffline}
          onPress={startDownload}
        />
      }
    >
      <TransferIntroduction
        direction="export"
        title={t("dataTransfer.export.heading")}
        message={t("dataTransfer.export.message", { name: organisation.name })}
      />
      <ListCard>
        <ListItem
          leading={<IconBadge icon={Table2} />}
          title={t("dataTransfer.export.recordsTitle")}
          subtitle={t("dataTransfer.export.recordsMessage")}
        />
        <ListItem
          leading={<IconBadge icon={Images} />}
          title={t("dataTransfer.export.mediaTitle")}
          subtitle={t("dataTransfer.export.mediaMessage")}
        />
        <ListItem
          leading={<IconBadge icon={ArrowRightLeft} />}
          title={t("dataTransfer.export.portableTitle")}
          subtitle={t("dataTransfer.export.portableMessage")}
        />
      </ListCard>
      <Text variant="secondary" className="text-center">
        {t("dataTransfer.export.privacy")}
      </Text>
    </TransferLayout>
  );
}
