import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RECORDS, type Records } from '../../domain/statistics/records';
import { useWords } from '../../hooks/useWords';
import { ListRow } from '../ui/ListRow';
import { Rows } from '../ui/RowGroup';
import { Txt } from '../ui/Txt';
import { SubjectCard } from './SubjectCard';

export function RecordsCard({ records }: { records: Records }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  return (
    <SubjectCard subject='records'>
      <Rows>
        {RECORDS.map((name) => (
          <ListRow
            key={name}
            testID={`record-${name}`}
            title={t(`records.${name}`)}
            caption={records[name] ? words.day(records[name].day) : undefined}
          >
            <Txt as='heading' tone={records[name] ? 'action' : 'plain'}>
              {words.record(name, records[name])}
            </Txt>
          </ListRow>
        ))}
      </Rows>
    </SubjectCard>
  );
}
