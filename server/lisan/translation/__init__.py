"""The translation routes and the text pipeline around the models."""
