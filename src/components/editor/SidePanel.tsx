import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { Dialog } from '@/components/common/Dialog';
import { clamp } from '@/geometry/clamp';
import { SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface SidePanelProps {
  title: string;
  roomy: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Stands beside the page where there is room, and is a sheet where there is not. */
export function SidePanel({ title, roomy, onClose, children }: SidePanelProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  if (!roomy) {
    return (
      <Dialog title={title} onClose={onClose}>
        <View style={[styles.edgeToEdge, { height: height * 0.72 }]}>{children}</View>
      </Dialog>
    );
  }
  return (
    <View
      role="complementary"
      aria-label={title}
      style={[
        styles.panel,
        { width: Math.round(clamp(width * 0.35, 320, 400)), borderColor: palette.line },
      ]}
    >
      <View style={styles.heading}>
        <Label variant="strong" role="heading">
          {title}
        </Label>
        <IconButton icon="close" testID="panel-close" label={t('common.close')} onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderLeftWidth: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING,
    paddingRight: 6,
  },
  edgeToEdge: { marginHorizontal: -SPACING, marginBottom: -SPACING },
});
