import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useTranslation } from 'react-i18next';
import { BANK } from '../../data/bank';
import { dayOf, localTime } from '../../domain/day';
import { LinkIcon } from '../../theme/icons';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Txt } from '../ui/Txt';

const OFFICIAL_SITE = 'safedriving.or.kr';

export function BankNotice(): ReactElement {
  const { t } = useTranslation();
  const lawDate = BANK.lawDate && localTime(dayOf(BANK.lawDate)).format(t('format.fullDate'));
  return (
    <Section title={t('bank.title')}>
      {BANK.origin === 'model-written' && <Txt as='caption'>{t('bank.modelWritten', { lawDate })}</Txt>}
      <Txt as='caption'>{t('bank.size', { count: BANK.cards.length, version: BANK.version })}</Txt>
      <ListRow
        role='link'
        title={t('bank.officialSite')}
        caption={OFFICIAL_SITE}
        endIcon={LinkIcon}
        onPress={() => Linking.openURL(`https://www.${OFFICIAL_SITE}`)}
      />
    </Section>
  );
}
