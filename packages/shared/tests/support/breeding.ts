import { buildAnimal, buildRecord } from "./records";

export const buildOwnAnimal = (name, fields = {}) =>
  buildAnimal({ id: name.toLowerCase(), name, clientId: null, ...fields });

export const buildLitter = (fields = {}) =>
  buildRecord({
    id: "litter-1",
    name: "",
    damId: "willow",
    sireId: null,
    matedOn: null,
    laterMatingDates: [],
    leavesOn: null,
    dueOn: null,
    bornOn: "2027-05-01",
    notes: "",
    ...fields,
  });

export const buildPuppy = (name, fields = {}) =>
  buildOwnAnimal(name, {
    litterId: "litter-1",
    damId: "willow",
    birthDate: "2027-05-01",
    buyerId: fields.clientId ?? null,
    ...fields,
  });

export const buildLitterBuyer = (fields = {}) =>
  buildRecord({
    id: "litter-buyer-1",
    litterId: "litter-1",
    clientId: "client-1",
    animalId: null,
    preferences: "",
    ...fields,
  });

export const buildHeat = (givenOn) =>
  buildRecord({ id: givenOn, animalId: "willow", kind: "heat", name: "Heat", givenOn });
