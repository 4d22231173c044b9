import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/useGoBack';
import { BackIcon, CloseIcon } from '../../theme/icons';
import { measure, palette, space } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Row, Stretch } from './Layout';
import { Txt } from './Txt';

export type TopBarProps = {
  title: string;
  /** A tab has no way out; every other screen goes back or closes. */
  exit?: 'back' | 'close' | 'none';
  actions?: ReactNode;
};

export const TopBar = memo(function TopBar({ title, exit = 'back', actions }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Row gap='xs' style={[styles.bar, exit !== 'none' && styles.withExit]}>
      {exit !== 'none' && (
        <IconButton
          icon={exit === 'back' ? BackIcon : CloseIcon}
          tone='action'
          label={t(`general.${exit}`)}
          testID={exit}
          onPress={goBack}
        />
      )}
      <Row gap='xs' fills wraps>
        <Stretch minWidth={100}>
          <Txt as={exit === 'none' ? 'title' : 'heading'} role='heading' aria-level={1}>
            {title}
          </Txt>
        </Stretch>
        {actions}
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  bar: {
    minHeight: measure.bar,
    paddingHorizontal: space.m,
    borderBottomWidth: measure.line,
    borderBottomColor: palette.hairline,
  },
  withExit: { paddingLeft: space.xs },
});
