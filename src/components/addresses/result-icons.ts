import Bed from 'lucide-react-native/icons/bed';
import Building from 'lucide-react-native/icons/building';
import BusFront from 'lucide-react-native/icons/bus-front';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Fuel from 'lucide-react-native/icons/fuel';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hospital from 'lucide-react-native/icons/hospital';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Milestone from 'lucide-react-native/icons/milestone';
import Route from 'lucide-react-native/icons/route';
import Shield from 'lucide-react-native/icons/shield';
import Split from 'lucide-react-native/icons/split';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Store from 'lucide-react-native/icons/store';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';

import type { IconComponent } from '@/components/ui/icon';
import type { AddressRef } from '@/models/addresses/address-ref';
import type { FeatureCategory } from '@/models/addresses/search-feature';

export const RESULT_ICONS: Record<AddressRef['kind'] | FeatureCategory, IconComponent> = {
  address: MapPin,
  street: Route,
  intersection: Split,
  motorway: Milestone,
  point: Crosshair,
  stop: BusFront,
  poi: Building,
  hospital: Hospital,
  school: GraduationCap,
  police: Shield,
  fuel: Fuel,
  parking: SquareParking,
  park: Trees,
  shop: Store,
  restaurant: Utensils,
  hotel: Bed,
  junction: Milestone,
  place: MapIcon,
  other: Building,
};
