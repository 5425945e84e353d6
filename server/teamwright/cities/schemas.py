from teamwright.fields import Latitude, Longitude
from teamwright.schemas import Schema


class Coordinates(Schema):
    lat: Latitude
    lng: Longitude


class CitySuggestion(Schema):
    name: str
    country: str
