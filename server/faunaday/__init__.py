"""The Faunaday server. tests/test_layering.py lists the permitted import direction."""
