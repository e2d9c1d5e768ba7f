import { t } from "@faunaday/shared/i18n/translate";
import type { ImportResult } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";

import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { IconBadge } from "@/components/ui/IconBadge";
import { IllustratedHeading } from "@/components/ui/IllustratedHeading";

import { TransferLayout } from "../TransferLayout";
import { countNewRecords, formatRecordCounts } from "./importCounts";
import { ImportCountTiles } from "./ImportCountTiles";
import { ImportProblemList } from "./ImportProblemList";
import { SkippedSheetsNotice } from "./ImportSheetList";
import type { ImportUndo } from "./useImportUndo";

export function ImportDoneStep({
  result,
  undo,
}: {
  result: ImportResult;
  undo: ImportUndo;
}): ReactNode {
  const hasNewRecords = countNewRecords(result) > 0;
  const addedRecords = {
    id: result.importId,
    clientCount: result.newClientCount,
    animalCount: result.newAnimalCount,
    vaccinationCount: result.newVaccinationCount,
  };
  const buttons = (
    <>
      {hasNewRecords && (
        <Button
          label={t("dataTransfer.undo.action")}
          variant="secondary"
          className="flex-1"
          isLoading={undo.pendingImportId !== undefined}
          onPress={() => undo.requestUndo(addedRecords)}
        />
      )}
      <Button
        label={t("dataTransfer.done.openClients")}
        className="flex-1"
        onPress={() => router.dismissTo("/clients")}
      />
    </>
  );

  return (
    <TransferLayout
      header={<ScreenHeader title={t("dataTransfer.import.title")} isForm />}
      buttons={buttons}
    >
      <IllustratedHeading
        title={t(hasNewRecords ? "dataTransfer.done.title" : "dataTransfer.done.nothingAdded")}
        message={
          hasNewRecords
            ? t("dataTransfer.done.message", { records: formatRecordCounts(addedRecords) })
            : t("dataTransfer.review.nothingNewMessage")
        }
      >
        <IconBadge icon={Check} tone="success" size={96} />
      </IllustratedHeading>
      <ImportCountTiles summary={result} />
      <SkippedSheetsNotice sheets={result.sheets} />
      <ImportProblemList summary={result} />
    </TransferLayout>
  );
}
