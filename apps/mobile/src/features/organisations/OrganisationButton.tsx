import { t } from "@faunaday/shared/i18n/translate";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useOtherOrganisations } from "@/features/sync-status/useOtherOrganisations";
import { useActiveOrganisation } from "@/stores/workspace";
import { MAX_HEADER_FONT_SCALE } from "@/theme/fontScale";

import { openOrganisationSwitcher } from "./OrganisationSwitcher";

/** A longer name gets smaller type and a second line. */
const MAX_SHORT_NAME_LENGTH = 13;

interface OrganisationButtonProps {
  className: string;
  /** Replaces the location's name. */
  subtitle?: string;
}

/** Shows the active organisation and location, and opens the switcher. */
export function OrganisationButton({ className, subtitle }: OrganisationButtonProps): ReactNode {
  const { organisation, location } = useActiveOrganisation();
  const needsAttention = useOtherOrganisations().some((status) => status.needsAttention);
  const isNameShort = organisation.name.length <= MAX_SHORT_NAME_LENGTH;

  return (
    <Touchable
      aria-label={t("organisations.switchFrom", {
        organisation: organisation.name,
        location: location.name,
      })}
      className={`min-h-11 flex-row items-center gap-1 rounded-input md:justify-between ${className}`}
      onPress={openOrganisationSwitcher}
    >
      <View className="shrink">
        <Text
          variant={isNameShort ? "section" : "title"}
          numberOfLines={isNameShort ? 1 : 2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {organisation.name}
        </Text>
        <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {subtitle ?? location.name}
        </Text>
      </View>
      <View className="mt-1.5 self-start md:mt-0 md:self-center">
        <Icon icon={ChevronDown} size={16} />
        {needsAttention && (
          <View className="absolute -right-0.5 -top-1.5 h-2 w-2 rounded-full bg-dangerText" />
        )}
      </View>
    </Touchable>
  );
}
