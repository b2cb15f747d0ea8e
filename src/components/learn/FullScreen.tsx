import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { ModalWindow } from '@/components/common/dialogs/ModalWindow';
import { GestureRoot } from '@/gestures/GestureRoot';
import { useBookColors } from './page/surface';

interface FullScreenProps {
  title: string;
  onClose: () => void;
  /** Stands in the bar, beside Close. */
  control?: ReactNode;
  children: ReactNode;
}

/** Covers the reader while it is mounted. */
export function FullScreen({ title, onClose, control, children }: FullScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = {
    backgroundColor: useBookColors().paper,
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <ModalWindow aria-label={title} onRequestClose={onClose}>
      {/* A modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureRoot style={[styles.fill, frame]}>
        <View style={styles.bar}>
          <Label variant="strong" role="heading" numberOfLines={5} style={styles.fill}>
            {title}
          </Label>
          {control && <View style={styles.control}>{control}</View>}
          <IconButton
            outlined
            icon="close"
            label={t('common.close')}
            testID="full-screen-close"
            onPress={onClose}
          />
        </View>
        <View style={styles.fill}>{children}</View>
      </GestureRoot>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  control: { flexDirection: 'row', alignItems: 'center' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 8,
  },
});
