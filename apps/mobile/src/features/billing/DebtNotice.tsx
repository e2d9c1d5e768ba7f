import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import Banknote from "lucide-react-native/icons/banknote";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { useRecord } from "@/stores/records";

import { useDebtLabel } from "./useCurrency";

/** Mentions what a client owes, on a form that books for them. */
export function DebtNotice({ clientId }: { clientId: string | null | undefined }): ReactNode {
  const name = formatClientName(useRecord("clients", clientId));
  const amount = useDebtLabel(clientId);
  if (amount === undefined) return null;
  return <Notice icon={Banknote} title={t("billing.balance.clientOwes", { name, amount })} />;
}
