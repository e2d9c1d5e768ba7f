import type { ReportTemplateRead } from "@faunaday/shared/types/api";
import { sortBy } from "es-toolkit";

import { useRecords } from "@/stores/records";

export function useTemplates(): ReportTemplateRead[] {
  return sortBy(useRecords("reportTemplates"), [({ name }) => name.toLowerCase()]);
}
