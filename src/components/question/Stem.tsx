import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Question } from '../../domain/bank';
import { space } from '../../theme/tokens';
import { Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Tag } from '../ui/Tag';
import { Txt } from '../ui/Txt';
import { Picture } from './Picture';

export const Stem = memo(function Stem({ question, isHalf }: { question: Question; isHalf: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel look='pale' testID='stem' style={[styles.stem, isHalf && styles.half]}>
      {question.correct.length > 1 && (
        <Row>
          <Tag label={t('question.chooseTwo')} tone='exam' />
        </Row>
      )}
      <Txt as='question'>{question.text}</Txt>
      {question.imageAsset && <Picture key={question.imageAsset} file={question.imageAsset} alt={question.imageAlt} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  stem: { gap: space.s },
  half: { flex: 1 },
});
