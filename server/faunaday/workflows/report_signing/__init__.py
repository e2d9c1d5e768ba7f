"""Signs a visit report and completes its appointment."""
