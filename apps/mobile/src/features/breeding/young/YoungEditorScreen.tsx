import { buildBirthRecording } from "@faunaday/shared/domains/breeding/actions/litters";
import {
  formatLitterName,
  formatYoungCount,
} from "@faunaday/shared/domains/breeding/formatters/litters";
import {
  createYoungSchema,
  getYoungInput,
  getYoungRowInput,
  MAX_NEW_YOUNG_COUNT,
  type YoungValues,
} from "@faunaday/shared/domains/breeding/schemas/young";
import type { LitterSummary } from "@faunaday/shared/domains/breeding/selectors/litters";
import { t } from "@faunaday/shared/i18n/translate";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";

import { confirmDiscard } from "@/components/forms/confirmDiscard";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { NumberStepper } from "@/components/ui/NumberStepper";
import { useToday } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

import { YoungCard } from "./YoungCard";
import { useLitterSummary } from "../litters/useLitterSummary";

function YoungForm({ summary }: { summary: LitterSummary }): ReactNode {
  const workspace = useWorkspace();
  const today = useToday();
  const form = useSchemaForm(
    createYoungSchema(summary.litter, today),
    getYoungInput(summary, today),
  );
  const { fields: rows, append, remove } = useFieldArray({ control: form.control, name: "young" });
  const youngCountText = formatYoungCount(summary.species, rows.length);

  function addRow(): void {
    append(getYoungRowInput(summary.species, [...summary.young, ...form.getValues("young")]), {
      shouldFocus: false,
    });
  }

  async function removeRow(index: number): Promise<void> {
    const { sex, coatColor, grams } = form.getValues(`young.${index}`);
    const hasDetails = sex !== "unknown" || coatColor !== "" || grams !== "";
    if (!hasDetails || (await confirmDiscard())) remove(index);
  }

  async function saveYoung(values: YoungValues): Promise<void> {
    await workspace.saveMutations(...buildBirthRecording(summary, values));
    showSnackbar(t("breeding.young.added", { young: youngCountText }));
    goBack();
  }

  return (
    <FormScreen
      title={t(`breeding.young.add.${summary.species}`)}
      subtitle={formatLitterName(summary)}
      form={form}
      draftKey={`litter-young:${summary.id}`}
      submitLabel={t("breeding.young.submit", { young: youngCountText })}
      onSubmit={saveYoung}
    >
      <Card>
        <DateTimeField
          control={form.control}
          name="bornOn"
          mode="date"
          label={t("breeding.litter.bornOn")}
        />
        <TextField
          control={form.control}
          name="breed"
          kind="name"
          label={t("animals.fields.breed")}
        />
        <NumberStepper
          label={t(`breeding.young.titles.${summary.species}`)}
          value={rows.length}
          minimum={1}
          maximum={MAX_NEW_YOUNG_COUNT}
          onChange={(rowCount) => (rowCount > rows.length ? addRow() : removeRow(rowCount))}
        />
      </Card>
      {rows.map((row, index) => (
        <YoungCard
          key={row.id}
          form={form}
          index={index}
          onRemove={rows.length > 1 ? () => removeRow(index) : undefined}
        />
      ))}
      {rows.length < MAX_NEW_YOUNG_COUNT && (
        <Button
          label={t("breeding.young.addAnother")}
          icon={Plus}
          variant="secondary"
          onPress={addRow}
        />
      )}
    </FormScreen>
  );
}

export function YoungEditorScreen({ litterId }: { litterId: string }): ReactNode {
  const summary = useLitterSummary(litterId);
  return summary ? <YoungForm summary={summary} /> : <NotFoundScreen />;
}
