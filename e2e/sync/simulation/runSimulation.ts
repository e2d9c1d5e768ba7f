import { addDays } from "@faunaday/shared/time/time";
import { difference } from "es-toolkit";

import * as billingActions from "./billingActions";
import { listInconsistentBalances } from "./billingInvariants";
import * as deviceActions from "./deviceActions";
import { EditLog } from "./EditLog";
import { fetchServerRecords, listViolations } from "./invariants";
import * as recordActions from "./recordActions";
import * as reportActions from "./reportActions";
import { SeededRandom } from "./SeededRandom";
import { ServerHistory } from "./ServerHistory";
import * as settingsActions from "./settingsActions";
import { ALL_PERMISSIONS, SimulatedDevice } from "./SimulatedDevice";
import { buildInstant, WORKDAY } from "../../support/api";
import { enableBilling } from "../../support/billing";

const STEP_COUNT = 70;
const FAULT_NAMES = ["dropRequest", "loseResponse", "repeatRequest", "failServer", "crashApp"];
const WEIGHTED_ACTIONS = [
  [26, recordActions.editRecord],
  [10, recordActions.createRecord],
  [6, recordActions.deleteRecord],
  [4, recordActions.restoreAnimal],
  [6, recordActions.moveAnimal],
  [3, recordActions.changeAppointmentStatus],
  [7, recordActions.changeStayStatus],
  [1, recordActions.dismissConflict],
  [2, reportActions.createReport],
  [12, reportActions.editReport],
  [4, reportActions.signOpenReport],
  [8, settingsActions.changeHours],
  [6, settingsActions.toggleModule],
  [10, billingActions.finishAppointment],
  [4, billingActions.repriceAppointment],
  [8, billingActions.addLedgerEntry],
  [3, billingActions.voidLedgerEntry],
  [3, deviceActions.syncDevice],
  [12, deviceActions.toggleConnection],
  [4, deviceActions.restartApp],
  [7, deviceActions.setClock],
  [3, deviceActions.expireAccessToken],
  [2, deviceActions.replayRequest],
  [5, deviceActions.changePermissions],
];

/** One record of each kind, so that the devices often edit the same field. */
async function createSharedRecords(owner) {
  const { animalId } = await owner.createAppointment();
  const box = await owner.sendRequest("POST", "/boxes", {
    locationId: owner.locationId,
    name: "Box 1",
    capacity: 1,
  });
  await owner.sendRequest("POST", "/stays", {
    animalId,
    boxId: box.id,
    plannedIn: buildInstant(WORKDAY, "10:00"),
    plannedOut: buildInstant(addDays(WORKDAY, 2), "09:00"),
  });
  await owner.sendRequest("POST", "/visit-reports", { animalId });
  // A client to whom the animal can be moved.
  await owner.createClient();
}

async function runRandomStep(context) {
  const { device, random, editLog } = context;
  const isResolving = device.workspace.queue.rejectedMutations.length > 0 && random.drawBoolean(30);
  const action = isResolving
    ? deviceActions.resolveRejection
    : random.pickWeighted(WEIGHTED_ACTIONS);
  const networkFault = random.drawBoolean(30)
    ? { name: random.pickItem(FAULT_NAMES), requestIndex: random.drawInteger(3) }
    : undefined;
  editLog.traceLines.push(
    `${device.name} isOnline=${device.isOnline} ${action.name} ${JSON.stringify(networkFault) ?? ""}`,
  );
  await device.runStep(() => action(context), networkFault);
}

/** Returns the violated invariants and the step log. */
export async function runSimulation({ seed, apiUrl, owner }) {
  await enableBilling(owner);
  await createSharedRecords(owner);
  const usersByRole = {
    owner,
    manager: await owner.addMember({ role: "manager", permissions: ALL_PERMISSIONS }),
    operator: await owner.addMember({ role: "operator", permissions: ALL_PERMISSIONS }),
  };
  const editLog = new EditLog();
  const devices = Object.entries(usersByRole).map(
    ([role, user]) => new SimulatedDevice(apiUrl, role, user, editLog),
  );

  try {
    for (const device of devices)
      await device.runStep(() => device.sessions.signIn(device.user.credentials));

    const history = new ServerHistory();
    history.recordStep(await fetchServerRecords(owner));
    async function observeStep(device, runStep) {
      const earlierEdits = editLog.committedEdits;
      await runStep();
      history.violations.push(...listInconsistentBalances(device));
      const newEdits = difference(editLog.committedEdits, earlierEdits);
      history.recordStep(await fetchServerRecords(owner), { deviceName: device.name, newEdits });
    }

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const random = new SeededRandom(`${seed}:${stepIndex}`);
      const device = random.pickItem(devices);
      if (stepIndex < devices.length) device.isOnline = random.drawBoolean();
      await observeStep(device, () => runRandomStep({ device, random, editLog, owner }));
    }

    // The first round sends every queue, and the second fetches what the first wrote.
    for (const device of [...devices, ...devices]) {
      device.isOnline = true;
      await observeStep(device, () => device.runStep(() => device.workspace.syncRecords()));
    }
    return {
      violations: [...history.violations, ...(await listViolations({ devices, editLog, owner }))],
      trace: editLog.traceLines.join("\n"),
    };
  } finally {
    for (const device of devices) device.sessions.session?.stopSync();
  }
}
