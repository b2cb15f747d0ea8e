import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { Icon, type IconName } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { MenuRow } from '@/components/common/MenuRow';
import { useReveal } from '@/components/common/dialogs/RevealingScrollView';
import { withoutSecondTap } from '@/components/common/secondTap';
import { useSystemBack } from '@/components/common/useSystemBack';
import { TOUCH_TARGET, typeScale } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

/** The list is never cut short, since one that scrolls by itself can look complete. */
const NO_LIMIT = 1e6;

interface DropdownProps<Value extends string> {
  label: string;
  choices: { value: Value; label: string; icon: IconName }[];
  value: Value;
  onChange: (choice: Value) => void;
  /** Each row is `<testID>-<value>`. */
  testID: string;
}

export function Dropdown<Value extends string>({
  label,
  choices,
  value,
  onChange,
  testID,
}: DropdownProps<Value>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  useSystemBack(open, () => setOpen(false));
  const reveal = useReveal();
  const field = useRef<View>(null);
  const choiceOf = (wanted: Value) => choices.find((choice) => choice.value === wanted);
  const surface = { backgroundColor: palette.ground, borderColor: palette.strongLine };
  const toggle = () => {
    Keyboard.dismiss();
    setOpen(!open);
  };
  return (
    <View ref={field} style={styles.field} onLayout={() => open && reveal(field.current)}>
      <Label variant="section" color="quietText">
        {label}
      </Label>
      <DropDownPicker<Value>
        testID={testID}
        items={choices.map((choice) => ({ value: choice.value, label: choice.label }))}
        value={value}
        setValue={(next) => onChange(next(value) as Value)}
        open={open}
        setOpen={setOpen}
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        maxHeight={NO_LIMIT}
        props={{
          role: 'button',
          'aria-label': t('library.chosen', { label, choice: choiceOf(value)?.label }),
          'aria-expanded': open,
          onPress: withoutSecondTap(toggle),
        }}
        labelProps={{ numberOfLines: 1 }}
        scrollViewProps={{
          role: 'radiogroup',
          scrollEnabled: false,
          'aria-label': label,
          keyboardShouldPersistTaps: 'handled',
        }}
        style={[styles.closed, surface]}
        dropDownContainerStyle={[styles.list, surface]}
        textStyle={[typeScale.body, { color: palette.text }]}
        ArrowDownIconComponent={() => <Icon name="chevron-down" size={18} />}
        ArrowUpIconComponent={() => <Icon name="chevron-up" size={18} />}
        renderListItem={(row) => (
          <MenuRow
            role="radio"
            testID={`${testID}-${row.value}`}
            icon={choiceOf(row.value)!.icon}
            label={row.label}
            ticked={row.isSelected}
            // The library's types ask for the value, but its code reads the whole item.
            onPress={() => row.onPress(row.item as Value)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  closed: { minHeight: TOUCH_TARGET, paddingHorizontal: 12, borderRadius: 10 },
  // In the flow, since a sheet's scroller would clip a list that floats.
  list: { position: 'relative', top: -1, paddingHorizontal: 12, borderRadius: 10 },
});
