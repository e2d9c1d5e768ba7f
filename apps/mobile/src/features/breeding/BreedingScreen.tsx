import { t } from "@faunaday/shared/i18n/translate";
import { isOwnAnimal } from "@faunaday/shared/rules/litters";
import { listLitters } from "@faunaday/shared/selectors/litters";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { RecordList } from "@/components/layout/RecordList";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ListCard } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { contentWidth } from "@/theme/tokens";

import { openNewLitter, openNewOwnAnimal } from "./breedingNavigation";
import { LitterListItem } from "./litters/LitterListItem";
import { OwnAnimalList } from "./OwnAnimalList";

const LIST_OPTIONS = [
  { value: "litters", label: t("breeding.litters") },
  { value: "animals", label: t("breeding.ownAnimals") },
] as const;

function LitterList(): ReactNode {
  const today = useToday();
  const litters = useCacheSelector((cache) => listLitters(cache, today));
  return (
    <RecordList
      records={litters}
      renderRecord={(summary) => (
        <ListCard>
          <LitterListItem summary={summary} />
        </ListCard>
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

export function BreedingScreen(): ReactNode {
  const [listName, setListName] = useState<"litters" | "animals">("litters");
  const isLitterList = listName === "litters";
  const hasRecords = useCacheSelector((cache) =>
    isLitterList
      ? cache.listRecords("litters").length > 0
      : cache.listByField("animals", "clientId", null).some(isOwnAnimal),
  );

  return (
    <Screen
      header={<ScreenHeader title={t("breeding.title")} />}
      floatingButton={
        hasRecords && (
          <FloatingButton
            label={t(isLitterList ? "breeding.litter.add" : "animals.add")}
            onPress={isLitterList ? openNewLitter : openNewOwnAnimal}
          />
        )
      }
      isScrollable={false}
    >
      <View className="w-full self-center px-5 pt-4" style={{ maxWidth: contentWidth.page }}>
        <SegmentedControl
          label={t("breeding.title")}
          options={LIST_OPTIONS}
          value={listName}
          onChange={setListName}
        />
      </View>
      {isLitterList ? <LitterList /> : <OwnAnimalList />}
    </Screen>
  );
}
