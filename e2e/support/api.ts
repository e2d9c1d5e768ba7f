import { randomUUID } from "node:crypto";

import {
  addDays,
  formatInstant,
  getWeekday,
  toInstantMs,
  toLocalDate,
} from "@faunaday/shared/time/time";
import { expect, type APIRequestContext } from "@playwright/test";

export const PASSWORD = "correct horse battery";
export const TIMEZONE = "Europe/Rome";

export const getToday = () => toLocalDate(Date.now(), TIMEZONE);
export const createEmail = () => `user-${randomUUID().slice(-12)}@example.org`;
export const buildInstant = (date, clockTime) =>
  formatInstant(toInstantMs(date, clockTime, TIMEZONE));

/** A Tuesday of next week: in the future, and inside the starter hours. */
export const WORKDAY = addDays(getToday(), 8 - getWeekday(getToday()));

/** A user who acts through the HTTP API, to arrange a scenario or to check its result. */
export class ApiUser {
  email = createEmail();
  credentials;
  orgId;
  locationId;

  constructor(readonly request: APIRequestContext) {}

  get userId() {
    return this.credentials.user.id;
  }

  get headers() {
    return {
      ...(this.credentials && { Authorization: `Bearer ${this.credentials.accessToken}` }),
      ...(this.orgId && { "X-Organisation-Id": this.orgId }),
    };
  }

  async sendRequest(method, path, data?) {
    const response = await this.request.fetch(path, {
      method,
      data,
      headers: this.headers,
      maxRetries: 1,
    });
    expect(response.ok(), await response.text()).toBe(true);
    return response.status() === 204 ? undefined : response.json();
  }

  async signUp(displayName) {
    this.credentials = await this.sendRequest("POST", "/auth/signup", {
      email: this.email,
      password: PASSWORD,
      displayName,
    });
  }

  async confirmEmail() {
    const mail = await waitForMail(this.request, this.email, "Confirm");
    await this.request.post(mail.text.match(/\/confirm-email\/\S+/)[0]);
  }

  async createOrganisation({ name = "Suds & Snips", businessTypes = ["grooming"] } = {}) {
    const organisation = await this.sendRequest("POST", "/organisations", {
      name,
      businessTypes,
      location: { name: "Harbour Street", timezone: TIMEZONE },
    });
    this.orgId = organisation.id;
    this.locationId = (await this.listRecords("/locations"))[0].id;
    return organisation;
  }

  createInvite(email = createEmail(), fields = {}) {
    return this.sendRequest("POST", "/invites", { email, role: "operator", ...fields });
  }

  /** Invites a new user into this user's organisation. */
  async addMember({ role = "operator", permissions = undefined, displayName = "Tom Baker" } = {}) {
    const member = new ApiUser(this.request);
    const { code } = await this.createInvite(member.email, { role, permissions });
    member.credentials = await member.sendRequest("POST", "/auth/invite/accept", {
      code,
      email: member.email,
      password: PASSWORD,
      displayName,
    });
    return Object.assign(member, { orgId: this.orgId, locationId: this.locationId });
  }

  async fetchMembershipId({ userId }: ApiUser) {
    return (await this.listRecords("/memberships")).find((member) => member.userId === userId).id;
  }

  async revokeMember(member: ApiUser) {
    await this.sendRequest("POST", `/memberships/${await this.fetchMembershipId(member)}/revoke`);
  }

  async listRecords(path) {
    return (await this.sendRequest("GET", `${path}?limit=500`)).items;
  }

  pollRecords(path) {
    return expect.poll(() => this.listRecords(path));
  }

  createClient(fields = {}) {
    return this.sendRequest("POST", "/clients", {
      firstName: "Hannah",
      lastName: "Clarke",
      phone: "07700 900142",
      ...fields,
    });
  }

  async createAnimal({ clientId = undefined, ...fields } = {}) {
    return this.sendRequest("POST", "/animals", {
      name: "Biscuit",
      species: "dog",
      clientId: clientId ?? (await this.createClient()).id,
      ...fields,
    });
  }

  /** Defaults to the first treatment type, for an hour from 10:00 on WORKDAY. */
  async createAppointment({ animalId = undefined, minutes = 60, ...fields } = {}) {
    const [treatmentType] = await this.listRecords("/treatment-types");
    return this.sendRequest("POST", "/appointments", {
      locationId: this.locationId,
      staffUserId: this.userId,
      animalId: animalId ?? (await this.createAnimal()).id,
      start: buildInstant(WORKDAY, "10:00"),
      items: [{ treatmentTypeId: treatmentType.id, minutes }],
      ...fields,
    });
  }
}

/** Waits for the newest captured mail to recipient whose subject contains subjectPart. */
export async function waitForMail(request, recipient, subjectPart = "") {
  const findMail = async () =>
    (await (await request.get("/dev/mail")).json()).find(
      (mail) => mail.recipient === recipient && mail.subject.includes(subjectPart),
    );
  await expect.poll(findMail).toBeDefined();
  return findMail();
}
