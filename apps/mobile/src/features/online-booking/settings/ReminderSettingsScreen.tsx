import { getReplyAddress } from "@faunaday/shared/domains/identity/selectors/staff";
import { formatHour } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import LogIn from "lucide-react-native/icons/log-in";
import Syringe from "lucide-react-native/icons/syringe";
import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Card, ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { EmailConfirmationNotice } from "@/features/auth/EmailConfirmationNotice";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";

/** Matches FIRST_SENDING_HOUR of the server's reminder job. */
const FIRST_SENDING_HOUR = 8;

export function ReminderSettingsScreen(): ReactNode {
  const { workspace, organisation } = useActiveOrganisation();
  const replyAddress = useCacheSelector((cache) => getReplyAddress(cache, organisation));

  function setEnabled(areRemindersEnabled: boolean): void {
    const mutation = buildUpdateMutation("organisations", organisation, { areRemindersEnabled });
    void reportOutcome(workspace.saveMutations(mutation));
  }

  return (
    <Screen header={<ScreenHeader title={t("onlineBooking.reminders.title")} />}>
      <EmailConfirmationNotice />
      <Card>
        <SwitchRow
          label={t("onlineBooking.reminders.enable")}
          description={t("onlineBooking.reminders.enableDescription", {
            time: formatHour(FIRST_SENDING_HOUR),
          })}
          value={organisation.areRemindersEnabled}
          onChange={setEnabled}
        />
      </Card>
      <Section title={t("onlineBooking.reminders.kindsTitle")}>
        <ListCard>
          <ListItem
            title={t("onlineBooking.reminders.appointment")}
            subtitle={t("onlineBooking.reminders.dayBefore")}
            leading={<IconBadge icon={CalendarClock} />}
          />
          {organisation.modules.includes("boarding") && (
            <ListItem
              title={t("onlineBooking.reminders.arrival")}
              subtitle={t("onlineBooking.reminders.dayBefore")}
              leading={<IconBadge icon={LogIn} />}
            />
          )}
          <ListItem
            title={t("onlineBooking.reminders.vaccination")}
            subtitle={t("onlineBooking.reminders.twoWeeksBefore")}
            leading={<IconBadge icon={Syringe} />}
          />
        </ListCard>
      </Section>
      <Section title={t("onlineBooking.reminders.recipientsTitle")}>
        <Card>
          <Text>{t("onlineBooking.reminders.recipients")}</Text>
          <LabelledValue label={t("onlineBooking.reminders.replyAddress")} value={replyAddress} />
        </Card>
      </Section>
    </Screen>
  );
}
