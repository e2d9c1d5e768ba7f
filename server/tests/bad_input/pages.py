"""The routes for browsers, which the OpenAPI file omits."""

PAGE_OPERATIONS = [
    "GET /book/{slug}",
    "GET /book/{slug}/times",
    "GET /book/{slug}/details",
    "POST /book/{slug}/details",
    "GET /bookings/{token}",
    "GET /bookings/{token}/appointment.ics",
    "GET /bookings/{token}/cancel",
    "POST /bookings/{token}/cancel",
    "GET /unsubscribe/{token}",
    "POST /unsubscribe/{token}",
    "GET /privacy",
    "GET /confirm-email/{token}",
    "POST /confirm-email/{token}",
    "GET /support",
    "GET /support/inbox",
    "GET /support/inbox/sign-in",
    "POST /support/inbox/sign-in",
    "POST /support/inbox/sign-out",
    "GET /support/inbox/{conversation_id}",
    "GET /static/{version}/{file_path}",
]
