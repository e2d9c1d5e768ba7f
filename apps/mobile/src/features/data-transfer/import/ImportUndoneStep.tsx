import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ImportKeptRecord, ImportUndoResult } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import PawPrint from "lucide-react-native/icons/paw-print";
import Syringe from "lucide-react-native/icons/syringe";
import Undo2 from "lucide-react-native/icons/undo-2";
import User from "lucide-react-native/icons/user";
import type { ReactNode } from "react";

import { RecordList } from "@/components/layout/RecordList";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { IllustratedHeading } from "@/components/ui/IllustratedHeading";
import { ListItem } from "@/components/ui/ListItem";
import { SectionHeader } from "@/components/ui/Section";

import { TransferLayout } from "../TransferLayout";
import { formatRecordCounts } from "./importCounts";

const KIND_ICONS = { client: User, animal: PawPrint, vaccination: Syringe };

export function ImportUndoneStep({
  result,
  onRestart,
}: {
  result: ImportUndoResult;
  onRestart: () => void;
}): ReactNode {
  const records = formatRecordCounts({
    clientCount: result.removedClientCount,
    animalCount: result.removedAnimalCount,
    vaccinationCount: result.removedVaccinationCount,
  });
  const listHeader = (
    <>
      <IllustratedHeading
        title={t(records ? "dataTransfer.undo.title" : "dataTransfer.undo.nothingRemovedTitle")}
        message={
          records
            ? t("dataTransfer.undo.message", { records })
            : t("dataTransfer.undo.nothingRemovedMessage")
        }
      >
        <IconBadge icon={Undo2} tone="success" size={96} />
      </IllustratedHeading>
      {result.keptRecords.length > 0 && <SectionHeader title={t("dataTransfer.undo.kept")} />}
    </>
  );

  return (
    <TransferLayout
      header={<ScreenHeader title={t("dataTransfer.import.title")} isForm />}
      buttons={
        <Button label={t("dataTransfer.undo.restart")} className="flex-1" onPress={onRestart} />
      }
      isScrollable={false}
    >
      <RecordList
        records={result.keptRecords}
        renderRecord={(record) => <KeptRecordCard record={record} />}
        header={listHeader}
        emptyState={null}
      />
    </TransferLayout>
  );
}

function KeptRecordCard({ record }: { record: ImportKeptRecord }): ReactNode {
  const { id, kind, name, isEdited } = record;
  const openRecord = (): void =>
    router.push(kind === "client" ? `/clients/${id}` : `/animals/${id}`);
  return (
    <ListCard>
      <ListItem
        leading={<IconBadge icon={KIND_ICONS[kind]} />}
        title={name}
        subtitle={joinDetails(
          t(`dataTransfer.undo.kinds.${kind}`),
          t(isEdited ? "dataTransfer.undo.edited" : "dataTransfer.undo.used"),
        )}
        onPress={kind === "vaccination" ? undefined : openRecord}
      />
    </ListCard>
  );
}
