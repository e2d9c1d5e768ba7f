import { t } from "@faunaday/shared/i18n/translate";
import { clamp } from "es-toolkit";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { COMPACT_AVATAR_SIZE } from "@/components/ui/CompactRow";
import { Text } from "@/components/ui/Text";
import type { TextVariant } from "@/theme/typography";

import type { ListKind } from "./listedRecords";

/** The margins, the avatar, the name and the last cell. */
const BASE_ROW_WIDTH = 380;
const MIN_DETAIL_COLUMN_WIDTH = 200;

const DETAIL_HEADINGS: Record<ListKind, string[]> = {
  clients: [t("animals.title"), t("clients.fields.phone"), t("clients.fields.email")],
  animals: [
    t("clientList.columns.ownerAndBreed"),
    t("clients.fields.phone"),
    t("clientList.columns.microchip"),
  ],
};

export function countDetailColumns(listWidth: number): number {
  const columnCount = Math.floor((listWidth - BASE_ROW_WIDTH) / MIN_DETAIL_COLUMN_WIDTH);
  return clamp(columnCount, 0, DETAIL_HEADINGS.clients.length);
}

interface DetailCellsProps {
  values: readonly (string | null | undefined)[];
  variant?: TextVariant;
}

export function DetailCells({ values, variant = "secondary" }: DetailCellsProps): ReactNode {
  return values.map((value, index) => (
    <Text key={index} variant={variant} numberOfLines={2} className="flex-1">
      {value}
    </Text>
  ));
}

export function LastCell({
  hasFixedWidth,
  children,
}: PropsWithChildren<{ hasFixedWidth: boolean }>): ReactNode {
  return (
    <View
      className={`flex-row items-center justify-end gap-1.5 ${hasFixedWidth ? "w-36" : "max-w-36"}`}
    >
      {children}
    </View>
  );
}

interface ColumnHeadingsProps {
  listKind: ListKind;
  detailColumnCount: number;
}

export function ColumnHeadings({ listKind, detailColumnCount }: ColumnHeadingsProps): ReactNode {
  const headings = DETAIL_HEADINGS[listKind].slice(0, detailColumnCount);
  return (
    <View aria-hidden className="-mb-1 flex-row gap-2.5 px-cardPadding">
      <View style={{ width: COMPACT_AVATAR_SIZE }} />
      <DetailCells variant="label" values={[t("clientList.columns.name"), ...headings]} />
      <LastCell hasFixedWidth>
        <Text variant="label">{t("clientList.columns.visit")}</Text>
      </LastCell>
    </View>
  );
}
