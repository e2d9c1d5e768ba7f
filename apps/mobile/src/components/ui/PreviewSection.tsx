import { t } from "@faunaday/shared/i18n/translate";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Fragment, useState, type ReactNode } from "react";

import { ListCard } from "./Card";
import { Icon } from "./Icon";
import { ListItem } from "./ListItem";
import { Section } from "./Section";
import type { TextButtonProps } from "./TextButton";

const DEFAULT_ROW_COUNT = 4;
const PAGE_SIZE = 20;

interface PreviewSectionProps<Row> {
  title: string;
  rows: readonly Row[];
  /** True when rows is truncated. The total count is then omitted. */
  hasMoreRows?: boolean;
  maxRowCount?: number;
  renderRow: (row: Row) => ReactNode;
  /** Opens the whole list. Without it, the section expands by PAGE_SIZE rows at a time. */
  onSeeAll?: () => void;
  /** Shown in the header unless "See all" is. */
  action?: TextButtonProps;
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

/** The first rows of a list, with a control for the rest. Renders nothing without rows. */
export function PreviewSection<Row extends { id: string }>({
  title,
  rows,
  hasMoreRows,
  maxRowCount = DEFAULT_ROW_COUNT,
  renderRow,
  onSeeAll,
  action,
}: PreviewSectionProps<Row>): ReactNode {
  const [extraRowCount, setExtraRowCount] = useState(0);
  if (rows.length === 0) return null;

  const visibleRows = rows.slice(0, maxRowCount + extraRowCount);
  const hiddenRowCount = rows.length - visibleRows.length;
  return (
    <Section
      title={title}
      action={
        hiddenRowCount > 0 && onSeeAll
          ? createSeeAllAction(title, hasMoreRows ? undefined : rows.length, onSeeAll)
          : action
      }
    >
      <ListCard>
        {visibleRows.map((row) => (
          <Fragment key={row.id}>{renderRow(row)}</Fragment>
        ))}
        {hiddenRowCount > 0 && !onSeeAll && (
          <ListItem
            title={t("common.showMore", { count: Math.min(PAGE_SIZE, hiddenRowCount) })}
            titleColor="accentText"
            trailing={<Icon icon={ChevronDown} color="accentText" size={18} />}
            onPress={() => setExtraRowCount(extraRowCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </Section>
  );
}
