import { t } from "@faunaday/shared/i18n/translate";
import type { ImportSummary } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { IconBadge } from "@/components/ui/IconBadge";
import { Text } from "@/components/ui/Text";

import { TransferLayout } from "../TransferLayout";
import { ImportCountTiles } from "./ImportCountTiles";
import { ImportProblemList } from "./ImportProblemList";

export function ImportDoneStep({ summary }: { summary: ImportSummary }): ReactNode {
  return (
    <TransferLayout
      header={<ScreenHeader title={t("dataTransfer.import.title")} isForm />}
      buttons={
        <Button
          label={t("dataTransfer.done.openClients")}
          className="flex-1"
          onPress={() => router.dismissTo("/clients")}
        />
      }
    >
      <View className="items-center gap-1.5 py-5">
        <IconBadge icon={Check} tone="success" size={96} />
        <Text variant="tabHeader" role="heading" className="mt-3 text-center">
          {t("dataTransfer.done.title")}
        </Text>
        <Text color="textMuted" className="text-center">
          {t("dataTransfer.done.message")}
        </Text>
      </View>
      <ImportCountTiles summary={summary} />
      <ImportProblemList summary={summary} />
    </TransferLayout>
  );
}
