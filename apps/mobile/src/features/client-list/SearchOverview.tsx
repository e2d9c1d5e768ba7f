import type { SearchableCollection } from "@faunaday/shared/domains/records/selectors/SearchIndex";
import { Fragment, memo, useEffect, useRef, type ReactNode } from "react";
import { Keyboard, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_CONTENT_STYLE } from "@/components/layout/Screen";
import { createSeeAllAction } from "@/components/ui/PreviewSection";
import { SectionHeader } from "@/components/ui/Section";
import { pushRecordScreen } from "@/features/clients/recordNavigation";

import { RecordCard } from "./RecordCard";
import { OVERVIEW_RECORD_COUNT, type SearchGroup } from "./searchGroups";

interface GroupHeaderProps extends Omit<SearchGroup, "records"> {
  /** Undefined when there are too many matches to count. */
  matchCount?: number;
  /** Undefined when every match is shown. */
  onSeeAll?: (collection: SearchableCollection) => void;
}

const GroupHeader = memo(function GroupHeader({
  collection,
  title,
  matchCount,
  onSeeAll,
}: GroupHeaderProps): ReactNode {
  const action = onSeeAll && createSeeAllAction(title, matchCount, () => onSeeAll(collection));
  return <SectionHeader title={title} action={action} />;
});

interface SearchOverviewProps {
  query: string;
  groups: readonly SearchGroup[];
  /** A group with more records than this was cut off by the search's limit. */
  maxMatchCount: number;
  onSeeAll: (collection: SearchableCollection) => void;
  testID: string;
}

/** The first records of each group. A ScrollView updates these few rows faster than FlashList. */
export function SearchOverview({
  query,
  groups,
  maxMatchCount,
  onSeeAll,
  testID,
}: SearchOverviewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const rowCount = OVERVIEW_RECORD_COUNT / groups.length;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  return (
    <ScrollView
      ref={scrollViewRef}
      testID={testID}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[SCREEN_CONTENT_STYLE, { paddingBottom: insets.bottom + 24 }]}
    >
      {groups.map(({ collection, title, records }) => (
        <Fragment key={collection}>
          <GroupHeader
            collection={collection}
            title={title}
            matchCount={records.length > maxMatchCount ? undefined : records.length}
            onSeeAll={records.length > rowCount ? onSeeAll : undefined}
          />
          {records.slice(0, rowCount).map((record, index) => (
            // Keyed by position, so that a keystroke reuses the rows instead of mounting its own.
            <RecordCard key={index} record={record} onOpen={pushRecordScreen} />
          ))}
        </Fragment>
      ))}
    </ScrollView>
  );
}
