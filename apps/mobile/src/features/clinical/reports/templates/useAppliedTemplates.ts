import { buildTemplateApplication, buildTemplateRemoval, type LineTarget, type ReportChange } from "@faunaday/shared/domains/clinical/actions/reportTemplates";
import type { ReportDraft } from "@faunaday/shared/domains/clinical/drafts/ReportDraft";
import { REPORT_TEXT_FIELDS } from "@faunaday/shared/domains/clinical/schemas/visitReport";
import type { ReportTemplateRead } from "@faunaday/shared/types/api";
import { useRef, useState } from "react";

import { reportOutcome } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

import type { ReportForm } from "../useReportAutosave";

export interface AppliedTemplates {
  appliedTemplates: ReportTemplateRead[];
  /** Applies template or, if it is applied, removes what it added and nobody has edited. */
  toggleTemplate: (template: ReportTemplateRead) => Promise<void>;
}

export function useAppliedTemplates(
  draft: ReportDraft,
  form: ReportForm,
  target: LineTarget,
): AppliedTemplates {
  const workspace = useWorkspace();
  const [applications, setApplications] = useState<
    { template: ReportTemplateRead; change: ReportChange }[]
  >([]);
  // A line is not in the cache until it is stored, so a toggle meanwhile would miss it.
  const isSavingRef = useRef(false);

  async function saveChange({ text, mutations }: ReportChange): Promise<void> {
    for (const name of REPORT_TEXT_FIELDS)
      if (text[name] !== undefined) form.setValue(name, text[name]);
    await draft.ensureCreated();
    await workspace.saveMutations(...mutations);
  }

  async function toggleTemplate(template: ReportTemplateRead): Promise<void> {
    if (isSavingRef.current) return;
    const application = applications.find((other) => other.template.id === template.id);
    const change = application
      ? buildTemplateRemoval(workspace.cache, application.change, form.getValues())
      : buildTemplateApplication(workspace.cache, template, target, form.getValues());

    isSavingRef.current = true;
    if (await reportOutcome(saveChange(change)))
      setApplications(
        application
          ? applications.filter((other) => other !== application)
          : [...applications, { template, change }],
      );
    isSavingRef.current = false;
  }

  return { appliedTemplates: applications.map(({ template }) => template), toggleTemplate };
}
