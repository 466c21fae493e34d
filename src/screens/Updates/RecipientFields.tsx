import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StudentPickerSheet } from '../../components/students/StudentPickerSheet';
import {
  ActionButton,
  ChoiceChip,
  FieldFrame,
  LabeledInput,
  Row,
  Surface,
} from '../../components/ui';
import { joinDetails } from '../../locales/format';
import { formatOtherStudentName, formatStudentName } from '../../locales/names';
import { acceptsUpdates } from '../../rules/sessionProgress';
import type { Student } from '../../services/students';
import { spacing } from '../../theme/tokens';
import { findExtraSentenceError, type PostValues } from './postForm';

const MAX_CHIP_COUNT = 3;

interface RecipientFieldsProps {
  control: Control<PostValues>;
  students: Student[];
}

/** The children that a post is about, and an optional sentence for each. */
export function RecipientFields({ control, students }: RecipientFieldsProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'studentIds' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const recipients = students.filter(({ id }) => field.value.includes(id));
  const hiddenCount = recipients.length - MAX_CHIP_COUNT;
  const addLabel = recipients.length > 0 ? t('updates.addChildren') : t('updates.chooseChildren');
  const openPicker = () => setIsPickerOpen(true);

  return (
    <Surface>
      <FieldFrame label={t('updates.recipients')} error={fieldState.error?.message}>
        <Row wrap>
          {recipients.slice(0, MAX_CHIP_COUNT).map((student) => (
            <ChoiceChip
              key={student.id}
              isOnCard
              isSelected
              role="button"
              label={formatStudentName(student)}
              onPress={openPicker}
            />
          ))}
          <ChoiceChip
            isOnCard
            role="button"
            isSelected={false}
            accessibilityLabel={t('updates.chooseChildren')}
            label={`+ ${hiddenCount > 0 ? hiddenCount : addLabel}`}
            onPress={openPicker}
          />
        </Row>
      </FieldFrame>
      <ExtraSentenceFields control={control} students={recipients} />
      <StudentPickerSheet
        isMultiple
        title={t('updates.chooseChildren')}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedIds={field.value}
        onChange={field.onChange}
        isEligible={(student) => acceptsUpdates(student.session)}
      />
    </Surface>
  );
}

function ExtraSentenceFields({ control, students }: RecipientFieldsProps) {
  const { t } = useTranslation();
  const { value: sentences, onChange } = useController({ control, name: 'extraSentences' }).field;
  const body = useWatch({ control, name: 'body' });
  const [isExpanded, setIsExpanded] = useState(Object.values(sentences).some(Boolean));

  if (!isExpanded) {
    return (
      students.length > 1 && (
        <ActionButton
          isCompact
          variant="text"
          icon="add"
          label={t('updates.extraSentences')}
          style={{ alignSelf: 'flex-start', marginVertical: -spacing.sm }}
          onPress={() => setIsExpanded(true)}
        />
      )
    );
  }
  return students.map((student) => (
    <LabeledInput
      key={student.id}
      label={joinDetails(formatStudentName(student), formatOtherStudentName(student))}
      placeholder={t('updates.extraSentenceHint')}
      returnKeyType="done"
      value={sentences[student.id] ?? ''}
      error={findExtraSentenceError(body, sentences[student.id])}
      onChangeText={(text) => onChange({ ...sentences, [student.id]: text })}
    />
  ));
}
