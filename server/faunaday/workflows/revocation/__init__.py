"""Revokes a membership and reassigns its future appointments."""
