import { configure } from '@testing-library/react-native';

// Hermes has neither, so code that depends on them must fail here as well.
delete Intl.RelativeTimeFormat;
delete Intl.PluralRules;

configure({ asyncUtilTimeout: 30_000 });
