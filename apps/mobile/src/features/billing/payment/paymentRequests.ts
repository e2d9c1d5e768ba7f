import {
  getBalance,
  type DepositSubject,
} from "@faunaday/shared/domains/billing/selectors/balances";
import { isBillingEnabled } from "@faunaday/shared/domains/billing/selectors/prices";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import { create } from "zustand";

/** Any code can open the payment sheet. PaymentSheetHost draws it, so it outlives a navigation. */
export interface PaymentRequest extends DepositSubject {
  kind: "payment" | "deposit" | "refund";
  /** Set when the sheet covers the snackbar of the action that opened it. */
  coversSnackbar?: boolean;
}

interface PaymentSheetState {
  request?: PaymentRequest & { paymentId: string };
  isOpen: boolean;
}

export const usePaymentSheet = create<PaymentSheetState>(() => ({ isOpen: false }));

export function openPaymentSheet(request: PaymentRequest): void {
  usePaymentSheet.setState({ request: { ...request, paymentId: generateId() }, isOpen: true });
}

export function closePaymentSheet(): void {
  usePaymentSheet.setState({ isOpen: false });
}

/**
 * Call it after finishing work for a client. It opens the sheet only if they have something to pay.
 * The cache of a member without the permission holds no amount, so for them it never does.
 */
export function offerPayment(cache: RecordCache, clientId: string | null | undefined): void {
  if (clientId && isBillingEnabled(cache) && getBalance(cache, clientId) > 0)
    openPaymentSheet({ kind: "payment", clientId, coversSnackbar: true });
}

/** For an action that may have finished an appointment, such as signing its report. */
export function offerVisitPayment(
  cache: RecordCache,
  appointmentId: string | null | undefined,
): void {
  const appointment = cache.getRecord("appointments", appointmentId);
  if (appointment?.status === "done") offerPayment(cache, appointment.clientId);
}
