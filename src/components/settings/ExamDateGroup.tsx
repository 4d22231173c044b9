import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useTranslation } from 'react-i18next';
import { saveIfValid, usePlanForm } from '../../hooks/usePlanForm';
import { syncReminders, useReminderStatus } from '../../store/reminders';
import { useSetting } from '../../store/settings';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Txt } from '../ui/Txt';
import { MomentField } from './PlanFields';

export function ExamDateGroup({ title }: { title?: string }): ReactElement {
  const form = usePlanForm();
  return (
    <Column>
      <RowGroup title={title}>
        <MomentField form={form} name='examDate' onDone={() => saveIfValid(form, 'examDate')} />
        <MomentField form={form} name='reminderTime' onDone={() => saveIfValid(form, 'reminderTime')} />
      </RowGroup>
      <ReminderHint />
    </Column>
  );
}

function ReminderHint(): ReactElement {
  const { t } = useTranslation();
  const status = useReminderStatus();
  const hasDate = useSetting('examDate') !== null;
  if (hasDate && (status === 'denied' || status === 'unasked' || status === 'failed')) {
    const onPress = (): Promise<void> =>
      status === 'denied' ? Linking.openSettings() : syncReminders({ shouldAsk: true });
    return (
      <Notice
        testID='reminder-hint'
        message={t(`reminders.${status}`)}
        action={{ label: t(`reminders.${status}Action`), onPress }}
      />
    );
  }
  return <Txt as='caption'>{t(status === 'unsupported' ? 'reminders.unsupported' : 'reminders.schedule')}</Txt>;
}
