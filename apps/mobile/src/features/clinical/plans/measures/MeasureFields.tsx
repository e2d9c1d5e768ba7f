import {
  MAX_MEASURE_COUNT,
  type TreatmentPlanInput,
  type TreatmentPlanValues,
} from "@faunaday/shared/domains/clinical/schemas/treatmentPlan";
import { findMeasuredValue } from "@faunaday/shared/domains/clinical/selectors/measures";
import { t } from "@faunaday/shared/i18n/translate";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import type { PlanMeasure } from "@faunaday/shared/types/api";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useFieldArray, useFormState } from "react-hook-form";
import { View } from "react-native";

import { FieldError } from "@/components/forms/Field";
import { TextField } from "@/components/forms/TextField";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { AddListItem } from "@/components/ui/AddListItem";
import { ListCard } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Section } from "@/components/ui/Section";
import { confirmAction } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

interface MeasureFieldsProps {
  form: SchemaForm<TreatmentPlanInput, TreatmentPlanValues>;
  planId: string;
}

export function MeasureFields({ form: { control }, planId }: MeasureFieldsProps): ReactNode {
  const { cache } = useWorkspace();
  const { fields, append, remove } = useFieldArray({ control, name: "measures" });
  const error = useFormState({ control, name: "measures" }).errors.measures;

  async function removeMeasure({ measureId, name }: PlanMeasure, index: number): Promise<void> {
    const hasValues = cache
      .listByField("sessions", "planId", planId)
      .some((session) => findMeasuredValue(session, measureId) !== undefined);
    const dialog = {
      title: t("treatmentPlans.measures.removalTitle", { name }),
      message: t("treatmentPlans.measures.removalMessage"),
      confirmLabel: t("treatmentPlans.measures.removalConfirm"),
      isDestructive: true,
    };
    if (!hasValues || (await confirmAction(dialog))) remove(index);
  }

  return (
    <Section title={t("treatmentPlans.measures.title")}>
      <ListCard>
        {fields.map((measure, index) => (
          <View key={measure.id} className="flex-row gap-2 py-cardPadding pl-cardPadding pr-1">
            <TextField
              control={control}
              name={`measures.${index}.name`}
              label={t("treatmentPlans.measures.name", { position: index + 1 })}
              placeholder={t("treatmentPlans.measures.namePlaceholder")}
              className="flex-[5]"
            />
            <TextField
              control={control}
              name={`measures.${index}.unit`}
              label={t("treatmentPlans.measures.unit")}
              placeholder={t("treatmentPlans.measures.unitPlaceholder")}
              autoCapitalize="none"
              className="flex-[2]"
            />
            <View className="pt-7">
              <IconButton
                icon={X}
                label={t("treatmentPlans.measures.remove", { position: index + 1 })}
                onPress={() => removeMeasure(measure, index)}
              />
            </View>
          </View>
        ))}
        {fields.length < MAX_MEASURE_COUNT && (
          <AddListItem
            title={t("treatmentPlans.measures.add")}
            subtitle={t("treatmentPlans.measures.addHint")}
            onPress={() => append({ measureId: generateId(), name: "", unit: "" })}
          />
        )}
      </ListCard>
      <FieldError message={error?.root?.message ?? error?.message} />
    </Section>
  );
}
