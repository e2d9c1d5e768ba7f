import { t } from "@faunaday/shared/i18n/translate";
import type { ImportColumn, ImportField } from "@faunaday/shared/types/api";
import { uniq } from "es-toolkit";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Languages from "lucide-react-native/icons/languages";
import { Fragment, useState, type ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Notice } from "@/components/ui/Notice";
import { SectionHeader } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";

import { formatColumnTitle, formatSampleValues } from "./columnLabels";
import { formatRowCount } from "./importCounts";
import { ImportFieldPicker } from "./ImportFieldPicker";
import { ImportQuestionCard } from "./ImportQuestionCard";
import { ImportSheetList } from "./ImportSheetList";
import { ImportStepLayout, StepHeading } from "./ImportStepLayout";
import type { ImportWizard, PreviewedFile } from "./useImportWizard";

const NAME_FIELDS: readonly ImportField[] = [
  "full_name",
  "first_name",
  "last_name",
  "animal_name",
  "animal_list",
];

export function ImportColumnsStep({
  wizard,
  file,
  preview,
}: PreviewedFile & { wizard: ImportWizard }): ReactNode {
  const { columns, encodingChoices } = preview;
  const { columnMapping, encoding } = preview.options;
  // Independent of isSheetOpen, so that the content persists during the exit animation.
  const [editedColumn, setEditedColumn] = useState<ImportColumn>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasNameColumn = columns.some(({ field }) => NAME_FIELDS.includes(field));
  const sheetNames = uniq(columns.map(({ sheetName }) => sheetName));

  function editColumn(column: ImportColumn): void {
    if (wizard.isReading) return;
    setEditedColumn(column);
    setIsSheetOpen(true);
  }

  function renderColumn(column: ImportColumn): ReactNode {
    const isUncertain = column.closeFields.length > 0 && !columnMapping?.[column.index];
    return (
      <ListItem
        key={column.index}
        title={formatColumnTitle(column)}
        trailing={<FieldBadge field={column.field} isUncertain={isUncertain} />}
        onPress={() => editColumn(column)}
      >
        <Text variant="secondary" numberOfLines={1}>
          {formatSampleValues(column)}
        </Text>
      </ListItem>
    );
  }

  return (
    <ImportStepLayout
      wizard={wizard}
      stepName="columns"
      notice={!hasNameColumn && <Notice title={t("dataTransfer.errors.missing_name_column")} />}
      action={{
        label: t("dataTransfer.import.continue"),
        isDisabled: !hasNameColumn,
        onPress: () => wizard.submitOptions({}),
      }}
    >
      <StepHeading
        title={t("dataTransfer.columns.title")}
        message={t("dataTransfer.columns.message")}
      />
      <ListCard>
        <ListItem
          leading={<IconBadge icon={FileSpreadsheet} tone="success" />}
          title={file.name}
          subtitle={formatRowCount(preview.rowCount)}
        />
      </ListCard>
      {encodingChoices.length > 1 && (
        <ImportQuestionCard
          icon={Languages}
          label={t("dataTransfer.encoding.title")}
          detail={t("dataTransfer.encoding.message")}
          options={encodingChoices.map((choice) => ({
            value: choice.encoding,
            label: choice.sample,
          }))}
          value={encoding ?? encodingChoices[0]?.encoding}
          onChange={(value) => wizard.changeOptions({ encoding: value })}
        />
      )}
      <ImportSheetList wizard={wizard} preview={preview} />
      {sheetNames.map((sheetName) => (
        <Fragment key={sheetName}>
          {preview.sheets.length > 1 && <SectionHeader title={sheetName} />}
          <ListCard>
            {columns.filter((column) => column.sheetName === sheetName).map(renderColumn)}
          </ListCard>
        </Fragment>
      ))}
      {editedColumn && (
        <BottomSheet
          title={formatColumnTitle(editedColumn)}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        >
          <Text color="textMuted" numberOfLines={2}>
            {formatSampleValues(editedColumn)}
          </Text>
          <ImportFieldPicker
            value={editedColumn.field}
            onChange={(field) => {
              wizard.changeOptions({
                columnMapping: { ...columnMapping, [editedColumn.index]: field },
              });
              setIsSheetOpen(false);
            }}
          />
        </BottomSheet>
      )}
    </ImportStepLayout>
  );
}

function FieldBadge({
  field,
  isUncertain,
}: {
  field: ImportField;
  isUncertain: boolean;
}): ReactNode {
  const label = t(`dataTransfer.fields.${field}`);
  const tone = field === "notes" || field === "ignored" ? "neutral" : "accent";
  return (
    <View className="max-w-[55%] flex-row items-center gap-1">
      <View className="shrink">
        {isUncertain ? (
          <Badge label={t("dataTransfer.columns.uncertain", { label })} tone="warning" />
        ) : (
          <Badge label={label} tone={tone} />
        )}
      </View>
      <Icon icon={ChevronDown} color="textMuted" size={18} />
    </View>
  );
}
