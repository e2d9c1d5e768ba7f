import { t } from "@faunaday/shared/i18n/translate";
import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";

export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} className="gap-cardGap">
      {range(rowCount).map((index) => (
        <Card key={index} className="flex-row items-center">
          <View className="h-11 w-11 rounded-tile bg-surfaceMuted" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-2/5 rounded-badge bg-surfaceMuted" />
            <View className="h-3 w-3/4 rounded-badge bg-surfaceMuted" />
          </View>
        </Card>
      ))}
    </View>
  );
}
