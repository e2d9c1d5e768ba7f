import { isLivingOwnAnimal } from "@faunaday/shared/domains/breeding/rules/litters";
import {
  createHandOverSchema,
  getHandOverInput,
  type HandOverValues,
} from "@faunaday/shared/domains/breeding/schemas/handOver";
import { listLikelyBuyers } from "@faunaday/shared/domains/breeding/selectors/buyers";
import {
  findHandOverError,
  listHandOverWarnings,
} from "@faunaday/shared/domains/breeding/selectors/handOverWarnings";
import { buildHandOver } from "@faunaday/shared/domains/workflows/actions/handOver";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FormProvider, useFormState, useWatch } from "react-hook-form";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useRejectedFields } from "@/components/forms/useRejectedFields";
import { useRemoteChanges } from "@/components/forms/useRemoteChanges";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card, ListCard } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { useToday } from "@/stores/clock";
import { confirmAction } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useRecordEditor, type RecordEditor } from "@/stores/useRecordEditor";
import { useWorkspace } from "@/stores/workspace";

import { HandOverSummaryScreen } from "./HandOverSummaryScreen";
import { BuyerFields } from "../buyers/BuyerFields";

function HandOverForm({
  editor,
  baseAnimal,
}: {
  editor: RecordEditor<"animals">;
  /** The version that the form shows. */
  baseAnimal: AnimalRead;
}): ReactNode {
  const { cache } = useWorkspace();
  const today = useToday();
  const animal = useRecord("animals", baseAnimal.id) ?? baseAnimal;
  const form = useSchemaForm(
    createHandOverSchema(cache, animal, today),
    getHandOverInput(cache, editor.initialRecord ?? animal, today),
  );
  useRejectedFields(form, animal.id);
  useRemoteChanges(form, editor, (record) => ({ microchip: record.microchip ?? "" }));
  const { isSubmitting } = useFormState({ control: form.control });
  const errorMessage = useCacheSelector(() => findHandOverError(cache, animal));
  const likelyBuyers = useCacheSelector(() => listLikelyBuyers(cache, animal));
  const [buyerKind, clientId, handedOverOn, microchip] = useWatch({
    control: form.control,
    name: ["buyerKind", "clientId", "handedOverOn", "microchip"],
  });
  const warnings = useCacheSelector(() =>
    listHandOverWarnings(cache, animal, { buyerKind, clientId, handedOverOn, microchip }),
  );

  function confirmWarnings(): Promise<boolean> {
    return confirmAction({
      title: t("breeding.handOver.confirmTitle", { name: animal.name }),
      message: warnings.join("\n"),
      confirmLabel: t("breeding.handOver.confirm"),
    });
  }

  async function saveHandOver(values: HandOverValues): Promise<false | void> {
    if (warnings.length > 0 && !(await confirmWarnings())) return false;
    // A rejected hand-over is requeued at the end, because a new buyer must be created first.
    await editor.saveMutation(undefined, ...buildHandOver(cache, baseAnimal, values));
    router.replace(`/animals/${animal.id}/buyer`);
  }

  return (
    <FormScreen
      title={t("breeding.handOver.title")}
      form={form}
      draftKey={`hand-over:${animal.id}`}
      submitLabel={t("breeding.handOver.title")}
      disabledReason={isSubmitting || editor.isSaved ? undefined : errorMessage}
      onSubmit={saveHandOver}
    >
      <ListCard>
        <AnimalListItem animal={animal} />
      </ListCard>
      {warnings.map((warning) => (
        <Notice key={warning} title={warning} />
      ))}
      <FormProvider {...form}>
        <BuyerFields suggestedClients={likelyBuyers} />
      </FormProvider>
      <Card>
        <DateTimeField
          control={form.control}
          name="handedOverOn"
          mode="date"
          label={t("breeding.handOver.date")}
        />
        <TextField
          control={form.control}
          name="microchip"
          kind="code"
          label={t("animals.fields.microchip")}
        />
      </Card>
    </FormScreen>
  );
}

export function HandOverScreen({ animalId }: { animalId: string }): ReactNode {
  const editor = useRecordEditor("animals", animalId);
  const animal = editor.savedRecord;
  if (animal?.clientId && animal.handedOverOn) return <HandOverSummaryScreen animalId={animalId} />;
  return animal && isLivingOwnAnimal(animal) ? (
    <HandOverForm editor={editor} baseAnimal={animal} />
  ) : (
    <NotFoundScreen />
  );
}
