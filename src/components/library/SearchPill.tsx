import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface SearchPillProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchPill({ query, onChange }: SearchPillProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.pill}>
      <TextInput
        role="searchbox"
        aria-label={t('library.search')}
        testID="library-search"
        placeholder={t('library.search')}
        placeholderTextColor={palette.quietText}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={[
          styles.entry,
          { color: palette.text, backgroundColor: palette.card, borderColor: palette.line },
        ]}
      />
      <View style={styles.lens}>
        <Icon name="search" size={18} color="quietText" />
      </View>
      {query !== '' && (
        <IconButton
          icon="close"
          label={t('library.clearSearch')}
          testID="library-search-clear"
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
    paddingRight: TOUCH_TARGET,
    borderWidth: 1,
    borderRadius: 999,
    fontSize: 16,
  },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
