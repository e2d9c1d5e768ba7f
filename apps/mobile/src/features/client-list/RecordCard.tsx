import type { AnimalRead, ClientRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useCardEdge } from "@/components/ui/Card";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { ClientListItem } from "@/features/clients/ClientListItem";
import type { RecordSelection } from "@/features/clients/recordNavigation";

interface RecordCardProps {
  record: ClientRead | AnimalRead;
  /** Whether the detail pane shows this record. */
  isSelected?: boolean;
  onOpen: (selection: RecordSelection) => void;
}

export function RecordCard({ record, isSelected = false, onOpen }: RecordCardProps): ReactNode {
  return (
    <View className="overflow-hidden rounded-card bg-surface" style={useCardEdge()}>
      {"species" in record ? (
        <AnimalListItem animal={record} onPress={() => onOpen({ animalId: record.id })} />
      ) : (
        <ClientListItem client={record} onPress={() => onOpen({ clientId: record.id })} />
      )}
      {isSelected && (
        <View
          pointerEvents="none"
          className="absolute inset-0 rounded-card border-2 border-accent"
        />
      )}
    </View>
  );
}
