import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { accuracyOf } from '../../domain/statistics/accuracy';
import { unseenPerDay } from '../../domain/statistics/readiness';
import type { Statistics } from '../../hooks/useStatistics';
import { useWords } from '../../hooks/useWords';
import { FigureTiles } from '../ui/FigureTiles';
import { ListRow } from '../ui/ListRow';
import { Paged } from '../ui/Paged';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Txt } from '../ui/Txt';
import { ExamRow } from './ExamRow';
import { PractisePill } from './PractisePill';

export function ReadinessDetail({ overview }: Statistics): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { ledger, coverage, daysLeft, today } = overview;
  const { firstTry } = accuracyOf(ledger.answers, 'all', today);
  const { unseen } = coverage.groups;
  const pace = unseenPerDay(unseen.length, daysLeft);
  const foretold = ledger.exams.filter((exam) => exam.prediction).reverse();
  return (
    <>
      <Section title={t('readiness.basis')}>
        <FigureTiles
          figures={[
            { label: t('coverage.seen'), value: words.percent(coverage.seen), note: words.counts(coverage.seen) },
            words.tallyFigure(t('accuracy.firstTry'), firstTry),
          ]}
        />
        <Txt>{t('readiness.method')}</Txt>
        <Txt>{t('readiness.rangeMeaning')}</Txt>
        <Txt>{t('readiness.firstTryGuide')}</Txt>
      </Section>
      {pace !== null && (
        <RowGroup title={t('readiness.paceTitle')}>
          <ListRow
            testID='pace'
            title={pace === 0 ? t('readiness.allSeen') : t('readiness.pace', { count: pace })}
            caption={t('readiness.paceBasis', { unseen: unseen.length, count: daysLeft ?? 0 })}
          >
            <PractisePill name={t('coverage.unseen')} questionIds={unseen} />
          </ListRow>
        </RowGroup>
      )}
      <RowGroup title={t('readiness.trackRecord')}>
        {foretold.length === 0 && (
          <ListRow title={t('readiness.noTrackRecord')} caption={t('readiness.trackRecordHint')} />
        )}
        {foretold.length > 0 && (
          <Paged
            items={foretold}
            firstCount={8}
            rowOf={(exam) => (
              <ExamRow
                key={exam.id}
                exam={exam}
                caption={t('readiness.said', { ...exam.prediction!, chance: words.chance(exam.prediction!.chance) })}
              />
            )}
          />
        )}
      </RowGroup>
    </>
  );
}
