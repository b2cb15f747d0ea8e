import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import type { InkColor, Nib } from '@/ink/stroke';
import { PAGE_LOOKS, type PageColor } from '@/notebook/pageColors';
import { ERASER_MODES } from '@/notebook/tools/eraser';
import { NIB_COLORS, sizesOf, useActiveTools, useToolChoices } from '@/store/tools';
import { usePalette } from '@/theme/usePalette';

const SAMPLE_HEIGHTS = { finest: 1, fine: 2, medium: 4, broad: 8 };

/** A marker's tints are too faint to tell apart on a small swatch. */
export const swatchColor = (nib: Nib, color: InkColor, pageColor: PageColor) =>
  PAGE_LOOKS[nib === 'marker' ? 'black' : pageColor].ink[color];

interface ToolOptionsProps {
  pageColor: PageColor;
}

function NibOptions({ nib, pageColor }: ToolOptionsProps & { nib: Nib }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const choice = useToolChoices((choices) => choices[nib]);
  const choose = (change: Partial<typeof choice>) =>
    useToolChoices.setState({ [nib]: { ...choice, ...change } });
  const radio = (chosen: boolean) => ({
    role: 'radio' as const,
    'aria-checked': chosen,
    highlighted: chosen,
  });
  return (
    <View style={styles.groups}>
      <View role="radiogroup" aria-label={t('editor.color')} style={styles.row}>
        {NIB_COLORS[nib].map((color) => {
          const ink = swatchColor(nib, color, pageColor);
          const rim = color === 'default' ? PAGE_LOOKS[pageColor].sheetEdge : ink;
          return (
            <IconButton
              key={color}
              {...radio(color === choice.color)}
              testID={`ink-${color}`}
              label={t(`editor.colors.${color}`)}
              icon={<View style={[styles.swatch, { backgroundColor: ink, borderColor: rim }]} />}
              onPress={() => choose({ color })}
            />
          );
        })}
      </View>
      <View role="radiogroup" aria-label={t('editor.size')} style={styles.row}>
        {sizesOf(nib).map((size) => (
          <IconButton
            key={size}
            {...radio(size === choice.size)}
            testID={`width-${size}`}
            label={t(`editor.sizes.${size}`)}
            icon={
              <View
                style={[
                  styles.sample,
                  { height: SAMPLE_HEIGHTS[size], backgroundColor: palette.text },
                ]}
              />
            }
            onPress={() => choose({ size })}
          />
        ))}
      </View>
    </View>
  );
}

/** The choices of the tool in hand, or a word on how to use it. */
export function ToolOptions({ pageColor }: ToolOptionsProps) {
  const { t } = useTranslation();
  const { tool, keyboard } = useActiveTools();
  const eraser = useToolChoices((choices) => choices.eraser);
  if (keyboard || tool === 'lasso' || tool === 'space') {
    const hint = keyboard ? 'keyboard' : tool === 'space' ? tool : 'lasso';
    return (
      <Label variant="small" color="quietText" numberOfLines={2}>
        {t(`editor.${hint}Hint`)}
      </Label>
    );
  }
  if (tool !== 'eraser') return <NibOptions nib={tool} pageColor={pageColor} />;
  return (
    <View role="radiogroup" aria-label={t('editor.tools.eraser')} style={styles.groups}>
      {ERASER_MODES.map((mode) => (
        <Chip
          key={mode}
          testID={`eraser-${mode}`}
          label={t(`editor.eraserModes.${mode}`)}
          chosen={mode === eraser}
          onPress={() => useToolChoices.setState({ eraser: mode })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  row: { flexDirection: 'row' },
  swatch: { width: 22, height: 22, borderRadius: 11, borderWidth: 1.5 },
  sample: { width: 20, borderRadius: 4 },
});
