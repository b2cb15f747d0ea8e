import { StyleSheet, View, type TextInputProps } from 'react-native';
import { TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { BaseTextInput } from './BaseTextInput';
import { Label } from '../Label';

interface TextFieldProps extends TextInputProps {
  label: string;
  testID: string;
  problem?: string;
}

export function TextField({ label, problem, ...input }: TextFieldProps) {
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <Label variant="section" color="quietText">
        {label}
      </Label>
      <BaseTextInput
        aria-label={label}
        placeholderTextColor={palette.quietText}
        {...input}
        style={[
          styles.entry,
          {
            color: palette.text,
            backgroundColor: palette.ground,
            borderColor: problem ? palette.danger : palette.strongLine,
          },
        ]}
      />
      {problem ? (
        <Label role="alert" variant="small" color="danger">
          {problem}
        </Label>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  entry: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: 10,
    fontSize: 16,
  },
});
