import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { LastVersionButton } from '@/components/recovery/LastVersionButton';
import { acknowledgeDamage, useLibrary } from '@/store/library';
import { usePalette } from '@/theme/usePalette';

interface DamageNoticeProps {
  documentId: string;
}

export function DamageNotice({ documentId }: DamageNoticeProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const damaged = useLibrary((library) => library.damagedIds.includes(documentId));
  if (!damaged) return null;
  return (
    <View testID="damage-notice" style={{ backgroundColor: palette.cautionTint }}>
      <Notice
        testID="damage-message"
        message={t('data.damaged')}
        action={
          <IconButton
            icon="close"
            label={t('common.close')}
            testID="damage-dismiss"
            onPress={() => void acknowledgeDamage(documentId)}
          />
        }
      />
      <LastVersionButton documentId={documentId} style={styles.offer} />
    </View>
  );
}

const styles = StyleSheet.create({ offer: { alignSelf: 'center', marginBottom: 8 } });
