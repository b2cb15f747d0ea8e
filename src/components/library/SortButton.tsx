import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { MenuRow } from '@/components/common/MenuRow';
import { Dialog } from '@/components/common/dialogs/Dialog';
import { SORT_ORDERS } from '@/notebook/listing';
import { useSettings } from '@/store/settings';

const ICONS = { modified: 'time-outline', title: 'text-outline' } as const;
/** Below the header and the button. */
const MENU_TOP = 112;

export function SortButton() {
  const { t } = useTranslation();
  const sortBy = useSettings((settings) => settings.sortBy);
  const [open, setOpen] = useState(false);
  const label = t('library.sort');
  return (
    <>
      <IconButton
        outlined
        icon="swap-vertical"
        label={t('library.chosen', { label, choice: t(`library.sortOrders.${sortBy}`) })}
        testID="library-sort"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && (
        <Dialog title={label} popoverTop={MENU_TOP} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {SORT_ORDERS.map((order) => (
              <MenuRow
                key={order}
                role="radio"
                icon={ICONS[order]}
                label={t(`library.sortOrders.${order}`)}
                testID={`sort-${order}`}
                ticked={order === sortBy}
                onPress={() => {
                  useSettings.setState({ sortBy: order });
                  setOpen(false);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
