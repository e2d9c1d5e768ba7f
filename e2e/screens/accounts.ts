import { ApiUser, PASSWORD } from "../support/api";

export const DEMO_PASSWORD = "faunaday-demo";
export const ALL_BUSINESS_TYPES = ["grooming", "boarding", "breeder", "clinic", "physio"];

export const getLogin = ({ email }: ApiUser) => ({ email, password: PASSWORD });

/** Returns the login of a demo owner, and a look-up in their organisation's records. */
export async function openDemoAccount(request, email) {
  const login = { email, password: DEMO_PASSWORD };
  const user = new ApiUser(request);
  user.credentials = await user.sendRequest("POST", "/auth/login", login);
  user.orgId = (await user.listRecords("/organisations"))[0].id;

  async function findRecord(path, isMatch = (_record) => true) {
    const record = (await user.listRecords(path)).find(isMatch);
    if (!record) throw new Error(`No demo record at path=${path} matches ${isMatch}`);
    return record;
  }

  const findRecordId = async (path, isMatch?) => (await findRecord(path, isMatch)).id;

  return { login, findRecord, findRecordId };
}
