import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/useGoBack';
import { useLazyPart } from '../../hooks/useLazyPart';
import { CloseIcon } from '../../theme/icons';
import { MOTION } from '../motion/motionPart';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Txt } from './Txt';

type Props = {
  title: string;
  /** Off while the sheet holds typed text, so that a stray drag cannot lose it. */
  canDragShut?: boolean;
  children: ReactNode;
};

/** The body of a screen that rises over the one before it. */
export function Sheet({ title, canDragShut = true, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const motion = useLazyPart(MOTION);
  if (!motion) return null;
  return (
    <motion.RisingSheet label={title} canDragShut={canDragShut} onShut={goBack}>
      <Row>
        <Txt as='title' role='heading' aria-level={1} fills>
          {title}
        </Txt>
        <IconButton icon={CloseIcon} label={t('general.close')} testID='sheet-close' onPress={goBack} />
      </Row>
      {children}
    </motion.RisingSheet>
  );
}
