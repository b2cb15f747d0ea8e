import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BookText } from './BookText';
import { Glyph } from './Glyph';
import { useBookColors } from './surface';

interface JudgedTextProps {
  holds: boolean;
  mark: string;
  words: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A sample of writing that arrives already marked, by sign and word as well as colour. */
export function JudgedText({ holds, mark, words, style, children }: JudgedTextProps) {
  const colors = useBookColors();
  const color = holds ? 'support' : 'fault';
  return (
    <View
      testID={holds ? 'sound-text' : 'broken-text'}
      style={[
        styles.sample,
        holds
          ? { borderColor: colors.support, backgroundColor: colors['support-tint'] }
          : [styles.broken, { borderColor: colors.fault }],
        style,
      ]}
    >
      <View style={styles.mark}>
        <Glyph name={holds ? 'tick' : 'cross'} color={color} />
        <BookText variant="eyebrow" color={color}>
          {mark}
        </BookText>
      </View>
      <BookText variant="quoted">{words}</BookText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sample: { gap: 6, padding: 12, borderWidth: 1, borderRadius: 8 },
  broken: { borderStyle: 'dashed' },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
