from pathlib import Path

import pytest

from sahra.plans.links import APP_IDENTIFIER, APP_SCHEME

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


async def test_landing_page_offers_to_open_the_plan_in_the_app(client, create_plan):
    plan = await create_plan()

    response = await client.get(f"/plan/{plan.share_token}")

    assert f'href="sahra://plan/{plan.share_token}">Open in Sahra' in response.text


async def test_landing_page_has_link_preview_tags(client, create_plan, settings):
    plan = await create_plan(title="Friday")

    page = (await client.get(f"/plan/{plan.share_token}")).text

    assert '<meta property="og:title" content="Friday" />' in page
    assert f'<meta property="og:image" content="{settings.public_url}/link-preview.png" />' in page


async def test_preview_image_is_served(client):
    assert (await client.get("/link-preview.png")).content.startswith(b"\x89PNG")


async def test_landing_page_names_no_member_and_no_listing(client, own_plan, guest):
    page = (await client.get(f"/plan/{own_plan.share_token}")).text

    assert guest.display_name not in page
    assert "Dune Frequency" not in page


async def test_title_stays_text_on_the_landing_page(client, create_plan):
    plan = await create_plan(title='"><b>Friday</b>')

    page = (await client.get(f"/plan/{plan.share_token}")).text

    assert "<b>" not in page
    assert "&#34;&gt;&lt;b&gt;Friday" in page


async def test_landing_page_of_a_closed_plan_hides_its_title(client, create_plan):
    plan = await create_plan(title="Friday", status="closed")

    page = (await client.get(f"/plan/{plan.share_token}")).text

    assert "Plan ended" in page
    assert "Friday" not in page


async def test_landing_page_of_an_unknown_token_reads_plan_ended(client):
    response = await client.get("/plan/unknown")

    assert (response.status_code, "Plan ended" in response.text) == (404, True)


async def test_apple_association_names_the_configured_team(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_team_id", "ABCDE12345")

    [details] = (await client.get(APPLE_PATH)).json()["applinks"]["details"]

    assert details == {"appIDs": ["ABCDE12345.com.sahra.app"], "components": [{"/": "/plan/*"}]}


async def test_android_association_names_the_configured_fingerprints(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "android_cert_fingerprints", ["AA:BB"])

    [statement] = (await client.get(ANDROID_PATH)).json()

    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:BB"]


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
async def test_association_file_is_absent_until_configured(client, settings, monkeypatch, path):
    monkeypatch.setattr(settings, "apple_team_id", None)
    monkeypatch.setattr(settings, "android_cert_fingerprints", [])

    assert (await client.get(path)).status_code == 404


def test_app_identifier_and_scheme_match_the_app_config():
    app_config = (Path(__file__).parents[3] / "app.config.js").read_text()

    assert f'"{APP_IDENTIFIER}"' in app_config
    assert f'scheme: "{APP_SCHEME}"' in app_config
