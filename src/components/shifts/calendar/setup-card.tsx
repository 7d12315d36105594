import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

import { FederalStateField } from '../federal-state-field';

export function SetupCard() {
  const { t } = useTranslation();
  return (
    <Card className="gap-4">
      <View className="gap-1">
        <Text variant="heading" role="heading">
          {t('shifts.calendar.setupTitle')}
        </Text>
        <Text className="text-muted">{t('shifts.calendar.setupMessage')}</Text>
      </View>
      <FederalStateField />
      <Button
        icon={Repeat}
        label={t('shifts.calendar.createPattern')}
        onPress={() => router.navigate('/shifts/pattern')}
      />
    </Card>
  );
}
