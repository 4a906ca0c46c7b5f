"""Prints the OpenAPI document: `python -m kadran.openapi > openapi.json`."""

import json

from kadran.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False))
