import { getDistanceMeters } from '@/models/maps/coordinates';

import { buildStreetMap, createStreet, toPosition } from '../../../../../dev/testing/street-map';
import { buildRoadGraph } from '../../../../../tools/packs/navigation/build-graphs';
import { planRoute } from '../plan-route';

function planOnMap(spec, from, to) {
  return planRoute(buildRoadGraph(buildStreetMap(spec)), from, to);
}

function listInstructions(route) {
  return route.manoeuvres.map(({ type, roadName }) => `${type} ${roadName}`.trim());
}

function getEndDistance(route, eastMeters, northMeters) {
  return getDistanceMeters(route.points.at(-1), toPosition(eastMeters, northMeters));
}

describe('access', () => {
  // The direct street is 200 m long and the detour 600 m.
  function measureTrip(directTags, nodeTags = {}) {
    const streets = [
      createStreet({}, [-100, 0], [0, 0]),
      createStreet(directTags, [0, 0], [100, 0], [200, 0]),
      createStreet({}, [0, 0], [0, 200], [200, 200], [200, 0]),
      createStreet({}, [200, 0], [300, 0]),
    ];
    const nodes = [{ point: [100, 0], tags: nodeTags }];
    return Math.round(planOnMap({ streets, nodes }, toPosition(-50, 0), toPosition(250, 0)).distanceMeters / 10) * 10;
  }

  it.each([[{}], [{ oneway: 'yes' }], [{ access: 'no', motorcar: 'yes' }]])(
    'drives through a street with %j',
    (tags) => {
      expect(measureTrip(tags)).toBe(300);
    },
  );

  it.each([
    [{ oneway: '-1' }],
    [{ oneway: 'reversible' }],
    [{ access: 'private' }],
    [{ motor_vehicle: 'agricultural;forestry' }],
    [{ motor_vehicle: 'destination' }],
    [{ highway: 'footway' }],
    [{ maxspeed: 'walk', highway: 'service' }],
  ])('avoids a street with %j', (tags) => {
    expect(measureTrip(tags)).toBe(700);
  });

  it.each([[{ barrier: 'bollard' }], [{ barrier: 'gate', access: 'private' }], [{ barrier: 'gate', locked: 'yes' }]])(
    'does not pass a node with %j',
    (tags) => {
      expect(measureTrip({}, tags)).toBe(700);
    },
  );

  it('passes a gate without access tags', () => {
    expect(measureTrip({}, { barrier: 'gate' })).toBe(300);
  });
});

describe('turn restrictions', () => {
  const streets = [
    createStreet({ name: 'Süd' }, [0, -200], [0, 0]),
    createStreet({ name: 'West' }, [0, 0], [-200, 0]),
    createStreet({ name: 'Nord' }, [0, 0], [0, 200]),
    createStreet({ name: 'Bogen' }, [0, 200], [-200, 200], [-200, 0]),
  ];
  const planWithRestriction = (tags, to) =>
    planOnMap(
      { streets, restrictions: [{ tags, from: 0, via: { point: [0, 0] }, to }] },
      toPosition(0, -100),
      toPosition(-150, 0),
    );

  it('avoids a forbidden turn', () => {
    expect(planWithRestriction({ restriction: 'no_left_turn' }, 1).distanceMeters).toBeGreaterThan(600);
  });

  it('follows a mandatory direction', () => {
    expect(planWithRestriction({ restriction: 'only_straight_on' }, 2).distanceMeters).toBeGreaterThan(600);
  });

  it('ignores a restriction that exempts cars', () => {
    const route = planWithRestriction({ restriction: 'no_left_turn', except: 'motorcar' }, 1);

    expect(listInstructions(route)).toEqual(['left West', 'arrive West']);
  });

  describe('across a via way', () => {
    const spec = {
      streets: [
        createStreet({ oneway: 'yes' }, [0, -200], [0, 0]),
        createStreet({ oneway: 'yes' }, [0, 0], [-20, 0]),
        createStreet({ oneway: 'yes' }, [-20, 0], [-20, -200]),
        createStreet({ oneway: 'yes' }, [200, 0], [0, 0]),
        createStreet({ oneway: 'yes' }, [0, 0], [0, 300], [-20, 300], [-20, 0]),
      ],
      restrictions: [{ tags: { restriction: 'no_u_turn' }, from: 0, via: { streets: [1] }, to: 2 }],
    };

    it('forbids the whole sequence', () => {
      expect(planOnMap(spec, toPosition(0, -100), toPosition(-20, -100)).distanceMeters).toBeCloseTo(820, -1);
    });

    it('permits the same turn after another approach', () => {
      expect(planOnMap(spec, toPosition(100, 0), toPosition(-20, -100)).distanceMeters).toBeCloseTo(220, -1);
    });
  });
});

describe('snapping', () => {
  const parallelStreets = (tags) => [
    createStreet(tags, [0, 0], [400, 0]),
    createStreet({ name: 'Wohnstraße' }, [0, 0], [0, 35], [400, 35]),
  ];

  it('ends on the surface street instead of a nearer tunnel', () => {
    const route = planOnMap({ streets: parallelStreets({ tunnel: 'yes' }) }, toPosition(0, 10), toPosition(200, 10));

    expect(getEndDistance(route, 200, 35)).toBeLessThan(1);
  });

  it('ends on the street of the address instead of a nearer one', () => {
    const destination = { ...toPosition(200, 10), street: 'WOHNSTRASSE' };

    const route = planOnMap({ streets: parallelStreets({ name: 'Hinterweg' }) }, toPosition(0, 10), destination);

    expect(getEndDistance(route, 200, 35)).toBeLessThan(1);
  });

  describe('on a motorway', () => {
    const streets = [
      createStreet({ highway: 'motorway' }, [10, 0], [10, 2000]),
      createStreet({ highway: 'motorway' }, [-10, 2000], [-10, 0]),
      createStreet({ highway: 'motorway_link', oneway: 'yes' }, [10, 2000], [-10, 2000]),
      createStreet({ highway: 'motorway_link', oneway: 'yes' }, [-10, 0], [10, 0]),
    ];

    it('starts on the carriageway that matches the heading', () => {
      const route = planOnMap({ streets }, { ...toPosition(-6, 500), headingDegrees: 0 }, toPosition(10, 1500));

      expect(route.distanceMeters).toBeCloseTo(1000, -1);
    });

    it('ends on the carriageway of the given direction', () => {
      const destination = { ...toPosition(6, 1500), kind: 'motorway', headingDegrees: 180 };

      expect(getEndDistance(planOnMap({ streets }, toPosition(10, 500), destination), -10, 1500)).toBeLessThan(1);
    });
  });

  it('loops back to a destination behind the origin on a one-way street', () => {
    const streets = [createStreet({ oneway: 'yes' }, [0, 0], [200, 0], [200, 200], [0, 200], [0, 0])];

    expect(planOnMap({ streets }, toPosition(150, 0), toPosition(50, 0)).distanceMeters).toBeCloseTo(700, -1);
  });

  it('ends on the nearest connected street if the nearest one cannot be entered', () => {
    const streets = [
      createStreet({}, [0, 0], [200, 0], [400, 0]),
      createStreet({ oneway: 'yes' }, [200, 100], [200, 0]),
    ];

    expect(getEndDistance(planOnMap({ streets }, toPosition(0, 0), toPosition(200, 90)), 200, 0)).toBeLessThan(1);
  });

  it('returns null for a destination more than 1 km from any road', () => {
    expect(
      planOnMap({ streets: [createStreet({}, [0, 0], [200, 0])] }, toPosition(0, 0), toPosition(0, 1500)),
    ).toBeNull();
  });

  it('returns a route of length 0 when origin and destination coincide', () => {
    const route = planOnMap({ streets: [createStreet({}, [0, 0], [200, 0])] }, toPosition(50, 0), toPosition(50, 0));

    expect(route).toMatchObject({ distanceMeters: 0, manoeuvres: [{ type: 'arrive' }] });
  });
});

describe('manoeuvres', () => {
  const crossing = [
    createStreet({ name: 'Hauptstraße' }, [0, -200], [0, 0], [0, 200]),
    createStreet({ name: 'Querweg' }, [-200, 0], [0, 0], [200, 0]),
  ];

  it('names the turn, the street and the side of the destination', () => {
    const route = planOnMap({ streets: crossing }, toPosition(0, -100), toPosition(100, 15));

    expect(listInstructions(route)).toEqual(['right Querweg', 'arriveLeft Querweg']);
  });

  it('gives no instruction for driving straight on', () => {
    expect(listInstructions(planOnMap({ streets: crossing }, toPosition(0, -100), toPosition(0, 100)))).toEqual([
      'arrive Hauptstraße',
    ]);
  });

  it('starts with a U-turn when the destination lies behind the heading', () => {
    const route = planOnMap({ streets: crossing }, { ...toPosition(0, 50), headingDegrees: 0 }, toPosition(0, -100));

    expect(route.manoeuvres[0]).toMatchObject({ type: 'uTurn', offsetMeters: 0 });
  });

  it('counts roundabout exits without entries and service roads', () => {
    const streets = [
      createStreet({ junction: 'roundabout' }, [0, -20], [14, -14], [20, 0], [14, 14], [0, 20], [-20, 0], [0, -20]),
      createStreet({}, [0, -200], [0, -20]),
      createStreet({ highway: 'service' }, [14, -14], [100, -100]),
      createStreet({}, [20, 0], [200, 0]),
      createStreet({ oneway: 'yes' }, [100, 100], [14, 14]),
      createStreet({ name: 'Nordweg' }, [0, 20], [0, 200]),
    ];

    const route = planOnMap({ streets }, toPosition(0, -100), toPosition(0, 100));

    expect(route.manoeuvres[0]).toMatchObject({ type: 'roundabout', exitNumber: 2, roadName: 'Nordweg' });
  });

  it('announces the ramp, the merge and the exit of a motorway with their signposts', () => {
    const link = { highway: 'motorway_link', oneway: 'yes' };
    const streets = [
      createStreet({ highway: 'motorway', ref: 'A 7' }, [0, -500], [0, 400], [0, 2000], [0, 3000]),
      createStreet({ name: 'Landstraße' }, [400, 0], [100, 0], [50, 0]),
      createStreet({ ...link, destination: 'Flensburg;Kiel' }, [100, 0], [90, 100], [0, 400]),
      createStreet({ ...link, destination: 'Stellingen' }, [0, 2000], [40, 2200], [100, 2400]),
      createStreet({ name: 'Kieler Straße' }, [100, 2400], [150, 2600]),
    ];

    const route = planOnMap({ streets }, toPosition(300, 0), toPosition(150, 2600));

    expect(route.manoeuvres.slice(0, 3)).toMatchObject([
      { type: 'rampRight', roadName: 'A 7', signpost: 'Flensburg, Kiel' },
      { type: 'merge', roadName: 'A 7' },
      { type: 'exitRight', roadName: 'Kieler Straße', signpost: 'Stellingen' },
    ]);
  });

  it('tells the driver which side of a fork to keep', () => {
    const streets = [
      createStreet({ name: 'Stamm' }, [0, -200], [0, 0]),
      createStreet({ name: 'Links' }, [0, 0], [-50, 200]),
      createStreet({ name: 'Rechts' }, [0, 0], [50, 200]),
    ];

    expect(listInstructions(planOnMap({ streets }, toPosition(0, -100), toPosition(-50, 200)))[0]).toBe(
      'keepLeft Links',
    );
  });

  it('joins two left turns across a central reservation into a U-turn', () => {
    const carriageway = { name: 'Allee', oneway: 'yes' };
    const streets = [
      createStreet(carriageway, [0, -200], [0, 0], [0, 200]),
      createStreet(carriageway, [-20, 200], [-20, 0], [-20, -200]),
      createStreet({}, [0, 0], [-20, 0]),
    ];

    expect(listInstructions(planOnMap({ streets }, toPosition(0, -100), toPosition(-20, -100)))).toEqual([
      'uTurn Allee',
      'arrive Allee',
    ]);
  });
});
