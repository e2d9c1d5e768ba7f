import { t } from "@faunaday/shared/i18n/translate";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Fragment, useState, type ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 20;

interface ExpandableListProps<Row> {
  records: readonly Row[];
  renderRecord: (record: Row) => ReactNode;
}

/** A ListCard that starts with a few rows and shows more in place, a page at a time. */
export function ExpandableList<Row extends { id: string }>({
  records,
  renderRecord,
}: ExpandableListProps<Row>): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageSize = Math.min(PAGE_SIZE, records.length - rowCount);
  return (
    <ListCard>
      {records.slice(0, rowCount).map((record) => (
        <Fragment key={record.id}>{renderRecord(record)}</Fragment>
      ))}
      {nextPageSize > 0 && (
        <ListItem
          title={t("visitReports.showMore", { count: nextPageSize })}
          titleColor="accentText"
          trailing={<Icon icon={ChevronDown} color="accentText" size={18} />}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
