import { buildClientDeletion } from "@faunaday/shared/actions/deletion";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { isBookable, listClientAnimals } from "@faunaday/shared/selectors/animals";
import { listAnimalsDeletedWithClient } from "@faunaday/shared/selectors/deletedRecords";
import type { ClientRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useCloseScreen } from "@/components/layout/SplitView";
import { AddListItem } from "@/components/ui/AddListItem";
import { ListCard } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { MenuButton } from "@/components/ui/MenuSheet";
import { Section } from "@/components/ui/Section";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { formatBreed } from "@/features/animals/animalOptions";
import { confirmDeletion } from "@/features/animals/confirmDeletion";
import { DeletedRecordNotice } from "@/features/animals/DeletedRecordNotice";
import { useOpenRecord } from "@/features/clients/recordNavigation";
import { NotesCard } from "@/features/sync-status/NotesCard";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { BookingBar } from "./BookingBar";
import { ClientAppointmentSections } from "./ClientAppointments";
import { ClientIdentityCard } from "./ClientIdentityCard";
import { ContactShortcuts } from "./ContactShortcuts";

function ClientHeaderActions({ client }: { client: ClientRead }): ReactNode {
  const workspace = useWorkspace();
  const closeScreen = useCloseScreen();
  const name = formatClientName(client);

  async function deleteClient(): Promise<void> {
    const { cache } = workspace;
    const animalIds = listClientAnimals(cache, client.id).map(({ id }) => id);
    if (!(await confirmDeletion(cache, name, animalIds, { isClient: true }))) return;
    closeScreen();
    await reportOutcome(
      workspace.saveMutations(buildClientDeletion(cache, client.id)),
      t("animals.deletion.done", { name }),
    );
  }

  return (
    <>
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
    </>
  );
}

function ClientDetail({ client }: { client: ClientRead }): ReactNode {
  const openRecord = useOpenRecord();
  const isEditable = !client.deletedAt;
  const animals = useCacheSelector((cache) =>
    isEditable ? listClientAnimals(cache, client.id) : listAnimalsDeletedWithClient(cache, client),
  );
  const bookableAnimals = animals.filter(isBookable);

  return (
    <Screen
      header={
        <ScreenHeader title={t("clients.detailTitle")}>
          {isEditable && <ClientHeaderActions client={client} />}
        </ScreenHeader>
      }
      footer={bookableAnimals.length > 0 && <BookingBar animals={bookableAnimals} />}
    >
      <DeletedRecordNotice record={client} />
      <ClientIdentityCard client={client} />
      <ContactShortcuts client={client} />
      <NotesCard record={client} />
      {(isEditable || animals.length > 0) && (
        <Section title={t("animals.title")}>
          <ListCard>
            {animals.map((animal) => (
              <AnimalListItem
                key={animal.id}
                animal={animal}
                subtitle={formatBreed(animal)}
                onPress={() => openRecord({ animalId: animal.id })}
              />
            ))}
            {isEditable && (
              <AddListItem
                title={t("animals.add")}
                iconSize={44}
                onPress={() =>
                  router.push({ pathname: "/animals/new", params: { clientId: client.id } })
                }
              />
            )}
          </ListCard>
        </Section>
      )}
      <ClientAppointmentSections clientId={client.id} />
    </Screen>
  );
}

export function ClientDetailScreen({ clientId }: { clientId: string }): ReactNode {
  const client = useRecord("clients", clientId);
  return client ? <ClientDetail client={client} /> : <NotFoundScreen />;
}
