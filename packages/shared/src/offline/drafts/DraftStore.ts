import { buildDraft, type Draft, type FormValues } from "./draft";
import { JsonStore } from "../storage/JsonStore";

/** Followed by a record id. Such a draft is queued automatically, so it is an unsent change. */
export const AUTOSAVE_KEY_PREFIX = "visitReport:";

/** Every editor's input that has been typed but not queued, under a key that the editor chooses. */
export class DraftStore extends JsonStore {
  getDraft<Values extends FormValues>(key: string): Draft<Values> | undefined {
    return this.getValue(key);
  }

  /** Stores the fields of values that differ from baseValues, or removes the draft if none does. */
  saveDraft<Values extends FormValues>(
    key: string,
    baseValues: Values,
    values: Values,
  ): Promise<void> {
    const draft = buildDraft(baseValues, values);
    return draft ? this.setValue(key, draft) : this.removeValue(key);
  }

  listAutosavedRecordIds(): string[] {
    return this.listKeys()
      .filter((key) => key.startsWith(AUTOSAVE_KEY_PREFIX))
      .map((key) => key.slice(AUTOSAVE_KEY_PREFIX.length));
  }
}
