import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Divider, useCardEdge } from "./Card";

interface CardRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a ListCard, for a virtualised list, where no view can contain all the rows. */
export function CardRow({ isFirst, isLast, children }: CardRowProps): ReactNode {
  return (
    <View testID="card-row" className={isLast ? "mb-cardGap" : ""}>
      {/* A card that is taller than the row, clipped to it, so that adjacent shadows and borders join. */}
      <View
        className={`pointer-events-none absolute -inset-x-5 overflow-hidden ${isFirst ? "-top-6" : "top-0"} ${isLast ? "-bottom-6" : "bottom-0"}`}
      >
        <View
          className={`absolute inset-x-5 rounded-card bg-surface ${isFirst ? "top-6" : "-top-12"} ${isLast ? "bottom-6" : "-bottom-12"}`}
          style={useCardEdge()}
        />
      </View>
      {!isFirst && <Divider className="mx-cardPadding" />}
      <View
        className={`overflow-hidden ${isFirst ? "rounded-t-card" : ""} ${isLast ? "rounded-b-card" : ""}`}
      >
        {children}
      </View>
    </View>
  );
}

/** The items of a ColumnListScreen that show records as one card. keyPrefix is unique per screen. */
export function createCardRows<Row extends { id: string }>(
  keyPrefix: string,
  records: readonly Row[],
  renderRow: (record: Row) => ReactNode,
): ReactElement[] {
  return records.map((record, index) => (
    <CardRow
      key={`${keyPrefix}:${record.id}`}
      isFirst={index === 0}
      isLast={index === records.length - 1}
    >
      {renderRow(record)}
    </CardRow>
  ));
}
