import { buildVoicePrompt, describeInstruction } from '../instructions';
import { buildLiveContent } from '../live-content';
import { getSystemMapsUrl } from '../system-maps-url';

const buildManoeuvre = (fields) => ({ type: 'right', roadName: '', signpost: '', exitNumber: null, ...fields });

describe('instructions', () => {
  it.each([
    [{}, 'Rechts abbiegen'],
    [
      { type: 'roundabout', exitNumber: 3, roadName: 'Lindenallee' },
      'Im Kreisverkehr die dritte Ausfahrt nehmen auf Lindenallee',
    ],
    [{ type: 'rampRight', roadName: 'A 7', signpost: 'Flensburg' }, 'Rechts auffahren auf A 7 Richtung Flensburg'],
    [{ type: 'exitRight', roadName: 'Kieler Straße', signpost: 'Stellingen' }, 'Ausfahrt nehmen Richtung Stellingen'],
  ])('describes %j', (fields, expected) => {
    expect(describeInstruction(buildManoeuvre(fields))).toBe(expected);
  });

  it.each([
    [980, 'In einem Kilometer: Rechts abbiegen'],
    [1520, 'In 1,5 Kilometern: Rechts abbiegen'],
    [8400, 'In 8 Kilometern: Rechts abbiegen'],
  ])('speaks a distance of %d m', (distanceMeters, expected) => {
    expect(buildVoicePrompt({ manoeuvre: buildManoeuvre(), stage: 'preview', distanceMeters }, null)).toBe(expected);
  });

  it('adds a manoeuvre that follows closely', () => {
    const announcement = { manoeuvre: buildManoeuvre(), stage: 'now', distanceMeters: 40 };

    expect(buildVoicePrompt(announcement, buildManoeuvre({ type: 'left' }))).toBe(
      'Rechts abbiegen. Danach: Links abbiegen',
    );
  });
});

describe('buildLiveContent', () => {
  const nowMs = Date.parse('2027-01-10T00:12:00Z');
  const operation = { addressLabel: 'Osterstraße 12', startedAt: '2027-01-10T00:10:00Z', arrivedAt: null };
  const step = {
    manoeuvre: buildManoeuvre({ roadName: 'Heußweg' }),
    manoeuvreDistanceMeters: 148,
    remainingMeters: 900,
    remainingSeconds: 180,
  };
  const shift = { title: 'Nachtdienst' };
  const buildContent = (fields) =>
    buildLiveContent({
      nowMs,
      operation: null,
      step: null,
      shift: null,
      currentAddressLabel: 'Osterstraße Höhe 112',
      lastFixMs: nowMs,
      isAddressHidden: false,
      isExpiring: false,
      ...fields,
    });

  it('returns null without an operation or a shift', () => {
    expect(buildContent({})).toBeNull();
  });

  it('puts an operation before a shift', () => {
    expect(buildContent({ operation, step, shift }).title).toBe('150 m · Rechts abbiegen');
  });

  it('shows the address without a route', () => {
    expect(buildContent({ operation })).toMatchObject({
      title: 'Anfahrt',
      subtitle: 'Osterstraße 12',
      footer: 'seit 01:10 Uhr',
    });
  });

  it('drops the turn after 30 s without a fix', () => {
    expect(buildContent({ operation, step, lastFixMs: nowMs - 31_000 })).toMatchObject({
      title: 'Anfahrt',
      footer: 'Kein GPS-Empfang',
    });
  });

  it('gives the time of a stale position during a shift', () => {
    expect(buildContent({ shift, lastFixMs: nowMs - 120_000 }).subtitle).toBe('Letzter Standort 01:10 Uhr');
  });

  it.each([
    [{ operation, step }],
    [{ operation }],
    [{ operation: { ...operation, arrivedAt: operation.startedAt } }],
    [{ shift }],
  ])('names no street when the address is hidden (case %#)', (fields) => {
    expect(JSON.stringify(buildContent({ ...fields, isAddressHidden: true }))).not.toMatch(/Osterstraße|Heußweg/);
  });
});

it('links to Google Maps on Android, with coordinates only', () => {
  expect(getSystemMapsUrl('android', { lat: 53.5, lng: 10, label: 'Osterstraße 12' })).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=53.500000,10.000000&travelmode=driving&dir_action=navigate',
  );
});
