import { spacing } from '../../../theme/tokens';
import { ActionButton, Row, Typography } from '../atoms';

interface GroupHeadingProps {
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
  /** A small grey heading, such as a day in a list. */
  isSubtle?: boolean;
}

export function GroupHeading({ title, detail, action, isSubtle }: GroupHeadingProps) {
  return (
    <Row spread style={action ? { marginBottom: -spacing.sm } : { paddingTop: spacing.xs }}>
      <Typography
        role="heading"
        variant={isSubtle ? 'smallLabel' : 'subheading'}
        color={isSubtle ? 'muted' : 'navy'}
        style={{ flexShrink: 1 }}>
        {title}
      </Typography>
      {detail !== undefined && (
        <Typography variant="small" color="muted" numberOfLines={1} style={{ flexShrink: 1 }}>
          {detail}
        </Typography>
      )}
      {action && <ActionButton isCompact variant="quiet" {...action} />}
    </Row>
  );
}
