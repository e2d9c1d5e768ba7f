"""Scheduled mail to an organisation's clients."""
