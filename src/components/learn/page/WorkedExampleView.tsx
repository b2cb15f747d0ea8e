import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WorkedExample } from '@/book/types';
import { BookText } from './BookText';
import { JudgedText } from './JudgedText';

interface WorkedExampleViewProps {
  example: WorkedExample;
}

export function WorkedExampleView({ example }: WorkedExampleViewProps) {
  const { t } = useTranslation();
  return (
    <View testID="worked-example" style={styles.example}>
      <View style={styles.heading}>
        <BookText variant="eyebrow" color="muted">
          {t('learn.workedExample')}
        </BookText>
        <BookText variant="subheading">{example.title}</BookText>
        {example.context && <BookText color="muted">{example.context}</BookText>}
      </View>
      {example.options.map(({ text, best, reason }) => (
        <JudgedText
          key={text}
          holds={best}
          mark={t(best ? 'learn.strongest' : 'learn.weaker')}
          words={text}
        >
          <BookText variant="small" color="muted">
            {reason}
          </BookText>
        </JudgedText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  example: { gap: 10, paddingVertical: 12 },
  heading: { gap: 2 },
});
