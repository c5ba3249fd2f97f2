from django.db import migrations

COLUMNS = "category, subcategory, make_key, condition, country, region"

# OLD is null in an insert, and NEW in a delete.
CREATE_FUNCTION = f"""
    CREATE FUNCTION count_listing_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        IF OLD.status = 'active' THEN
            INSERT INTO search_listingcount ({COLUMNS}, count) VALUES
            (OLD.category, OLD.subcategory, OLD.make_key, OLD.condition, OLD.country, OLD.region, -1);
        END IF;
        IF NEW.status = 'active' THEN
            INSERT INTO search_listingcount ({COLUMNS}, count) VALUES
            (NEW.category, NEW.subcategory, NEW.make_key, NEW.condition, NEW.country, NEW.region, 1);
        END IF;
        RETURN NULL;
    END
    $$
"""  # noqa: S608 (only a constant is interpolated)

CREATE_TRIGGER = f"""
    CREATE TRIGGER count_listing_change
    AFTER INSERT OR DELETE OR UPDATE OF status, {COLUMNS} ON listings_listing
    FOR EACH ROW EXECUTE FUNCTION count_listing_change()
"""

# CREATE TRIGGER blocks writes until the migration commits, so no change is missed or counted twice.
COUNT_EXISTING_LISTINGS = f"""
    INSERT INTO search_listingcount ({COLUMNS}, count)
    SELECT {COLUMNS}, COUNT(*) FROM listings_listing WHERE status = 'active' GROUP BY {COLUMNS}
"""  # noqa: S608 (only a constant is interpolated)


class Migration(migrations.Migration):
    dependencies = [
        ("listings", "0006_remove_part_facets_index"),
        ("search", "0001_listing_counts"),
    ]

    operations = [
        migrations.RunSQL([CREATE_FUNCTION], "DROP FUNCTION count_listing_change"),
        migrations.RunSQL(CREATE_TRIGGER, "DROP TRIGGER count_listing_change ON listings_listing"),
        migrations.RunSQL(COUNT_EXISTING_LISTINGS, "DELETE FROM search_listingcount"),
    ]
