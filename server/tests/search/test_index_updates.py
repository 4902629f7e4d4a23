import pytest

from dawakosh.catalogue_maintenance.importer import import_catalogue_file
from tests.factories.catalogue import create_medicine


@pytest.fixture
def update_medicine(client, operator):
    async def update_medicine(medicine, **fields):
        body = {
            "name": medicine.name,
            "companyId": str(medicine.company_id),
            "pack": medicine.pack,
            "mrpPaise": medicine.mrp_paise,
            "composition": medicine.composition,
        }
        response = await client.put(
            f"/operator/medicines/{medicine.id}", json=body | fields, headers=operator.headers
        )
        assert response.status_code == 200

    return update_medicine


async def test_renamed_medicine_is_found_under_its_new_name_only(
    session, update_medicine, search_names
):
    medicine = await create_medicine(session, "Dolo 650 Tablet")

    await update_medicine(medicine, name="Pacimol 650 Tablet")

    assert await search_names("pacimol") == ["Pacimol 650 Tablet"]
    assert await search_names("dolo") == []


async def test_new_brand_is_found_by_a_misspelling_beside_an_older_one(
    session, update_medicine, search_names
):
    await create_medicine(session, "Pacimol Tablet")
    medicine = await create_medicine(session, "Dolo Tablet")

    await update_medicine(medicine, name="Pacimox Tablet")

    assert await search_names("pacimok") == ["Pacimol Tablet", "Pacimox Tablet"]


async def test_changed_composition_is_found_under_its_new_salt_only(
    session, update_medicine, search_names
):
    medicine = await create_medicine(session, "Dolo Tablet", composition="Ibuprofen 400 mg")

    await update_medicine(medicine, composition="Paracetamol 650 mg")

    assert await search_names("paracetamol") == ["Dolo Tablet"]
    assert await search_names("ibuprofen") == []


@pytest.mark.parametrize("text", ["dolo", "dolp", "paracetamol"])
async def test_deactivated_medicine_is_not_found(session, update_medicine, search_names, text):
    medicine = await create_medicine(session, "Dolo Tablet", composition="Paracetamol 650 mg")

    await update_medicine(medicine, active=False)

    assert await search_names(text) == []


async def test_reactivated_medicine_is_found(session, update_medicine, search_names):
    medicine = await create_medicine(session, "Dolo Tablet", active=False)

    await update_medicine(medicine, active=True)

    assert await search_names("dolo") == ["Dolo Tablet"]


async def test_salt_is_still_found_after_its_best_ranked_medicine_is_deactivated(
    session, update_medicine, search_names
):
    medicine = await create_medicine(session, "Dolo Tablet", composition="Paracetamol 650 mg")
    await create_medicine(session, "Pacimol Tablet", composition="Paracetamol 650 mg")

    await update_medicine(medicine, active=False)

    assert await search_names("paracetamol") == ["Pacimol Tablet"]


async def test_changed_rank_reorders_equal_matches(session, update_medicine, search_names):
    await create_medicine(session, "Dolo 500 Tablet", rank=5)
    medicine = await create_medicine(session, "Dolo 650 Tablet", rank=9)

    await update_medicine(medicine, rank=1)

    assert await search_names("dolo") == ["Dolo 650 Tablet", "Dolo 500 Tablet"]


async def test_name_without_latin_letters_matches_no_other_query(session, search_names):
    await create_medicine(session, "डोलो")

    assert await search_names("syrup 10 ml 10 ml") == []


async def test_import_of_several_batches_indexes_every_row(
    session, clock, search_names, monkeypatch
):
    monkeypatch.setattr("dawakosh.search.index.MEDICINE_BATCH_SIZE", 2)
    names = ["Pacimol Tablet", "Pacimox Tablet", "Pacimoz Tablet"]
    rows = [f"{name},Nilgiri Remedies,strip of 10 tablets,30,Paracetamol 650 mg" for name in names]
    content = "\n".join(["name,company,pack,mrp,composition", *rows]).encode()

    await import_catalogue_file(session, content, clock.now)
    await session.commit()

    assert await search_names("pacimok") == names
    assert await search_names("paracetamol") == names
