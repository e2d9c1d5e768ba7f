"""Litters."""
