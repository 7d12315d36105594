import Armchair from 'lucide-react-native/icons/armchair';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Beer from 'lucide-react-native/icons/beer';
import Bike from 'lucide-react-native/icons/bike';
import Bus from 'lucide-react-native/icons/bus';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import FileText from 'lucide-react-native/icons/file-text';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import IdCard from 'lucide-react-native/icons/id-card';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Milestone from 'lucide-react-native/icons/milestone';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Package from 'lucide-react-native/icons/package';
import Ruler from 'lucide-react-native/icons/ruler';
import Scooter from 'lucide-react-native/icons/scooter';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Split from 'lucide-react-native/icons/split';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Weight from 'lucide-react-native/icons/weight';
import Wrench from 'lucide-react-native/icons/wrench';

import type { IconComponent } from '@/components/ui/icon';
import type { OffenceTopic } from '@/models/offences/offence';

export const TOPIC_ICONS: Record<OffenceTopic, IconComponent> = {
  speed: Gauge,
  parking: SquareParking,
  driver: Smartphone,
  signals: Siren,
  alcohol: Beer,
  occupants: Armchair,
  rightOfWay: OctagonAlert,
  turning: CornerUpLeft,
  overtaking: ChevronsUp,
  distance: Ruler,
  lanes: Split,
  restrictions: Ban,
  motorway: Milestone,
  accidents: TriangleAlert,
  bicycle: Bike,
  scooter: Scooter,
  licence: IdCard,
  registration: FileText,
  inspection: BadgeCheck,
  lights: Lightbulb,
  equipment: Wrench,
  load: Package,
  overload: Weight,
  busStops: Bus,
  pedestrian: Footprints,
  roadUse: TrafficCone,
};
