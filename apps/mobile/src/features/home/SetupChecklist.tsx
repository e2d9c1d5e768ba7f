import { t } from "@faunaday/shared/i18n/translate";
import { DAY_MS } from "@faunaday/shared/rules/time";
import { noop, uniq } from "es-toolkit";
import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Palette from "lucide-react-native/icons/palette";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState, type ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";

const PREFERENCE_KEY = "setupChecklist";
const VISIBLE_DAY_COUNT = 30;

const STEPS = [
  { name: "client", icon: UserPlus, href: "/clients/new" },
  { name: "appointment", icon: CalendarPlus, href: "/calendar/appointments/new" },
  { name: "treatments", icon: Palette, href: "/settings/treatments" },
  { name: "hours", icon: Clock, href: "/settings/hours" },
] as const;

type StepName = (typeof STEPS)[number]["name"];

interface ChecklistProgress {
  isDismissed: boolean;
  openedSteps: StepName[];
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
  const isDoneByStep = useCacheSelector<Record<StepName, boolean>>((cache) => ({
    client: cache.listRecords("clients").length > 0,
    appointment: isNewOrganisation && cache.listRecords("appointments").length > 0,
    // The defaults may already be right, so looking at them counts.
    treatments: progress.openedSteps.includes("treatments"),
    hours: progress.openedSteps.includes("hours"),
  }));

  function saveProgress(changes: Partial<ChecklistProgress>): void {
    const nextProgress = { ...progress, ...changes };
    setProgress(nextProgress);
    workspace.preferences.setValue(PREFERENCE_KEY, nextProgress).catch(noop);
  }

  if (!isNewOrganisation || progress.isDismissed || STEPS.every(({ name }) => isDoneByStep[name]))
    return null;
  return (
    <Section
      title={t("home.setup.title")}
      action={{ label: t("common.dismiss"), onPress: () => saveProgress({ isDismissed: true }) }}
    >
      <ListCard>
        {STEPS.map(({ name, icon, href }) => (
          <ListItem
            key={name}
            title={t(`home.setup.${name}`)}
            leading={
              isDoneByStep[name] ? (
                <IconBadge icon={Check} tone="success" />
              ) : (
                <IconBadge icon={icon} />
              )
            }
            trailing={
              isDoneByStep[name] ? <Text variant="secondary">{t("common.done")}</Text> : undefined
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
