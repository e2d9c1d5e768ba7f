import {
  buildDiaryEntryCreation,
  buildDoseContent,
  buildMealContent,
  type DiaryEntryContent,
} from "@faunaday/shared/domains/boarding/actions/diary";
import {
  MEAL_OUTCOMES,
  type DatedRound,
  type MealOutcome,
} from "@faunaday/shared/domains/boarding/rules/rounds";
import { listTaskEntries } from "@faunaday/shared/domains/boarding/selectors/round";
import { t } from "@faunaday/shared/i18n/translate";
import type { Mutation } from "@faunaday/shared/offline/queue/mutation";
import { buildDeleteMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { CareLine, DiaryEntryRead } from "@faunaday/shared/types/api";

import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { confirmAction, reportOutcome, showMessage } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";
import { useWorkspace } from "@/stores/workspace";

/** A task's entry is not in the cache until it is stored, so a press in that time is ignored. */
const savingTaskIds = new Set<string>();

interface RoundActions {
  /** Records outcome, or undoes it if it is already the meal's outcome. */
  toggleMeal: (outcome: MealOutcome) => Promise<void>;
  giveDose: (line: CareLine) => Promise<void>;
  undoDose: (line: CareLine) => Promise<void>;
}

export function useRoundActions(
  stayId: string,
  datedRound: DatedRound,
  onSave?: (datedRound: DatedRound) => void,
): RoundActions {
  const workspace = useWorkspace();
  const { cache, userId } = workspace;
  const { playHaptic } = useRuntime().services;
  const isManager = useAccess().manager;
  const today = useToday();

  async function saveTask(taskId: string, ...mutations: (Mutation | undefined)[]): Promise<void> {
    if (savingTaskIds.has(taskId)) return;
    savingTaskIds.add(taskId);
    onSave?.(datedRound);
    if (await reportOutcome(workspace.saveMutations(...mutations))) playHaptic("selection");
    savingTaskIds.delete(taskId);
  }

  /** Whether deleting entry loses nothing that was typed, photographed or done by a colleague. */
  function isDisposable(entry: DiaryEntryRead, contents: DiaryEntryContent[]): boolean {
    const hasDefaultText = contents.some(({ text }) => text === entry.text);
    return hasDefaultText && !entry.mediaId && entry.authorId === userId;
  }

  async function confirmDeletion(entry: DiaryEntryRead): Promise<boolean> {
    if (!isManager && entry.authorId !== userId) {
      await showMessage(t("common.failures.title"), t("boarding.diary.authorOnly"));
      return false;
    }
    return confirmAction({
      title: t("boarding.diary.deleteTitle"),
      message: entry.text,
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
  }

  async function toggleMeal(outcome: MealOutcome): Promise<void> {
    const creation = buildDiaryEntryCreation(stayId, userId, buildMealContent(datedRound, outcome));
    const entry = listTaskEntries(cache, datedRound, stayId).at(-1);
    if (!entry) return saveTask(stayId, creation);

    const deletion = buildDeleteMutation("diaryEntries", entry.id);
    const contents = MEAL_OUTCOMES.map((value) => buildMealContent(datedRound, value));
    if (entry.roundResult?.outcome !== outcome)
      await saveTask(stayId, isDisposable(entry, contents) ? deletion : undefined, creation);
    else if (isDisposable(entry, contents) || (await confirmDeletion(entry)))
      await saveTask(stayId, deletion);
  }

  /** It is recorded even if a colleague's entry has just arrived, because both may have given it. */
  function giveDose(line: CareLine): Promise<void> {
    const content = buildDoseContent(datedRound, line, today);
    return saveTask(line.id, buildDiaryEntryCreation(stayId, userId, content));
  }

  async function undoDose(line: CareLine): Promise<void> {
    const entries = listTaskEntries(cache, datedRound, line.id);
    const entry = entries.filter(({ authorId }) => authorId === userId).at(-1) ?? entries.at(-1);
    if (!entry) return;
    if (
      isDisposable(entry, [buildDoseContent(datedRound, line, today)]) ||
      (await confirmDeletion(entry))
    )
      await saveTask(line.id, buildDeleteMutation("diaryEntries", entry.id));
  }

  return { toggleMeal, giveDose, undoDose };
}
