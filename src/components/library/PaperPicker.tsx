import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/common/Icon';
import { PAPERS, type Paper } from '@/notebook/paper';
import { Dropdown } from './Dropdown';

const ICONS: Record<Paper, IconName> = {
  plain: 'square-outline',
  ruled: 'reorder-four-outline',
  grid: 'grid-outline',
};

interface PaperPickerProps {
  label: string;
  value: Paper;
  onChange: (paper: Paper) => void;
  testID: string;
}

export function PaperPicker(picker: PaperPickerProps) {
  const { t } = useTranslation();
  const choices = PAPERS.map((value) => ({
    value,
    label: t(`library.papers.${value}`),
    icon: ICONS[value],
  }));
  return <Dropdown {...picker} choices={choices} />;
}
