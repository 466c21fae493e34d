import { getFormPageOptions, Stack } from '../../navigation/stack';
import { EditNoticeScreen } from './EditNoticeScreen';
import { NewNoticeScreen } from './NewNoticeScreen';
import { NoticeDetailScreen } from './NoticeDetailScreen';
import { NoticeListScreen } from './NoticeListScreen';

export type NoticesParams = {
  NoticeList: undefined;
  NoticeDetail: { noticeId: string };
  NewNotice: { sessionId?: string } | undefined;
  EditNotice: { noticeId: string };
};

export const noticeRoutes = (
  <>
    <Stack.Screen name="NoticeList" component={NoticeListScreen} />
    <Stack.Screen
      name="NoticeDetail"
      component={NoticeDetailScreen}
      getId={({ params }) => params.noticeId}
    />
    <Stack.Screen name="NewNotice" component={NewNoticeScreen} options={getFormPageOptions} />
    <Stack.Screen name="EditNotice" component={EditNoticeScreen} options={getFormPageOptions} />
  </>
);
