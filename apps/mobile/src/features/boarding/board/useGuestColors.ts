import type { Household } from "@faunaday/shared/domains/boarding/selectors/movements";

import type { ColorName } from "@/theme/tokens";
import { TONES } from "@/theme/tones";
import { useColors } from "@/theme/useColors";

import { getStayKindTone } from "../StayBadges";

interface GuestColors {
  style: { backgroundColor: string; borderColor: string };
  textColor: ColorName;
}

/** Guests who have arrived get a filled shape, and expected ones an outline. */
export function useGuestColors(
  stays: Household,
  { isFlagged, isSelected }: { isFlagged: boolean; isSelected: boolean },
): GuestColors {
  const colors = useColors();
  const { background, foreground } = TONES[isFlagged ? "danger" : getStayKindTone(stays[0].kind)];
  const isExpected = stays.every(({ status }) => status === "reserved");
  const restingBorder = isExpected ? foreground : background;
  return {
    style: {
      backgroundColor: colors[isExpected ? "surface" : background],
      borderColor: colors[isSelected ? "accent" : restingBorder],
    },
    textColor: foreground,
  };
}
