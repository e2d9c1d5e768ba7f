"""Shared by synced endpoints: contexts, lookup, paging, merging, idempotency, serialising."""
