import { formatLitterName } from "@faunaday/shared/domains/breeding/formatters/litters";
import { isLivingOwnAnimal } from "@faunaday/shared/domains/breeding/rules/litters";
import { buildHealthRecordCreation } from "@faunaday/shared/domains/records/actions/health";
import {
  createHealthRecordSchema,
  getHealthRecordInput,
  getRenewalInput,
  type HealthRecordValues,
} from "@faunaday/shared/domains/records/schemas/health";
import { t } from "@faunaday/shared/i18n/translate";
import { buildDeleteMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import type { HealthRecordKind } from "@faunaday/shared/types/api";
import { xor } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Field } from "@/components/forms/Field";
import { FormScreen } from "@/components/forms/FormScreen";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { HealthRecordFields } from "@/features/health/HealthRecordFields";
import { useToday } from "@/stores/clock";
import { reportOutcome, showSnackbar } from "@/stores/feedback";
import { useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { WithRemainingYoung, type RemainingYoungProps } from "./WithRemainingYoung";

interface LitterHealthFormProps extends RemainingYoungProps {
  kind: HealthRecordKind;
  previousDoseId?: string;
}

function LitterHealthForm({
  summary,
  young,
  kind,
  previousDoseId,
}: LitterHealthFormProps): ReactNode {
  const workspace = useWorkspace();
  const today = useToday();
  const previousDose = useRecord("healthRecords", previousDoseId);
  const [recipientIds, setRecipientIds] = useState(() => young.map(({ id }) => id));
  const birthDate = young.find(({ id }) => recipientIds.includes(id))?.birthDate;
  const form = useSchemaForm(
    createHealthRecordSchema(today, { birthDate: birthDate ?? summary.dam?.birthDate }),
    previousDose ? getRenewalInput(today, previousDose) : getHealthRecordInput(today, { kind }),
  );
  const { dam } = summary;
  const candidates = dam && isLivingOwnAnimal(dam) ? [...young, dam] : young;

  async function saveHealthRecords(values: HealthRecordValues): Promise<void> {
    const records = recipientIds.map((animalId) => ({ id: generateId(), animalId, ...values }));
    const deletions = records.map(({ id }) => buildDeleteMutation("healthRecords", id));
    await workspace.saveMutations(...records.map(buildHealthRecordCreation));
    showSnackbar(t("breeding.health.saved", { count: records.length }), {
      label: t("common.undo"),
      onPress: () => reportOutcome(workspace.saveMutations(...deletions)),
    });
    goBack();
  }

  return (
    <FormScreen
      title={t("breeding.health.title")}
      subtitle={formatLitterName(summary)}
      form={form}
      draftKey={`litter-health:${summary.id}:${previousDoseId ?? kind}`}
      submitLabel={t("breeding.health.submit", { count: recipientIds.length })}
      disabledReason={
        recipientIds.length === 0 ? t("breeding.health.recipientRequired") : undefined
      }
      onSubmit={saveHealthRecords}
    >
      <Card>
        <Field label={t("breeding.health.recipients")}>
          <View className="flex-row flex-wrap gap-2">
            {candidates.map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={id === dam?.id ? t("breeding.namedDam", { name }) : name}
                isSelected={recipientIds.includes(id)}
                onPress={() => setRecipientIds((ids) => xor(ids, [id]))}
              />
            ))}
          </View>
        </Field>
      </Card>
      <HealthRecordFields form={form} animal={young[0]} />
    </FormScreen>
  );
}

interface LitterHealthScreenProps {
  litterId: string;
  kind?: string;
  previousDoseId?: string;
}

export function LitterHealthScreen({
  litterId,
  kind,
  previousDoseId,
}: LitterHealthScreenProps): ReactNode {
  return (
    <WithRemainingYoung
      litterId={litterId}
      title={t("breeding.health.title")}
      renderForm={(props) => (
        <LitterHealthForm
          {...props}
          previousDoseId={previousDoseId}
          kind={kind === "parasite_treatment" ? kind : "vaccination"}
        />
      )}
    />
  );
}
