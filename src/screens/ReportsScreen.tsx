import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/ui/EmptyState';
import { Row } from '../components/ui/Layout';
import { Page, Scroller } from '../components/ui/Page';
import { Panel } from '../components/ui/Panel';
import { PillButton } from '../components/ui/PillButton';
import { Tag } from '../components/ui/Tag';
import { Txt } from '../components/ui/Txt';
import { dayOf } from '../domain/day';
import { useQuestions } from '../hooks/useQuestions';
import { useReportQueue } from '../hooks/useReportQueue';
import { useWords } from '../hooks/useWords';
import { requeueReport } from '../store/reportQueue';
import { reportsCell } from '../store/reports';
import { ReportIcon } from '../theme/icons';

const STATUS_TONES = { QUEUED: 'time', SENT: 'right', FAILED: 'wrong' } as const;

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const questions = useQuestions();
  const sendReports = useReportQueue();
  const reports = reportsCell.useStore((state) => state.value);
  return (
    <Page title={t('report.mine')}>
      <Scroller>
        {reports.length === 0 && (
          <EmptyState icon={ReportIcon} title={t('report.none')} message={t('report.noneHint')} />
        )}
        {reports.map(({ body: { id, questionId, reason, comment, createdAt }, status }) => (
          <Panel key={id} testID={`report-${status}`}>
            <Txt as='strong'>{questions?.get(questionId)?.text ?? questionId}</Txt>
            {comment !== '' && <Txt>{comment}</Txt>}
            <Row wraps isSpread>
              <Txt as='caption'>
                {[t(`report.reasons.${reason}`), questionId, words.day(dayOf(createdAt))].join(' · ')}
              </Txt>
              <Row wraps>
                <Tag label={t(`report.status.${status}`)} tone={STATUS_TONES[status]} />
                {status === 'FAILED' && (
                  <PillButton
                    label={t('report.retry')}
                    testID='report-retry'
                    onPress={() => requeueReport(id).then(() => sendReports())}
                  />
                )}
              </Row>
            </Row>
          </Panel>
        ))}
      </Scroller>
    </Page>
  );
}
