"""Deletes an account and each organisation that has no other member."""
