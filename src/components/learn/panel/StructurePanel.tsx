import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { kindChapters } from '@/book/contents';
import { findArrangement } from '@/book/lookups';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { useSystemBack } from '@/components/common/useSystemBack';
import { SPACING } from '@/theme/metrics';
import { ArrangementSwitch } from '../diagram/ArrangementSwitch';
import { SurfaceContext, useBookColors } from '../page/surface';
import { KindChooser } from './KindChooser';
import { PanelLesson } from './PanelLesson';
import type { PagePlan } from './PlanActions';

export interface PanelPlace {
  /** A chapter's id. Anything but one of the nine kinds shows the chooser. */
  panelKind: string | null;
  panelArrangement: string | null;
  panelParagraph: number;
}

export interface StructurePanelProps {
  place: PanelPlace;
  onMove: (change: Partial<PanelPlace>) => void;
  plan: PagePlan;
  /** Shares the top line with the picker. */
  closeButton?: ReactNode;
}

/** Any kind's diagrams, to read beside a draft. It fills its parent. */
export function StructurePanel({ place, onMove, plan, closeButton }: StructurePanelProps) {
  const { t } = useTranslation();
  const { paper: backgroundColor, faint: borderColor } = useBookColors();
  const [picking, setPicking] = useState<'kind' | 'arrangement' | null>(null);
  useSystemBack(picking !== null, () => setPicking(null));
  const kind = kindChapters.find(({ id }) => id === place.panelKind);
  const arrangement =
    kind && (findArrangement(kind, place.panelArrangement) ?? kind.structure.arrangements[0]);

  const chooseKind = (panelKind: string) => {
    setPicking('arrangement');
    if (panelKind !== kind?.id) onMove({ panelKind, panelArrangement: null, panelParagraph: 1 });
  };
  const linkToArrangement = (panelArrangement: string) => ({
    testID: `panel-arrangement-${panelArrangement}`,
    onPress() {
      setPicking(null);
      if (panelArrangement !== arrangement?.id) onMove({ panelArrangement, panelParagraph: 1 });
    },
  });
  const show = (panelParagraph: number) => {
    setPicking(null);
    onMove({ panelParagraph });
  };

  return (
    <View testID="structure-panel" style={[styles.panel, { backgroundColor }]}>
      <View style={[styles.topLine, { borderColor }]}>
        {arrangement ? (
          <Tappable
            testID="panel-picker"
            aria-expanded={picking !== null}
            onPress={() => setPicking(picking ? null : 'arrangement')}
            style={styles.picker}
          >
            <View style={styles.names}>
              <Label variant="section" color="quietText" numberOfLines={1}>
                {kind.title}
              </Label>
              <Label variant="strong" numberOfLines={1}>
                {arrangement.name}
              </Label>
            </View>
            <Icon name={picking ? 'chevron-up' : 'chevron-down'} size={18} color="accentText" />
          </Tappable>
        ) : (
          <Label variant="strong" style={styles.names}>
            {t('learn.chooseKind')}
          </Label>
        )}
        {closeButton}
      </View>
      {arrangement && picking !== 'kind' ? (
        <PanelLesson
          arrangement={arrangement}
          paragraph={place.panelParagraph}
          onShow={show}
          plan={plan}
        >
          {picking && (
            <View style={styles.choices}>
              <SurfaceContext value={{ compact: true, linkToArrangement }}>
                <ArrangementSwitch arrangements={kind.structure.arrangements} shown={arrangement} />
              </SurfaceContext>
              <Chip
                icon="grid-outline"
                label={t('learn.changeKind')}
                testID="panel-change-kind"
                onPress={() => setPicking('kind')}
                style={styles.changeKind}
              />
            </View>
          )}
        </PanelLesson>
      ) : (
        <KindChooser chosenId={place.panelKind} onChoose={chooseKind} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  topLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING,
    paddingRight: 6,
    paddingVertical: 4,
    borderBottomWidth: 1,
  },
  picker: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flexShrink: 1 },
  choices: { gap: 4, paddingHorizontal: SPACING, paddingTop: 10 },
  changeKind: { alignSelf: 'flex-start' },
});
