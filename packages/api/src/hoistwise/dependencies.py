"""Request dependencies that every module uses."""

from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import APIKeyHeader

from hoistwise.config import Settings
from hoistwise.errors import InvalidRequestError

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64
UNKNOWN_ADDRESS = "unknown"

# As a security scheme, the header is not a parameter that every generated client call must pass.
installation_header = APIKeyHeader(
    name="X-Installation-Id", scheme_name="InstallationId", auto_error=False
)


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_installation_id(value: Annotated[str | None, Depends(installation_header)]) -> UUID:
    try:
        return UUID(value or "")
    except ValueError as error:
        raise InvalidRequestError("The X-Installation-Id header must be a UUID.") from error


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the address that rate limits count against.

    uvicorn applies X-Forwarded-For, and only for the proxies in FORWARDED_ALLOW_IPS. An IPv6
    client controls a whole /64 network, so that network counts as one address.
    """
    try:
        address = ip_address(connection.client.host if connection.client else "")
    except ValueError:
        return UNKNOWN_ADDRESS
    if isinstance(address, IPv6Address):
        network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return str(address)


AppSettings = Annotated[Settings, Depends(get_settings)]
InstallationId = Annotated[UUID, Depends(get_installation_id)]
ClientAddress = Annotated[str, Depends(get_client_address)]
