/** The same in both themes: the tab bar, and the cards that get shared. */
export const brand = {
  deep: '#264653',
  onDeep: '#FFFFFF',
  softOnDeep: '#CFE3DF',
  mint: '#78DBC8',
  lineOnDeep: '#5B7780',
};

export const light = {
  ...brand,
  background: '#E4ECEA',
  card: '#FFFFFF',
  text: '#10201F',
  soft: '#4A5F5D',
  border: '#DCE5E3',
  outline: '#728583',
  track: '#E4ECEA',
  scrim: '#10201F99',
  primary: '#264653',
  onPrimary: '#FFFFFF',
  accent: '#1B7565',
  notification: '#B3261E',

  stamina: '#B4500F',
  technique: '#7446C2',
  altitude: '#1C68D1',

  suitable: '#146C3A',
  suitableFill: '#DDF3E4',
  stretch: '#7F4B00',
  stretchFill: '#FDEFD0',
  challenging: '#B3261E',
  challengingFill: '#FCE3E0',

  parchment: '#F1EBD9',
  parchmentGrid: '#E2D9BF',
  trail: '#22B2FF',
  trailCasing: '#1C68D1',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

export const dark: Palette = {
  ...brand,
  background: '#0D1514',
  card: '#1A282B',
  text: '#EAF2F0',
  soft: '#A3B8B4',
  border: '#2F4246',
  outline: '#728583',
  track: '#2A3C40',
  scrim: '#000000B3',
  primary: '#78DBC8',
  onPrimary: '#0D1514',
  accent: '#78DBC8',
  notification: '#FFB4AB',

  stamina: '#FFAE70',
  technique: '#C4A8FF',
  altitude: '#7DB8FF',

  suitable: '#8FE3AE',
  suitableFill: '#143A26',
  stretch: '#FFD27A',
  stretchFill: '#43300C',
  challenging: '#FFB4AB',
  challengingFill: '#4A1D1A',

  parchment: '#2A2820',
  parchmentGrid: '#3B382C',
  trail: '#5CC8FF',
  trailCasing: '#1C68D1',
};
