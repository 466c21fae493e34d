export const recordExport = {
  title: '기록 간직하기',
  hint: '{{name}}의 캠프 사진과 서류, 인터넷 없이 보는 앨범을 ZIP 파일 하나에 담아요. 캠프가 끝난 뒤에도 받을 수 있어요.',
  photoCount: '사진',
  updateCount: '소식',
  missionCount: '미션',
  documentCount: '서류',
  download: '내려받기 · {{size}}',
  progress: '내려받는 중 {{percent}}%',
  progressHint: '끝날 때까지 이 화면을 열어 두세요.',
  share: '저장하거나 보내기',
  shareHint: '파일 앱이나 드라이브에 저장해 주세요. 이 화면을 나가면 앱에 받은 파일은 지워져요.',
};
