import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { PAGE_COLORS } from '@/notebook/pageColors';
import type { PageStyle } from '@/notebook/paintPage';
import { PaperPicker } from './PaperPicker';

interface PageStyleFieldsProps {
  value: PageStyle;
  onChange: (change: Partial<PageStyle>) => void;
  /** Gives `<testID>-paper`, which opens `<testID>-paper-<paper>`, and `<testID>-color-<color>`. */
  testID: string;
}

export function PageStyleFields({ value, onChange, testID }: PageStyleFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <PaperPicker
        label={t('library.paper')}
        testID={`${testID}-paper`}
        value={value.paper}
        onChange={(paper) => onChange({ paper })}
      />
      <ChoiceChips
        label={t('library.pageColor')}
        testID={`${testID}-color`}
        choices={PAGE_COLORS}
        nameOf={(color) => t(`library.pageColors.${color}`)}
        value={value.pageColor}
        onChange={(pageColor) => onChange({ pageColor })}
      />
    </>
  );
}
