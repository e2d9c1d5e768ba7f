import { useState } from "react";

import type { SheetProps } from "@/components/ui/BottomSheet";

interface Sheet<Subject> {
  /** What the sheet was last opened for. It stays set during the exit animation. */
  subject: Subject | undefined;
  /** Differs for each opening, so that a sheet with this key starts with a new form. */
  key: number;
  props: SheetProps;
  openSheet: (subject: Subject) => void;
}

export function useSheet<Subject = void>(): Sheet<Subject> {
  const [opening, setOpening] = useState<{ key: number; subject?: Subject }>({ key: 0 });
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(subject: Subject): void {
    setOpening(({ key }) => ({ key: key + 1, subject }));
    setIsOpen(true);
  }

  return {
    subject: opening.subject,
    key: opening.key,
    props: { isOpen, onClose: () => setIsOpen(false) },
    openSheet,
  };
}
