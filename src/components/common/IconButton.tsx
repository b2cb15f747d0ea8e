import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends TappableProps {
  icon: IconName | ReactElement;
  label: string;
  highlighted?: boolean;
  outlined?: boolean;
}

export function IconButton({
  icon,
  label,
  highlighted,
  outlined,
  style,
  ...tappable
}: IconButtonProps) {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={label}
      {...tappable}
      style={[
        styles.round,
        outlined && { borderWidth: 1, borderColor: palette.line, backgroundColor: palette.card },
        highlighted && {
          borderWidth: 1,
          borderColor: palette.accent,
          backgroundColor: palette.accentTint,
        },
        style,
      ]}
    >
      {typeof icon === 'string' ? (
        <Icon name={icon} color={highlighted ? 'accentText' : 'text'} />
      ) : (
        icon
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: TOUCH_TARGET / 2, alignItems: 'center', justifyContent: 'center' },
});
