import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { BankNotice } from '../components/settings/BankNotice';
import { FigureTiles } from '../components/ui/FigureTiles';
import { Column, Row } from '../components/ui/Layout';
import { ListRow } from '../components/ui/ListRow';
import { Page, Scroller } from '../components/ui/Page';
import { Panel } from '../components/ui/Panel';
import { RowGroup } from '../components/ui/RowGroup';
import { Tag } from '../components/ui/Tag';
import { Txt } from '../components/ui/Txt';
import { GUIDES } from '../data/guide';
import type { GuideChapter } from '../domain/bank';
import { useLanguage } from '../hooks/useLanguage';
import { useSetting } from '../store/settings';
import { BagIcon, FoldIcon, LicenceIcon, StepsIcon, TrophyIcon, UnfoldIcon } from '../theme/icons';
import { space } from '../theme/tokens';

const LOOKS = {
  eligibility: { icon: LicenceIcon, tone: 'action' },
  bring: { icon: BagIcon, tone: 'time' },
  procedure: { icon: StepsIcon, tone: 'exam' },
  passing: { icon: TrophyIcon, tone: 'right' },
} as const;

export function GuideScreen(): ReactElement {
  const { t } = useTranslation();
  const licenceClass = useSetting('licenceClass');
  const { summary, figures, sections } = GUIDES[useLanguage()][licenceClass];
  return (
    <Page title={t('guide.heading')}>
      <Scroller>
        <Panel look='solid'>
          <Column gap='xs'>
            <Txt as='title' tone='onSolid'>
              {t(`classes.${licenceClass}`)}
            </Txt>
            <Txt tone='onSolid'>{summary}</Txt>
          </Column>
        </Panel>
        <FigureTiles figures={figures.map((figure) => ({ ...figure, tone: 'action' }))} />
        {sections.map((section) => (
          <FoldingSection key={section.id} {...section} />
        ))}
        <BankNotice />
      </Scroller>
    </Page>
  );
}

function FoldingSection({ id, title, facts }: GuideChapter): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(id === 'bring');
  return (
    <RowGroup>
      <ListRow
        {...LOOKS[id]}
        title={title}
        testID={`guide-${id}`}
        aria-expanded={isOpen}
        endIcon={isOpen ? FoldIcon : UnfoldIcon}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen &&
        facts.map(({ text, source, reported }) => (
          <Column key={text} gap='xs' style={styles.fact}>
            <Txt>{text}</Txt>
            <Row wraps>
              {reported && <Tag label={t('guide.reported')} tone='time' />}
              {source !== null && <Txt as='caption'>{source}</Txt>}
            </Row>
          </Column>
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: space.s + space.xs },
});
