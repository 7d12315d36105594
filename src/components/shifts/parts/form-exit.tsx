import { useEffect } from 'react';

import { DiscardChangesDialog } from '@/components/common/discard-changes-dialog';
import { navigateBack } from '@/components/common/navigate-back';

interface FormExitProps {
  hasChanges: boolean;
  isSaved: boolean;
}

/** Guards unsaved input, and goes back once the form is saved. */
export function FormExit({ hasChanges, isSaved }: FormExitProps) {
  useEffect(() => {
    if (isSaved) {
      navigateBack();
    }
  }, [isSaved]);

  return <DiscardChangesDialog hasChanges={hasChanges && !isSaved} />;
}
