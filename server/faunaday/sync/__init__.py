"""The change feed, its notifications, history and text conflicts."""
