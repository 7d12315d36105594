import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';

import { SearchAreaPanel } from '@/components/navigation/search-area-panel';
import { PanelList, PanelScrollView } from '@/components/operations/active/panel-parts';
import { useOperationView } from '@/components/operations/active/view-state';
import { DeparturesRow } from '@/components/operations/locations/departures-row';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useDraft } from '@/hooks/operations/use-draft';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { DRAWING_TOOLS } from '@/models/operations/drafts';
import type { OperationRecord } from '@/models/operations/operation-record';

import { ShapeEditor } from './shape-editor';
import { ShapeRow } from './shape-row';
import { TOOL_ICONS } from './tool-icons';

interface DrawingTabProps {
  record: OperationRecord;
}

export function DrawingTab({ record: { operation, shapes } }: DrawingTabProps) {
  const { t } = useTranslation();
  const view = useOperationView();
  const [draft, setDraft] = useDraft('shape');
  const guardRemoval = useDoubleTapGuard();

  if (view.isSearchOpen) {
    return (
      <PanelScrollView key="search">
        <SearchAreaPanel operation={operation} onBack={() => view.selectTab('drawing')} />
        <DeparturesRow scene={operation.address} since={operation.offenceAt ?? operation.startedAt} />
      </PanelScrollView>
    );
  }
  if (draft !== undefined) {
    return <ShapeEditor operationId={operation.id} draft={draft} onChange={setDraft} />;
  }
  return (
    <PanelScrollView>
      <ChipRow isScrollable={shapes.length > 0}>
        <Chip isAccent icon={Radar} label={t('operations.drawing.search')} onPress={view.openSearch} />
        {DRAWING_TOOLS.map((kind) => (
          <Chip
            key={kind}
            icon={TOOL_ICONS[kind]}
            label={t(`operations.drawing.tools.${kind}`)}
            onPress={() => {
              view.collapsePanel();
              setDraft({ kind, points: [], label: '' });
            }}
          />
        ))}
      </ChipRow>
      {shapes.length === 0 ? <Text variant="secondary">{t('operations.drawing.empty')}</Text> : null}
      <PanelList>
        {shapes.toReversed().map((shape) => (
          <ShapeRow key={shape.id} shape={{ ...shape, operationId: operation.id }} guardRemoval={guardRemoval} />
        ))}
      </PanelList>
    </PanelScrollView>
  );
}
