import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { outlineOf, type Outline } from '@/book/lookups';
import type { Arrangement } from '@/book/types';
import { Chip } from '@/components/common/Chip';
import { showToast } from '@/store/toast';

/** The paragraph names on the page beside the panel, which the book knows nothing else about. */
export interface PagePlan {
  onPage: boolean;
  add: (outline: Outline) => void;
  repeat: (outline: Outline, index: number) => void;
  clear: () => void;
}

interface PlanActionsProps {
  plan: PagePlan;
  arrangement: Arrangement;
  number: number;
}

export function PlanActions({ plan, arrangement, number }: PlanActionsProps) {
  const { t } = useTranslation();
  const outline = outlineOf(arrangement);
  const { repeats, role } = arrangement.rows[number - 1]!;
  // On a phone the panel covers the page, so each action says what it did.
  const chipFor = (action: 'add' | 'repeat' | 'clear') => ({
    label: t(`learn.plan.${action}`),
    testID: `plan-${action}`,
    onPress() {
      plan[action](outline, number - 1);
      showToast(t(`learn.plan.done.${action}`, { role }));
    },
  });
  return (
    <View style={styles.actions}>
      {!plan.onPage && <Chip icon="create-outline" {...chipFor('add')} />}
      {plan.onPage && <Chip {...chipFor('clear')} />}
      {plan.onPage && repeats && <Chip icon="add" {...chipFor('repeat')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
