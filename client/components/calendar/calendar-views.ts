// Everything that imports react-native-calendars, to be fetched as one piece on first use.

// Its parts are imported by path, since its index brings all of lodash and a list library along.
export { default as MonthGrid } from './month-grid';
export { WeekGrid } from './week-grid';
export { WeekTiles } from './week-tiles';
