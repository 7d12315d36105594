import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { useServices } from '@/hooks/use-app';
import { filterCallSigns, isSameCallSign } from '@/models/operations/call-sign';
import type { VehicleDeployment } from '@/models/operations/vehicle';

interface RecentCallSignChipsProps {
  deployed: VehicleDeployment[];
  filterText?: string;
  onAdd(callSign: string): void;
}

/** A tapped call sign keeps its position until the next mount, so that a double tap cannot add its neighbour. */
export function RecentCallSignChips({ deployed, filterText = '', onAdd }: RecentCallSignChipsProps) {
  const { t } = useTranslation();
  const { preferences } = useServices().operations;
  const isDeployed = (callSign: string) => deployed.some((vehicle) => isSameCallSign(vehicle.callSign, callSign));
  const [recentCallSigns] = useState(() => preferences.getState().recentCallSigns);
  const [tappedCallSigns, setTappedCallSigns] = useState<string[]>([]);
  const callSigns = recentCallSigns.filter((callSign) => !isDeployed(callSign) || tappedCallSigns.includes(callSign));

  function handlePress(callSign: string): void {
    setTappedCallSigns([...tappedCallSigns, callSign]);
    onAdd(callSign);
  }

  return filterCallSigns(callSigns, filterText).map((callSign) => (
    <Chip
      key={callSign}
      label={callSign}
      accessibilityLabel={t('operations.vehicles.addNamed', { callSign })}
      icon={isDeployed(callSign) ? Check : undefined}
      isDisabled={isDeployed(callSign)}
      onPress={() => handlePress(callSign)}
    />
  ));
}
