import { selectBestMatch } from '../../src/utils/selectBestMatch';

function createLine(text, height = 20) {
  return { text, height };
}

describe('selectBestMatch', () => {
  it('selects the brand among lines of equal height', () => {
    const lines = [
      createLine('PARACETAMOL TABLETS IP'),
      createLine('PARACIP 500'),
      createLine('KEEP OUT OF REACH OF CHILDREN'),
    ];

    expect(selectBestMatch(lines)).toBe(lines[1]);
  });

  it.each([
    ['a salt', 'LEVOCETIRIZINE'],
    ['a pharmacopoeia line', 'Aspirin I.P.'],
    ['a pharmacopoeia line without spaces', 'AspirinTabletsIP'],
    ['the first line of a combination', 'Aspirin and'],
    ['a dosage form', 'FILM COATED TABLETS'],
    ['a strength', '250 mcg'],
    ['a pack size', '10 x 15 Capsules'],
    ['a warning', 'SCHEDULE H DRUG'],
    ['a company', 'TAPTI LABS'],
    ["a large maker's logo", 'LUPIN'],
    ['a batch number', 'B.No. KTX2041'],
    ['a price', 'M.R.P. Rs. 118.00'],
    ['a sentence', 'Swallow Whole Never Crush'],
    ['small print without spaces', 'Swallowwholedonotcrush'],
  ])('discards %s that is taller than the brand', (_, text) => {
    const brand = createLine('Telvanta');

    expect(selectBestMatch([createLine(text, 80), brand])).toBe(brand);
  });

  it.each([
    ['a short salt', 'Losartan'],
    ['an unknown salt with a dosage form', 'Warfarin Tablets'],
    ['a fragment', 'TEL'],
    ['lower-case text', 'mint fresh'],
  ])('prefers the brand to %s that is slightly taller', (_, text) => {
    const brand = createLine('Telvanta');

    expect(selectBestMatch([createLine(text, 24), brand])).toBe(brand);
  });

  it('prefers the tallest candidate', () => {
    const brand = createLine('Telvanta', 40);

    expect(selectBestMatch([createLine('NILGIRI'), brand])).toBe(brand);
  });

  it.each(['Telvanta 40', 'Telvanta-AM'])(
    'prefers %s to a slightly taller name without a suffix',
    text => {
      const brand = createLine(text);

      expect(selectBestMatch([createLine('Nilgiri', 24), brand])).toBe(brand);
    },
  );

  it.each(['Valprate', 'Telvasartan-H', 'Cetrovia Syrup'])(
    'keeps the brand %s as a candidate',
    text => {
      const brand = createLine(text);

      expect(selectBestMatch([createLine('SHAKE WELL'), brand])).toBe(brand);
    },
  );

  it('breaks a tie by the longest capitalised line', () => {
    const lines = ['Nilgiri Hills', 'TAPTI', 'TELVANTA'].map(text =>
      createLine(text),
    );

    expect(selectBestMatch(lines).text).toBe('TELVANTA');
  });

  it('falls back to the longest capitalised line without a candidate', () => {
    const lines = [
      createLine('Store protected from light and moisture'),
      createLine('TAPTI LABS', 60),
      createLine('PARACETAMOL TABLETS IP'),
    ];

    expect(selectBestMatch(lines)).toBe(lines[2]);
  });

  it.each([[[]], [[createLine('500 mg'), createLine(' ')]]])(
    'returns null for %j',
    lines => {
      expect(selectBestMatch(lines)).toBeNull();
    },
  );
});
