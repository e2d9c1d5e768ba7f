import { buildEntryVoid } from "@faunaday/shared/domains/billing/actions/ledger";
import { describeEntry } from "@faunaday/shared/domains/billing/formatters/ledger";
import {
  isCharge,
  isUnvoided,
  type LedgerEntry,
} from "@faunaday/shared/domains/billing/rules/ledger";
import { voidSchema } from "@faunaday/shared/domains/billing/schemas/amounts";
import { isProvisional } from "@faunaday/shared/domains/billing/selectors/provisionalCharges";
import { getStaffName } from "@faunaday/shared/domains/identity/selectors/staff";
import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { formatAmount } from "@faunaday/shared/formatters/money";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Moon from "lucide-react-native/icons/moon";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactNode } from "react";

import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { BottomSheet, type SheetProps } from "@/components/ui/BottomSheet";
import { Card } from "@/components/ui/Card";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { useAccess } from "@/stores/access";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useActiveLocation, useActiveOrganisation } from "@/stores/workspace";

import { useLedgerDownload } from "./useLedgerDownload";
import { useCurrency } from "../useCurrency";
import { useSheet } from "../useSheet";

interface EntrySheetProps extends SheetProps {
  entry: LedgerEntry;
}

function VoidSheet({ entry, ...sheetProps }: EntrySheetProps): ReactNode {
  const { workspace, membership } = useActiveOrganisation();
  const amount = formatAmount(Math.abs(entry.amountMinor), useCurrency());
  const form = useSchemaForm(voidSchema, { reason: "" });

  async function voidEntry({ reason }: { reason: string }): Promise<void> {
    await workspace.saveMutations(buildEntryVoid(entry, reason, membership.userId));
    showSnackbar(t("billing.voiding.done"));
  }

  return (
    <FormSheet
      {...sheetProps}
      title={t("billing.voiding.title", { amount })}
      form={form}
      submitLabel={t("billing.voiding.action")}
      isDestructive
      onSubmit={voidEntry}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t("billing.voiding.reason")}
        placeholder={t("billing.voiding.placeholder")}
        autoFocus
        submitsForm
      />
    </FormSheet>
  );
}

/** The actions on one charge or payment. */
export function EntryMenu({ entry, ...sheetProps }: EntrySheetProps): ReactNode {
  const access = useAccess();
  const title = useCacheSelector((cache) => describeEntry(cache, entry));
  const name = formatClientName(useRecord("clients", entry.clientId));
  const appointment = useRecord("appointments", isCharge(entry) ? entry.appointmentId : null);
  const stay = useRecord("stays", entry.stayId);
  const startDownload = useLedgerDownload(entry.clientId);
  const voidSheet = useSheet();

  const actions = [
    !isCharge(entry) && {
      icon: ReceiptText,
      label: t("billing.ledger.receipt"),
      onPress: () =>
        startDownload({
          path: `/payments/${entry.id}/receipt`,
          title: t("billing.ledger.receiptFileName", { name }),
          format: "pdf",
        }),
    },
    appointment &&
      !appointment.deletedAt && {
        icon: CalendarCheck,
        label: t("billing.ledger.openAppointment"),
        onPress: () => router.push(`/calendar/appointments/${appointment.id}`),
      },
    access.boarding &&
      stay && {
        icon: Moon,
        label: t("billing.ledger.openStay"),
        onPress: () => router.push(`/stays/${stay.id}`),
      },
    !(isCharge(entry) && isProvisional(entry)) && {
      icon: Ban,
      label: t("billing.voiding.action"),
      description: t("billing.voiding.actionHint"),
      isDestructive: true,
      onPress: voidSheet.openSheet,
    },
  ];

  return (
    <>
      {isUnvoided(entry) ? (
        <MenuSheet {...sheetProps} title={title} actions={actions} />
      ) : (
        <BottomSheet {...sheetProps} title={title}>
          <VoidDetails entry={entry} />
        </BottomSheet>
      )}
      <VoidSheet key={voidSheet.key} {...voidSheet.props} entry={entry} />
    </>
  );
}

function VoidDetails({ entry }: { entry: LedgerEntry }): ReactNode {
  const { timezone } = useActiveLocation();
  const staffName = useCacheSelector((cache) => getStaffName(cache, entry.voidedById));
  return (
    <Card>
      <LabelledValue
        label={t("billing.voiding.done")}
        value={joinDetails(entry.voidedAt && formatDateTime(entry.voidedAt, timezone), staffName)}
      />
      <LabelledValue label={t("billing.voiding.reason")} value={entry.voidReason} />
    </Card>
  );
}
