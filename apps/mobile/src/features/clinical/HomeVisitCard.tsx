import { listReports } from "@faunaday/shared/domains/clinical/selectors/visitReports";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead, VisitReportRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { AppointmentCard } from "@/features/appointments/AppointmentCard";
import { useAppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import { CallButton } from "@/features/clients/CallButton";
import { openDirections } from "@/features/clients/contactLinks";
import { useCacheSelector } from "@/stores/records";

import { useOpenVisit } from "./plans/useOpenVisit";
import { getReportHref, openNewReport } from "./reports/navigation";

interface HomeVisitCardProps {
  appointment: AppointmentRead;
  /** Whether this is the day's first visit that is still booked. */
  isNext: boolean;
}

function getReportActionLabel(report: VisitReportRead | undefined): string {
  if (!report) return t("visitReports.write");
  return t(report.signedAt ? "visitReports.open" : "visitReports.continue");
}

export function HomeVisitCard({ appointment, isNext }: HomeVisitCardProps): ReactNode {
  const { id: appointmentId, animalId } = appointment;
  const { animal, client } = useAppointmentSummary(appointment);
  const report = useCacheSelector((cache) => listReports(cache, "appointmentId", appointmentId)[0]);
  const openVisit = useOpenVisit();
  const address = appointment.address ?? animal?.keptAtAddress ?? client?.address;
  const name = animal?.name ?? "";
  const reportActionLabel = getReportActionLabel(report);

  function openReport(): void {
    if (report) router.push(getReportHref(report));
    else openNewReport({ animalId, appointmentId });
  }

  return (
    <AppointmentCard appointment={appointment} isHighlighted={isNext} onPress={openVisit}>
      <View className="flex-row flex-wrap gap-3 p-cardPadding">
        <View className="shrink grow basis-64 flex-row items-center gap-2">
          <Icon icon={MapPin} color="textMuted" size={17} />
          <Text className="flex-1" selectable>
            {address || t("visitReports.homeVisits.noAddress")}
          </Text>
        </View>
        <View className="shrink grow basis-64 flex-row items-center gap-2">
          {address ? (
            <IconButton
              icon={Navigation}
              tone="accent"
              label={t("visitReports.homeVisits.directions", { name })}
              onPress={() => openDirections(address)}
            />
          ) : null}
          <CallButton client={client} />
          <Button
            label={reportActionLabel}
            accessibilityLabel={t("visitReports.actionFor", { action: reportActionLabel, name })}
            variant={isNext ? "primary" : "secondary"}
            size="small"
            className="flex-1"
            onPress={openReport}
          />
        </View>
      </View>
    </AppointmentCard>
  );
}
