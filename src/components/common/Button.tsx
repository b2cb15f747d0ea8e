import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Tappable, type TappableProps } from './Tappable';

const LOOKS = {
  primary: { fill: 'accent', border: 'accent', text: 'onAccent' },
  plain: { fill: 'card', border: 'line', text: 'text' },
  destructive: { fill: 'card', border: 'danger', text: 'danger' },
} as const;

interface ButtonProps extends TappableProps {
  label: string;
  icon?: IconName;
  look?: keyof typeof LOOKS;
}

export function Button({ label, icon, look = 'plain', style, ...tappable }: ButtonProps) {
  const palette = usePalette();
  const { fill, border, text } = LOOKS[look];
  return (
    <Tappable
      aria-label={label}
      {...tappable}
      style={[
        styles.button,
        { backgroundColor: palette[fill], borderColor: palette[border] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={text} />}
      <Label variant="strong" color={text} style={styles.caption}>
        {label}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: SPACING,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: 10,
  },
  caption: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
});
