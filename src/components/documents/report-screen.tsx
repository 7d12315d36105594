import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list';
import { SwitchRow } from '@/components/ui/toggle-rows';
import { useReport } from '@/hooks/documents/use-documents';
import { useDependencies, useServices, useShowToast } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { formatReportText } from '@/models/archive/report';

import { MissingProfileBanner } from './missing-profile-banner';
import { PendingScreen } from './pending-screen';
import { ReportPreview } from './report-preview';

interface ReportScreenProps {
  operationId: string;
}

export function ReportScreen({ operationId }: ReportScreenProps) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { clipboard } = useDependencies();
  const showToast = useShowToast();
  const [includesSpeeds, setIncludesSpeeds] = useState(false);
  const query = useReport(operationId, { includesSpeeds });
  const exportCommand = useCommand(() => documents.exportReport(operationId, { includesSpeeds }));
  const copyCommand = useCommand(clipboard.copyText, {
    onSuccess: () => showToast({ message: t('archive.report.copied') }),
  });

  const report = query.data;
  if (!report) return <PendingScreen title={t('archive.report.title')} query={query} />;

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        size="large"
        variant="secondary"
        icon={Copy}
        label={t('common.actions.copy')}
        accessibilityLabel={t('archive.report.copy')}
        className="grow px-3"
        onPress={() => copyCommand.run(formatReportText(report))}
      />
      <Button
        size="large"
        icon={FileText}
        label={t('documents.pdf.create')}
        isLoading={exportCommand.isPending}
        className="grow px-3"
        onPress={exportCommand.run}
      />
    </View>
  );

  return (
    <Screen title={t('archive.report.title')} footer={footer}>
      <MissingProfileBanner />
      <ListGroup>
        <SwitchRow
          title={t('archive.report.includeSpeeds')}
          subtitle={t('archive.report.includeSpeedsHint')}
          value={includesSpeeds}
          onChange={setIncludesSpeeds}
        />
      </ListGroup>
      <ReportPreview report={report} />
    </Screen>
  );
}
