import { StyleSheet, Text } from 'react-native';
import { Label } from '@/components/common/Label';
import { matchingLine, type TypedText } from '@/notebook/search';
import { usePalette } from '@/theme/usePalette';

interface MatchingLineProps {
  typed: TypedText;
  query: string;
}

export function MatchingLine({ typed, query }: MatchingLineProps) {
  const { text, cautionTint } = usePalette();
  const parts = matchingLine(typed, query);
  if (parts.length === 0) return null;
  return (
    <Label variant="small" color="quietText" numberOfLines={3} testID="document-match">
      {parts.map((part, index) =>
        part.isMatch ? (
          <Text
            key={index}
            testID="matched-words"
            style={[styles.match, { color: text, backgroundColor: cautionTint }]}
          >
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
  match: { fontWeight: '600' },
});
