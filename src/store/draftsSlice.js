import { createSlice, nanoid } from '@reduxjs/toolkit';

export const POST_DRAFT_ID = 'post';

export function getCommentDraftId(postId) {
  return `comment:${postId}`;
}

function hasSameContent(draft, { text, tag }) {
  return draft?.text.trim() === text.trim() && draft.tag === tag;
}

/**
 * Unsent `{text, tag, idempotencyKey}` by draft ID. The server answers a repeated
 * key with the row that it stored first, so changed content needs a new key.
 */
const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftChanged: {
      prepare: (draftId, { text, tag }) => ({
        payload: { draftId, text, tag, idempotencyKey: nanoid() },
      }),
      reducer(drafts, { payload: { draftId, ...draft } }) {
        if (!draft.text && !draft.tag) {
          delete drafts[draftId];
        } else if (hasSameContent(drafts[draftId], draft)) {
          drafts[draftId].text = draft.text;
        } else {
          drafts[draftId] = draft;
        }
      },
    },
    // A draft that was edited during the request has another key, and stays.
    draftSent(drafts, { payload: { draftId, idempotencyKey } }) {
      if (drafts[draftId]?.idempotencyKey === idempotencyKey) {
        delete drafts[draftId];
      }
    },
  },
  selectors: {
    selectDraft: (drafts, draftId) => drafts[draftId],
  },
});

export const { draftChanged, draftSent } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
export default draftsSlice.reducer;
