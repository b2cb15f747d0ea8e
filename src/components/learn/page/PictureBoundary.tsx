import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import { BookText } from './BookText';
import { useBookColors } from './surface';

interface PictureBoundaryProps {
  description: string;
  children: ReactNode;
}

/** Shows a picture's text alternative in its place, should drawing it throw. */
export function PictureBoundary({ description, children }: PictureBoundaryProps) {
  const borderColor = useBookColors().faint;
  const alternative = (
    <View testID="figure-alternative" style={[styles.frame, { borderColor }]}>
      <BookText variant="small" style={styles.words}>
        {description}
      </BookText>
    </View>
  );
  return (
    <ErrorBoundary fallback={alternative} resetKeys={[description]}>
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  frame: { height: '100%', overflow: 'hidden', padding: 8, borderWidth: 1, borderRadius: RADIUS },
  words: { marginVertical: 'auto', textAlign: 'center' },
});
