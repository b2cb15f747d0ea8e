import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Tappable, type TappableProps } from './Tappable';

interface MenuRowProps extends TappableProps {
  icon: IconName;
  label: string;
  destructive?: boolean;
  /** Given for a row that can be ticked, along with its `role`. */
  ticked?: boolean;
}

export function MenuRow({ icon, label, destructive, ticked, ...tappable }: MenuRowProps) {
  const color = destructive ? 'danger' : 'text';
  return (
    <Tappable aria-label={label} aria-checked={ticked} {...tappable} style={styles.row}>
      <Icon name={icon} color={color} />
      <Label color={color} style={styles.caption}>
        {label}
      </Label>
      {tappable.role === 'checkbox' ? (
        <Icon
          name={ticked ? 'checkbox' : 'square-outline'}
          color={ticked ? 'accentText' : 'quietText'}
        />
      ) : (
        ticked && <Icon name="checkmark" color="accentText" />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 12 },
  caption: { flex: 1, minWidth: 0 },
});
