"""Suspends an account, on the operator's command."""
