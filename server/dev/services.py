from dev.mailbox import InMemoryMailer
from dev.receipts import AcceptingVerifier
from teamwright.services import Services
from teamwright.stores import Store


def create_dev_services() -> Services:
    return Services(
        mailer=InMemoryMailer(), receipt_verifiers=dict.fromkeys(Store, AcceptingVerifier())
    )
