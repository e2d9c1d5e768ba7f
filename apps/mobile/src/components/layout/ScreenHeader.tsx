import { t } from "@faunaday/shared/i18n/translate";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { MAX_HEADER_FONT_SCALE } from "@/theme/fontScale";

import { useCloseScreen, useIsInDetailPane } from "./SplitView";
import { useEscapeKey } from "./useEscapeKey";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

const BUTTON_WIDTH = 44;

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  /** Names the record that the screen belongs to. */
  subtitle?: string;
  /** Shows a close icon and handles Escape, instead of showing a back arrow. */
  isForm?: boolean;
}

/** children are the buttons at the end of the header. */
export function ScreenHeader({
  title,
  subtitle,
  isForm = false,
  children,
}: ScreenHeaderProps): ReactNode {
  const closeScreen = useCloseScreen();
  const [buttonsWidth, setButtonsWidth] = useState(BUTTON_WIDTH);
  const isInDetailPane = useIsInDetailPane();
  const hasCloseIcon = isInDetailPane || isForm;
  useEscapeKey(hasCloseIcon, closeScreen);

  return (
    // On a wide window it is as high as a TabHeader, which may be beside it.
    <View className="min-h-[60px] flex-row items-center gap-2 px-2.5 md:min-h-[68px]">
      <View className="min-w-11 flex-1 flex-row">
        <IconButton
          icon={hasCloseIcon ? X : ChevronLeft}
          label={t(hasCloseIcon ? "common.close" : "common.back")}
          onPress={closeScreen}
        />
      </View>
      <View className="shrink">
        <Text
          variant="header"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          className="text-center"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="meta"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            className="text-center"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="flex-1 flex-row justify-end" style={{ minWidth: buttonsWidth }}>
        <View
          className="min-w-11 flex-row items-center"
          onLayout={({ nativeEvent }) => setButtonsWidth(nativeEvent.layout.width)}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

/** The header of a tab's first screen. children are its controls. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="min-h-[68px] flex-row flex-wrap content-center items-center justify-end gap-2.5 px-5 py-2">
      <Text
        variant="tabHeader"
        role="heading"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        className="grow"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
