"""The text processing steps around the model. `src/services/pipeline/` has the same steps in JavaScript."""
