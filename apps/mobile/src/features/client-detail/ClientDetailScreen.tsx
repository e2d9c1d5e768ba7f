import { buildClientDeletion } from "@faunaday/shared/actions/deletion";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { listClientAnimals } from "@faunaday/shared/selectors/animals";
import { listAnimalAppointments } from "@faunaday/shared/selectors/appointments";
import type { ClientRead } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import MessageSquare from "lucide-react-native/icons/message-square";
import Pencil from "lucide-react-native/icons/pencil";
import Phone from "lucide-react-native/icons/phone";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { View } from "react-native";

import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useCloseScreen } from "@/components/layout/SplitView";
import { Card, ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { IconButton } from "@/components/ui/IconButton";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { ListItem } from "@/components/ui/ListItem";
import { MenuButton } from "@/components/ui/MenuSheet";
import { Section } from "@/components/ui/Section";
import { Shortcut, ShortcutRow } from "@/components/ui/Shortcut";
import { Text } from "@/components/ui/Text";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { formatBreed } from "@/features/animals/animalOptions";
import { confirmDeletion } from "@/features/animals/confirmDeletion";
import { DatedAppointmentItem } from "@/features/appointments/AppointmentCard";
import { callPhone, composeEmail, composeText } from "@/features/clients/contactLinks";
import { HistoryNotice } from "@/features/sync-status/HistoryNotice";
import { NotesCard } from "@/features/sync-status/NotesCard";
import { UnsentMarker } from "@/features/sync-status/UnsentMarker";
import { reportOutcome } from "@/stores/feedback";
import { useAnimalHistory } from "@/stores/history";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

function ClientDetail({ client }: { client: ClientRead }): ReactNode {
  const workspace = useWorkspace();
  const closeScreen = useCloseScreen();
  const animals = useCacheSelector((cache) => listClientAnimals(cache, client.id));
  const animalIds = animals.map(({ id }) => id);
  const appointments = useCacheSelector((cache) =>
    listAnimalAppointments(cache, animalIds).reverse(),
  );
  const historyStatus = useAnimalHistory(animalIds);
  const name = formatClientName(client);
  const { phone, email } = client;

  async function deleteClient(): Promise<void> {
    if (!(await confirmDeletion(workspace.cache, name, animalIds, { isClient: true }))) return;
    closeScreen();
    await reportOutcome(
      workspace.saveMutations(buildClientDeletion(workspace.cache, client.id)),
      t("animals.deletion.done", { name }),
    );
  }

  const header = (
    <ScreenHeader title={t("clients.detailTitle")}>
      <IconButton
        icon={Pencil}
        label={t("clients.edit")}
        onPress={() => router.push(`/clients/${client.id}/edit`)}
      />
      <MenuButton
        title={name}
        actions={[
          { icon: Trash, label: t("clients.delete"), isDestructive: true, onPress: deleteClient },
        ]}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <Card>
        <View className="flex-row items-center gap-3.5">
          <InitialsAvatar name={name} size="large" />
          <View className="flex-1">
            <Text variant="tabHeader" role="heading">
              {name}
            </Text>
            {compact([phone, email]).map((detail) => (
              <Text key={detail} variant="secondary" selectable>
                {detail}
              </Text>
            ))}
          </View>
          <UnsentMarker recordId={client.id} />
        </View>
        <LabelledValue label={t("clients.fields.address")} value={client.address} />
        <LabelledValue
          label={t("clients.fields.emergencyContact")}
          value={client.emergencyContact}
        />
      </Card>
      {phone || email ? (
        <ShortcutRow>
          {phone ? (
            <Shortcut
              icon={Phone}
              label={t("clients.contact.call")}
              onPress={() => callPhone(phone)}
            />
          ) : null}
          {phone ? (
            <Shortcut
              icon={MessageSquare}
              label={t("clients.contact.text")}
              onPress={() => composeText(phone)}
            />
          ) : null}
          {email ? (
            <Shortcut
              icon={Mail}
              label={t("clients.contact.email")}
              onPress={() => composeEmail(email)}
            />
          ) : null}
        </ShortcutRow>
      ) : null}
      <NotesCard record={client} />
      <Section title={t("animals.title")}>
        <ListCard>
          {animals.map((animal) => (
            <AnimalListItem
              key={animal.id}
              animal={animal}
              subtitle={formatBreed(animal)}
              onPress={() => router.push(`/animals/${animal.id}`)}
            />
          ))}
          <ListItem
            title={t("animals.add")}
            titleColor="accentText"
            leading={<IconBadge icon={Plus} size={44} />}
            trailing={null}
            onPress={() =>
              router.push({ pathname: "/animals/new", params: { clientId: client.id } })
            }
          />
        </ListCard>
      </Section>
      {appointments.length > 0 && (
        <Section title={t("clients.appointments")}>
          <ListCard>
            {appointments.map((appointment) => (
              <DatedAppointmentItem key={appointment.id} appointment={appointment} showsAnimal />
            ))}
          </ListCard>
        </Section>
      )}
      <HistoryNotice status={historyStatus} />
    </Screen>
  );
}

export function ClientDetailScreen({ clientId }: { clientId: string }): ReactNode {
  const client = useRecord("clients", clientId);
  return client ? <ClientDetail client={client} /> : <NotFoundScreen />;
}
