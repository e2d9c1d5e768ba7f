import { t } from "@faunaday/shared/i18n/translate";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { FormScrollView } from "@/components/forms/FormScrollView";
import { SpeciesTile } from "@/components/icons/SpeciesArtwork";
import { goBack } from "@/components/layout/navigation";
import { Screen } from "@/components/layout/Screen";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { TextButton, type TextButtonProps } from "@/components/ui/TextButton";

interface AuthScreenProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** A question under the card, and the link that answers it. By default it goes back. */
  alternative?: TextButtonProps & { question: string };
}

/** The frame of the screens that come before sign-in. children go inside its card. */
export function AuthScreen({
  title,
  subtitle,
  alternative = { question: t("auth.notNow"), label: t("common.goBack"), onPress: goBack },
  children,
}: AuthScreenProps): ReactNode {
  const { question, ...linkProps } = alternative;
  return (
    <Screen header={null} isScrollable={false}>
      <FormScrollView>
        <View className="w-full max-w-[420px] grow justify-center gap-6 self-center pb-8">
          <View className="flex-row items-end justify-center gap-2">
            <SpeciesTile species="cat" size={68} />
            <SpeciesTile species="dog" size={100} />
            <SpeciesTile species="rabbit" size={68} />
          </View>
          <View>
            <Text variant="display" role="heading" className="text-center">
              {title}
            </Text>
            <Text color="textMuted" className="text-center">
              {subtitle}
            </Text>
          </View>
          <Card>
            <View className="gap-3.5 p-1.5">{children}</View>
          </Card>
          <View className="flex-row flex-wrap items-center justify-center gap-1">
            <Text variant="secondary">{question}</Text>
            <TextButton {...linkProps} />
          </View>
        </View>
      </FormScrollView>
    </Screen>
  );
}
