"""Accounts, sign-in, organisations, locations, memberships and invites."""
