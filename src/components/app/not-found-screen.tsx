import { NotFoundState } from '@/components/common/query-state';
import { ScreenFrame } from '@/components/common/screen';
import { BackButton } from '@/components/common/screen-header';

export function NotFoundScreen() {
  return (
    <ScreenFrame>
      <BackButton />
      <NotFoundState />
    </ScreenFrame>
  );
}
