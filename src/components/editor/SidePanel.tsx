import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/common/IconButton';
import { Dialog } from '@/components/common/dialogs/Dialog';
import { useSystemBack } from '@/components/common/useSystemBack';
import { clamp } from '@/geometry/clamp';
import { SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export const panelWidthIn = (windowWidth: number) =>
  Math.round(clamp(windowWidth * 0.35, 320, 400));

interface SidePanelProps {
  title: string;
  roomy: boolean;
  onClose: () => void;
  /** Beside the page there is no title bar, so the contents place the button that closes it. */
  children: (closeButton?: ReactNode) => ReactNode;
}

/** Stands beside the page where there is room, and is a sheet where there is not. */
export function SidePanel({ title, roomy, onClose, children }: SidePanelProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom;
  useSystemBack(roomy, onClose);
  if (!roomy) {
    return (
      <Dialog title={title} onClose={onClose}>
        <View style={[styles.edgeToEdge, { height: height * 0.72 }]}>{children()}</View>
      </Dialog>
    );
  }
  return (
    <View
      role="complementary"
      aria-label={title}
      style={[
        styles.panel,
        { width: panelWidthIn(width), borderColor: palette.line, paddingBottom },
      ]}
    >
      {children(
        <IconButton
          icon="close"
          testID="panel-close"
          label={t('common.close')}
          onPress={onClose}
        />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderLeftWidth: 1 },
  edgeToEdge: { marginHorizontal: -SPACING, marginBottom: -SPACING },
});
