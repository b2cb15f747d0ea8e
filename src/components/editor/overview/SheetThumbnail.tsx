import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { DrawSheet } from '@/canvas/thumbnail';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { PAGE_LOOKS, type PageColor } from '@/notebook/pageColors';
import { SHEET_HEIGHT, SHEET_WIDTH } from '@/notebook/paper';
import { usePalette } from '@/theme/usePalette';

const GAP = 12;
const NUMBER_HEIGHT = 24;
const NUMBER_GAP = 4;

export const thumbnailHeight = (width: number) =>
  Math.round(((width - GAP) * SHEET_HEIGHT) / SHEET_WIDTH) + GAP + NUMBER_GAP + NUMBER_HEIGHT;

/** Sheets are counted from 0. */
export interface OverviewSheets {
  count: number;
  current: number;
  pageColor: PageColor;
  draw: DrawSheet;
  onChoose: (sheet: number) => void;
}

interface SheetThumbnailProps extends OverviewSheets {
  sheet: number;
}

function Picture({ sheet, draw }: Pick<SheetThumbnailProps, 'sheet' | 'draw'>) {
  const [png, setPng] = useState<string | null>(null);
  useEffect(() => {
    const shown = new AbortController();
    void draw(sheet, shown.signal).then(setPng);
    return () => shown.abort();
  }, [draw, sheet]);
  if (!png) return null;
  return (
    <Image
      aria-hidden
      source={{ uri: `data:image/png;base64,${png}` }}
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function SheetThumbnail({
  sheet,
  count,
  current,
  pageColor,
  draw,
  onChoose,
}: SheetThumbnailProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isCurrent = sheet === current;
  return (
    <Tappable
      testID="sheet-thumbnail"
      aria-label={t('editor.position', { sheet: sheet + 1, count })}
      aria-current={isCurrent}
      accessibilityState={{ selected: isCurrent }}
      style={styles.thumbnail}
      onPress={() => onChoose(sheet)}
    >
      <View
        style={[
          styles.paper,
          { backgroundColor: PAGE_LOOKS[pageColor].page, borderColor: palette.strongLine },
          isCurrent && { borderColor: palette.accent, boxShadow: `0 0 0 3px ${palette.accent}` },
        ]}
      >
        <Picture sheet={sheet} draw={draw} />
      </View>
      <Label
        variant="small"
        color={isCurrent ? 'accentText' : 'quietText'}
        maxFontSizeMultiplier={1.2}
        style={[styles.number, isCurrent && styles.currentNumber]}
      >
        {sheet + 1}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, paddingTop: GAP, paddingHorizontal: GAP / 2, gap: NUMBER_GAP },
  paper: { flex: 1, borderWidth: 1, borderRadius: 6, overflow: 'hidden' },
  number: { height: NUMBER_HEIGHT, textAlign: 'center', fontVariant: ['tabular-nums'] },
  currentNumber: { fontWeight: '700' },
});
