"""Appointments, treatment types and time off."""
