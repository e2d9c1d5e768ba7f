import {
  findOldestUnpaidCharge,
  listDebtors,
  type Debtor,
} from "@faunaday/shared/domains/billing/selectors/balances";
import { formatRelativeDate } from "@faunaday/shared/formatters/dates";
import { formatShortAmount } from "@faunaday/shared/formatters/money";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import { sumBy } from "es-toolkit";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { ColumnListScreen } from "@/components/layout/ColumnListScreen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { createCardRows } from "@/components/ui/CardRow";
import { CompactRow } from "@/components/ui/CompactRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { PreviewSection } from "@/components/ui/PreviewSection";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { AmountText } from "../AmountText";
import { useCurrency } from "../useCurrency";

function DebtorRow({ debtor: { client, balanceMinor } }: { debtor: Debtor }): ReactNode {
  const { timezone } = useActiveLocation();
  const today = useToday();
  const name = formatClientName(client);
  const subtitle = useCacheSelector((cache) => {
    const charge = findOldestUnpaidCharge(cache, client.id);
    if (!charge) return t("billing.bill.owed");
    return joinDetails(
      cache.getRecord("animals", charge.animalId)?.name ?? charge.description,
      formatRelativeDate(toLocalDate(charge.chargedAt, timezone), today),
    );
  });

  return (
    <CompactRow
      title={name}
      subtitle={subtitle}
      leading={<InitialsAvatar name={name} size="compact" />}
      trailing={<AmountText amountMinor={balanceMinor} color="dangerText" />}
      onPress={() => router.push(`/clients/${client.id}`)}
    />
  );
}

function useDebtors(): { debtors: Debtor[]; total: string } {
  const debtors = useCacheSelector(listDebtors);
  const totalMinor = sumBy(debtors, (debtor) => debtor.balanceMinor);
  return { debtors, total: formatShortAmount(totalMinor, useCurrency()) };
}

export function DebtorsSection(): ReactNode {
  const { debtors, total } = useDebtors();
  return (
    <PreviewSection
      title={joinDetails(t("billing.takings.owed"), total)}
      rows={debtors}
      maxRowCount={3}
      renderRow={(debtor) => <DebtorRow debtor={debtor} />}
      onSeeAll={() => router.push("/takings/owed")}
    />
  );
}

export function DebtorsScreen(): ReactNode {
  const { debtors, total } = useDebtors();
  const items = [
    ...createCardRows("debtors", debtors, (debtor) => <DebtorRow debtor={debtor} />),
    debtors.length === 0 && (
      <EmptyState
        key="empty"
        title={t("clientList.empty.owes.title")}
        message={t("clientList.empty.owes.message")}
      />
    ),
  ];
  return (
    <ColumnListScreen
      header={<ScreenHeader title={t("billing.takings.owed")} subtitle={total} />}
      columns={[items]}
    />
  );
}
