import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../domain/bank';
import { LanguageContext } from '../../hooks/useLanguage';
import { ScreenSizeContext } from '../../hooks/useScreenSize';
import { useStorageHealth } from '../../store/persistence/health';
import { WarningIcon } from '../../theme/icons';
import { TEXT_ZOOM } from '../../theme/textZoom';
import { EmptyState } from '../ui/EmptyState';
import { CrashGuard } from './CrashGuard';

/** Gives every screen its language and size, and stands in for them all where they cannot be shown. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const { t, i18n } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const size = useMemo(() => ({ width, textScale: fontScale * TEXT_ZOOM }), [width, fontScale]);
  const isFromNewerVersion = useStorageHealth((health) => health.isFromNewerVersion);
  return (
    <LanguageContext value={i18n.language as Language}>
      <ScreenSizeContext value={size}>
        <CrashGuard>
          {isFromNewerVersion ? (
            <EmptyState icon={WarningIcon} tone='time' title={t('storage.newerTitle')} message={t('storage.newer')} />
          ) : (
            children
          )}
        </CrashGuard>
      </ScreenSizeContext>
    </LanguageContext>
  );
}
