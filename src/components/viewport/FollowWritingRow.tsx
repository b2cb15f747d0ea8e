import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/common/MenuRow';
import { useSettings } from '@/store/settings';

export function FollowWritingRow() {
  const { t } = useTranslation();
  const following = useSettings((settings) => settings.followWriting);
  return (
    <MenuRow
      testID="zoom-follow"
      role="checkbox"
      icon="return-down-back-outline"
      label={t('editor.followWriting')}
      ticked={following}
      onPress={() => useSettings.setState({ followWriting: !following })}
    />
  );
}
