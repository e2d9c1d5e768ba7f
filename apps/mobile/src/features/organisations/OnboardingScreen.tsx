import { createOrganisation } from "@faunaday/shared/api/organisations";
import { getDeviceCountryCode } from "@faunaday/shared/domains/identity/rules/countries";
import {
  onboardingSchema,
  type OnboardingValues,
} from "@faunaday/shared/domains/identity/schemas/onboarding";
import { getDeviceLocale } from "@faunaday/shared/formatters/locale";
import { t } from "@faunaday/shared/i18n/translate";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import { router } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import Ticket from "lucide-react-native/icons/ticket";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";

import { FormFooter } from "@/components/forms/FormFooter";
import { FormScreen } from "@/components/forms/FormScreen";
import { FormScrollView } from "@/components/forms/FormScrollView";
import { SubmitFormContext } from "@/components/forms/SubmitFormContext";
import { useFormSubmit } from "@/components/forms/useFormSubmit";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { goHome } from "@/components/layout/navigation";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/ScreenHeader";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { MenuButton } from "@/components/ui/MenuSheet";
import { useSignOut } from "@/features/auth/useSignOut";
import { MissingOrganisationNotice } from "@/features/restore/MissingOrganisationNotice";
import { useSession, useSessionState } from "@/stores/session";

import { BusinessIcon } from "./BusinessIcon";
import { OnboardingFields, type OnboardingForm } from "./OnboardingFields";
import { useOrganisationPolling } from "./useOrganisationPolling";

/** A user without an organisation cannot reach Settings, which has these actions otherwise. */
function AccountMenuButton(): ReactNode {
  const actions = [
    { icon: LogOut, label: t("auth.signOut"), onPress: useSignOut() },
    {
      icon: Trash,
      label: t("account.deletion.title"),
      isDestructive: true,
      onPress: () => router.push("/delete-account"),
    },
  ];
  return <MenuButton title={t("account.title")} actions={actions} />;
}

interface FirstOrganisationScreenProps {
  /** The id of the organisation that form creates. */
  orgId: string;
  form: OnboardingForm;
  onSubmit: (values: OnboardingValues) => Promise<void>;
}

/** Unlike a FormScreen it cannot be closed, because it is the root of the stack. */
function FirstOrganisationScreen({
  orgId,
  form,
  onSubmit,
}: FirstOrganisationScreenProps): ReactNode {
  const submission = useFormSubmit(form, onSubmit);
  const otherOrganisation = useSessionState((state) =>
    state.organisations?.find(({ id }) => id !== orgId),
  );
  useOrganisationPolling();

  return (
    <Screen
      header={
        <TabHeader title={t("onboarding.title")}>
          <AccountMenuButton />
        </TabHeader>
      }
      footer={<FormFooter submission={submission} submitLabel={t("onboarding.submit")} />}
      isScrollable={false}
    >
      <FormScrollView>
        <MissingOrganisationNotice />
        {otherOrganisation && (
          <ListCard>
            <ListItem
              title={otherOrganisation.name}
              subtitle={t("onboarding.addedElsewhere")}
              leading={<BusinessIcon organisation={otherOrganisation} />}
              onPress={goHome}
            />
          </ListCard>
        )}
        <SubmitFormContext value={submission.submitForm}>
          <OnboardingFields form={form} />
        </SubmitFormContext>
        <ListCard>
          <ListItem
            title={t("onboarding.joinTitle")}
            subtitle={t("onboarding.joinMessage")}
            leading={<IconBadge icon={Ticket} />}
            onPress={() => router.push("/invite")}
          />
        </ListCard>
      </FormScrollView>
    </Screen>
  );
}

export function OnboardingScreen(): ReactNode {
  const session = useSession();
  const [isFirstOrganisation] = useState(() => !session.state.getState().organisations?.length);
  // Constant while the form is mounted, so that a retry after a lost response is idempotent.
  const [orgId] = useState(generateId);
  const form = useSchemaForm(onboardingSchema, {
    name: "",
    countryCode: getDeviceCountryCode(),
    businessTypes: [],
    isBillingEnabled: false,
    location: { name: t("onboarding.defaultLocationName"), timezone: getDeviceLocale().timezone },
  });

  async function saveOrganisation(values: OnboardingValues): Promise<void> {
    await createOrganisation(session.http, { id: orgId, ...values });
    await session.openNewOrganisation(orgId);
    goHome();
  }

  if (isFirstOrganisation)
    return <FirstOrganisationScreen orgId={orgId} form={form} onSubmit={saveOrganisation} />;
  return (
    <FormScreen
      title={t("organisations.create")}
      form={form}
      submitLabel={t("onboarding.submit")}
      onSubmit={saveOrganisation}
    >
      <OnboardingFields form={form} />
    </FormScreen>
  );
}
