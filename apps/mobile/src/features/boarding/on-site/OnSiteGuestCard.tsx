import {
  formatCareLine,
  formatCareSchedule,
} from "@faunaday/shared/domains/boarding/formatters/careLines";
import { isMedicine } from "@faunaday/shared/domains/boarding/rules/rounds";
import { listCurrentHealthRecords } from "@faunaday/shared/domains/records/selectors/health";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { HealthRecordRead, StayRead } from "@faunaday/shared/types/api";
import Phone from "lucide-react-native/icons/phone";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { callPhone } from "@/features/clients/contactLinks";
import { useToday } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useFontScale } from "@/theme/fontScale";

import { HouseholdRow } from "../HouseholdRow";

const LABEL_WIDTH = 88;

function DetailRow({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  const hasLargeText = useFontScale() > 1;
  return (
    <View className={hasLargeText ? "" : "flex-row gap-2"}>
      <Text variant="secondary" style={hasLargeText ? undefined : { width: LABEL_WIDTH }}>
        {label}
      </Text>
      <View className={hasLargeText ? "" : "flex-1"}>{children}</View>
    </View>
  );
}

function DetailText({ text, isWarning }: { text?: string | null; isWarning?: boolean }): ReactNode {
  if (!text) return <Text variant="secondary">{t("round.onSite.none")}</Text>;
  return (
    <Text selectable variant="secondary" color={isWarning ? "dangerText" : "heading"}>
      {text}
    </Text>
  );
}

function VaccinationText({ record }: { record: HealthRecordRead }): ReactNode {
  const { name, givenOn, nextDueOn } = record;
  const today = useToday();
  const isExpired = nextDueOn !== null && nextDueOn < today;
  const datedKey = isExpired ? "expired" : "valid";
  const date = formatDate(nextDueOn ?? givenOn, "dayMonthYear");
  const text = t(`round.onSite.${nextDueOn ? datedKey : "given"}`, { name, date });
  return <DetailText text={text} isWarning={isExpired} />;
}

export function OnSiteGuestCard({ stay }: { stay: StayRead }): ReactNode {
  const animal = useRecord("animals", stay.animalId);
  const client = useRecord("clients", stay.clientId);
  const box = useRecord("boxes", stay.boxId);
  const vaccinations = useCacheSelector((cache) =>
    listCurrentHealthRecords(cache, stay.animalId).filter(({ kind }) => kind === "vaccination"),
  );
  const medicines = stay.careLines.filter(isMedicine);
  const phone = client?.phone;
  const callButton = phone ? (
    <IconButton
      icon={Phone}
      tone="accent"
      label={t("clients.contact.callName", { name: formatClientName(client) })}
      onPress={() => callPhone(phone)}
    />
  ) : undefined;

  return (
    <ListCard>
      <HouseholdRow
        stays={[stay]}
        subtitle={joinDetails(box?.name, animal?.breed)}
        action={callButton}
      />
      <View className="gap-1 px-cardPadding py-2.5">
        <DetailRow label={t("round.onSite.owner")}>
          <DetailText text={client && joinDetails(formatClientName(client), phone)} />
        </DetailRow>
        {client?.emergencyContact ? (
          <DetailRow label={t("round.onSite.emergencyContact")}>
            <DetailText text={client.emergencyContact} />
          </DetailRow>
        ) : null}
        <DetailRow label={t("boarding.detail.vet")}>
          <DetailText text={animal?.vetContact} />
        </DetailRow>
        <DetailRow label={t("round.onSite.vaccinations")}>
          {vaccinations.length === 0 && <DetailText />}
          {vaccinations.map((record) => (
            <VaccinationText key={record.id} record={record} />
          ))}
        </DetailRow>
        {medicines.length > 0 && (
          <DetailRow label={t("round.onSite.medicines")}>
            {medicines.map((line) => (
              <DetailText
                key={line.id}
                text={joinDetails(formatCareLine(line), formatCareSchedule(line))}
                isWarning
              />
            ))}
          </DetailRow>
        )}
      </View>
    </ListCard>
  );
}
