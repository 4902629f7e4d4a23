/** Returns the element of consecutive `pages` that `cursor` starts. A null cursor starts the first. */
export function findPage(pages, cursor) {
  return pages.find(
    (_page, index) => (pages[index - 1]?.nextCursor ?? null) === cursor,
  );
}

/**
 * Extends `latestPage` to where its earlier copy `cachedPage` ends, so that the
 * cursors of the later pages stay valid. Pages that do not overlap are not merged.
 */
export function mergeFirstPages(latestPage, cachedPage) {
  const lastId = latestPage.items.at(-1)?.id;
  const overlapIndex = cachedPage.items.findIndex(({ id }) => id === lastId);
  if (overlapIndex === -1) {
    return latestPage;
  }
  return {
    ...latestPage,
    items: [...latestPage.items, ...cachedPage.items.slice(overlapIndex + 1)],
    nextCursor: cachedPage.nextCursor,
  };
}
