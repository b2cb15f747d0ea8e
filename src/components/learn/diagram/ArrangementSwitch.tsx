import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Arrangement } from '@/book/types';
import { Tappable } from '@/components/common/Tappable';
import { RADIUS } from '@/theme/metrics';
import { BookText, faces } from '../page/BookText';
import { useBookColors, useSurface } from '../page/surface';
import { textLength } from '../page/textUnits';
import { SilhouetteArt } from './SilhouetteArt';

function When({ arrangement: { chooseWhen } }: { arrangement: Arrangement }) {
  const { t } = useTranslation();
  return (
    <BookText variant="fine" color="muted">
      {t('learn.chooseWhen', {
        occasion: chooseWhen.charAt(0).toLowerCase() + chooseWhen.slice(1),
      })}
    </BookText>
  );
}

function RadioMark({ chosen }: { chosen: boolean }) {
  const colors = useBookColors();
  return (
    <View style={[styles.ring, { borderColor: colors[chosen ? 'claim' : 'muted'] }]}>
      {chosen && <View style={[styles.dot, { backgroundColor: colors.claim }]} />}
    </View>
  );
}

interface ChoiceProps {
  arrangement: Arrangement;
  chosen: boolean;
}

function CardFace({ arrangement, chosen }: ChoiceProps) {
  return (
    <>
      <View style={styles.cardWords}>
        <View style={styles.cardTitle}>
          <RadioMark chosen={chosen} />
          <BookText variant="strong" color={chosen ? 'claim' : 'ink'} style={styles.fill}>
            {arrangement.name}
          </BookText>
        </View>
        <When arrangement={arrangement} />
      </View>
      <View aria-hidden testID="arrangement-thumbnail" style={styles.thumbnail}>
        <SilhouetteArt arrangement={arrangement} />
      </View>
    </>
  );
}

function LineFace({ arrangement, chosen }: ChoiceProps) {
  return (
    <>
      <RadioMark chosen={chosen} />
      <BookText
        variant="fine"
        color={chosen ? 'claim' : 'ink'}
        style={[faces.sansStrong, styles.fill]}
      >
        {arrangement.name}. <When arrangement={arrangement} />
      </BookText>
    </>
  );
}

function SegmentFace({ arrangement, chosen }: ChoiceProps) {
  return (
    <BookText
      variant="fine"
      color={chosen ? 'claim' : 'ink'}
      style={[chosen && faces.sansStrong, styles.segmentName]}
    >
      {arrangement.name}
    </BookText>
  );
}

const FACES = { card: CardFace, line: LineFace, segment: SegmentFace };

interface ArrangementSwitchProps {
  arrangements: Arrangement[];
  shown: Arrangement;
}

/** Every way to arrange a kind of essay, with when to choose each. It shrinks with the window. */
export function ArrangementSwitch({ arrangements, shown }: ArrangementSwitchProps) {
  const { t } = useTranslation();
  const colors = useBookColors();
  const { linkToArrangement, compact, short } = useSurface();
  const look = !compact ? 'card' : short ? 'segment' : 'line';
  const Face = FACES[look];
  return (
    <View role="navigation" aria-label={t('learn.arrangement')} style={styles.switch}>
      <View style={styles.choices}>
        {arrangements.map((arrangement) => {
          const chosen = arrangement === shown;
          const paint = chosen
            ? { borderColor: colors.claim, backgroundColor: colors['claim-tint'] }
            : { borderColor: colors.faint };
          return (
            <Tappable
              key={arrangement.id}
              testID="arrangement-choice"
              aria-current={chosen}
              accessibilityState={{ selected: chosen }}
              {...linkToArrangement?.(arrangement.id)}
              style={[styles.choice, styles[look], paint]}
            >
              <Face arrangement={arrangement} chosen={chosen} />
            </Tappable>
          );
        })}
      </View>
      {look === 'segment' && <When arrangement={shown} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  switch: { gap: 4 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 6 },
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  card: { flexBasis: textLength(220), paddingHorizontal: 12, paddingVertical: 8 },
  line: { flexBasis: textLength(220), paddingHorizontal: 10, paddingVertical: 5 },
  segment: { flexBasis: textLength(88), paddingHorizontal: 4, paddingVertical: 3 },
  cardWords: { flex: 1, alignSelf: 'flex-start' },
  cardTitle: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  segmentName: { flex: 1, textAlign: 'center' },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 16,
    height: 16,
    borderWidth: 1.5,
    borderRadius: 8,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  thumbnail: { width: 56, height: 54 },
});
