import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '../../domain/statistics/ledger';
import { RECORDS, type PersonalBest } from '../../domain/statistics/records';
import type { Statistics } from '../../hooks/useStatistics';
import { useWords } from '../../hooks/useWords';
import { sharedRecords } from '../../store/figures';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Txt } from '../ui/Txt';
import { ExamRow } from './ExamRow';

export function RecordsDetail({ overview: { ledger } }: Statistics): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const records = sharedRecords(ledger);
  return (
    <>
      {RECORDS.map((name) => (
        <RowGroup key={name}>
          <ListRow title={t(`records.${name}`)}>
            <Txt as='title' tone={records[name] ? 'action' : 'plain'}>
              {words.record(name, records[name])}
            </Txt>
          </ListRow>
          {records[name] && <SetBy best={records[name]} ledger={ledger} />}
        </RowGroup>
      ))}
      <Txt as='caption'>{t('records.scope')}</Txt>
    </>
  );
}

function SetBy({ best: { examId, day }, ledger }: { best: PersonalBest; ledger: Ledger }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const exam = ledger.exams.find(({ id }) => id === examId);
  if (exam) return <ExamRow exam={exam} />;
  return <ListRow title={words.day(day)} caption={t('records.thatDay', { ...ledger.days.get(day)! })} />;
}
