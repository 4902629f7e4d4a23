import { createContext } from 'react';

import { maxFontScales } from '../styles/tokens';

/** Limits the font scale of each Typography below it to one of `maxFontScales`. */
export const MaxFontScaleContext = createContext(maxFontScales.content);
