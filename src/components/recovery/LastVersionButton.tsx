import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/common/Button';
import { useLoaded } from '@/hooks/useLoaded';
import { loadEarlierVersions } from '@/store/library';

interface LastVersionButtonProps {
  documentId: string;
  style?: StyleProp<ViewStyle>;
}

function OpenVersions({ documentId, style }: LastVersionButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="time-outline"
      label={t('recovery.versions.offer')}
      testID="damage-version"
      style={style}
      onPress={() => navigation.dispatch(StackActions.replace('Versions', { documentId }))}
    />
  );
}

/** Leaves a damaged document for its earlier versions. It shows only if there are any. */
export function LastVersionButton({ documentId, style }: LastVersionButtonProps) {
  const countVersions = useCallback(
    async (signal: AbortSignal) => (await loadEarlierVersions(documentId, signal)).length,
    [documentId],
  );
  return useLoaded(countVersions).value ? (
    <OpenVersions documentId={documentId} style={style} />
  ) : null;
}
