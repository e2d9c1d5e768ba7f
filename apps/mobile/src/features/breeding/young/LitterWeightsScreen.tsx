import { buildLitterWeighing } from "@faunaday/shared/domains/breeding/actions/litters";
import { formatLitterName } from "@faunaday/shared/domains/breeding/formatters/litters";
import {
  createLitterWeightsSchema,
  type LitterWeightsInput,
  type LitterWeightsValues,
} from "@faunaday/shared/domains/breeding/schemas/litterWeights";
import { listWeighingWarnings } from "@faunaday/shared/domains/breeding/selectors/weighingWarnings";
import { t } from "@faunaday/shared/i18n/translate";
import { toClockTime } from "@faunaday/shared/time/time";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { FieldRow } from "@/components/forms/FieldRow";
import { FormScreen } from "@/components/forms/FormScreen";
import { useSchemaForm, type SchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { ListCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useNowMs, useToday } from "@/stores/clock";
import { confirmAction, showSnackbar } from "@/stores/feedback";
import { useActiveLocation, useWeightUnit, useWorkspace } from "@/stores/workspace";
import { MAX_HEADER_FONT_SCALE } from "@/theme/fontScale";

import { WeightRow } from "./WeightRow";
import { WithRemainingYoung, type RemainingYoungProps } from "./WithRemainingYoung";

function WeighingProgress({
  form,
}: {
  form: SchemaForm<LitterWeightsInput, LitterWeightsValues>;
}): ReactNode {
  const inputs = Object.values(useWatch({ control: form.control, name: "gramsByAnimalId" }));
  return (
    <>
      <Text variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {t("breeding.countOfTotal", { count: compact(inputs).length, total: inputs.length })}
      </Text>
      <Text variant="secondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {t("breeding.weights.progressCaption")}
      </Text>
    </>
  );
}

function confirmWarnings(warnings: readonly string[]): Promise<boolean> {
  return confirmAction({
    title: t("breeding.weights.anomaly.title", { count: warnings.length }),
    message: warnings.join("\n"),
    confirmLabel: t("health.weight.anomaly.confirm"),
    cancelLabel: t("health.weight.anomaly.cancel"),
  });
}

function LitterWeightsForm({
  summary,
  young,
  focusedAnimalId,
}: RemainingYoungProps & { focusedAnimalId?: string }): ReactNode {
  const workspace = useWorkspace();
  const today = useToday();
  const { timezone } = useActiveLocation();
  const weightUnit = useWeightUnit();
  const form = useSchemaForm(createLitterWeightsSchema(summary.litter, today), {
    measuredOn: today,
    clockTime: toClockTime(useNowMs(), timezone),
    gramsByAnimalId: Object.fromEntries(young.map(({ id }) => [id, ""])),
  });

  async function saveWeights(values: LitterWeightsValues): Promise<false | void> {
    const warnings = listWeighingWarnings(workspace.cache, values, weightUnit);
    if (warnings.length > 0 && !(await confirmWarnings(warnings))) return false;

    const mutations = buildLitterWeighing(workspace.cache, values, timezone);
    await workspace.saveMutations(...mutations);
    showSnackbar(t("breeding.weights.saved", { count: mutations.length }));
    goBack();
  }

  function focusRow(index: number): void {
    const animal = young[index];
    if (animal) form.setFocus(`gramsByAnimalId.${animal.id}`);
    else Keyboard.dismiss();
  }

  return (
    <FormScreen
      title={t("breeding.weights.title")}
      form={form}
      draftKey={`litter-weights:${summary.id}`}
      summary={<WeighingProgress form={form} />}
      onSubmit={saveWeights}
    >
      <FieldRow>
        <DateTimeField
          control={form.control}
          name="measuredOn"
          mode="date"
          label={t("health.weight.measuredOn")}
        />
        <DateTimeField
          control={form.control}
          name="clockTime"
          mode="time"
          label={t("breeding.weights.time")}
        />
      </FieldRow>
      <Section title={formatLitterName(summary)}>
        <ListCard>
          {young.map((animal, index) => (
            <WeightRow
              key={animal.id}
              form={form}
              animal={animal}
              autoFocus={focusedAnimalId ? animal.id === focusedAnimalId : index === 0}
              onSubmitEditing={() => focusRow(index + 1)}
            />
          ))}
        </ListCard>
      </Section>
    </FormScreen>
  );
}

export function LitterWeightsScreen({
  litterId,
  animalId,
}: {
  litterId: string;
  animalId?: string;
}): ReactNode {
  return (
    <WithRemainingYoung
      litterId={litterId}
      title={t("breeding.weights.title")}
      renderForm={(props) => <LitterWeightsForm {...props} focusedAnimalId={animalId} />}
    />
  );
}
