import { t } from "@faunaday/shared/i18n/translate";
import { useEvent } from "expo";
import type { VideoPlayer } from "expo-video";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import SkipBack from "lucide-react-native/icons/skip-back";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

import { ActionBar } from "@/components/layout/ActionBar";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";

const SLOW_PLAYBACK_RATE = 0.25;

type PlayerPair = readonly [VideoPlayer, VideoPlayer];

function setPlaybackRate(players: PlayerPair, playbackRate: number): void {
  for (const player of players) player.playbackRate = playbackRate;
}

function rewindPlayers(players: PlayerPair): void {
  for (const player of players) player.currentTime = 0;
}

interface ComparisonControlsProps {
  players: PlayerPair;
  isReady: boolean;
}

export function ComparisonControls({ players, isReady }: ComparisonControlsProps): ReactNode {
  const [firstPlayer, secondPlayer] = players;
  const { isPlaying } = useEvent(firstPlayer, "playingChange", { isPlaying: firstPlayer.playing });
  const [isSlow, setIsSlow] = useState(false);

  // On iOS, setting the rate of a paused player would start it.
  useEffect(() => {
    if (isPlaying) setPlaybackRate([firstPlayer, secondPlayer], isSlow ? SLOW_PLAYBACK_RATE : 1);
  }, [firstPlayer, secondPlayer, isPlaying, isSlow]);

  function togglePlayback(): void {
    for (const player of players) {
      if (isPlaying) player.pause();
      else player.play();
    }
  }

  return (
    <ActionBar>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={SkipBack}
          tone="neutral"
          label={t("media.comparison.restart")}
          isDisabled={!isReady}
          onPress={() => rewindPlayers(players)}
        />
        <Chip
          role="checkbox"
          label={t("media.comparison.slowMotion")}
          isSelected={isSlow}
          onPress={() => setIsSlow(!isSlow)}
        />
      </View>
      <Button
        label={t(isPlaying ? "media.comparison.pause" : "media.comparison.play")}
        icon={isPlaying ? Pause : Play}
        isDisabled={!isReady}
        className="flex-1"
        onPress={togglePlayback}
      />
    </ActionBar>
  );
}
