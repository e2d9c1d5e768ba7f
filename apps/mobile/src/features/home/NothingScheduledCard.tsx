import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SpeciesTile } from "@/components/icons/SpeciesArtwork";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";

export function NothingScheduledCard({ title }: { title: string }): ReactNode {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <SpeciesTile species="cat" size={52} />
        <View className="flex-1">
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text variant="secondary">{t("home.empty.message")}</Text>
        </View>
      </View>
      <Button
        label={t("appointments.add")}
        icon={Plus}
        variant="secondary"
        size="small"
        onPress={() => router.push("/calendar/appointments/new")}
      />
    </Card>
  );
}
