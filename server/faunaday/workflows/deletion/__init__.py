"""Deletes and restores clients and animals, cascading to their bookings."""
