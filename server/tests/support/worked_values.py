"""The worked values that the app's tests read too."""

import json
from pathlib import Path

WORKED_VALUES = json.loads((Path(__file__).parents[3] / "fixtures" / "worked-values.json").read_text())
