import { t } from "@faunaday/shared/i18n/translate";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import { IconButton } from "./IconButton";
import { TextInput } from "./TextInput";

interface SearchInputProps {
  placeholder: string;
  value: string;
  onChangeText: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchInput(props: SearchInputProps): ReactNode {
  return (
    <TextInput
      label={t("common.search")}
      role="searchbox"
      icon={Search}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      action={
        props.value !== "" && (
          <IconButton
            icon={X}
            label={t("common.clearSearch")}
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}
