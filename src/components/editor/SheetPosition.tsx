import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Label } from '@/components/common/Label';
import { Dialog } from '@/components/common/Dialog';
import { Tappable } from '@/components/common/Tappable';
import { TextField } from '@/components/common/TextField';
import { useViewportValue } from '@/gestures/useViewportValue';
import type { Viewport } from '@/gestures/viewport';
import { typedNumber } from '@/notebook/text/digits';
import { SHEET_HEIGHT } from '@/notebook/paper';
import { sheetInView } from '@/viewport/camera/layout';

interface SheetChooserProps {
  count: number;
  onChoose: (sheetNumber: number) => void;
  onClose: () => void;
}

function SheetChooser({ count, onChoose, onClose }: SheetChooserProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const go = () => {
    const sheetNumber = typedNumber(typed);
    if (Number.isInteger(sheetNumber) && sheetNumber >= 1 && sheetNumber <= count)
      onChoose(sheetNumber);
    else setRefused(true);
  };
  return (
    <Dialog title={t('editor.goToSheet')} popoverTop={60} onClose={onClose}>
      <View style={styles.ends}>
        <Chip testID="sheet-first" label={t('editor.firstSheet')} onPress={() => onChoose(1)} />
        <Chip testID="sheet-last" label={t('editor.lastSheet')} onPress={() => onChoose(count)} />
      </View>
      <TextField
        testID="sheet-number"
        label={t('editor.sheetNumber')}
        inputMode="numeric"
        value={typed}
        problem={refused ? t('editor.noSuchSheet', { count }) : undefined}
        onChangeText={setTyped}
        onSubmitEditing={go}
      />
      <Button look="primary" testID="sheet-go" label={t('editor.go')} onPress={go} />
    </Dialog>
  );
}

interface SheetPositionProps {
  viewport: Viewport;
}

export function SheetPosition({ viewport }: SheetPositionProps) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const sheet = useViewportValue(
    viewport,
    ({ layout, camera }) => sheetInView(layout, camera) + 1,
    1,
  );
  const count = useViewportValue(viewport, ({ layout }) => layout.content.height / SHEET_HEIGHT, 1);
  return (
    <>
      <Tappable
        testID="editor-position"
        accessibilityHint={t('editor.goToSheet')}
        style={styles.position}
        onPress={() => setChoosing(true)}
      >
        <Label variant="small" color="quietText" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {t('editor.position', { sheet, count })}
        </Label>
      </Tappable>
      {choosing && (
        <SheetChooser
          count={count}
          onClose={() => setChoosing(false)}
          onChoose={(sheetNumber) => {
            viewport.send({ type: 'showSheet', sheet: sheetNumber - 1 });
            setChoosing(false);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  position: { justifyContent: 'center', paddingHorizontal: 10 },
  ends: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
