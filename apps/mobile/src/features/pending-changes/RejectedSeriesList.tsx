import { t } from "@faunaday/shared/i18n/translate";
import type { RejectedMutation } from "@faunaday/shared/offline/queue/rejectionGroups";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { useAccess } from "@/stores/access";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { describeOccurrence } from "./describeRejection";
import { openFromSheet } from "./navigation";
import { getRecoverySteps } from "./recoverySteps";

const PREVIEW_ROW_COUNT = 4;

function OccurrenceRow({ mutation }: { mutation: RejectedMutation }): ReactNode {
  const { timezone } = useActiveLocation();
  const access = useAccess();
  const date = useCacheSelector((cache) => describeOccurrence(cache, mutation, timezone));
  const { editorRoute } = useCacheSelector((cache) => getRecoverySteps(cache, mutation, access));
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <Text className="flex-1">{date}</Text>
      {editorRoute && (
        <TextButton
          label={t("common.edit")}
          accessibilityLabel={t("changes.editOccurrence", { date })}
          onPress={() => openFromSheet(editorRoute)}
        />
      )}
    </View>
  );
}

export function RejectedSeriesList({
  mutations,
}: {
  mutations: readonly RejectedMutation[];
}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMutations = isExpanded ? mutations : mutations.slice(0, PREVIEW_ROW_COUNT);
  const hiddenCount = mutations.length - visibleMutations.length;
  return (
    <View className="px-3.5">
      {visibleMutations.map((mutation) => (
        <OccurrenceRow key={mutation.id} mutation={mutation} />
      ))}
      {hiddenCount > 0 && (
        <View className="min-h-11 items-start justify-center">
          <TextButton
            label={t("common.showMore", { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        </View>
      )}
    </View>
  );
}
