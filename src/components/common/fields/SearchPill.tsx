import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BaseTextInput } from './BaseTextInput';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useSystemBack } from '../useSystemBack';
import { TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface SearchPillProps {
  label: string;
  testID: string;
  query: string;
  onChange: (query: string) => void;
  onFocus?: () => void;
}

export function SearchPill({ label, testID, query, onChange, onFocus }: SearchPillProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  useSystemBack(query !== '', () => onChange(''));
  return (
    <View style={styles.pill}>
      <BaseTextInput
        role="searchbox"
        aria-label={label}
        testID={testID}
        placeholder={label}
        placeholderTextColor={palette.quietText}
        value={query}
        onChangeText={onChange}
        onFocus={onFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={[
          styles.entry,
          query !== '' && styles.besideClear,
          { color: palette.text, backgroundColor: palette.card, borderColor: palette.line },
        ]}
      />
      <View style={styles.lens}>
        <Icon name="search" size={18} color="quietText" />
      </View>
      {query !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          testID={`${testID}-clear`}
          style={styles.clear}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flex: 1, justifyContent: 'center' },
  entry: {
    minHeight: TOUCH_TARGET,
    paddingLeft: 40,
    paddingRight: 14,
    borderWidth: 1,
    borderRadius: 999,
    fontSize: 16,
  },
  besideClear: { paddingRight: TOUCH_TARGET },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
