import { listLocationBoxes } from "@faunaday/shared/domains/boarding/selectors/boxes";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { BoxRead } from "@faunaday/shared/types/api";
import { sumBy, uniq } from "es-toolkit";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Syringe from "lucide-react-native/icons/syringe";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { RecordList } from "@/components/layout/RecordList";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { COMPACT_AVATAR_SIZE, CompactRow } from "@/components/ui/CompactRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { useCacheSelector } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";

import { saveChangeover } from "../saveChangeover";

function BoxRow({ box }: { box: BoxRead }): ReactNode {
  return (
    <CompactRow
      title={box.name}
      marks={<UnsentMarker recordId={box.id} />}
      subtitle={joinDetails(
        t("boarding.boxes.places", { count: box.capacity }),
        box.isGroupArea && t("boarding.boxes.groupArea"),
        !box.active && t("boarding.boxes.inactive"),
      )}
      leading={
        <IconBadge
          icon={LayoutGrid}
          tone={box.active ? "accent" : "neutral"}
          size={COMPACT_AVATAR_SIZE}
        />
      }
      trailing={<Icon icon={ChevronRight} color="textMuted" size={18} />}
      onPress={() => router.push(`/settings/boxes/${box.id}/edit`)}
    />
  );
}

export function BoxSettingsScreen(): ReactNode {
  const { workspace, organisation, location } = useActiveOrganisation();
  const boxes = useCacheSelector((cache) => listLocationBoxes(cache, location.id));
  const totalCapacity = sumBy(boxes, (box) => (box.active ? box.capacity : 0));

  const listHeader = (
    <>
      <Card>
        <SwitchRow
          label={t("boarding.boxes.changeover")}
          description={t("boarding.boxes.changeoverHint")}
          value={location.allowSameDayChangeover}
          onChange={(isAllowed) => saveChangeover(workspace, location, isAllowed)}
        />
      </Card>
      <ListCard>
        <ListItem
          title={t("boarding.vaccinations.title")}
          subtitle={
            uniq(organisation.requiredVaccinations.map(({ name }) => name)).join(", ") ||
            t("boarding.vaccinations.none")
          }
          leading={<IconBadge icon={Syringe} />}
          onPress={() => router.push("/settings/boxes/vaccinations")}
        />
      </ListCard>
      <Text variant="label">
        {joinDetails(
          location.name,
          t("boarding.boxes.count", { count: boxes.length }),
          t("boarding.boxes.places", { count: totalCapacity }),
        )}
      </Text>
    </>
  );
  const footer = (
    <ActionBar>
      <Button
        label={t("boarding.boxes.addSeveral")}
        variant="secondary"
        className="flex-1"
        onPress={() => router.push("/settings/boxes/series")}
      />
      <Button
        label={t("boarding.boxes.add")}
        className="flex-1"
        onPress={() => router.push("/settings/boxes/new")}
      />
    </ActionBar>
  );

  return (
    <Screen
      header={<ScreenHeader title={t("boarding.boxes.title")} />}
      footer={footer}
      isScrollable={false}
    >
      <RecordList
        records={boxes}
        renderRecord={(box) => <BoxRow box={box} />}
        isOneCard
        header={boxes.length > 0 && listHeader}
        emptyState={
          <EmptyState
            artwork="dog"
            title={t("boarding.boxes.emptyTitle")}
            message={t("boarding.boxes.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
