"""The location of the data files that ship in the package."""

from pathlib import Path

PACKAGE_DATA_DIRECTORY = Path(__file__).parent / "data"
