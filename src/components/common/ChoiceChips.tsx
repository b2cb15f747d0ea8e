import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import { Label } from './Label';

interface ChoiceChipsProps<Value extends string> {
  label: string;
  choices: readonly Value[];
  nameOf: (choice: Value) => string;
  value: Value;
  onChange: (choice: Value) => void;
  /** Each chip is `<testID>-<choice>`. */
  testID: string;
}

export function ChoiceChips<Value extends string>({
  label,
  choices,
  nameOf,
  value,
  onChange,
  testID,
}: ChoiceChipsProps<Value>) {
  return (
    <View>
      <Label variant="section" color="quietText">
        {label}
      </Label>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map((choice) => (
          <Chip
            key={choice}
            testID={`${testID}-${choice}`}
            label={nameOf(choice)}
            chosen={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: 4 },
});
