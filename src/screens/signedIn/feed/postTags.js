/** The badge of each tag that the API accepts, in display order. */
export const BADGES_BY_TAG = {
  stock: { tone: 'positive', icon: 'cube-outline' },
  requirement: { tone: 'brand', icon: 'hand-left-outline' },
  news: { tone: 'info', icon: 'megaphone-outline' },
};

export const POST_TAGS = Object.keys(BADGES_BY_TAG);
