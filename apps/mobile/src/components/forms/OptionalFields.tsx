import { t } from "@faunaday/shared/i18n/translate";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type PropsWithChildren, type ReactNode } from "react";

import { Button } from "../ui/Button";

/** Collapses rarely used fields behind a button, unless hasValues is true. */
export function OptionalFields({
  hasValues,
  children,
}: PropsWithChildren<{ hasValues: boolean }>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(hasValues);
  if (hasValues && !isExpanded) setIsExpanded(true);
  return isExpanded ? (
    children
  ) : (
    <Button
      label={t("common.moreDetails")}
      icon={ChevronDown}
      variant="secondary"
      onPress={() => setIsExpanded(true)}
    />
  );
}
