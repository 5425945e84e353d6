"""Prefix search over a `tsvector` column.

The terms are extracted here because PostgreSQL's parser reduces `C++` and `C#` to `c`, and does
not split scripts that are written without spaces.
"""

import re
import unicodedata
from collections.abc import Iterable
from typing import Annotated

from sqlalchemy import BindParameter, ColumnElement, SQLColumnExpression, cast
from sqlalchemy.dialects.postgresql import TSQUERY, TSVECTOR
from sqlalchemy.orm import mapped_column

from teamwright.text import normalize_key

# PostgreSQL rejects a term of more than 2,046 bytes.
MAX_TERM_LENGTH = 100

# Thai, Lao, Tibetan, Myanmar, Khmer, kana and Han.
UNSPACED_SCRIPTS = (
    "\u0e00-\u109f\u1780-\u17ff\u3005-\u3007\u3041-\u30fa\u30fc-\u30ff"
    "\u3400-\u9fff\U00020000-\U0003ffff"
)
# `\w` excludes combining marks, which are part of the word in scripts such as Devanagari.
COMBINING_MARKS = "".join(
    filter(lambda character: unicodedata.category(character)[0] == "M", map(chr, range(0x2000)))
)
LETTER = rf"[^\W_{UNSPACED_SCRIPTS}]"
WORD = re.compile(rf"\.?(?:{LETTER}[{COMBINING_MARKS}]*)+[+#%]*")
UNSPACED_RUN = re.compile(f"[{UNSPACED_SCRIPTS}]+")
SYMBOL = re.compile(r"[^\w\s]|_")

# Declare a GIN index on the column: `Index(None, "search_vector", postgresql_using="gin")`.
SearchVector = Annotated[str, mapped_column(TSVECTOR, deferred=True)]


def split_bigrams(run: str) -> list[str]:
    """Return the two characters from each index of `run`. The last item has only one."""
    return [run[index : index + 2] for index in range(len(run))]


def extract_document_terms(text: str) -> set[str]:
    key = normalize_key(text)
    words = WORD.findall(key)
    return {
        *words,
        # "Node.js" is also found by "js".
        *(word.removeprefix(".") for word in words),
        *(bigram for run in UNSPACED_RUN.findall(key) for bigram in split_bigrams(run)),
        *SYMBOL.findall(key),
    }


def extract_query_terms(query: str) -> list[str]:
    """Return the words of `query`, or its symbols if it has no word."""
    key = normalize_key(query)
    terms = WORD.findall(key)
    for run in UNSPACED_RUN.findall(key):
        terms += split_bigrams(run)[:-1] or [run]
    return terms or SYMBOL.findall(key)


def quote_term(term: str) -> str:
    escaped_term = term[:MAX_TERM_LENGTH].replace("\\", "\\\\").replace("'", "''")
    return f"'{escaped_term}'"


def build_search_vector(texts: Iterable[str]) -> str:
    """Return the value of a `SearchVector` column for a document that consists of `texts`."""
    return " ".join(map(quote_term, extract_document_terms(" ".join(texts))))


def build_search_query(query: str) -> str:
    """Return a `tsquery` that requires each term as a prefix. It is empty for a blank `query`."""
    return " & ".join(f"{quote_term(term)}:*" for term in extract_query_terms(query))


def match_search_query(
    column: SQLColumnExpression[str], search_query: str | BindParameter[str]
) -> ColumnElement[bool]:
    """`search_query` is a non-empty result of `build_search_query`."""
    return column.bool_op("@@")(cast(search_query, TSQUERY))
