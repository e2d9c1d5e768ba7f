import type { YoungInput, YoungValues } from "@faunaday/shared/domains/breeding/schemas/young";
import { t } from "@faunaday/shared/i18n/translate";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { ChipField } from "@/components/forms/ChipField";
import { FieldRow } from "@/components/forms/FieldRow";
import { TextField } from "@/components/forms/TextField";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { WeightField } from "@/components/forms/WeightField";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { SEX_OPTIONS } from "@/features/animals/animalOptions";
import { useWeightUnit } from "@/stores/workspace";

import { CollarField } from "./CollarPicker";

interface YoungCardProps {
  form: SchemaForm<YoungInput, YoungValues>;
  index: number;
  onRemove?: () => void;
}

export function YoungCard({ form: { control }, index, onRemove }: YoungCardProps): ReactNode {
  const name = useWatch({ control, name: `young.${index}.name` });
  const weightUnit = useWeightUnit();
  return (
    <Card>
      <TextField
        control={control}
        name={`young.${index}.name`}
        kind="name"
        label={t("animals.fields.name")}
        selectTextOnFocus
        action={
          onRemove && (
            <IconButton
              icon={Trash}
              label={t("breeding.young.remove", { name })}
              onPress={onRemove}
            />
          )
        }
      />
      <ChipField
        control={control}
        name={`young.${index}.sex`}
        label={t("animals.fields.sex")}
        options={SEX_OPTIONS}
        isGrid
      />
      <CollarField control={control} name={`young.${index}.collarColor`} />
      <FieldRow minFieldWidth={weightUnit === "lb" ? 200 : undefined}>
        <TextField
          control={control}
          name={`young.${index}.coatColor`}
          label={t("breeding.colour")}
        />
        <WeightField
          control={control}
          name={`young.${index}.grams`}
          kind="integer"
          metricLabel={t("breeding.young.birthWeight")}
          poundsLabel={t("breeding.young.birthWeightInPounds")}
        />
      </FieldRow>
    </Card>
  );
}
