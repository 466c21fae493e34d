export const campMap = {
  showCamp: '캠프 위치 보기',
  myLocation: '내 위치',
  distance: '내 위치에서 {{distance}}km',
  positionFailed: '위치를 찾지 못했어요. 위치 서비스가 켜져 있는지 확인해 주세요.',
  noMap: '지금은 지도를 표시할 수 없어요. 아래 주소와 연락처를 이용해 주세요.',
  noAddress: '아직 주소가 등록되지 않았어요',
  emergencyPhone: '현지 비상 연락처',
  noPhone: '아직 등록되지 않았어요',
  call: '전화',
  callLabel: '{{phone}}에 전화하기',
  callFailed: '이 기기에서는 전화를 걸 수 없어요.',
};
