import { formatClientName, formatMicrochip, joinDetails } from "@faunaday/shared/formatters/names";
import { formatAge, formatWeight } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import { isUpcoming, listAnimalAppointments } from "@faunaday/shared/selectors/appointments";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Card, Divider, ListCard } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { Section } from "@/components/ui/Section";
import { Shortcut, ShortcutRow } from "@/components/ui/Shortcut";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { AnimalAlert } from "@/features/animals/AnimalAlert";
import { formatBreed } from "@/features/animals/animalOptions";
import { DatedAppointmentItem } from "@/features/appointments/AppointmentCard";
import { AnimalStaysSection } from "@/features/boarding/AnimalStaysSection";
import { AnimalBreedingSection } from "@/features/breeding/AnimalBreedingSection";
import { CallButton } from "@/features/clients/CallButton";
import { AnimalPlansSection } from "@/features/clinical/AnimalPlansSection";
import { AnimalReportsSection } from "@/features/clinical/AnimalReportsSection";
import { AnimalMediaSection } from "@/features/media/AnimalMediaSection";
import { AnimalMediaShortcuts } from "@/features/media/AnimalMediaShortcuts";
import { NotesCard } from "@/features/sync-status/NotesCard";
import { useAccess } from "@/stores/access";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";

function AnimalRecord({ animal }: { animal: AnimalRead }): ReactNode {
  const access = useAccess();
  const client = useRecord("clients", animal.clientId);
  const today = useToday();
  const nowMs = useNowMs();
  const upcomingAppointments = useCacheSelector((cache) =>
    listAnimalAppointments(cache, [animal.id]).filter((appointment) =>
      isUpcoming(appointment, nowMs),
    ),
  );

  const header = (
    <ScreenHeader title={animal.name}>
      <IconButton
        icon={Pencil}
        label={t("animals.edit")}
        onPress={() => router.push(`/animals/${animal.id}/edit`)}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <Card>
        <View className="flex-row items-center gap-3">
          <AnimalAvatar animal={animal} size={76} />
          <View className="flex-1 items-start">
            <Text variant="metric">{animal.name}</Text>
            <Text variant="secondary">
              {joinDetails(
                formatBreed(animal),
                animal.sex !== "unknown" && t(`animals.sexes.${animal.sex}`),
              )}
            </Text>
            {client && (
              <TextButton
                label={formatClientName(client)}
                onPress={() => router.push(`/clients/${client.id}`)}
              />
            )}
          </View>
          <CallButton client={client} />
        </View>
        <AnimalAlert animal={animal} />
        <Divider />
        <View className="flex-row flex-wrap justify-between gap-3">
          <LabelledValue
            label={t("animals.age")}
            value={animal.birthDate && formatAge(animal.birthDate, today)}
          />
          <LabelledValue
            label={t("animals.weight")}
            value={animal.weightKg ? formatWeight(animal.weightKg) : null}
          />
          <LabelledValue
            label={t("animals.fields.microchip")}
            value={animal.microchip && formatMicrochip(animal.microchip)}
          />
        </View>
      </Card>
      <ShortcutRow>
        <Shortcut
          icon={CalendarPlus}
          label={t("home.shortcuts.book")}
          isPrimary
          onPress={() =>
            router.push({ pathname: "/calendar/appointments/new", params: { animalId: animal.id } })
          }
        />
        <AnimalMediaShortcuts animal={animal} />
      </ShortcutRow>
      <NotesCard record={animal} />
      {upcomingAppointments.length > 0 && (
        <Section title={t("animals.upcoming")}>
          <ListCard>
            {upcomingAppointments.map((appointment) => (
              <DatedAppointmentItem key={appointment.id} appointment={appointment} />
            ))}
          </ListCard>
        </Section>
      )}
      <AnimalMediaSection animal={animal} />
      {access.boarding && <AnimalStaysSection animal={animal} />}
      {access.clinical && <AnimalReportsSection animal={animal} />}
      {access.clinical && <AnimalPlansSection animal={animal} />}
      {access.breeding && <AnimalBreedingSection animal={animal} />}
    </Screen>
  );
}

export function AnimalRecordScreen({ animalId }: { animalId: string }): ReactNode {
  const animal = useRecord("animals", animalId);
  return animal ? <AnimalRecord animal={animal} /> : <NotFoundScreen />;
}
