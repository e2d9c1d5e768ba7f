import { buildHoursReplacement, buildLocationCreation } from "@faunaday/shared/actions/settings";
import { t } from "@faunaday/shared/i18n/translate";
import {
  buildDeleteMutation,
  buildUpdateMutation,
} from "@faunaday/shared/offline/mutationBuilders";
import { locationSchema, type LocationValues } from "@faunaday/shared/schemas/settings";
import { isLocationInUse } from "@faunaday/shared/selectors/usage";
import type { LocationRead } from "@faunaday/shared/types/api";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TimezoneField } from "@/features/organisations/TimezoneField";
import { showMessage, showSnackbar } from "@/stores/feedback";
import { useRecords } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useActiveOrganisation } from "@/stores/workspace";

import { useRecordRemoval } from "../useRecordRemoval";

export function LocationEditorScreen({ locationId }: { locationId?: string }): ReactNode {
  const { workspace, location: activeLocation } = useActiveOrganisation();
  const editor = useRecordEditor("locations", locationId);
  const { recordId, savedRecord, initialRecord } = editor;
  const hasOtherLocation = useRecords("locations").some(({ id }) => id !== recordId);
  const form = useSchemaForm(locationSchema, {
    name: initialRecord?.name ?? "",
    address: initialRecord?.address ?? "",
    timezone: (initialRecord ?? activeLocation).timezone,
  });
  const { control } = form;
  const timezone = useWatch({ control, name: "timezone" });
  const removeRecord = useRecordRemoval(form);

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

  function deleteLocation({ id, name }: LocationRead): Promise<void> {
    if (isLocationInUse(workspace.cache, id, Date.now())) {
      return showMessage(
        t("settings.locations.inUseTitle", { name }),
        t("settings.errors.location_in_use"),
      );
    }
    return removeRecord({
      title: t("settings.locations.deleteTitle", { name }),
      message: t("settings.locations.deleteMessage"),
      confirmLabel: t("common.delete"),
      successMessage: t("settings.locations.deleted"),
      mutation: buildDeleteMutation("locations", id),
    });
  }

  if (editor.isNotFound) return <NotFoundScreen />;
  return (
    <FormScreen
      title={t(savedRecord ? "settings.locations.edit" : "settings.locations.new")}
      form={form}
      draftKey={`location:${locationId ?? "new"}`}
      headerAction={
        savedRecord &&
        hasOtherLocation && (
          <IconButton
            icon={Trash}
            label={t("settings.locations.delete")}
            onPress={() => deleteLocation(savedRecord)}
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
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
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
    </FormScreen>
  );
}
