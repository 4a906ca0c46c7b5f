"""Prints the OpenAPI document: `python -m kadran.openapi > openapi.json`."""

import json

from fastapi import APIRouter

from kadran.app import create_api
from kadran.records.collections import RecordDataByCollection

if __name__ == "__main__":
    api = create_api()
    schema_router = APIRouter()

    @schema_router.get("/records")
    def get_record_schemas() -> RecordDataByCollection:
        raise NotImplementedError

    api.include_router(schema_router)
    document = api.openapi()
    del document["paths"]["/records"]
    print(json.dumps(document, indent=2, ensure_ascii=False))
