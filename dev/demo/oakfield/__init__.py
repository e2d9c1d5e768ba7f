"""Oakfield Pets: a salon and a 30-box kennel at full size."""
