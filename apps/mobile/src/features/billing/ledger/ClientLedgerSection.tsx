import type { LedgerEntry } from "@faunaday/shared/domains/billing/rules/ledger";
import { listClientEntries } from "@faunaday/shared/domains/billing/selectors/balances";
import { t } from "@faunaday/shared/i18n/translate";
import type { ClientRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { createSeeAllAction } from "@/components/ui/PreviewSection";
import { Section } from "@/components/ui/Section";
import { useCacheSelector } from "@/stores/records";

import { BalanceCard } from "./BalanceCard";
import { EntryMenu } from "./EntryMenu";
import { EntryRow } from "./EntryRow";
import { useSheet } from "../useSheet";

const PREVIEW_ENTRY_COUNT = 3;

/** A client's balance and latest lines. Render it only for a member with access.billing. */
export function ClientLedgerSection({ client }: { client: ClientRead }): ReactNode {
  const entries = useCacheSelector((cache) =>
    listClientEntries(cache, client.id).slice(0, PREVIEW_ENTRY_COUNT),
  );
  const entryMenu = useSheet<LedgerEntry>();
  const title = t("billing.title");

  return (
    <Section
      title={title}
      action={createSeeAllAction(title, undefined, () =>
        router.push(`/clients/${client.id}/payments`),
      )}
    >
      <BalanceCard client={client} />
      {entries.length > 0 && (
        <ListCard>
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} onPress={entryMenu.openSheet} />
          ))}
        </ListCard>
      )}
      {entryMenu.subject && <EntryMenu {...entryMenu.props} entry={entryMenu.subject} />}
    </Section>
  );
}
