import { listLocations } from "@faunaday/shared/domains/identity/selectors/organisation";
import { t } from "@faunaday/shared/i18n/translate";
import { logError } from "@faunaday/shared/logging/logger";
import type { OrganisationRead } from "@faunaday/shared/types/api";
import { router, type Href } from "expo-router";
import Check from "lucide-react-native/icons/check";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import Ticket from "lucide-react-native/icons/ticket";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";

import { goHome } from "@/components/layout/navigation";
import { confirmLeavingScreens } from "@/components/layout/useLeaveConfirmation";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { OrganisationSyncBadge } from "@/features/sync-status/OrganisationSyncBadge";
import { reportOutcome } from "@/stores/feedback";
import { useSelectionFromCache } from "@/stores/records";
import { useSession, useSessionState } from "@/stores/session";

import { BusinessIcon } from "./BusinessIcon";

interface OrganisationCardProps {
  listedOrganisation: OrganisationRead;
  activeLocationId?: string;
  onSelect: (locationId: string | undefined) => void;
}

function OrganisationCard({
  listedOrganisation,
  activeLocationId,
  onSelect,
}: OrganisationCardProps): ReactNode {
  const workspace = useSession().getWorkspace(listedOrganisation.id);
  const locations = useSelectionFromCache(workspace.cache, listLocations);
  const organisation =
    useSelectionFromCache(workspace.cache, (cache) =>
      cache.getRecord("organisations", workspace.orgId),
    ) ?? listedOrganisation;
  const onlyLocation = locations.length === 1 ? locations[0] : undefined;
  const activeMark = (
    <View role="img" aria-label={t("organisations.active")}>
      <Icon icon={Check} color="accentText" />
    </View>
  );

  // Without an active location this is the picker, whose rows keep their default chevron.
  const inactiveMark = activeLocationId ? null : undefined;

  useEffect(() => {
    workspace.summary
      .loadFromStorage()
      .catch((error: unknown) =>
        logError(`Loading orgId=${workspace.orgId} from storage failed`, error),
      );
  }, [workspace]);

  return (
    <ListCard>
      <ListItem
        title={organisation.name}
        subtitle={onlyLocation?.name}
        leading={<BusinessIcon organisation={organisation} />}
        trailing={onlyLocation && onlyLocation.id === activeLocationId ? activeMark : inactiveMark}
        onPress={() => onSelect(undefined)}
      >
        <OrganisationSyncBadge orgId={organisation.id} />
      </ListItem>
      {!onlyLocation &&
        locations.map(({ id, name }) => (
          <ListItem
            key={id}
            title={name}
            titleColor="text"
            leading={
              <View className="w-11 items-center">
                <Icon icon={MapPin} color="textMuted" />
              </View>
            }
            trailing={id === activeLocationId ? activeMark : inactiveMark}
            onPress={() => onSelect(id)}
          />
        ))}
    </ListCard>
  );
}

interface OrganisationListProps {
  activeLocationId?: string;
  /** Called before any choice takes effect. */
  onChoose?: () => void;
}

export function OrganisationList({ activeLocationId, onChoose }: OrganisationListProps): ReactNode {
  const session = useSession();
  const organisations = useSessionState((state) => state.organisations);

  async function switchOrganisation(orgId: string, locationId: string | undefined): Promise<void> {
    onChoose?.();
    if (!(await confirmLeavingScreens())) return;
    if (await reportOutcome(session.selectOrganisation(orgId, locationId))) goHome();
  }

  function openRoute(href: Href): void {
    onChoose?.();
    router.push(href);
  }

  return (
    <>
      {organisations?.map((organisation) => (
        <OrganisationCard
          key={organisation.id}
          listedOrganisation={organisation}
          activeLocationId={activeLocationId}
          onSelect={(locationId) => switchOrganisation(organisation.id, locationId)}
        />
      ))}
      <ListCard>
        <ListItem
          title={t("organisations.create")}
          leading={<IconBadge icon={Plus} tone="neutral" size={44} />}
          onPress={() => openRoute("/onboarding")}
        />
        <ListItem
          title={t("organisations.join")}
          leading={<IconBadge icon={Ticket} tone="neutral" size={44} />}
          onPress={() => openRoute("/invite")}
        />
      </ListCard>
    </>
  );
}
