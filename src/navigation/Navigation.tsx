import { memo, useState, type ReactElement } from 'react';
import { DefaultTheme, NavigationContainer, type InitialState, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useExam } from '../store/exam';
import { settingsCell } from '../store/settings';
import { palette } from '../theme/tokens';
import { guardScreen } from './guardScreen';
import { later, LaterServices } from './later';
import { STACK_PATHS, TAB_PATHS } from './paths';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };

const LINKING: LinkingOptions<Routes> = {
  prefixes: [],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: TAB_PATHS }, ...STACK_PATHS } },
};

const SHEETS = ['Report', 'Paywall'];

// Contained, so that dialogs and toasts can show over a sheet on iOS.
const SHEET_OPTIONS = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: palette.clear },
} as const;

const [ONBOARDING, ...FLOWS] = (Object.keys(STACK_PATHS) as (keyof typeof STACK_PATHS)[]).map((name) => (
  <Stack.Screen
    key={name}
    name={name}
    component={later(name)}
    options={SHEETS.includes(name) ? SHEET_OPTIONS : undefined}
  />
));

/** An open exam reopens at launch, or its Result does if it ran out. Otherwise the URL decides. */
function launchState(): InitialState | undefined {
  const { exam, ended } = useExam.getState();
  if (exam) return { routes: [{ name: 'Tabs' }, { name: 'Exam' }] };
  if (ended?.status !== 'SUBMITTED') return undefined;
  return { routes: [{ name: 'Tabs' }, { name: 'Result', params: { examId: ended.id } }] };
}

export const Navigation = memo(function Navigation(): ReactElement {
  const { t } = useTranslation();
  const [initialState] = useState(launchState);
  // Settings that could not be read are not those of a new user.
  const isNewUser = settingsCell.useStore(({ value, isRead }) => isRead && !value.isOnboarded);
  return (
    <>
      <NavigationContainer
        theme={THEME}
        linking={LINKING}
        initialState={initialState}
        documentTitle={{ formatter: () => t('home.title') }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
          {isNewUser ? (
            ONBOARDING
          ) : (
            <>
              <Stack.Screen name='Tabs' component={Tabs} />
              {FLOWS}
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
      <LaterServices />
    </>
  );
});
