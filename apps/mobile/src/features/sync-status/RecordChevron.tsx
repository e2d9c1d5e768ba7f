import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";

import { Icon } from "@/components/ui/Icon";

import { UnsentMarker } from "./UnsentMarker";

/** The end of a row that opens a record, with a marker while the record has unsent changes. */
export function RecordChevron({ recordId }: { recordId: string }): ReactNode {
  return (
    <>
      <UnsentMarker recordId={recordId} />
      <Icon icon={ChevronRight} color="textMuted" size={18} />
    </>
  );
}
