import { createContext, use, useState } from 'react';
import { Keyboard } from 'react-native';

import { useDraft } from '@/hooks/operations/use-draft';
import type { Coordinates } from '@/models/maps/coordinates';
import type { OperationTab } from '@/models/operations/drafts';

/** What the panel and the map of the active operation show. */
export interface OperationView {
  tab: OperationTab;
  /** The panel covers the map. */
  isExpanded: boolean;
  /** The drawing tab shows the search radius and sectors. */
  isSearchOpen: boolean;
  /** The drawing or location that the map was asked to show. */
  focus: { id: string; points: Coordinates[] } | null;
  selectTab(tab: OperationTab): void;
  expandPanel(): void;
  collapsePanel(): void;
  openSearch(): void;
  showOnMap(id: string, points: Coordinates[]): void;
}

export const OperationViewContext = createContext<OperationView | null>(null);

export function useOperationView(): OperationView {
  const view = use(OperationViewContext);
  if (view === null) {
    throw new Error('OperationViewContext is null: render this component inside ActiveOperationLayout');
  }
  return view;
}

export function useOperationViewState(): OperationView {
  const [tab = 'vehicles', setTab] = useDraft('tab');
  const [isExpanded, setIsExpanded] = useState(tab === 'description');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [focus, setFocus] = useState<OperationView['focus']>(null);

  function collapsePanel(): void {
    Keyboard.dismiss();
    setIsExpanded(false);
  }

  function selectTab(nextTab: OperationTab): void {
    Keyboard.dismiss();
    setTab(nextTab);
    setIsExpanded(nextTab === 'description');
    setIsSearchOpen(false);
    setFocus(null);
  }

  return {
    tab,
    isExpanded,
    isSearchOpen,
    focus,
    selectTab,
    collapsePanel,
    expandPanel: () => setIsExpanded(true),
    openSearch() {
      selectTab('drawing');
      setIsSearchOpen(true);
    },
    showOnMap(id, points) {
      collapsePanel();
      setFocus({ id, points });
    },
  };
}
