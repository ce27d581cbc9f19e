/** The colours of a route's picture. Skies run from top to horizon, and from low hills to alps. */
export interface Scenery {
  skies: Record<'low' | 'middle' | 'high', [top: string, horizon: string]>;
  sun: string;
  farRidge: string;
  ridge: string;
  ground: string;
}

const day: Scenery = {
  skies: {
    low: ['#BFE8D0', '#FBF0CC'],
    middle: ['#8FD3DC', '#F6E8CE'],
    high: ['#3A6191', '#F5BFA3'],
  },
  sun: '#FFE08A',
  farRidge: '#8CC7BA',
  ridge: '#217F77',
  ground: '#264653',
};

const dusk: Scenery = {
  skies: {
    low: ['#1F4A4C', '#A99A68'],
    middle: ['#1D3F58', '#B08C6E'],
    high: ['#171F45', '#A3626A'],
  },
  sun: '#F6E7B8',
  farRidge: '#3F6F70',
  ridge: '#17574F',
  ground: '#12282F',
};

function greyed(
  sky: [string, string],
  sun: string,
  farRidge: string,
  ridge: string,
  ground: string,
): Scenery {
  return { skies: { low: sky, middle: sky, high: sky }, sun, farRidge, ridge, ground };
}

export const sceneries = {
  day,
  dusk,
  dayLocked: greyed(['#C4C8C7', '#E9EBEA'], '#F5F6F5', '#D0D4D3', '#B2B8B7', '#A0A7A6'),
  duskLocked: greyed(['#232B2C', '#3C4546'], '#566061', '#333C3D', '#283031', '#1F2627'),
};
