from teamwright.schemas import Schema


class ExportLink(Schema):
    # A path relative to the API's address. It needs no token and lasts five minutes.
    url: str


class SupportContact(Schema):
    email: str
