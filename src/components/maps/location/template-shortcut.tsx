import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/lib/format';
import { statusColors } from '@/lib/theme/colors';
import type { AddressRef } from '@/models/addresses/address-ref';
import type { LocationTemplate } from '@/models/templates/location-template';

interface TemplateShortcutProps {
  template: LocationTemplate;
}

export function TemplateShortcut({ template }: TemplateShortcutProps) {
  const { t } = useTranslation();
  return (
    <Card stripeColor={statusColors.staging} className="py-1">
      <ListRow
        icon={Bookmark}
        title={template.name}
        subtitle={joinDetails(
          t('maps.location.template'),
          t('templates.stagingCount', { count: template.stagingPositions.length }),
        )}
        onPress={() => router.push(`/templates/${template.id}`)}
      />
      {template.notes ? (
        <Text variant="secondary" numberOfLines={4} className="mb-2.5 text-foreground">
          {template.notes}
        </Text>
      ) : null}
    </Card>
  );
}

interface CreateTemplateButtonProps {
  address: AddressRef;
}

export function CreateTemplateButton({ address }: CreateTemplateButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon={BookmarkPlus}
      label={t('maps.location.createTemplate')}
      onPress={() => router.push({ pathname: '/templates/new', params: { address: JSON.stringify(address) } })}
    />
  );
}
