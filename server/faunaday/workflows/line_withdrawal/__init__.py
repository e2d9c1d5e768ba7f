"""Removes a line that was signed by mistake from the animal's record, but not from its report."""
