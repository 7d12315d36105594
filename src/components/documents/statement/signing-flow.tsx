import { usePreventRemove } from 'expo-router/react-navigation';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmDialog } from '@/components/common/dialog';
import { ScreenFrame } from '@/components/common/screen';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useDependencies, useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { useDisabledBackSwipe } from '@/hooks/use-disabled-back-swipe';
import { joinDetails } from '@/lib/format';
import type { SignatureStroke } from '@/models/documents/signature';
import { formatWitnessName, type Statement } from '@/models/documents/statement';
import { formatApproval } from '@/models/documents/statement-blocks';

import { PadStep, ReviewStep } from './signing-steps';

const STEPS = ['review', 'witness', 'officer'] as const;

interface SigningFlowProps {
  statement: Statement;
  onCancel(): void;
}

/** The witness holds the phone here, so every way out asks them to hand it back first. */
export function SigningFlow({ statement, onCancel }: SigningFlowProps) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { haptics } = useDependencies();
  const insets = useSafeAreaInsets();
  const [step, setStep] = useState<(typeof STEPS)[number]>('review');
  const [witness, setWitness] = useState<SignatureStroke[] | null>(null);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const signCommand = useCommand(
    (officer: SignatureStroke[]) => documents.signStatement(statement, { witness, officer }),
    {
      onSuccess: () => haptics.playFeedback('success'),
    },
  );

  useDisabledBackSwipe();
  usePreventRemove(true, () => setIsConfirmingExit(true));

  function handleWitnessSignature(strokes: SignatureStroke[]): void {
    setWitness(strokes);
    setStep('officer');
  }

  return (
    <ScreenFrame>
      <View className="w-full max-w-[720px] flex-1 self-center" style={{ paddingBottom: insets.bottom + 12 }}>
        <View className="flex-row items-center py-2 pr-1 pl-4">
          <View className="flex-1">
            <Text variant="section">{t('documents.statement.signing.step', { number: STEPS.indexOf(step) + 1 })}</Text>
            <Text variant="title" role="heading">
              {t(`documents.statement.signing.${step}Title`)}
            </Text>
          </View>
          <IconButton
            icon={X}
            label={t('documents.statement.signing.leave')}
            onPress={() => setIsConfirmingExit(true)}
          />
        </View>
        {step === 'review' ? (
          <ReviewStep
            content={statement.content}
            onSign={() => setStep('witness')}
            onRefuse={() => setStep('officer')}
          />
        ) : null}
        {step === 'witness' ? (
          <PadStep
            message={joinDetails(formatWitnessName(statement.content), formatApproval(statement))}
            confirmLabel={t('common.actions.apply')}
            onConfirm={handleWitnessSignature}
          />
        ) : null}
        {step === 'officer' ? (
          <PadStep
            message={t(witness ? 'documents.statement.signing.handBack' : 'documents.statement.signing.refusalNoted')}
            confirmLabel={t('documents.statement.signing.finish')}
            isLoading={signCommand.isPending}
            onConfirm={signCommand.run}
          />
        ) : null}
      </View>
      <ConfirmDialog
        isOpen={isConfirmingExit}
        title={t('documents.statement.signing.leaveTitle')}
        message={t('documents.statement.signing.leaveMessage')}
        confirmLabel={t('documents.statement.signing.leaveConfirm')}
        cancelLabel={t('documents.statement.signing.stay')}
        onConfirm={onCancel}
        onCancel={() => setIsConfirmingExit(false)}
      />
    </ScreenFrame>
  );
}
