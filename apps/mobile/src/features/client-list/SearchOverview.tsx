import type { SearchableCollection } from "@faunaday/shared/domains/records/selectors/search";
import { Fragment, useEffect, useRef, type ReactNode } from "react";
import { Keyboard, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_CONTENT_STYLE } from "@/components/layout/Screen";
import { useRefreshControl } from "@/components/layout/useRefreshControl";
import { ListCard } from "@/components/ui/Card";
import { createSeeAllAction } from "@/components/ui/PreviewSection";
import { SectionHeader } from "@/components/ui/Section";
import { pushRecordScreen } from "@/features/clients/recordNavigation";

import { RecordRow } from "./RecordRow";
import { OVERVIEW_RECORD_COUNT, type SearchGroup } from "./searchGroups";

interface SearchOverviewProps {
  query: string;
  groups: readonly SearchGroup[];
  /** A group with more records than this was truncated by the search limit. */
  maxMatchCount: number;
  onSeeAll: (collection: SearchableCollection) => void;
  testID: string;
}

/** The first records of each group. */
export function SearchOverview({
  query,
  groups,
  maxMatchCount,
  onSeeAll,
  testID,
}: SearchOverviewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const refreshControl = useRefreshControl();
  const rowCount = OVERVIEW_RECORD_COUNT / groups.length;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  return (
    <ScrollView
      ref={scrollViewRef}
      testID={testID}
      refreshControl={refreshControl}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[SCREEN_CONTENT_STYLE, { paddingBottom: insets.bottom + 24 }]}
    >
      {groups.map(({ collection, title, records }) => (
        <Fragment key={collection}>
          <SectionHeader
            title={title}
            action={
              records.length > rowCount
                ? createSeeAllAction(
                    title,
                    records.length > maxMatchCount ? undefined : records.length,
                    () => onSeeAll(collection),
                  )
                : undefined
            }
          />
          <ListCard>
            {records.slice(0, rowCount).map((record, index) => (
              // Keyed by index, so that a keystroke updates the rows instead of replacing them.
              <RecordRow key={index} record={record} query={query} onOpen={pushRecordScreen} />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </ScrollView>
  );
}
