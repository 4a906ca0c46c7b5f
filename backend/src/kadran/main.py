"""Production entry point: `uvicorn kadran.main:app`."""

from kadran.app import create_app
from kadran.services import create_services
from kadran.settings import ProductionSettings, ServiceSettings
from kadran.sources.settings import SourceSettings

app = create_app(ProductionSettings(), create_services(ServiceSettings()), SourceSettings())
