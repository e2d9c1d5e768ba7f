import {
  buildHoursReplacement,
  buildLocationCreation,
} from "@faunaday/shared/domains/identity/actions/settings";
import {
  locationSchema,
  type LocationValues,
} from "@faunaday/shared/domains/identity/schemas/settings";
import { isLocationInUse } from "@faunaday/shared/domains/scheduling/selectors/usage";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { DeleteRecordButton } from "@/components/forms/DeleteRecordButton";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TimezoneField } from "@/features/organisations/TimezoneField";
import { useNowMs } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector, useRecords } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useActiveLocation } from "@/stores/workspace";

export function LocationEditorScreen({ locationId }: { locationId?: string }): ReactNode {
  const activeLocation = useActiveLocation();
  const editor = useRecordEditor("locations", locationId, locationSchema.keyof().options);
  const { recordId, savedRecord, initialRecord } = editor;
  const hasOtherLocation = useRecords("locations").some(({ id }) => id !== recordId);
  const form = useRecordForm(editor, locationSchema, (record) => ({
    name: record?.name ?? "",
    address: record?.address ?? "",
    timezone: (record ?? activeLocation).timezone,
  }));
  const { control } = form;
  const timezone = useWatch({ control, name: "timezone" });
  const nowMs = useNowMs();
  const isInUse = useCacheSelector(
    (cache) => hasOtherLocation && isLocationInUse(cache, recordId, nowMs),
  );

  async function saveLocation(values: LocationValues): Promise<void> {
    await editor.saveMutation(
      savedRecord
        ? buildUpdateMutation("locations", savedRecord, values)
        : buildLocationCreation(recordId, values),
      // Without hours, a new location could be booked at any time of day.
      initialRecord ? undefined : buildHoursReplacement(recordId, activeLocation.hoursRules),
    );
    showSnackbar(t("settings.saved"));
    goBack();
  }

  if (editor.isNotFound) return <NotFoundScreen />;
  return (
    <FormScreen
      title={t(savedRecord ? "settings.locations.edit" : "settings.locations.new")}
      form={form}
      draftKey={`location:${locationId ?? "new"}`}
      headerAction={
        savedRecord &&
        hasOtherLocation &&
        !isInUse && (
          <DeleteRecordButton
            collection="locations"
            recordId={recordId}
            title={t("settings.locations.deleteTitle", { name: savedRecord.name })}
            message={t("settings.locations.deleteMessage")}
            form={form}
          />
        )
      }
      onSubmit={saveLocation}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t("onboarding.locationName")}
          autoFocus={!initialRecord}
        />
        <TextField
          control={control}
          name="address"
          kind="name"
          label={t("settings.locations.address")}
          isLast
        />
        <TimezoneField control={control} name="timezone" />
      </Card>
      {savedRecord && timezone !== savedRecord.timezone && (
        <Notice
          title={t("settings.locations.timezoneTitle")}
          message={t("settings.locations.timezoneMessage")}
        />
      )}
      {!initialRecord && (
        <Text variant="secondary">
          {t("settings.locations.hoursCopied", { name: activeLocation.name })}
        </Text>
      )}
      {isInUse && <Text variant="secondary">{t("settings.errors.location_in_use")}</Text>}
    </FormScreen>
  );
}
