"""Moves a firm's verification from each of its listings to its stock list."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

REPLACE_FUNCTIONS = """
DROP FUNCTION get_stockist_city_id;

CREATE FUNCTION get_stockist_city_id(firm_type text, city_id uuid) RETURNS uuid
LANGUAGE sql IMMUTABLE
RETURN CASE WHEN firm_type IN ('wholesaler', 'distributor') THEN city_id END;

CREATE OR REPLACE FUNCTION copy_firm_city_to_stock() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    stockist_city_id uuid := get_stockist_city_id(NEW.type, NEW.city_id);
BEGIN
    UPDATE stock_lists SET city_id = stockist_city_id
    WHERE firm_id = NEW.id AND city_id IS DISTINCT FROM stockist_city_id;
    IF FOUND THEN
        UPDATE stock_listings SET city_id = stockist_city_id WHERE firm_id = NEW.id;
        UPDATE stocked_companies SET city_id = stockist_city_id WHERE firm_id = NEW.id;
    END IF;
    RETURN NULL;
END
$$;

CREATE OR REPLACE TRIGGER copy_firm_city_to_stock AFTER UPDATE OF city_id, type ON firms
FOR EACH ROW EXECUTE FUNCTION copy_firm_city_to_stock();

CREATE FUNCTION copy_firm_verification_to_stock() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE stock_lists SET is_firm_verified = (NEW.verification = 'verified')
    WHERE firm_id = NEW.id;
    RETURN NULL;
END
$$;

CREATE TRIGGER copy_firm_verification_to_stock AFTER UPDATE OF verification ON firms
FOR EACH ROW EXECUTE FUNCTION copy_firm_verification_to_stock()
"""

RESTORE_FUNCTIONS = """
DROP FUNCTION get_stockist_city_id, copy_firm_verification_to_stock CASCADE;

CREATE FUNCTION get_stockist_city_id(firm_type text, verification text, city_id uuid) RETURNS uuid
LANGUAGE sql IMMUTABLE
RETURN CASE
    WHEN verification = 'verified' AND firm_type IN ('wholesaler', 'distributor') THEN city_id
END;

CREATE OR REPLACE FUNCTION copy_firm_city_to_stock() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    stockist_city_id uuid := get_stockist_city_id(NEW.type, NEW.verification, NEW.city_id);
BEGIN
    UPDATE stock_lists SET city_id = stockist_city_id
    WHERE firm_id = NEW.id AND city_id IS DISTINCT FROM stockist_city_id;
    IF FOUND THEN
        UPDATE stock_listings SET city_id = stockist_city_id WHERE firm_id = NEW.id;
        UPDATE stocked_companies SET city_id = stockist_city_id WHERE firm_id = NEW.id;
    END IF;
    RETURN NULL;
END
$$;

CREATE OR REPLACE TRIGGER copy_firm_city_to_stock
AFTER UPDATE OF city_id, type, verification ON firms
FOR EACH ROW EXECUTE FUNCTION copy_firm_city_to_stock()
"""

# Assigning the columns their own values runs the triggers, which rewrite the copies.
REFRESH_COPIED_COLUMNS = """
UPDATE firms SET city_id = city_id, verification = verification
WHERE id IN (SELECT firm_id FROM stock_lists)
"""


def upgrade() -> None:
    op.add_column("stock_lists", sa.Column("is_firm_verified", sa.Boolean()))
    op.execute(REPLACE_FUNCTIONS)
    op.execute(REFRESH_COPIED_COLUMNS)
    op.alter_column("stock_lists", "is_firm_verified", nullable=False)


def downgrade() -> None:
    op.execute(RESTORE_FUNCTIONS)
    op.drop_column("stock_lists", "is_firm_verified")
    op.execute(REFRESH_COPIED_COLUMNS)
