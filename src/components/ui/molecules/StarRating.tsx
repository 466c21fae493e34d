import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { palette, sizes } from '../../../theme/tokens';
import { Glyph, Row, Tappable } from '../atoms';

const STARS = [1, 2, 3, 4, 5];

interface StarRatingProps {
  label: string;
  value: number | undefined;
  /** Makes the stars tappable. Tapping the current value clears it. */
  onChange?: (value: number | undefined) => void;
}

export function StarRating({ label, value = 0, onChange }: StarRatingProps) {
  const { t } = useTranslation();
  const describeRating = (count: number) => t('common.ratingLabel', { name: label, count });
  const renderStar = (star: number, size: number) => (
    <Glyph
      key={star}
      name="star"
      size={size}
      color={star <= value ? palette.star : palette.track}
    />
  );

  if (!onChange) {
    return (
      <Row accessible role="img" aria-label={describeRating(value)} gap="xxs">
        {STARS.map((star) => renderStar(star, 13))}
      </Row>
    );
  }
  return (
    <Row role="radiogroup" aria-label={label} style={styles.stars}>
      {STARS.map((star) => (
        <Tappable
          key={star}
          role="radio"
          aria-label={describeRating(star)}
          aria-checked={star === value}
          onPress={() => onChange(star === value ? undefined : star)}
          style={styles.star}>
          {renderStar(star, 26)}
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stars: { gap: 0 },
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
