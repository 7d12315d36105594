import Car from 'lucide-react-native/icons/car';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pentagon from 'lucide-react-native/icons/pentagon';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DescriptionTab } from '@/components/operations/description/description-tab';
import { DrawingTab } from '@/components/operations/drawing/drawing-tab';
import { LocationsTab } from '@/components/operations/locations/locations-tab';
import { NotesTab } from '@/components/operations/notes/notes-tab';
import { VehiclesTab } from '@/components/operations/vehicles/vehicles-tab';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { OPERATION_TABS } from '@/models/operations/drafts';
import type { OperationRecord } from '@/models/operations/operation-record';

import { PanelHeader } from './panel-header';
import { useOperationView } from './view-state';

const TABS = {
  vehicles: { icon: Car, Content: VehiclesTab },
  drawing: { icon: Pentagon, Content: DrawingTab },
  description: { icon: UserSearch, Content: DescriptionTab },
  notes: { icon: NotebookPen, Content: NotesTab },
  locations: { icon: MapPinPlus, Content: LocationsTab },
};

function PanelTabs() {
  const { t } = useTranslation();
  const view = useOperationView();
  return (
    <View role="tablist" className="flex-row border-b border-line">
      {OPERATION_TABS.map((tab) => {
        const isSelected = tab === view.tab;
        return (
          <Pressable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            onPress={() => view.selectTab(tab)}
            className={`-mb-px min-h-13 flex-1 items-center justify-center gap-0.5 border-b-2 ${isSelected ? 'border-accent' : 'border-transparent'}`}
          >
            <Icon as={TABS[tab].icon} color={isSelected ? 'accent' : 'muted'} />
            <Text
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              className={isSelected ? 'font-semibold text-accent' : 'font-medium'}
            >
              {t(`operations.tabs.${tab}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

interface OperationPanelProps {
  record: OperationRecord;
  isTyping: boolean;
  isWide: boolean;
}

export function OperationPanel({ record, isTyping, isWide }: OperationPanelProps) {
  const { Content } = TABS[useOperationView().tab];
  return (
    <>
      {/* The header stays mounted, because the keyboard may belong to one of its dialogs. */}
      <View className={isTyping ? 'hidden' : 'flex'}>
        <PanelHeader record={record} canExpand={!isWide} />
      </View>
      {isTyping && isWide ? null : <PanelTabs />}
      <Content record={record} />
    </>
  );
}
