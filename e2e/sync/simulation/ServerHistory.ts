import { isEqual, pick } from "es-toolkit";

const COLLECTIONS = [
  "clients",
  "animals",
  "appointments",
  "stays",
  "visitReports",
  "locations",
  "organisations",
  "textConflicts",
];

/** The fields that no later move, rename or deletion may change. */
function listFixedFields(record) {
  if (record.signedAt) return ["clientId", "signedAt", "signedDetails"];
  return record.checkedInAt ? ["clientId"] : [];
}

/** A cancelled appointment can be booked again, but a cancelled stay cannot. */
const isDestroyed = (record) =>
  Boolean(record.deletedAt) || ("boxId" in record && record.status === "cancelled");

const isDestructive = ({ method, path }) => method === "DELETE" || path.endsWith("/cancel");

const hasUnseenText = ({ shownTexts }, { findings, therapy }) =>
  [findings, therapy].some((text) => text && !shownTexts.includes(text));

/** Compares the server's records after each step. Only that step's device can have changed them. */
export class ServerHistory {
  violations = [];
  /** Each record's versions in order, as {record, deviceName}. */
  private versionsById = new Map();

  /** newEdits are the ones that the server committed during the step. */
  recordStep(serverRecords, { deviceName = undefined, newEdits = [] } = {}) {
    const seenVersion = Math.max(...newEdits.filter(isDestructive).map((edit) => edit.seenVersion));
    for (const record of COLLECTIONS.flatMap((collection) => serverRecords[collection])) {
      const versions = this.versionsById.get(record.id) ?? [];
      const previousRecord = versions.at(-1)?.record;
      if (previousRecord?.syncVersion === record.syncVersion) continue;
      this.versionsById.set(record.id, [...versions, { record, deviceName }]);
      if (deviceName && newEdits.length === 0)
        this.violations.push(`A repeated or rejected request wrote ${JSON.stringify(record)}`);
      if (!previousRecord) continue;

      const signature = newEdits.find(({ path }) => path === `/visit-reports/${record.id}/sign`);
      if (signature && hasUnseenText(signature, previousRecord))
        this.violations.push(
          `${deviceName} signed over unseen text: ${JSON.stringify(previousRecord)}`,
        );

      const fixedFields = listFixedFields(previousRecord);
      if (!isEqual(pick(record, fixedFields), pick(previousRecord, fixedFields)))
        this.violations.push(`Rewritten history: ${JSON.stringify([previousRecord, record])}`);

      const hasUnseenChange = versions.some(
        (version) => version.deviceName !== deviceName && version.record.syncVersion > seenVersion,
      );
      if (hasUnseenChange && isDestroyed(record) && !isDestroyed(previousRecord))
        this.violations.push(`${deviceName} destroyed an unseen change: ${JSON.stringify(record)}`);
    }
  }
}
