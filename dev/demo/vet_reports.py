"""The text of the mobile vet's reports and templates."""

from faunaday.clinical.visit_reports.schemas import ReportText

THYROID_REPORT = ReportText(
    reason="Losing weight despite a good appetite.",
    findings="Down 600 g since spring. Heart rate 228. Small nodule on the left thyroid lobe.",
    diagnosis="Suspected hyperthyroidism.",
    therapy="Blood taken for T4 and kidney values. Recheck in three weeks.",
)
ABSCESS_REPORT = ReportText(
    reason="Lame on the left fore for two days.",
    findings="Warm hoof, strong digital pulse, sore at the inner heel.",
    diagnosis="Hoof abscess.",
    therapy="Drained. Poultice daily for 3 days, box rest, then recheck.",
)
ABSCESS_FOLLOW_UP = ReportText(
    reason="Recheck of the left fore.",
    findings="Sound at walk and trot. The tract is dry.",
    diagnosis="Abscess resolved.",
    therapy="Dry dressing for two more days. The farrier can refit the shoe.",
)
DENTAL_DRAFT = ReportText(
    reason="Eating less hay, wet chin.",
    findings="Spurs on the lower left molars. Gut sounds normal.",
)
OTITIS_REPORT = ReportText(
    reason="Shaking her head.",
    findings="Left ear canal red, with brown discharge. Drum intact.",
    diagnosis="Otitis, left ear.",
    therapy="Drops for 7 days.",
)
BOOSTER_REPORT = ReportText(
    reason="Annual check and booster.",
    findings="Bright and alert. Heart and lungs clear.",
    diagnosis="Fit for vaccination.",
    therapy="Booster given.",
)
