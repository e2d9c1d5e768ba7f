import {
  boxSeriesSchema,
  listNewBoxNames,
  type BoxSeriesValues,
} from "@faunaday/shared/domains/boarding/schemas/box";
import { listLocationBoxes } from "@faunaday/shared/domains/boarding/selectors/boxes";
import { t } from "@faunaday/shared/i18n/translate";
import { buildCreateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { FieldRow } from "@/components/forms/FieldRow";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { Notice } from "@/components/ui/Notice";
import { showSnackbar } from "@/stores/feedback";
import { useActiveOrganisation } from "@/stores/workspace";

const DEFAULT_SERIES_LENGTH = 10;

export function BoxSeriesScreen(): ReactNode {
  const { workspace, location } = useActiveOrganisation();
  // Read once, or the saved names would be reported as duplicates while the screen closes.
  const [boxes] = useState(() => listLocationBoxes(workspace.cache, location.id));
  const highestNumber = Math.max(
    0,
    ...boxes.map(({ name }) => Number(/\d{1,3}$/.exec(name)?.[0] ?? 0)),
  );
  const form = useSchemaForm(boxSeriesSchema, {
    prefix: t("boarding.series.defaultPrefix"),
    firstNumber: String(highestNumber + 1),
    lastNumber: String(highestNumber + DEFAULT_SERIES_LENGTH),
    capacity: "1",
  });
  const { control } = form;
  const series = boxSeriesSchema.safeParse(useWatch({ control })).data;
  const names = series ? listNewBoxNames(series, boxes) : [];

  async function saveBoxes({ capacity }: BoxSeriesValues): Promise<void> {
    await workspace.saveMutations(
      ...names.map((name) =>
        buildCreateMutation(
          "boxes",
          {
            id: generateId(),
            locationId: location.id,
            name,
            capacity,
            active: true,
            isGroupArea: false,
          },
          {},
        ),
      ),
    );
    showSnackbar(t("boarding.series.added", { count: names.length }));
    goBack();
  }

  return (
    <FormScreen
      title={t("boarding.series.title")}
      form={form}
      draftKey="box-series"
      submitLabel={t("boarding.series.submit", { count: names.length })}
      disabledReason={series && names.length === 0 ? t("boarding.series.allTaken") : undefined}
      onSubmit={saveBoxes}
    >
      <TextField control={control} name="prefix" kind="name" label={t("boarding.boxes.name")} />
      <FieldRow>
        <TextField
          control={control}
          name="firstNumber"
          kind="integer"
          label={t("boarding.series.firstNumber")}
        />
        <TextField
          control={control}
          name="lastNumber"
          kind="integer"
          label={t("boarding.series.lastNumber")}
        />
      </FieldRow>
      <TextField
        control={control}
        name="capacity"
        kind="integer"
        label={t("boarding.boxes.capacity")}
        hint={t("boarding.series.capacityHint")}
      />
      {names.length > 0 && (
        <Notice
          tone="accent"
          icon={LayoutGrid}
          title={t("boarding.series.preview", {
            count: names.length,
            first: names[0] ?? "",
            last: names.at(-1) ?? "",
          })}
          message={t("boarding.series.previewHint")}
        />
      )}
    </FormScreen>
  );
}
