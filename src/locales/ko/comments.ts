export const comments = {
  label: '댓글',
  send: '보내기',
  showEarlier: '이전 댓글 보기',
  noReplies: '아직 답글이 없어요',
  empty: '아직 댓글이 없어요',
  menuHint: '댓글 메뉴를 열어요',
  editTitle: '댓글 수정',
  deleteTitle: '댓글을 삭제할까요?',
  translation: '번역',
  addTranslation: '번역 달기',
  editTranslation: '번역 수정',
};
