/**
 * Omitted trailing arguments are left out of a key, so `queryKeys.feed()` is a
 * prefix that matches every feed query.
 */
function buildKey(...parts) {
  while (parts.at(-1) === undefined) {
    parts.pop();
  }
  return parts;
}

// The first part names the resource, which offlineCache.js retains by.
export const queryKeys = {
  currentUser: () => buildKey('currentUser'),
  support: () => buildKey('support'),
  cities: query => buildKey('cities', query),
  medicineSearch: query => buildKey('medicineSearch', query),
  medicine: medicineId => buildKey('medicine', medicineId),
  substitutes: (medicineId, filter) =>
    buildKey('substitutes', medicineId, filter),
  medicineStockists: (medicineId, cityId) =>
    buildKey('medicineStockists', medicineId, cityId),
  company: companyId => buildKey('company', companyId),
  companyStockists: (companyId, cityId) =>
    buildKey('companyStockists', companyId, cityId),
  firm: firmId => buildKey('firm', firmId),
  blockedFirms: () => buildKey('blockedFirms'),
  feed: (cityId, tag) => buildKey('feed', cityId, tag),
  latestPosts: (cityId, tag) => buildKey('latestPosts', cityId, tag),
  post: postId => buildKey('post', postId),
  comments: postId => buildKey('comments', postId),
  notifications: () => buildKey('notifications'),
  stock: query => buildKey('stock', query),
  stockSummary: () => buildKey('stockSummary'),
};
