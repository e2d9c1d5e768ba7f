import { addMedia } from "@faunaday/shared/domains/records/actions/media";
import { t } from "@faunaday/shared/i18n/translate";
import { buildCreateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import { generateId } from "@faunaday/shared/offline/storage/ids";
import type { LocalFile } from "@faunaday/shared/offline/uploads/UploadQueue";
import { getCurrentInstant } from "@faunaday/shared/time/time";
import type { DiaryEntryRead, StayRead } from "@faunaday/shared/types/api";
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

const QUICK_CATEGORIES = ["meal", "walk", "health"] as const;

type QuickCategory = (typeof QUICK_CATEGORIES)[number];

/** Each shortcut opens a sheet whose rows save an entry at once. */
export function DiaryShortcuts({ stay }: { stay: StayRead }): ReactNode {
  const workspace = useWorkspace();
  const [openSheet, setOpenSheet] = useState<"entries" | "photo">();
  const [category, setCategory] = useState<QuickCategory>("meal");
  const mediaTarget = { animalId: stay.animalId, stayId: stay.id };

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  function openEntries(selectedCategory: QuickCategory): void {
    setCategory(selectedCategory);
    setOpenSheet("entries");
  }

  function saveEntry(fields: Pick<DiaryEntryRead, "category" | "text" | "mediaId">): Promise<void> {
    const body = { ...fields, id: generateId(), stayId: stay.id, at: getCurrentInstant() };
    return workspace.saveMutations(
      buildCreateMutation("diaryEntries", body, { authorId: workspace.userId }),
    );
  }

  function addText(text: string): void {
    // The rows remain pressable during the sheet's exit animation.
    if (openSheet !== "entries") return;
    closeSheet();
    void reportOutcome(saveEntry({ category, text, mediaId: null }), t("boarding.diary.saved"));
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
          {COMMON_ENTRIES[category].map(({ textKey, icon }) => {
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
