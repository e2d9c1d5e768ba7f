import { t } from "@faunaday/shared/i18n/translate";
import type { ImportOptions, ImportPreview, ImportQuestionCode } from "@faunaday/shared/types/api";
import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import PawPrint from "lucide-react-native/icons/paw-print";
import Scale from "lucide-react-native/icons/scale";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { ChipGroup, type ChoiceOption } from "@/components/ui/Chip";
import { IconBadge } from "@/components/ui/IconBadge";
import { Text } from "@/components/ui/Text";
import { SPECIES_OPTIONS } from "@/features/animals/animalOptions";

import { ImportStepLayout } from "./ImportStepLayout";
import type { ImportWizard } from "./useImportWizard";

type AnswerName = "dateOrder" | "weightUnit" | "defaultSpecies";

interface QuestionDefinition {
  answerName: AnswerName;
  icon: LucideIcon;
  choices: readonly ChoiceOption<ImportOptions[AnswerName]>[];
}

const QUESTIONS: Record<ImportQuestionCode, QuestionDefinition> = {
  ambiguous_date_order: {
    answerName: "dateOrder",
    icon: CalendarDays,
    choices: [
      { value: "dmy", label: t("dataTransfer.questions.dmy") },
      { value: "mdy", label: t("dataTransfer.questions.mdy") },
    ],
  },
  ambiguous_weight_unit: {
    answerName: "weightUnit",
    icon: Scale,
    choices: [
      { value: "kg", label: t("dataTransfer.questions.kg") },
      { value: "lb", label: t("dataTransfer.questions.lb") },
    ],
  },
  missing_species: { answerName: "defaultSpecies", icon: PawPrint, choices: SPECIES_OPTIONS },
};

/** No option is preselected, so that an ambiguous value requires an explicit choice. */
export function ImportQuestionsStep({
  wizard,
  preview,
}: {
  wizard: ImportWizard;
  preview: ImportPreview;
}): ReactNode {
  const [options, setOptions] = useState(preview.options);
  const isComplete = preview.questions.every(({ code }) => options[QUESTIONS[code].answerName]);

  return (
    <ImportStepLayout
      wizard={wizard}
      stepName="questions"
      heading={{
        title: t("dataTransfer.questions.title", { count: preview.questions.length }),
        message: t("dataTransfer.questions.message"),
      }}
      action={{
        label: t("dataTransfer.import.continue"),
        isDisabled: !isComplete,
        onPress: () => wizard.submitOptions(options),
      }}
    >
      {preview.questions.map(({ code, rowNumber, value }) => {
        const { answerName, icon, choices } = QUESTIONS[code];
        const label = t(`dataTransfer.questions.${code}`);
        return (
          <Card key={code}>
            <View className="flex-row items-center gap-3">
              <IconBadge icon={icon} />
              <View className="flex-1">
                <Text variant="title">{label}</Text>
                <Text variant="secondary">
                  {t("dataTransfer.questions.example", { rowNumber, value })}
                </Text>
              </View>
            </View>
            <ChipGroup
              label={label}
              options={choices}
              value={options[answerName]}
              onChange={(answer) => setOptions({ ...options, [answerName]: answer })}
            />
          </Card>
        );
      })}
    </ImportStepLayout>
  );
}
