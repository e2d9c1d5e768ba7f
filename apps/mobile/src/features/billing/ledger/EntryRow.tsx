import { describeEntry } from "@faunaday/shared/domains/billing/formatters/ledger";
import {
  getBalanceChange,
  getEntryTimeMs,
  isCharge,
  type LedgerEntry,
} from "@faunaday/shared/domains/billing/rules/ledger";
import { formatRelativeDate, formatTime } from "@faunaday/shared/formatters/dates";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { ReactNode } from "react";

import { COMPACT_AVATAR_SIZE, CompactRow } from "@/components/ui/CompactRow";
import { IconBadge } from "@/components/ui/IconBadge";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useToday } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { getChargeBadge } from "./entryIcons";
import { AmountText } from "../AmountText";
import { getMethodIcon } from "../payment/MethodButtons";

interface EntryRowProps {
  entry: LedgerEntry;
  /** For a list of several clients' entries on one day. */
  showsClient?: boolean;
  onPress: (entry: LedgerEntry) => void;
}

export function EntryRow({ entry, showsClient, onPress }: EntryRowProps): ReactNode {
  const { timezone } = useActiveLocation();
  const today = useToday();
  const description = useCacheSelector((cache) => describeEntry(cache, entry));
  const clientName = formatClientName(useRecord("clients", entry.clientId));
  const timeMs = getEntryTimeMs(entry);
  const badge = isCharge(entry)
    ? getChargeBadge(entry.kind)
    : { icon: getMethodIcon(entry.method), tone: "success" as const };
  const signedMinor = isCharge(entry) || showsClient ? entry.amountMinor : -entry.amountMinor;
  const amountColor = getBalanceChange(entry) < 0 ? "successText" : "heading";

  return (
    <CompactRow
      title={showsClient ? clientName : description}
      marks={<UnsentMarker recordId={entry.id} />}
      subtitle={
        showsClient
          ? joinDetails(formatTime(timeMs, timezone), description)
          : joinDetails(
              formatRelativeDate(toLocalDate(timeMs, timezone), today),
              entry.voidReason && t("billing.voiding.summary", { reason: entry.voidReason }),
            )
      }
      leading={
        <IconBadge
          icon={badge.icon}
          tone={entry.voidedAt ? "neutral" : badge.tone}
          size={COMPACT_AVATAR_SIZE}
        />
      }
      trailing={
        <AmountText
          amountMinor={signedMinor}
          color={entry.voidedAt ? "textMuted" : amountColor}
          className={entry.voidedAt ? "line-through" : ""}
        />
      }
      onPress={() => onPress(entry)}
    />
  );
}
