import { getDefaultModules } from "../../../src/domains/identity/rules/modules";
import { getDefaultPermissions } from "../../../src/domains/identity/rules/permissions";
import { loadVectors } from "../../support/contracts";

test.each(loadVectors("default-modules.json"))("modules: $name", ({ businessTypes, expected }) => {
  expect(getDefaultModules(businessTypes)).toEqual(expected);
});

test.each(loadVectors("default-permissions.json"))("permissions: $name", ({ role, expected }) => {
  expect(getDefaultPermissions(role)).toEqual(expected);
});
