/** The words that names of Korean clinics and pharmacies are commonly built from. */

const words = (...lines: string[]): string[] => lines.flatMap((line) => line.split(' '));

/** Clinic, hospital, pharmacy; herbal, nursing and university hospitals; medical and public health centres. */
export const KINDS = words(
  '의원 병원 약국 한의원 한방병원 요양병원 대학교병원 의료원 보건소 보건지소 클리닉 센터',
);

/** The medical specialties, from internal medicine to psychiatry. A clinic's name often ends with its own. */
export const SPECIALTIES = words(
  '내과 외과 안과 치과 피부과 소아과 신경과 정신과 교정과 비뇨기과 산부인과 정형외과 신경외과 성형외과 흉부외과',
  '이비인후과 가정의학과 재활의학과 비뇨의학과 영상의학과 응급의학과 통증의학과 소아청소년과',
  '마취통증의학과 정신건강의학과',
);

export const COMMON_WORDS = words(
  // Legal forms and affiliations: "medical corporation", "foundation", "attached to", "association"
  '의료법인 재단법인 학교법인 사단법인 사회복지법인 의료재단 재단 학원 대학교 대학 의과대학 부속 협회 연구소 국립 시립',
  // The universities and hospital groups where doctors trained
  '서울 연세 고려 경희 한양 중앙 이화 가톨릭 성모 삼성 아산 세브란스 동국 원광 동의 인제 한림 성심',
  // Good wishes: happiness, hope, love, health, "sturdy", "bright", "the best", "our"
  '행복 희망 사랑 건강 튼튼 밝은 맑은 좋은 바른 고운 푸른 편한 편안 든든 시원 상쾌 아름다운 새로운 열린 으뜸 제일',
  '우리 하나 미소 소망 믿음 은혜 평화 정성 친절 다정 나눔 기쁨 웃는 미래 현대 명문 명성 백세 장수 보람 마음 온누리',
  '하늘 햇살 새봄 한빛 한솔 나무 드림 한마음 한사랑 참사랑 속편한',
  // Who and what is treated: women, children, family, the spine, joints, pain
  '여성 아동 아이 어린이 가족 척추 관절 통증 재활 의학 의료 검진 관리 한국 대한 국제 시민 종합',
  // Loan words: medical, plus, plaza, central, smile, best, prime
  '메디 메디컬 메디칼 플러스 프라자 플라자 센트럴 스마일 베스트 프라임 그린 키즈 스타 굿모닝 케어 닥터',
  // Where a pharmacy stands: the main or back gate, the station, the crossroads, the market
  '정문 후문 역전 사거리 시장',
  // The provinces, the largest cities, and the districts of Seoul
  '경기 강원 충북 충남 전북 전남 경북 경남 제주 부산 인천 대구 대전 광주 울산 세종 수원 용인 고양 창원 성남 화성',
  '청주 부천 남양주 천안 전주 안산 평택 안양 김해 시흥 파주 포항 김포 의정부 구미 양산 원주 진주 춘천 분당 일산',
  '강남 강동 강북 강서 관악 광진 구로 금천 노원 도봉 동대문 동작 마포 서대문 서초 성동 성북 송파 양천 영등포',
  '용산 은평 종로 중랑',
);
