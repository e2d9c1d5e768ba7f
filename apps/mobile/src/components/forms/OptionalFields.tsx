import { t } from "@faunaday/shared/i18n/translate";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type PropsWithChildren, type ReactNode } from "react";

import { Button } from "../ui/Button";

/** Keeps rarely used fields behind one button, unless hasValues says that they are in use. */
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
