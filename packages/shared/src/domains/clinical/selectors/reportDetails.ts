import { minBy, pick } from "es-toolkit";

import { getVisitTime, type ReportLinks } from "./visitReports";
import { formatClientName } from "../../../formatters/names";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { ReportDetails } from "../../../types/api";
import { getEffectivePermissions } from "../../identity/rules/permissions";
import { getStaffName } from "../../identity/selectors/staff";

/** What the server will store with a signature. Null if the cache lacks a record that it needs. */
export function buildSignedDetails(
  cache: RecordCache,
  { id, animalId, appointmentId }: ReportLinks & { id: string },
  { signedAt, signedById }: { signedAt: string; signedById: string },
): ReportDetails | null {
  const animal = cache.getRecord("animals", animalId);
  const appointment = cache.getRecord("appointments", appointmentId);
  const organisation = cache.getRecord("organisations", cache.orgId);
  const location =
    cache.getRecord("locations", appointment?.locationId) ??
    minBy(cache.listRecords("locations"), ({ createdAt }) => Date.parse(createdAt));
  if (!animal || !organisation || !location) return null;

  const report = cache.getRecord("visitReports", id);
  const client = cache.getRecord("clients", (report ?? animal).clientId);
  const [signer] = cache.listByField("memberships", "userId", signedById);
  const signerPermissions = signer ? getEffectivePermissions(signer, organisation.modules) : [];
  const createdAt = report?.createdAt ?? signedAt;
  return {
    ...pick(animal, ["species", "breed", "sex", "birthDate", "microchip"]),
    ...pick(location, ["address", "timezone"]),
    animalName: animal.name,
    clientName: client ? formatClientName(client) : null,
    visitedAt: getVisitTime(cache, { appointmentId, createdAt, signedAt, signedDetails: null }),
    isHomeVisit: appointment?.place === "home",
    signerName: getStaffName(cache, signedById),
    isAssessment: !signerPermissions.includes("clinic"),
    organisationName: organisation.name,
  };
}
