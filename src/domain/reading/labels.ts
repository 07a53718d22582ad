/**
 * The words that Korean medical papers print. Vendors redraw the official forms, so most labels have several
 * spellings, each written without its own spaces. To teach the reader another, add it here.
 */

export const TITLES = {
  /** "Medical bill and receipt" */
  hospitalTitle: '진료비계산서 진료비영수증',
  /** "Medicine bill and receipt" */
  pharmacyTitle: '약제비계산서 약제비영수증',
  /** "Receipt" */
  receiptTitle: '영수증',
  /** "Detailed calculation" */
  itemizedTitle: `세부산정내역 진료비세부내역 진료비상세내역 세부내역서 상세내역서 진료비내역서 진료내역서
    진료비명세서`,
  /** "Prescription" */
  prescriptionTitle: '처방전',
  /** "Certificate of payment" */
  certificateTitle: '납입확인서 납입증명서 납부확인서 납부증명서 수납확인서',
  /** "Sales slip", "credit approved" */
  slipTitle: '매출전표 신용승인 카드영수증 카드전표',
  /** Diagnosis, opinion, and confirmations of treatment, of a stay and of visits */
  letterTitle: '진단서 소견서 진료확인서 입퇴원확인서 통원확인서',
};

export const MONEY = {
  /** "Total cost of treatment", the insurer's share included */
  totalCost: '진료비총액 총진료비 진료비합계',
  /** "Total cost of medicine" */
  medicineCost: '약제비총액 총약제비 약제비합계 약제비총계',
  /** "Total borne by the patient". The short one is what is left of it where it wraps. */
  patientTotal: `환자부담총액 본인부담총액 환자부담금총액 본인부담금총액 환자총부담액 환자부담합계
    환자부담액 환자부담금 환자부담`,
  /** "Own share": only the co-payment on insured care */
  copayment: '본인부담금 본인부담액 본인부담',
  /** "Borne by the insurer" */
  insurerShare: '공단부담총액 공단부담금 공단부담액 공단부담 보험자부담금 보험자부담 조합부담금 청구액',
  /** "Outside national insurance", "borne wholly by the patient" */
  uninsured: '비급여 전액본인부담금 전액본인부담 전액본인',
  /** "Above the yearly ceiling", which the insurer takes over */
  overCeiling: '상한액초과금 상한초과금',
  /** "Already paid" */
  alreadyPaid:
    '이미납부한금액 이미납부한 이미납부 이미 기납부금액 기납부액 기수납액 중간납부액 선납금 선수금',
  /** "To be paid" */
  due: '납부할금액 납부할 수납할금액 청구금액',
  /** "Paid", "received", "to receive", "settled" */
  received: '납부한금액 납부한 총수납금액 수납금액 수납액 받을금액 영수금액 영수액 결제금액 승인금액',
  /** "Card", "cash receipt", "cash" */
  paymentMethod: '카드 신용카드 현금영수증 현금',
  /** "Sum" */
  sum: '합계 합계금액 총합계',
  /** "Not paid", "outstanding" */
  unpaid: '납부하지않은금액 납부하지 미수액 미수금 미납액 미납금',
  /** Reduction, exemption, discount, deduction, subsidy */
  discount: `감액 감액금액 감면 감면액 감면금 감면금액 할인 할인액 할인금 할인금액 할인된금액 총할인액
    공제액 공제금액 지원금 지원액 후원금`,
  /** "Rounded off" */
  rounding: '절사 절사액 절사금액 끝수처리 단수차액',
};

/** Rows of a hospital receipt's grid. */
const ITEMS = {
  /** Room surcharge, superior room, the fee for a stay, and "-bed room" after a number of beds */
  room: '병실차액 병실료차액 상급병실료 상급병실 병실료 입원료 인실',
  /** Herbal medicine, in packets or brewed */
  herbalMedicine: '한약첩약 한약 첩약 탕약 한약재 한약료 첩약료 한약제제',
  /** Rows that every grid has, from the consultation to the flat rates */
  gridRow: `진찰료 식대 행위료 약품비 주사료 마취료 처치및수술료 시술및처치료 검사료 영상진단료
    방사선치료료 치료재료대 재활및물리치료료 한방물리요법료 정신요법료 혈액성분제제료 초음파진단료
    진단료 보철교정료 정액수가 포괄수가 기타 인실이상`,
};

export const DATES = {
  /** Period or day of treatment, day of the visit, period or day of admission */
  treatmentDate:
    '진료기간 진료일자 진료일시 진료일 진료년월일 수진일 내원일 내원일자 입원기간 입원일 입원일자',
  /** Day of dispensing, day of the visit to the pharmacy */
  dispensingDate: '조제일자 조제일시 조제일 조제년월일 조제연월일 조제날짜 내방일',
  /** A prescription's "number of issue", which starts with its day */
  issueNumber: '교부번호 교부연월일 교부년월일 발급연월일 발급년월일 교부일자 처방전교부번호 처방일자 처방일',
  /** Day of payment, of the transaction, of the card's approval */
  paymentDate: `수납일 수납일자 수납일시 거래일 거래일자 거래일시 결제일 결제일자 결제일시 승인일자 승인일시
    납부일 납부일자 영수일 영수일자 승인일 매출일자 판매일자`,
  /** "Day of issue" */
  printDate: '발행일 발행일자 발행일시 출력일 출력일시 출력일자 발급일 발급일자 인쇄일시',
  /** The next or last visit, the end of the course, an appointment, a birthday, the form's revision */
  otherDate: `다음내방일 최근내방일 다음내원일 다음진료일 최근조제일 복약만료일 복용완료일 예약 예약일
    예약일자 예약일시 다음예약 생년월일 개정 유효기간`,
};

/** Who issued the paper, and to whom. */
export const PARTIES = {
  /** Trade name, the institution's name, the merchant's name */
  issuer:
    '상호 상호명 명칭 요양기관명칭 요양기관명 의료기관명칭 의료기관명 가맹점명 약국명 약국명칭 사업장명',
  /** The clinic that wrote a pharmacy's prescription */
  prescriber: '처방전발행기관 발행기관 병원정보 진료병원 처방병원 처방기관 병원명',
  /** "Kind of institution" and its tick boxes: clinic, hospital, general hospital. None is a name. */
  institutionClass:
    '요양기관종류 의원급보건기관 의원급 보건기관 병원급 상급종합병원 종합전문요양기관 한국희귀의약품센터',
  /** "Dispenses clinics' prescriptions" */
  slogan: '병의원처방조제약국 처방조제약국 처방조제전문약국 조제전문약국',
  businessNumber: '사업자등록번호 사업자번호',
  address: '사업장소재지 소재지 주소 약국주소',
  telephone: '전화번호 전화 대표번호 팩스번호',
  /** The owner, the doctor, the cashier */
  staffName: '대표자 대표자명 의사명 담당의사 수납자',
  /** Patient's name, examinee's name, patient's details, customer's name */
  patientName: '환자성명 환자명 수진자명 수진자성명 환자정보 고객명',
  /** "Name": the patient's at the top of a paper, the owner's at its foot */
  personName: '성명',
  receiptNumber: '영수증번호',
  /** "(Year and month - serial)", which follows it */
  serialNote: '연월일련번호 일련번호',
  /** The patient's number at the institution, and in the state's register */
  patientNumber: '환자등록번호 등록번호 환자번호 차트번호 주민등록번호 주민번호',
  /** "Department" */
  department: '진료과목 진료과',
};

/** Words that only tell the kinds of paper apart. */
const CUES = {
  /** "Calculation of the amount", "chosen doctor", "space for the institution's own use", "diagnosis group" */
  hospitalWord: '금액산정내용 금액산정내역 선택진료신청 선택진료료 임의활용공간 질병군',
  /** "How to take the medicine", "days of medication", "pharmacist" */
  pharmacyWord: '복약안내 복약지도 투약일수 조제약사',
  /** The columns "code", "times" and "days"; "applicant", "relation to the patient" */
  itemizedWord: '코드 횟수 일수 신청인 환자와의관계',
  /** Disease code, institution code, licence number and kind, period of use, prescribed drugs, notes for dispensing */
  prescriptionWord: `질병분류기호 요양기관기호 면허번호 면허종별 사용기간 처방의약품 조제시참고사항 주사제처방
    의약품조제`,
  /** "Amount deductible from income" */
  certificateWord: '소득공제대상액 소득공제대상액총계',
  /** Merchant number, approval number, card number, instalments, lump sum, acquirer */
  slipWord: '가맹점번호 승인번호 카드번호 할부 할부기간 일시불 매입사',
  /** Name of the disease, clinical estimate, final diagnosis, day of onset, purpose */
  letterWord: '병명 임상적추정 최종진단 발병일 용도',
};

export const LABELS = {
  ...TITLES,
  ...MONEY,
  ...ITEMS,
  ...DATES,
  ...PARTIES,
  ...CUES,
  /** Words that mean nothing to the reader, listed so that they aren't taken for a label that they resemble */
  lookAlike: `환자구분 일부본인부담 현금승인번호 신분확인번호 원외처방전 의료기관 요양기관 조제기관 조제료
    조제약 조제일수 진료일수 입원일수 소득공제 조정금액 사용금액 금액 총액 확인 야간 공휴일
    병실 약품명 년월일 발행번호 발행시간`,
};

export type LabelName = keyof typeof LABELS;

export function namesOf(group: Partial<typeof LABELS>): LabelName[] {
  return Object.keys(group) as LabelName[];
}
