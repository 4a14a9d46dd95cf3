// Everything that imports react-native-calendars, to be fetched as one piece on first use.
// With two ways in, the bundler would count the library as shared and put it on the first screen.
// Its parts are imported by path, since its index brings all of lodash and a list library along.
export { default as MonthGrid } from './month-grid';
export { WeekGrid } from './week/week-grid';
export { WeekTiles } from './week/week-tiles';
