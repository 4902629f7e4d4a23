const schemeIndependentColors = {
  brand: '#FF9A3E',
  brandPressed: '#F28A24',
  onBrand: '#2B2B2B',
  onDanger: '#FFFFFF',
  onInverse: '#FFFFFF',
  inverseAction: '#FFB366',
  camera: '#24282A',
  cameraControl: '#43484C',
  switchThumb: '#FFFFFF',
};

export const lightColors = {
  ...schemeIndependentColors,
  brandText: '#A84B00',
  brandStroke: '#D46A00',
  brandTint: '#FFF5ED',
  brandHighlight: '#FFE3C4',
  text: '#2B2B2B',
  textSupporting: '#5C6468',
  textHint: '#687075',
  card: '#FFFFFF',
  canvas: '#F6F6F6',
  divider: '#F0F0F0',
  chipOutline: '#E3E3E3',
  fieldOutline: '#8A9094',
  disabledFill: '#E8E8E8',
  pressedFill: '#EDEDED',
  positive: '#0F7048',
  positiveTint: '#E8F5E9',
  caution: '#7A5200',
  cautionTint: '#FFF4D6',
  danger: '#B92323',
  dangerTint: '#FFEBEE',
  dangerFill: '#B92323',
  dangerFillPressed: '#9C1C1C',
  info: '#1B5FA8',
  infoTint: '#E9F2FC',
  inverse: '#2B2B2B',
  inversePressed: '#43484C',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export const darkColors = {
  ...schemeIndependentColors,
  brandText: '#FFB366',
  brandStroke: '#FF9A3E',
  brandTint: '#33271C',
  brandHighlight: '#4D3519',
  text: '#F2F2F2',
  textSupporting: '#B9BFC2',
  textHint: '#A3AAAE',
  card: '#222527',
  canvas: '#151718',
  divider: '#303437',
  chipOutline: '#43484C',
  fieldOutline: '#80878B',
  disabledFill: '#363A3D',
  pressedFill: '#303437',
  positive: '#74D6A4',
  positiveTint: '#17332A',
  caution: '#F2C965',
  cautionTint: '#382E14',
  danger: '#FF9C94',
  dangerTint: '#40211F',
  dangerFill: '#CF3434',
  dangerFillPressed: '#B92323',
  info: '#8FC1FA',
  infoTint: '#1A2C42',
  inverse: '#43484C',
  inversePressed: '#303437',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** The palette keys of each tinted surface: badges, banners and icon tiles. */
export const tones = {
  brand: { foreground: 'brandText', background: 'brandTint' },
  positive: { foreground: 'positive', background: 'positiveTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
  neutral: { foreground: 'textSupporting', background: 'divider' },
};

/**
 * The logo and illustrations bring their own backdrop, so both schemes share
 * these.
 */
export const artworkColors = {
  outline: '#2B2B2B',
  white: '#FFFFFF',
  brand: '#FF9A3E',
  brandLight: '#FFA856',
  brandLighter: '#FFBC7A',
  highlight: '#FFE3C4',
  tint: '#FFF5ED',
};
