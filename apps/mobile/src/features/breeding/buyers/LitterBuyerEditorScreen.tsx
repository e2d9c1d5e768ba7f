import { resolveBuyer } from "@faunaday/shared/domains/breeding/actions/buyers";
import { formatLitterName } from "@faunaday/shared/domains/breeding/formatters/litters";
import { isLivingOwnAnimal } from "@faunaday/shared/domains/breeding/rules/litters";
import {
  createLitterBuyerSchema,
  getLitterBuyerInput,
  type LitterBuyerValues,
} from "@faunaday/shared/domains/breeding/schemas/litterBuyer";
import {
  listLitterBuyers,
  summariseBuyer,
} from "@faunaday/shared/domains/breeding/selectors/buyers";
import type { LitterSummary } from "@faunaday/shared/domains/breeding/selectors/litters";
import { sumBuyerDeposits } from "@faunaday/shared/domains/workflows/selectors/buyerDeposits";
import { t } from "@faunaday/shared/i18n/translate";
import {
  buildCreateMutation,
  buildUpdateMutation,
} from "@faunaday/shared/offline/queue/mutationBuilders";
import type { LitterBuyerRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";

import { ChipField } from "@/components/forms/ChipField";
import { DeleteRecordButton } from "@/components/forms/DeleteRecordButton";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card, ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { DepositListItem } from "@/features/billing/DepositListItem";
import { CallButton } from "@/features/clients/CallButton";
import { ClientListItem } from "@/features/clients/ClientListItem";
import { useAccess } from "@/stores/access";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useRecordEditor, type RecordEditor } from "@/stores/useRecordEditor";
import { useWorkspace } from "@/stores/workspace";

import { BuyerFields } from "./BuyerFields";
import { useLitterSummary } from "../litters/useLitterSummary";

function SavedBuyerCard({ buyer, damId }: { buyer: LitterBuyerRead; damId: string }): ReactNode {
  const access = useAccess();
  const { clientId } = buyer;
  const client = useRecord("clients", clientId);
  const reservedAnimal = useCacheSelector((cache) => summariseBuyer(cache, buyer)?.animal);
  const paidMinor = useCacheSelector((cache) => sumBuyerDeposits(cache, buyer));
  return (
    <ListCard>
      {client && (
        <ClientListItem
          client={client}
          action={<CallButton client={client} />}
          onPress={() => router.push(`/clients/${clientId}`)}
        />
      )}
      {access.billing && (
        <DepositListItem
          clientId={clientId}
          animalId={reservedAnimal?.id ?? damId}
          paidMinor={paidMinor}
        />
      )}
      <ListItem
        title={t("breeding.visit.title")}
        leading={<IconBadge icon={CalendarPlus} />}
        onPress={() => router.push({ pathname: "/buyer-visits/new", params: { clientId } })}
      />
    </ListCard>
  );
}

function LitterBuyerForm({
  editor,
  summary,
}: {
  editor: RecordEditor<"litterBuyers">;
  summary: LitterSummary;
}): ReactNode {
  const { cache } = useWorkspace();
  const { recordId, savedRecord, initialRecord } = editor;
  const otherBuyers = useCacheSelector(() =>
    listLitterBuyers(cache, summary.id).filter(({ id }) => id !== recordId),
  );
  const form = useRecordForm(
    editor,
    createLitterBuyerSchema(savedRecord ? [] : otherBuyers),
    (record) => getLitterBuyerInput(cache, record),
  );
  const animalOptions = summary.young
    .filter((animal) => isLivingOwnAnimal(animal) || animal.id === savedRecord?.animalId)
    .filter(({ id }) => otherBuyers.every(({ animal }) => animal?.id !== id))
    .map((animal) => ({
      value: animal.id,
      label: animal.name,
      leading: <AnimalAvatar animal={animal} size={20} />,
    }));

  async function saveBuyer(values: LitterBuyerValues): Promise<void> {
    const fields = { preferences: values.preferences, animalId: values.animalId };
    if (savedRecord) {
      await editor.saveMutation(buildUpdateMutation("litterBuyers", savedRecord, fields));
    } else {
      const { clientId, creation } = resolveBuyer(values);
      // A rejected entry is requeued at the end, because a new client must be created first.
      await editor.saveMutation(
        undefined,
        creation,
        buildCreateMutation(
          "litterBuyers",
          { id: recordId, litterId: summary.id, clientId, ...fields },
          {},
        ),
      );
    }
    showSnackbar(t("litterBuyers.saved"));
    goBack();
  }

  return (
    <FormScreen
      title={t(savedRecord ? "litterBuyers.edit" : "litterBuyers.add")}
      subtitle={formatLitterName(summary)}
      form={form}
      draftKey={`litter-buyer:${initialRecord?.id ?? summary.id}`}
      headerAction={
        savedRecord && (
          <DeleteRecordButton
            collection="litterBuyers"
            recordId={recordId}
            form={form}
            title={t("litterBuyers.removeTitle")}
            message={t("litterBuyers.removeMessage")}
          />
        )
      }
      onSubmit={saveBuyer}
    >
      {savedRecord ? (
        <SavedBuyerCard buyer={savedRecord} damId={summary.litter.damId} />
      ) : (
        <FormProvider {...form}>
          <BuyerFields />
        </FormProvider>
      )}
      <Card>
        <TextField
          control={form.control}
          name="preferences"
          label={t("litterBuyers.preferences")}
        />
        {summary.young.length > 0 && (
          <ChipField
            control={form.control}
            name="animalId"
            label={t("litterBuyers.reservation")}
            options={[{ value: "", label: t("litterBuyers.noReservation") }, ...animalOptions]}
          />
        )}
      </Card>
    </FormScreen>
  );
}

export function LitterBuyerEditorScreen({
  litterBuyerId,
  litterId,
}: {
  litterBuyerId?: string;
  litterId?: string;
}): ReactNode {
  const editor = useRecordEditor("litterBuyers", litterBuyerId);
  const summary = useLitterSummary(
    (editor.savedRecord ?? editor.initialRecord)?.litterId ?? litterId ?? null,
  );
  return summary ? <LitterBuyerForm editor={editor} summary={summary} /> : <NotFoundScreen />;
}
