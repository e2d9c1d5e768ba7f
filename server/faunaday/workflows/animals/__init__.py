"""Updates an animal, and moves its upcoming bookings with it to another client."""
