import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import type { EarlierVersion } from '@/storage';
import { SPACING } from '@/theme/metrics';

const TO_THE_MINUTE = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
} as const;
const minutes = new Intl.DateTimeFormat(undefined, TO_THE_MINUTE);
const seconds = new Intl.DateTimeFormat(undefined, { ...TO_THE_MINUTE, second: '2-digit' });

/** When each was last written in, with seconds only where two would otherwise read alike. */
function labelsOf(versions: readonly EarlierVersion[]): string[] {
  return versions
    .map(({ writtenAt }) => minutes.format(writtenAt))
    .map((label, at, all) =>
      label === all[at - 1] || label === all[at + 1]
        ? seconds.format(versions[at]!.writtenAt)
        : label,
    );
}

interface VersionListProps {
  versions: readonly EarlierVersion[];
  chosen: EarlierVersion;
  horizontal: boolean;
  onChoose: (version: EarlierVersion) => void;
}

export function VersionList({ versions, chosen, horizontal, onChoose }: VersionListProps) {
  const { t } = useTranslation();
  const labels = labelsOf(versions);
  return (
    <ScrollView horizontal={horizontal} style={styles.scroller}>
      <View
        role="radiogroup"
        aria-label={t('recovery.versions.title')}
        style={[styles.choices, horizontal && styles.row]}
      >
        {versions.map((version, at) => (
          <Chip
            key={version.updatedAt}
            label={labels[at]!}
            testID="version-choice"
            chosen={version === chosen}
            onPress={() => onChoose(version)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  choices: { gap: 8, paddingHorizontal: SPACING, paddingBottom: 12 },
  row: { flexDirection: 'row' },
});
