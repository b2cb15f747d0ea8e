import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Label } from '@/components/common/Label';
import { TextField } from '@/components/common/fields/TextField';
import { typedNumber } from '@/notebook/text/digits';

interface SheetJumpProps {
  count: number;
  /** Counted from 0. */
  onChoose: (sheet: number) => void;
}

/** Goes to a sheet by its number, or to either end. */
export function SheetJump({ count, onChoose }: SheetJumpProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const go = () => {
    const number = typedNumber(typed);
    if (Number.isInteger(number) && number >= 1 && number <= count) onChoose(number - 1);
    else setRefused(true);
  };
  return (
    <>
      <View style={styles.ways}>
        <View style={styles.byNumber}>
          <View style={styles.field}>
            <TextField
              testID="sheet-number"
              label={t('editor.sheetNumber')}
              inputMode="numeric"
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={go}
            />
          </View>
          <Button look="primary" testID="sheet-go" label={t('editor.go')} onPress={go} />
        </View>
        <View style={styles.ends}>
          <Chip testID="sheet-first" label={t('editor.firstSheet')} onPress={() => onChoose(0)} />
          <Chip
            testID="sheet-last"
            label={t('editor.lastSheet')}
            onPress={() => onChoose(count - 1)}
          />
        </View>
      </View>
      {refused && (
        <Label role="alert" variant="small" color="danger">
          {t('editor.noSuchSheet', { count })}
        </Label>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ways: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 24,
    rowGap: 4,
  },
  byNumber: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, flexGrow: 1, flexBasis: 220 },
  field: { flex: 1 },
  ends: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 8 },
});
