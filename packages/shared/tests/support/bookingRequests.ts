import { buildRecord } from "./records";

export const buildBookingRequest = (fields = {}) =>
  buildRecord({
    id: "request-1",
    locationId: "location-1",
    groupId: null,
    stayKind: null,
    staffUserId: "user-1",
    isStaffRequested: false,
    start: "2027-05-04T08:00:00Z",
    end: "2027-05-04T08:30:00Z",
    items: [{ treatmentTypeId: "treatment-1", minutes: 30 }],
    firstName: "Freya",
    lastName: "Lind",
    email: "freya@example.com",
    phone: null,
    address: null,
    animalName: "Tofu",
    species: "cat",
    breed: null,
    notes: "",
    status: "pending",
    expiresAt: "2027-05-04T08:00:00Z",
    appointmentId: null,
    stayId: null,
    ...fields,
  });
