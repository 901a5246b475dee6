import json
import subprocess
from pathlib import Path

SCRIPT_PATH = Path(__file__).with_name("validate_glb.mjs")


def validate_glb_files(directory):
    """Return the report of Khronos's validator on every file in `directory`."""
    return json.loads(subprocess.check_output(["node", SCRIPT_PATH, directory]))
