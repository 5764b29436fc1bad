import re

import pytest

from topsheet.locales import TEXTS_BY_LANGUAGE
from topsheet.models import Language


@pytest.mark.parametrize(
    ("language", "expected_heading"),
    [("en", "What is stored"), ("it", "Cosa viene conservato"), ("es", "Qué se guarda")],
)
def test_page_is_in_the_requested_language(anonymous, language, expected_heading):
    assert expected_heading in anonymous.request("GET", f"/privacy?language={language}").text


@pytest.mark.parametrize(("header", "expected"), [("it-IT,it;q=0.9", "it"), ("de", "en")])
def test_page_follows_the_browser_without_a_language(anonymous, header, expected):
    response = anonymous.request("GET", "/privacy", headers={"Accept-Language": header})

    assert f'<html lang="{expected}">' in response.text


@pytest.mark.parametrize("language", Language)
def test_page_links_to_the_operator_and_to_no_other_host(anonymous, config, language):
    page = anonymous.request("GET", f"/privacy?language={language}").text

    addresses = re.findall(r'(?:href|src)="([^?].*?)"', page)
    assert addresses == [f"mailto:{config.contact_email}"]


@pytest.mark.parametrize("language", Language)
def test_every_language_has_every_server_text(language):
    assert TEXTS_BY_LANGUAGE[language].keys() == TEXTS_BY_LANGUAGE[Language.ENGLISH].keys()
