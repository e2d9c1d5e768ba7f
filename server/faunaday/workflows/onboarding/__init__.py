"""Creates an organisation with its first location and starter data."""
