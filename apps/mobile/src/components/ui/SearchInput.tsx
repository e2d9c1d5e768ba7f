import { t } from "@faunaday/shared/i18n/translate";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import { useFontScale } from "@/theme/fontScale";

import { IconButton } from "./IconButton";
import { TextInput } from "./TextInput";

/** In larger text, a descriptive placeholder would be cut. */
const MAX_PLACEHOLDER_FONT_SCALE = 1.2;

interface SearchInputProps {
  placeholder: string;
  value: string;
  onChangeText: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchInput(props: SearchInputProps): ReactNode {
  const fontScale = useFontScale();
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
      placeholder={fontScale > MAX_PLACEHOLDER_FONT_SCALE ? t("common.search") : props.placeholder}
    />
  );
}
