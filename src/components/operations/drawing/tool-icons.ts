import Construction from 'lucide-react-native/icons/construction';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pentagon from 'lucide-react-native/icons/pentagon';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import SquareParking from 'lucide-react-native/icons/square-parking';

import type { IconComponent } from '@/components/ui/icon';
import type { MapShapeKind } from '@/models/maps/map-shape';

export const TOOL_ICONS: Record<MapShapeKind, IconComponent> = {
  cordon: Pentagon,
  searchArea: SquareDashed,
  staging: SquareParking,
  cordonLine: Construction,
  marker: MapPin,
};
