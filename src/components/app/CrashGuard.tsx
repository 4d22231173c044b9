import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WarningIcon } from '../../theme/icons';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { Scroller } from '../ui/Page';

type Props = { onLeave?: () => void; children: ReactNode };

/** Shows a way on in place of whatever failed to render. React has no function form of this. */
export class CrashGuard extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ hasCrashed: false })} onLeave={this.props.onLeave} />;
  }
}

function Crashed({ onRetry, onLeave }: { onRetry: () => void; onLeave?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Scroller testID='crashed'>
      <EmptyState icon={WarningIcon} tone='wrong' title={t('crash.title')} message={t('crash.message')}>
        <ActionButton label={t('general.tryAgain')} testID='crash-retry' onPress={onRetry} />
        {onLeave && <ActionButton label={t('crash.goHome')} look='outline' testID='crash-home' onPress={onLeave} />}
      </EmptyState>
    </Scroller>
  );
}
