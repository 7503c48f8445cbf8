import pytest
from markupsafe import escape


@pytest.mark.parametrize("name", ["privacy", "terms", "delete-data"])
async def test_page_shows_the_same_text_as_the_app(name, client):
    document = (await client.get(f"/legal-documents/{name}")).json()

    page = await client.get(f"/legal/{name}")

    assert page.headers["content-type"].startswith("text/html")
    assert f"<h1>{document['title']}</h1>" in page.text
    for section in document["sections"]:
        assert all(escape(paragraph) in page.text for paragraph in section["paragraphs"])


async def test_deletion_page_gives_the_support_address(client, settings):
    page = await client.get("/legal/delete-data")

    assert f'href="mailto:{settings.support_email}"' in page.text
