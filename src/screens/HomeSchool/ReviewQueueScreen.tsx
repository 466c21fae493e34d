import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListLayout, PagedList, Tag } from '../../components/ui';
import { formatDay, joinDetails } from '../../locales/format';
import type { ScreenProps } from '../../navigation/stack';
import { spacing } from '../../theme/tokens';
import { formatWeek } from './labels';
import { useReviewQueue } from './queries';
import { ReviewQueueCard } from './ReviewQueueCard';
import { SubmissionRow } from './SubmissionRow';

export function ReviewQueueScreen({ navigation }: ScreenProps<'ReviewQueue'>) {
  const { t } = useTranslation();
  const { query, items, waitingCount = 0 } = useReviewQueue();
  const [oldest] = items;
  const startMarking = (submissionId: string) =>
    navigation.navigate('ReviewForm', { submissionId, isFromQueue: true });

  const header = oldest && (
    <View style={{ marginBottom: spacing.md }}>
      <ReviewQueueCard
        waitingCount={waitingCount}
        actionLabel={t('homeSchool.review.start')}
        onPress={() => startMarking(oldest.id)}
      />
    </View>
  );
  return (
    <ListLayout title={t('homeSchool.review.title')} query={query}>
      <PagedList
        variant="rows"
        query={query}
        items={items}
        header={header}
        getGroupTitle={({ submittedAt = '' }) => formatDay(submittedAt)}
        renderItem={(submission) => (
          <SubmissionRow
            submission={submission}
            subtitle={joinDetails(formatWeek(submission.weekNo), submission.title)}
            trailing={
              submission.isLate ? (
                <Tag tone="amber" icon="time" label={t('homeSchool.late')} />
              ) : undefined
            }
            onPress={() => startMarking(submission.id)}
          />
        )}
        empty={{
          icon: 'checkmark-done',
          tone: 'green',
          title: t('homeSchool.review.emptyTitle'),
          hint: t('homeSchool.review.emptyHint'),
        }}
      />
    </ListLayout>
  );
}
