const LIGHT = {
  water: '#CFE3F5',
  land: '#EDF2E8',
  builtUp: '#E9E4DA',
  coast: '#B4CFE8',
  border: '#B8BCC8',
  grid: 'rgba(255, 255, 255, 0.75)',
  casing: '#D5D8DC',
  road: '#FFFFFF',
  majorRoad: '#FDE9B8',
  house: '#9CA3AF',
  townName: '#1F2937',
  streetName: '#4B5563',
};

const DARK: typeof LIGHT = {
  water: '#102B4C',
  land: '#1A2332',
  builtUp: '#273348',
  coast: '#2A4365',
  border: '#4B5872',
  grid: 'rgba(209, 213, 219, 0.07)',
  casing: '#141B28',
  road: '#3A475E',
  majorRoad: '#6B6044',
  house: '#6B7280',
  townName: '#E5E7EB',
  streetName: '#B6BDC9',
};

export type MapColors = typeof LIGHT;

/** The web build draws its own map. */
export const MAP_COLORS = { light: LIGHT, dark: DARK };
