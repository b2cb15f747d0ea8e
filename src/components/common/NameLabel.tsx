import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from './Label';

/** Parts "Rome (copy)" into "Rome " and "(copy)", which is all that tells it from "Rome". */
function splitSuffix(name: string): [stem: string, suffix: string] {
  const start = name.search(/( \([^()]{1,40}\)){1,2}$/) + 1;
  return start > 0 ? [name.slice(0, start), name.slice(start)] : [name, ''];
}

interface NameLabelProps extends Omit<ComponentProps<typeof Label>, 'children'> {
  name: string;
  numberOfLines: number;
}

/** Cuts a long name short before an ending such as "(restored copy)", which always shows. */
export function NameLabel({ name, testID, style, ...label }: NameLabelProps) {
  const [stem, suffix] = splitSuffix(name);
  const look = { ...label, style: [styles.part, style] };
  if (!suffix) {
    return (
      <Label {...look} testID={testID}>
        {name}
      </Label>
    );
  }
  const wraps = label.numberOfLines > 1;
  return (
    <View testID={testID} style={[styles.parts, wraps && styles.wrapping]}>
      {/* A browser drops a plain space from the end of a single line. */}
      <Label {...look}>{wraps ? stem : `${stem.trimEnd()}\u00a0`}</Label>
      <Label {...look} style={[wraps ? styles.part : styles.fixedPart, style]}>
        {suffix}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexShrink: 1 },
  wrapping: { flexWrap: 'wrap' },
  part: { flexShrink: 1 },
  fixedPart: { flexShrink: 0, maxWidth: '100%' },
});
