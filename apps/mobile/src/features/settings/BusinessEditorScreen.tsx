import { buildBusinessUpdate } from "@faunaday/shared/domains/identity/actions/settings";
import {
  businessSchema,
  type BusinessValues,
} from "@faunaday/shared/domains/identity/schemas/settings";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { goBack } from "@/components/layout/navigation";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { BusinessTypeField } from "@/features/organisations/BusinessTypeField";
import { CountryField } from "@/features/organisations/CountryField";
import { showSnackbar } from "@/stores/feedback";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useActiveOrganisation } from "@/stores/workspace";

import { WeightUnitField } from "./WeightUnitField";

export function BusinessEditorScreen(): ReactNode {
  const { organisation } = useActiveOrganisation();
  const editor = useRecordEditor("organisations", organisation.id, businessSchema.keyof().options);
  const { savedRecord = organisation } = editor;
  const form = useRecordForm(editor, businessSchema, (record = organisation) => ({
    name: record.name,
    countryCode: record.countryCode,
    weightUnit: record.weightUnit,
    businessTypes: record.businessTypes,
  }));

  async function saveBusiness(values: BusinessValues): Promise<void> {
    await editor.saveMutation(buildBusinessUpdate(savedRecord, values));
    showSnackbar(t("settings.saved"));
    goBack();
  }

  return (
    <FormScreen
      title={t("settings.menu.business.title")}
      form={form}
      draftKey="business"
      onSubmit={saveBusiness}
    >
      <Card>
        <TextField
          control={form.control}
          name="name"
          kind="name"
          label={t("onboarding.businessName")}
          isLast
        />
        <CountryField control={form.control} name="countryCode" />
        <Text variant="secondary">{t("settings.business.countryHint")}</Text>
        <WeightUnitField control={form.control} />
      </Card>
      <BusinessTypeField
        control={form.control}
        name="businessTypes"
        hint={t("settings.business.typesHint")}
      />
    </FormScreen>
  );
}
