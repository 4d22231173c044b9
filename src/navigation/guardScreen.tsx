import type { ReactElement } from 'react';
import { CrashGuard } from '../components/app/CrashGuard';
import type { Routes } from './routes';

type Props = {
  navigation: { navigate: (name: 'Tabs', params: Routes['Tabs'], options: { pop: true }) => void };
  children: ReactElement;
};

/** A screen that fails to render takes only itself down. */
export function guardScreen({ navigation, children }: Props): ReactElement {
  return (
    <CrashGuard onLeave={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}>{children}</CrashGuard>
  );
}
