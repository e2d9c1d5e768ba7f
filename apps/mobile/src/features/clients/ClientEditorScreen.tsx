import { buildClientCreation } from "@faunaday/shared/domains/records/actions/clients";
import {
  clientSchema,
  getClientInput,
  parseClientQuery,
  type ClientValues,
} from "@faunaday/shared/domains/records/schemas/client";
import { listDuplicateClients } from "@faunaday/shared/domains/records/selectors/duplicates";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { FieldRow } from "@/components/forms/FieldRow";
import { FormScreen } from "@/components/forms/FormScreen";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useActiveOrganisation } from "@/stores/workspace";

import { DuplicateClientNotice } from "./DuplicateClientNotice";

export interface ClientEditorScreenProps {
  clientId?: string;
  /** A search query without results. It prefills a new client. */
  query?: string;
  /** Called after a client is created. Defaults to opening that client's screen. */
  next?: "newAnimal" | "back";
}

export function ClientEditorScreen({
  clientId,
  query = "",
  next,
}: ClientEditorScreenProps): ReactNode {
  const editor = useRecordEditor("clients", clientId);
  const { recordId, savedRecord, initialRecord } = editor;
  const { organisation } = useActiveOrganisation();
  const form = useRecordForm(editor, clientSchema, (record) =>
    getClientInput(record ?? parseClientQuery(query)),
  );
  const { control } = form;
  const [firstName, lastName, phone, email] = useWatch({
    control,
    name: ["firstName", "lastName", "phone", "email"],
  });
  const duplicates = useCacheSelector((cache) =>
    savedRecord
      ? []
      : listDuplicateClients(cache, { id: recordId, firstName, lastName, phone, email }),
  );
  const hasDuplicates = duplicates.length > 0;

  async function saveClient(values: ClientValues): Promise<void> {
    await editor.saveMutation(
      savedRecord
        ? buildUpdateMutation("clients", savedRecord, values)
        : buildClientCreation({ id: recordId, ...values }),
    );
    showSnackbar(t("clients.saved"));
    if (savedRecord || next === "back") goBack();
    else if (next === "newAnimal")
      router.replace({ pathname: "/animals/new", params: { clientId: recordId } });
    else router.replace(`/clients/${recordId}`);
  }

  if (editor.isNotFound) return <NotFoundScreen />;
  return (
    <FormScreen
      title={t(savedRecord ? "clients.edit" : "clients.new")}
      form={form}
      draftKey={`client:${clientId ?? "new"}${query && `:${query}`}`}
      submitLabel={t(hasDuplicates ? "clients.duplicates.saveAnyway" : "common.save")}
      summary={
        hasDuplicates && (
          <Text variant="label" color="warningText">
            {t("clients.duplicates.summary")}
          </Text>
        )
      }
      onSubmit={saveClient}
    >
      <Card>
        <FieldRow>
          <TextField
            control={control}
            name="firstName"
            kind="name"
            label={t("clients.fields.firstName")}
            autoFocus={!initialRecord}
          />
          <TextField
            control={control}
            name="lastName"
            kind="name"
            label={t("clients.fields.lastName")}
          />
        </FieldRow>
        <TextField control={control} name="phone" kind="phone" label={t("clients.fields.phone")} />
        <TextField control={control} name="email" kind="email" label={t("clients.fields.email")} />
      </Card>
      {hasDuplicates && <DuplicateClientNotice duplicates={duplicates} />}
      <Card>
        <TextField
          control={control}
          name="address"
          kind="name"
          icon={MapPin}
          label={t("clients.fields.address")}
        />
        <TextField
          control={control}
          name="emergencyContact"
          label={t("clients.fields.emergencyContact")}
          placeholder={t("clients.emergencyContactPlaceholder")}
        />
        <TextField control={control} name="notes" kind="paragraph" label={t("common.notes")} />
        <TextConflictNotice recordId={recordId} field="notes" />
        {organisation.areRemindersEnabled && (
          <SwitchField
            control={control}
            name="acceptsReminders"
            label={t("clients.fields.acceptsReminders")}
          />
        )}
      </Card>
    </FormScreen>
  );
}
