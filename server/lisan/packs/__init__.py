"""Offline packs: reproducible archives of the models, their records and their routes."""
