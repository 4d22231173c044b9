import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STANDINGS, type Standing } from '../../domain/progress';
import { useQuestions } from '../../hooks/useQuestions';
import type { Statistics } from '../../hooks/useStatistics';
import { useWords } from '../../hooks/useWords';
import { ListRow } from '../ui/ListRow';
import { Paged } from '../ui/Paged';
import { RowGroup } from '../ui/RowGroup';
import { Segments } from '../ui/Segments';
import { Txt } from '../ui/Txt';
import { PractisePill } from './PractisePill';
import { QuestionLink } from './QuestionLink';

export function CoverageDetail({ overview: { coverage } }: Statistics): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const questions = useQuestions();
  const [standing, setStanding] = useState<Standing>(coverage.groups.wrong.length > 0 ? 'wrong' : 'unseen');
  const ids = coverage.groups[standing];
  return (
    <>
      <Segments
        label={t('coverage.title')}
        testID='standing'
        choices={STANDINGS}
        value={standing}
        labelOf={(choice) => t(`coverage.${choice}`)}
        onChange={setStanding}
      />
      <RowGroup>
        <ListRow title={t('general.questions', { count: ids.length })} caption={t(`coverage.meaning.${standing}`)}>
          <PractisePill name={t(`coverage.${standing}`)} questionIds={ids} testID='practise-group' />
        </ListRow>
        {questions && ids.length > 0 && (
          <Paged
            key={standing}
            items={ids.map((id) => questions.get(id)!)}
            firstCount={10}
            rowOf={(question) => (
              <QuestionLink key={question.id} question={question}>
                <Txt as='caption'>{words.topic(question.topicId)}</Txt>
              </QuestionLink>
            )}
          />
        )}
      </RowGroup>
    </>
  );
}
