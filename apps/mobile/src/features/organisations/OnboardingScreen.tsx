import { createOrganisation } from "@faunaday/shared/api/organisations";
import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { t } from "@faunaday/shared/i18n/translate";
import { generateId } from "@faunaday/shared/offline/ids";
import { onboardingSchema } from "@faunaday/shared/schemas/onboarding";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { FormScrollView } from "@/components/forms/FormScrollView";
import { TextField } from "@/components/forms/TextField";
import { useFormSubmit } from "@/components/forms/useFormSubmit";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { ActionBar } from "@/components/layout/ActionBar";
import { goHome } from "@/components/layout/navigation";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader, TabHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { TextButton } from "@/components/ui/TextButton";
import { useSignOut } from "@/features/auth/useSignOut";
import { useSession, useSessionState } from "@/stores/session";

import { BusinessTypeField } from "./BusinessTypeField";
import { TimezoneField } from "./TimezoneField";

export function OnboardingScreen(): ReactNode {
  const session = useSession();
  const isFirstOrganisation = useSessionState((state) => !state.organisations?.length);
  const signOut = useSignOut();
  // Fixed for the life of the form, so that a retry after a lost response creates no duplicate.
  const [orgId] = useState(generateId);
  const form = useSchemaForm(onboardingSchema, {
    name: "",
    businessTypes: [],
    location: { name: t("onboarding.defaultLocationName"), timezone: getDeviceLocale().timezone },
  });

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    await createOrganisation(session.http, { id: orgId, ...values });
    await session.openNewOrganisation(orgId);
    goHome();
  });

  const header = isFirstOrganisation ? (
    <TabHeader title={t("onboarding.title")}>
      <TextButton label={t("auth.signOut")} onPress={signOut} />
    </TabHeader>
  ) : (
    <ScreenHeader title={t("organisations.create")} isForm />
  );
  const footer = (
    <ActionBar>
      <Button
        label={t("onboarding.submit")}
        className="flex-1"
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </ActionBar>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <FormScrollView>
        <TextField
          control={form.control}
          name="name"
          kind="name"
          label={t("onboarding.businessName")}
          autoComplete="organization"
        />
        <BusinessTypeField control={form.control} name="businessTypes" />
        <TextField
          control={form.control}
          name="location.name"
          kind="name"
          label={t("onboarding.locationName")}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
        <TimezoneField control={form.control} name="location.timezone" />
        {errorMessage !== undefined && <Notice tone="danger" title={errorMessage} />}
        {isFirstOrganisation && (
          <View className="items-center gap-7 pt-3">
            <TextButton
              label={t("onboarding.joinInstead")}
              onPress={() => router.push("/invite")}
            />
            <TextButton
              label={t("account.deletion.title")}
              onPress={() => router.push("/delete-account")}
            />
          </View>
        )}
      </FormScrollView>
    </Screen>
  );
}
