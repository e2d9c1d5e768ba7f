import {
  buildEntryVoid,
  buildPaymentCreation,
} from "@faunaday/shared/domains/billing/actions/ledger";
import { createPaymentSchema } from "@faunaday/shared/domains/billing/schemas/amounts";
import { getBill, type Bill } from "@faunaday/shared/domains/billing/selectors/bill";
import { formatAmount, formatAmountInput } from "@faunaday/shared/formatters/money";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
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
import { reportOutcome, showSnackbar } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";
import { MAX_HEADER_FONT_SCALE } from "@/theme/fontScale";

import { BillLines } from "./BillLines";
import { ChargeSheet } from "./ChargeSheet";
import { DeferralButtons } from "./DeferralButtons";
import { MethodButtons } from "./MethodButtons";
import {
  closePaymentSheet,
  openPaymentSheet,
  usePaymentSheet,
  type PaymentRequest,
} from "./paymentRequests";
import { AmountField } from "../AmountField";
import { AmountText } from "../AmountText";
import { useCurrency } from "../useCurrency";
import { useSheet } from "../useSheet";

interface PaymentSheetProps {
  request: PaymentRequest;
  paymentId: string;
  client: ClientRead;
  isOpen: boolean;
}

function PaymentSheet({ request, paymentId, client, isOpen }: PaymentSheetProps): ReactNode {
  const { kind, animalId = null, stayId = null } = request;
  const { workspace, location, membership } = useActiveOrganisation();
  const currency = useCurrency();
  const clock = { nowMs: useNowMs(), timezone: location.timezone };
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

  /** Voids the payment, and opens the sheet again for the correct amount or method. */
  async function undoPayment(): Promise<void> {
    const payment = workspace.cache.getRecord("payments", paymentId);
    if (!payment) return;
    const mutation = buildEntryVoid(payment, t("billing.voiding.undoReason"), membership.userId);
    if (await reportOutcome(workspace.saveMutations(mutation)))
      openPaymentSheet({ ...request, coversSnackbar: false });
  }

  async function savePayment(method: PaymentMethod, amountMinor: number): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setPaidBill(bill);
    const mutation = buildPaymentCreation(
      {
        id: paymentId,
        clientId: client.id,
        locationId: location.id,
        animalId,
        stayId,
        method,
        amountMinor: kind === "refund" ? -amountMinor : amountMinor,
      },
      membership.userId,
    );
    const isSaved = await reportOutcome(workspace.saveMutations(mutation));
    isSavingRef.current = isSaved;
    if (!isSaved) return setPaidBill(undefined);

    const message = joinDetails(
      t(`billing.sheet.saved.${kind}`, { amount: formatAmount(amountMinor, currency) }),
      t(`billing.methods.${method}`),
    );
    showSnackbar(message, { label: t("common.undo"), onPress: undoPayment });
    closePaymentSheet();
  }

  function selectMethod(method: PaymentMethod): void {
    if (isAmountTyped) void form.handleSubmit(({ amount }) => savePayment(method, amount))();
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
            hint={t(`billing.sheet.hints.${kind}`)}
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
