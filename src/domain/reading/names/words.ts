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
  '하늘 햇살 새봄 한빛 한솔 나무 드림 한마음 한사랑 참사랑 속편한 샛별 샬롬 세상 소중한 상쾌한 코끼리',
  // Who and what is treated: women, children, family, the spine, joints, pain
  '여성 아동 아이 어린이 가족 척추 관절 통증 재활 의학 의료 검진 관리 증진 연합 부부 제중 한국 대한 국제 시민 종합',
  // Loan words: medical, plus, plaza, central, smile, best, prime
  '메디 메디컬 메디칼 플러스 프라자 플라자 센트럴 스마일 베스트 프라임 그린 키즈 스타 굿모닝 케어 닥터',
  // Initials: S, K, J, H, Y
  '에스 케이 제이 에이치 와이',
  // Where a pharmacy stands: the main or back gate, the station, the crossroads, the market
  '정문 후문 역전 사거리 시장',
  // The provinces, the largest cities, and the districts of Seoul
  '경기 강원 충북 충남 전북 전남 경북 경남 제주 부산 인천 대구 대전 광주 울산 세종 수원 용인 고양 창원 성남 화성',
  '청주 부천 남양주 천안 전주 안산 평택 안양 김해 시흥 파주 포항 김포 의정부 구미 양산 원주 진주 춘천 분당 일산',
  '강남 강동 강북 강서 관악 광진 구로 금천 노원 도봉 동대문 동작 마포 서대문 서초 성동 성북 송파 양천 영등포',
  '용산 은평 종로 중랑',
);

/** The syllables of personal names, place names and loan words. Any other is more likely a misreading. */
export const USUAL_SYLLABLES = [
  '가각간갈감갑강개거건걸검게겨결겸경계고곡곤골곰공과곽관광교구국군굿궁권귀규균그근글금기길김까꽃꾸꿈',
  '나낙난날남내너네넥넬녀년녕노녹논농뇌뇨누눈뉴느는늘능니닉님다닥단달담답당대더덕데덴도독돈돌동두둔듀드든들등디딤따뜰뜻',
  '라락란람랑래램랜량러런럴레렉렌려력련렬령례로록론롬롯료룡루룸류륜률르른름릉리릭린림립링',
  '마만말맑맘망매맥맨머메멘면명모목몸몽무묵문물뮤미민밀바박반발밝방배백버번벌범법베벤벧벨벽변별병보복본봄봉부북분불뷰브블',
  '비빈빌빛빠뿌쁘쁜쁨사산살삼상새샘생샤샬서석선설섬섭성세센셀셉소속손솔솜송쇼수숙순술숨숭숲쉼슈스슬승시식신실심십쌍썬씨',
  '아악안알암압앙앞애앤야약양어언얼엄업에엑엔엘엠여역연열염엽영예오옥온올와완왕외요용우욱운울움웅워원월웰위윌',
  '유육윤율은을음읍응의이익인일임잇자작잔잠장재저전점정제젠젤조족존종좋좌주죽준중즈즐증지직진집',
  '차찬참창채척천철첨청체초촌최추축춘출충치친칠침카칼캐캠커컬케코콜쾌퀸크큰클키킴타탁탄탑태택터테텍텐텔토톡통투트튼티틴',
  '파판팔팜패퍼페펜편평포폴표푸품풍프플피필하학한함합항해햇행향허헌헤헬혁현혈협형혜호홍화환활황회효후훈휘휴흥희힐힘',
].join('');
