from haulyard.settings.environment import env

# The dotted path of a haulyard.orders.gateways.PaymentGateway subclass.
PAYMENT_GATEWAY: str = env.str(
    "PAYMENT_GATEWAY", default="haulyard.orders.bank_transfer.BankTransferGateway"
)

# The operator's account for each currency, as the checkout page shows it.
BANK_ACCOUNTS: dict[str, dict[str, str]] = {}
if aud_account_number := env.str("BANK_AUD_ACCOUNT_NUMBER", default=""):
    BANK_ACCOUNTS["AUD"] = {
        "name": env.str("BANK_AUD_ACCOUNT_NAME"),
        "bsb": env.str("BANK_AUD_BSB"),
        "number": aud_account_number,
    }
if nzd_account_number := env.str("BANK_NZD_ACCOUNT_NUMBER", default=""):
    BANK_ACCOUNTS["NZD"] = {"name": env.str("BANK_NZD_ACCOUNT_NAME"), "number": nzd_account_number}

# Ecommerce is offered only in these currencies, so an empty list turns it off.
PAYMENT_CURRENCIES: list[str] = env.list("PAYMENT_CURRENCIES", default=list(BANK_ACCOUNTS))
