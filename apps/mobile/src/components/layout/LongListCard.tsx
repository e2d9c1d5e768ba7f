import { chunk, isEqual } from "es-toolkit";
import { Fragment, memo, type ReactNode } from "react";
import { View } from "react-native";

import { ListCard, ROW_DIVIDER } from "@/components/ui/Card";
import { useFontScale } from "@/theme/fontScale";

import { useDeferredItems } from "./DeferredChildren";
import { WindowedContent } from "./WindowedContent";

const GROUP_ROW_COUNT = 4;
const ESTIMATED_ROW_HEIGHT = 97;
/** A browser skips the layout and paint of a full group that is out of view. 388 is its estimated height. */
const SKIPPABLE_CLASS_NAME =
  "web:[contain-intrinsic-height:auto_388px] web:[content-visibility:auto]";
/** A list of this length keeps every row mounted, so that a browser's Find reaches them. */
const MAX_UNWINDOWED_ROW_COUNT = 24;

interface RowsProps<Row> {
  rows: readonly Row[];
  /** It must keep its identity, or every group renders again. */
  renderRow: (row: Row) => ReactNode;
}

function RowGroup<Row extends { id: string }>({
  rows,
  renderRow,
  isWindowed,
}: RowsProps<Row> & { isWindowed: boolean }): ReactNode {
  const estimatedHeight = rows.length * ESTIMATED_ROW_HEIGHT * useFontScale();
  return (
    <WindowedContent isEnabled={isWindowed} estimatedHeight={estimatedHeight}>
      <View
        testID="row-group"
        className={rows.length === GROUP_ROW_COUNT ? SKIPPABLE_CLASS_NAME : ""}
      >
        {rows.map((row, index) => (
          <Fragment key={row.id}>
            {index > 0 && ROW_DIVIDER}
            {renderRow(row)}
          </Fragment>
        ))}
      </View>
    </WindowedContent>
  );
}

const MemoisedRowGroup = memo(RowGroup, isEqual) as typeof RowGroup;

/** A ListCard of any length inside a WindowingScrollView. A change renders only its row's group. */
export function LongListCard<Row extends { id: string }>({
  rows,
  renderRow,
  initialRowCount,
}: RowsProps<Row> & { initialRowCount: number }): ReactNode {
  const groups = chunk(useDeferredItems(rows, initialRowCount), GROUP_ROW_COUNT);
  return (
    <ListCard>
      {groups.map((groupRows, index) => (
        <MemoisedRowGroup
          key={index}
          rows={groupRows}
          renderRow={renderRow}
          isWindowed={index > 0 && rows.length > MAX_UNWINDOWED_ROW_COUNT}
        />
      ))}
    </ListCard>
  );
}
