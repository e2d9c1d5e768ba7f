"""Visit reports and treatment plans."""
