"""The response schema of every synced record, and the collection registry."""
