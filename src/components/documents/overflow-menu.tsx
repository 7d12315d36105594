import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Sheet } from '@/components/common/sheet';
import type { IconComponent } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup, ListRow } from '@/components/ui/list';

export interface MenuItem {
  title: string;
  icon: IconComponent;
  isDestructive?: boolean;
  isHidden?: boolean;
  onPress(): void;
}

interface OverflowMenuProps {
  title: string;
  items: MenuItem[];
}

/** A header button that opens a sheet of actions. */
export function OverflowMenu({ title, items }: OverflowMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleSelect(item: MenuItem): void {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('documents.moreActions')} onPress={handleOpen} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {items
            .filter((item) => !item.isHidden)
            .map((item) => (
              <ListRow
                key={item.title}
                title={item.title}
                icon={item.icon}
                isDestructive={item.isDestructive}
                hasChevron={false}
                onPress={() => handleSelect(item)}
              />
            ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
