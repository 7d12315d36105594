import { INFORMATION_SIGNS } from './drawings/information-signs';
import { MANDATORY_SIGNS } from './drawings/mandatory-signs';
import { PARKING_SIGNS } from './drawings/parking-signs';
import { PRIORITY_SIGNS } from './drawings/priority-signs';
import { PROHIBITION_SIGNS } from './drawings/prohibition-signs';
import { ROAD_MARKINGS } from './drawings/road-markings';
import { ZONE_SIGNS } from './drawings/zone-signs';
import type { SignDrawings } from './sign-parts';

export const SIGN_DRAWINGS: SignDrawings = {
  ...PRIORITY_SIGNS,
  ...MANDATORY_SIGNS,
  ...PROHIBITION_SIGNS,
  ...PARKING_SIGNS,
  ...ZONE_SIGNS,
  ...INFORMATION_SIGNS,
  ...ROAD_MARKINGS,
};
