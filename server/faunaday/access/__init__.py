"""The request context and the permission checks."""
