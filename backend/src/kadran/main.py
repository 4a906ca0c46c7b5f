"""Production entry point: `uvicorn kadran.main:app`."""

from kadran.app import create_app
from kadran.settings import Settings

app = create_app(Settings())
