import { useServices } from './useServices';

/** Opens the server's terms and privacy pages in the browser. */
export function useLegalPages() {
  const { config, links } = useServices();
  return {
    openTerms: () => links.openUrl(`${config.apiUrl}/terms`),
    openPrivacyPolicy: () => links.openUrl(`${config.apiUrl}/privacy`),
  };
}
