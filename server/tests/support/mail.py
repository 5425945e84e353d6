import re

from teamwright.mail.outbox import deliver_due_mail


async def read_mail(context, to):
    """Deliver the outbox and return the mail for `to`, newest first."""
    await deliver_due_mail(context)
    return context.services.mailer.list_mail(to)


async def read_code(context, to):
    latest_mail = (await read_mail(context, to))[0]
    return re.search(r"\d{6}", latest_mail.text).group()
