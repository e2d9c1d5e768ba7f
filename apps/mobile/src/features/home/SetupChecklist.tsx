import { t } from "@faunaday/shared/i18n/translate";
import { logError } from "@faunaday/shared/logging/logger";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { DAY_MS } from "@faunaday/shared/time/time";
import { uniq } from "es-toolkit";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import { useState, type ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useMainActivity } from "@/stores/useMainActivity";
import { useActiveOrganisation } from "@/stores/workspace";

import { SETUP_STEPS, type SetupStep } from "./setupSteps";

const PREFERENCE_KEY = "setupChecklist";
const VISIBLE_DAY_COUNT = 30;

interface ChecklistProgress {
  isDismissed: boolean;
  openedSteps: SetupStep["name"][];
}

function isStepDone(cache: RecordCache, step: SetupStep, progress: ChecklistProgress): boolean {
  return step.collection
    ? cache.listRecords(step.collection).length > 0
    : progress.openedSteps.includes(step.name);
}

export function SetupChecklist(): ReactNode {
  const { workspace, organisation } = useActiveOrganisation();
  const [progress, setProgress] = useState(
    () =>
      workspace.preferences.getValue<ChecklistProgress>(PREFERENCE_KEY) ?? {
        isDismissed: false,
        openedSteps: [],
      },
  );
  const isNewOrganisation =
    useNowMs() - Date.parse(organisation.createdAt) < VISIBLE_DAY_COUNT * DAY_MS;
  const steps = SETUP_STEPS[useMainActivity()];
  const remainingNames = useCacheSelector((cache) =>
    isNewOrganisation && !progress.isDismissed
      ? steps.filter((step) => !isStepDone(cache, step, progress)).map(({ name }) => name)
      : [],
  );

  function saveProgress(changes: Partial<ChecklistProgress>): void {
    const nextProgress = { ...progress, ...changes };
    setProgress(nextProgress);
    workspace.preferences
      .setValue(PREFERENCE_KEY, nextProgress)
      .catch((error: unknown) => logError("Storing the checklist progress failed", error));
  }

  if (remainingNames.length === 0) return null;
  return (
    <Section
      title={t("home.setup.title")}
      action={{ label: t("common.dismiss"), onPress: () => saveProgress({ isDismissed: true }) }}
    >
      <ListCard>
        {steps.map(({ name, icon, href }) => (
          <ListItem
            key={name}
            title={t(`home.setup.steps.${name}`)}
            leading={
              remainingNames.includes(name) ? (
                <IconBadge icon={icon} />
              ) : (
                <IconBadge icon={Check} tone="success" />
              )
            }
            trailing={
              remainingNames.includes(name) ? undefined : (
                <Text variant="secondary">{t("common.done")}</Text>
              )
            }
            onPress={() => {
              saveProgress({ openedSteps: uniq([...progress.openedSteps, name]) });
              router.push(href);
            }}
          />
        ))}
      </ListCard>
    </Section>
  );
}
