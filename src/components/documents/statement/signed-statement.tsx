import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Screen } from '@/components/common/screen';
import { AddendumButton } from '@/components/documents/addendum-button';
import { MissingProfileBanner } from '@/components/documents/missing-profile-banner';
import { TextBlocks } from '@/components/documents/text-blocks';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useDependencies, useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { formatDateTime } from '@/lib/format';
import { MAX_STATEMENT_TEXT_LENGTH, type Statement, type StatementSigning } from '@/models/documents/statement';
import { buildStatementTextBlocks, formatApproval } from '@/models/documents/statement-blocks';

import { StatementMenu } from './statement-menu';

const styles = StyleSheet.create({ signature: { width: '100%', height: '100%' } });

function SignatureBox({ label, path }: { label: string; path: string | null }) {
  const { t } = useTranslation();
  const { fileStore } = useDependencies();
  return (
    <View className="flex-1 gap-1">
      <View className="h-20 justify-center rounded-lg border border-line bg-paper p-2">
        {path ? (
          <Image
            source={fileStore.getUri(path)}
            contentFit="contain"
            cachePolicy="none"
            accessibilityLabel={t('documents.statement.signatureOf', { label })}
            style={styles.signature}
          />
        ) : (
          <Text variant="label" className="text-center text-ink">
            {t('documents.statement.status.refused')}
          </Text>
        )}
      </View>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}

interface SignedStatementProps {
  statement: Statement;
  signing: StatementSigning;
}

export function SignedStatement({ statement, signing }: SignedStatementProps) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const exportCommand = useCommand(() => documents.exportStatement(statement));

  return (
    <Screen
      title={t('documents.statement.title')}
      headerActions={<StatementMenu statement={statement} />}
      footer={
        <Button
          size="large"
          icon={FileText}
          label={t('documents.pdf.create')}
          isLoading={exportCommand.isPending}
          onPress={exportCommand.run}
        />
      }
    >
      <Banner
        tone="info"
        icon={Lock}
        message={t('documents.statement.locked', { time: formatDateTime(signing.signedAt) })}
      />
      <MissingProfileBanner />
      <TextBlocks blocks={buildStatementTextBlocks(statement.content, signing.officer)} />
      <Section title={t('documents.statement.sections.approval')}>
        <Card className="gap-3">
          <Text>{formatApproval(statement)}</Text>
          <View className="flex-row gap-3">
            <SignatureBox label={t('documents.statement.witness')} path={signing.witnessSignaturePath} />
            <SignatureBox label={t('documents.statement.fields.officer')} path={signing.officerSignaturePath} />
          </View>
        </Card>
      </Section>
      {statement.addenda.map(({ id, createdAt, text }) => (
        <Section key={id} title={t('documents.statement.addendum.heading', { time: formatDateTime(createdAt) })}>
          <Card>
            <Text>{text}</Text>
          </Card>
        </Section>
      ))}
      <AddendumButton
        hint={t('documents.statement.addendum.hint')}
        maxLength={MAX_STATEMENT_TEXT_LENGTH}
        addAddendum={(text) => documents.addStatementAddendum(statement, text)}
      />
    </Screen>
  );
}
