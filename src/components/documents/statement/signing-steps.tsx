import Eraser from 'lucide-react-native/icons/eraser';
import Signature from 'lucide-react-native/icons/signature';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { TextBlocks } from '@/components/documents/text-blocks';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/hooks/documents/use-documents';
import { EMPTY_PROFILE } from '@/models/documents/profile';
import { hasSignatureInk, type SignatureStroke } from '@/models/documents/signature';
import type { StatementContent } from '@/models/documents/statement';
import { buildStatementTextBlocks } from '@/models/documents/statement-blocks';

import { SignaturePad } from './signature-pad';

interface ReviewStepProps {
  content: StatementContent;
  onSign(): void;
  onRefuse(): void;
}

export function ReviewStep({ content, onSign, onRefuse }: ReviewStepProps) {
  const { t } = useTranslation();
  const { data: officer = EMPTY_PROFILE } = useProfile();
  return (
    <ScrollView contentContainerClassName="gap-3 px-4">
      <Text className="text-muted">{t('documents.statement.signing.reviewHint')}</Text>
      <TextBlocks blocks={buildStatementTextBlocks(content, officer)} />
      <Button size="large" icon={Signature} label={t('documents.statement.signing.sign')} onPress={onSign} />
      <Button variant="secondary" label={t('documents.statement.signing.refuse')} onPress={onRefuse} />
    </ScrollView>
  );
}

interface PadStepProps {
  message: string;
  confirmLabel: string;
  isLoading?: boolean;
  onConfirm(strokes: SignatureStroke[]): void;
}

export function PadStep({ message, confirmLabel, isLoading, onConfirm }: PadStepProps) {
  const { t } = useTranslation();
  const [strokes, setStrokes] = useState<SignatureStroke[]>([]);
  const [wasRefused, setWasRefused] = useState(false);

  function handleConfirm(): void {
    if (hasSignatureInk(strokes)) onConfirm(strokes);
    else setWasRefused(true);
  }

  return (
    <View className="flex-1 justify-between gap-3 px-4">
      <Text className="text-muted">{message}</Text>
      <View className="max-h-96 flex-1">
        <SignaturePad strokes={strokes} onChange={setStrokes} />
        {wasRefused && !hasSignatureInk(strokes) ? (
          <Text
            role="alert"
            variant="label"
            className="pointer-events-none absolute top-3 right-4 left-4 rounded-lg bg-error-soft p-2 text-center text-on-error-soft"
          >
            {t('documents.statement.signing.emptyPad')}
          </Text>
        ) : null}
      </View>
      <View className="flex-row items-center gap-3">
        <IconButton
          variant="inset"
          icon={Eraser}
          label={t('documents.statement.signing.clear')}
          className="h-14 w-14"
          onPress={() => setStrokes([])}
        />
        <Button size="large" label={confirmLabel} isLoading={isLoading} className="flex-1" onPress={handleConfirm} />
      </View>
    </View>
  );
}
