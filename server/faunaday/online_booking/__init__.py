"""The public booking pages and booking requests."""
