from faunaday.billing.charges.router import router as charges_router
from faunaday.billing.documents.router import router as billing_documents_router
from faunaday.billing.payments.router import router as payments_router
from faunaday.boarding.boxes.router import router as boxes_router
from faunaday.boarding.diary.router import router as diary_router
from faunaday.boarding.on_site.router import router as on_site_router
from faunaday.boarding.register.router import router as register_router
from faunaday.boarding.stays.router import router as stays_router
from faunaday.breeding.buyers.router import router as litter_buyers_router
from faunaday.breeding.litters.router import router as litters_router
from faunaday.breeding.register.router import router as litter_register_router
from faunaday.client_mail.reminders.router import router as reminders_router
from faunaday.clinical.patient_documents.router import router as patient_documents_router
from faunaday.clinical.report_templates.router import router as report_templates_router
from faunaday.clinical.treatment_plans.router import router as treatment_plans_router
from faunaday.clinical.visit_reports.router import router as visit_reports_router
from faunaday.data_transfer.exports.router import router as exports_router
from faunaday.data_transfer.imports.router import router as imports_router
from faunaday.identity.accounts.router import router as accounts_router
from faunaday.identity.auth.confirmation_pages import router as confirmation_router
from faunaday.identity.auth.router import router as auth_router
from faunaday.identity.invites.router import router as invites_router
from faunaday.identity.locations.router import router as locations_router
from faunaday.identity.memberships.router import router as memberships_router
from faunaday.identity.organisations.router import router as organisations_router
from faunaday.infrastructure.monitoring.router import router as monitoring_router
from faunaday.infrastructure.pages.privacy_policy import router as privacy_policy_router
from faunaday.infrastructure.pages.static_files import router as static_files_router
from faunaday.online_booking.router import router as booking_router
from faunaday.records.animal_documents.router import router as animal_documents_router
from faunaday.records.animals.router import router as animals_router
from faunaday.records.clients.router import router as clients_router
from faunaday.records.health_records.router import router as health_records_router
from faunaday.records.logos.router import router as logos_router
from faunaday.records.media.router import router as media_router
from faunaday.records.weight_entries.router import router as weight_entries_router
from faunaday.scheduling.appointments.router import router as appointments_router
from faunaday.scheduling.time_off.router import router as time_off_router
from faunaday.scheduling.treatment_types.router import router as treatment_types_router
from faunaday.support.router import router as support_router
from faunaday.sync.history.router import router as history_router
from faunaday.sync.router import router as sync_router
from faunaday.sync.text_conflicts.router import router as text_conflicts_router
from faunaday.workflows.account_deletion.router import router as account_deletion_router
from faunaday.workflows.animals.router import router as animal_update_router
from faunaday.workflows.appointments.router import router as appointment_update_router
from faunaday.workflows.deletion.router import router as deletion_router
from faunaday.workflows.document_mail.router import router as document_mail_router
from faunaday.workflows.line_withdrawal.router import router as line_withdrawal_router
from faunaday.workflows.medicines.router import router as medicines_router
from faunaday.workflows.merging.router import router as merging_router
from faunaday.workflows.onboarding.router import router as onboarding_router
from faunaday.workflows.organisations.router import router as organisation_update_router
from faunaday.workflows.report_signing.router import router as report_signing_router
from faunaday.workflows.revocation.router import router as revocation_router
from faunaday.workflows.stays.router import router as stay_update_router

ROUTERS = (
    monitoring_router,
    sync_router,
    media_router,
    appointments_router,
    appointment_update_router,
    stays_router,
    stay_update_router,
    payments_router,
    animals_router,
    animal_update_router,
    clients_router,
    history_router,
    booking_router,
    static_files_router,
    privacy_policy_router,
    auth_router,
    confirmation_router,
    diary_router,
    visit_reports_router,
    report_signing_router,
    line_withdrawal_router,
    report_templates_router,
    medicines_router,
    treatment_plans_router,
    health_records_router,
    weight_entries_router,
    time_off_router,
    deletion_router,
    merging_router,
    litters_router,
    litter_register_router,
    litter_buyers_router,
    text_conflicts_router,
    animal_documents_router,
    patient_documents_router,
    document_mail_router,
    logos_router,
    register_router,
    charges_router,
    billing_documents_router,
    on_site_router,
    organisations_router,
    organisation_update_router,
    accounts_router,
    account_deletion_router,
    locations_router,
    boxes_router,
    treatment_types_router,
    memberships_router,
    revocation_router,
    invites_router,
    onboarding_router,
    reminders_router,
    support_router,
    imports_router,
    exports_router,
)
