from faunaday.accounts.router import router as accounts_router
from faunaday.animal_documents.router import router as animal_documents_router
from faunaday.animals.router import router as animals_router
from faunaday.appointments.router import router as appointments_router
from faunaday.auth.router import router as auth_router
from faunaday.booking.router import router as booking_router
from faunaday.boxes.router import router as boxes_router
from faunaday.clients.router import router as clients_router
from faunaday.deletion.router import router as deletion_router
from faunaday.diary.router import router as diary_router
from faunaday.exports.router import router as exports_router
from faunaday.health_records.router import router as health_records_router
from faunaday.history.router import router as history_router
from faunaday.imports.router import router as imports_router
from faunaday.invites.router import router as invites_router
from faunaday.litters.router import router as litters_router
from faunaday.locations.router import router as locations_router
from faunaday.media.router import router as media_router
from faunaday.memberships.router import router as memberships_router
from faunaday.monitoring.router import router as monitoring_router
from faunaday.onboarding.router import router as onboarding_router
from faunaday.organisations.router import router as organisations_router
from faunaday.pages.static_files import router as static_files_router
from faunaday.register.router import router as register_router
from faunaday.reminders.router import router as reminders_router
from faunaday.stays.router import router as stays_router
from faunaday.support.router import router as support_router
from faunaday.sync.router import router as sync_router
from faunaday.text_conflicts.router import router as text_conflicts_router
from faunaday.time_off.router import router as time_off_router
from faunaday.treatment_plans.router import router as treatment_plans_router
from faunaday.treatment_types.router import router as treatment_types_router
from faunaday.visit_reports.router import router as visit_reports_router
from faunaday.weight_entries.router import router as weight_entries_router

# A request tries the routes in this order, so those with the most traffic come first.
ROUTERS = (
    monitoring_router,
    sync_router,
    media_router,
    appointments_router,
    stays_router,
    animals_router,
    clients_router,
    history_router,
    booking_router,
    static_files_router,
    auth_router,
    diary_router,
    visit_reports_router,
    treatment_plans_router,
    health_records_router,
    weight_entries_router,
    time_off_router,
    deletion_router,
    litters_router,
    text_conflicts_router,
    animal_documents_router,
    register_router,
    organisations_router,
    accounts_router,
    locations_router,
    boxes_router,
    treatment_types_router,
    memberships_router,
    invites_router,
    onboarding_router,
    reminders_router,
    support_router,
    imports_router,
    exports_router,
)
