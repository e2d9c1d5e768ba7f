import { t } from "@faunaday/shared/i18n/translate";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TabHeader } from "@/components/layout/ScreenHeader";
import { ChipGroup, type ChoiceOption } from "@/components/ui/Chip";
import { SearchInput } from "@/components/ui/SearchInput";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useAccess } from "@/stores/access";
import { useMainActivity } from "@/stores/useMainActivity";

import type { ListCriteria, ListFilter, ListKind } from "./listedRecords";

const LIST_OPTIONS: readonly ChoiceOption<ListKind>[] = [
  { value: "clients", label: t("common.tabs.clients") },
  { value: "animals", label: t("animals.title") },
];

interface ClientListHeaderProps {
  criteria: ListCriteria;
  hasSearch: boolean;
  onChange: (criteria: ListCriteria) => void;
}

export function ClientListHeader({
  criteria,
  hasSearch,
  onChange,
}: ClientListHeaderProps): ReactNode {
  const mainActivity = useMainActivity();
  const access = useAccess();
  const filters = compact<ListFilter | false>([
    "all",
    mainActivity !== "breeding" && "here",
    mainActivity === "appointments" && "rebook",
    access.billing && "owes",
  ]);

  return (
    <>
      <TabHeader title={t("common.tabs.clients")}>
        <SegmentedControl
          isCompact
          label={t("clients.listSwitch")}
          options={LIST_OPTIONS}
          value={criteria.listKind}
          onChange={(listKind) => onChange({ ...criteria, listKind })}
        />
      </TabHeader>
      {hasSearch && (
        <View className="-mt-1 flex-row flex-wrap items-center gap-x-4 gap-y-2 px-5 pb-2.5">
          <View className="shrink grow basis-80">
            <SearchInput
              placeholder={t("clients.searchPlaceholder")}
              value={criteria.query}
              onChangeText={(query) => onChange({ ...criteria, query })}
            />
          </View>
          {filters.length > 1 && (
            <ChipGroup
              label={t("clientList.filter")}
              options={filters.map((value) => ({ value, label: t(`clientList.filters.${value}`) }))}
              value={criteria.filter}
              onChange={(filter) => onChange({ ...criteria, filter })}
            />
          )}
        </View>
      )}
    </>
  );
}
