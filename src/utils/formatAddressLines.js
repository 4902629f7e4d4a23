/** Returns a firm's street line and city line. */
export function formatAddressLines({ address, area, city, state, pin }) {
  return [
    [address, area].filter(Boolean).join(', '),
    `${city}, ${state} ${pin}`,
  ];
}
