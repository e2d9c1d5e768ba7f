/** The geometry of the planner: one row for each box, and one bar for each household in it. */
import { groupBy, sortBy } from "es-toolkit";

import { listLocationBoxes } from "./boxes";
import type { Household } from "./movements";
import { getArrivalTime, getDepartureTime, listCandidateStays } from "./stays";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import { getDateInterval } from "../../../time/intervals";
import { addDays, countDaysBetween, toLocalDate, type InstantInput } from "../../../time/time";
import type { BoxRead, LocationRead, StayRead } from "../../../types/api";
import { isStayOverdue } from "../rules/stays";

/** In days from the start of the first date. */
interface Span {
  startOffset: number;
  endOffset: number;
}

interface StaySegment extends Span {
  stay: StayRead;
  boxId: string;
}

export interface PlannerBar extends Span {
  stays: Household;
  /** Bars that overlap have different lanes. */
  laneIndex: number;
}

export interface PlannerRow {
  box: BoxRead;
  bars: PlannerBar[];
}

interface PlannerQuery {
  location: LocationRead;
  firstDate: string;
  dayCount: number;
  nowMs: number;
}

/** One segment for each box of stay. It runs from midday to midday, or fills its only date. */
function listSegments(
  stay: StayRead,
  { location, firstDate, dayCount, nowMs }: PlannerQuery,
): StaySegment[] {
  const getDayIndex = (instant: InstantInput): number =>
    countDaysBetween(firstDate, toLocalDate(instant, location.timezone));
  const departure = isStayOverdue(stay, nowMs) ? nowMs : getDepartureTime(stay);
  const boxIds = [...stay.boxMoves.map(({ fromBoxId }) => fromBoxId), stay.boxId];

  return boxIds.flatMap((boxId, index) => {
    const startIndex = getDayIndex(stay.boxMoves[index - 1]?.movedAt ?? getArrivalTime(stay));
    const endIndex = getDayIndex(stay.boxMoves[index]?.movedAt ?? departure);
    const isSingleDate = startIndex === endIndex;
    if (isSingleDate && index < stay.boxMoves.length) return [];
    const inset = isSingleDate ? 0 : 0.5;
    const startOffset = Math.max(0, startIndex + inset);
    const endOffset = Math.min(dayCount, endIndex + 1 - inset);
    return startOffset < endOffset ? [{ stay, boxId, startOffset, endOffset }] : [];
  });
}

/** Half a day at the planner's edge is too narrow to tap, so it takes the other half if that is vacant. */
function widenToFullDay(bar: PlannerBar, bars: readonly PlannerBar[]): PlannerBar {
  if (bar.endOffset - bar.startOffset >= 1) return bar;
  const [startOffset, endOffset] = [Math.floor(bar.startOffset), Math.ceil(bar.endOffset)];
  const isDayShared = bars.some(
    (other) => other !== bar && other.startOffset < endOffset && other.endOffset > startOffset,
  );
  return isDayShared ? bar : { ...bar, startOffset, endOffset };
}

function layOutBars(segments: readonly StaySegment[]): PlannerBar[] {
  const bars: PlannerBar[] = [];
  for (const { stay, startOffset, endOffset } of sortBy(segments, [
    "startOffset",
    ({ stay }) => stay.id,
  ])) {
    const overlappingBars = bars.filter((bar) => bar.endOffset > startOffset);
    const householdBar = overlappingBars.find(
      (bar) =>
        bar.startOffset === startOffset &&
        bar.endOffset === endOffset &&
        bar.stays[0].clientId === stay.clientId &&
        bar.stays[0].status === stay.status,
    );
    if (householdBar) {
      householdBar.stays = [...householdBar.stays, stay];
      continue;
    }
    const usedLaneIndexes = overlappingBars.map((bar) => bar.laneIndex);
    let laneIndex = 0;
    while (usedLaneIndexes.includes(laneIndex)) laneIndex += 1;
    bars.push({ stays: [stay], startOffset, endOffset, laneIndex });
  }
  return bars.map((bar) => widenToFullDay(bar, bars));
}

/** The active boxes, and the inactive ones that have a bar. Group areas have counts instead. */
export function listPlannerRows(cache: RecordCache, query: PlannerQuery): PlannerRow[] {
  const { location, firstDate, dayCount } = query;
  const interval = getDateInterval(firstDate, location.timezone, addDays(firstDate, dayCount - 1));
  const segments = listCandidateStays(cache, interval).flatMap((stay) => listSegments(stay, query));
  const segmentsByBoxId = groupBy(segments, ({ boxId }) => boxId);
  return listLocationBoxes(cache, location.id)
    .filter((box) => !box.isGroupArea && (box.active || box.id in segmentsByBoxId))
    .map((box) => ({ box, bars: layOutBars(segmentsByBoxId[box.id] ?? []) }));
}
