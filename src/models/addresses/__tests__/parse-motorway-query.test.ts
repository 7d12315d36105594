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
    'A5 km 570+500 RiFa Karlsruhe',
    'A5 km 570, 5 Richtungsfahrbahn Karlsruhe',
    'A5 Frankfurt-Karlsruhe BKM 570,5',
  ])('reads %s', (text) => {
    expect(parseMotorwayQuery(text)).toEqual({
      road: 'A5',
      kilometre: 570.5,
      direction: 'Karlsruhe',
      detail: '',
      isUnambiguous: true,
    });
  });

  it.each([
    ['the kilometre', 'A5 Ri Basel 2. Spur km 570'],
    ["the kilometre's decimals", 'A5 Ri Basel km 570, 2. Spur'],
  ])('does not read the number of a lane as %s', (_description, text) => {
    expect(parseMotorwayQuery(text)).toMatchObject({ kilometre: 570, detail: '2. Spur' });
  });

  it('reads a compass adjective as the direction', () => {
    expect(parseMotorwayQuery('A5 km 570 in südlicher Richtung')).toMatchObject({ direction: 'süd', detail: '' });
  });

  it('marks a text that can be a block address', () => {
    expect(parseMotorwayQuery('A1 2')).toMatchObject({ kilometre: 2, isUnambiguous: false });
  });

  it.each(['A5', 'A5 km', 'Hauptstr 12 a 3. OG', 'Via Appia 5 7', 'A1 68159'])('returns null for %s', (text) => {
    expect(parseMotorwayQuery(text)).toBeNull();
  });
});
