"""The support chat and the agent inbox."""
