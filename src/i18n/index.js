import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatCount } from '../utils/formatCount';
import common from './en/common.json';
import errors from './en/errors.json';
import feed from './en/feed.json';
import firm from './en/firm.json';
import firmForm from './en/firmForm.json';
import medicine from './en/medicine.json';
import navigation from './en/navigation.json';
import notifications from './en/notifications.json';
import profile from './en/profile.json';
import scan from './en/scan.json';
import search from './en/search.json';
import signIn from './en/signIn.json';
import stock from './en/stock.json';

i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: {
    en: {
      common,
      errors,
      feed,
      firm,
      firmForm,
      medicine,
      navigation,
      notifications,
      profile,
      scan,
      search,
      signIn,
      stock,
    },
  },
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
i18next.services.formatter.add('grouped', formatCount);

export default i18next;
