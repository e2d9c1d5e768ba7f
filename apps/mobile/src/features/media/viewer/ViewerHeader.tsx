import { formatMediaName } from "@faunaday/shared/domains/records/formatters/media";
import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { MediaRead } from "@faunaday/shared/types/api";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { goBack } from "@/components/layout/navigation";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useActiveLocation } from "@/stores/workspace";

interface ViewerHeaderProps {
  media: MediaRead;
  index: number;
  count: number;
  onSelectIndex: (index: number) => void;
}

export function ViewerHeader({ media, index, count, onSelectIndex }: ViewerHeaderProps): ReactNode {
  const { timezone } = useActiveLocation();
  return (
    <View className="min-h-[60px] flex-row items-center gap-1 px-2.5">
      <IconButton icon={X} label={t("common.close")} onPress={goBack} />
      <View className="flex-1 px-1">
        <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {formatMediaName(media)}
        </Text>
        <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {joinDetails(
            count > 1 && t("media.viewer.position", { position: index + 1, count }),
            formatDateTime(media.createdAt, timezone),
          )}
        </Text>
      </View>
      {count > 1 && (
        <>
          <IconButton
            icon={ChevronLeft}
            isRepeatable
            label={t("media.viewer.previous")}
            isDisabled={index === 0}
            onPress={() => onSelectIndex(index - 1)}
          />
          <IconButton
            icon={ChevronRight}
            isRepeatable
            label={t("media.viewer.next")}
            isDisabled={index === count - 1}
            onPress={() => onSelectIndex(index + 1)}
          />
        </>
      )}
    </View>
  );
}
