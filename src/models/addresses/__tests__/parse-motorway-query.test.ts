import { parseMotorwayQuery } from '@/models/addresses/query/parse-motorway-query';

describe('parseMotorwayQuery', () => {
  it.each([
    'A5 km 570,5 Ri Karlsruhe',
    'a 5 570.5 Karlsruhe',
    'BAB 5, Km 570,500, Fahrtrichtung Karlsruhe',
    'BAB A5 km570,5 FR Karlsruhe',
    'A5 Richtung Karlsruhe bei km 570,5',
    'km 570,5 A5 Ri. Karlsruhe',
    'A5 570,5km in Richtung Karlsruhe',
    'A5,570,5,Karlsruhe',
  ])('reads %s', (text) => {
    expect(parseMotorwayQuery(text)).toEqual({
      road: 'A5',
      kilometre: 570.5,
      direction: 'Karlsruhe',
      isUnambiguous: true,
    });
  });

  it('marks a text that can be a block address', () => {
    expect(parseMotorwayQuery('A1 2')).toMatchObject({ kilometre: 2, isUnambiguous: false });
  });

  it.each(['A5', 'A5 km', 'Hauptstr 12 a 3. OG', 'Via Appia 5 7', 'A1 68159'])('returns null for %s', (text) => {
    expect(parseMotorwayQuery(text)).toBeNull();
  });
});
