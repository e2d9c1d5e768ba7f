"""Every table, one module per record. Any domain may query any model."""
