- id: Q0601
  classes: [C2, C1, LARGE_SPECIAL]
  source: [rule annex 18]
  text:
    ko: 제2종 보통면허로 운전할 수 있는 차 2가지는?
    en: Which two vehicles may be driven on a class 2 ordinary licence?
  options:
    - ko: 승차정원 12명의 승합자동차
      en: A minibus with 12 seats
    - ko: 승차정원 9명의 승용자동차
      en: A car with 9 seats
      correct: true
    - ko: 배기량 250시시의 이륜자동차
      en: A motorcycle with a 250 cc engine
    - ko: 적재중량 4톤의 일반 화물자동차
      en: An ordinary lorry with a load capacity of 4 tonnes
      correct: true
  explanation:
    ko: 제2종 보통면허로는 승용자동차, 승차정원 10명 이하의 승합자동차, 적재중량 4톤 이하의 화물자동차 등을 운전할 수 있습니다. 12인승 승합자동차는 제1종 보통면허 이상이, 125시시를 넘는 이륜자동차는 제2종 소형면허가 필요합니다.
    en: A class 2 ordinary licence covers cars, minibuses with up to 10 seats and lorries with a load capacity of up to 4 tonnes. A 12-seat minibus needs at least a class 1 ordinary licence, and a motorcycle over 125 cc needs a class 2 small licence.

- id: Q0602
  classes: [C2, C1, LARGE_SPECIAL]
  source: [rule annex 18]
  text:
    ko: 제1종 보통면허로 운전할 수 있는 승합자동차의 승차정원은 최대 몇 명인가?
    en: What is the largest seating capacity of a bus or minibus that may be driven on a class 1 ordinary licence?
  options:
    - ko: 10명
      en: 10 people
    - ko: 12명
      en: 12 people
    - ko: 15명
      en: 15 people
      correct: true
    - ko: 25명
      en: 25 people
  explanation:
    ko: 제1종 보통면허로는 승차정원 15명 이하의 승합자동차를 운전할 수 있고, 그보다 크면 제1종 대형면허가 필요합니다. 10명은 제2종 보통면허의 한도이며, 기준은 실제 탄 인원이 아니라 승차정원입니다.
    en: A class 1 ordinary licence covers up to 15 seats, and anything larger needs a class 1 large licence. Ten is the limit for class 2 ordinary. What counts is the capacity, not how many people are on board.

- id: Q0603
  classes: [C2, C1, LARGE_SPECIAL]
  source: [rule annex 18]
  text:
    ko: 제1종 보통면허만으로는 운전할 수 없는 차는?
    en: Which vehicle may not be driven on a class 1 ordinary licence alone?
  options:
    - ko: 적재중량 12톤의 일반 화물자동차
      en: An ordinary lorry with a 12-tonne load capacity
      correct: true
    - ko: 적재중량 8톤의 일반 화물자동차
      en: An ordinary lorry with an 8-tonne load capacity
    - ko: 도로를 운행하는 2.5톤의 지게차
      en: A 2.5-tonne forklift being driven on the road
    - ko: 배기량 110시시의 원동기장치자전거
      en: A moped with a 110 cc engine
  explanation:
    ko: 제1종 보통면허로 운전할 수 있는 화물자동차는 적재중량 12톤 미만이므로 정확히 12톤인 차는 대형면허가 필요합니다. 도로를 운행하는 3톤 미만의 지게차와 원동기장치자전거는 제1종 보통면허의 범위에 들어갑니다.
    en: A class 1 ordinary licence covers lorries with a load capacity under 12 tonnes, so exactly 12 tonnes needs a large licence. It does cover mopeds, and forklifts under 3 tonnes driven on the road.

- id: Q0604
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 80(2)]
  text:
    ko: 제2종 운전면허에 속하는 것 2가지는?
    en: Which two licences belong to class 2?
  options:
    - ko: 원동기장치자전거면허
      en: The moped licence
      correct: true
    - ko: 이륜자동차를 운전할 수 있는 소형면허
      en: The small licence for motorcycles
      correct: true
    - ko: 소형견인차면허
      en: The small towing vehicle licence
    - ko: 고장 난 차를 끌 수 있는 구난차면허
      en: The recovery vehicle licence
  explanation:
    ko: 제2종 운전면허는 보통면허, 소형면허, 원동기장치자전거면허로 나뉩니다. 소형견인차면허는 이름에 '소형'이 들어가지만 대형견인차면허, 구난차면허와 함께 제1종 특수면허에 속합니다.
    en: Class 2 consists of the ordinary, small and moped licences. Despite its name, the small towing vehicle licence is a class 1 special licence, like the large towing and recovery vehicle licences.

- id: Q0605
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 82(1)]
  text:
    ko: 운전면허를 받을 수 있는 나이와 경력에 대한 설명으로 옳은 것은?
    en: Which statement about the age and experience needed for a licence is correct?
  options:
    - ko: 원동기장치자전거면허는 15세부터 받을 수 있다.
      en: A moped licence is available from 15.
    - ko: 제2종 보통면허는 17세부터 받을 수 있다.
      en: A class 2 ordinary licence is available from 17.
    - ko: 제1종 대형면허는 19세이면 운전경험 없이 받을 수 있다.
      en: A class 1 large licence is available at 19 with no experience.
    - ko: 제1종 보통면허는 18세부터 받을 수 있다.
      en: A class 1 ordinary licence is available from 18.
      correct: true
  explanation:
    ko: 보통면허는 제1종과 제2종 모두 18세부터, 원동기장치자전거면허는 16세부터 받을 수 있습니다. 제1종 대형·특수면허는 19세 이상이면서 이륜자동차를 제외한 자동차 운전경험이 1년 이상이어야 합니다.
    en: Both ordinary licences are available from 18, and the moped licence from 16. Class 1 large and special licences need both an age of 19 and a year of driving motor vehicles other than motorcycles.

- id: Q0606
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [decree 45(1)]
  text:
    ko: 두 눈을 모두 볼 수 있는 사람이 제2종 운전면허를 받으려면 두 눈을 동시에 뜨고 잰 시력(교정시력 포함)이 최소 얼마여야 하는가?
    en: For a class 2 licence, what is the minimum eyesight with both eyes open (glasses allowed) for a person who can see with both eyes?
  options:
    - ko: '0.5'
      en: '0.5'
      correct: true
    - ko: '0.6'
      en: '0.6'
    - ko: '0.7'
      en: '0.7'
    - ko: '0.8'
      en: '0.8'
  explanation:
    ko: 제2종 운전면허는 두 눈을 동시에 뜨고 잰 시력이 0.5 이상이어야 합니다. 0.6은 한쪽 눈을 보지 못하는 사람의 제2종 기준이고, 0.8은 제1종 기준입니다.
    en: Class 2 requires 0.5 with both eyes open. The figure of 0.6 is the class 2 standard for a person blind in one eye, and 0.8 is the class 1 standard.

- id: Q0607
  classes: [C2, C1]
  source: [act 81, rule 55]
  text:
    ko: 연습운전면허의 효력은 그 면허를 받은 날부터 얼마 동안인가? (그사이 정식 면허를 받지 않았다.)
    en: How long is a learner permit valid from the day it is issued, if no full licence is obtained meanwhile?
  options:
    - ko: 3개월
      en: 3 months
    - ko: 6개월
      en: 6 months
    - ko: 1년
      en: 1 year
      correct: true
    - ko: 2년
      en: 2 years
  explanation:
    ko: 연습운전면허는 받은 날부터 1년 동안 효력이 있고, 그 전에 보통면허를 받으면 효력을 잃습니다. 2년은 함께 타서 지도하는 사람에게 필요한 면허 경과 기간입니다.
    en: A learner permit lasts one year, and lapses sooner if an ordinary licence is obtained. Two years is how long the supervising driver must have held a licence.

- id: Q0608
  classes: [C2, C1]
  source: [rule 55]
  text:
    ko: 연습운전면허를 받은 사람이 도로에서 주행연습을 할 때 지켜야 할 사항 2가지는?
    en: Which two rules must the holder of a learner permit follow when practising on the road?
  options:
    - ko: 그 차를 운전할 수 있는 면허를 받은 지 2년이 지난 사람의 동승 지도를 받는다.
      en: Be supervised on board by someone licensed for that vehicle for over two years.
      correct: true
    - ko: 혼자 연습할 때에는 교통량이 적은 낮 시간에만 운전한다.
      en: When practising alone, drive only by day in light traffic.
    - ko: 사업용 자동차로 영업할 때에는 미리 경찰서에 신고한다.
      en: Notify the police before driving a commercial vehicle for hire.
    - ko: 연습 중인 자동차에 주행연습 표지를 붙인다.
      en: Display the driving practice sign on the vehicle.
      correct: true
  explanation:
    ko: 연습할 때에는 해당 면허를 받은 지 2년이 지났고 정지 중이 아닌 사람과 함께 타서 지도를 받고, 주행연습 표지를 붙여야 합니다. 혼자 운전하거나 영업 등 연습 외의 목적으로 운전하는 것은 허용되지 않습니다.
    en: A learner must display the practice sign and be supervised on board by someone who has held the right licence for two years and is not suspended. Driving alone, or for any purpose other than practice, is not allowed.

- id: Q0609
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 85(5)]
  text:
    ko: 운전면허의 효력이 발생하는 때는?
    en: When does a driving licence take effect?
  options:
    - ko: 시험관이 최종 합격을 알려 준 때
      en: When the examiner announces the final pass
    - ko: 본인이나 대리인이 운전면허증을 발급받은 때
      en: When the holder or their agent is issued the licence
      correct: true
    - ko: 운전면허증 발급 수수료를 납부한 때
      en: When the fee for issuing the licence is paid
    - ko: 운전면허시험에 합격한 다음 날 0시
      en: At the start of the day after the pass
  explanation:
    ko: 운전면허의 효력은 본인 또는 대리인이 운전면허증을 발급받은 때부터 발생합니다. 시험에 합격했더라도 면허증을 받기 전에는 그 면허로 운전할 수 없습니다.
    en: A licence takes effect when the holder or their agent is issued with it. Passing the test does not by itself entitle you to drive on that licence.

- id: Q0610
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 84-2]
  text:
    ko: 운전면허시험에서 부정행위를 하여 시험이 무효로 처리된 사람은 그 처분일부터 얼마 동안 해당 시험에 응시할 수 없는가?
    en: A candidate's driving test is declared void for cheating. For how long from that decision are they barred from the test?
  options:
    - ko: 6개월
      en: 6 months
    - ko: 1년
      en: 1 year
    - ko: 2년
      en: 2 years
      correct: true
    - ko: 3년
      en: 3 years
  explanation:
    ko: 부정행위를 하면 그 시험은 무효가 되고 처분일부터 2년간 해당 시험에 응시하지 못합니다. 1년은 학과시험 합격이 인정되는 기간으로, 이와 다른 기준입니다.
    en: Cheating voids the test and bars the candidate from it for two years from the decision. One year is how long a written test pass lasts, which is a different rule.

- id: Q0611
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 87(1)]
  text:
    ko: 올해 30세에 처음 운전면허시험에 합격한 사람(두 눈 모두 정상)의 첫 운전면허증 갱신기간은?
    en: A 30-year-old with normal sight in both eyes passes the driving test for the first time this year. When is the first renewal period? (Anniversaries run from the day of passing.)
  options:
    - ko: 합격일부터 10년이 되는 해의 생일 전후 각각 6개월 이내
      en: Six months either side of the birthday in the year of the tenth anniversary
      correct: true
    - ko: 합격일부터 10년이 되는 해의 1월 1일부터 12월 31일까지
      en: From 1 January to 31 December in the year of the tenth anniversary
    - ko: 합격일부터 7년이 되는 해의 생일 전후 각각 6개월 이내
      en: Six months either side of the birthday in the year of the seventh anniversary
    - ko: 합격일부터 10년이 되는 날의 다음 날부터 3개월 이내
      en: Within three months after the tenth anniversary
  explanation:
    ko: 첫 갱신기간은 합격일부터 10년이 되는 날이 속하는 해의 생일 전후 각각 6개월 이내입니다. 그 해의 1월 1일부터 12월 31일까지라는 기준은 2026년 전에 면허증을 받은 사람에게만 경과조치로 남아 있습니다.
    en: The first renewal falls within six months either side of the birthday in the year that contains the tenth anniversary of passing. The calendar-year period survives only as a transitional option for licences issued before 2026.

- id: Q0612
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 87(1), act 73(5)]
  text:
    ko: 운전면허증 갱신일에 75세 이상인 사람에 대한 설명으로 옳은 것 2가지는?
    en: Which two rules apply to a driver who is 75 or over on the day of renewal?
  options:
    - ko: 그 뒤의 갱신 주기는 5년이다.
      en: The licence must then be renewed every 5 years.
    - ko: 그 뒤의 갱신 주기는 3년이다.
      en: The licence must then be renewed every 3 years.
      correct: true
    - ko: 갱신기간 안에 노화와 안전운전 등에 관한 교육을 받아야 한다.
      en: They must take a course on ageing and safe driving in the renewal period.
      correct: true
    - ko: 갱신할 때마다 학과시험과 기능시험에 다시 합격하여야 한다.
      en: They must pass the written and course tests again at each renewal.
  explanation:
    ko: 75세 이상은 3년마다 갱신하며, 갱신기간 안에 교통안전교육을 받지 않으면 갱신할 수 없습니다. 5년 주기는 65세 이상 75세 미만에게 적용되고, 학과시험이나 기능시험을 다시 볼 필요는 없습니다.
    en: From 75 the licence is renewed every 3 years, and it cannot be renewed without the safety course. The 5-year cycle is for ages 65 to 74, and the written and course tests are not retaken.

- id: Q0613
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 87(2), act 87(1)]
  text:
    ko: 제2종 운전면허만 가진 사람이 정기 적성검사를 받아야 하는 것은 갱신기간에 몇 세 이상인 경우인가?
    en: From what age, during the renewal period, must someone who holds only a class 2 licence take the periodic aptitude test?
  options:
    - ko: 55세
      en: 55 years
    - ko: 60세
      en: 60 years
    - ko: 65세
      en: 65 years
    - ko: 70세
      en: 70 years
      correct: true
  explanation:
    ko: 제2종 면허 소지자는 갱신기간에 70세 이상이면 정기 적성검사를 받아야 하고, 제1종 면허 소지자는 나이와 관계없이 받아야 합니다. 65세는 갱신 주기가 5년으로 짧아지는 나이입니다.
    en: Class 2 holders take the periodic aptitude test from age 70, while class 1 holders take it at any age. Sixty-five is the age at which the renewal cycle shortens to 5 years.

- id: Q0614
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 87(4), decree 55(3)]
  text:
    ko: 해외 체류를 이유로 운전면허증 갱신을 연기받은 사람은 그 사유가 없어진 날부터 얼마 이내에 갱신하여야 하는가?
    en: Your licence renewal was postponed because you were living abroad. How soon after that reason ends must you renew?
  options:
    - ko: 1개월
      en: Within 1 month
    - ko: 3개월
      en: Within 3 months
      correct: true
    - ko: 6개월
      en: Within 6 months
    - ko: 1년
      en: Within 1 year
  explanation:
    ko: 해외 체류, 질병, 군 복무 등으로 갱신을 연기받은 사람은 그 사유가 없어진 날부터 3개월 이내에 갱신하여야 합니다. 생일 전후 6개월은 원래의 갱신기간을 정하는 기준입니다.
    en: After a postponement for a reason such as living abroad, illness or military service, you must renew within 3 months of the reason ending. Six months either side of the birthday is the normal renewal period.

- id: Q0615
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 96(1)]
  text:
    ko: 외국에서 발급받은 유효한 국제운전면허증으로 우리나라에서 운전할 수 있는 기간은?
    en: For how long may a visitor drive in Korea on a valid international driving permit issued abroad?
  options:
    - ko: 입국한 날부터 90일
      en: For 90 days from entering Korea
    - ko: 국내에서 처음 운전한 날부터 1년
      en: For 1 year from first driving in Korea
    - ko: 입국한 날부터 1년
      en: For 1 year from entering Korea
      correct: true
    - ko: 외국인등록을 한 날부터 2년
      en: For 2 years from registering as a foreigner
  explanation:
    ko: 협약 등에 따른 국제운전면허증으로는 입국한 날부터 1년 동안, 면허증에 적힌 종류의 차를 운전할 수 있습니다. 기간은 처음 운전한 날이나 외국인등록일이 아니라 입국일부터 셉니다.
    en: A recognised international permit may be used for one year from the day of entry, for the kinds of vehicle shown on it. The year does not run from first driving or from registration as a foreigner.

- id: Q0616
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 98(2), act 98(3), act 98(4)]
  text:
    ko: 우리나라에서 발급하는 국제운전면허증에 대한 설명으로 옳은 것 2가지는?
    en: Which two statements about an international driving permit issued in Korea are correct?
  options:
    - ko: 유효기간은 출국한 날부터 3년이다.
      en: It is valid for three years from leaving Korea.
    - ko: 국내 면허가 취소되어도 남은 유효기간에는 쓸 수 있다.
      en: It remains usable until it expires if the Korean licence is revoked.
    - ko: 유효기간은 발급받은 날부터 1년이다.
      en: It is valid for one year from the day of issue.
      correct: true
    - ko: 국내 면허가 정지되면 그 기간 동안 함께 효력이 정지된다.
      en: It is suspended for as long as the Korean licence is suspended.
      correct: true
  explanation:
    ko: 국제운전면허증의 유효기간은 출국일이 아니라 발급일부터 1년입니다. 국내 면허가 정지되면 함께 정지되고, 국내 면허가 취소되면 효력을 잃습니다.
    en: The permit lasts one year from issue, not from departure. It is suspended along with the Korean licence and becomes void if that licence is revoked.

- id: Q0617
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 95(1)]
  text:
    ko: 운전면허 취소처분이나 정지처분을 받은 사람은 그 사유가 발생한 날부터 며칠 이내에 운전면허증을 반납하여야 하는가?
    en: Within how many days must you hand in your licence after it is revoked or suspended?
  options:
    - ko: 7일
      en: 7 days
      correct: true
    - ko: 10일
      en: 10 days
    - ko: 15일
      en: 15 days
    - ko: 30일
      en: 30 days
  explanation:
    ko: 취소나 정지처분을 받으면 7일 이내에 주소지를 관할하는 시·도경찰청장에게 면허증을 반납하여야 합니다. 10일은 범칙금의 1차 납부기간입니다.
    en: The licence must be handed in within 7 days to the provincial police commissioner for your address. Ten days is the first deadline for paying an on-the-spot fine.

- id: Q0618
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 94(1), act 94(3)]
  text:
    ko: 운전면허 취소·정지처분에 이의가 있는 사람은 처분을 받은 날부터 며칠 이내에 시·도경찰청장에게 이의를 신청할 수 있는가?
    en: Within how many days of a licence revocation or suspension may you lodge an objection with the provincial police commissioner?
  options:
    - ko: 14일
      en: 14 days
    - ko: 30일
      en: 30 days
    - ko: 60일
      en: 60 days
      correct: true
    - ko: 90일
      en: 90 days
  explanation:
    ko: 이의신청은 처분을 받은 날부터 60일 이내에 할 수 있습니다. 90일은 이의신청 결과를 통보받은 뒤 행정심판을 청구할 수 있는 기간입니다.
    en: An objection may be lodged within 60 days of the decision. Ninety days is the time allowed for an administrative appeal after you are told the result of the objection.

- id: Q0619
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 43, act 152, rule annex 28]
  text:
    ko: 운전면허 정지기간 중에 자동차등을 운전한 경우에 대한 설명으로 옳은 것은?
    en: What happens if you drive while your licence is suspended?
  options:
    - ko: 운전한 날수만큼 정지기간만 늘어난다.
      en: The suspension is merely extended.
    - ko: 출퇴근을 위한 운전이었다면 위반이 아니다.
      en: It is no offence if you were commuting.
    - ko: 면허증 미소지로 보아 범칙금만 부과된다.
      en: It counts only as not carrying the licence.
    - ko: 무면허운전에 해당하고 면허 취소 대상이 된다.
      en: It is unlicensed driving, and the licence is revoked.
      correct: true
  explanation:
    ko: 면허의 효력이 정지된 동안의 운전은 면허 없이 한 운전과 같이 금지되고 처벌됩니다. 정지기간이 늘어나는 데 그치지 않고 면허가 취소되며, 출퇴근을 위한 예외도 없습니다.
    en: Driving while suspended is forbidden and punished in the same way as driving with no licence. The licence is revoked rather than the suspension extended, and there is no exception for commuting.
  recheck: true

- id: Q0620
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 43, act 152, act 154]
  text:
    ko: 운전면허를 받지 않고 도로에서 승용자동차를 운전한 사람에 대한 처벌 기준은?
    en: What is the penalty for driving a car on the road without ever having obtained a licence?
  options:
    - ko: 1년 이하의 징역이나 300만 원 이하의 벌금
      en: Up to 1 year in prison or a fine of up to 3 million won
      correct: true
    - ko: 3년 이하의 징역이나 700만 원 이하의 벌금
      en: Up to 3 years in prison or a fine of up to 7 million won
    - ko: 30만 원 이하의 벌금이나 구류
      en: A fine of up to 300,000 won, or detention
    - ko: 20만 원 이하의 과태료
      en: An administrative fine of up to 200,000 won
  explanation:
    ko: 자동차의 무면허운전은 1년 이하의 징역이나 300만 원 이하의 벌금에 처합니다. 30만 원 이하의 벌금이나 구류는 원동기장치자전거를 면허 없이 운전한 경우의 기준입니다.
    en: Driving a motor vehicle unlicensed carries up to 1 year in prison or a fine of up to 3 million won. The fine of up to 300,000 won or detention is for riding a moped unlicensed.

- id: Q0621
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 80(3), act 153(1), rule 54(2), rule annex 20]
  text:
    ko: 자동변속기 조건(A)이 붙은 제2종 보통면허만 가진 사람이 수동변속기 승용자동차를 운전하였다. 옳은 설명은?
    en: A driver whose only licence is class 2 ordinary with the automatic-only condition (A) drives a manual car. Which is correct?
  options:
    - ko: 면허 조건 위반으로 형사처벌 대상이 된다.
      en: It is a criminal breach of a licence condition.
      correct: true
    - ko: 같은 승용자동차이므로 위반이 아니다.
      en: It is no offence, since it is still a car.
    - ko: 면허 취득 2년 뒤에는 위반이 아니다.
      en: It is no offence after two years with the licence.
    - ko: 제1종 면허자가 동승하면 위반이 아니다.
      en: It is no offence with a class 1 holder on board.
  explanation:
    ko: 면허에 붙은 조건을 위반하여 운전하면 6개월 이하의 징역이나 200만 원 이하의 벌금 또는 구류에 처합니다. 자동변속기 조건은 시간이 지난다고 없어지지 않으며, 적성과 기능에 관한 시험에 합격하여야 풀 수 있습니다.
    en: Breaching a licence condition carries up to 6 months in prison, a fine of up to 2 million won or detention. The automatic-only condition does not lapse with time, and is lifted only after passing aptitude and skill tests.

- id: Q0622
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 82(2)]
  text:
    ko: 음주운전을 하다가 사람을 사망에 이르게 하여 징역형이 확정되고 면허가 취소되었다. 취소된 날부터 운전면허를 받을 수 없는 기간은?
    en: A drunk driver kills someone, is sentenced to prison and has the licence revoked. For how long from the revocation can they not obtain a licence?
  options:
    - ko: 2년
      en: 2 years
    - ko: 3년
      en: 3 years
    - ko: 4년
      en: 4 years
    - ko: 5년
      en: 5 years
      correct: true
  explanation:
    ko: 음주운전으로 사망 사고를 내면 결격기간은 취소된 날부터 5년입니다. 2년은 음주운전으로 사망자가 없는 사고를 처음 내고 도주하지 않은 경우 등에 적용됩니다.
    en: Causing a death by drink driving disqualifies the driver for 5 years from the revocation. Two years applies to cases such as a first drink-driving accident with no death and no flight from the scene.

- id: Q0623
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 82(2)]
  text:
    ko: 벌금형이 확정되고 운전면허가 취소된 경우, 결격기간이 2년인 것 2가지는?
    en: In each case the driver is convicted and fined, and the licence is revoked. Which two bring a 2-year disqualification?
  options:
    - ko: 사고 없이 음주운전을 두 번째로 한 경우
      en: A second drink-driving offence, with no accident
      correct: true
    - ko: 사고 없이 음주운전을 처음 한 경우
      en: A first drink-driving offence, with no accident
    - ko: 다른 사람의 운전면허시험에 대신 응시한 경우
      en: Sitting a driving test in someone else's place
      correct: true
    - ko: 사람을 다치게 하고 구호와 신고 없이 달아난 경우
      en: Injuring someone and fleeing without helping or reporting
  explanation:
    ko: 음주운전을 2회 이상 하거나 면허시험에 대리 응시하여 취소되면 결격기간은 2년입니다. 사고 없는 첫 음주운전은 원칙적으로 1년이고, 사람을 다치게 하고 달아난 경우는 4년(음주·무면허 등이 겹치면 5년)입니다.
    en: Repeated drink driving and sitting a test for someone else each bring 2 years. A first drink-driving offence with no accident normally brings 1 year, and fleeing after causing injury brings 4, or 5 if the driver was, for example, drunk or unlicensed.

- id: Q0624
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 73, act 82(3)]
  text:
    ko: 특별교통안전 의무교육을 받아야 하는 사람은? (제시된 것 외의 위반이나 사고는 없다.)
    en: Who must take the compulsory special traffic safety course? None has any other offence or accident on record.
  options:
    - ko: 65세가 되어 운전면허증을 갱신하려는 사람
      en: A driver who has turned 65 and is about to renew the licence
    - ko: 음주운전으로 취소된 면허를 다시 받으려는 사람
      en: A person seeking a new licence after revocation for drink driving
      correct: true
    - ko: 신호 위반을 두 번 하여 처분벌점이 30점이 된 사람
      en: A driver who has 30 outstanding points after running two red lights
    - ko: 처음으로 운전면허시험에 응시하려는 사람
      en: A person about to take the driving test for the first time
  explanation:
    ko: 음주운전으로 면허가 취소된 사람은 결격기간이 끝나도 특별교통안전 의무교육을 받지 않으면 면허를 받을 수 없습니다. 65세 이상인 사람과 벌점이 쌓여 정지될 가능성이 있는 사람은 신청하여 권장교육을 받을 수 있고, 처음 응시하는 사람이 받는 것은 일반 교통안전교육입니다.
    en: After revocation for drink driving, no licence is issued until this course is done, even once the disqualification has ended. Drivers aged 65 or over and those nearing suspension may apply for the optional course. First-time candidates take the ordinary safety education.

- id: Q0625
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 28]
  text:
    ko: 운전면허 정지처분은 처분벌점이 몇 점 이상이 된 때부터 집행하는가?
    en: At how many outstanding penalty points is a licence suspended?
  options:
    - ko: 30점
      en: 30 points
    - ko: 40점
      en: 40 points
      correct: true
    - ko: 50점
      en: 50 points
    - ko: 60점
      en: 60 points
  explanation:
    ko: 한 번의 위반·사고로 받은 벌점이나 처분벌점이 40점 이상이 되면 면허가 정지되며, 원칙적으로 1점을 1일로 계산합니다. 30점짜리 위반 한 번만으로는 정지되지 않습니다.
    en: A licence is suspended once points from one incident or outstanding points reach 40, normally for one day per point. A single 30-point offence is not enough.
  recheck: true

- id: Q0626
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 28]
  text:
    ko: 운전면허가 취소되는 1년간 누산점수의 기준은?
    en: How many penalty points accumulated in one year lead to revocation of the licence?
  options:
    - ko: 101점 이상
      en: 101 or more
    - ko: 121점 이상
      en: 121 or more
      correct: true
    - ko: 201점 이상
      en: 201 or more
    - ko: 271점 이상
      en: 271 or more
  explanation:
    ko: 누산점수가 1년간 121점 이상이면 면허가 취소됩니다. 201점은 2년간, 271점은 3년간의 기준입니다.
    en: The licence is revoked at 121 points in one year. The thresholds of 201 and 271 are for two and three years.
  recheck: true

- id: Q0627
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 28]
  text:
    ko: 처분벌점이 30점인 운전자의 벌점에 대한 설명으로 옳은 것 2가지는?
    en: A driver has 30 outstanding penalty points. Which two statements are correct?
  options:
    - ko: 범칙금을 기한 안에 납부하면 함께 소멸한다.
      en: They are cancelled when the fine is paid on time.
    - ko: 마지막 위반일부터 위반과 사고 없이 1년이 지나면 소멸한다.
      en: They lapse after a year with no offence or accident.
      correct: true
    - ko: 해마다 1월 1일이 되면 0점으로 돌아간다.
      en: They go back to zero on 1 January each year.
    - ko: 벌점감경교육을 마치고 확인증을 내면 20점이 줄어든다.
      en: Taking the point reduction course and filing its certificate takes off 20.
      correct: true
  explanation:
    ko: 처분벌점이 40점 미만이면 마지막 위반일이나 사고일부터 무위반·무사고로 1년이 지날 때 소멸하고, 벌점감경교육을 마치면 20점이 감경됩니다. 범칙금을 내거나 해가 바뀐다고 벌점이 없어지지는 않습니다.
    en: Fewer than 40 outstanding points lapse after a clean year from the last offence or accident, and the reduction course takes off 20. Paying the fine or the start of a new year does not clear them.
  recheck: true

- id: Q0628
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 28]
  text:
    ko: 보호구역이 아닌 일반도로에서 한 다음 위반행위 중 벌점이 가장 높은 것은?
    en: On an ordinary road outside any protection zone, which offence carries the most penalty points?
  options:
    - ko: 신호 위반
      en: Running a red light
    - ko: 제한속도를 시속 30킬로미터 초과
      en: Exceeding the limit by 30 km/h
    - ko: 앞지르기 금지 장소 위반
      en: Overtaking where it is forbidden
    - ko: 중앙선 침범
      en: Crossing the centre line
      correct: true
  explanation:
    ko: 중앙선 침범의 벌점은 30점입니다. 신호 위반, 시속 20킬로미터 초과 40킬로미터 이하의 속도 위반, 앞지르기 금지 장소 위반은 각각 15점입니다.
    en: Crossing the centre line carries 30 points. Running a red light, speeding by more than 20 and up to 40 km/h, and overtaking where forbidden carry 15 each.
  recheck: true

- id: Q0629
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 28]
  text:
    ko: 보호구역이 아닌 곳에서 신호 위반으로 사고를 내어 상대방 1명에게 중상, 1명에게 경상을 입혔다. 전적으로 본인 과실이고 구호조치와 신고를 마쳤다면 벌점의 합계는?
    en: Outside any protection zone, a driver runs a red light and is wholly to blame for seriously injuring one person and slightly injuring another. The driver helps them and reports it. How many penalty points result in all?
  options:
    - ko: 15점
      en: 15 points
    - ko: 20점
      en: 20 points
    - ko: 30점
      en: 30 points
    - ko: 35점
      en: 35 points
      correct: true
  explanation:
    ko: 사고를 내면 원인이 된 위반의 벌점과 사고 결과의 벌점을 합산합니다. 신호 위반 15점, 중상 1명 15점, 경상 1명 5점을 더해 35점입니다. 20점은 신호 위반 벌점을 빠뜨린 계산입니다.
    en: Points for the offence that caused the accident are added to points for its results. That is 15 for the red light, 15 for the serious injury and 5 for the slight one, making 35. A total of 20 leaves out the offence itself.
  recheck: true

- id: Q0630
  classes: [C2, C1, LARGE_SPECIAL]
  source: [decree annex 8, rule annex 28]
  text:
    ko: 보호구역이 아닌 제한속도 시속 60킬로미터의 도로에서 승용자동차를 시속 110킬로미터로 운전하다 경찰공무원에게 단속되었다. 범칙금과 벌점은?
    en: Outside any protection zone, a police officer stops a car doing 110 km/h in a 60 km/h limit. What are the on-the-spot fine and penalty points?
  options:
    - ko: 3만 원, 벌점 없음
      en: 30,000 won and no points
    - ko: 6만 원, 벌점 15점
      en: 60,000 won and 15 points
    - ko: 9만 원, 벌점 30점
      en: 90,000 won and 30 points
      correct: true
    - ko: 12만 원, 벌점 60점
      en: 120,000 won and 60 points
  explanation:
    ko: 제한속도를 시속 50킬로미터 넘었으므로 40킬로미터 초과 60킬로미터 이하 구간에 해당하여 범칙금 9만 원과 벌점 30점입니다. 12만 원과 60점은 60킬로미터 초과 80킬로미터 이하인 경우입니다.
    en: The car is 50 km/h over, in the band of more than 40 and up to 60, which costs 90,000 won and 30 points. The 120,000 won and 60 points band is for more than 60 and up to 80 km/h over.
  recheck: true

- id: Q0631
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 164(1), act 164(2), act 165(1)]
  text:
    ko: 범칙금 납부통고서를 받은 경우의 납부에 대한 설명으로 옳은 것 2가지는? (부득이한 사유는 없다.)
    en: You receive an on-the-spot fine notice and nothing prevents you from paying. Which two statements are correct?
  options:
    - ko: 통고서를 받은 뒤 30일 이내에 내면 된다.
      en: You have 30 days to pay the original amount.
    - ko: 첫 기한을 넘기면 그다음 날 바로 운전면허가 취소된다.
      en: If you miss the first deadline, your licence is revoked the next day.
    - ko: 통고서를 받은 뒤 10일 이내에 내야 한다.
      en: You must pay within 10 days.
      correct: true
    - ko: 첫 기한을 넘기면 20일 이내에 20퍼센트를 더해 내야 한다.
      en: If you miss the first deadline, you have 20 days to pay with 20% added.
      correct: true
  explanation:
    ko: 범칙금은 10일 이내에 내야 하고, 이를 넘기면 그다음 날부터 20일 이내에 20퍼센트를 더한 금액을 내야 합니다. 그래도 내지 않으면 즉결심판이 청구되며, 기한을 넘겼다고 바로 면허가 취소되지는 않습니다.
    en: The fine is due within 10 days, and after that within a further 20 days with 20% added. If it is still unpaid the case goes to a summary trial. Missing the deadline does not revoke the licence.

- id: Q0632
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 160(3), act 160(4)]
  text:
    ko: 무인 단속 카메라에 신호 위반이 찍혔으나 운전자를 확인할 수 없어 범칙금 통고처분을 할 수 없다. 이때의 처리로 옳은 것은? (도난 차량이나 대여 차량은 아니다.)
    en: A camera records a vehicle running a red light, but the driver cannot be identified for an on-the-spot fine. The vehicle is neither stolen nor hired. What happens?
  options:
    - ko: 차의 사용자나 고용주에게 범칙금과 벌점을 부과한다.
      en: The keeper or employer receives an on-the-spot fine and points.
    - ko: 운전자가 밝혀질 때까지 차의 운행을 정지한다.
      en: The vehicle is barred from the road until the driver is named.
    - ko: 운전자를 알 수 없으므로 아무 처분도 하지 않는다.
      en: No action is taken, since the driver is unknown.
    - ko: 차의 사용자나 고용주에게 과태료를 부과한다.
      en: The keeper or employer receives an administrative fine.
      correct: true
  explanation:
    ko: 위반이 영상으로 입증되었는데 운전자에게 통고처분을 할 수 없으면 차의 사용자 등 고용주등에게 과태료를 부과합니다. 범칙금과 벌점은 실제로 위반한 운전자가 확인되었을 때 그 운전자에게 부과합니다.
    en: When images prove the offence but no notice can be served on the driver, the vehicle's keeper or the employer receives an administrative fine. On-the-spot fines and points go only to an identified driver.

- id: Q0633
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 93(1)]
  text:
    ko: 도로교통법상 정지처분을 선택할 수 없고 운전면허를 반드시 취소하여야 하는 경우 2가지는?
    en: In which two cases does the Act require revocation, with no option of suspension?
  options:
    - ko: 교통단속 중인 경찰공무원을 폭행한 경우
      en: Assaulting a police officer who is enforcing traffic law
      correct: true
    - ko: 난폭운전을 한 경우
      en: Driving recklessly
    - ko: 거짓이나 부정한 수단으로 운전면허를 받은 경우
      en: Obtaining the licence by lies or other dishonest means
      correct: true
    - ko: 과실로 교통사고를 일으켜 사람을 다치게 한 경우
      en: Injuring someone in an accident caused by carelessness
  explanation:
    ko: 단속 공무원을 폭행하거나 부정한 수단으로 면허를 받은 경우에는 반드시 면허를 취소합니다. 난폭운전과 과실에 의한 교통사고는 정도에 따라 정지에 그칠 수 있습니다.
    en: Revocation is mandatory for assaulting an enforcement officer and for a licence obtained dishonestly. Reckless driving and careless accidents may bring only a suspension, depending on how serious they are.

- id: Q0634
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 85(6), act 150, act 93(1)]
  text:
    ko: 면허가 없는 친구가 단속에 대비해 쓰겠다며 운전면허증을 빌려 달라고 한다. 빌려주었을 때에 대한 설명으로 옳은 것은?
    en: An unlicensed friend asks to borrow your licence to show at police checks. What happens if you lend it?
  options:
    - ko: 빌려준 사람과 빌린 사람 모두 형사처벌 대상이다.
      en: Both of you commit a crime.
      correct: true
    - ko: 빌린 사람은 형사처벌, 빌려준 사람은 과태료 대상이다.
      en: Your friend commits a crime, and you get an administrative fine.
    - ko: 돈을 받지 않고 빌려주면 형사처벌 대상이 아니다.
      en: It is not a crime if you lend it free of charge.
    - ko: 친구가 사고를 내야만 형사처벌 대상이다.
      en: It is a crime only if your friend has an accident.
  explanation:
    ko: 부정하게 사용할 목적으로 면허증을 빌려주거나 빌리거나 이를 알선하면 2년 이하의 징역이나 500만 원 이하의 벌금에 처합니다. 대가나 사고 여부와 관계없으며, 빌려준 사람의 면허도 취소될 수 있습니다.
    en: Lending, borrowing or arranging the loan of a licence for dishonest use carries up to 2 years in prison or a fine of up to 5 million won. Payment and accidents are irrelevant, and the lender's licence can be revoked too.

- id: Q0635
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 91(1), act 91(2), rule 88(2)]
  text:
    ko: 임시운전증명서에 대한 설명으로 옳은 것은?
    en: Which statement about a temporary driving certificate is correct?
  options:
    - ko: 학과시험 합격자의 도로 연습용이다.
      en: It is for practising on the road after the written test.
    - ko: 유효기간 중에는 운전면허증과 같은 효력이 있다.
      en: While valid, it has the same force as a licence.
      correct: true
    - ko: 유효기간은 발급받은 날부터 1년이다.
      en: It is valid for one year from issue.
    - ko: 면허 소지자가 동승한 때에만 운전할 수 있다.
      en: It requires a licence holder on board.
  explanation:
    ko: 임시운전증명서는 면허증 재발급이나 갱신을 신청한 사람 등에게 발급하며 유효기간 중에는 면허증과 효력이 같습니다. 유효기간은 20일 이내(취소·정지 대상자는 40일 이내)이고, 도로 연습을 위한 연습운전면허와는 다릅니다.
    en: It is issued to people such as those awaiting a replacement or renewed licence, and has the same force as a licence while valid. It lasts up to 20 days, or 40 pending revocation or suspension, and is not a learner permit.

- id: Q0636
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 2]
  text:
    ko: 도로교통법상 '초보운전자'는 처음 운전면허를 받은 날부터 얼마가 지나지 않은 사람인가?
    en: For how long after first obtaining a licence is a person legally a novice driver?
  options:
    - ko: 1년
      en: 1 year
    - ko: 2년
      en: 2 years
      correct: true
    - ko: 3년
      en: 3 years
    - ko: 5년
      en: 5 years
  explanation:
    ko: 초보운전자는 처음 운전면허를 받은 날부터 2년이 지나지 않은 사람으로, 1년이 지났어도 여전히 초보운전자입니다. 원동기장치자전거면허만 있던 사람이 다른 면허를 받으면 그때 처음 면허를 받은 것으로 봅니다.
    en: A novice is someone within two years of first being licensed, so the status does not end after the first year. For a person who held only a moped licence, the period starts afresh with another kind of licence.

- id: Q0637
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 2, rule 2]
  text:
    ko: 도로교통법상 '차'에 해당하는 것 2가지는?
    en: Which two count as vehicles under the Road Traffic Act?
  options:
    - ko: 사람이 타고 달리는 자전거
      en: A bicycle being ridden
      correct: true
    - ko: 도로를 운행하는 건설기계
      en: Construction machinery travelling on a road
      correct: true
    - ko: 너비 1미터 이하의 의료용 전동휠체어
      en: A medical powered wheelchair up to 1 m wide
    - ko: 철길을 따라 운행하는 열차
      en: A train running on rails
  explanation:
    ko: 자동차, 건설기계, 원동기장치자전거, 자전거는 모두 '차'입니다. 철길을 이용하는 것은 제외되고, 전동휠체어 같은 보행보조용 의자차는 동력이 있어도 차가 아니며 그 이용자는 보행자입니다.
    en: Motor vehicles, construction machinery, mopeds and bicycles are all vehicles. Anything on rails is excluded, and a powered wheelchair is not a vehicle despite its motor, so its user is a pedestrian.

- id: Q0638
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 2]
  text:
    ko: 도로교통법상 용어의 뜻으로 옳은 것은?
    en: Which term is defined correctly under the Road Traffic Act?
  options:
    - ko: '자동차전용도로: 자동차와 원동기장치자전거만 다니는 도로'
      en: 'Motor-vehicle-only road: a road for motor vehicles and mopeds'
    - ko: '안전지대: 고장 난 차를 세워 두도록 표시한 도로의 부분'
      en: 'Safety zone: a marked area for leaving broken-down vehicles'
    - ko: '차선: 차로와 차로의 경계를 안전표지로 표시한 선'
      en: 'Lane line: a marked line on the boundary between lanes'
      correct: true
    - ko: '보도: 보행자와 자동차가 함께 다니도록 한 도로의 부분'
      en: 'Pavement: a part of the road shared by pedestrians and cars'
  explanation:
    ko: 차선은 차로와 차로를 구분하는 선이고, 차가 한 줄로 다니는 부분은 차로입니다. 자동차전용도로는 자동차만 다니는 도로, 보도는 보행자가 다니는 부분이며, 안전지대는 횡단하는 보행자나 통행하는 차마의 안전을 위해 표시한 부분입니다.
    en: A lane line separates one lane from the next. A motor-vehicle-only road excludes mopeds, a pavement is for pedestrians, and a safety zone is marked to protect crossing pedestrians or passing traffic, not for breakdowns.

- id: Q0639
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 2]
  text:
    ko: 보도와 차도가 구분되지 않은 도로에서 보행자의 안전을 위하여 안전표지 등으로 경계를 표시한 도로의 가장자리 부분은?
    en: On a road with no separate pavement, a strip along the side is marked off for the safety of pedestrians. What does the Act call it?
  options:
    - ko: 안전지대
      en: A safety zone
    - ko: 길가장자리구역
      en: A roadside strip
      correct: true
    - ko: 보행자전용도로
      en: A pedestrian-only road
    - ko: 보행자우선도로
      en: A pedestrian-priority road
  explanation:
    ko: 보도가 따로 없는 도로의 가장자리에 보행자를 위해 경계를 표시한 부분은 길가장자리구역입니다. 안전지대는 도로를 횡단하는 보행자나 통행하는 차마의 안전을 위한 부분이고, 보행자전용도로는 도로 전체를 보행자만 다니게 한 것입니다.
    en: That strip is a roadside strip. A safety zone protects people crossing the road or passing traffic, and a pedestrian-only road is a whole road reserved for pedestrians.

- id: Q0640
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 82(1), decree 45(1)]
  text:
    ko: 듣지 못하는 사람이 받을 수 없는 운전면허는?
    en: Which licence is not available to a person who cannot hear?
  options:
    - ko: 제1종 보통면허
      en: Class 1 ordinary
    - ko: 제2종 보통면허
      en: Class 2 ordinary
    - ko: 원동기장치자전거면허
      en: Moped
    - ko: 제1종 대형면허
      en: Class 1 large
      correct: true
  explanation:
    ko: 듣지 못하는 사람이 받을 수 없는 면허는 제1종 대형면허와 특수면허뿐입니다. 제1종이라도 보통면허에는 청력 기준이 적용되지 않습니다.
    en: Deafness rules out only the class 1 large and special licences. The hearing standard does not apply to the ordinary licence, even in class 1.

- id: Q0641
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [decree 50(6), decree 50(1)]
  text:
    ko: 운전면허 학과시험에 합격한 사람에 대한 설명으로 옳은 것은?
    en: You have passed the written driving test. Which statement is correct?
  options:
    - ko: 합격일부터 1년 이내의 시험에서 학과시험이 면제된다.
      en: The pass counts for tests taken within one year.
      correct: true
    - ko: 합격일부터 3년 이내의 시험에서 학과시험이 면제된다.
      en: The pass counts for tests taken within three years.
    - ko: 기능시험에 한 번 불합격하면 학과시험부터 다시 본다.
      en: You must retake it if you fail the course test once.
    - ko: 학과시험 합격만으로 도로에서 주행연습을 할 수 있다.
      en: The pass alone lets you practise on the road.
  explanation:
    ko: 학과시험 합격은 합격한 날부터 1년 이내에 실시하는 운전면허시험에서만 인정됩니다. 그 기간에는 기능시험에 떨어져도 학과시험을 다시 볼 필요가 없지만, 학과시험 합격만으로 도로에서 운전할 수는 없습니다.
    en: A written test pass counts only for tests held within a year of passing. During that year failing the course test does not cancel it, but the pass gives no right to drive on the road.

- id: Q0642
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 85(5)]
  text:
    ko: 벌점이 있는 사람이 다른 종류의 운전면허를 추가로 취득하였다. 기존 벌점은 어떻게 되는가?
    en: A driver with penalty points obtains an additional class of licence. What happens to the points?
  options:
    - ko: 새 면허증을 받을 때 소멸한다.
      en: They are cleared when the new licence is issued.
    - ko: 새 면허증을 받을 때 절반이 된다.
      en: They are halved when the new licence is issued.
    - ko: 줄어들지 않고 그대로 승계된다.
      en: They carry over in full to the extended licence.
      correct: true
    - ko: 상위 면허를 취득한 경우에는 소멸한다.
      en: They are cleared if the new class is a higher one.
  explanation:
    ko: 면허의 범위를 넓히거나 줄여 면허증을 새로 받아도 벌점과 취소·정지처분의 효력은 그대로 승계됩니다. 상위 면허를 취득하는 것으로 벌점을 없앨 수는 없습니다.
    en: Points, and any suspension or revocation, carry over unchanged when a licence is extended or narrowed. Moving up to a higher class does not wipe the record.
