from uuid import UUID

from hypothesis import given
from hypothesis import strategies as st

from dawakosh.catalogue.name_parser import parse_medicine_name
from dawakosh.search.entries import build_name_entries
from dawakosh.search.keys import fold_ocr_confusions
from dawakosh.search.models import Entry, EntryKind
from dawakosh.search.query import MAX_TOKEN_COUNT, parse_query
from dawakosh.search.ranking import match_entries

fragments = st.sampled_from([*"ds015 ./-+()'", "sr", "mg", "ml", "tab", "eye", "prefilled syringe"])
names = st.lists(fragments, max_size=20).map(lambda parts: "dolo " + "".join(parts))
doses = st.decimals(min_value="0.1", max_value=300, places=1)


def match_name(text, name):
    entry_text, *_ = build_name_entries("", name)
    entry = Entry(
        medicine_id=UUID(int=1),
        kind=EntryKind.NAME,
        brand_key=fold_ocr_confusions(entry_text.brand),
        spelling=entry_text.spelling,
        text=name,
        form=parse_medicine_name(name).form,
        strength="",
        rank=1,
        salt_group=1,
    )
    return match_entries(parse_query(text), [entry])


@given(names)
def test_name_matches_itself_exactly(name):
    [match] = match_name(name, name)

    assert not match.is_approximate


@given(names, names)
def test_no_other_name_beats_the_identical_one(name, other_name):
    [own_match] = match_name(name, name)

    assert all(match.cost >= own_match.cost for match in match_name(name, other_name))


@given(doses, doses)
def test_different_strength_is_never_an_exact_match(stated_dose, actual_dose):
    [match] = match_name(f"dolo {stated_dose} tab", f"Dolo {actual_dose}mg Tablet")

    assert match.is_approximate == (stated_dose != actual_dose)


@given(st.text("ab1 ½", max_size=100))
def test_token_count_of_a_query_is_bounded(text):
    assert len(parse_query(text * 10).token_by_end_offset) <= MAX_TOKEN_COUNT
