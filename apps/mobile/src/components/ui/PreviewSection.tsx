import { t } from "@faunaday/shared/i18n/translate";
import { Fragment, type ReactNode } from "react";

import { ListCard } from "./Card";
import { Section } from "./Section";
import type { TextButtonProps } from "./TextButton";

interface PreviewSectionProps<Row> {
  title: string;
  rows: readonly Row[];
  /** Whether rows is only the start of the list, whose length is then not shown. */
  hasMoreRows?: boolean;
  maxRowCount: number;
  renderRow: (row: Row) => ReactNode;
  onSeeAll: () => void;
}

/** The action of a section that shows only some of its count rows. */
export function createSeeAllAction(
  title: string,
  count: number | undefined,
  onPress: () => void,
): TextButtonProps {
  const label = count === undefined ? t("common.seeAll") : t("common.seeAllCount", { count });
  return { label, accessibilityLabel: `${title}: ${label}`, onPress };
}

/** The first rows of a list, with a link to the rest. Renders nothing without rows. */
export function PreviewSection<Row extends { id: string }>({
  title,
  rows,
  hasMoreRows,
  maxRowCount,
  renderRow,
  onSeeAll,
}: PreviewSectionProps<Row>): ReactNode {
  if (rows.length === 0) return null;
  const isTruncated = rows.length > maxRowCount;
  return (
    <Section
      title={title}
      action={
        isTruncated
          ? createSeeAllAction(title, hasMoreRows ? undefined : rows.length, onSeeAll)
          : undefined
      }
    >
      <ListCard>
        {rows.slice(0, maxRowCount).map((row) => (
          <Fragment key={row.id}>{renderRow(row)}</Fragment>
        ))}
      </ListCard>
    </Section>
  );
}
