import { buildYoungUpdates } from "@faunaday/shared/domains/breeding/actions/litters";
import { estimateDueDate, isDogOrCat } from "@faunaday/shared/domains/breeding/rules/litters";
import {
  createLitterSchema,
  getLitterInput,
  type LitterInput,
  type LitterValues,
} from "@faunaday/shared/domains/breeding/schemas/litter";
import { dateField } from "@faunaday/shared/forms/fields";
import { t } from "@faunaday/shared/i18n/translate";
import {
  buildCreateMutation,
  buildUpdateMutation,
} from "@faunaday/shared/offline/queue/mutationBuilders";
import type { AnimalRead, LitterRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { OptionalFields } from "@/components/forms/OptionalFields";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { useToday } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useWorkspace } from "@/stores/workspace";

import { LaterMatingFields } from "./LaterMatingFields";
import { ParentField } from "../parents/ParentField";
import { SharedAncestorsNotice } from "../parents/SharedAncestorsNotice";

interface LitterEditorScreenProps {
  litterId?: string;
  /** The dam or the sire of a new litter. */
  parentId?: string;
}

function getParentInput(parent: AnimalRead | undefined): Partial<LitterRead> {
  return parent?.sex === "m" ? { sireId: parent.id } : { damId: parent?.id };
}

export function LitterEditorScreen({ litterId, parentId }: LitterEditorScreenProps): ReactNode {
  const { cache } = useWorkspace();
  const editor = useRecordEditor("litters", litterId);
  const { recordId, savedRecord } = editor;
  const youngIds = useCacheSelector(() =>
    cache.listByField("animals", "litterId", recordId).map(({ id }) => id),
  );
  const form = useRecordForm(
    editor,
    createLitterSchema(cache, youngIds, useToday(), savedRecord),
    (record) => getLitterInput(record ?? getParentInput(cache.getRecord("animals", parentId))),
  );
  const { control } = form;
  const [damId, sireId, matedOn] = useWatch({ control, name: ["damId", "sireId", "matedOn"] });
  const optionalValues = useWatch({ control, name: ["leavesOn", "name", "notes"] });
  const dam = useRecord("animals", damId);
  const sire = useRecord("animals", sireId);

  function getEstimate(input: Pick<LitterInput, "damId" | "matedOn">): string {
    const species = cache.getRecord("animals", input.damId)?.species;
    const isDateValid = dateField.safeParse(input.matedOn).success;
    return (species && isDateValid && estimateDueDate(input.matedOn, species)) || "";
  }

  /** The due date derives from the mating date and the dam's species, unless it was edited. */
  function updateDueDate(): void {
    const input = form.getValues();
    if (input.dueOn === "" || input.dueOn === getEstimate({ damId, matedOn }))
      form.setValue("dueOn", getEstimate(input), { shouldDirty: true });
  }

  async function saveLitter(values: LitterValues): Promise<void> {
    if (savedRecord) {
      await editor.saveMutation(
        buildUpdateMutation("litters", savedRecord, values),
        ...buildYoungUpdates(cache, savedRecord, values),
      );
      goBack();
    } else {
      await editor.saveMutation(buildCreateMutation("litters", { id: recordId, ...values }, {}));
      router.replace(`/litters/${recordId}`);
    }
    showSnackbar(t("breeding.litter.saved"));
  }

  if (editor.isNotFound) return <NotFoundScreen />;
  return (
    <FormScreen
      title={t(savedRecord ? "breeding.litter.edit" : "breeding.litter.new")}
      form={form}
      draftKey={`litter:${litterId ?? parentId ?? "new"}`}
      onSubmit={saveLitter}
    >
      {youngIds.length > 0 && (
        <Notice tone="accent" icon={Info} title={t("breeding.litter.youngFollow")} />
      )}
      <Card>
        <ParentField
          control={control}
          name="damId"
          criteria={{
            role: "dam",
            species: sire?.species,
            childIds: youngIds,
            otherParentId: sireId,
          }}
          newParentDefaults={{ breed: sire?.breed ?? null, isExternal: false }}
          onValueChange={updateDueDate}
        />
        <ParentField
          control={control}
          name="sireId"
          criteria={{
            role: "sire",
            species: dam?.species,
            childIds: youngIds,
            otherParentId: damId,
          }}
          newParentDefaults={{ breed: dam?.breed ?? null, isExternal: true }}
        />
        {dam && sire && <SharedAncestorsNotice dam={dam} sire={sire} />}
      </Card>
      <Card>
        <DateTimeField
          control={control}
          name="matedOn"
          mode="date"
          label={t("breeding.litter.matedOn")}
          isClearable
          onValueChange={updateDueDate}
        />
        <LaterMatingFields form={form} />
        <DateTimeField
          control={control}
          name="dueOn"
          mode="date"
          label={t("breeding.litter.dueOn")}
          isClearable
        />
        <DateTimeField
          control={control}
          name="bornOn"
          mode="date"
          label={t("breeding.litter.bornOn")}
          isClearable
        />
      </Card>
      <OptionalFields hasValues={optionalValues.some(Boolean)}>
        <Card>
          <DateTimeField
            control={control}
            name="leavesOn"
            mode="date"
            label={t("breeding.litter.leavesOn")}
            hint={dam && isDogOrCat(dam.species) ? t("breeding.litter.leavesOnHint") : undefined}
            isClearable
          />
          <TextField
            control={control}
            name="name"
            label={t("breeding.litter.name")}
            hint={t("breeding.litter.nameHint")}
          />
          <TextField control={control} name="notes" kind="paragraph" label={t("common.notes")} />
          <TextConflictNotice recordId={recordId} field="notes" />
        </Card>
      </OptionalFields>
    </FormScreen>
  );
}
