import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LICENCE_CLASSES, type LicenceClass } from '../../domain/bank';
import { PASS_MARKS } from '../../domain/scoring';
import { CarIcon, LorryIcon, MopedIcon, VanIcon } from '../../theme/icons';
import { ChoiceCard } from '../ui/ChoiceCard';
import { Column } from '../ui/Layout';

const ICONS = { MOPED: MopedIcon, C2: CarIcon, C1: VanIcon, LARGE_SPECIAL: LorryIcon };

type Props = { value: LicenceClass | null; onChange: (licenceClass: LicenceClass) => void };

export function ClassCards({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role='radiogroup' aria-label={t('settings.licenceClass')}>
      {LICENCE_CLASSES.map((licenceClass) => (
        <ChoiceCard
          key={licenceClass}
          testID={`class-${licenceClass}`}
          icon={ICONS[licenceClass]}
          title={t(`classes.${licenceClass}`)}
          caption={t('general.passMark', { mark: PASS_MARKS[licenceClass] })}
          isChosen={licenceClass === value}
          onPress={() => onChange(licenceClass)}
        />
      ))}
    </Column>
  );
}
