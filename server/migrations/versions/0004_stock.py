"""Stock lists, the triggers that keep their copied columns current, and import mappings."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

GET_STOCKIST_CITY_ID = """
CREATE FUNCTION get_stockist_city_id(firm_type text, verification text, city_id uuid) RETURNS uuid
LANGUAGE sql IMMUTABLE
RETURN CASE
    WHEN verification = 'verified' AND firm_type IN ('wholesaler', 'distributor') THEN city_id
END
"""

REFRESH_STOCKED_COMPANIES = """
CREATE FUNCTION refresh_stocked_companies(target_firm_id uuid, company_ids uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM stocked_companies WHERE firm_id = target_firm_id AND company_id = ANY (company_ids);

    INSERT INTO stocked_companies (firm_id, company_id, city_id, listed_at)
    SELECT newest_listing.*
    FROM unnest(company_ids) AS company (id), LATERAL (
        SELECT firm_id, company_id, city_id, listed_at
        FROM stock_listings
        WHERE firm_id = target_firm_id AND company_id = company.id
        ORDER BY listed_at DESC
        LIMIT 1
    ) AS newest_listing;
END
$$
"""

COPY_FIRM_CITY = """
CREATE FUNCTION copy_firm_city_to_stock() RETURNS trigger LANGUAGE plpgsql AS $$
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

CREATE TRIGGER copy_firm_city_to_stock AFTER UPDATE OF city_id, type, verification ON firms
FOR EACH ROW EXECUTE FUNCTION copy_firm_city_to_stock()
"""

COPY_MEDICINE_COLUMNS = """
CREATE FUNCTION copy_medicine_to_stock() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- Every writer of a firm's stock rows holds this lock.
    PERFORM FROM firms
    WHERE id IN (SELECT firm_id FROM stock_listings WHERE medicine_id = NEW.id)
    ORDER BY id FOR NO KEY UPDATE;

    UPDATE stock_listings SET medicine_name = NEW.name_lower, company_id = NEW.company_id
    WHERE medicine_id = NEW.id;

    IF NEW.company_id <> OLD.company_id THEN
        PERFORM refresh_stocked_companies(firm_id, ARRAY[OLD.company_id, NEW.company_id])
        FROM stock_listings WHERE medicine_id = NEW.id;
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER copy_medicine_to_stock AFTER UPDATE ON medicines
FOR EACH ROW WHEN (NEW.name_lower <> OLD.name_lower OR NEW.company_id <> OLD.company_id)
EXECUTE FUNCTION copy_medicine_to_stock()
"""


def upgrade() -> None:
    op.create_table(
        "stock_lists",
        sa.Column("firm_id", sa.Uuid(), sa.ForeignKey("firms.id", ondelete="CASCADE")),
        sa.Column("city_id", sa.Uuid(), index=True),
        sa.Column("listing_count", sa.Integer(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True)),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("firm_id"),
    )
    op.create_table(
        "stock_listings",
        sa.Column("firm_id", sa.Uuid(), sa.ForeignKey("stock_lists.firm_id", ondelete="CASCADE")),
        sa.Column("medicine_id", sa.Uuid(), sa.ForeignKey("medicines.id")),
        sa.Column("city_id", sa.Uuid()),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("medicine_name", sa.Text(collation="C"), nullable=False),
        sa.Column("listed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("firm_id", "medicine_id"),
        sa.Index(None, "medicine_id", "city_id", postgresql_include=["firm_id", "listed_at"]),
        sa.Index(None, "firm_id", "medicine_name", "medicine_id", postgresql_include=["listed_at"]),
        sa.Index(None, "firm_id", "company_id", "listed_at"),
    )
    op.create_table(
        "stocked_companies",
        sa.Column("firm_id", sa.Uuid(), sa.ForeignKey("stock_lists.firm_id", ondelete="CASCADE")),
        sa.Column("company_id", sa.Uuid()),
        sa.Column("city_id", sa.Uuid()),
        sa.Column("listed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("firm_id", "company_id"),
        sa.Index(None, "company_id", "city_id", postgresql_include=["firm_id", "listed_at"]),
    )
    op.create_table(
        "import_mappings",
        sa.Column("firm_id", sa.Uuid(), sa.ForeignKey("firms.id", ondelete="CASCADE")),
        sa.Column("text_key", sa.Text(collation="C")),
        sa.Column(
            "medicine_id", sa.Uuid(), sa.ForeignKey("medicines.id"), nullable=False, index=True
        ),
        sa.PrimaryKeyConstraint("firm_id", "text_key"),
    )
    op.execute(GET_STOCKIST_CITY_ID)
    op.execute(REFRESH_STOCKED_COMPANIES)
    op.execute(COPY_FIRM_CITY)
    op.execute(COPY_MEDICINE_COLUMNS)


def downgrade() -> None:
    op.execute(
        "DROP FUNCTION copy_medicine_to_stock, copy_firm_city_to_stock,"
        " refresh_stocked_companies, get_stockist_city_id CASCADE"
    )
    for table_name in ("import_mappings", "stocked_companies", "stock_listings", "stock_lists"):
        op.drop_table(table_name)
