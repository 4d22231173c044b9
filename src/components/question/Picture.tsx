import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { PICTURES } from '../../data/pictures';
import { useIsTablet } from '../../hooks/useScreenSize';
import { corner, palette } from '../../theme/tokens';

/** Shows a bundled PNG or JPEG of any shape within one frame. Our own drawings are built into PNG files. */
export function Picture({ file, alt }: { file: string; alt: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.frame, useIsTablet() && styles.large]}>
      <Image
        source={PICTURES[file]}
        alt={alt ?? t('question.picture')}
        resizeMode='contain'
        fadeDuration={0}
        style={styles.picture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 300,
    aspectRatio: 4 / 3,
    borderRadius: corner.s,
    overflow: 'hidden',
    backgroundColor: palette.page,
  },
  large: { maxWidth: 480 },
  picture: { width: '100%', height: '100%' },
});
