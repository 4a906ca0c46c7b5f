"""Production entry point: `uvicorn kadran.main:app`."""

from kadran.app import create_app
from kadran.services import create_services
from kadran.settings import ServiceSettings, Settings
from kadran.sources.settings import SourceSettings

app = create_app(Settings(), create_services(ServiceSettings()), SourceSettings())
