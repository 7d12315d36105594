import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text, TextSpan } from '@/components/ui/text';
import { useBackButton } from '@/hooks/use-back-button';
import { joinDetails } from '@/lib/format';
import { formatPrecinct } from '@/models/addresses/format-address';
import { getWeapons } from '@/models/operations/description';
import { describeOffenceTime } from '@/models/operations/offence-time';
import type { OperationRecord } from '@/models/operations/operation-record';

import { OffenceSheet } from './offence-sheet';
import { OperationMenu } from './operation-menu';
import { useOperationView } from './view-state';

/** Android's back button uncovers the map before it leaves the screen. */
function CollapseButton() {
  const { t } = useTranslation();
  const { collapsePanel } = useOperationView();
  useBackButton(collapsePanel);
  return <IconButton icon={ChevronDown} label={t('operations.screen.collapsePanel')} onPress={collapsePanel} />;
}

interface PanelHeaderProps {
  record: OperationRecord;
  canExpand: boolean;
}

export function PanelHeader({ record, canExpand }: PanelHeaderProps) {
  const { t } = useTranslation();
  const { isExpanded, expandPanel } = useOperationView();
  const [openSheet, setOpenSheet] = useState<'offence' | 'menu' | null>(null);
  const { operation } = record;
  const { address, reason } = operation;
  const offence = joinDetails(reason, describeOffenceTime(operation));
  const precinct = address.precinctId === null ? '' : formatPrecinct(address.precinctId);
  const weapons = getWeapons(record.subjects);
  const closeSheet = () => setOpenSheet(null);

  return (
    <View className="flex-row items-center pt-2.5 pr-1 pb-1 pl-4">
      <Pressable
        accessibilityHint={t('operations.offence.editHint')}
        onPress={() => setOpenSheet('offence')}
        className="min-h-12 flex-1 justify-center"
      >
        <Text variant="heading" numberOfLines={2}>
          {address.label}
          {address.detail ? (
            <TextSpan className="text-sm font-normal text-muted">{` · ${address.detail}`}</TextSpan>
          ) : null}
        </Text>
        <Text variant="secondary" isTabular numberOfLines={2}>
          {offence || <TextSpan className="font-medium text-accent">{t('operations.offence.add')}</TextSpan>}
          {precinct ? ` · ${precinct}` : null}
        </Text>
        {weapons.length > 0 ? (
          <View className="flex-row items-center gap-1">
            <Icon as={TriangleAlert} size={14} color="error" />
            <Text variant="label" numberOfLines={1} className="shrink font-semibold text-error">
              {t('operations.subjects.armed', { weapons: weapons.join(', ') })}
            </Text>
          </View>
        ) : null}
      </Pressable>
      {canExpand && isExpanded ? <CollapseButton /> : null}
      {canExpand && !isExpanded ? (
        <IconButton icon={ChevronUp} label={t('operations.screen.expandPanel')} onPress={expandPanel} />
      ) : null}
      <IconButton icon={EllipsisVertical} label={t('operations.menu.open')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'offence' ? <OffenceSheet operation={operation} onClose={closeSheet} /> : null}
      {openSheet === 'menu' ? <OperationMenu operation={operation} onClose={closeSheet} /> : null}
    </View>
  );
}
