import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/hooks/use-app';
import type { SearchResult } from '@/models/addresses/search-result';
import type { Coordinates } from '@/models/maps/coordinates';

export interface OnlineSearch {
  /** Returns to `idle` when the text changes. */
  status: 'idle' | 'searching' | 'offline' | 'answered';
  results: SearchResult[];
  isNoticeOpen: boolean;
  /** Sends the text, or first opens the notice of who receives it. */
  submit(): void;
  acceptNotice(): void;
  closeNotice(): void;
}

/** A mutation, not a query: nothing but a submit may send the text off the device. */
export function useOnlineSearch(text: string, origin: Coordinates | null): OnlineSearch {
  const { searchOnline, settingsStore } = useServices().addresses;
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const { mutate, data, variables, isPending } = useMutation({
    mutationFn: (sentText: string) => searchOnline(sentText, origin),
  });

  function getStatus(): OnlineSearch['status'] {
    if (variables !== text) {
      return 'idle';
    }
    if (isPending) {
      return 'searching';
    }
    return data?.isOffline === false ? 'answered' : 'offline';
  }

  const status = getStatus();
  return {
    status,
    results: status === 'answered' && data?.isOffline === false ? data.value : [],
    isNoticeOpen,
    submit() {
      if (text === '' || status === 'searching') {
        return;
      }
      if (settingsStore.getState().hasAcceptedOnlineNotice) {
        mutate(text);
      } else {
        setIsNoticeOpen(true);
      }
    },
    acceptNotice() {
      settingsStore.setState({ hasAcceptedOnlineNotice: true });
      setIsNoticeOpen(false);
      mutate(text);
    },
    closeNotice: () => setIsNoticeOpen(false),
  };
}
