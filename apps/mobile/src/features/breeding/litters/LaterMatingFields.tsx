import {
  MAX_LATER_MATING_COUNT,
  type LitterInput,
  type LitterValues,
} from "@faunaday/shared/domains/breeding/schemas/litter";
import { dateField } from "@faunaday/shared/forms/fields";
import { t } from "@faunaday/shared/i18n/translate";
import { addDays } from "@faunaday/shared/time/time";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { DateTimeField } from "@/components/forms/DateTimeField";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { Button } from "@/components/ui/Button";

const MATING_INTERVAL_DAYS = 2;

export function LaterMatingFields({
  form,
}: {
  form: SchemaForm<LitterInput, LitterValues>;
}): ReactNode {
  const { control } = form;
  const [matedOn, dates] = useWatch({ control, name: ["matedOn", "laterMatingDates"] });
  const lastDate = dateField.safeParse(dates.at(-1) ?? matedOn).data;

  function addMating(date: string): void {
    form.setValue("laterMatingDates", [...form.getValues("laterMatingDates"), date], {
      shouldDirty: true,
    });
  }

  return (
    <>
      {dates.map((_date, index) => (
        <DateTimeField
          key={index}
          control={control}
          name={`laterMatingDates.${index}`}
          mode="date"
          label={t("breeding.litter.laterMating", { number: index + 2 })}
          isClearable
        />
      ))}
      {lastDate && dates.length < MAX_LATER_MATING_COUNT ? (
        <Button
          label={t("breeding.litter.addMating")}
          icon={Plus}
          size="small"
          variant="secondary"
          onPress={() => addMating(addDays(lastDate, MATING_INTERVAL_DAYS))}
        />
      ) : null}
    </>
  );
}
