class DeliveryError(Exception):
    """A push, SMS or e-mail was not handed over. A later attempt can succeed."""
