import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Dialog } from '@/components/common/dialogs/Dialog';
import type { PageColor } from '@/notebook/pageColors';
import { switchKeyboard, TOOL_NAMES, useActiveTools, useToolChoices } from '@/store/tools';
import { ToolIcon } from './ToolIcon';
import { swatchColor, ToolOptions } from './ToolOptions';
import { FingerSwitch, ToolSwitch } from './ToolSwitch';

/** In a narrower window, a second tap on a tool opens its options in a dialog. */
const ROOM_FOR_OPTIONS = 764;

interface ToolTrayProps {
  pageColor: PageColor;
  holdsFingerSwitch: boolean;
}

export function ToolTray({ pageColor, holdsFingerSwitch }: ToolTrayProps) {
  const { t } = useTranslation();
  const roomy = useWindowDimensions().width >= ROOM_FOR_OPTIONS;
  const tools = useActiveTools();
  const choices = useToolChoices();
  const [optionsOpen, setOptionsOpen] = useState(false);
  return (
    <View style={styles.tray}>
      <View role="radiogroup" aria-label={t('editor.toolGroup')} style={styles.tools}>
        {TOOL_NAMES.map((tool) => {
          const isActive = tool === tools.tool;
          const isNib = tool === 'pen' || tool === 'marker';
          const ink = isNib ? swatchColor(tool, choices[tool].color, pageColor) : undefined;
          return (
            <IconButton
              key={tool}
              testID={`tool-${tool}`}
              role="radio"
              aria-checked={isActive}
              highlighted={isActive}
              repeatable={!isActive}
              label={t(`editor.tools.${tool}`)}
              icon={<ToolIcon name={tool} active={isActive} ink={ink} />}
              onPress={() =>
                isActive && !tools.keyboard
                  ? setOptionsOpen(!roomy)
                  : useActiveTools.setState({ tool, keyboard: false })
              }
            />
          );
        })}
      </View>
      <ToolSwitch
        icon="ruler"
        testID="tool-ruler"
        label={t('editor.ruler')}
        on={tools.ruler}
        onChange={(ruler) => useActiveTools.setState({ ruler })}
      />
      <ToolSwitch
        icon="keyboard"
        testID="editor-keyboard"
        label={t('editor.keyboard')}
        on={tools.keyboard}
        onChange={switchKeyboard}
      />
      <View style={styles.options}>{roomy && <ToolOptions pageColor={pageColor} />}</View>
      {holdsFingerSwitch && <FingerSwitch />}
      {optionsOpen && (
        <Dialog title={t(`editor.tools.${tools.tool}`)} onClose={() => setOptionsOpen(false)}>
          <ToolOptions pageColor={pageColor} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingBottom: 4,
  },
  tools: { flexDirection: 'row' },
  options: { flex: 1, alignItems: 'center' },
});
