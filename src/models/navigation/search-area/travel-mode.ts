export const TRAVEL_MODES = ['foot', 'bicycle', 'car'] as const;

export type TravelMode = (typeof TRAVEL_MODES)[number];

/** The assumed mean speed of a fleeing person. In a network, bicycles and cars use the speed of each edge. */
export const ESCAPE_SPEEDS_KMH: Record<TravelMode, number> = { foot: 9, bicycle: 20, car: 50 };

/** The search area stops growing after this time, when a close-range search has lost its meaning. */
export const MAX_ESCAPE_SECONDS = 30 * 60;
