import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExamDateGroup } from '../components/settings/ExamDateGroup';
import { ActionButton } from '../components/ui/ActionButton';
import { Page, Scroller } from '../components/ui/Page';
import { useGoBack } from '../hooks/useGoBack';

export function ExamDateScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page
      title={t('settings.examDay')}
      footer={<ActionButton label={t('general.done')} fills testID='date-done' onPress={useGoBack()} />}
    >
      <Scroller>
        <ExamDateGroup />
      </Scroller>
    </Page>
  );
}
