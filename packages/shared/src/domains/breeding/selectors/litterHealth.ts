import { groupBy, sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead, HealthRecordRead } from "../../../types/api";
import { normaliseHealthRecordName } from "../../records/rules/health";
import { listCurrentHealthRecords } from "../../records/selectors/health";

export interface LitterDose {
  /** The first recipient's record. */
  record: HealthRecordRead;
  recipientCount: number;
}

/** The young's latest dose of each treatment, latest first. Doses of one name and date are merged. */
export function listLitterDoses(cache: RecordCache, young: readonly AnimalRead[]): LitterDose[] {
  const recordsByDose = groupBy(
    young.flatMap(({ id }) => listCurrentHealthRecords(cache, id)),
    ({ givenOn, name }) => `${givenOn} ${normaliseHealthRecordName(name)}`,
  );
  const doses = Object.values(recordsByDose).flatMap((records) =>
    records[0] ? { record: records[0], recipientCount: records.length } : [],
  );
  return sortBy(doses, [({ record }) => -Date.parse(record.givenOn), ({ record }) => record.name]);
}
