-- Rows as revision 0007 stores them. An ID is the MD5 hash of a name.
INSERT INTO cities (id, name, state, aliases) VALUES (md5('Pune')::uuid, 'Pune', 'Maharashtra', '{}');

INSERT INTO companies (id, name, name_lower) VALUES (md5('Tapti')::uuid, 'Tapti', 'tapti');

INSERT INTO medicines (id, company_id, name, name_lower, pack, pack_lower, form, form_label,
    form_key, strength, composition, composition_key, salt_names, mrp_paise, mrp_updated_at,
    active, rank)
SELECT md5(name)::uuid, md5('Tapti')::uuid, name, lower(name), 'vial', 'vial', 'injection', '',
    'injection', '50 mg', salt || ' 50 mg', lower(replace(salt, ' ', '')) || ':50mg', ARRAY[salt],
    5000, now(), true, 1
FROM (VALUES ('Amphovel', 'Amphotericin B'), ('Lipovel', 'Liposomal Amphotericin B'))
    AS medicine (name, salt);

CREATE TEMPORARY TABLE members (name, phone, type, verification) AS VALUES
    ('Verified', '+918000000001', 'wholesaler', 'verified'),
    ('Pending', '+918000000002', 'wholesaler', 'pending'),
    ('Retailer', '+918000000003', 'retailer', 'verified');

INSERT INTO users (id, phone, role, created_at)
SELECT md5(phone)::uuid, phone, 'member', now() FROM members;

INSERT INTO firms (id, owner_id, name, type, address, city_id, pin, licence_numbers, phone,
    verification, created_at, updated_at)
SELECT md5(name)::uuid, md5(phone)::uuid, name, type, '12 Market Lane', md5('Pune')::uuid,
    '411030', '{MH-PZ1-000001}', phone, verification, now(), now()
FROM members;

INSERT INTO stock_lists (firm_id, city_id, listing_count, updated_at)
SELECT id, get_stockist_city_id(type, verification, city_id), 2, now() FROM firms;

INSERT INTO stock_listings (firm_id, medicine_id, city_id, company_id, medicine_name, listed_at)
SELECT firm_id, id, city_id, company_id, name_lower, now() FROM stock_lists, medicines;

SELECT refresh_stocked_companies(firm_id, ARRAY[md5('Tapti')::uuid]) FROM stock_lists;
