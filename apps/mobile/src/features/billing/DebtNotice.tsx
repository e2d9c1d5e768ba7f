import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import Banknote from "lucide-react-native/icons/banknote";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { TextButton } from "@/components/ui/TextButton";
import { useRecord } from "@/stores/records";

import { openPaymentSheet } from "./payment/paymentRequests";
import { useDebtLabel } from "./useCurrency";

interface DebtNoticeProps {
  clientId: string | null | undefined;
  offersPayment?: boolean;
}

/** Renders nothing unless the client owes something. */
export function DebtNotice({ clientId, offersPayment }: DebtNoticeProps): ReactNode {
  const name = formatClientName(useRecord("clients", clientId));
  const amount = useDebtLabel(clientId);
  if (!clientId || amount === undefined) return null;
  return (
    <Notice
      icon={Banknote}
      title={t("billing.balance.clientOwes", { name, amount })}
      trailing={
        offersPayment && (
          <TextButton
            label={t("billing.ledger.takePayment")}
            onPress={() => openPaymentSheet({ kind: "payment", clientId })}
          />
        )
      }
    />
  );
}
