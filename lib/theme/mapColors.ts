/** Land is muted, so that water and markers have the most contrast. */
export const MAP_COLORS = {
  light: {
    land: '#ECEDE3',
    park: '#DEE6D3',
    water: '#6DB4DC',
    waterLabel: '#0A3D62',
    road: '#FFFFFF',
    boundary: '#A9B0A6',
    label: '#56646F',
  },
  dark: {
    land: '#1A2830',
    park: '#1C302D',
    water: '#2A6F9E',
    waterLabel: '#B9DDF5',
    road: '#30424D',
    boundary: '#53656F',
    label: '#A3B3BF',
  },
};

export type MapColors = typeof MAP_COLORS.light;
