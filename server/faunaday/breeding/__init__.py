"""Litters, their buyers and the litter register."""
