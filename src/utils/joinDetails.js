export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}
