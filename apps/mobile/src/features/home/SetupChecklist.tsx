import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import { uniq } from "es-toolkit";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { useAccess } from "@/stores/access";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useMainActivity } from "@/stores/useMainActivity";
import { useActiveOrganisation } from "@/stores/workspace";

import { FIRST_RECORD_STEPS, listSettingSteps, type SetupStep } from "./setupSteps";
import { usePreference } from "./usePreference";

interface ChecklistProgress {
  openedSteps: SetupStep["name"][];
  /** Stored by version 0.1.0 of the app. */
  isDismissed?: boolean;
}

export function SetupChecklist(): ReactNode {
  const { workspace, organisation, location } = useActiveOrganisation();
  const access = useAccess();
  const mainActivity = useMainActivity();
  const [progress, setProgress] = usePreference<ChecklistProgress>("setupChecklist");
  const openedSteps = progress?.openedSteps ?? [];
  const recordSteps = useCacheSelector((cache) =>
    FIRST_RECORD_STEPS[mainActivity].filter(
      ({ collection }) => cache.listRecords(collection).length === 0,
    ),
  );
  const settingSteps = useCacheSelector((cache) =>
    listSettingSteps(cache, { organisation, location, access, mainActivity }),
  ).filter(({ name }) => !openedSteps.includes(name));

  function dismissChecklist(): void {
    const mutation = buildUpdateMutation("organisations", organisation, { isSetupDismissed: true });
    void reportOutcome(workspace.saveMutations(mutation));
  }

  const isComplete = settingSteps.length === 0 && recordSteps.length === 0;
  if (isComplete || progress?.isDismissed) return null;
  return (
    <Section
      title={t("home.setup.title")}
      action={{ label: t("common.dismiss"), onPress: dismissChecklist }}
    >
      <ListCard>
        {recordSteps.map(({ name, icon, href }) => (
          <ListItem
            key={name}
            title={t(`home.setup.steps.${name}`)}
            leading={<IconBadge icon={icon} />}
            onPress={() => router.push(href)}
          />
        ))}
        {settingSteps.length > 0 && (
          <View className="flex-row flex-wrap gap-2 p-cardPadding">
            {settingSteps.map(({ name, icon, href }) => (
              <Chip
                key={name}
                label={t(`home.setup.steps.${name}`)}
                leading={<Icon icon={icon} color="accentText" size={15} />}
                onPress={() => {
                  setProgress({ openedSteps: uniq([...openedSteps, name]) });
                  router.push(href);
                }}
              />
            ))}
          </View>
        )}
      </ListCard>
    </Section>
  );
}
