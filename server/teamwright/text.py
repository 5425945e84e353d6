import re
import unicodedata

# Combining accents after a Latin letter. Marks in other scripts change the word, so they stay.
LATIN_ACCENTS = re.compile(r"(?<=[a-z])[\u0300-\u036f]+")
# Latin letters and punctuation that Unicode does not decompose.
ASCII_EQUIVALENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "ı": "i", "æ": "ae", "œ": "oe", "’": "'", "‘": "'"}
)


def normalize_key(text: str) -> str:
    """Return the form in which tags, cities and search terms are compared."""
    folded = unicodedata.normalize("NFKD", text).casefold().translate(ASCII_EQUIVALENTS)
    return " ".join(unicodedata.normalize("NFC", LATIN_ACCENTS.sub("", folded)).split())
