import {
  buildSingleBirthRecording,
  getNewbornName,
} from "@faunaday/shared/domains/breeding/actions/litters";
import { formatLitterName } from "@faunaday/shared/domains/breeding/formatters/litters";
import {
  createBirthSchema,
  getBirthInput,
  type BirthValues,
} from "@faunaday/shared/domains/breeding/schemas/young";
import type { LitterSummary } from "@faunaday/shared/domains/breeding/selectors/litters";
import { formatClockTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { ChipField } from "@/components/forms/ChipField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { FieldRow } from "@/components/forms/FieldRow";
import { FormScreen } from "@/components/forms/FormScreen";
import { SwitchField } from "@/components/forms/SwitchField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { WeightField } from "@/components/forms/WeightField";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card } from "@/components/ui/Card";
import { SEX_OPTIONS } from "@/features/animals/animalOptions";
import { useNowMs, useToday } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useActiveOrganisation } from "@/stores/workspace";

import { CollarField } from "./CollarPicker";
import { useLitterSummary } from "../litters/useLitterSummary";

function BirthForm({ summary }: { summary: LitterSummary }): ReactNode {
  const { workspace, location } = useActiveOrganisation();
  const form = useSchemaForm(
    createBirthSchema(summary.litter, useToday()),
    getBirthInput(summary, useNowMs(), location.timezone),
  );
  const { control } = form;
  const isStillborn = useWatch({ control, name: "isStillborn" });

  async function saveBirth(values: BirthValues): Promise<void> {
    await workspace.saveMutations(...buildSingleBirthRecording(summary, values));
    showSnackbar(
      t("whelping.saved", {
        name: getNewbornName(summary, values),
        time: formatClockTime(values.birthTime),
      }),
    );
    goBack();
  }

  return (
    <FormScreen
      title={t(`whelping.bornNow.${summary.species}`)}
      subtitle={formatLitterName(summary)}
      form={form}
      draftKey={`litter-birth:${summary.id}`}
      onSubmit={saveBirth}
    >
      <Card>
        <WeightField
          control={control}
          name="grams"
          kind="integer"
          metricLabel={t("breeding.young.birthWeight")}
          poundsLabel={t("breeding.young.birthWeightInPounds")}
          autoFocus
        />
        <ChipField
          control={control}
          name="sex"
          label={t("animals.fields.sex")}
          options={SEX_OPTIONS}
          isGrid
        />
        {!isStillborn && <CollarField control={control} name="collarColor" />}
      </Card>
      <Card>
        <SwitchField control={control} name="isStillborn" label={t("whelping.stillborn")} />
        <FieldRow>
          <DateTimeField
            control={control}
            name="bornOn"
            mode="date"
            label={t("breeding.litter.bornOn")}
          />
          <DateTimeField
            control={control}
            name="birthTime"
            mode="time"
            label={t("breeding.weights.time")}
          />
        </FieldRow>
      </Card>
    </FormScreen>
  );
}

/** Records one birth as it happens. */
export function BirthScreen({ litterId }: { litterId: string }): ReactNode {
  const summary = useLitterSummary(litterId);
  return summary ? <BirthForm summary={summary} /> : <NotFoundScreen />;
}
