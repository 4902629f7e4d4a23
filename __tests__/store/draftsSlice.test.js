import reduceDrafts, {
  draftChanged,
  draftSent,
} from '../../src/store/draftsSlice';

function changeDraft(drafts, text, tag = null) {
  return reduceDrafts(drafts, draftChanged('post', { text, tag }));
}

const drafts = changeDraft({}, 'In stock');
const { idempotencyKey } = drafts.post;

it('gives changed text a new idempotency key', () => {
  expect(changeDraft(drafts, 'In stock now').post.idempotencyKey).not.toBe(
    idempotencyKey,
  );
});

it('gives a changed tag a new idempotency key', () => {
  expect(changeDraft(drafts, 'In stock', 'news').post.idempotencyKey).not.toBe(
    idempotencyKey,
  );
});

it('keeps the key when only the surrounding whitespace changes', () => {
  expect(changeDraft(drafts, 'In stock ').post).toEqual({
    text: 'In stock ',
    tag: null,
    idempotencyKey,
  });
});

it('removes a cleared draft', () => {
  expect(changeDraft(drafts, '')).toEqual({});
});

it('removes a sent draft', () => {
  expect(
    reduceDrafts(drafts, draftSent({ draftId: 'post', idempotencyKey })),
  ).toEqual({});
});

it('keeps a draft that was edited while its earlier text was being sent', () => {
  const editedDrafts = changeDraft(drafts, 'In stock now');

  const nextDrafts = reduceDrafts(
    editedDrafts,
    draftSent({ draftId: 'post', idempotencyKey }),
  );

  expect(nextDrafts.post.text).toBe('In stock now');
});
