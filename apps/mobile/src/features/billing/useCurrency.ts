import { getCurrency } from "@faunaday/shared/domains/billing/rules/currencies";
import { getBalance } from "@faunaday/shared/domains/billing/selectors/balances";
import { formatShortAmount } from "@faunaday/shared/formatters/money";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";

import { useAccess } from "@/stores/access";
import { useCacheSelector } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";

export function useCurrency(): string {
  return getCurrency(useActiveOrganisation().organisation);
}

/** "£56". Undefined without an amount, or without the billing permission. */
export function useAmountLabel(
  selectAmount: (cache: RecordCache) => number | null,
): string | undefined {
  const hasAccess = useAccess().billing;
  const currency = useCurrency();
  const amountMinor = useCacheSelector((cache) => (hasAccess ? selectAmount(cache) : null));
  return amountMinor === null ? undefined : formatShortAmount(amountMinor, currency);
}

/** Undefined unless the client owes something. */
export function useDebtLabel(clientId: string | null | undefined): string | undefined {
  return useAmountLabel((cache) => {
    const balanceMinor = getBalance(cache, clientId);
    return balanceMinor > 0 ? balanceMinor : null;
  });
}
