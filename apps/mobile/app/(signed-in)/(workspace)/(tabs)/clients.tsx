import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { SplitView } from "@/components/layout/SplitView";
import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { AnimalRecordScreen } from "@/features/animal-record/AnimalRecordScreen";
import { ClientDetailScreen } from "@/features/client-detail/ClientDetailScreen";
import { ClientListScreen } from "@/features/client-list/ClientListScreen";
import {
  pushRecordScreen,
  showRecordInPane,
  type RecordSelection,
} from "@/features/clients/recordNavigation";

function renderRecord({ clientId, animalId }: RecordSelection): ReactNode {
  if (animalId) return <AnimalRecordScreen key={animalId} animalId={animalId} />;
  return clientId ? <ClientDetailScreen key={clientId} clientId={clientId} /> : null;
}

export default function ClientsRoute(): ReactNode {
  const selection = useLocalSearchParams<RecordSelection>();
  const { hasDetailPane } = useBreakpoints();
  return (
    <RequireAccess requirements={["calendar"]}>
      <SplitView detail={renderRecord(selection)} onCloseDetail={() => showRecordInPane({})}>
        <ClientListScreen
          selection={hasDetailPane ? selection : {}}
          onOpenRecord={hasDetailPane ? showRecordInPane : pushRecordScreen}
        />
      </SplitView>
    </RequireAccess>
  );
}
