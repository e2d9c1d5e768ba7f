import type { Mutation } from "../../../offline/queue/mutation";
import { buildUpdateMutation } from "../../../offline/queue/mutationBuilders";
import type { OrganisationRead, RequiredVaccination } from "../../../types/api";
import { normaliseHealthRecordName } from "../../records/rules/health";

export function buildVaccinationRequirement(
  organisation: OrganisationRead,
  vaccination: RequiredVaccination,
  isRequired: boolean,
): Mutation | undefined {
  const otherVaccinations = organisation.requiredVaccinations.filter(
    ({ species, name }) =>
      species !== vaccination.species ||
      normaliseHealthRecordName(name) !== normaliseHealthRecordName(vaccination.name),
  );
  return buildUpdateMutation("organisations", organisation, {
    requiredVaccinations: isRequired ? [...otherVaccinations, vaccination] : otherVaccinations,
  });
}
