// This module has no imports, so that the benchmark can load it in plain Node.

/** @typedef {{ text: string, height: number }} TextLine */

const MIN_NAME_LENGTH = 3;
// A longer word is small print whose spaces the recogniser dropped.
const MAX_NAME_LENGTH = 14;
const MAX_BRAND_WORD_COUNT = 3;
// Brands borrow the endings of salts, so a shorter word only loses weight.
const MIN_SALT_LENGTH = 10;

const SALT_ENDING_WEIGHT = 0.65;
const VARIANT_SUFFIX_WEIGHT = 1.35;
const DOSAGE_FORM_WEIGHT = 0.7;
const FRAGMENT_WEIGHT = 0.7;

function createAlternation(terms) {
  return `(?:${terms.trim().split(/\s+/).join('|')})`;
}

// Chemical endings, then stems of International Nonproprietary Names.
const SALT_ENDING = createAlternation(`
  [aeio]ne ide ate ium [ao]se ole? illin [aiy]cin statin gliptin
  gliflozin formin sartan pril profen fenac coxib oxicam olac setron lukast
  cetam azepam zolam pram [aio]xime penem bactam vir tinib mab xaban grel afil
  dil triptan prost taxel limus osin balin pentin amin toin noin mectin parin
  trypsin
`);
const SALT_ENDING_PATTERN = new RegExp(`${SALT_ENDING}(?:ip|bp|usp|and)?$`);
const COMPOSITION_PATTERN =
  /&|\b(?:and|with|acid|sodium|calcium|vitamins?|i\.?p|b\.?p|u\.?s\.?p)\b|(?:tablets|capsules)(?:i\.?p|b\.?p|usp)/i;

// Recognition often drops spaces, so the longer terms match inside a word.
const DOSAGE_FORM = createAlternation(`
  t?ablets? c?apsules? injection infusion suspension solution syrup ointment
  cream lotion powder granules drops inhaler spray sachets? strips? blisters?
  \\b(?:gel|vials?|oral|eye|ear|nasal|dry|soft|film)\\b gelatin topical
  ophthalmic chewable dispersible (?:un)?coated gastro resistant release
  prolonged sustained extended modified controlled delayed
`);
const DOSAGE_FORM_PATTERN = new RegExp(DOSAGE_FORM, 'i');
const NON_NAME_PATTERN = new RegExp(`${DOSAGE_FORM}|\\d\\s*mcg|[^a-z]`);

const LABEL_TERM = createAlternation(`
  warning caution schedule prescri physician practitioner retail children
  paediatric dosage dose\\b direct store storage protect temperature keep shake
  external use\\b only\\b each\\b contain composition excipient colour flavour
  batch b\\.\\s?no mfg mfd exp\\b expiry lic\\b m\\.?r\\.?p price taxes rs\\b
`);
const LABEL_PATTERN = new RegExp(`\\b${LABEL_TERM}|[:₹]`, 'i');

const COMPANY_TERM = createAlternation(`
  manufactur marketed trade\\s?mark limited ltd pvt pharma laborator \\blabs?\\b
  healthcare life\\s?science biotech remedies
`);
// A logo has no company term. These makers have the most products in India.
const MAKER_LOGO = createAlternation(`
  sun cipla intas torrent alkem abbott zydus lupin micro mankind macleods
  glenmark leeford dr\\W*reddy\\W*s cadila emcure alembic ipca ajanta wockhardt
`);
const MAKER_PATTERN = new RegExp(`${COMPANY_TERM}|^.?${MAKER_LOGO}.?$`, 'i');

// A strength or a variant code after the name, as in "Dolo 650" or "Pan-D".
const VARIANT_SUFFIX_PATTERN =
  /[A-Za-z]{3}(?:\W*\d{1,4}|[ -][A-Z]{1,3}[ \d]*)$/;
// Too short for a whole name, or a lower-case part of a sentence.
const FRAGMENT_PATTERN = /^(?:.{1,3}|[^A-Z]*)$/;

function getNameWords(text) {
  return text
    .toLowerCase()
    .split(NON_NAME_PATTERN)
    .filter(word => word.length >= MIN_NAME_LENGTH);
}

function getWordsWithSaltEnding(text) {
  return VARIANT_SUFFIX_PATTERN.test(text)
    ? []
    : getNameWords(text).filter(word => SALT_ENDING_PATTERN.test(word));
}

function isCompositionLine(text) {
  return (
    COMPOSITION_PATTERN.test(text) ||
    getWordsWithSaltEnding(text).some(word => word.length >= MIN_SALT_LENGTH)
  );
}

function hasBrandLength(text) {
  const nameWords = getNameWords(text);
  return (
    nameWords.length > 0 &&
    new Set(nameWords).size <= MAX_BRAND_WORD_COUNT &&
    nameWords.every(word => word.length <= MAX_NAME_LENGTH)
  );
}

function isBrandCandidate({ text }) {
  return (
    hasBrandLength(text) &&
    !isCompositionLine(text) &&
    !LABEL_PATTERN.test(text) &&
    !MAKER_PATTERN.test(text)
  );
}

function getProminence({ text, height }) {
  return (
    height *
    (VARIANT_SUFFIX_PATTERN.test(text) ? VARIANT_SUFFIX_WEIGHT : 1) *
    (getWordsWithSaltEnding(text).length > 0 ? SALT_ENDING_WEIGHT : 1) *
    (DOSAGE_FORM_PATTERN.test(text) ? DOSAGE_FORM_WEIGHT : 1) *
    (FRAGMENT_PATTERN.test(text) ? FRAGMENT_WEIGHT : 1)
  );
}

/** Returns the length of `text` if its letters are all capitals, otherwise 0. */
function getCapitalisedLength({ text }) {
  return /[A-Z]/.test(text) && !/[a-z]/.test(text) ? text.trim().length : 0;
}

function compareByCapitalisedLength(first, second) {
  return getCapitalisedLength(second) - getCapitalisedLength(first);
}

/**
 * Returns the `lines` that can be a brand name, the most prominent first.
 * @param {TextLine[]} lines
 */
export function rankBrandCandidates(lines) {
  return lines
    .filter(isBrandCandidate)
    .sort(
      (first, second) =>
        getProminence(second) - getProminence(first) ||
        compareByCapitalisedLength(first, second),
    );
}

/**
 * Returns the element of `lines` that most likely holds the brand name. Without
 * a candidate it returns the longest capitalised line, or null if there is none.
 * @param {TextLine[]} lines
 */
export function selectBestMatch(lines) {
  const [bestCandidate] = rankBrandCandidates(lines);
  const [longestCapitalisedLine] = lines
    .filter(line => getCapitalisedLength(line) > 0)
    .sort(compareByCapitalisedLength);
  return bestCandidate ?? longestCapitalisedLine ?? null;
}
