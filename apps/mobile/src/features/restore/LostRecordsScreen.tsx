import {
  formatLostRecords,
  sortLostRecords,
} from "@faunaday/shared/domains/workflows/formatters/lostRecords";
import { t } from "@faunaday/shared/i18n/translate";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import { RecordList } from "@/components/layout/RecordList";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { Shortcut, ShortcutRow } from "@/components/ui/Shortcut";
import { Text } from "@/components/ui/Text";
import { confirmAction, reportOutcome, showSnackbar } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";
import { useActiveOrganisation } from "@/stores/workspace";

import { LostRecordCard } from "./LostRecordCard";
import { RestoreNotice } from "./RestoreNotice";
import { useLostRecords } from "./useLostRecords";

export function LostRecordsScreen(): ReactNode {
  const { services } = useRuntime();
  const { workspace, location } = useActiveOrganisation();
  const lostRecords = useLostRecords();
  const rows = sortLostRecords(lostRecords).map((entry) => ({ ...entry, id: entry.record.id }));
  const context = {
    cache: workspace.cache,
    lostRecordsById: new Map(rows.map(({ id, record }) => [id, record])),
    timezone: location.timezone,
  };

  function copyList(): void {
    void reportOutcome(setStringAsync(formatLostRecords(context, rows)), t("common.copied"));
  }

  async function shareList(): Promise<void> {
    if ((await services.shareText(formatLostRecords(context, rows))) === "copied")
      showSnackbar(t("common.copied"));
  }

  async function dismissList(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("restore.dismissTitle"),
      message: t("restore.dismissMessage"),
      confirmLabel: t("restore.dismiss"),
      isDestructive: true,
    });
    if (isConfirmed) await workspace.lostRecordStore.dismissRecords();
  }

  const header = (
    <>
      <RestoreNotice lostRecords={lostRecords} />
      <ShortcutRow>
        <Shortcut label={t("common.copy")} icon={Copy} onPress={copyList} />
        <Shortcut
          label={t("common.share")}
          icon={Share2}
          onPress={() => reportOutcome(shareList())}
        />
        <Shortcut
          label={t("common.dismiss")}
          icon={X}
          onPress={() => reportOutcome(dismissList())}
        />
      </ShortcutRow>
      <Text variant="secondary">{t("restore.instructions")}</Text>
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t("restore.title")} />} isScrollable={false}>
      <RecordList
        records={rows}
        header={rows.length > 0 ? header : undefined}
        renderRecord={(entry) => <LostRecordCard entry={entry} context={context} />}
        emptyState={
          <EmptyState title={t("restore.emptyTitle")} message={t("restore.emptyMessage")} />
        }
      />
    </Screen>
  );
}
