import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { corner, measure, palette, space, tones } from '../../theme/tokens';
import { textStyles } from '../../theme/typography';

export function useFieldStyle(hasError: boolean): StyleProp<TextStyle> {
  return [textStyles(useLanguage()).body, styles.field, hasError && styles.refused];
}

const styles = StyleSheet.create({
  field: {
    minHeight: measure.touch,
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: space.s,
    borderRadius: corner.s,
    borderWidth: measure.line,
    borderColor: palette.outline,
    backgroundColor: palette.page,
  },
  refused: { borderColor: tones.wrong.solid },
});
