import { listActiveTreatmentTypes } from "@faunaday/shared/domains/identity/selectors/organisation";
import { listAppointmentStaff } from "@faunaday/shared/domains/identity/selectors/staff";
import {
  findBookingSetupGap,
  offersStays,
} from "@faunaday/shared/domains/online-booking/selectors/onlineBooking";
import { formatDuration } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { MembershipRead, TreatmentTypeRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Card, ListCard } from "@/components/ui/Card";
import { ColorDot } from "@/components/ui/ColorDot";
import { IconBadge } from "@/components/ui/IconBadge";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { ListItem } from "@/components/ui/ListItem";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { EmailConfirmationNotice } from "@/features/auth/EmailConfirmationNotice";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useActiveOrganisation, useWorkspace } from "@/stores/workspace";

import { BookableSpeciesSection } from "./BookableSpeciesSection";
import { BookableStaysSection } from "./BookableStaysSection";
import { BookingShareCard } from "./BookingShareCard";

function BookableTreatmentsSection(): ReactNode {
  const workspace = useWorkspace();
  const treatmentTypes = useCacheSelector(listActiveTreatmentTypes);
  if (treatmentTypes.length === 0) return null;

  function setBookable(treatmentType: TreatmentTypeRead, isBookableOnline: boolean): void {
    const mutation = buildUpdateMutation("treatmentTypes", treatmentType, { isBookableOnline });
    void reportOutcome(workspace.saveMutations(mutation));
  }

  return (
    <Section title={t("onlineBooking.settings.treatments")}>
      <Card>
        {treatmentTypes.map((treatmentType) => (
          <SwitchRow
            key={treatmentType.id}
            label={treatmentType.name}
            description={formatDuration(treatmentType.defaultMinutes)}
            leading={<ColorDot color={treatmentType.colorHex} size={12} />}
            value={treatmentType.isBookableOnline}
            onChange={(isBookable) => setBookable(treatmentType, isBookable)}
          />
        ))}
      </Card>
    </Section>
  );
}

function BookableStaffSection(): ReactNode {
  const workspace = useWorkspace();
  const members = useCacheSelector(listAppointmentStaff);
  if (members.length === 0) return null;

  function setBookable(member: MembershipRead, isBookableOnline: boolean): void {
    const mutation = buildUpdateMutation("memberships", member, { isBookableOnline });
    void reportOutcome(workspace.saveMutations(mutation));
  }

  return (
    <Section title={t("onlineBooking.settings.staff")}>
      <Card>
        {members.map((member) => (
          <SwitchRow
            key={member.id}
            label={member.displayName}
            leading={<InitialsAvatar name={member.displayName} />}
            value={member.isBookableOnline}
            onChange={(isBookable) => setBookable(member, isBookable)}
          />
        ))}
      </Card>
    </Section>
  );
}

export function OnlineBookingSettingsScreen(): ReactNode {
  const { workspace, organisation } = useActiveOrganisation();
  const setupGap = useCacheSelector(findBookingSetupGap);
  const hasStayOffer = useCacheSelector(offersStays);
  const isEnabled = organisation.isOnlineBookingEnabled;

  function setEnabled(isOnlineBookingEnabled: boolean): void {
    const mutation = buildUpdateMutation("organisations", organisation, { isOnlineBookingEnabled });
    void reportOutcome(workspace.saveMutations(mutation));
  }

  return (
    <Screen header={<ScreenHeader title={t("onlineBooking.title")} />}>
      <EmailConfirmationNotice />
      <Card>
        <SwitchRow
          label={t("onlineBooking.settings.enable")}
          description={t("onlineBooking.settings.enableDescription")}
          value={isEnabled}
          onChange={setEnabled}
        />
      </Card>
      {isEnabled && setupGap && (
        <Notice
          tone={hasStayOffer ? "neutral" : "warning"}
          title={t(`onlineBooking.settings.${hasStayOffer ? "staysOnlyTitle" : "closedTitle"}`)}
          message={t(`onlineBooking.settings.closedReasons.${setupGap}`)}
        />
      )}
      {isEnabled && (
        <Section title={t("onlineBooking.link")}>
          <BookingShareCard />
        </Section>
      )}
      <BookableStaysSection />
      <BookableTreatmentsSection />
      <BookableSpeciesSection />
      <BookableStaffSection />
      <ListCard>
        <ListItem
          title={t("onlineBooking.settings.hours")}
          subtitle={t("onlineBooking.settings.hoursDescription")}
          leading={<IconBadge icon={Clock} />}
          onPress={() => router.push("/settings/hours")}
        />
      </ListCard>
    </Screen>
  );
}
