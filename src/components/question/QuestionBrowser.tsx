import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { toggled } from '../../domain/collections';
import { useQuestions } from '../../hooks/useQuestions';
import { useIsTablet } from '../../hooks/useScreenSize';
import { space } from '../../theme/tokens';
import { Column } from '../ui/Layout';
import { Scroller } from '../ui/Page';
import { Split } from '../ui/Split';
import { Waiting } from '../ui/Waiting';
import type { QuestionRowProps } from './QuestionRow';
import { QuestionView } from './QuestionView';

type Entry = { questionId: string; selected?: readonly number[] };

type Props<T> = {
  entries: readonly T[];
  rowOf: (entry: T, row: QuestionRowProps) => ReactElement;
  header?: ReactNode;
  empty?: ReactElement;
};

/** A list of questions with their answers: beside the list on a tablet, and unfolding under each row on a phone. */
export function QuestionBrowser<T extends Entry>({ entries, rowOf, header, empty }: Props<T>): ReactElement {
  const questions = useQuestions();
  const isTablet = useIsTablet();
  const [openIds, setOpenIds] = useState<string[]>([]);
  if (!questions) return <Waiting />;

  const beside = isTablet ? (entries.find((entry) => entry.questionId === openIds.at(-1)) ?? entries[0]) : undefined;
  const answerTo = ({ questionId, selected = [] }: T): ReactElement => (
    <QuestionView question={questions.get(questionId)!} selected={selected} isRevealed />
  );

  function renderEntry({ item }: { item: T }): ReactElement {
    const id = item.questionId;
    const isOpen = isTablet ? item === beside : openIds.includes(id);
    const onPress = (): void => setOpenIds((ids) => (isTablet ? [id] : toggled(ids, id)));
    return (
      <View>
        {rowOf(item, { question: questions!.get(id)!, isOpen, onPress })}
        {isOpen && !isTablet && <View style={styles.unfolded}>{answerTo(item)}</View>}
      </View>
    );
  }

  return (
    <Split detail={beside && <Scroller key={beside.questionId}>{answerTo(beside)}</Scroller>}>
      <FlatList
        data={entries}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.questionId}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={5}
        ListHeaderComponent={
          header ? (
            <Column gap='m' style={styles.header}>
              {header}
            </Column>
          ) : null
        }
        ListEmptyComponent={empty}
        contentContainerStyle={styles.list}
      />
    </Split>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.m, gap: space.s },
  header: { paddingBottom: space.s },
  unfolded: { paddingBottom: space.l },
});
