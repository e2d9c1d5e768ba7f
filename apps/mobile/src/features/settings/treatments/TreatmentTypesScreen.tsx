import { listActiveTreatmentTypes } from "@faunaday/shared/domains/identity/selectors/organisation";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { formatDuration } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import type { TreatmentTypeRead } from "@faunaday/shared/types/api";
import { sortBy } from "es-toolkit";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ColorDot } from "@/components/ui/ColorDot";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { RecordChevron } from "@/features/sync-status/RecordChevron";
import { useCacheSelector } from "@/stores/records";
import { useActiveOrganisation } from "@/stores/workspace";

function TreatmentTypeList({
  treatmentTypes,
}: {
  treatmentTypes: readonly TreatmentTypeRead[];
}): ReactNode {
  const { isOnlineBookingEnabled } = useActiveOrganisation().organisation;
  return (
    <ListCard>
      {treatmentTypes.map(({ id, name, colorHex, defaultMinutes, active, isBookableOnline }) => (
        <ListItem
          key={id}
          title={name}
          titleColor={active ? undefined : "textMuted"}
          subtitle={joinDetails(
            formatDuration(defaultMinutes),
            isOnlineBookingEnabled &&
              active &&
              isBookableOnline &&
              t("settings.treatments.bookableOnline"),
          )}
          leading={<ColorDot color={colorHex} size={24} />}
          trailing={<RecordChevron recordId={id} />}
          onPress={() => router.push(`/settings/treatments/${id}/edit`)}
        />
      ))}
    </ListCard>
  );
}

export function TreatmentTypesScreen(): ReactNode {
  const activeTypes = useCacheSelector(listActiveTreatmentTypes);
  const inactiveTypes = useCacheSelector((cache) =>
    sortBy(cache.listByField("treatmentTypes", "active", false), ["name"]),
  );

  return (
    <Screen
      header={<ScreenHeader title={t("settings.menu.treatments.title")} />}
      footer={
        <ActionBar>
          <Button
            label={t("settings.treatments.add")}
            icon={Plus}
            className="flex-1"
            onPress={() => router.push("/settings/treatments/new")}
          />
        </ActionBar>
      }
    >
      {activeTypes.length > 0 ? (
        <TreatmentTypeList treatmentTypes={activeTypes} />
      ) : (
        <EmptyState
          title={t(
            inactiveTypes.length > 0
              ? "settings.treatments.empty.inactiveTitle"
              : "settings.treatments.empty.title",
          )}
          message={t(
            inactiveTypes.length > 0
              ? "settings.treatments.empty.inactiveMessage"
              : "settings.treatments.empty.message",
          )}
        />
      )}
      {inactiveTypes.length > 0 && (
        <Section title={t("settings.treatments.inactive")}>
          <TreatmentTypeList treatmentTypes={inactiveTypes} />
        </Section>
      )}
    </Screen>
  );
}
