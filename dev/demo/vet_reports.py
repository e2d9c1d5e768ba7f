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
TODAYS_REPORTS_BY_ANIMAL = {
    "Monty": ReportText(
        reason="Sick twice overnight.",
        findings="Bright and well hydrated. Abdomen soft.",
        diagnosis="Dietary upset.",
        therapy="Small bland meals for two days.",
    ),
    "Saffron": ReportText(
        reason="Thyroid recheck.",
        findings="Weight stable. Heart rate 184.",
        diagnosis="Hyperthyroidism, responding.",
        therapy="Same dose. Blood taken for T4.",
    ),
    "Barney": ReportText(
        reason="Stiff after rest.",
        findings="Reduced flexion in both elbows.",
        diagnosis="Early arthritis.",
        therapy="Shorter, more frequent walks. Aim for 31 kg.",
    ),
    "Fern": ReportText(
        reason="Ear recheck.", findings="Both canals clean.", diagnosis="Otitis resolved."
    ),
    "Tansy": ReportText(
        reason="Licking her back.",
        findings="Flea dirt, and scabs at the base of the tail.",
        diagnosis="Flea allergy.",
        therapy="Treat her and the house for fleas.",
    ),
}
