import { strToU8, unzipSync, zipSync } from 'fflate';

import { getDistanceMeters } from '@/models/maps/coordinates';

import { encodeGtfs } from '../../../dev/source-files/encode-gtfs';
import { encodeHamburgAddresses, encodeKilometrePoints } from '../../../dev/source-files/encode-points';
import { encodePrecinctGml } from '../../../dev/source-files/encode-precincts';
import { buildGtfsTables, buildSquareRing, REGION_ORIGIN } from '../../../dev/testing/region-builders';
import { mergeStops } from '../regions/transit-stops';
import { parseGtfs } from '../sources/read-gtfs';
import { parseHamburgAddresses } from '../sources/read-hamburg-addresses';
import { parseKilometreCsv, parseKilometreGeoJson } from '../sources/read-kilometre-points';
import { parsePrecinctGml } from '../sources/read-precincts';

describe('precinct GML', () => {
  const ring = buildSquareRing(0, 500);
  const gml = encodePrecinctGml([{ id: '23', rings: [ring] }]);

  it('converts UTM positions to coordinates', () => {
    const [area] = parsePrecinctGml(gml).records;

    expect(getDistanceMeters(area.rings[0][0], ring[0])).toBeLessThan(0.01);
  });

  it('accepts the element polizeirevier without pk', () => {
    const variant = gml.replaceAll('polizeirev', 'polizeirevier').replace(/<de.hh.up:pk>.*/, '');

    expect(parsePrecinctGml(variant).records[0].id).toBe('23');
  });

  it('merges the features of one precinct', () => {
    const areas = [0, 2000].map((eastMeters) => ({ id: '23', rings: [buildSquareRing(eastMeters, 500)] }));

    expect(parsePrecinctGml(encodePrecinctGml(areas)).records.map(({ rings }) => rings.length)).toEqual([2]);
  });

  it.each([
    ['another coordinate system', gml.replace('25832', '4326'), 'srsName must be EPSG:25832, received "EPSG:4326"'],
    ['a truncated reply', gml.slice(0, -60), 'not well-formed XML'],
    ['another feature type', gml.replaceAll('pk_grenzen', 'bezirke'), 'no pk_grenzen feature'],
    [
      'a service exception',
      '<ows:Exception><ows:ExceptionText>Unknown type</ows:ExceptionText></ows:Exception>',
      'Unknown type',
    ],
  ])('rejects %s', (_, text, message) => {
    expect(() => parsePrecinctGml(text)).toThrow(message);
  });
});

describe('Hamburg addresses', () => {
  const address = { ...REGION_ORIGIN, street: 'Pflugacker', postcode: '22523', district: 'Eidelstedt' };

  it('joins number and suffix and reads the precinct', () => {
    const text = encodeHamburgAddresses([{ ...address, houseNumber: '13B', precinctId: '027' }]);

    expect(parseHamburgAddresses(text).records).toEqual([
      { ...address, houseNumber: '13b', city: 'Hamburg', precinctId: '27' },
    ]);
  });

  it('keeps an address without a precinct', () => {
    const text = encodeHamburgAddresses([{ ...address, houseNumber: '1', precinctId: null }]);

    expect(parseHamburgAddresses(text).records[0].precinctId).toBeNull();
  });
});

describe('kilometre points', () => {
  const marker = { road: 'A5', kilometre: 570.5, lat: 49.45, lng: 8.64 };

  it('reads the capitalised properties of the ArcGIS copy', () => {
    const text = encodeKilometrePoints([marker]).replace('bez', 'Bez').replace('kilometer', 'Kilometer');

    expect(parseKilometreGeoJson(text).records).toEqual([marker]);
  });

  it('rejects swapped axes', () => {
    const text = encodeKilometrePoints([{ ...marker, lat: marker.lng, lng: marker.lat }]);

    expect(() => parseKilometreGeoJson(text)).toThrow('outside Germany');
  });

  it('reads a CSV with a title, semicolons, decimal commas and mixed line ends', () => {
    const text = 'Autobahnen;;;\r\nRef;Kilometre;Lon;Lat\r\n;;;\n a 5 ;570,5;8,64;49,45\r\n';

    expect(parseKilometreCsv(text).records).toEqual([marker]);
  });

  it('names the row and value that are not a number', () => {
    expect(() => parseKilometreCsv('ref,kilometre,lon,lat\nA5,x,8,49')).toThrow(
      'row 2: kilometre must be a number, received "x"',
    );
  });
});

describe('GTFS', () => {
  const tables = buildGtfsTables({ a: { Markt: '10:00:00', Schule: '', Park: '', Hafen: '10:09:00' } });

  it('interpolates stops without a time', () => {
    const [trip] = parseGtfs(encodeGtfs(tables)).trips;

    expect(trip.stopTimes.map(({ departureSeconds }) => departureSeconds / 60 - 600)).toEqual([0, 3, 6, 9]);
  });

  it('orders stop times by their sequence', () => {
    const [trip] = parseGtfs(encodeGtfs({ ...tables, stop_times: tables.stop_times.toReversed() })).trips;

    expect(trip.stopTimes.map(({ stop }) => stop.name)).toEqual(['Markt', 'Schule', 'Park', 'Hafen']);
  });

  it('reads tables with a byte order mark from a subdirectory', () => {
    const files = Object.entries(unzipSync(encodeGtfs(tables))).map(([name, bytes]) => [
      `feed/${name}`,
      Buffer.concat([strToU8('\ufeff'), bytes]),
    ]);

    expect(parseGtfs(zipSync(Object.fromEntries(files))).trips).toHaveLength(1);
  });

  it('rejects a table that is not UTF-8', () => {
    const stops = Buffer.from('stop_id,stop_name,stop_lat,stop_lon\nMarkt,Süd,53.5,10', 'latin1');

    expect(() => parseGtfs(zipSync({ ...unzipSync(encodeGtfs(tables)), 'stops.txt': stops }))).toThrow(
      /stops.txt.*utf-8/,
    );
  });

  it('keeps an open-ended calendar valid today', () => {
    const calendar = [{ ...tables.calendar[0], start_date: '19700101', end_date: '20991231' }];
    const [trip] = parseGtfs(encodeGtfs({ ...tables, calendar })).trips;

    expect(trip.serviceDates.has(new Date().toISOString().slice(0, 10))).toBe(true);
  });

  it.each([
    [1, 'subway'],
    [109, 'suburban'],
    [106, 'rail'],
    [704, 'bus'],
    [1200, 'ferry'],
  ])('reads the route_type %d as %s', (routeType, mode) => {
    const routes = [{ ...tables.routes[0], route_type: routeType }];

    expect(parseGtfs(encodeGtfs({ ...tables, routes })).trips[0].mode).toBe(mode);
  });

  it('names the file, row and value of an undefined stop', () => {
    const archive = encodeGtfs({ ...tables, stops: tables.stops.slice(1) });

    expect(() => parseGtfs(archive)).toThrow('stop_times.txt: row 2: stop_id "Markt" is not defined');
  });

  it('names a missing table', () => {
    const { routes: _routes, ...otherTables } = tables;

    expect(() => parseGtfs(encodeGtfs(otherTables))).toThrow('routes.txt is missing');
  });

  it('merges a station with its bus stop, but not with a distant stop of the same name', () => {
    const stops = tables.stops.map((stop, index) => ({ ...stop, stop_name: index === 0 ? 'U Markt' : 'Markt' }));
    stops[1] = { ...stops[1], stop_lon: REGION_ORIGIN.lng + 0.001 };

    const mergedStops = mergeStops(parseGtfs(encodeGtfs({ ...tables, stops })).trips);

    expect(mergedStops.map(({ name, platforms }) => [name, platforms.length])).toEqual([
      ['U Markt', 2],
      ['Markt', 1],
      ['Markt', 1],
    ]);
  });
});
