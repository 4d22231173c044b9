import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { useTranslation } from 'react-i18next';
import { DrillSummary } from '../components/question/DrillSummary';
import { DrillVerdict } from '../components/question/DrillVerdict';
import { QuestionView } from '../components/question/QuestionView';
import { RunProgress } from '../components/question/RunProgress';
import { ActionButton } from '../components/ui/ActionButton';
import { Page, Scroller } from '../components/ui/Page';
import { Waiting } from '../components/ui/Waiting';
import { tallyOf } from '../domain/statistics/tally';
import { useGoBack } from '../hooks/useGoBack';
import { useQuestions } from '../hooks/useQuestions';
import { useQuestionWatch } from '../hooks/useQuestionWatch';
import { buzzForAnswer } from '../lib/haptics';
import type { ScreenProps } from '../navigation/routes';
import { chooseInDrill, nextInDrill, useDrill } from '../store/drill';

function choose(option: number): void {
  const isCorrect = chooseInDrill(option);
  if (isCorrect !== null) buzzForAnswer(isCorrect);
}

/** Topic practice, quick review and the notebook's review. */
export function DrillScreen({ navigation }: ScreenProps<'Drill'>): ReactElement | null {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { drill, position, selected, marks } = useDrill();
  const questions = useQuestions();
  const scroller = useRef<ScrollView>(null);
  useQuestionWatch();
  useEffect(() => {
    // A run is not stored, so there is none after this page is reloaded.
    if (!drill) navigation.popToTop();
  }, [drill, navigation]);
  if (!drill) return null;

  const title = t(`modes.${drill.mode}`);
  const total = drill.questionIds.length;
  if (position === total) {
    return (
      <Page
        title={title}
        exit='close'
        footer={<ActionButton key='done' label={t('common.done')} fills testID='drill-done' onPress={goBack} />}
      >
        <Scroller>
          <DrillSummary tally={tallyOf(marks)} />
        </Scroller>
      </Page>
    );
  }

  const question = questions?.get(drill.questionIds[position]);
  const mark = marks.at(position);
  const footer = (
    <>
      <DrillVerdict isCorrect={mark?.isCorrect} />
      <ActionButton
        label={t(position === total - 1 ? 'drill.finish' : 'common.next')}
        fills
        testID='next'
        disabled={!mark}
        onPress={nextInDrill}
      />
    </>
  );
  return (
    <Page title={title} exit='close' footer={footer} isWide>
      <RunProgress position={position} total={total} />
      <Scroller
        key={position}
        ref={scroller}
        isWide
        isFlush
        onContentSizeChange={() => mark && scroller.current?.scrollToEnd({ animated: false })}
      >
        {question ? (
          <QuestionView question={question} selected={selected} isRevealed={mark !== undefined} onChoose={choose} />
        ) : (
          <Waiting />
        )}
      </Scroller>
    </Page>
  );
}
