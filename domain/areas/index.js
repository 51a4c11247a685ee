export * from './administrativeAreas.js';
export * from './metroStations.js';
export * from './neighbourhoods.js';
export * from './searchParishes.js';
