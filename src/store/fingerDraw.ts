import type { FingerDraw } from '@/canvas/inkCanvas';
import { i18n } from '@/i18n';
import { useSettings } from './settings';
import { showToast } from './toast';

type Settings = ReturnType<typeof useSettings.getState>;

export function fingerDrawOf({ fingerDraw, fingerDrawChosen, stylusSeen }: Settings): FingerDraw {
  return fingerDraw || (!fingerDrawChosen && !stylusSeen && 'offered');
}

export function chooseFingerDraw(fingerDraw: boolean): void {
  useSettings.setState({ fingerDraw, fingerDrawChosen: true });
}

export function noticeFingerStroke(): void {
  if (fingerDrawOf(useSettings.getState()) !== 'offered') return;
  useSettings.setState({ fingerDraw: true });
  showToast(i18n.t('editor.fingerDrawTurnedOn'));
}

export function noticeStylus(): void {
  const { stylusSeen, fingerDraw, fingerDrawChosen } = useSettings.getState();
  if (stylusSeen) return;
  useSettings.setState({ stylusSeen: true, fingerDraw: fingerDraw && fingerDrawChosen });
  if (fingerDraw && !fingerDrawChosen) showToast(i18n.t('editor.fingerDrawTurnedOff'));
}
