import pytest

from dev.database import delete_all_rows, prepare_database
from dev.services import create_dev_services
from dev.settings import create_dev_settings, get_database_url
from teamwright.main import create_app
from tests.support.clients import create_client
from tests.support.members import MemberFactory


@pytest.fixture(scope="session")
async def app():
    database_url = get_database_url("test")
    await prepare_database(database_url, drop_existing=True)
    settings = create_dev_settings(database_url=database_url, redis_url=None)
    app = create_app(settings, create_dev_services())
    yield app
    await app.state.context.engine.dispose()


@pytest.fixture
async def context(app):
    """The app's context, on an empty database. Requests commit, so concurrent ones contend."""
    context = app.state.context
    await delete_all_rows(context.engine)
    context.services.mailer.mails.clear()
    return context


@pytest.fixture
def client(app, context):
    """An HTTP client without a session."""
    return create_client(app)


@pytest.fixture
def create_member(app, context):
    return MemberFactory(app).create_member
