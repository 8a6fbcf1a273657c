"""Imports every package's models, so that `metadata` is complete."""

import importlib
from pathlib import Path

from landside.database import Base

for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
    importlib.import_module(f"landside.{models_path.parent.name}.models")

metadata = Base.metadata
