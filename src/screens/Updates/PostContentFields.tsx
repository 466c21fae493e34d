import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/forms/FormTextField';
import { AttachmentField } from '../../components/media/AttachmentField';
import type { AttachmentDraft } from '../../components/media/useAttachmentDraft';
import { ChoiceChip, FieldFrame, Row, StarRating, Surface, Typography } from '../../components/ui';
import { POST_LIMITS, type PostValues } from './postForm';
import { SKILLS, WELLBEING_ASPECTS, WELLBEING_LEVELS } from './structuredFields';

interface FieldProps {
  control: Control<PostValues>;
}

/** The fields that an author can also edit later. */
export function PostContentFields({ control, images }: FieldProps & { images: AttachmentDraft }) {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: 'kind' });
  return (
    <>
      <Surface>
        <FormTextField
          multiline
          control={control}
          name="body"
          label={t('updates.body')}
          placeholder={t('updates.bodyHint')}
          limits={POST_LIMITS.body}
        />
      </Surface>
      <AttachmentField draft={images} maxCount={POST_LIMITS.imageKeys.maxItems} />
      {kind === 'life' ? <WellbeingFields control={control} /> : <RatingFields control={control} />}
    </>
  );
}

function WellbeingFields({ control }: FieldProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'wellbeing' }).field;
  return (
    <Surface>
      {WELLBEING_ASPECTS.map(({ aspect }) => {
        const name = t(`updates.wellbeing.${aspect}.name`);
        return (
          <FieldFrame key={aspect} label={name}>
            <Row wrap role="radiogroup" aria-label={name}>
              {WELLBEING_LEVELS.map((level) => (
                <ChoiceChip
                  key={level}
                  isOnCard
                  role="radio"
                  label={t(`updates.wellbeing.${aspect}.${level}`)}
                  isSelected={level === value[aspect]}
                  onPress={() =>
                    onChange({ ...value, [aspect]: level === value[aspect] ? undefined : level })
                  }
                />
              ))}
            </Row>
          </FieldFrame>
        );
      })}
    </Surface>
  );
}

function RatingFields({ control }: FieldProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'ratings' }).field;
  return (
    <Surface style={{ gap: 0 }}>
      {SKILLS.map((skill) => (
        <Row key={skill} spread wrap style={{ rowGap: 0 }}>
          <Typography variant="label">{t(`updates.skills.${skill}`)}</Typography>
          <StarRating
            label={t(`updates.skills.${skill}`)}
            value={value[skill]}
            onChange={(rating) => onChange({ ...value, [skill]: rating })}
          />
        </Row>
      ))}
    </Surface>
  );
}
