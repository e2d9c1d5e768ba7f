"""Makes a database that was restored from a backup safe to serve."""
