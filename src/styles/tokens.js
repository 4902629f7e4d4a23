export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
};

export const radius = {
  chip: 8,
  control: 12,
  card: 16,
  sheet: 20,
  hero: 32,
  full: 999,
};

export const sizes = {
  touchTarget: 48,
  control: 56,
  header: 56,
  tabBar: 60,
  tile: 40,
  tileLarge: 56,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
};

export const shadows = {
  bar: { boxShadow: '0 -2px 8px rgba(0, 0, 0, 0.08)' },
  floating: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)' },
};

/** In milliseconds. */
export const durations = { fade: 200, slide: 250, pulse: 1000 };

/**
 * The most that the system font scale enlarges text. WCAG asks for 200%; iOS offers
 * more than 300%, at which one word fills a row. A field must fit a phone number, and
 * pinned bars must leave room for the content of a 360 by 640 dp screen.
 */
export const maxFontScales = { content: 2, field: 1.5, bar: 1.3 };

export const PRESSED_SCALE = 0.98;

/** The pressed state of a control that has no fill of its own. */
export const PRESSED_OPACITY = 0.5;

// Android finds a font by its file name, so each weight is a family of its own.
export const fonts = {
  regular: 'Lato-Regular',
  bold: 'Lato-Bold',
  black: 'Lato-Black',
};

function createTextStyle(fontSize, lineHeight, fontFamily) {
  return { fontSize, lineHeight, fontFamily };
}

export const textVariants = {
  caption: createTextStyle(12, 16, fonts.regular),
  body: createTextStyle(14, 20, fonts.regular),
  prose: createTextStyle(16, 24, fonts.regular),
  label: createTextStyle(16, 20, fonts.bold),
  heading: createTextStyle(18, 24, fonts.bold),
  title: createTextStyle(20, 28, fonts.bold),
  headline: createTextStyle(24, 32, fonts.black),
  display: createTextStyle(28, 36, fonts.black),
};

/**
 * For a TextInput inside a container that draws the outline and the focus ring.
 */
export const baseInputStyle = {
  ...textVariants.prose,
  // A line height pushes single-line input text off centre on iOS.
  lineHeight: undefined,
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  paddingHorizontal: 0,
  paddingVertical: spacing.sm,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

/** The content row of a FieldFrame. */
export const fieldRowStyle = {
  minHeight: sizes.control,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
};
