import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/common/screen';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useInstalledPacks } from '@/hooks/regions/use-packs';
import { useDependencies } from '@/hooks/use-app';

import { Emblem } from './emblem';

const CREDIT_KEYS = ['map', 'osm', 'offences', 'statutes'] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion } = useDependencies();
  const packInfos = useInstalledPacks().data?.packs.flatMap(({ info }) => info ?? []) ?? [];

  return (
    <Screen title={t('settings.titles.about')}>
      <View className="items-center gap-1">
        <Emblem />
        <Text variant="title" className="mt-2">
          {t('settings.about.appName')}
        </Text>
        <Text variant="secondary">{t('settings.about.version', { version: appVersion })}</Text>
      </View>
      <Section title={t('settings.about.dataSources')} footnote={t('settings.about.disclaimer')}>
        <ListGroup>
          {CREDIT_KEYS.map((key) => (
            <ListRow
              key={key}
              title={t(`settings.about.credits.${key}.title`)}
              subtitle={t(`settings.about.credits.${key}.text`)}
            />
          ))}
          {packInfos.map((info) => (
            <ListRow
              key={info.id}
              title={t('settings.about.region', { name: info.name })}
              subtitle={[...new Set(info.sources.map(({ attribution }) => attribution))].join('\n')}
            />
          ))}
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow title={t('settings.titles.licences')} onPress={() => router.navigate('/settings/licences')} />
      </ListGroup>
    </Screen>
  );
}
