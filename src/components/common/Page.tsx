import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePalette } from '@/theme/usePalette';
import { IconButton } from './IconButton';
import { Label } from './Label';

interface PageProps {
  title: string;
  onBack: () => void;
  backTestID: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen with a header. Content runs under the home bar, so it adds the bottom inset itself. */
export function Page({ title, onBack, backTestID, actions, children }: PageProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.fill, { backgroundColor: palette.ground }]}
    >
      <View style={styles.bar}>
        <IconButton
          outlined
          icon="chevron-back"
          label={t('common.back')}
          testID={backTestID}
          onPress={onBack}
        />
        <Label variant="title" role="heading" numberOfLines={1} style={styles.fill}>
          {title}
        </Label>
        {actions}
      </View>
      <View style={styles.fill}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
});
