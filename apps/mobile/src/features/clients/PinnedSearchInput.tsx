import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SearchInput } from "@/components/ui/SearchInput";
import { contentWidth } from "@/theme/tokens";

interface PinnedSearchInputProps {
  value: string;
  onChangeText: (query: string) => void;
  autoFocus?: boolean;
}

/** Pinned above a RecordList of clients or animals. */
export function PinnedSearchInput(props: PinnedSearchInputProps): ReactNode {
  return (
    <View className="w-full self-center px-5 pt-4" style={{ maxWidth: contentWidth.page }}>
      <SearchInput placeholder={t("clients.searchPlaceholder")} {...props} />
    </View>
  );
}
