import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { useSettings } from '@/store/settings';
import { useSyncStatus } from '@/store/sync';
import { SwitchRow } from './SwitchRow';

const LOOKS = {
  off: { icon: 'cloud-outline', color: 'quietText' },
  syncing: { icon: 'sync-outline', color: 'quietText' },
  upToDate: { icon: 'cloud-done-outline', color: 'accentText' },
  unavailable: { icon: 'cloud-offline-outline', color: 'cautionText' },
} as const;

export function CloudSync() {
  const { t } = useTranslation();
  const enabled = useSettings((settings) => settings.syncEnabled);
  const status = useSyncStatus();
  const { icon, color } = LOOKS[status];
  return (
    <>
      <View>
        <SwitchRow
          label={t('settings.sync.toggle')}
          testID="settings-sync"
          on={enabled}
          onChange={(syncEnabled) => useSettings.setState({ syncEnabled })}
        />
        <View style={styles.status}>
          <Icon name={icon} size={18} color={color} />
          <Label role="status" testID="sync-status" variant="small" color={color}>
            {t(`settings.sync.status.${status}`)}
          </Label>
        </View>
      </View>
      <Label variant="small" color="quietText">
        {t(status === 'unavailable' ? 'settings.sync.noAccount' : 'settings.sync.summary')}
      </Label>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
