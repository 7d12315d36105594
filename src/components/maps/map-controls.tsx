import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LayerButton } from '@/components/maps/layer-button';
import { IconButton } from '@/components/ui/icon-button';

/** Leaves room for the attribution. */
const BOTTOM_MARGIN = 24;
/** Three buttons with their gaps and margins. */
const MIN_COLUMN_HEIGHT = 200;

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

interface MapControlsProps {
  bottomInset: number;
  /** The height of the map between its insets. A low map gets a row of buttons instead of a column. */
  availableHeight: number;
  hasPrecincts: boolean;
  /** Left out while the map follows its target. */
  onRecenter?(): void;
  children?: ReactNode;
}

export function MapControls({ bottomInset, availableHeight, hasPrecincts, onRecenter, children }: MapControlsProps) {
  const { t } = useTranslation();
  return (
    <View
      className={`absolute right-4 gap-3 ${availableHeight < MIN_COLUMN_HEIGHT ? 'flex-row' : ''}`}
      style={[styles.passThrough, { bottom: bottomInset + BOTTOM_MARGIN }]}
    >
      {onRecenter ? (
        <IconButton
          variant="floating"
          color="accent"
          icon={LocateFixed}
          label={t('maps.recenter')}
          onPress={onRecenter}
        />
      ) : null}
      {children}
      <LayerButton hasPrecincts={hasPrecincts} />
    </View>
  );
}
