import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { WrongNote } from '../../domain/review';
import { useDrillStarter } from '../../hooks/useDrillStarter';
import { useQuestions } from '../../hooks/useQuestions';
import { useHasLargeText } from '../../hooks/useScreenSize';
import { useWords } from '../../hooks/useWords';
import { useSetting } from '../../store/settings';
import { LockIcon, PremiumIcon } from '../../theme/icons';
import { measure, space } from '../../theme/tokens';
import { CardRow } from '../ui/CardRow';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Paged } from '../ui/Paged';
import { Panel } from '../ui/Panel';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';

export function SuggestedReview({ due }: { due: WrongNote[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { review } = useDrillStarter();
  const heading = { title: t('notebook.suggested'), icon: PremiumIcon, tone: 'exam', tileSize: measure.touch } as const;
  if (!useSetting('isPremium')) {
    return (
      <CardRow
        {...heading}
        caption={t('notebook.suggestedLocked')}
        endIcon={LockIcon}
        testID='suggested-locked'
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  return (
    <Panel testID='suggested' style={styles.card}>
      <ListRow
        {...heading}
        caption={due.length === 0 ? t('notebook.nothingDue') : t('notebook.dueCount', { count: due.length })}
      >
        {due.length > 0 && (
          <PillButton label={t('general.start')} testID='suggested-start' onPress={() => review(due)} />
        )}
      </ListRow>
      {due.length > 0 && <Reasons due={due} />}
    </Panel>
  );
}

function Reasons({ due }: { due: WrongNote[] }): ReactElement {
  const words = useWords();
  const questions = useQuestions();
  const hasLargeText = useHasLargeText();
  return (
    <Paged
      items={due}
      firstCount={2}
      rowOf={(note) => (
        <Column key={note.questionId} gap='none' style={styles.reason}>
          <Txt numberOfLines={hasLargeText ? undefined : 1}>{questions?.get(note.questionId)?.text ?? ' '}</Txt>
          <Txt as='caption'>{words.note(note)}</Txt>
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs, gap: space.none },
  reason: { paddingVertical: space.s },
});
