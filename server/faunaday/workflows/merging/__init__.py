"""Merges a duplicate client or animal into the one that is kept."""
