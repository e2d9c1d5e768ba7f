import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { Spinner } from "@/components/ui/Spinner";

import { TransferLayout } from "../TransferLayout";
import { formatRowCount } from "./importCounts";

export function ImportRunningStep({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <TransferLayout header={<ScreenHeader title={t("dataTransfer.import.title")} isForm />}>
      <EmptyState
        artwork="dog"
        title={t("dataTransfer.running.title", { rows: formatRowCount(rowCount) })}
        message={t("dataTransfer.running.message")}
      >
        <View className="items-center">
          <Spinner size={32} />
        </View>
      </EmptyState>
    </TransferLayout>
  );
}
