import { isOpenStay } from "@faunaday/shared/domains/boarding/rules/stays";
import { t } from "@faunaday/shared/i18n/translate";
import type { StayRead } from "@faunaday/shared/types/api";
import { router, type Href } from "expo-router";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, Divider } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { callPhone } from "@/features/clients/contactLinks";
import { findPhoneNumber } from "@/features/clients/phoneNumbers";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { useCacheSelector, useRecord } from "@/stores/records";

interface ContactRowProps {
  label: string;
  callLabel: string;
  addLabel: string;
  /** Free text, which may contain a phone number. */
  contact: string | null;
  editorHref: Href;
}

function ContactRow({
  label,
  callLabel,
  addLabel,
  contact,
  editorHref,
}: ContactRowProps): ReactNode {
  const phoneNumber = findPhoneNumber(contact ?? "");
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
      {contact === null && (
        <TextButton
          label={t("boarding.detail.addContact")}
          accessibilityLabel={addLabel}
          onPress={() => router.push(editorHref)}
        />
      )}
    </View>
  );
}

export function CareCard({ stay }: { stay: StayRead }): ReactNode {
  const animal = useRecord("animals", stay.animalId);
  const client = useRecord("clients", stay.clientId);
  const hasContacts = animal !== undefined && isOpenStay(stay);
  const hasConflict = useCacheSelector(
    (cache) => cache.listByField("textConflicts", "recordId", stay.id).length > 0,
  );
  if (stay.careNotes === "" && !hasContacts && !hasConflict) return null;

  return (
    <Card>
      <LabelledValue label={t("boarding.careNotes")} value={stay.careNotes} isParagraph />
      <TextConflictNotice recordId={stay.id} field="careNotes" />
      {stay.careNotes !== "" && hasContacts && <Divider />}
      {hasContacts && client && (
        <ContactRow
          label={t("boarding.detail.emergencyContact")}
          callLabel={t("boarding.detail.callEmergencyContact")}
          addLabel={t("boarding.detail.addEmergencyContact")}
          contact={client.emergencyContact}
          editorHref={`/clients/${client.id}/edit`}
        />
      )}
      {hasContacts && (
        <ContactRow
          label={t("boarding.detail.vet")}
          callLabel={t("boarding.detail.callVet")}
          addLabel={t("boarding.detail.addVet")}
          contact={animal.vetContact}
          editorHref={`/animals/${animal.id}/edit`}
        />
      )}
    </Card>
  );
}
