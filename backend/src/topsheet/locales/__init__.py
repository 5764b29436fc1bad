"""The text that the server itself writes for users: mail and the history export."""

from topsheet.locales import en, es, it
from topsheet.models import Language

TEXTS_BY_LANGUAGE = {
    Language.ENGLISH: en.TEXTS,
    Language.ITALIAN: it.TEXTS,
    Language.SPANISH: es.TEXTS,
}


def translate_text(language: Language, key: str, **values: object) -> str:
    return TEXTS_BY_LANGUAGE[language][key].format(**values)
