import { t } from "@faunaday/shared/i18n/translate";
import type { ImportOptions, ImportPreview, ImportQuestionCode } from "@faunaday/shared/types/api";
import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import PawPrint from "lucide-react-native/icons/paw-print";
import Scale from "lucide-react-native/icons/scale";
import Table2 from "lucide-react-native/icons/table-2";
import { useState, type ReactNode } from "react";

import type { ChoiceOption } from "@/components/ui/Chip";
import { SPECIES_OPTIONS } from "@/features/animals/animalOptions";
import { useWeightUnit } from "@/stores/workspace";

import { createFieldOption, formatColumnTitle, formatSampleValues } from "./columnLabels";
import { ImportQuestionCard } from "./ImportQuestionCard";
import {
  ANSWER_NAMES,
  countQuestions,
  hasAllAnswers,
  listUncertainColumns,
} from "./importQuestions";
import { ImportStepLayout, StepHeading } from "./ImportStepLayout";
import type { ImportWizard } from "./useImportWizard";

interface QuestionDefinition {
  icon: LucideIcon;
  options: readonly ChoiceOption<string | null | undefined>[];
}

const QUESTIONS: Record<ImportQuestionCode, QuestionDefinition> = {
  ambiguous_date_order: {
    icon: CalendarDays,
    options: [
      { value: "dmy", label: t("dataTransfer.questions.dmy") },
      { value: "mdy", label: t("dataTransfer.questions.mdy") },
    ],
  },
  ambiguous_weight_unit: {
    icon: Scale,
    options: [
      { value: "kg", label: t("dataTransfer.questions.kg") },
      { value: "lb", label: t("dataTransfer.questions.lb") },
    ],
  },
  missing_species: { icon: PawPrint, options: SPECIES_OPTIONS },
};

export function ImportQuestionsStep({
  wizard,
  preview,
}: {
  wizard: ImportWizard;
  preview: ImportPreview;
}): ReactNode {
  const weightUnit = useWeightUnit();
  const asksWeightUnit = preview.questions.some(({ code }) => code === "ambiguous_weight_unit");
  const [options, setOptions] = useState<ImportOptions>({
    ...preview.options,
    weightUnit: preview.options.weightUnit ?? (asksWeightUnit ? weightUnit : null),
  });
  const { columnMapping } = options;

  return (
    <ImportStepLayout
      wizard={wizard}
      stepName="questions"
      action={{
        label: t("dataTransfer.import.continue"),
        isDisabled: !hasAllAnswers(preview, options),
        onPress: () => wizard.submitOptions(options),
      }}
    >
      <StepHeading
        title={t("dataTransfer.questions.title", { count: countQuestions(preview) })}
        message={t("dataTransfer.questions.message")}
      />
      {listUncertainColumns(preview).map((column) => (
        <ImportQuestionCard
          key={column.index}
          icon={Table2}
          label={t("dataTransfer.questions.column", { header: formatColumnTitle(column) })}
          detail={formatSampleValues(column)}
          options={column.closeFields.map(createFieldOption)}
          value={columnMapping?.[column.index]}
          onChange={(field) =>
            setOptions({
              ...options,
              columnMapping: { ...columnMapping, [column.index]: field ?? column.field },
            })
          }
        />
      ))}
      {preview.questions.map(({ code, rowNumber, value }) => (
        <ImportQuestionCard
          key={code}
          {...QUESTIONS[code]}
          label={t(`dataTransfer.questions.${code}`)}
          detail={t("dataTransfer.questions.example", { rowNumber, value })}
          value={options[ANSWER_NAMES[code]]}
          onChange={(answer) => setOptions({ ...options, [ANSWER_NAMES[code]]: answer })}
        />
      ))}
    </ImportStepLayout>
  );
}
