import { readdirSync } from "node:fs";
import path from "node:path";

/** The record in BUSINESS_RECORDS that each dynamic segment opens. */
const IDS_BY_PARAMETER = {
  animalId: "animal-1",
  appointmentId: "appointment-1",
  boxId: "box-1",
  clientId: "client-1",
  diaryEntryId: "diary-entry-1",
  healthRecordId: "health-record-1",
  litterBuyerId: "litter-buyer-1",
  litterId: "litter-1",
  locationId: "location-1",
  mediaId: "media-1",
  medicineId: "medicine-1",
  membershipId: "membership-2",
  planId: "plan-1",
  reportId: "report-1",
  requestId: "request-1",
  sessionId: "session-1",
  stayId: "stay-1",
  timeOffId: "time-off-1",
  treatmentTypeId: "treatment-1",
  weightEntryId: "weight-entry-1",
};

/** Routes that need a query or another record, or that have several views. */
const URLS_BY_PATTERN = {
  "/animals/[animalId]": ["/animals/animal-1", "/animals/pip"],
  "/animals/[animalId]/buyer": ["/animals/fern/buyer"],
  "/animals/[animalId]/buyer-correction": ["/animals/fern/buyer-correction"],
  "/animals/[animalId]/hand-over": ["/animals/pip/hand-over"],
  "/animals/[animalId]/pedigree": ["/animals/pip/pedigree"],
  "/boxes": ["/boxes", "/boxes?view=planner", "/boxes?view=round"],
  "/calendar": ["/calendar", "/calendar?view=month"],
  "/diary-entries/new": ["/diary-entries/new?stayId=stay-1"],
  "/health-records/new": ["/health-records/new?animalId=animal-1"],
  "/litter-buyers/new": ["/litter-buyers/new?litterId=litter-1"],
  "/medicines/new": ["/medicines/new?visitReportId=draft-report"],
  "/sessions/new": ["/sessions/new?planId=plan-1"],
  "/treatment-plans/new": ["/treatment-plans/new?animalId=animal-1"],
  "/visit-reports/[reportId]/edit": ["/visit-reports/draft-report/edit"],
  "/weight-entries/new": ["/weight-entries/new?animalId=animal-1"],
};

function fillParameters(pattern) {
  return pattern.replace(/\[(\w+)\]/g, (_segment, parameterName) => {
    const id = IDS_BY_PARAMETER[parameterName];
    if (!id) throw new Error(`IDS_BY_PARAMETER has no entry for parameterName=${parameterName}`);
    return id;
  });
}

/** At least one URL for every route file in the app directory. */
export function listRouteUrls() {
  return readdirSync(path.join(__dirname, "../../app"), { recursive: true })
    .map((filePath) => `/${filePath.replaceAll(path.sep, "/")}`)
    .filter((filePath) => /\/[^_+/][^/]*\.tsx$/.test(filePath))
    .flatMap((filePath) => {
      const pattern = filePath.replace(/\/\([\w-]+\)|(\/index)?\.tsx$/g, "") || "/";
      const urls = URLS_BY_PATTERN[pattern] ?? [fillParameters(pattern)];
      return urls.map((url) => ({ url, isSignedIn: filePath.startsWith("/(signed-in)") }));
    });
}
