import { isOwnAnimal } from "@faunaday/shared/domains/breeding/rules/litters";
import { t } from "@faunaday/shared/i18n/translate";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader, TabHeader } from "@/components/layout/ScreenHeader";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useCacheSelector } from "@/stores/records";
import { contentWidth } from "@/theme/tokens";

import { BreedingMenu } from "./BreedingMenu";
import { LitterList, type LitterListProps } from "./litters/LitterList";
import { openNewLitter, openNewOwnAnimal } from "./navigation";
import { OwnAnimalList } from "./OwnAnimalList";

const LIST_OPTIONS = [
  { value: "litters", label: t("breeding.litters") },
  { value: "animals", label: t("breeding.ownAnimals") },
] as const;

export function BreedingScreen({
  isTab,
  ...litterListProps
}: LitterListProps & { isTab: boolean }): ReactNode {
  const [listName, setListName] = useState<"litters" | "animals">("litters");
  const Header = isTab ? TabHeader : ScreenHeader;
  const isLitterList = listName === "litters";
  const hasRecords = useCacheSelector((cache) =>
    isLitterList
      ? cache.listRecords("litters").length > 0
      : cache.listByField("animals", "clientId", null).some(isOwnAnimal),
  );

  return (
    <Screen
      header={
        <Header title={t("breeding.title")}>
          <BreedingMenu />
        </Header>
      }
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
      {isLitterList ? <LitterList {...litterListProps} /> : <OwnAnimalList />}
    </Screen>
  );
}
