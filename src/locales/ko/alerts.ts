export const alerts = {
  title: '알림',
  markAllRead: '모두 읽음',
  markedAllRead: '모두 읽음으로 표시했어요',
  unread: '읽지 않음',
  emptyTitle: '아직 알림이 없어요',
  emptyHint: '새 소식과 답글이 오면 여기에 모아 드려요.',
  channelName: '새 소식',
};
