import { createPaymentSchema } from "@faunaday/shared/domains/billing/schemas/amounts";
import { getBill, type Bill } from "@faunaday/shared/domains/billing/selectors/bill";
import { formatAmount, formatAmountInput } from "@faunaday/shared/formatters/money";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ClientRead, PaymentMethod } from "@faunaday/shared/types/api";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";

import { useConfirmedClose } from "@/components/forms/FormSheet";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { TextButton } from "@/components/ui/TextButton";
import { useAccess } from "@/stores/access";
import { useNowMs } from "@/stores/clock";
import { confirmAction } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";
import { MAX_HEADER_FONT_SCALE } from "@/theme/fontScale";

import { BillLines } from "./BillLines";
import { ChargeSheet } from "./ChargeSheet";
import { DeferralButtons } from "./DeferralButtons";
import { MethodButtons } from "./MethodButtons";
import { closePaymentSheet, usePaymentSheet, type PaymentRequest } from "./paymentRequests";
import { useRecordPayment } from "./useRecordPayment";
import { AmountField } from "../AmountField";
import { AmountText } from "../AmountText";
import { useCurrency } from "../useCurrency";
import { useSheet } from "../useSheet";

/** Catches a missing decimal separator, and cash that was typed before giving change. */
function confirmOverpayment(
  amountMinor: number,
  dueMinor: number,
  currency: string,
): Promise<boolean> {
  return confirmAction({
    title: t("billing.overpayment.title", { amount: formatAmount(amountMinor, currency) }),
    message: t("billing.overpayment.message", {
      due: formatAmount(dueMinor, currency),
      credit: formatAmount(amountMinor - dueMinor, currency),
    }),
    confirmLabel: t("billing.overpayment.confirm"),
  });
}

interface PaymentSheetProps {
  request: PaymentRequest;
  paymentId: string;
  client: ClientRead;
  isOpen: boolean;
}

function PaymentSheet({ request, paymentId, client, isOpen }: PaymentSheetProps): ReactNode {
  const { kind } = request;
  const recordPayment = useRecordPayment(request, paymentId);
  const currency = useCurrency();
  const clock = { nowMs: useNowMs(), timezone: useActiveLocation().timezone };
  const currentBill = useCacheSelector((cache) => getBill(cache, client.id, clock));
  // The bill that was paid, which stays on screen during the exit animation.
  const [paidBill, setPaidBill] = useState<Bill>();
  const bill = paidBill ?? currentBill;
  const dueMinor = Math.max(0, bill.totalMinor);
  const [isAmountTyped, setIsAmountTyped] = useState(kind !== "payment");
  const form = useSchemaForm(createPaymentSchema(currency), {
    amount:
      kind === "refund" && bill.totalMinor < 0 ? formatAmountInput(-bill.totalMinor, currency) : "",
  });
  const closeSheet = useConfirmedClose(form, closePaymentSheet);
  const chargeSheet = useSheet();
  const isSavingRef = useRef(false);

  async function savePayment(method: PaymentMethod, amountMinor: number): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setPaidBill(bill);
    const isSaved = await recordPayment(method, amountMinor);
    isSavingRef.current = isSaved;
    if (isSaved) closePaymentSheet();
    else setPaidBill(undefined);
  }

  async function saveTypedPayment(method: PaymentMethod, amountMinor: number): Promise<void> {
    const isOverpayment = kind === "payment" && amountMinor > dueMinor;
    if (isOverpayment && !(await confirmOverpayment(amountMinor, dueMinor, currency))) return;
    await savePayment(method, amountMinor);
  }

  function selectMethod(method: PaymentMethod): void {
    if (isAmountTyped) void form.handleSubmit(({ amount }) => saveTypedPayment(method, amount))();
    else void savePayment(method, dueMinor);
  }

  function startTypingAmount(): void {
    form.reset({ amount: formatAmountInput(dueMinor || null, currency) });
    setIsAmountTyped(true);
  }

  const footer = (
    <>
      {(isAmountTyped || dueMinor > 0) && <MethodButtons onPress={selectMethod} />}
      {kind === "payment" && (
        <DeferralButtons
          repeatsSnackbarAction={request.coversSnackbar && !isAmountTyped}
          isSettled={dueMinor === 0}
          onClose={closeSheet}
        />
      )}
    </>
  );

  return (
    <>
      <BottomSheet
        isOpen={isOpen}
        title={t(`billing.sheet.titles.${kind}`, { name: formatClientName(client) })}
        footer={footer}
        onClose={closeSheet}
      >
        {isAmountTyped ? (
          <AmountField
            control={form.control}
            name="amount"
            hint={t(`billing.sheet.hints.${kind}`, { due: formatAmount(dueMinor, currency) })}
            autoFocus
          />
        ) : (
          <AmountText
            amountMinor={dueMinor}
            variant="amount"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            className="-my-2 text-center"
          />
        )}
        {kind === "payment" && (
          <>
            <View className="mb-1.5 flex-row flex-wrap justify-center gap-6">
              {!isAmountTyped && (
                <TextButton label={t("billing.sheet.changeAmount")} onPress={startTypingAmount} />
              )}
              <TextButton label={t("billing.sheet.addLine")} onPress={chargeSheet.openSheet} />
            </View>
            <BillLines lines={bill.lines} />
          </>
        )}
      </BottomSheet>
      <ChargeSheet key={chargeSheet.key} {...chargeSheet.props} clientId={client.id} />
    </>
  );
}

export function PaymentSheetHost(): ReactNode {
  const { request, isOpen } = usePaymentSheet();
  const client = useRecord("clients", request?.clientId);
  const hasAccess = useAccess().billing;
  useEffect(() => closePaymentSheet, []);

  if (!request || !client || !hasAccess) return null;
  return (
    <PaymentSheet
      key={request.paymentId}
      request={request}
      paymentId={request.paymentId}
      client={client}
      isOpen={isOpen}
    />
  );
}
