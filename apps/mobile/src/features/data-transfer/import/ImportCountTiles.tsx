import { t } from "@faunaday/shared/i18n/translate";
import PawPrint from "lucide-react-native/icons/paw-print";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { Text } from "@/components/ui/Text";

import { getCountValues, type ImportSummary } from "./importCounts";

export function ImportCountTiles({ summary }: { summary: ImportSummary }): ReactNode {
  return (
    <View className="flex-row gap-cardGap">
      <CountTile
        kind="clients"
        newCount={summary.newClientCount}
        existingCount={summary.existingClientCount}
      />
      <CountTile
        kind="animals"
        newCount={summary.newAnimalCount}
        existingCount={summary.existingAnimalCount}
        vaccinationCount={summary.newVaccinationCount}
      />
    </View>
  );
}

interface CountTileProps {
  kind: "clients" | "animals";
  newCount: number;
  existingCount: number;
  vaccinationCount?: number;
}

function CountTile({
  kind,
  newCount,
  existingCount,
  vaccinationCount = 0,
}: CountTileProps): ReactNode {
  const { formattedCount } = getCountValues(newCount);
  const caption = t(`dataTransfer.counts.${kind}`, { count: newCount });
  return (
    <Card className="flex-1">
      <IconBadge icon={kind === "clients" ? Users : PawPrint} />
      <View accessible role="group" aria-label={`${formattedCount} ${caption}`}>
        <Text variant="metric">{formattedCount}</Text>
        <Text variant="label">{caption}</Text>
      </View>
      {existingCount > 0 && (
        <Text variant="secondary">
          {t("dataTransfer.counts.existing", getCountValues(existingCount))}
        </Text>
      )}
      {vaccinationCount > 0 && (
        <Text variant="secondary">
          {t("dataTransfer.counts.vaccinationCount", getCountValues(vaccinationCount))}
        </Text>
      )}
    </Card>
  );
}
