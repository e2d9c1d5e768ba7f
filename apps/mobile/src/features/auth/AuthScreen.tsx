import { t } from "@faunaday/shared/i18n/translate";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { PropsWithChildren, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { FormScrollView } from "@/components/forms/FormScrollView";
import { SpeciesTile } from "@/components/icons/SpeciesArtwork";
import { goBack } from "@/components/layout/navigation";
import { Screen } from "@/components/layout/Screen";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { TextButton, type TextButtonProps } from "@/components/ui/TextButton";
import { MAX_BUTTON_FONT_SCALE } from "@/theme/fontScale";

/** On a shorter window the artwork shrinks, so that the form fits without scrolling. */
const FULL_ARTWORK_MIN_HEIGHT = 720;

function WelcomeArtwork(): ReactNode {
  const scale = useWindowDimensions().height < FULL_ARTWORK_MIN_HEIGHT ? 0.75 : 1;
  return (
    <View className="flex-row items-end justify-center gap-2">
      <SpeciesTile species="cat" size={68 * scale} />
      <SpeciesTile species="dog" size={100 * scale} />
      <SpeciesTile species="rabbit" size={68 * scale} />
    </View>
  );
}

interface AuthScreenProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  hasBackButton?: boolean;
  /** A prompt and its link, rendered under the card. */
  alternative?: TextButtonProps & { question: string };
}

/** The layout of the unauthenticated screens. children render inside its card. */
export function AuthScreen({
  title,
  subtitle,
  hasBackButton = true,
  alternative,
  children,
}: AuthScreenProps): ReactNode {
  return (
    <Screen header={null} isScrollable={false}>
      <FormScrollView>
        <View className="w-full max-w-[420px] grow justify-center gap-5 self-center">
          {hasBackButton && (
            <View className="absolute left-0 top-0 z-10">
              <IconButton
                icon={ChevronLeft}
                tone="neutral"
                label={t("common.back")}
                onPress={goBack}
              />
            </View>
          )}
          <WelcomeArtwork />
          <View>
            <Text
              variant="display"
              role="heading"
              textBreakStrategy="balanced"
              className="text-center web:text-balance"
            >
              {title}
            </Text>
            <Text
              color="textMuted"
              textBreakStrategy="balanced"
              className="text-center web:text-balance"
            >
              {subtitle}
            </Text>
          </View>
          <Card>
            <View className="gap-3.5 p-1.5">{children}</View>
          </Card>
          {alternative && (
            <View className="flex-row flex-wrap items-center justify-center gap-x-1.5 gap-y-2">
              <Text variant="secondary" maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}>
                {alternative.question}
              </Text>
              <TextButton label={alternative.label} onPress={alternative.onPress} />
            </View>
          )}
        </View>
      </FormScrollView>
    </Screen>
  );
}
