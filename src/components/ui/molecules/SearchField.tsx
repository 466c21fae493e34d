import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, spacing } from '../../../theme/tokens';
import { Glyph, IconAction, TextControl } from '../atoms';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  placeholder: string;
  isOnCard?: boolean;
}

export function SearchField({ value, onChange, placeholder, isOnCard }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <TextControl
        role="searchbox"
        aria-label={t('common.search')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        style={[styles.input, !isOnCard && { backgroundColor: palette.card }]}
      />
      <View style={styles.icon}>
        <Glyph name="search" size={18} color={palette.muted} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconAction
            variant="plain"
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { borderRadius: radii.pill, paddingHorizontal: sizes.touchTarget },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: spacing.xxs },
});
