import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { Tappable, type TappableProps } from '@/components/common/Tappable';
import { RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { useSurface } from '../page/surface';
import { textLength } from '../page/textUnits';

interface ActionProps extends TappableProps {
  icon: IconName;
  label: string;
  /** Shown where the whole label has no room. */
  word?: string;
  primary?: boolean;
}

function Action({ icon, label, word = label, primary, ...tappable }: ActionProps) {
  const palette = usePalette();
  const { compact, narrow } = useSurface();
  const color = primary ? 'onAccent' : 'accentText';
  return (
    <Tappable
      aria-label={label}
      {...tappable}
      style={[
        styles.action,
        narrow && styles.narrowAction,
        { backgroundColor: primary ? palette.accent : palette.accentTint },
      ]}
    >
      <Icon name={icon} size={20} color={color} />
      <Label
        variant="small"
        color={color}
        style={[styles.label, compact && styles.railLabel, narrow && styles.word]}
      >
        {narrow ? word : label}
      </Label>
    </Tappable>
  );
}

interface DiagramActionsProps {
  onStep: () => void;
  onPlan: () => void;
  onEnlarge: () => void;
}

/** A row under the drawing, or on a phone a column beside it. */
export function DiagramActions({ onStep, onPlan, onEnlarge }: DiagramActionsProps) {
  const { t } = useTranslation();
  const { compact, narrow } = useSurface();
  return (
    <View style={[styles.actions, compact && styles.rail, narrow && styles.narrowRail]}>
      <Action
        primary
        icon="play"
        label={t('learn.stepThrough')}
        word={t('learn.step')}
        testID="diagram-step"
        onPress={onStep}
      />
      <Action
        icon="create-outline"
        label={t('learn.plan.start')}
        word={t('learn.plan.word')}
        testID="diagram-plan"
        onPress={onPlan}
      />
      <Action
        icon="expand"
        label={t('learn.enlarge')}
        testID="diagram-enlarge"
        onPress={onEnlarge}
      />
    </View>
  );
}

const oneColumn = { flexGrow: 1, flexBasis: textLength(60) };

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  rail: { ...oneColumn, marginHorizontal: 4 },
  narrowRail: { flexBasis: textLength(46), marginLeft: 0 },
  action: {
    ...oneColumn,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  narrowAction: { flexBasis: textLength(46), paddingHorizontal: 4 },
  label: { fontSize: 13, lineHeight: 16, fontWeight: '600', textAlign: 'center' },
  railLabel: { fontSize: 12, lineHeight: 15, marginHorizontal: -5 },
  word: { fontSize: 11 },
});
