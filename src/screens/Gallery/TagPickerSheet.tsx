import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { StudentPickerSheet } from '../../components/students/StudentPickerSheet';
import { Row } from '../../components/ui';
import { palette, radii } from '../../theme/tokens';

/** A fraction of the window's height. */
const PREVIEW_HEIGHT_RATIO = 0.22;

interface TagPickerSheetProps {
  sessionId: string;
  isOpen: boolean;
  onClose: () => void;
  selectedIds: string[];
  onChange: (studentIds: string[]) => void;
  /** The photos being tagged, which stay in view above the list. */
  children: ReactNode;
}

export function TagPickerSheet({ sessionId, children, ...pickerProps }: TagPickerSheetProps) {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * PREVIEW_HEIGHT_RATIO;
  return (
    <StudentPickerSheet
      isMultiple
      title={t('gallery.tags.pick')}
      header={
        <Row gap="xxs" align="stretch" style={[styles.preview, { height }]}>
          {children}
        </Row>
      }
      isEligible={(student) => student.sessionId === sessionId}
      getDetail={({ photoConsent }) => (photoConsent ? undefined : t('gallery.tags.noConsent'))}
      {...pickerProps}
    />
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.tile, overflow: 'hidden', backgroundColor: palette.line },
});
