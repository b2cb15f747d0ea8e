import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '@/components/common/dialogs/Dialog';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { TEXT_SCALES, useReading, useTextScale } from '@/store/reading';

const HEADER_HEIGHT = 60;
const STEPS = { smaller: { icon: 'remove', by: -1 }, larger: { icon: 'add', by: 1 } } as const;

function Step({ name }: { name: keyof typeof STEPS }) {
  const { t } = useTranslation();
  const { icon, by } = STEPS[name];
  const textScale = TEXT_SCALES[TEXT_SCALES.indexOf(useTextScale()) + by];
  return (
    <IconButton
      outlined
      repeatable
      icon={icon}
      label={t(`lookup.${name}`)}
      testID={`text-${name}`}
      disabled={!textScale}
      onPress={() => useReading.setState({ textScale })}
    />
  );
}

export function TextSizeButton() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const percent = Math.round(useTextScale() * 100);
  return (
    <>
      <IconButton
        outlined
        icon="text"
        label={t('lookup.textSize')}
        testID="text-size"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={t('lookup.textSize')}
          popoverTop={HEADER_HEIGHT}
          onClose={() => setOpen(false)}
        >
          <View style={styles.steps}>
            <Step name="smaller" />
            <Label variant="title" aria-live="polite" testID="text-percent">
              {t('lookup.percent', { percent })}
            </Label>
            <Step name="larger" />
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
