from typing import Protocol


class PaymentPage(Protocol):
    def build_path(self, token: str) -> str:
        """Return the path, on this server, of the page that takes payment for `token`."""


class BankTransferPaymentPage:
    def build_path(self, token: str) -> str:
        return f"/pay/{token}"
