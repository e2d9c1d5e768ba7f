import {
  buildDiaryEntryCreation,
  findMealContent,
  type DiaryEntryContent,
} from "@faunaday/shared/domains/boarding/actions/diary";
import { isMedicine } from "@faunaday/shared/domains/boarding/rules/rounds";
import { addMedia } from "@faunaday/shared/domains/records/actions/media";
import { t } from "@faunaday/shared/i18n/translate";
import type { LocalFile } from "@faunaday/shared/offline/uploads/UploadQueue";
import type { StayRead } from "@faunaday/shared/types/api";
import Camera from "lucide-react-native/icons/camera";
import Pencil from "lucide-react-native/icons/pencil";
import { useState, type ReactNode } from "react";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Shortcut, ShortcutRow } from "@/components/ui/Shortcut";
import { MediaSourceSheet } from "@/features/media/MediaSourceSheet";
import { reportOutcome } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

import { COMMON_ENTRIES } from "./commonEntries";
import { getDiaryCategoryStyle } from "./diaryCategories";
import { openNewDiaryEntry } from "../navigation";
import { useBoxLocation } from "../stayHooks";

const QUICK_CATEGORIES = ["meal", "walk", "health"] as const;

type QuickCategory = (typeof QUICK_CATEGORIES)[number];

/** Each shortcut opens a sheet whose rows save an entry at once. */
export function DiaryShortcuts({ stay }: { stay: StayRead }): ReactNode {
  const workspace = useWorkspace();
  const { timezone } = useBoxLocation(stay.boxId);
  const [openSheet, setOpenSheet] = useState<"entries" | "photo">();
  const [category, setCategory] = useState<QuickCategory>("meal");
  const mediaTarget = { animalId: stay.animalId, stayId: stay.id };
  // The round would not count a dose that is recorded without its line.
  const commonEntries = COMMON_ENTRIES[category].filter(
    ({ textKey }) => textKey !== "medication" || !stay.careLines.some(isMedicine),
  );

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  function openEntries(selectedCategory: QuickCategory): void {
    setCategory(selectedCategory);
    setOpenSheet("entries");
  }

  function saveEntry(content: DiaryEntryContent): Promise<void> {
    return workspace.saveMutations(buildDiaryEntryCreation(stay.id, workspace.userId, content));
  }

  function addText(text: string): void {
    // The rows remain pressable during the sheet's exit animation.
    if (openSheet !== "entries") return;
    closeSheet();
    const content = findMealContent(workspace.cache, stay, text, timezone) ?? { category, text };
    void reportOutcome(saveEntry(content), t("boarding.diary.saved"));
  }

  async function savePhotos(files: LocalFile[]): Promise<void> {
    for (const mediaId of await addMedia(workspace, files, mediaTarget))
      await saveEntry({ category: "note", text: "", mediaId });
  }

  return (
    <>
      <ShortcutRow>
        {QUICK_CATEGORIES.map((name) => (
          <Shortcut
            key={name}
            icon={getDiaryCategoryStyle(name).icon}
            label={t(`boarding.diary.categories.${name}`)}
            onPress={() => openEntries(name)}
          />
        ))}
        <Shortcut
          icon={Camera}
          label={t("boarding.diary.photo")}
          onPress={() => setOpenSheet("photo")}
        />
      </ShortcutRow>
      <BottomSheet
        title={t(`boarding.diary.categories.${category}`)}
        isOpen={openSheet === "entries"}
        onClose={closeSheet}
      >
        <ListCard>
          {commonEntries.map(({ textKey, icon }) => {
            const text = t(`boarding.diary.commonEntries.${textKey}`);
            return (
              <ListItem
                key={textKey}
                title={text}
                leading={<IconBadge icon={icon} tone={getDiaryCategoryStyle(category).tone} />}
                trailing={null}
                onPress={() => addText(text)}
              />
            );
          })}
          <ListItem
            title={t("boarding.diary.writeOwn")}
            leading={<IconBadge icon={Pencil} />}
            onPress={() => {
              closeSheet();
              openNewDiaryEntry(stay.id, category);
            }}
          />
        </ListCard>
      </BottomSheet>
      <MediaSourceSheet
        isOpen={openSheet === "photo"}
        isSinglePhoto
        target={mediaTarget}
        onClose={closeSheet}
        onPick={(files) => reportOutcome(savePhotos(files), t("boarding.diary.saved"))}
      />
    </>
  );
}
