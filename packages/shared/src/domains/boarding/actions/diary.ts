import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { Mutation } from "../../../offline/queue/mutation";
import { buildCreateMutation } from "../../../offline/queue/mutationBuilders";
import { generateId } from "../../../offline/storage/ids";
import { getCurrentInstant } from "../../../time/time";
import type { CareLine, DiaryEntryRead, StayRead } from "../../../types/api";
import { formatCareLine } from "../formatters/careLines";
import { getCurrentRound, MEAL_OUTCOMES, type DatedRound, type MealOutcome } from "../rules/rounds";
import { listTaskEntries } from "../selectors/round";

export type DiaryEntryContent = Pick<DiaryEntryRead, "category" | "text"> &
  Partial<Pick<DiaryEntryRead, "mediaId" | "roundResult">>;

const MEAL_TEXT_KEYS = { all: "ateAll", half: "ateHalf", none: "ateNothing" } as const;

export function buildMealContent(datedRound: DatedRound, outcome: MealOutcome): DiaryEntryContent {
  return {
    category: "meal",
    text: t(`boarding.diary.commonEntries.${MEAL_TEXT_KEYS[outcome]}`),
    roundResult: { ...datedRound, outcome, careLineId: null },
  };
}

/**
 * Makes a meal that is logged in the diary count for the current round. Undefined if text is no meal
 * outcome, or if the round already has that outcome, which makes it an additional meal.
 */
export function findMealContent(
  cache: RecordCache,
  stay: StayRead,
  text: string,
  timezone: string,
): DiaryEntryContent | undefined {
  const datedRound = getCurrentRound([stay], timezone, Date.now());
  const recordedOutcome = listTaskEntries(cache, datedRound, stay.id).at(-1)?.roundResult?.outcome;
  return MEAL_OUTCOMES.filter((outcome) => outcome !== recordedOutcome)
    .map((outcome) => buildMealContent(datedRound, outcome))
    .find((content) => content.text === text);
}

/**
 * The text holds the drug and the dose, so a later edit of line leaves the entry unchanged. It names
 * a round of yesterday, so that the diary does not show an additional dose for today.
 */
export function buildDoseContent(
  datedRound: DatedRound,
  line: CareLine,
  today: string,
): DiaryEntryContent {
  const medicine = formatCareLine(line);
  const round = t(`round.notes.yesterday.${datedRound.round}`);
  return {
    category: "health",
    text:
      datedRound.date < today
        ? t("round.dose.lateEntryText", { medicine, round })
        : t("round.dose.entryText", { medicine }),
    roundResult: { ...datedRound, outcome: "given", careLineId: line.id },
  };
}

/** An entry at the current time. */
export function buildDiaryEntryCreation(
  stayId: string,
  authorId: string,
  { mediaId = null, roundResult = null, ...content }: DiaryEntryContent,
): Mutation {
  const at = getCurrentInstant();
  const body = { ...content, mediaId, roundResult, id: generateId(), stayId, at };
  return buildCreateMutation("diaryEntries", body, { authorId });
}
