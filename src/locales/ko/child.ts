export const child = {
  title: '아이 정보',
  grade: '{{grade}}학년',
  picker: {
    all: '전체',
    emptyTitle: '고를 수 있는 아이가 없어요',
    emptyHint: '캠프에 등록된 아이가 생기면 여기에 나타나요.',
  },
  health: {
    allergies: '알레르기',
    allergiesExample: '예: 새우를 먹으면 두드러기가 나요',
    medication: '복용 약',
    medicationExample: '예: 저녁 식사 후 비염약 한 알',
    blank: '적은 내용이 없어요',
    editedBy: '{{name}} 님이 수정',
    emptyForEditor: '알레르기나 먹는 약이 있으면 적어 주세요. 담당 선생님과 사무실이 볼 수 있어요.',
    emptyForReader: '보호자가 적은 건강 메모가 없어요.',
    write: '건강 메모 쓰기',
    edit: '건강 메모 수정',
    editHint: '저장하면 담당 선생님께 알림이 가요. 원어민 선생님을 위해 영어도 함께 적으면 좋아요.',
    conflict: '쓰는 동안 메모가 아래처럼 바뀌었어요. 내 글에 빠진 내용이 없는지 확인해 주세요.',
    keepStored: '내 글 버리기',
    replace: '내 글로 바꾸기',
  },
  consent: {
    title: '사진 공개 동의',
    toggle: '다른 가족에게도 공개',
    granted: '동의함',
    withheld: '동의 안 함',
    grantedHint:
      '{{name}}가 태그된 사진을 같은 캠프의 모든 가족이 볼 수 있어요. 동의하지 않은 아이가 함께 태그된 사진은 제외돼요.',
    withheldHint:
      '{{name}}가 태그된 사진은 그 사진에 태그된 아이의 가족과 선생님·사무실만 볼 수 있어요.',
    scope:
      '사진첩에 이미 올라온 사진에도 바로 적용돼요. 보호자가 한 번 정하면 사무실에서 바꿀 수 없어요.',
    confirmRefusal: '비공개로 정하기',
    grantTitle: '{{name}} 사진을 공개할까요?',
    grantHint:
      '같은 캠프의 다른 가족이 지난 사진까지 보고 저장할 수 있어요. 언제든 끌 수 있지만, 이미 저장된 사진은 되돌릴 수 없어요.',
    grant: '공개하기',
  },
  errors: {
    health_note_changed: '그사이 건강 메모가 바뀌어 저장하지 않았어요. 쓰던 글은 그대로 있어요.',
  },
};
