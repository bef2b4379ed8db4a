import pytest

from lobbylark.settings import require_postgresql_url


@pytest.mark.parametrize(
    "url", ["postgresql://user:p%40ss@db:5432/app", "postgres://db/app", "postgresql:///app"]
)
def test_postgresql_url_is_accepted_unchanged(url):
    assert require_postgresql_url(url) == url


@pytest.mark.parametrize("url", ["app", "mysql://db/app", "postgresql://db:port/app"])
def test_other_database_url_is_refused(url):
    with pytest.raises(ValueError, match="expected postgresql://"):
        require_postgresql_url(url)
