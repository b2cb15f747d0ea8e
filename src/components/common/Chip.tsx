import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { NameLabel } from './NameLabel';
import { Tappable, type TappableProps } from './Tappable';

interface ChipProps extends TappableProps {
  label: string;
  icon?: IconName;
  /** Given for one of a set of choices, and left out for an action. */
  chosen?: boolean;
}

export function Chip({ label, icon, chosen, style, ...tappable }: ChipProps) {
  const palette = usePalette();
  const color = chosen ? 'accentText' : 'text';
  return (
    <Tappable
      aria-label={label}
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      {...tappable}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.pill,
          {
            backgroundColor: chosen ? palette.accentTint : palette.card,
            borderColor: chosen ? palette.accent : palette.line,
          },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <NameLabel
          name={label}
          variant="small"
          color={color}
          numberOfLines={1}
          style={chosen && styles.chosenCaption}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 260 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: 999,
  },
  chosenCaption: { fontWeight: '600' },
});
