import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ImportColumn, ImportField } from "@faunaday/shared/types/api";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";

import { formatRowCount } from "./importCounts";
import { ImportFieldPicker } from "./ImportFieldPicker";
import { ImportStepLayout } from "./ImportStepLayout";
import type { ImportWizard, PreviewedFile } from "./useImportWizard";

const NAME_FIELDS: readonly ImportField[] = [
  "full_name",
  "first_name",
  "last_name",
  "animal_name",
  "animal_list",
];

function formatColumnTitle({ header, index }: ImportColumn): string {
  return header || t("dataTransfer.columns.untitled", { columnNumber: index + 1 });
}

function formatSampleValues({ sampleValues }: ImportColumn): string {
  return joinDetails(...sampleValues) || t("dataTransfer.columns.empty");
}

export function ImportColumnsStep({
  wizard,
  file,
  preview,
}: PreviewedFile & { wizard: ImportWizard }): ReactNode {
  const [columnMapping, setColumnMapping] = useState(preview.options.columnMapping ?? {});
  // Independent of isSheetOpen, so that the content persists during the exit animation.
  const [editedColumn, setEditedColumn] = useState<ImportColumn>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getField = (column: ImportColumn): ImportField =>
    columnMapping[column.index] ?? column.field;
  const hasNameColumn = preview.columns.some((column) => NAME_FIELDS.includes(getField(column)));

  function editColumn(column: ImportColumn): void {
    if (wizard.isReading) return;
    setEditedColumn(column);
    setIsSheetOpen(true);
  }

  return (
    <ImportStepLayout
      wizard={wizard}
      stepName="columns"
      heading={{
        title: t("dataTransfer.columns.title"),
        message: t("dataTransfer.columns.message"),
      }}
      notice={!hasNameColumn && <Notice title={t("dataTransfer.errors.missing_name_column")} />}
      action={{
        label: t("dataTransfer.import.continue"),
        isDisabled: !hasNameColumn,
        onPress: () => wizard.submitOptions({ columnMapping }),
      }}
    >
      <ListCard>
        <ListItem
          leading={<IconBadge icon={FileSpreadsheet} tone="success" />}
          title={file.name}
          subtitle={formatRowCount(preview.rowCount)}
        />
      </ListCard>
      <ListCard>
        {preview.columns.map((column) => (
          <ListItem
            key={column.index}
            title={formatColumnTitle(column)}
            trailing={<FieldBadge field={getField(column)} />}
            onPress={() => editColumn(column)}
          >
            <Text variant="secondary" numberOfLines={1}>
              {formatSampleValues(column)}
            </Text>
          </ListItem>
        ))}
      </ListCard>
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
            value={getField(editedColumn)}
            onChange={(field) => {
              setColumnMapping({ ...columnMapping, [editedColumn.index]: field });
              setIsSheetOpen(false);
            }}
          />
        </BottomSheet>
      )}
    </ImportStepLayout>
  );
}

function FieldBadge({ field }: { field: ImportField }): ReactNode {
  const tone = field === "notes" || field === "ignored" ? "neutral" : "accent";
  return (
    <View className="max-w-[55%] flex-row items-center gap-1">
      <View className="shrink">
        <Badge label={t(`dataTransfer.fields.${field}`)} tone={tone} />
      </View>
      <Icon icon={ChevronDown} color="textMuted" size={18} />
    </View>
  );
}
