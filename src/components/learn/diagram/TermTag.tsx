import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Job } from '@/book/types';
import { BookText } from '../page/BookText';
import { useBookColors } from '../page/surface';

interface TermTagProps {
  job: Job;
  solid?: boolean;
  testID: string;
  children: string;
}

/** The word that an instructor would use, set beside the book's own name for a thing. */
export const TermTag = memo(function TermTag({ job, solid, testID, children }: TermTagProps) {
  const colors = useBookColors();
  return (
    <View style={[styles.tag, { backgroundColor: solid ? colors[job] : colors[`${job}-tint`] }]}>
      <BookText variant="tag" color={solid ? 'paper' : job} testID={testID}>
        {children}
      </BookText>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: { flexShrink: 1, paddingHorizontal: 8, borderRadius: 6 },
});
