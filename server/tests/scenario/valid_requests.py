"""The input with which each operation succeeds for the scenario's owner.

"$name" is a placeholder for one of the team's values. A path parameter defaults to the value of
its own name, so an operation with no other required input needs no entry.
"""

from tests.fixtures.members import PASSWORD
from tests.media_files import LOGO_BODY, create_photo
from tests.support.browser import ORIGIN

_NEW_ACCOUNT = {"email": "invitee@example.com", "password": PASSWORD, "displayName": "Ana Rossi"}
_LOCATION = {"name": "Mill Lane", "timezone": "Europe/Rome"}
_CLIENT = {"firstName": "Hannah", "email": "hannah@example.com"}
_ANIMAL = {"clientId": "$client_id", "name": "Biscuit", "species": "dog"}
_APPOINTMENT = {
    "locationId": "$location_id",
    "animalId": "$animal_id",
    "staffUserId": "$staff_user_id",
    "start": "2027-05-05T08:00:00Z",
    "items": [{"treatmentTypeId": "$treatment_type_id", "minutes": 30}],
}
_START, _END = "2027-05-20T08:00:00Z", "2027-05-22T08:00:00Z"
_SELECTION = {"locationId": "$location_id", "treatmentTypeId": ["$treatment_type_id"]}
_SPREADSHEET = {"name": "clients.csv", "content": b"Owner,Pet,Species\nFreya Lind,Tofu,cat\n"}
_STAY = {
    "animalId": "$animal_id",
    "boxId": "$box_id",
    "plannedIn": _START,
    "plannedOut": _END,
}

JSON_BODIES = {
    "POST /auth/signup": _NEW_ACCOUNT,
    "POST /auth/login": {"email": "$email", "password": PASSWORD},
    "POST /auth/refresh": {"refreshToken": "$refresh_token"},
    "POST /auth/logout": {"refreshToken": "$refresh_token"},
    "POST /auth/password-reset": {"email": "$email"},
    "POST /auth/password-reset/confirm": {"code": "$reset_code", "password": PASSWORD},
    "POST /auth/invite/preview": {"code": "$invite_code", "email": _NEW_ACCOUNT["email"]},
    "POST /auth/invite/accept": {"code": "$invite_code", **_NEW_ACCOUNT},
    "PATCH /me": {"theme": "dark"},
    "DELETE /me": {"password": PASSWORD},
    "POST /me/password": {"currentPassword": PASSWORD, "newPassword": "another password"},
    "POST /organisations": {"name": "Paws", "businessTypes": ["grooming"], "location": _LOCATION},
    "PATCH /organisations/{organisation_id}": {"areRemindersEnabled": True},
    "PUT /organisations/{organisation_id}/logo": LOGO_BODY,
    "POST /locations": _LOCATION,
    "PATCH /locations/{location_id}": {"allowSameDayChangeover": True},
    "PUT /locations/{location_id}/hours-rules": {
        "rules": [{"kind": "opening", "weekday": 0, "from": "09:00", "to": "17:00"}]
    },
    "PATCH /memberships/{membership_id}": {"role": "manager"},
    "POST /invites": {"email": "colleague@example.com", "role": "operator"},
    "POST /clients": _CLIENT,
    "PATCH /clients/{client_id}": {"acceptsReminders": True},
    "POST /clients/{client_id}/merge": {"intoId": "$other_client_id"},
    "POST /animals/{animal_id}/merge": {"intoId": "$dam_id"},
    "POST /animals": _ANIMAL,
    "POST /animals/{animal_id}/email-document": {
        "kind": "animal_record",
        "recordId": "$animal_id",
        "clientId": "$client_id",
    },
    "PATCH /animals/{animal_id}": {"isNeutered": True},
    "POST /treatment-types": {"name": "Trim", "colorHex": "#1A8FA1", "defaultMinutes": 30},
    "PATCH /treatment-types/{treatment_type_id}": {"colorHex": "#7C6BD6"},
    "POST /appointments": _APPOINTMENT,
    "PATCH /appointments/{appointment_id}": {"items": _APPOINTMENT["items"]},
    "POST /time-off": {"staffUserId": "$staff_user_id", "start": _START, "end": _END},
    "PATCH /time-off/{time_off_id}": {"reason": "Holiday"},
    "POST /media/pending": {"animalId": "$animal_id", "mimeType": "image/jpeg", "sizeBytes": 1000},
    "PATCH /media/{media_id}": {"tag": "before"},
    "POST /health-records": {"animalId": "$animal_id", "name": "Rabies", "givenOn": "2027-05-01"},
    "PATCH /health-records/{health_record_id}": {"kind": "vaccination"},
    "POST /weight-entries": {"animalId": "$animal_id", "measuredOn": "2027-05-01", "weightKg": 9.5},
    "PATCH /weight-entries/{weight_entry_id}": {"weightKg": 9.8},
    "POST /boxes": {"locationId": "$location_id", "name": "Box 1"},
    "PATCH /boxes/{box_id}": {"capacity": 3},
    "POST /stays": _STAY,
    "PATCH /stays/{stay_id}": {"careNotes": "Two meals a day"},
    "POST /stays/{stay_id}/corrections": {"checkedInAt": "2027-05-03T06:00:00Z", "reason": "Late"},
    "POST /diary-entries": {"stayId": "$stay_id", "text": "Ate well"},
    "PATCH /diary-entries/{entry_id}": {"category": "meal"},
    "POST /medicines": {
        "animalId": "$animal_id",
        "visitReportId": "$report_id",
        "name": "Meloxicam",
        "startsOn": "2027-05-01",
    },
    "PATCH /medicines/{medicine_id}": {"quantity": "10 ml"},
    "POST /medicines/{medicine_id}/withdraw": {"reason": "Wrong animal"},
    "POST /health-records/{health_record_id}/withdraw": {"reason": "Wrong animal"},
    "POST /weight-entries/{weight_entry_id}/withdraw": {"reason": "Wrong animal"},
    "POST /report-templates": {
        "name": "Annual booster",
        "vaccines": [
            {"kind": "vaccination", "name": "DHPPi", "givenOn": "2027-05-01", "nextDueOn": None}
        ],
        "medicineNames": ["Wormer"],
    },
    "POST /visit-reports": {"animalId": "$animal_id"},
    "PATCH /visit-reports/{report_id}": {"therapy": "Rest"},
    "POST /visit-reports/{report_id}/sign": {"reason": "Limping"},
    "POST /treatment-plans": {"animalId": "$animal_id", "goal": "Walk", "plannedSessions": 6},
    "PATCH /treatment-plans/{plan_id}": {"plannedSessions": 8},
    "POST /sessions": {"planId": "$plan_id", "date": "2027-05-10"},
    "PATCH /sessions/{session_id}": {"done": True},
    "POST /litter-buyers": {"litterId": "$litter_id", "clientId": "$client_id"},
    "PATCH /litter-buyers/{litter_buyer_id}": {"preferences": "A girl"},
    "POST /litters": {"damId": "$dam_id"},
    "PATCH /litters/{litter_id}": {"notes": "Scan booked"},
    "POST /charges": {"clientId": "$client_id", "description": "Shampoo", "amountMinor": 900},
    "POST /charges/{charge_id}/void": {"reason": "Entered twice"},
    "POST /payments": {"clientId": "$client_id", "amountMinor": 900, "method": "cash"},
    "POST /payments/{payment_id}/void": {"reason": "Entered twice"},
    "POST /booking-requests/{request_id}/accept-stay": {
        "client": _CLIENT,
        "animal": _ANIMAL,
        "stay": _STAY,
    },
    "POST /booking-requests/{request_id}/accept": {
        "client": _CLIENT,
        "animal": _ANIMAL,
        "appointment": _APPOINTMENT,
    },
}

QUERIES = {
    "GET /history": {"from": "2027-05-01T00:00:00Z", "to": "2027-06-01T00:00:00Z"},
    "GET /takings": {"from": "2027-05-01", "to": "2027-05-31"},
    "GET /register": {"from": "2027-05-01", "to": "2027-05-31"},
    "GET /book/{slug}/slots": {**_SELECTION, "date": "2027-05-06"},
    "GET /book/{slug}": _SELECTION,
    "GET /book/{slug}/times": {**_SELECTION, "date": "2027-05-06", "month": "2027-05-01"},
    "GET /book/{slug}/details": {**_SELECTION, "start": "2027-05-06T08:00:00Z"},
    "POST /book/{slug}/details": _SELECTION,
    "GET /book/{slug}/stay": {"kind": "boarding"},
    "POST /book/{slug}/stay": {"kind": "boarding"},
    "GET /support": {"ticket": "$ticket"},
    "GET /support/inbox": {"page": 1},
}

FORMS = {
    "POST /media": {"animalId": "$animal_id"},
    "POST /imports": {"dateOrder": "dmy"},
    "POST /imports/preview": {"dateOrder": "dmy"},
    "POST /support/inbox/sign-in": {"email": "$email", "password": PASSWORD},
    "POST /book/{slug}/details": {
        "formKey": "form-key",
        "start": "2027-05-06T08:00:00Z",
        "firstName": "Freya",
        "lastName": "Lind",
        "email": "freya@example.com",
        "phone": "07700 900123",
        "address": "4 Quay Road",
        "animalName": "Tofu",
        "species": "cat",
        "breed": "Siamese",
        "notes": "Shy at first",
    },
    "POST /book/{slug}/stay": {
        "formKey": "form-key",
        "locationId": "$location_id",
        "arrivalDate": "2027-06-10",
        "departureDate": "2027-06-12",
        "firstName": "Freya",
        "email": "freya@example.com",
        "phone": "07700 900123",
        "animalName": "Tofu",
        "species": "cat",
        "animalName2": "Miso",
        "species2": "cat",
    },
}

FILES = {
    "POST /media": {"name": "photo.jpg", "content": create_photo()},
    "POST /imports": _SPREADSHEET,
    "POST /imports/preview": _SPREADSHEET,
}

PATH_PARAMETERS = {
    "DELETE /locations/{location_id}": {"location_id": "$unused_location_id"},
    "POST /stays/{stay_id}/check-out": {"stay_id": "$checked_in_stay_id"},
    "POST /stays/{stay_id}/corrections": {"stay_id": "$checked_in_stay_id"},
    "POST /animals/{animal_id}/merge": {"animal_id": "$sire_id"},
    "POST /clients/{client_id}/erase": {"client_id": "$deleted_client_id"},
    "POST /booking-requests/{request_id}/accept-stay": {"request_id": "$stay_request_id"},
    "GET /bookings/{token}": {"token": "$booking_token"},
    "GET /bookings/{token}/appointment.ics": {"token": "$booking_token"},
    "GET /bookings/{token}/cancel": {"token": "$booking_token"},
    "POST /bookings/{token}/cancel": {"token": "$booking_token"},
    "GET /confirm-email/{token}": {"token": "$confirmation_token"},
    "POST /confirm-email/{token}": {"token": "$confirmation_token"},
    "GET /unsubscribe/{token}": {"token": "$unsubscribe_token"},
    "POST /unsubscribe/{token}": {"token": "$unsubscribe_token"},
    "GET /static/{version}/{file_path}": {"version": "1", "file_path": "base.css"},
}

HEADERS = {
    "GET /support/inbox": {"Cookie": "$agent_cookie"},
    "GET /support/inbox/{conversation_id}": {"Cookie": "$agent_cookie"},
    "POST /support/inbox/sign-in": {"Origin": ORIGIN},
    "POST /support/inbox/sign-out": {"Origin": ORIGIN, "Cookie": "$agent_cookie"},
}
