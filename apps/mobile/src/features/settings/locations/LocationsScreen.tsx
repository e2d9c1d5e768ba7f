import { formatOpenDays } from "@faunaday/shared/domains/identity/formatters/hours";
import { listLocations } from "@faunaday/shared/domains/identity/selectors/organisation";
import { t } from "@faunaday/shared/i18n/translate";
import type { LocationRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Badge, BadgeRow } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";
import { formatTimezone } from "@/features/organisations/timezones";
import { RecordChevron } from "@/features/sync-status/RecordChevron";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

function LocationCard({
  location,
  isCurrent,
}: {
  location: LocationRead;
  isCurrent: boolean;
}): ReactNode {
  return (
    <ListCard>
      <ListItem
        title={location.name}
        subtitle={location.address}
        leading={<IconBadge icon={MapPin} />}
        trailing={<RecordChevron recordId={location.id} />}
        onPress={() => router.push(`/settings/locations/${location.id}/edit`)}
      >
        <Text variant="secondary">
          {t("settings.locations.timezone", { name: formatTimezone(location.timezone) })}
        </Text>
        {isCurrent && (
          <BadgeRow>
            <Badge label={t("settings.locations.current")} tone="success" />
          </BadgeRow>
        )}
      </ListItem>
      <ListItem
        title={t("settings.menu.hours.title")}
        subtitle={formatOpenDays(location.hoursRules)}
        leading={<IconBadge icon={Clock} tone="neutral" />}
        onPress={() =>
          router.push({ pathname: "/settings/hours", params: { locationId: location.id } })
        }
      />
    </ListCard>
  );
}

export function LocationsScreen(): ReactNode {
  const locations = useCacheSelector(listLocations);
  const activeLocation = useActiveLocation();

  return (
    <Screen
      header={<ScreenHeader title={t("settings.menu.locations.title")} />}
      footer={
        <ActionBar>
          <Button
            label={t("settings.locations.add")}
            icon={Plus}
            className="flex-1"
            onPress={() => router.push("/settings/locations/new")}
          />
        </ActionBar>
      }
    >
      {locations.map((location) => (
        <LocationCard
          key={location.id}
          location={location}
          isCurrent={locations.length > 1 && location.id === activeLocation.id}
        />
      ))}
    </Screen>
  );
}
