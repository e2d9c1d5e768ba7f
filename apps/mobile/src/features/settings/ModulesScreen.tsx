import { buildBillingActivation } from "@faunaday/shared/domains/billing/actions/settings";
import { buildModuleUpdate } from "@faunaday/shared/domains/identity/actions/settings";
import { OPTIONAL_MODULES } from "@faunaday/shared/domains/identity/rules/modules";
import { t } from "@faunaday/shared/i18n/translate";
import type { Module } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ListCard } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { PermissionSwitch } from "@/features/staff/PermissionSwitch";
import { useAccess } from "@/stores/access";
import { confirmAction, reportOutcome, showSnackbar } from "@/stores/feedback";
import { useActiveOrganisation } from "@/stores/workspace";

function confirmModuleDisabling(module: Module): Promise<boolean> {
  return confirmAction({
    title: t("settings.modules.turnOffTitle", { name: t(`staff.permissions.${module}.name`) }),
    message: t("settings.modules.turnOffMessage"),
    confirmLabel: t("settings.modules.turnOff"),
  });
}

export function ModulesScreen(): ReactNode {
  const { workspace, organisation } = useActiveOrganisation();
  const isOwner = useAccess().owner;

  async function enableBilling(): Promise<void> {
    if (await reportOutcome(workspace.saveMutations(buildBillingActivation(organisation))))
      showSnackbar(t("billing.prices.turnedOn"), {
        label: t("billing.prices.set"),
        onPress: () => router.push("/settings/prices"),
      });
  }

  async function setModuleEnabled(module: Module, isEnabled: boolean): Promise<void> {
    if (module === "billing" && isEnabled) return enableBilling();
    if (!isEnabled && !(await confirmModuleDisabling(module))) return;
    await reportOutcome(
      workspace.saveMutations(buildModuleUpdate(organisation, module, isEnabled)),
    );
  }

  return (
    <Screen header={<ScreenHeader title={t("settings.menu.modules.title")} />}>
      <Text variant="secondary">{t("settings.modules.hint")}</Text>
      <ListCard>
        {OPTIONAL_MODULES.filter((module) => module !== "billing" || isOwner).map((module) => (
          <PermissionSwitch
            key={module}
            permission={module}
            value={organisation.modules.includes(module)}
            onChange={(isEnabled) => setModuleEnabled(module, isEnabled)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
