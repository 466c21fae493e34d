import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectStudent } from '../../context/account';
import { useCurrentUser } from '../../context/AccountContext';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useSelectedStudent } from '../../hooks/useStudents';
import { extractGivenName, formatStudentName } from '../../locales/names';
import { palette, radii, sizes, spacing } from '../../theme/tokens';
import { CheckableRow, Glyph, IconTile, Tappable, Typography } from '../ui';
import { StudentPickerSheet } from './StudentPickerSheet';
import { StudentPortrait } from './StudentPortrait';

const PORTRAIT_SIZE = 30;

interface ChildSwitcherProps {
  /** Lets staff choose "All children", for a screen that reads `filterStudent`. */
  allowsAll?: boolean;
}

/** Shows and changes the selected child, which scopes every screen. */
export function ChildSwitcher({ allowsAll }: ChildSwitcherProps) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { student, filterStudent, students } = useSelectedStudent();
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useIsNarrow();
  if (!student) return null;

  const hasChoice = students.length > 1;
  const shown = allowsAll && hasChoice ? filterStudent : student;
  const name = shown ? formatStudentName(shown) : t('common.students.all');
  const shortName = shown ? extractGivenName(name) : t('child.picker.all');
  const pillContent = (
    <>
      {shown ? (
        <StudentPortrait student={shown} size={PORTRAIT_SIZE} />
      ) : (
        <IconTile icon="people" tone="navy" size={PORTRAIT_SIZE} />
      )}
      <Typography variant="label" numberOfLines={1} style={styles.name}>
        {isNarrow ? shortName : name}
      </Typography>
    </>
  );
  if (!hasChoice) {
    return (
      <View style={styles.container}>
        <View style={styles.pill}>{pillContent}</View>
      </View>
    );
  }

  const allChildrenRow = (
    <CheckableRow
      role="radio"
      leading={<IconTile icon="people" tone="navy" size={40} />}
      title={t('common.students.all')}
      isChecked={!shown}
      onPress={() => {
        selectStudent(undefined);
        setIsOpen(false);
      }}
    />
  );

  return (
    <View style={styles.container}>
      <Tappable
        aria-label={t('common.students.switch', { name })}
        onPress={() => setIsOpen(true)}
        style={styles.pill}>
        {pillContent}
        <Glyph name="chevron-down" size={16} color={palette.muted} />
      </Tappable>
      <StudentPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        selectedIds={shown ? [shown.id] : []}
        onChange={([studentId]) => selectStudent(studentId)}
        firstRow={allowsAll && role !== 'parent' ? allChildrenRow : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1 },
  pill: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
  name: { flexShrink: 1 },
});
