import { difference } from "es-toolkit";

import type { Mutation } from "../../../offline/queue/mutation";
import {
  buildCreateMutation,
  buildPatch,
  buildUpdateMutation,
  pickChangedFields,
} from "../../../offline/queue/mutationBuilders";
import type { HoursRule, Module, OrganisationRead } from "../../../types/api";
import { getDefaultModules, normaliseModules } from "../rules/modules";
import type { BusinessValues, LocationValues } from "../schemas/settings";

/** A newly added business type enables its module. */
export function buildBusinessUpdate(
  organisation: OrganisationRead,
  values: BusinessValues,
): Mutation | undefined {
  const addedTypes = difference(values.businessTypes, organisation.businessTypes);
  const modules = normaliseModules([...organisation.modules, ...getDefaultModules(addedTypes)]);
  return buildUpdateMutation("organisations", organisation, values, {
    derivedFields: pickChangedFields(organisation, { modules }),
  });
}

export function buildModuleUpdate(
  organisation: OrganisationRead,
  module: Module,
  isEnabled: boolean,
): Mutation | undefined {
  const otherModules = organisation.modules.filter((other) => other !== module);
  return buildUpdateMutation("organisations", organisation, {
    modules: normaliseModules(isEnabled ? [...otherModules, module] : otherModules),
  });
}

export function buildLocationCreation(id: string, values: LocationValues): Mutation {
  return buildCreateMutation(
    "locations",
    { id, ...values },
    { allowSameDayChangeover: false, hoursRules: [] },
  );
}

export function buildHoursReplacement(locationId: string, rules: HoursRule[]): Mutation {
  return {
    request: { method: "PUT", path: `/locations/${locationId}/hours-rules`, body: { rules } },
    recordPatches: [buildPatch("locations", locationId, { hoursRules: rules })],
  };
}
