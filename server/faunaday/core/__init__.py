"""Database access, errors, middleware and base types. No domain logic."""
