import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { InkCanvas } from '@/canvas/inkCanvas';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { MenuRow } from '@/components/common/MenuRow';
import { NameLabel } from '@/components/common/NameLabel';
import { Dialog } from '@/components/common/dialogs/Dialog';
import { Tappable } from '@/components/common/Tappable';
import { PageStyleFields } from '@/components/library/PageStyleFields';
import { RenameDialog } from '@/components/library/RenameDialog';
import { FollowWritingRow } from '@/components/viewport/FollowWritingRow';
import { ZoomControl } from '@/components/viewport/ZoomControl';
import type { IdentifiedDetails } from '@/notebook/document/details';
import { sendEditableCopy } from '@/store/backup';
import { changeDocument } from '@/store/library';
import { HistoryButtons } from './HistoryButtons';
import { SheetPosition } from './overview/SheetPosition';

const ICONS = {
  structure: 'git-network-outline',
  settings: 'options-outline',
  'clean-copy': 'document-text-outline',
  share: 'share-outline',
  export: 'download-outline',
} as const;
type Action = keyof typeof ICONS;
/** On a narrow window these move into a menu. */
const LESSER_ACTIONS: Action[] = ['structure', 'settings', 'clean-copy', 'share'];
/** From this width Clean copy, which no icon explains, shows its name. */
const ROOM_FOR_NAMES = 1000;
const TITLE = { variant: 'strong', numberOfLines: 1, maxFontSizeMultiplier: 1.6 } as const;

interface DocumentBarProps {
  info: IdentifiedDetails;
  canvas: InkCanvas;
  roomy: boolean;
  structureShown: boolean;
  onBack: () => void;
  actions: Record<Exclude<Action, 'settings'>, () => void>;
}

export function DocumentBar({
  info,
  canvas,
  roomy,
  structureShown,
  onBack,
  actions,
}: DocumentBarProps) {
  const { t } = useTranslation();
  const namesFit = useWindowDimensions().width >= ROOM_FOR_NAMES;
  const [sheet, setSheet] = useState<'rename' | 'settings' | 'more' | null>(null);
  const [chosen, setChosen] = useState<keyof typeof actions | 'send'>();
  const close = () => setSheet(null);
  const perform = (action: NonNullable<typeof chosen>) => {
    close();
    setChosen(undefined);
    if (action === 'send') void sendEditableCopy(info.id);
    else actions[action]();
  };
  const controlFor = (action: Action) => ({
    icon: ICONS[action],
    label: t(`editor.actions.${action}`),
    testID: `editor-${action}`,
    onPress() {
      if (action === 'settings') setSheet(action);
      else if (sheet === 'more') setChosen(action);
      else perform(action);
    },
  });
  const settingsTitle = t(roomy ? 'editor.documentSettings' : 'editor.actions.settings');
  const sendRow = (
    <MenuRow
      icon="paper-plane-outline"
      label={t('data.sendCopy')}
      testID="editor-send"
      onPress={() => setChosen('send')}
    />
  );
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        testID="editor-back"
        label={t('common.back')}
        onPress={onBack}
      />
      <Tappable
        testID="editor-title"
        aria-label={t('editor.rename', { title: info.title })}
        style={styles.title}
        onPress={() => setSheet('rename')}
      >
        {roomy ? (
          <NameLabel {...TITLE} name={info.title} />
        ) : (
          <Label {...TITLE}>{info.title}</Label>
        )}
      </Tappable>
      {roomy && <HistoryButtons canvas={canvas} />}
      {roomy && <SheetPosition canvas={canvas} pageStyle={info} />}
      <ZoomControl
        viewport={canvas.viewport}
        testID="editor-zoom"
        wholeLabel={t('editor.wholeSheet')}
        focus={() => canvas.writingSpot()}
      >
        <FollowWritingRow />
      </ZoomControl>
      {roomy && (
        <>
          <Chip
            role="button"
            label={t('editor.structure')}
            aria-label={t('editor.actions.structure')}
            aria-expanded={structureShown}
            aria-checked={undefined}
            chosen={structureShown}
            testID="editor-structure"
            onPress={actions.structure}
          />
          <IconButton {...controlFor('settings')} label={settingsTitle} />
          {namesFit ? (
            <Chip {...controlFor('clean-copy')} />
          ) : (
            <IconButton {...controlFor('clean-copy')} />
          )}
          <IconButton {...controlFor('share')} />
        </>
      )}
      <IconButton {...controlFor('export')} />
      {!roomy && (
        <IconButton
          icon="ellipsis-horizontal"
          testID="editor-more"
          label={t('editor.more')}
          onPress={() => setSheet('more')}
        />
      )}

      {sheet === 'rename' && <RenameDialog document={info} onClose={close} />}
      {(sheet === 'settings' || sheet === 'more') && (
        // One sheet serves both, as iOS cannot present a modal while it dismisses another.
        <Dialog
          title={sheet === 'more' ? info.title : settingsTitle}
          popoverTop={60}
          makeWayFor={chosen && (() => perform(chosen))}
          onClose={close}
        >
          {sheet === 'more' ? (
            <View>
              {LESSER_ACTIONS.map((action) => (
                <MenuRow key={action} {...controlFor(action)} />
              ))}
              {sendRow}
            </View>
          ) : (
            <PageStyleFields
              testID="document"
              value={info}
              onChange={(change) => void changeDocument(info.id, change)}
            />
          )}
          {sheet === 'settings' && roomy && sendRow}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 4,
  },
  title: { flex: 1, justifyContent: 'center' },
});
