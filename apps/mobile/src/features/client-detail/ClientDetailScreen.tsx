import { isBookable, listClientAnimals } from "@faunaday/shared/domains/records/selectors/animals";
import { listAnimalsDeletedWithClient } from "@faunaday/shared/domains/records/selectors/deletedRecords";
import { t } from "@faunaday/shared/i18n/translate";
import type { ClientRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { TwoColumnScreen } from "@/components/layout/TwoColumnScreen";
import { AddListItem } from "@/components/ui/AddListItem";
import { ListCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { formatBreed } from "@/features/animals/animalOptions";
import { DeletedRecordNotice } from "@/features/animals/DeletedRecordNotice";
import { ClientLedgerSection } from "@/features/billing/ledger/ClientLedgerSection";
import { BuyerVisitBar } from "@/features/breeding/buyers/BuyerVisitBar";
import { ClientWaitingListsSection } from "@/features/breeding/buyers/ClientWaitingListsSection";
import { useOpenRecord } from "@/features/clients/recordNavigation";
import { RejectedEmailNotice } from "@/features/clients/RejectedEmailNotice";
import { NotesCard } from "@/features/sync-status/NotesCard";
import { useAccess } from "@/stores/access";
import { useCacheSelector, useRecord } from "@/stores/records";

import { BookingBar } from "./BookingBar";
import { ClientAppointmentSections } from "./ClientAppointments";
import { ClientHeaderActions } from "./ClientHeaderActions";
import { ClientIdentityCard } from "./ClientIdentityCard";
import { ClientStaysSection } from "./ClientStaysSection";
import { ContactShortcuts } from "./ContactShortcuts";

function ClientDetail({ client }: { client: ClientRead }): ReactNode {
  const access = useAccess();
  const openRecord = useOpenRecord();
  const isEditable = !client.deletedAt;
  const animals = useCacheSelector((cache) =>
    isEditable ? listClientAnimals(cache, client.id) : listAnimalsDeletedWithClient(cache, client),
  );
  const bookableAnimals = animals.filter(isBookable);

  const firstColumn = (
    <>
      <DeletedRecordNotice record={client} />
      <ClientIdentityCard client={client} />
      <RejectedEmailNotice client={client} />
      <ContactShortcuts client={client} />
      <NotesCard record={client} />
      {access.breeding && <ClientWaitingListsSection clientId={client.id} />}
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
    </>
  );

  return (
    <TwoColumnScreen
      header={
        <ScreenHeader title={t("clients.detailTitle")}>
          {isEditable && <ClientHeaderActions client={client} />}
        </ScreenHeader>
      }
      footer={
        bookableAnimals.length > 0 ? (
          <BookingBar animals={bookableAnimals} />
        ) : (
          isEditable && access.breeding && <BuyerVisitBar clientId={client.id} />
        )
      }
      firstColumn={firstColumn}
    >
      {access.billing && <ClientLedgerSection client={client} />}
      {access.boarding && <ClientStaysSection clientId={client.id} />}
      <ClientAppointmentSections clientId={client.id} />
    </TwoColumnScreen>
  );
}

export function ClientDetailScreen({ clientId }: { clientId: string }): ReactNode {
  const mergedIntoId = useRecord("clients", clientId)?.mergedIntoId;
  const client = useRecord("clients", mergedIntoId ?? clientId);
  return client ? <ClientDetail client={client} /> : <NotFoundScreen />;
}
