import { listClientsBySurname } from "../../../src/domains/records/selectors/clients";
import { buildCache, buildClient } from "../../support/records";

function listSurnames(options) {
  const clients = ["Walsh", "Avery", "Ábel", "de Vries"].map((lastName) =>
    buildClient({ id: lastName, lastName }),
  );
  return listClientsBySurname(buildCache({ clients }), options).map(({ lastName }) => lastName);
}

test("the order of surnames ignores case and accents", () => {
  expect(listSurnames()).toEqual(["Ábel", "Avery", "de Vries", "Walsh"]);
});

test("limit counts only the included clients", () => {
  const isIncluded = ({ lastName }) => lastName !== "Avery";

  expect(listSurnames({ limit: 2, isIncluded })).toEqual(["Ábel", "de Vries"]);
});
