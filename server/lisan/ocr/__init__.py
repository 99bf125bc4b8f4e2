"""Text recognition in images."""
