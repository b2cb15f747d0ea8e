import { createContext, useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Label } from '@/components/common/Label';
import { matchingLine, type TypedText } from '@/notebook/search';
import { palettes } from '@/theme/palette';

/** Passed around the cards, so that a key renders only their matching lines again. */
export const QueryContext = createContext('');

interface MatchingLineProps {
  typed: TypedText;
}

export function MatchingLine({ typed }: MatchingLineProps) {
  const parts = matchingLine(typed, useContext(QueryContext));
  if (parts.length === 0) return null;
  return (
    <Label variant="small" color="quietText" numberOfLines={3} testID="document-match">
      {parts.map((part, index) =>
        part.isMatch ? (
          <Text key={index} testID="matched-words" style={styles.match}>
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Label>
  );
}

const styles = StyleSheet.create({
  // Dark on yellow in both schemes.
  match: {
    fontWeight: '600',
    color: palettes.light.text,
    backgroundColor: palettes.light.cautionTint,
  },
});
