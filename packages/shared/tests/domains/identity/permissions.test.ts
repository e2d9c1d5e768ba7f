import { togglePermission } from "../../../src/domains/identity/rules/permissions";

test("granting a module also grants the calendar", () => {
  expect(togglePermission([], "boarding")).toEqual(["calendar", "boarding"]);
});

test("the register can be granted alone", () => {
  expect(togglePermission([], "register")).toEqual(["register"]);
});

test("removing the calendar removes the modules that need it", () => {
  expect(togglePermission(["calendar", "boarding", "register"], "calendar")).toEqual(["register"]);
});

test("removing a module keeps the calendar", () => {
  expect(togglePermission(["calendar", "boarding"], "boarding")).toEqual(["calendar"]);
});
