import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { Chip } from "@/components/ui/Chip";
import { spacing } from "@/theme/tokens";

import type { AppliedTemplates } from "./useAppliedTemplates";
import { useTemplates } from "./useTemplates";

/** One scrolling row on a phone. On a wide window, which may have no touch input, the chips wrap. */
export function TemplateChips({ appliedTemplates, toggleTemplate }: AppliedTemplates): ReactNode {
  const { hasSideRail } = useBreakpoints();
  const templates = useTemplates();
  if (templates.length === 0) return null;

  const chips = (
    <View
      role="group"
      aria-label={t("visitReports.templates.title")}
      className={`flex-row gap-2 ${hasSideRail ? "flex-wrap" : ""}`}
    >
      {templates.map((template) => (
        <Chip
          key={template.id}
          role="checkbox"
          label={template.name}
          isSelected={appliedTemplates.some(({ id }) => id === template.id)}
          onPress={() => void toggleTemplate(template)}
        />
      ))}
    </View>
  );
  if (hasSideRail) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -spacing.screenHorizontal }}
      contentContainerStyle={{ paddingHorizontal: spacing.screenHorizontal }}
    >
      {chips}
    </ScrollView>
  );
}
