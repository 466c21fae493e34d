import { useTranslation } from 'react-i18next';

import { StudentPickerSheet } from '../../components/students/StudentPickerSheet';

interface TagPickerSheetProps {
  sessionId: string;
  isOpen: boolean;
  onClose: () => void;
  selectedIds: string[];
  onChange: (studentIds: string[]) => void;
}

export function TagPickerSheet({ sessionId, ...pickerProps }: TagPickerSheetProps) {
  const { t } = useTranslation();
  return (
    <StudentPickerSheet
      isMultiple
      title={t('gallery.tags.pick')}
      isEligible={(student) => student.sessionId === sessionId}
      {...pickerProps}
    />
  );
}
