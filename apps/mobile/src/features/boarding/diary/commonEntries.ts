import Ban from "lucide-react-native/icons/ban";
import ChartPie from "lucide-react-native/icons/chart-pie";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Droplets from "lucide-react-native/icons/droplets";
import FaceNeutral from "lucide-react-native/icons/face-neutral";
import FaceSlightlyFrowning from "lucide-react-native/icons/face-slightly-frowning";
import FaceSlightlySmiling from "lucide-react-native/icons/face-slightly-smiling";
import Footprints from "lucide-react-native/icons/footprints";
import Leaf from "lucide-react-native/icons/leaf";
import Pill from "lucide-react-native/icons/pill";
import Trees from "lucide-react-native/icons/trees";
import Volleyball from "lucide-react-native/icons/volleyball";

/** The entries that a diary shortcut offers. textKey is under boarding.diary.commonEntries. */
export const COMMON_ENTRIES = {
  meal: [
    { textKey: "ateAll", icon: CircleCheck },
    { textKey: "ateHalf", icon: ChartPie },
    { textKey: "ateNothing", icon: Ban },
    { textKey: "freshWater", icon: Droplets },
  ],
  walk: [
    { textKey: "shortWalk", icon: Footprints },
    { textKey: "longWalk", icon: Trees },
    { textKey: "playtime", icon: Volleyball },
    { textKey: "toiletBreak", icon: Leaf },
  ],
  health: [
    { textKey: "medication", icon: Pill },
    { textKey: "well", icon: FaceSlightlySmiling },
    { textKey: "quiet", icon: FaceNeutral },
    { textKey: "upsetStomach", icon: FaceSlightlyFrowning },
  ],
} as const;
