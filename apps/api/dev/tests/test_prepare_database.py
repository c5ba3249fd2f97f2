import pytest
from django.core.management import CommandError, call_command


@pytest.fixture
def dropped_database_names(monkeypatch):
    names = []
    monkeypatch.setattr("dev.management.commands.prepare_database.drop_database", names.append)
    return names


def test_reset_drops_nothing_when_photo_directory_is_missing(dropped_database_names, tmp_path):
    with pytest.raises(CommandError, match="is not a directory"):
        call_command("prepare_database", "--reset", f"--photo-directory={tmp_path / 'missing'}")

    assert dropped_database_names == []
