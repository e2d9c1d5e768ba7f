import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { formatStayLength } from "@faunaday/shared/formatters/stays";
import { t } from "@faunaday/shared/i18n/translate";
import { isOpenStay } from "@faunaday/shared/rules/stays";
import { getArrivalTime, getDepartureTime } from "@faunaday/shared/selectors/stays";
import type { StayRead } from "@faunaday/shared/types/api";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { View } from "react-native";

import { BadgeRow } from "@/components/ui/Badge";
import { Card, Divider } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { Text } from "@/components/ui/Text";
import { AnimalSummaryCard } from "@/features/animals/AnimalSummaryCard";
import { callPhone } from "@/features/clients/contactLinks";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useAccess } from "@/stores/access";
import { useNowMs } from "@/stores/clock";
import { useRecord } from "@/stores/records";

import { VaccinationNotice } from "../editor/GuestNotices";
import { StayKindBadge, StayStatusBadge } from "../StayBadges";
import { useBoxLocation } from "../stayHooks";

const PHONE_NUMBER_PATTERN = /\+?\(?\d[\d\s().-]{5,}\d/;

interface ContactRowProps {
  label: string;
  callLabel: string;
  /** Free text, which may contain a phone number. */
  contact: string | null | undefined;
}

function ContactRow({ label, callLabel, contact }: ContactRowProps): ReactNode {
  const phoneNumber = contact?.match(PHONE_NUMBER_PATTERN)?.[0];
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        <Text selectable color={contact ? "text" : "textMuted"}>
          {contact ?? t("boarding.detail.notRecorded")}
        </Text>
      </View>
      {phoneNumber ? (
        <IconButton
          icon={Phone}
          tone="accent"
          label={callLabel}
          onPress={() => callPhone(phoneNumber)}
        />
      ) : null}
    </View>
  );
}

function CareCard({ stay }: { stay: StayRead }): ReactNode {
  const animal = useRecord("animals", stay.animalId);
  const client = useRecord("clients", animal?.clientId);
  return (
    <Card>
      <LabelledValue label={t("boarding.careNotes")} value={stay.careNotes} isParagraph />
      <TextConflictNotice recordId={stay.id} field="careNotes" />
      {stay.careNotes !== "" && <Divider />}
      <ContactRow
        label={t("boarding.detail.emergencyContact")}
        callLabel={t("boarding.detail.callEmergencyContact")}
        contact={client?.emergencyContact}
      />
      <ContactRow
        label={t("boarding.detail.vet")}
        callLabel={t("boarding.detail.callVet")}
        contact={animal?.vetContact}
      />
    </Card>
  );
}

function StayTimes({ stay, timezone }: { stay: StayRead; timezone: string }): ReactNode {
  const nowMs = useNowMs();
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <LabelledValue
          label={t(`boarding.detail.arrivalLabels.${stay.status}`)}
          value={formatDateTime(getArrivalTime(stay), timezone)}
        />
        {stay.kind === "boarding" && (
          <Text variant="secondary">{formatStayLength(stay, timezone, nowMs)}</Text>
        )}
      </View>
      <View className="flex-1">
        <LabelledValue
          label={t(`boarding.detail.departureLabels.${stay.status}`)}
          value={formatDateTime(getDepartureTime(stay), timezone)}
        />
      </View>
    </View>
  );
}

export function StaySummary({ stay }: { stay: StayRead }): ReactNode {
  const box = useRecord("boxes", stay.boxId);
  const { timezone } = useBoxLocation(stay.boxId);
  const canSeeAnimals = useAccess().calendar;
  const badges = (
    <>
      <StayKindBadge kind={stay.kind} />
      <StayStatusBadge stay={stay} />
      <UnsentMarker recordId={stay.id} />
    </>
  );
  return (
    <>
      {canSeeAnimals ? (
        <AnimalSummaryCard animalId={stay.animalId} detail={box?.name} badges={badges}>
          <Divider />
          <StayTimes stay={stay} timezone={timezone} />
        </AnimalSummaryCard>
      ) : (
        <Card>
          <Text variant="section">{box?.name}</Text>
          <BadgeRow>{badges}</BadgeRow>
          <StayTimes stay={stay} timezone={timezone} />
        </Card>
      )}
      {isOpenStay(stay) && <VaccinationNotice stay={stay} timezone={timezone} />}
      <CareCard stay={stay} />
    </>
  );
}
