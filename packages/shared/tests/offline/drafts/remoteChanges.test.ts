import { getRemoteChanges } from "../../../src/offline/drafts/remoteChanges";

const baseRecord = { start: "2027-05-04T09:00", notes: "Nervous", syncVersion: 1 };

function getInput({ start, notes }) {
  const [date, clockTime] = start.split("T");
  return { date, clockTime, notes };
}

function getChanges(remoteFields, editedValues = {}) {
  const values = { ...getInput(baseRecord), ...editedValues };
  return getRemoteChanges({ ...baseRecord, ...remoteFields }, { baseRecord, values, getInput });
}

test("an unedited field takes the remote value", () => {
  expect(getChanges({ notes: "Bites" }, { clockTime: "10:00" })).toEqual({
    recordFields: { notes: "Bites" },
    formValues: { notes: "Bites" },
  });
});

test("an edited field keeps its input and its base value", () => {
  expect(getChanges({ notes: "Bites" }, { notes: "" })).toEqual({
    recordFields: {},
    formValues: {},
  });
});

test("a field that the form does not show keeps its base value", () => {
  expect(getChanges({ syncVersion: 2 }).recordFields).toEqual({});
});

test("a remote date combines with an edited time", () => {
  const { formValues } = getChanges({ start: "2027-05-05T09:00" }, { clockTime: "10:00" });

  expect(formValues).toEqual({ date: "2027-05-05" });
});
