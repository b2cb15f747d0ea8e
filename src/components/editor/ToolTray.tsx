import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Dialog } from '@/components/common/Dialog';
import type { PageColor } from '@/notebook/pageColors';
import { chooseFingerDraw } from '@/store/fingerDraw';
import { useSettings } from '@/store/settings';
import { switchKeyboard, TOOL_NAMES, useActiveTools } from '@/store/tools';
import { ToolIcon } from './ToolIcon';
import { ToolOptions } from './ToolOptions';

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
  /** Without room for the options, a second tap on a tool opens them in a sheet. */
  roomy: boolean;
}

export function ToolTray({ pageColor, roomy }: ToolTrayProps) {
  const { t } = useTranslation();
  const hand = useActiveTools();
  const fingerDraw = useSettings((settings) => settings.fingerDraw);
  const [optionsOpen, setOptionsOpen] = useState(false);
  return (
    <View style={[styles.tray, roomy && styles.roomyTray]}>
      <View role="radiogroup" aria-label={t('editor.toolGroup')} style={styles.tools}>
        {TOOL_NAMES.map((tool) => {
          const inHand = tool === hand.tool;
          return (
            <IconButton
              key={tool}
              testID={`tool-${tool}`}
              role="radio"
              aria-checked={inHand}
              highlighted={inHand}
              repeatable={!inHand}
              label={t(`editor.tools.${tool}`)}
              icon={<ToolIcon name={tool} active={inHand} />}
              onPress={() =>
                inHand && !hand.keyboard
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
        on={hand.ruler}
        onChange={(ruler) => useActiveTools.setState({ ruler })}
      />
      <ToolSwitch
        icon="keyboard"
        testID="editor-keyboard"
        label={t('editor.keyboard')}
        on={hand.keyboard}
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
        <Dialog title={t(`editor.tools.${hand.tool}`)} onClose={() => setOptionsOpen(false)}>
          <ToolOptions pageColor={pageColor} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6, paddingBottom: 4 },
  roomyTray: { gap: 2 },
  tools: { flexDirection: 'row' },
  options: { flex: 1, alignItems: 'center' },
});
