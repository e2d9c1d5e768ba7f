"""Boxes, stays, the stay diary and the register."""
