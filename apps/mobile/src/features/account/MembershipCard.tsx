import { listActiveStaff } from "@faunaday/shared/domains/identity/selectors/staff";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { BusinessIcon } from "@/features/organisations/BusinessIcon";
import { RevokeAccessButton } from "@/features/staff/RevokeAccessButton";
import { useCacheSelector } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";

/** Lets the user leave the active organisation, unless they are its only owner. */
export function MembershipCard(): ReactNode {
  const { organisation, membership } = useActiveOrganisation();
  const canLeave = useCacheSelector((cache) =>
    listActiveStaff(cache).some(({ id, role }) => role === "owner" && id !== membership.id),
  );
  if (!canLeave) return null;

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <BusinessIcon organisation={organisation} />
        <View className="flex-1">
          <Text variant="title">{organisation.name}</Text>
          <Text variant="secondary">{t(`staff.roles.${membership.role}.name`)}</Text>
        </View>
      </View>
      <RevokeAccessButton member={membership} />
    </Card>
  );
}
