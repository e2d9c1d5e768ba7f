import { getStaffName } from "@faunaday/shared/domains/identity/selectors/staff";
import { buildHandOverReversal } from "@faunaday/shared/domains/workflows/actions/handOver";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead, ClientRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Pencil from "lucide-react-native/icons/pencil";
import Send from "lucide-react-native/icons/send";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState, type ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { ActionBar } from "@/components/layout/ActionBar";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { IllustratedHeading } from "@/components/ui/IllustratedHeading";
import { ListItem } from "@/components/ui/ListItem";
import { MenuButton } from "@/components/ui/MenuSheet";
import { BalanceCard } from "@/features/billing/ledger/BalanceCard";
import { CallButton } from "@/features/clients/CallButton";
import { ClientListItem } from "@/features/clients/ClientListItem";
import { SendDocumentSheet } from "@/features/documents/SendDocumentSheet";
import { useAccess } from "@/stores/access";
import { confirmAction, reportOutcome } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useActiveOrganisation, useWorkspace } from "@/stores/workspace";

import { NonBuyerBookings } from "./NonBuyerBookings";

interface HandOverSummaryProps {
  animal: AnimalRead;
  buyer: ClientRead;
  handedOverOn: string;
}

function HandOverSummary({ animal, buyer, handedOverOn }: HandOverSummaryProps): ReactNode {
  const workspace = useWorkspace();
  const access = useAccess();
  const { buyerAdvice } = useActiveOrganisation().organisation;
  const [isSendOpen, setIsSendOpen] = useState(false);
  const names = { name: animal.name, buyer: formatClientName(buyer) };
  const owner = useRecord("clients", animal.clientId);
  const correctionAuthor = useCacheSelector((cache) =>
    getStaffName(cache, animal.buyerCorrectedById),
  );
  const isWithBuyer = animal.clientId === buyer.id;

  async function reverseHandOver(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("breeding.handOver.reverseTitle", names),
      message: t("breeding.handOver.reverseMessage", names),
      confirmLabel: t("breeding.handOver.reverseConfirm"),
    });
    if (!isConfirmed) return;
    goBack();
    await reportOutcome(
      workspace.saveMutations(buildHandOverReversal(workspace.cache, animal)),
      t("breeding.handOver.reversed", names),
    );
  }

  const header = (
    <ScreenHeader title={t("breeding.handOver.summaryTitle")}>
      <MenuButton
        title={animal.name}
        actions={[
          {
            icon: Pencil,
            label: t("breeding.handOver.correction.title"),
            description: t("breeding.handOver.correction.hint"),
            onPress: () => router.push(`/animals/${animal.id}/buyer-correction`),
          },
          {
            icon: Undo2,
            label: t("breeding.handOver.reverse"),
            description: t("breeding.handOver.reverseHint"),
            onPress: reverseHandOver,
          },
        ]}
      />
    </ScreenHeader>
  );
  const footer = (
    <ActionBar>
      <Button
        label={t("breeding.handOver.send")}
        icon={Send}
        className="flex-1"
        onPress={() => setIsSendOpen(true)}
      />
    </ActionBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <SendDocumentSheet
        animal={animal}
        kinds={["animal_record"]}
        isOpen={isSendOpen}
        onClose={() => setIsSendOpen(false)}
      />
      <IllustratedHeading
        title={t("breeding.handOver.summary", names)}
        message={t(
          isWithBuyer ? "breeding.handOver.withBuyerSince" : "breeding.handOver.movedSince",
          {
            buyer: names.buyer,
            owner: formatClientName(owner),
            date: formatDate(handedOverOn, "dayMonthYear"),
          },
        )}
      >
        <AnimalAvatar animal={animal} size={120} />
      </IllustratedHeading>
      <NonBuyerBookings animal={animal} />
      {access.billing && <BalanceCard client={buyer} />}
      <ListCard>
        <ClientListItem
          client={buyer}
          action={<CallButton client={buyer} />}
          onPress={() => router.push(`/clients/${buyer.id}`)}
        />
        {animal.buyerCorrectionReason !== null && (
          <ListItem
            title={t("breeding.handOver.correction.summary", { author: correctionAuthor })}
            subtitle={animal.buyerCorrectionReason}
            leading={<IconBadge icon={Pencil} tone="neutral" size={44} />}
          />
        )}
        <ListItem
          title={t("breeding.handOver.record")}
          subtitle={t("breeding.handOver.recordHint")}
          leading={<IconBadge icon={FileText} size={44} />}
        />
        {access.manager && (
          <ListItem
            title={t("breeding.advice.title")}
            subtitle={t(buyerAdvice ? "breeding.advice.included" : "breeding.advice.empty")}
            leading={<IconBadge icon={NotebookPen} size={44} />}
            onPress={() => router.push("/buyer-advice")}
          />
        )}
      </ListCard>
    </Screen>
  );
}

export function HandOverSummaryScreen({ animalId }: { animalId: string }): ReactNode {
  const animal = useRecord("animals", animalId);
  const buyer = useRecord("clients", animal?.buyerId);
  if (!animal?.handedOverOn || !buyer) return <NotFoundScreen />;
  return <HandOverSummary animal={animal} buyer={buyer} handedOverOn={animal.handedOverOn} />;
}
