const STOCKIST_TYPES = ['wholesaler', 'distributor'];

/** Returns 'visible', or why stockist lists leave `firm` out: 'notStockist' or 'unverified'. */
export function getStockVisibility(firm) {
  if (!STOCKIST_TYPES.includes(firm.type)) {
    return 'notStockist';
  }
  return firm.verified ? 'visible' : 'unverified';
}
