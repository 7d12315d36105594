import { formatDecimal, formatDistance, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import { isArrival, type Manoeuvre } from '../routing/route';
import { type Announcement, roundGuidanceDistance } from './announcements';

/** Returns "Rechts abbiegen" or "Im Kreisverkehr die zweite Ausfahrt nehmen". */
function describeAction({ type, exitNumber }: Manoeuvre): string {
  const ordinals = t('navigation.voice.ordinals', { returnObjects: true });
  const exit = exitNumber === null ? '' : (ordinals.at(exitNumber - 1) ?? `${exitNumber}.`);
  return t(`navigation.manoeuvres.${type}`, { exit });
}

/** Returns the action in few words: "Rechts abbiegen" or "2. Ausfahrt". */
export function describeShortAction(manoeuvre: Manoeuvre): string {
  const { exitNumber } = manoeuvre;
  return exitNumber === null ? describeAction(manoeuvre) : t('navigation.instruction.exitNumber', { exitNumber });
}

/** Returns "Heußweg" or "A 7 · Ri. Flensburg"; empty for an unnamed road and for the arrival. */
export function describeRoad(manoeuvre: Manoeuvre): string {
  const { roadName, signpost } = manoeuvre;
  return isArrival(manoeuvre)
    ? ''
    : joinDetails(roadName, signpost && t('navigation.instruction.signpost', { signpost }));
}

/** Returns the whole instruction, such as "Rechts auffahren auf A 7 Richtung Flensburg". */
export function describeInstruction(manoeuvre: Manoeuvre): string {
  const { type, roadName: road, signpost } = manoeuvre;
  const action = describeAction(manoeuvre);
  if (isArrival(manoeuvre)) return action;
  // At an exit, the driver looks for the sign, not for the road at the end of the ramp.
  const isSignpostedExit = signpost !== '' && (type === 'exitLeft' || type === 'exitRight');
  const withRoad = road === '' || isSignpostedExit ? action : t('navigation.instruction.ontoRoad', { action, road });
  return signpost === '' ? withRoad : t('navigation.instruction.towards', { action: withRoad, signpost });
}

/** Returns "150 m", "1,2 km", or "Jetzt" within 15 m. */
export function describeManoeuvreDistance(meters: number): string {
  const roundedMeters = roundGuidanceDistance(meters);
  return roundedMeters <= 10 ? t('navigation.guidance.now') : formatDistance(roundedMeters);
}

function prefixDistance(instruction: string, meters: number): string {
  const roundedMeters = roundGuidanceDistance(meters);
  if (roundedMeters < 1000) return t('navigation.voice.inMeters', { value: roundedMeters, instruction });
  if (roundedMeters === 1000) return t('navigation.voice.inOneKilometer', { instruction });
  const value = formatDecimal(roundedMeters / 1000, roundedMeters % 1000 === 0 || roundedMeters > 5000 ? 0 : 1);
  return t('navigation.voice.inKilometers', { value, instruction });
}

export function buildVoicePrompt(
  { manoeuvre, stage, distanceMeters }: Announcement,
  following: Manoeuvre | null,
): string {
  const instruction = describeInstruction(manoeuvre);
  if (stage !== 'now') return prefixDistance(instruction, distanceMeters);
  return following === null
    ? instruction
    : t('navigation.voice.then', { instruction, following: describeAction(following) });
}
