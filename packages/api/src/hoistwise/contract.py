"""Prints `{openapi, limits}` as JSON, for `npm run generate:api`. Needs no settings."""

import json
import sys

from hoistwise import limits
from hoistwise.application import create_unconfigured_app


def build_contract() -> dict[str, object]:
    return {
        "openapi": create_unconfigured_app().openapi(),
        "limits": {name: value for name, value in vars(limits).items() if name.isupper()},
    }


if __name__ == "__main__":
    json.dump(build_contract(), sys.stdout)
