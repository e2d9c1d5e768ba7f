import { listDisplayWeekdays } from "@faunaday/shared/domains/identity/formatters/hours";
import {
  getHoursInput,
  hoursSchema,
  type HoursValues,
} from "@faunaday/shared/domains/identity/schemas/hours";
import { listActiveStaff } from "@faunaday/shared/domains/identity/selectors/staff";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { LocationRead } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";

import { FieldError } from "@/components/forms/Field";
import { FormScreen } from "@/components/forms/FormScreen";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { ListCard } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector, useRecord, useRecords } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useActiveLocation } from "@/stores/workspace";

import { WeekdayHours } from "./WeekdayHours";

function HoursForm({ location }: { location: LocationRead }): ReactNode {
  const editor = useRecordEditor("locations", location.id, ["hoursRules"]);
  const { savedRecord = location } = editor;
  const form = useRecordForm(
    editor,
    hoursSchema,
    (record = location) => getHoursInput(record.hoursRules),
    { hoursRules: "days", rules: "days" },
  );
  const { field, fieldState } = useController({ control: form.control, name: "days" });
  const [expandedWeekday, setExpandedWeekday] = useState<number>();
  const hasSeveralLocations = useRecords("locations").length > 1;
  const hasOperators = useCacheSelector((cache) =>
    listActiveStaff(cache).some(({ role }) => role === "operator"),
  );

  async function saveHours({ days }: HoursValues): Promise<void> {
    // The form groups the rules by weekday, so an unedited list is compared in that order.
    const baseRules = getHoursInput(savedRecord.hoursRules).days.flat();
    await editor.saveMutation(
      buildUpdateMutation(
        "locations",
        { ...savedRecord, hoursRules: baseRules },
        { hoursRules: days.flat() },
      ),
    );
    showSnackbar(t("settings.saved"));
    goBack();
  }

  return (
    <FormScreen
      title={t("settings.menu.hours.title")}
      subtitle={hasSeveralLocations ? location.name : undefined}
      form={form}
      draftKey={`hours:${location.id}`}
      onSubmit={saveHours}
    >
      <Text variant="secondary">
        {t(hasOperators ? "settings.hours.hintWithOperators" : "settings.hours.hint")}
      </Text>
      {field.value.flat().length === 0 && (
        <Notice
          title={t("settings.hours.unrestrictedTitle")}
          message={t("settings.hours.unrestrictedMessage")}
        />
      )}
      <FieldError message={fieldState.error?.message} />
      <ListCard>
        {listDisplayWeekdays().map((weekday) => (
          <WeekdayHours
            key={weekday}
            weekday={weekday}
            days={field.value}
            isExpanded={weekday === expandedWeekday}
            onToggle={() => setExpandedWeekday(weekday === expandedWeekday ? undefined : weekday)}
            onChange={field.onChange}
          />
        ))}
      </ListCard>
    </FormScreen>
  );
}

/** Without locationId, it edits the active location. */
export function HoursEditorScreen({ locationId }: { locationId?: string }): ReactNode {
  const activeLocation = useActiveLocation();
  const location = useRecord("locations", locationId ?? activeLocation.id);
  if (!location || location.deletedAt) return <NotFoundScreen />;
  return <HoursForm key={location.id} location={location} />;
}
