import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { chooseFingerDraw } from '@/store/fingerDraw';
import { useSettings } from '@/store/settings';
import { ToolIcon } from './ToolIcon';

interface ToolSwitchProps {
  icon: 'ruler' | 'keyboard' | 'finger';
  label: string;
  testID: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function ToolSwitch({ icon, on, onChange, ...button }: ToolSwitchProps) {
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

export function FingerSwitch() {
  const { t } = useTranslation();
  const fingerDraw = useSettings((settings) => settings.fingerDraw);
  return (
    <ToolSwitch
      icon="finger"
      testID="editor-finger"
      label={t('editor.fingerDraw')}
      on={fingerDraw}
      onChange={chooseFingerDraw}
    />
  );
}
