from pydantic import Field

from hoistwise.modules.billing.verifiers import Store
from hoistwise.schemas import ApiModel

# Apple's signed transaction carries three certificates and is about 5,000 characters long.
PURCHASE_TOKEN_LENGTH = 20_000


class PurchaseRequest(ApiModel):
    store: Store
    purchase_token: str = Field(min_length=1, max_length=PURCHASE_TOKEN_LENGTH)


class AppleNotification(ApiModel):
    signed_payload: str


class PubSubMessage(ApiModel):
    data: str


class GoogleNotification(ApiModel):
    message: PubSubMessage
