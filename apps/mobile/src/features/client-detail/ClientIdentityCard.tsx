import { formatClientName, formatEmail } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ClientRead } from "@faunaday/shared/types/api";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, Divider } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { Text } from "@/components/ui/Text";
import { openDirections } from "@/features/clients/contactLinks";
import { RecordName } from "@/features/clients/RecordName";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";

export function ClientIdentityCard({ client }: { client: ClientRead }): ReactNode {
  const name = formatClientName(client);
  const { phone, email, address, emergencyContact } = client;

  return (
    <Card>
      <View className="flex-row items-center gap-3.5">
        <InitialsAvatar name={name} size="large" />
        <View className="flex-1">
          <RecordName name={name} role="heading" />
          {phone ? (
            <Text variant="secondary" selectable>
              {phone}
            </Text>
          ) : null}
          {email ? (
            <Text variant="secondary" selectable={false}>
              {formatEmail(email)}
            </Text>
          ) : null}
        </View>
        <UnsentMarker recordId={client.id} />
      </View>
      {address || emergencyContact ? <Divider /> : null}
      {address ? (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <LabelledValue label={t("clients.fields.address")} value={address} />
          </View>
          <IconButton
            icon={Navigation}
            tone="accent"
            label={t("clients.contact.directions")}
            onPress={() => openDirections(address)}
          />
        </View>
      ) : null}
      <LabelledValue label={t("clients.fields.emergencyContact")} value={emergencyContact} />
    </Card>
  );
}
