import type { PrecinctArea } from '@/models/regions/precinct';

import { subdividePath } from '../plane';
import { PRECINCT_OUTLINES, projectPlanPoint } from './plan';

export function getPrecinctAreas(): PrecinctArea[] {
  return Object.entries(PRECINCT_OUTLINES).map(([id, outline]) => ({
    id,
    rings: [
      subdividePath([...outline, outline[0]], 25)
        .slice(0, -1)
        .map(projectPlanPoint),
    ],
  }));
}
