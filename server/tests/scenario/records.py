"""The records of one organisation. Each id is named after the parameters that refer to it."""

from tests.requests import fetch_changes
from tests.scenario.requests import build_request, send_request


def create_records(owner, values):
    """Create the records from the valid requests, and add their ids to values."""

    def create_record(path, **fields):
        request = build_request(f"POST {path}", values)
        request["form" if "form" in request else "json"].update(fields)
        return send_request(owner, request).raise_for_status().json()["id"]

    def create_text_conflict(path, field_name):
        for text in ("Insulin at 18:00", "Insulin at 19:00"):
            body = {field_name: text, "baseValues": {field_name: ""}}
            owner.patch(path.format(**values), json=body).raise_for_status()
        conflicts = fetch_changes(owner)["textConflicts"]
        return max(conflicts, key=lambda conflict: conflict["syncVersion"])["id"]

    values["unused_location_id"] = create_record("/locations")
    values["treatment_type_id"] = create_record("/treatment-types")
    values["client_id"] = create_record("/clients")
    values["other_client_id"] = create_record("/clients")
    values["deleted_client_id"] = create_record("/clients")
    owner.delete(f"/clients/{values['deleted_client_id']}").raise_for_status()
    values["conflict_id"] = create_text_conflict("/clients/{client_id}", "notes")
    values["animal_id"] = create_record("/animals")
    values["appointment_id"] = create_record("/appointments", start="2027-05-04T08:00:00Z")
    values["time_off_id"] = create_record("/time-off")
    values["media_id"] = values["profile_media_id"] = create_record("/media")
    values["health_record_id"] = create_record("/health-records")
    values["weight_entry_id"] = create_record("/weight-entries")

    values["dam_id"] = create_record("/animals", sex="f")
    values["sire_id"] = create_record("/animals", sex="m")
    values["litter_id"] = create_record("/litters", damId=values["animal_id"])
    values["litter_conflict_id"] = create_text_conflict("/litters/{litter_id}", "notes")
    values["litter_buyer_id"] = create_record("/litter-buyers")
    puppy_id = create_record("/animals", clientId=None, litterId=values["litter_id"])

    values["box_id"] = create_record("/boxes", capacity=2)
    values["stay_id"] = create_record(
        "/stays", plannedIn="2027-05-04T12:00:00Z", plannedOut="2027-05-06T08:00:00Z"
    )
    values["checked_in_stay_id"] = create_record("/stays", animalId=puppy_id)
    owner.post(f"/stays/{values['checked_in_stay_id']}/check-in").raise_for_status()
    values["replaces_stay_id"] = create_record("/stays")
    owner.post(f"/stays/{values['replaces_stay_id']}/cancel").raise_for_status()
    values["entry_id"] = create_record("/diary-entries")
    values["stay_media_id"] = create_record("/media", stayId=values["stay_id"])
    values["stay_conflict_id"] = create_text_conflict("/stays/{stay_id}", "careNotes")

    report_id = create_record("/visit-reports")
    values["report_id"] = values["visit_report_id"] = values["follow_up_of_id"] = report_id
    values["report_media_id"] = create_record("/media", visitReportId=report_id)
    values["report_conflict_id"] = create_text_conflict("/visit-reports/{report_id}", "therapy")
    values["medicine_id"] = create_record("/medicines")
    values["template_id"] = create_record("/report-templates")
    values["plan_id"] = create_record("/treatment-plans")
    values["session_id"] = create_record("/sessions")

    values["charge_id"] = create_record("/charges")
    values["payment_id"] = create_record("/payments")

    import_response = owner.post("/imports", files={"file": ("old.csv", b"Owner,Dog\nBo Lund,Oak")})
    values["import_id"] = import_response.raise_for_status().json()["importId"]

    booking_form = build_request("POST /book/{slug}/details", values)
    booking_form["form"]["start"] = "2027-05-04T12:00:00Z"
    send_request(owner, booking_form)
    values["request_id"] = fetch_changes(owner)["bookingRequests"][0]["id"]

    stay_form = build_request("POST /book/{slug}/stay", values)
    stay_form["form"]["email"] = "imogen@example.com"
    send_request(owner, stay_form)
    values["stay_request_id"] = fetch_changes(owner)["bookingRequests"][-1]["id"]
