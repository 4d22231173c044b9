import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleFavourite, useStudy } from '../../store/study';
import { StarIcon } from '../../theme/icons';
import { IconButton } from '../ui/IconButton';

export function StarButton({ questionId, testID = 'star' }: { questionId: string; testID?: string }): ReactElement {
  const { t } = useTranslation();
  const isStarred = useStudy((study) => study.summary.favourites.has(questionId));
  return (
    <IconButton
      icon={StarIcon}
      tone='time'
      label={t('question.star')}
      testID={testID}
      isOn={isStarred}
      onPress={() => toggleFavourite(questionId)}
    />
  );
}
