from dev.mailbox import InMemoryMailer
from teamwright.services import Services


def create_dev_services() -> Services:
    return Services(mailer=InMemoryMailer())
