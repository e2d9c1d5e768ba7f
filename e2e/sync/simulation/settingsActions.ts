/** Edits of one item of a list field: a weekday's hours, or a module. */
import { buildModuleUpdate } from "@faunaday/shared/domains/identity/actions/settings";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";

import { pickRecord } from "./recordActions";

/** No other action depends on these. */
const WEEKDAYS = [4, 5];
const MODULES = ["physio", "breeding"];

/** The value of each item that the actions below edit, under the name that they record. */
export function getItemValues({ hoursRules = [], modules = [] }) {
  const findClosingTime = (weekday) =>
    hoursRules.find((rule) => rule.weekday === weekday && rule.kind === "opening")?.to ?? null;
  return Object.fromEntries([
    ...WEEKDAYS.map((weekday) => [`hours.${weekday}`, findClosingTime(weekday)]),
    ...MODULES.map((module) => [`modules.${module}`, modules.includes(module)]),
  ]);
}

async function saveItemEdit({ device, editLog }, mutation, itemValues) {
  if (!mutation || device.name === "operator") return;
  const { queue } = device.workspace;
  await queue.enqueueMutations([mutation]);
  editLog.recordItemValues(queue.mutations.at(-1), itemValues);
  await device.workspace.syncRecords();
}

export async function changeHours(context) {
  const location = pickRecord(context, "locations");
  const weekday = context.random.pickItem(WEEKDAYS);
  const to = context.random.pickItem([null, "14:00", "15:00", "16:00"]);
  if (getItemValues(location)[`hours.${weekday}`] === to) return;
  const hoursRules = [
    ...location.hoursRules.filter((rule) => rule.weekday !== weekday),
    ...(to ? [{ kind: "opening", weekday, from: "09:00", to }] : []),
  ];
  await saveItemEdit(context, buildUpdateMutation("locations", location, { hoursRules }), {
    [`hours.${weekday}`]: to,
  });
}

export async function toggleModule(context) {
  const organisation = pickRecord(context, "organisations");
  const module = context.random.pickItem(MODULES);
  const isEnabled = !organisation.modules.includes(module);
  await saveItemEdit(context, buildModuleUpdate(organisation, module, isEnabled), {
    [`modules.${module}`]: isEnabled,
  });
}
