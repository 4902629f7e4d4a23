"""The words and spellings that the matching rules treat specially."""

import re

from dawakosh.catalogue.dosage_forms import DESCRIPTIVE_WORDS

# After the form ("Tablet SR") these only describe it; before it they are part of the brand.
RELEASE_WORDS = frozenset({"sr", "er", "cr", "pr", "xr", "xl", "tr", "ir", "dr", "dt", "md", "odt"})

# These name another product wherever they stand, even in brackets.
VARIANT_WORDS = frozenset(
    {"plus", "forte", "ds", "mr", "kid", "junior", "paediatric", "gold", "max", "trio", "vet"}
)

# The excluded words are also variants, as in "Humalog Mix".
FLAVOUR_WORDS = DESCRIPTIVE_WORDS - {"mix", "free", "sugar", "ip", "bp"}
MARKETING_WORDS = FLAVOUR_WORDS.union(
    {"sugarfree", "refreshing", "new", "cough", "antacid", "laxative", "lubricant", "antiseptic"},
    {"antidandruff", "germicide", "microbicidal", "painrelief", "skin", "sterile"},
    {"rediuse", "redimix", "readymix"},
)

PACKAGING_WORDS = frozenset(
    {"pcs", "nos", "each", "pack", "pkt", "box", "carton", "strip", "strips", "blister", "alu"}
    | {"pvc", "amber", "tube", "lami", "bottle", "bottl", "bott", "bot", "btl", "glass", "jar"}
    | {"pouch", "with", "wfi", "dpco"}
)
# Pharmacopoeia and pack marks after the form. Before it they could be a variant.
TRAILING_MARKS = frozenset({"ip", "bp", "pc", "tub", "bar", "big", "small"})

INJECTION_ROUTE_WORDS = frozenset({"iv", "im"})

WORD_BY_ABBREVIATION = {
    "rtd": "retard",
    "fort": "forte",
    "pls": "plus",
    "kids": "kid",
    **dict.fromkeys(["jr", "jnr"], "junior"),
    **dict.fromkeys(["paed", "ped", "pead", "pediatric"], "paediatric"),
}

# Two names conflict when each states a different value of one of these.
ROUTE_BY_WORD = {
    **dict.fromkeys(["eye", "ophthalmic", "opthalmic"], "eye"),
    **dict.fromkeys(["oral", "mouth", "dental"], "oral"),
    **dict.fromkeys(["topical", "dusting"], "skin"),
    **{route: route for route in ("ear", "nasal", "vaginal", "rectal")},
}
CONTAINER_BY_WORD = {
    **dict.fromkeys(["vial", "vials", "vail", "amp", "ampoule"], "vial"),
    **dict.fromkeys(["penfill", "cartridge"], "cartridge"),
    **dict.fromkeys(["pfs", "prefilledsyringe"], "syringe"),
}
PREPARATION_WORDS = frozenset(
    {"dry", "chewable", "effervescent", "sublingual", "expectorant", "linctus", "sugarfree"}
)
# Names leave these out as often as they state them.
DEFAULT_DETAILS = frozenset({"oral", "vial"})

_BRACKETED_TERM = "|".join([r"[\d./+ ]+(?:mg|mcg|iu|%)", *sorted(VARIANT_WORDS | RELEASE_WORDS)])
BRACKETED_TERM_PATTERN = re.compile(rf"[(\[] ?({_BRACKETED_TERM}) ?[)\]]")

# Phrases that are replaced before parsing, because their separate words would read as variants.
REPLACEMENT_BY_PHRASE = {
    **dict.fromkeys(["e/d", "e/dr", "e/drop", "e/drops", "eyedrop", "eyedrops"], "eye drops"),
    "e/e": "eye ear",
    "e/o": "eye ointment",
    "n/d": "nasal drops",
    "n/s": "nasal spray",
    "d/s": "dry syrup",
    "d/syp": "dry syrup",
    "m/w": "mouthwash",
    "f/w": "facewash",
    "i.v": "iv",
    "i.m": "im",
    "s.r": "sr",
    "d.t": "dt",
    "i.p": "",
    "s/f": "sugarfree",
    "sugar free": "sugarfree",
    "cfc free": "",
    "mix fruit": "mixed fruit",
    "anti dandruff": "antidandruff",
    "anti-dandruff": "antidandruff",
    "pain relief": "painrelief",
}
PHRASE_PATTERN = re.compile(rf"(?<=[^a-z])({'|'.join(map(re.escape, REPLACEMENT_BY_PHRASE))})\b")

# Ways to write a pack count, besides the 10'S that the name parser knows: 10'T, 1X10 T, 10,S, 1PK.
PACK_COUNT_PATTERN = re.compile(r"(\d)(?:'[ct]|'strips?| ?,s| ?pk| ?nos)\b|(\d[x*]\d+) ?[ct]\b")
# Marks and item codes that billing software puts before a name: "**", "12. ", "10138 ", "I08108 ".
ITEM_CODE_PATTERN = re.compile(r"^\W*((\d{3,}|[a-z]\d{5,}|\d+[.)])[ :-]+(?=[a-z]{3}))?")
