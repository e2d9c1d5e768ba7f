import { ApiUser } from "../../support/api";

/** Signs up the owner of a new organisation, whose records the scenes may change. */
export async function createBusiness(request, organisationFields = {}) {
  const owner = new ApiUser(request);
  await owner.signUp("Maya Ortiz");
  const { bookingSlug } = await owner.createOrganisation(organisationFields);
  return { owner, bookingSlug };
}
