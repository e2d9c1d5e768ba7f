import {
  buildEntryVoid,
  buildPaymentCreation,
} from "@faunaday/shared/domains/billing/actions/ledger";
import { formatAmount } from "@faunaday/shared/formatters/money";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { PaymentMethod } from "@faunaday/shared/types/api";

import { reportOutcome, showSnackbar } from "@/stores/feedback";
import { useActiveOrganisation } from "@/stores/workspace";

import { openPaymentSheet, type PaymentRequest } from "./paymentRequests";
import { useCurrency } from "../useCurrency";

/** Returns the function that queues the payment, offers to undo it, and resolves to its success. */
export function useRecordPayment(
  request: PaymentRequest,
  paymentId: string,
): (method: PaymentMethod, amountMinor: number) => Promise<boolean> {
  const { kind, clientId, animalId = null, stayId = null } = request;
  const { workspace, location } = useActiveOrganisation();
  const currency = useCurrency();

  /** Voids the payment, and opens the sheet again for the correct amount or method. */
  async function undoPayment(): Promise<void> {
    const payment = workspace.cache.getRecord("payments", paymentId);
    if (!payment) return;
    const mutation = buildEntryVoid(payment, t("billing.voiding.undoReason"), workspace.userId);
    if (await reportOutcome(workspace.saveMutations(mutation)))
      openPaymentSheet({ ...request, coversSnackbar: false });
  }

  return async (method, amountMinor) => {
    const mutation = buildPaymentCreation(
      {
        id: paymentId,
        clientId,
        locationId: location.id,
        animalId,
        stayId,
        method,
        amountMinor: kind === "refund" ? -amountMinor : amountMinor,
      },
      workspace.userId,
    );
    if (!(await reportOutcome(workspace.saveMutations(mutation)))) return false;

    const message = joinDetails(
      t(`billing.sheet.saved.${kind}`, { amount: formatAmount(amountMinor, currency) }),
      t(`billing.methods.${method}`),
    );
    showSnackbar(message, { label: t("common.undo"), onPress: undoPayment });
    return true;
  };
}
