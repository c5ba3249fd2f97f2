import pytest
from django.core.management import CommandError, call_command

from haulyard.locations.models import Locality
from haulyard.locations.selectors import find_locality

pytestmark = pytest.mark.django_db


@pytest.fixture
def postal_file(tmp_path):
    rows = [
        ["NZ", "4122", "HASTINGS", "Hawke's Bay", "F2", "", "", "", "", "-38", "175", "1"],
        [
            "NZ",
            "4412",
            "Highbury",
            "Manawatu-Wanganui",
            "F3",
            "",
            "",
            "",
            "",
            "-40.3",
            "175.6",
            "4",
        ],
    ]
    path = tmp_path / "NZ.txt"
    path.write_text("".join("\t".join(row) + "\n" for row in rows))
    return path


def test_refresh_replaces_only_countries_in_file(postal_file):
    australian_count = Locality.objects.filter(country="AU").count()

    call_command("refresh_localities", postal_file)

    assert find_locality("NZ", postcode="6011") is None
    assert Locality.objects.filter(country="AU").count() == australian_count


def test_refresh_moves_estimated_row_to_its_town(postal_file):
    call_command("refresh_localities", postal_file)

    locality = find_locality("NZ", postcode="4122", name="Hastings")
    assert (locality.lat, locality.lng) == pytest.approx((-39.64, 176.85), abs=0.02)


def test_refresh_adds_town_that_postal_file_lacks(postal_file):
    call_command("refresh_localities", postal_file)

    assert find_locality("NZ", name="Palmerston North").postcode == "4412"


def test_malformed_file_names_its_line_and_changes_nothing(postal_file):
    postal_file.write_text(postal_file.read_text() + "NZ,6011,Wellington\n")

    with pytest.raises(CommandError, match=r"NZ\.txt:3 must have 12 columns, got 1"):
        call_command("refresh_localities", postal_file)

    assert find_locality("NZ", postcode="6011") is not None
