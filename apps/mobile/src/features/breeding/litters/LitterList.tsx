import { listLitters } from "@faunaday/shared/domains/breeding/selectors/litters";
import { t } from "@faunaday/shared/i18n/translate";
import { uniqBy } from "es-toolkit";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import { RecordList } from "@/components/layout/RecordList";
import { ListCard } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { SectionHeader } from "@/components/ui/Section";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { LitterListItem } from "./LitterListItem";
import { openNewLitter } from "../navigation";

export interface LitterListProps {
  /** The litter in the detail pane. */
  selectedLitterId?: string;
  onOpenLitter: (litterId: string) => void;
}

export function LitterList({ selectedLitterId, onOpenLitter }: LitterListProps): ReactNode {
  const today = useToday();
  const litters = useCacheSelector((cache) => listLitters(cache, today));
  const firstLitterOfEachGroup = uniqBy(litters, ({ status }) => status);
  return (
    <RecordList
      records={litters}
      renderRecord={(summary) => (
        <View className="gap-2.5">
          {firstLitterOfEachGroup.includes(summary) && (
            <SectionHeader title={t(`breeding.litter.groups.${summary.status}`)} />
          )}
          <View>
            <ListCard>
              <LitterListItem summary={summary} onPress={() => onOpenLitter(summary.id)} />
            </ListCard>
            {summary.id === selectedLitterId && (
              <View
                pointerEvents="none"
                className="absolute inset-0 rounded-card border-2 border-accent"
              />
            )}
          </View>
        </View>
      )}
      emptyState={
        <EmptyState
          artwork="other"
          title={t("breeding.litter.emptyTitle")}
          message={t("breeding.litter.emptyMessage")}
          action={{ label: t("breeding.litter.add"), icon: Plus, onPress: openNewLitter }}
        />
      }
    />
  );
}
