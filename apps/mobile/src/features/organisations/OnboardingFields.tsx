import type { OnboardingValues } from "@faunaday/shared/domains/identity/schemas/onboarding";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";

import { BusinessTypeField } from "./BusinessTypeField";
import { CountryField } from "./CountryField";
import { TimezoneField } from "./TimezoneField";

export type OnboardingForm = SchemaForm<OnboardingValues, OnboardingValues>;

export function OnboardingFields({ form: { control } }: { form: OnboardingForm }): ReactNode {
  return (
    <>
      <Card>
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t("onboarding.businessName")}
          autoComplete="organization"
        />
      </Card>
      <BusinessTypeField
        control={control}
        name="businessTypes"
        hint={t("onboarding.businessTypesHint")}
      />
      <Card>
        <SwitchField
          control={control}
          name="isBillingEnabled"
          label={t("onboarding.billing")}
          description={t("onboarding.billingHint")}
        />
      </Card>
      <Section title={t("onboarding.location")}>
        <Card>
          <TextField
            control={control}
            name="location.name"
            kind="name"
            label={t("onboarding.locationName")}
            isLast
          />
          <CountryField control={control} name="countryCode" />
          <TimezoneField control={control} name="location.timezone" />
        </Card>
      </Section>
    </>
  );
}
