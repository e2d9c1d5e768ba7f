"""Clients, animals, health records, weight entries and media."""
