import type { LedgerEntry } from "@faunaday/shared/domains/billing/rules/ledger";
import { listClientEntries } from "@faunaday/shared/domains/billing/selectors/balances";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { ColumnListScreen } from "@/components/layout/ColumnListScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { createCardRows } from "@/components/ui/CardRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import { useClientHistory } from "@/stores/history";
import { useCacheSelector, useRecord } from "@/stores/records";

import { BalanceCard } from "./BalanceCard";
import { EntryMenu } from "./EntryMenu";
import { EntryRow } from "./EntryRow";
import { useSheet } from "../useSheet";

export function ClientLedgerScreen({ clientId }: { clientId: string }): ReactNode {
  const client = useRecord("clients", clientId);
  const historyStatus = useClientHistory(clientId);
  const entries = useCacheSelector((cache) => listClientEntries(cache, clientId));
  const entryMenu = useSheet<LedgerEntry>();
  if (!client) return <NotFoundScreen />;

  const items = [
    <BalanceCard key="balance" client={client} />,
    ...createCardRows("entries", entries, (entry) => (
      <EntryRow entry={entry} onPress={entryMenu.openSheet} />
    )),
    <HistoryNotice key="history" status={historyStatus} />,
    entries.length === 0 && historyStatus === "complete" && (
      <EmptyState
        key="empty"
        title={t("billing.ledger.emptyTitle")}
        message={t("billing.ledger.emptyMessage")}
      />
    ),
  ];

  return (
    <>
      <ColumnListScreen
        header={<ScreenHeader title={t("billing.title")} subtitle={formatClientName(client)} />}
        columns={[items]}
      />
      {entryMenu.subject && <EntryMenu {...entryMenu.props} entry={entryMenu.subject} />}
    </>
  );
}
