import type { PhotoPair } from "@faunaday/shared/domains/records/selectors/media";
import { t } from "@faunaday/shared/i18n/translate";
import Camera from "lucide-react-native/icons/camera";
import ImageOff from "lucide-react-native/icons/image-off";
import Images from "lucide-react-native/icons/images";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { MediaSource } from "@/platform/mediaPicking";
import { useAccess } from "@/stores/access";
import { useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { addFilesToRecord } from "../mediaActions";
import { MediaTile } from "../MediaTile";
import { usePickFiles } from "../usePickFiles";

interface PairSlotProps {
  pair: PhotoPair;
  tag: "before" | "after";
}

function CaptureControls({ pair, tag }: PairSlotProps): ReactNode {
  const workspace = useWorkspace();
  const pickFiles = usePickFiles();

  async function addPhoto(source: MediaSource): Promise<void> {
    const target = {
      animalId: pair.animalId,
      appointmentId: pair.appointmentId,
      pairId: pair.id,
      tag,
    };
    await addFilesToRecord(
      workspace,
      await pickFiles({ source, target, isSinglePhoto: true }),
      target,
    );
  }

  return (
    <>
      <Touchable
        aria-label={t(`media.pair.${tag}.take`)}
        className="flex-1 items-center justify-center gap-1.5 px-2 pb-4 pt-12"
        onPress={() => addPhoto("camera")}
      >
        <IconBadge icon={Camera} size={56} />
        <Text variant="smallTitle" color="accentText" className="text-center">
          {t("media.sources.camera")}
        </Text>
      </Touchable>
      <View className="absolute right-0.5 top-0.5">
        <IconButton
          icon={Images}
          label={t(`media.pair.${tag}.choose`)}
          onPress={() => addPhoto("library")}
        />
      </View>
    </>
  );
}

/** One half of a pair: its photo or, until there is one, a button that opens the camera. */
export function PairSlot({ pair, tag }: PairSlotProps): ReactNode {
  const media = pair[tag];
  const animal = useRecord("animals", pair.animalId);
  const canTakePhoto = useAccess().grooming && !animal?.deletedAt;

  return (
    <View className="flex-1 bg-surface">
      {media && <MediaTile media={media} />}
      {!media && canTakePhoto && <CaptureControls pair={pair} tag={tag} />}
      {!media && !canTakePhoto && (
        <View className="flex-1 items-center justify-center bg-surfaceMuted">
          <Icon icon={ImageOff} color="textMuted" size={22} />
        </View>
      )}
      <View aria-hidden pointerEvents="none" className="absolute left-2.5 top-2.5">
        <Badge label={t(`media.pair.${tag}.label`)} />
      </View>
    </View>
  );
}
