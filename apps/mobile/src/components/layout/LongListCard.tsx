import { chunk, isEqual } from "es-toolkit";
import { Fragment, memo, type ReactNode } from "react";
import { View } from "react-native";

import { useDeferredItems } from "./DeferredChildren";
import { ListCard, ROW_DIVIDER } from "../ui/Card";

const GROUP_ROW_COUNT = 8;
/** A browser skips the layout and paint of a full group that is out of view, and assumes this height. */
const SKIPPABLE_CLASS_NAME =
  "web:[contain-intrinsic-height:auto_780px] web:[content-visibility:auto]";

interface RowGroupProps<Row> {
  rows: readonly Row[];
  /** It must keep its identity, or every group renders again. */
  renderRow: (row: Row) => ReactNode;
}

function RowGroup<Row extends { id: string }>({ rows, renderRow }: RowGroupProps<Row>): ReactNode {
  return (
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
  );
}

const MemoisedRowGroup = memo(RowGroup, isEqual) as typeof RowGroup;

/** A ListCard of any length inside a scrolling screen. A change renders only its row's group. */
export function LongListCard<Row extends { id: string }>({
  rows,
  renderRow,
  initialRowCount,
}: RowGroupProps<Row> & { initialRowCount: number }): ReactNode {
  const groups = chunk(useDeferredItems(rows, initialRowCount), GROUP_ROW_COUNT);
  return (
    <ListCard>
      {groups.map((groupRows, index) => (
        <MemoisedRowGroup key={index} rows={groupRows} renderRow={renderRow} />
      ))}
    </ListCard>
  );
}
