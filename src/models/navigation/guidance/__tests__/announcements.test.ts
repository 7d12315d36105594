import { findDueAnnouncement, roundGuidanceDistance } from '../announcements';

const manoeuvre = { type: 'right' };

function listAnnouncements(startMeters, speedKmh) {
  const announcements = [];
  for (let meters = startMeters; meters >= 0; meters -= 10) {
    const due = findDueAnnouncement(
      { manoeuvre, manoeuvreDistanceMeters: meters },
      speedKmh,
      announcements.at(-1) ?? null,
    );
    if (due !== null) announcements.push(due);
  }
  return announcements.map(({ stage, distanceMeters }) => `${stage} ${distanceMeters}`);
}

it('announces a distant manoeuvre once for each stage', () => {
  expect(listAnnouncements(2000, 36)).toEqual(['preview 2000', 'approach 300', 'now 60']);
});

it('announces earlier at motorway speed', () => {
  expect(listAnnouncements(5000, 144)).toEqual(['preview 5000', 'approach 1200', 'now 240']);
});

it('leaves time for one prompt to finish before the next', () => {
  expect(listAnnouncements(320, 36)).toEqual(['preview 320', 'approach 240', 'now 60']);
});

it.each([
  [144, 140],
  [330, 350],
  [1249, 1200],
])('rounds %d m to %d m', (meters, expected) => {
  expect(roundGuidanceDistance(meters)).toBe(expected);
});
