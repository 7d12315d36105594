import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DiscardChangesDialog } from '@/components/common/discard-changes-dialog';
import { FormTextField } from '@/components/common/form-text-field';
import { navigateBack } from '@/components/common/navigate-back';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/hooks/documents/use-documents';
import { useServices, useShowToast } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import {
  EMPTY_PROFILE,
  formatSenderLines,
  MAX_PROFILE_FIELD_LENGTH,
  type Profile,
  profileSchema,
} from '@/models/documents/profile';

import { PendingScreen } from './pending-screen';

function LetterheadPreview({ control }: { control: Control<Profile> }) {
  const { t } = useTranslation();
  const [firstLine, ...otherLines] = formatSenderLines({ ...EMPTY_PROFILE, ...useWatch({ control }) });

  return (
    <Section title={t('documents.profile.preview')} footnote={t('documents.profile.intro')}>
      <Card className="bg-paper">
        <View className="min-h-16 gap-0.5 border-b border-ink pb-2">
          <Text variant="label" className="font-semibold text-ink">
            {firstLine ?? t('documents.profile.previewEmpty')}
          </Text>
          {otherLines.map((line) => (
            <Text key={line} variant="caption" className="text-ink">
              {line}
            </Text>
          ))}
        </View>
      </Card>
    </Section>
  );
}

function ProfileForm({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const showToast = useShowToast();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: profile,
    resolver: zodResolver(profileSchema),
  });
  const [isSaved, setIsSaved] = useState(false);
  const saveCommand = useCommand(documents.saveProfile, {
    onSuccess() {
      setIsSaved(true);
      showToast({ message: t('documents.profile.saved') });
    },
  });

  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  const getFieldProps = (name: keyof Profile) => ({
    control,
    name,
    label: t(`documents.profile.fields.${name}`),
    maxLength: MAX_PROFILE_FIELD_LENGTH,
    autoCorrect: false,
  });

  return (
    <Screen
      title={t('documents.profile.title')}
      footer={
        <Button
          size="large"
          label={t('common.actions.save')}
          isLoading={saveCommand.isPending}
          onPress={handleSubmit((values) => saveCommand.run(values))}
        />
      }
    >
      <LetterheadPreview control={control} />
      <View className="gap-4">
        <FormTextField {...getFieldProps('rank')} placeholder={t('documents.profile.placeholders.rank')} />
        <FormTextField {...getFieldProps('name')} autoCapitalize="words" autoComplete="name" />
        <FormTextField {...getFieldProps('serviceNo')} autoCapitalize="characters" />
        <FormTextField {...getFieldProps('unit')} placeholder={t('documents.profile.placeholders.unit')} />
        <FormTextField {...getFieldProps('phone')} inputMode="tel" />
        <FormTextField {...getFieldProps('email')} inputMode="email" autoCapitalize="none" />
      </View>
      <DiscardChangesDialog hasChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const query = useProfile();
  return query.data ? (
    <ProfileForm profile={query.data} />
  ) : (
    <PendingScreen title={t('documents.profile.title')} query={query} />
  );
}
