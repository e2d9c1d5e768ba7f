import {
  formatGuestNames,
  formatHouseholdName,
} from "@faunaday/shared/domains/boarding/formatters/guests";
import { formatStayDates } from "@faunaday/shared/domains/boarding/formatters/stays";
import { isStayOverdue } from "@faunaday/shared/domains/boarding/rules/stays";
import type { Household } from "@faunaday/shared/domains/boarding/selectors/movements";
import type { PlannerBar, PlannerRow } from "@faunaday/shared/domains/boarding/selectors/planner";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";
import { MAX_HEADER_FONT_SCALE } from "@/theme/fontScale";

import type { PlannerLayout } from "./usePlannerLayout";
import { useGuestColors } from "../board/useGuestColors";
import { useOccupancySummaries } from "../board/useVacancyDays";
import { openNewStay } from "../navigation";

const LANE_HEIGHT = 44;
const MIN_DAY_COUNT_FOR_SURNAME = 2.5;

function LabelledRow({
  label,
  labelWidth,
  children,
}: PropsWithChildren<{ label: string; labelWidth: number }>): ReactNode {
  return (
    <View role="group" aria-label={label} className="flex-row border-b border-border pr-2">
      <View className="justify-center pl-2 md:pl-5" style={{ width: labelWidth }}>
        <Text variant="smallTitle" numberOfLines={2} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {label}
        </Text>
      </View>
      <View className="flex-1 flex-row">{children}</View>
    </View>
  );
}

interface StayBarProps {
  bar: PlannerBar;
  dayCount: number;
  selectedStayId?: string;
  onPressBar: (stays: Household) => void;
}

function StayBar({
  bar: { stays, startOffset, endOffset, laneIndex },
  dayCount,
  selectedStayId,
  onPressBar,
}: StayBarProps): ReactNode {
  const [firstStay] = stays;
  const { timezone } = useActiveLocation();
  const today = useToday();
  const isOverdue = isStayOverdue(firstStay, useNowMs());
  const formatName =
    endOffset - startOffset < MIN_DAY_COUNT_FOR_SURNAME ? formatGuestNames : formatHouseholdName;
  const name = useCacheSelector((cache) => formatName(cache, stays));
  const { style, textColor } = useGuestColors(stays, {
    isFlagged: isOverdue,
    isSelected: stays.some(({ id }) => id === selectedStayId),
  });
  const statusText = t(isOverdue ? "boarding.overdue" : `boarding.statuses.${firstStay.status}`);
  return (
    <Touchable
      aria-label={[name, formatStayDates(firstStay, timezone, today), statusText].join(", ")}
      className="absolute px-px py-1.5"
      style={{
        top: laneIndex * LANE_HEIGHT,
        height: LANE_HEIGHT,
        left: `${(100 * startOffset) / dayCount}%`,
        width: `${(100 * (endOffset - startOffset)) / dayCount}%`,
      }}
      onPress={() => onPressBar(stays)}
    >
      <View
        className="flex-1 flex-row items-center gap-1 overflow-hidden rounded-[10px] border px-1.5 md:px-2.5"
        style={style}
      >
        {isOverdue && <Icon icon={TriangleAlert} color={textColor} size={13} />}
        <Text
          variant="badge"
          color={textColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          className="shrink"
        >
          {name}
        </Text>
      </View>
    </Touchable>
  );
}

interface BoxRowProps extends Pick<StayBarProps, "selectedStayId" | "onPressBar"> {
  row: PlannerRow;
  days: readonly { date: string; label: string; isPast: boolean }[];
  labelWidth: number;
}

/** Bars lie over the day cells. A cell that they leave open, from today on, starts a stay. */
export function PlannerBoxRow({
  row: { box, bars },
  days,
  labelWidth,
  ...barProps
}: BoxRowProps): ReactNode {
  const laneCount = Math.max(0, ...bars.map(({ laneIndex }) => laneIndex)) + 1;
  const cellProps = {
    className: "flex-1 border-l border-border",
    style: { height: laneCount * LANE_HEIGHT },
  };
  const isEveningVacant = (dayIndex: number): boolean =>
    !bars.some(
      ({ startOffset, endOffset }) => startOffset < dayIndex + 1 && endOffset >= dayIndex + 1,
    );

  return (
    <LabelledRow label={box.name} labelWidth={labelWidth}>
      {days.map(({ date, label, isPast }, index) =>
        box.active && !isPast && isEveningVacant(index) ? (
          <Touchable
            key={index}
            {...cellProps}
            className={`${cellProps.className} web:hover:bg-tint`}
            aria-label={t("boarding.board.newStayOn", {
              box: box.name,
              date: label,
            })}
            onPress={() => openNewStay({ boxId: box.id, date })}
          />
        ) : (
          <View key={index} {...cellProps} />
        ),
      )}
      {bars.map((bar, index) => (
        <StayBar key={index} bar={bar} dayCount={days.length} {...barProps} />
      ))}
    </LabelledRow>
  );
}

/** The occupied places of all group areas. */
export function PlannerDaycareRow({ firstDate, dayCount, labelWidth }: PlannerLayout): ReactNode {
  const today = useToday();
  const summaries = useOccupancySummaries(firstDate, dayCount);

  const label = t("boarding.kinds.daycare");
  return (
    <LabelledRow label={label} labelWidth={labelWidth}>
      {summaries.map(({ date, groupAreaOccupiedCount: count, groupAreaCapacity: capacity }) => (
        <Touchable
          key={date}
          aria-label={t("boarding.board.newDaycareOn", {
            date: formatNearbyDate(date, today),
            count,
            capacity,
          })}
          className="min-h-11 flex-1 items-center justify-center web:hover:bg-tint"
          onPress={() => openNewStay({ date, kind: "daycare" })}
        >
          {count > 0 && (
            <View className="rounded-badge bg-daycareSoft px-1 py-1 md:px-2">
              <Text
                variant="tab"
                color="daycareText"
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >{`${count}/${capacity}`}</Text>
            </View>
          )}
        </Touchable>
      ))}
    </LabelledRow>
  );
}
