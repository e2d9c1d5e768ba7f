import { loadVectors } from "./support/contracts";
import { getDefaultModules } from "../src/rules/modules";
import { getDefaultPermissions } from "../src/rules/permissions";

test.each(loadVectors("default-modules.json"))("modules: $name", ({ businessTypes, expected }) => {
  expect(getDefaultModules(businessTypes)).toEqual(expected);
});

test.each(loadVectors("default-permissions.json"))("permissions: $name", ({ role, expected }) => {
  expect(getDefaultPermissions(role)).toEqual(expected);
});
