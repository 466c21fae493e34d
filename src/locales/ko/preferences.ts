export const preferences = {
  sections: '받을 알림',
  sectionsHint: '꺼 두어도 알림 목록에는 남아요.',
  quietHours: '방해 금지 시간',
  quietHoursHint: '알림을 모아 두었다가 끝나면 보내요',
  urgentException: '긴급한 소식은 바로 알려 드려요',
  start: '시작',
  end: '종료',
  periodHint: '이 휴대폰의 시간 기준이에요. 알림 목록에는 언제나 바로 나타나요.',
  otherTimeZone: '휴대폰과 다른 시간대({{timeZone}})로 설정되어 있어요.',
  usePhoneTime: '맞추기',
  errors: { empty_quiet_hours: '시작과 종료를 서로 다르게 정해 주세요.' },
};
