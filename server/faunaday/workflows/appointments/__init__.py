"""Updates an appointment and the records of other domains that depend on it."""
