import pytest

from sahra.core.pubsub import Publication, publish


@pytest.fixture
async def guest_socket(open_socket, guest_headers):
    return await open_socket(guest_headers["Authorization"])


@pytest.fixture
async def manager_socket(open_socket, manager):
    return await open_socket(manager.headers["Authorization"])


@pytest.fixture
def publish_frame(session):
    async def publish_and_commit(*rooms, **frame):
        await publish(session, Publication(rooms, frame))
        await session.commit()

    return publish_and_commit
