import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import type { ColorName } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = "heading", size = 20 }: IconProps): ReactNode {
  return <Glyph aria-hidden color={useColors()[color]} size={size} />;
}
