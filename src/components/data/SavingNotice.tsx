import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useLibrary } from '@/store/library';
import { useTrashSize, withSpaceHint } from '@/store/trashSize';

export function SavingNotice() {
  const { t } = useTranslation();
  const failure = useLibrary((library) => library.saveFailure);
  const trashSize = useTrashSize();
  if (!failure) return null;
  const words = t(`data.savingFailed.${failure}`);
  return (
    <Notice
      testID="saving-notice"
      message={failure === 'full' ? withSpaceHint(words, trashSize) : words}
    />
  );
}
