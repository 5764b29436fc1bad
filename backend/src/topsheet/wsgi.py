"""The production entry of the API and of the `flask` command."""

import os

from topsheet.app import create_app
from topsheet.config import load_config

app = create_app(load_config(os.environ))
