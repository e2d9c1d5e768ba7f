import { describeBalance } from "@faunaday/shared/domains/billing/formatters/ledger";
import {
  findPossibleDuplicatePayment,
  getBalance,
} from "@faunaday/shared/domains/billing/selectors/balances";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ClientRead } from "@faunaday/shared/types/api";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FileText from "lucide-react-native/icons/file-text";
import HandCoins from "lucide-react-native/icons/hand-coins";
import Plus from "lucide-react-native/icons/plus";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useCacheSelector } from "@/stores/records";
import type { ColorName } from "@/theme/tokens";

import { useLedgerDownload } from "./useLedgerDownload";
import { ChargeSheet } from "../payment/ChargeSheet";
import { openPaymentSheet } from "../payment/paymentRequests";
import { useAmountLabel, useCurrency } from "../useCurrency";
import { useSheet } from "../useSheet";

function DuplicatePaymentNotice({ clientId }: { clientId: string }): ReactNode {
  const amount = useAmountLabel(
    (cache) => findPossibleDuplicatePayment(cache, clientId)?.amountMinor ?? null,
  );
  if (amount === undefined) return null;
  return (
    <Notice
      title={t("billing.ledger.duplicateTitle")}
      message={t("billing.ledger.duplicateMessage", { amount })}
    />
  );
}

function getBalanceColor(balanceMinor: number): ColorName {
  if (balanceMinor === 0) return "heading";
  return balanceMinor > 0 ? "dangerText" : "successText";
}

export function BalanceCard({ client }: { client: ClientRead }): ReactNode {
  const clientId = client.id;
  const currency = useCurrency();
  const balanceMinor = useCacheSelector((cache) => getBalance(cache, clientId));
  const startDownload = useLedgerDownload(clientId);
  const menuSheet = useSheet();
  const chargeSheet = useSheet();

  const actions = [
    {
      icon: HandCoins,
      label: t("billing.ledger.prepay"),
      onPress: () => openPaymentSheet({ kind: "deposit", clientId }),
    },
    { icon: Plus, label: t("billing.sheet.addLine"), onPress: chargeSheet.openSheet },
    {
      icon: Undo2,
      label: t("billing.ledger.refund"),
      onPress: () => openPaymentSheet({ kind: "refund", clientId }),
    },
    {
      icon: FileText,
      label: t("billing.ledger.statement"),
      onPress: () =>
        startDownload({
          path: `/clients/${clientId}/statement`,
          title: t("billing.ledger.statementFileName", { name: formatClientName(client) }),
          format: "pdf",
        }),
    },
  ];

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <Text variant="header" color={getBalanceColor(balanceMinor)} className="grow">
          {describeBalance(balanceMinor, currency)}
        </Text>
        {balanceMinor > 0 && (
          <Button
            label={t("billing.ledger.takePayment")}
            size="small"
            onPress={() => openPaymentSheet({ kind: "payment", clientId })}
          />
        )}
        <IconButton
          icon={Ellipsis}
          label={t("billing.ledger.moreActions")}
          tone="neutral"
          onPress={menuSheet.openSheet}
        />
      </View>
      <DuplicatePaymentNotice clientId={clientId} />
      <MenuSheet {...menuSheet.props} title={t("billing.title")} actions={actions} />
      <ChargeSheet key={chargeSheet.key} {...chargeSheet.props} clientId={clientId} />
    </Card>
  );
}
