import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Row, Stretch } from '../ui/Layout';
import { Txt } from '../ui/Txt';
import { MarkBadge } from './MarkBadge';

/** Empty until the question is answered. */
export function DrillVerdict({ isCorrect }: { isCorrect?: boolean }): ReactElement {
  const { t } = useTranslation();
  const verdict = isCorrect ? 'right' : 'wrong';
  const text = isCorrect === undefined ? null : t(`question.${verdict}`);
  useEffect(() => {
    // Phones speak this; a browser speaks the status role.
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <Stretch minWidth={90} role='status'>
      {text && (
        <Row>
          <MarkBadge verdict={verdict} />
          <Txt as='heading' tone={verdict} testID='verdict'>
            {text}
          </Txt>
        </Row>
      )}
    </Stretch>
  );
}
