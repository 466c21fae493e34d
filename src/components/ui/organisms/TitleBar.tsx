import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../../theme/tokens';
import { IconAction, Row, Typography } from '../atoms';

export interface TitleBarProps {
  /** An element replaces the large title of a tab. */
  title: ReactNode;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  trailing?: ReactNode;
}

export function TitleBar({ title, isTab, trailing }: TitleBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isTab) {
    return (
      <Row spread gap="md" style={styles.bar}>
        {typeof title === 'string' ? (
          <Typography role="heading" variant="title" color="navy">
            {title}
          </Typography>
        ) : (
          title
        )}
        {trailing}
      </Row>
    );
  }
  return (
    <Row style={styles.bar}>
      <View style={styles.side}>
        <IconAction icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      </View>
      <Typography
        role="heading"
        variant="subheading"
        color="navy"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Typography>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget },
  side: { flexGrow: 1, flexBasis: 0, minWidth: 56 },
  trailing: { alignItems: 'flex-end' },
  title: { flexShrink: 1 },
});
