from hoistwise.errors import ApiError, ServiceUnavailableError


class InvalidPurchaseError(ApiError):
    status_code = 422
    code = "invalid_purchase"
    message = "purchaseToken is not a purchase of this app's subscription."


class StoreNotConfiguredError(ApiError):
    status_code = 422
    code = "store_not_configured"
    message = "The server has no credentials for this app store."


class InvalidNotificationError(ApiError):
    status_code = 401
    code = "invalid_notification"
    message = "The notification is not signed by the app store for this app."


class StoreUnavailableError(ServiceUnavailableError):
    code = "store_unavailable"
    message = "The app store did not return the status of the purchase."
