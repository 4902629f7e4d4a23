import { countNewPosts, reconcilePost } from '../../src/utils/feedChanges';

function buildPost(minute) {
  return {
    id: `post-${minute}`,
    createdAt: `2027-01-09T10:0${minute}:00Z`,
    commentCount: 0,
  };
}

function buildPage(minutes, nextCursor = 'next') {
  return { items: minutes.map(buildPost), nextCursor };
}

describe('countNewPosts', () => {
  it.each([
    ['posts above the list', [3, 2], [5, 4, 3], 2],
    ['a post that preceded an own post', [5, 3], [5, 4, 3], 1],
    ['every post for an empty list', [], [2, 1], 2],
    ['no older post that moved up after a deletion', [3, 2], [2, 1], 0],
  ])(
    'counts %s',
    (_description, listedMinutes, latestMinutes, expectedCount) => {
      expect(
        countNewPosts(listedMinutes.map(buildPost), buildPage(latestMinutes)),
      ).toBe(expectedCount);
    },
  );
});

describe('reconcilePost', () => {
  it('takes the current comment count', () => {
    const page = {
      items: [{ ...buildPost(3), commentCount: 4 }],
      nextCursor: null,
    };

    expect(reconcilePost(buildPost(3), page).commentCount).toBe(4);
  });

  it('marks a post that is missing from within the page', () => {
    expect(reconcilePost(buildPost(3), buildPage([4, 2])).isRemoved).toBe(true);
  });

  it('marks a post when the feed is now empty', () => {
    expect(reconcilePost(buildPost(3), buildPage([], null)).isRemoved).toBe(
      true,
    );
  });

  it('leaves a post that belongs to a later page', () => {
    expect(reconcilePost(buildPost(1), buildPage([4, 2]))).toEqual(
      buildPost(1),
    );
  });
});
