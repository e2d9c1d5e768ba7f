import type { ReactNode } from "react";

import { NameEditorScreen } from "@/features/account/NameEditorScreen";

export default function EditNameRoute(): ReactNode {
  return <NameEditorScreen />;
}
