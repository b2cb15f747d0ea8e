import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Dialog } from '@/components/common/dialogs/Dialog';
import type { PageColor } from '@/notebook/pageColors';
import { chooseFingerDraw } from '@/store/fingerDraw';
import { useSettings } from '@/store/settings';
import { switchKeyboard, TOOL_NAMES, useActiveTools } from '@/store/tools';
import { ToolIcon } from './ToolIcon';
import { ToolOptions } from './ToolOptions';

/** In a narrower window, a second tap on a tool opens its options in a dialog. */
const ROOM_FOR_OPTIONS = 764;

interface ToolSwitchProps {
  icon: 'ruler' | 'keyboard' | 'finger';
  label: string;
  testID: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

function ToolSwitch({ icon, on, onChange, ...button }: ToolSwitchProps) {
  return (
    <IconButton
      {...button}
      role="switch"
      aria-checked={on}
      highlighted={on}
      icon={<ToolIcon name={icon} active={on} />}
      onPress={() => onChange(!on)}
    />
  );
}

interface ToolTrayProps {
  pageColor: PageColor;
}

export function ToolTray({ pageColor }: ToolTrayProps) {
  const { t } = useTranslation();
  const roomy = useWindowDimensions().width >= ROOM_FOR_OPTIONS;
  const tools = useActiveTools();
  const fingerDraw = useSettings((settings) => settings.fingerDraw);
  const [optionsOpen, setOptionsOpen] = useState(false);
  return (
    <View style={styles.tray}>
      <View role="radiogroup" aria-label={t('editor.toolGroup')} style={styles.tools}>
        {TOOL_NAMES.map((tool) => {
          const isActive = tool === tools.tool;
          return (
            <IconButton
              key={tool}
              testID={`tool-${tool}`}
              role="radio"
              aria-checked={isActive}
              highlighted={isActive}
              repeatable={!isActive}
              label={t(`editor.tools.${tool}`)}
              icon={<ToolIcon name={tool} active={isActive} />}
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
      <ToolSwitch
        icon="finger"
        testID="editor-finger"
        label={t('editor.fingerDraw')}
        on={fingerDraw}
        onChange={chooseFingerDraw}
      />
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
