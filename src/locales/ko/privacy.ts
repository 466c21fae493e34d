export const privacy = {
  notice: '개인정보 처리방침',
  noticeHint: '캠프가 정보를 다루는 방법',
  contact: '사무실에 메일 보내기',
  mailFailed: '메일 앱을 열지 못했어요.',
  version: '앱 버전',
  permissionsTitle: '선택 접근 권한',
  permissionsHint: '허용하지 않아도 그 기능만 빼고 모두 쓸 수 있어요.',
  permissions: {
    notifications: { name: '알림', purpose: '새 소식과 답글을 바로 알려 드려요.' },
    camera: { name: '카메라', purpose: '사진과 서류를 찍거나 화상 수업을 할 때 써요.' },
    microphone: { name: '마이크', purpose: '화상 수업에서 말할 때 써요.' },
    photoLibrary: { name: '사진', purpose: '캠프 사진을 앨범에 저장할 때 써요.' },
    location: { name: '위치', purpose: '지도에서만 쓰고, 저장하거나 보내지 않아요.' },
  },
  deletion: {
    title: '계정 삭제',
    warning: '삭제하면 되돌릴 수 없어요',
    warningHint: '본인 확인을 위해 메일로 코드를 보내 드려요.',
    consequences: {
      account: {
        title: '내 정보가 지워져요',
        text: '이름, 이메일, 프로필 사진, 알림, 아이와의 연결이 모두 지워져요.',
      },
      phone: {
        title: '이 기기에서도 지워져요',
        text: '저장된 소식과 서류, 작성 중이거나 보내지 못한 글이 지워져요.',
      },
      content: {
        title: '쓴 글은 이름 없이 남아요',
        text: '글과 댓글은 ‘탈퇴한 사용자’로 표시돼요. 아이의 기록까지 지우려면 사무실에 요청해 주세요.',
      },
    },
    exportFirst: '사진과 서류를 간직하려면 내 정보 › 우리 아이에서 기록을 먼저 내려받아 주세요.',
    lessonsCancelled: '예정된 화상 수업은 모두 취소돼요.',
    requestCode: '확인 코드 받기',
    codeTitle: '메일로 받은 코드를 입력해 주세요',
    codeHint: '{{email}} 주소로 6자리 코드를 보냈어요.',
    confirm: '계정 영구 삭제',
    done: '계정을 삭제했어요',
  },
  errors: {
    last_admin: '사무실 계정이 하나는 있어야 해요. 다른 사무실 계정을 먼저 추가해 주세요.',
  },
};
