import type { DepositSubject } from "@faunaday/shared/domains/billing/selectors/balances";
import { t } from "@faunaday/shared/i18n/translate";
import HandCoins from "lucide-react-native/icons/hand-coins";
import type { ReactNode } from "react";

import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";

import { AmountText } from "./AmountText";
import { openPaymentSheet } from "./payment/paymentRequests";

interface DepositListItemProps extends DepositSubject {
  animalId: string;
  paidMinor: number;
}

/**
 * A ListCard row that takes a deposit on an animal or on its stay, and shows what has been paid.
 * Render it only for a member with access.billing.
 */
export function DepositListItem({ paidMinor, ...subject }: DepositListItemProps): ReactNode {
  const hasDeposit = paidMinor > 0;
  return (
    <ListItem
      title={t(hasDeposit ? "billing.deposit.paid" : "billing.deposit.take")}
      subtitle={hasDeposit ? t("billing.deposit.add") : undefined}
      leading={<IconBadge icon={HandCoins} tone={hasDeposit ? "success" : "accent"} />}
      trailing={hasDeposit ? <AmountText amountMinor={paidMinor} color="successText" /> : undefined}
      onPress={() => openPaymentSheet({ ...subject, kind: "deposit" })}
    />
  );
}
