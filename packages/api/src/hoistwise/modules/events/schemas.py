from uuid import UUID

from hoistwise.schemas import ApiModel


class SubscribeMessage(ApiModel):
    """The client's only message. It carries the token, because proxies log URLs."""

    token: str
    installation_id: UUID | None = None
