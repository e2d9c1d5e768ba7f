import { buildLitterWeighing } from "@faunaday/shared/domains/breeding/actions/litters";
import { formatLitterName } from "@faunaday/shared/domains/breeding/formatters/litters";
import {
  createLitterWeightsSchema,
  type LitterWeightsInput,
  type LitterWeightsValues,
} from "@faunaday/shared/domains/breeding/schemas/litterWeights";
import { t } from "@faunaday/shared/i18n/translate";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { useSchemaForm, type SchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { ListCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";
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

function LitterWeightsForm({ summary, young }: RemainingYoungProps): ReactNode {
  const workspace = useWorkspace();
  const today = useToday();
  const form = useSchemaForm(createLitterWeightsSchema(summary.litter, today), {
    measuredOn: today,
    gramsByAnimalId: Object.fromEntries(young.map(({ id }) => [id, ""])),
  });

  async function saveWeights(values: LitterWeightsValues): Promise<void> {
    await workspace.saveMutations(...buildLitterWeighing(workspace.cache, values));
    showSnackbar(
      t("breeding.weights.saved", { count: compact(Object.values(values.gramsByAnimalId)).length }),
    );
    goBack();
  }

  return (
    <FormScreen
      title={t("breeding.weights.title")}
      form={form}
      draftKey={`litter-weights:${summary.id}`}
      summary={<WeighingProgress form={form} />}
      onSubmit={saveWeights}
    >
      <DateTimeField
        control={form.control}
        name="measuredOn"
        mode="date"
        label={t("health.weight.measuredOn")}
      />
      <Section title={formatLitterName(summary)}>
        <ListCard>
          {young.map((animal) => (
            <WeightRow key={animal.id} form={form} animal={animal} />
          ))}
        </ListCard>
      </Section>
    </FormScreen>
  );
}

export function LitterWeightsScreen({ litterId }: { litterId: string }): ReactNode {
  return (
    <WithRemainingYoung
      litterId={litterId}
      title={t("breeding.weights.title")}
      renderForm={(props) => <LitterWeightsForm {...props} />}
    />
  );
}
