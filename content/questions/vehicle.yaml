- id: Q0801
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 49(1), decree 28]
  text:
    ko: 승용자동차 창유리의 가시광선 투과율 기준으로 옳은 것은?
    en: What is the minimum share of visible light that a car's windows must let through?
  options:
    - ko: 앞면 40퍼센트, 운전석 좌우 옆면 70퍼센트
      en: Windscreen 40%, front side windows 70%
    - ko: 앞면 50퍼센트, 운전석 좌우 옆면 30퍼센트
      en: Windscreen 50%, front side windows 30%
    - ko: 앞면 70퍼센트, 운전석 좌우 옆면 40퍼센트
      en: Windscreen 70%, front side windows 40%
      correct: true
    - ko: 앞면 80퍼센트, 운전석 좌우 옆면 50퍼센트
      en: Windscreen 80%, front side windows 50%
  explanation:
    ko: 가시광선 투과율이 앞면 창유리는 70퍼센트, 운전석 좌우 옆면 창유리는 40퍼센트보다 낮아 교통안전에 지장을 줄 수 있는 차는 운전할 수 없습니다. 수치가 높을수록 밝은 유리이므로 앞면의 기준이 더 엄격합니다.
    en: You may not drive a car whose windscreen passes less than 70% of visible light, or whose front side windows pass less than 40%, so that safety may suffer. A higher figure means clearer glass, so the windscreen has the stricter standard.

- id: Q0802
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 49(1), rule 29]
  text:
    ko: 긴급자동차가 아닌 일반 차에 달고 운전하면 안 되는 장치 2가지는?
    en: Which two devices must not be fitted to an ordinary vehicle that you drive?
  options:
    - ko: 교통단속용 장비의 기능을 방해하는 장치
      en: A device that jams traffic enforcement equipment
      correct: true
    - ko: 단속 구간을 음성으로 알려 주는 내비게이션
      en: A navigation unit that announces speed camera zones
    - ko: 경찰관서의 무전기와 주파수가 같은 무전기
      en: A two-way radio on the same frequency as police radios
      correct: true
    - ko: 주행 영상과 소리를 기록하는 블랙박스
      en: A dashcam that records video and sound
  explanation:
    ko: 단속 장비의 기능을 방해하는 장치, 경찰과 같은 주파수의 무전기, 일반 차에 단 경광등이나 사이렌은 불법 부착장치입니다. 내비게이션은 단속 위치를 알려 줄 뿐 장비의 기능을 방해하지 않으므로 해당하지 않습니다.
    en: Jammers, radios on police frequencies, and beacons or sirens on ordinary vehicles are illegal fittings. A navigation unit only tells you where cameras are and does not interfere with them.

- id: Q0803
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 42(1), decree 27]
  text:
    ko: 자동차나 오토바이에 할 수 없는 도색이나 표지는?
    en: Which paintwork or marking is forbidden on a car or motorcycle?
  options:
    - ko: 자기 가게의 상호를 적은 표지
      en: A sign showing the name of your own shop
    - ko: 초보운전임을 알리는 표지
      en: A sticker saying that you are a new driver
    - ko: 경찰 순찰차로 오인할 수 있는 도색
      en: Paintwork that could be mistaken for a police vehicle's
      correct: true
    - ko: 두 가지 색을 조합한 도색
      en: Two-tone paintwork in contrasting colours
  explanation:
    ko: 긴급자동차로 오인할 수 있는 색칠이나 표지, 욕설이나 음란한 묘사처럼 혐오감을 주는 그림과 문자는 금지됩니다. 상호, 초보운전 표지, 평범한 두 가지 색 도색은 이에 해당하지 않습니다.
    en: The law forbids paint or markings that could be mistaken for an emergency vehicle's, and offensive ones such as abuse or obscene pictures. A shop name, a new-driver sticker or ordinary two-tone paint is neither.

- id: Q0804
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 40, act 41(1), act 41(2)]
  text:
    ko: 정비불량차에 대한 설명으로 옳은 것 2가지는?
    en: Which two statements about a vehicle that is not properly maintained are correct?
  options:
    - ko: 정기검사 유효기간이 남아 있으면 운전해도 된다.
      en: It may be driven as long as its periodic inspection is still valid.
    - ko: 운전한 사람뿐 아니라 운전을 시킨 사용자도 위반이다.
      en: A keeper who has it driven breaks the law, as well as the driver.
      correct: true
    - ko: 다른 사람 소유의 차라면 운전자에게는 책임이 없다.
      en: The driver is not responsible if someone else owns it.
    - ko: 경찰공무원은 차를 정지시키고 장치를 점검할 수 있다.
      en: A police officer may stop it and inspect its equipment.
      correct: true
  explanation:
    ko: 차의 사용자, 정비책임자, 운전자는 정비불량차를 운전하거나 운전하게 해서는 안 되고, 경찰공무원은 그런 차를 세워 점검할 수 있습니다. 검사 유효기간이 남았거나 남의 차라도 지금 장치가 불량하면 운전할 수 없습니다.
    en: Keepers, maintenance managers and drivers must not drive a defective vehicle or have it driven, and police may stop and inspect one. A valid inspection or someone else's ownership is no excuse for a present defect.

- id: Q0805
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 41(3)]
  text:
    ko: 정비 상태가 매우 불량하여 위험이 우려되는 차에 대하여 시·도경찰청장이 정비기간을 정해 사용을 정지시킬 수 있는 최장 기간은?
    en: A vehicle is in such poor repair that it is dangerous. For how long at most may the provincial police commissioner ban its use while it is repaired?
  options:
    - ko: 7일
      en: 7 days
    - ko: 10일
      en: 10 days
      correct: true
    - ko: 15일
      en: 15 days
    - ko: 30일
      en: 30 days
  explanation:
    ko: 시·도경찰청장은 자동차등록증을 보관하고 운전의 일시정지를 명할 수 있으며, 필요하면 10일의 범위에서 차의 사용을 정지시킬 수 있습니다. 15일이나 30일은 이 범위를 넘습니다.
    en: The commissioner may hold the registration certificate, order driving to stop and, if needed, ban use of the vehicle for up to 10 days. Fifteen or thirty days would exceed that power.

- id: Q0806
  classes: [C2, C1, LARGE_SPECIAL]
  source: [vehicle-rule 77(2)]
  text:
    ko: 자동차 정기검사를 받아야 하는 기간은 검사유효기간 만료일을 기준으로 언제인가?
    en: When must a car's periodic inspection be done, counting from the day the current one expires?
  options:
    - ko: 만료일 전 90일부터 후 31일까지
      en: From 90 days before to 31 days after
      correct: true
    - ko: 만료일 전 31일부터 후 90일까지
      en: From 31 days before to 90 days after
    - ko: 만료일 전 15일부터 후 15일까지
      en: From 15 days before to 15 days after
    - ko: 만료일 전 6개월부터 후 6개월까지
      en: From 6 months before to 6 months after
  explanation:
    ko: 정기검사 기간은 만료일 전 90일부터 후 31일까지이며, 이 기간에 적합 판정을 받으면 만료일에 검사받은 것으로 봅니다. 전후 6개월은 생일을 기준으로 하는 운전면허증 갱신기간입니다.
    en: The window runs from 90 days before expiry to 31 days after, and a pass within it counts as made on the expiry date. Six months either side is the licence renewal period around the birthday.

- id: Q0807
  classes: [C2, C1, LARGE_SPECIAL]
  source: [vehicle-act 43(1)]
  text:
    ko: 자동차검사의 종류와 그 검사를 받는 경우가 바르게 연결된 것은?
    en: Which vehicle inspection is correctly matched with the occasion for it?
  options:
    - ko: "수리검사: 전손 처리된 차를 고쳐 운행하려는 경우"
      en: "Repair inspection: before a mended write-off is driven again"
      correct: true
    - ko: "신규검사: 중고 자동차를 사서 이전등록을 하려는 경우"
      en: "New-vehicle inspection: when a used car is transferred to a new owner"
    - ko: "튜닝검사: 소모품을 같은 규격의 부품으로 바꾼 경우"
      en: "Modification inspection: after a worn part is replaced like for like"
    - ko: "임시검사: 신규등록 후 일정 기간이 지날 때마다"
      en: "Special inspection: at set intervals after first registration"
  explanation:
    ko: 전손 처리 자동차를 수리한 뒤 운행하려면 수리검사를 받아야 합니다. 신규검사는 신규등록을 할 때, 튜닝검사는 승인받은 튜닝을 한 때 받습니다. 일정 기간마다 받는 것은 정기검사이고, 임시검사는 명령이나 소유자의 신청에 따라 비정기적으로 받습니다.
    en: A written-off vehicle needs a repair inspection before it is driven again. The new-vehicle inspection is for new registration, and the modification inspection follows an approved modification. The one at set intervals is the periodic inspection, while a special inspection is held by order or at the owner's request.

- id: Q0808
  classes: [C2, C1, LARGE_SPECIAL]
  source: [vehicle-act 12(1), vehicle-act 11(1), vehicle-act 13(1)]
  text:
    ko: 등록된 중고 자동차를 개인에게서 산 사람이 신청하여야 하는 등록은?
    en: You buy a registered used car from a private seller. Which registration must you apply for?
  options:
    - ko: 변경등록
      en: Change-of-details registration
    - ko: 이전등록
      en: Transfer registration
      correct: true
    - ko: 신규등록
      en: New registration
    - ko: 말소등록
      en: Cancellation of registration
  explanation:
    ko: 등록된 자동차를 양수한 사람은 소유권의 이전등록을 신청하여야 합니다. 변경등록은 소유권 이전이나 말소 외의 기재 사항이 바뀔 때, 말소등록은 폐차나 수출 등의 경우에 합니다.
    en: Whoever acquires a registered vehicle must register the transfer of ownership. A change of details covers other changes to the record, and cancellation is for cases such as scrapping or export.

- id: Q0809
  classes: [C2, C1, LARGE_SPECIAL]
  source: [vehicle-act 5, vehicle-act 27(3)]
  text:
    ko: 아직 등록하지 않은 새 승용자동차를 도로에서 적법하게 운행할 수 있는 경우는?
    en: When may a new car that is not yet registered be driven on the road?
  options:
    - ko: 자동차 매매계약서와 대금 영수증을 차에 두고 운행하는 경우
      en: With the sales contract and receipt kept in the car
    - ko: 임시운행허가를 받아 그 목적과 기간 안에서 운행하는 경우
      en: Under a temporary operating permit, within its purpose and period
      correct: true
    - ko: 의무보험에 가입하고 가입증명서를 차에 두고 운행하는 경우
      en: With a certificate of compulsory insurance in the car
    - ko: 출고일부터 30일 안에 거주하는 시·도에서만 운행하는 경우
      en: Within 30 days of delivery and inside your home province
  explanation:
    ko: 자동차는 등록한 뒤에만 운행할 수 있고, 예외는 임시운행허가를 받아 허가된 목적과 기간 안에서 운행하는 경우입니다. 계약서나 보험 가입증명서는 허가를 대신하지 못합니다.
    en: A vehicle may be driven only once registered, unless it has a temporary operating permit and stays within the permitted purpose and period. A contract or an insurance certificate is no substitute.

- id: Q0810
  classes: [C2, C1, LARGE_SPECIAL]
  source: [vehicle-act 10]
  text:
    ko: 자동차 등록번호판에 대한 설명으로 옳은 것 2가지는?
    en: Which two statements about a car's number plates are correct?
  options:
    - ko: 도로에 주차해 둔 동안에는 종이로 가려 두어도 된다.
      en: You may cover a plate with paper while parked on the road.
    - ko: 알아보기 어렵게 훼손되면 부착을 다시 신청하여야 한다.
      en: If a plate becomes hard to read, you must apply to have one fitted again.
      correct: true
    - ko: 자전거 운반 장치로 가려지면 외부장치용 번호판을 신청하여야 한다.
      en: If a bicycle carrier hides a plate, you must apply for a carrier plate.
      correct: true
    - ko: 뒤 번호판이 있으면 앞 번호판은 떼고 운행해도 된다.
      en: You may drive without the front plate if the rear one is fitted.
  explanation:
    ko: 번호판이 떨어지거나 알아보기 어려우면 다시 부착을 신청하고, 자전거 운반 장치 등에 가려지면 외부장치용 번호판을 신청하여야 합니다. 번호판을 가리는 것은 주차 중에도 금지되며 임의로 뗄 수도 없습니다.
    en: A lost or unreadable plate must be replaced on application, and a carrier that hides the plate needs a plate of its own. Covering a plate is forbidden even when parked, and plates may not be removed at will.

- id: Q0811
  classes: [C2, C1, LARGE_SPECIAL]
  source: [vehicle-act 34(1), vehicle-act 34(2), vehicle-act 43(1)]
  text:
    ko: 승인 대상인 자동차 튜닝을 하는 절차로 옳은 것은?
    en: What is the correct procedure for a vehicle modification that needs approval?
  options:
    - ko: 먼저 튜닝하고 다음 정기검사 때 승인을 받는다.
      en: Have the work done, then get approval at the next periodic inspection.
    - ko: 튜닝한 뒤 관할 경찰서에 신고만 한다.
      en: Have the work done, then simply notify the local police.
    - ko: 먼저 승인을 받고 튜닝한 뒤 튜닝검사를 받는다.
      en: Get approval, have the work done, then have it inspected.
      correct: true
    - ko: 먼저 승인을 받으면 튜닝 후의 검사는 생략한다.
      en: Get approval first, after which no inspection is needed.
  explanation:
    ko: 승인 대상 항목은 미리 승인을 받고 정비업자 등에게 작업을 받은 뒤 튜닝검사를 받아야 합니다. 먼저 고치고 나중에 승인받는 것은 허용되지 않으며, 승인을 받았다고 검사가 면제되지도 않습니다.
    en: Such a modification must be approved first, carried out by a qualified business and then inspected. Approval cannot be left until afterwards, and it does not replace the inspection.

- id: Q0812
  classes: [C2, C1, LARGE_SPECIAL]
  source: [safety-rule 39, safety-rule 44, safety-rule 43(1), safety-rule 38(1)]
  text:
    ko: 자동차 등화의 색으로 옳은 것 2가지는?
    en: Which two of a car's lights are matched with their legal colour?
  options:
    - ko: 제동등은 호박색
      en: Brake lights are amber.
    - ko: 전조등은 청색
      en: Headlights are blue.
    - ko: 후퇴등은 백색
      en: Reversing lights are white.
      correct: true
    - ko: 방향지시등은 호박색
      en: Direction indicators are amber.
      correct: true
  explanation:
    ko: 후퇴등과 전조등은 백색, 방향지시등은 호박색, 제동등은 적색이어야 합니다. 다른 운전자가 색을 보고 차의 움직임을 판단하므로 임의로 바꾸어서는 안 됩니다.
    en: Reversing lights and headlights must be white, indicators amber and brake lights red. Other drivers read your movements from these colours, so they must not be changed.

- id: Q0813
  classes: [C2, C1, LARGE_SPECIAL]
  source: [vehicle-act 3(1)]
  text:
    ko: 자동차관리법상 승용자동차는 몇 명 이하를 운송하기에 적합하게 제작된 자동차인가?
    en: Under the Motor Vehicle Management Act, a passenger car is built to carry up to how many people?
  options:
    - ko: 5명
      en: 5 people
    - ko: 7명
      en: 7 people
    - ko: 9명
      en: 9 people
    - ko: 10명
      en: 10 people
      correct: true
  explanation:
    ko: 승용자동차는 10명 이하, 승합자동차는 원칙적으로 11명 이상을 운송하기에 적합하게 제작된 자동차입니다. 따라서 7인승이나 9인승도 보통 승용자동차에 속합니다.
    en: A passenger car is built for up to 10 people, and a bus or minibus normally for 11 or more. Seven- and nine-seaters are therefore normally passenger cars.

- id: Q0814
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 48(2)]
  text:
    ko: 도로교통법이 모든 차의 운전자에게 노력하도록 정한 친환경 경제운전의 목표는?
    en: The Road Traffic Act asks every driver to try to drive in an eco-friendly, economical way. What is the stated aim?
  options:
    - ko: 목적지까지의 운행 시간을 줄이는 것
      en: To cut the time each journey takes
    - ko: 통행료와 주차 요금을 줄이는 것
      en: To cut spending on tolls and parking
    - ko: 정기검사와 정비 횟수를 줄이는 것
      en: To cut the number of inspections and services
    - ko: 연료 소모와 탄소 배출을 줄이는 것
      en: To cut fuel use and carbon emissions
      correct: true
  explanation:
    ko: 모든 차의 운전자는 친환경적이고 경제적인 방법으로 운전하여 연료 소모와 탄소 배출을 줄이도록 노력하여야 합니다. 시간을 줄이려고 서두르거나 정비를 거르면 오히려 연료가 더 듭니다.
    en: Every driver must try to drive so as to reduce fuel use and carbon emissions. Hurrying to save time or skipping maintenance tends to use more fuel.

- id: Q0815
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 연료를 절약하는 운전 습관 2가지는?
    en: Which two driving habits save fuel?
  options:
    - ko: 부드럽게 출발하고 일정한 속도를 유지한다.
      en: Pulling away gently and holding a steady speed
      correct: true
    - ko: 앞차에 바짝 붙어 가속과 감속을 자주 한다.
      en: Following closely, with frequent speeding up and braking
    - ko: 출발 전에 10분 이상 공회전으로 예열한다.
      en: Idling for ten minutes or more to warm up before setting off
    - ko: 쓰지 않는 짐은 내려놓고 다닌다.
      en: Leaving behind luggage you do not need
      correct: true
  explanation:
    ko: 급가속과 급제동을 피하고 속도를 일정하게 유지하며 차를 가볍게 하면 연료가 덜 듭니다. 긴 예열은 움직이지 않고 연료만 쓰므로, 시동 후 천천히 달리며 엔진을 데우는 편이 낫습니다.
    en: Smooth, steady driving and a lighter vehicle use less fuel. A long warm-up burns fuel while going nowhere, so it is better to warm the engine by driving gently.

- id: Q0816
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 멀리 앞의 신호가 적색으로 바뀌었다. 연료를 아끼면서 안전하게 감속하는 방법은?
    en: A traffic light far ahead turns red. What is the safe, fuel-saving way to slow down?
  options:
    - ko: 속도를 유지하다가 정지선 가까이에서 세게 제동한다.
      en: Keep your speed, then brake hard near the line.
    - ko: 시동을 끄고 남은 속도로 정지선까지 굴러간다.
      en: Switch off the engine and roll up to the line.
    - ko: 일찍 가속을 멈추고 기어를 넣은 채 속도를 줄인다.
      en: Ease off early and slow down in gear.
      correct: true
    - ko: 가속과 제동을 번갈아 하면서 정지선에 다가간다.
      en: Accelerate and brake by turns as you approach.
  explanation:
    ko: 미리 가속을 멈추고 관성으로 달리면 연료가 절약되며, 전자제어 엔진은 대개 이때 연료 공급을 차단합니다. 주행 중 시동을 끄면 제동과 조향을 돕는 장치가 멈출 수 있어 위험합니다.
    en: Easing off early uses the vehicle's momentum, and most fuel-injected engines cut the fuel while slowing in gear. Switching off on the move is dangerous because brake and steering assistance can be lost.

- id: Q0817
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 타이어 공기압이 적정 수준보다 많이 낮을 때 나타나는 현상은?
    en: What happens when tyre pressure is well below the recommended level?
  options:
    - ko: 구름 저항이 커져 연료가 더 들고 열이 많이 난다.
      en: Rolling resistance rises, wasting fuel and heating the tyre.
      correct: true
    - ko: 접지면의 가운데 부분만 빨리 닳는다.
      en: Only the centre of the tread wears quickly.
    - ko: 노면과의 저항이 줄어 같은 연료로 더 멀리 간다.
      en: Rolling resistance falls, which saves fuel.
    - ko: 타이어가 덜 변형되어 파열 위험이 줄어든다.
      en: The tyre flexes less, so a blowout is less likely.
  explanation:
    ko: 공기압이 낮으면 타이어가 많이 변형되어 저항과 열이 커지므로 연비가 나빠지고 파열 위험이 높아집니다. 가운데만 닳는 것은 공기압이 지나치게 높을 때의 현상입니다.
    en: A soft tyre flexes more, which raises resistance and heat, wastes fuel and risks a blowout. Wear in the centre of the tread is a sign of too much pressure.

- id: Q0818
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 타이어 점검 방법으로 옳은 것 2가지는?
    en: Which two are correct ways to check tyres?
  options:
    - ko: 공기압은 주행 전 타이어가 식어 있을 때 잰다.
      en: Measure the pressure before driving, when the tyres are cold.
      correct: true
    - ko: 접지면이 마모 한계 표시까지 닳았으면 교체한다.
      en: Replace a tyre when the tread is down to the wear indicators.
      correct: true
    - ko: 공기압은 타이어 옆면에 적힌 최대치에 맞춘다.
      en: Inflate to the maximum pressure shown on the sidewall.
    - ko: 옆면이 부풀었어도 홈이 깊으면 계속 사용한다.
      en: Keep using a tyre with a bulging sidewall if the tread is deep.
  explanation:
    ko: 공기압은 타이어가 식었을 때 재어 차량 제작사의 권장값에 맞추며, 옆면의 수치는 허용 최대치일 뿐입니다. 마모 한계에 이르렀거나 옆면이 부푼 타이어는 미끄러짐과 파열의 위험이 있어 교체하여야 합니다.
    en: Check pressure cold and set it to the vehicle maker's figure, since the sidewall shows only a maximum. A tyre worn to its indicators or with a bulge may skid or burst and must be replaced.

- id: Q0819
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 주행 중 엔진오일 압력 경고등이 켜져 꺼지지 않는다. 알맞은 조치는?
    en: The engine oil pressure warning light comes on while you drive and stays on. What should you do?
  options:
    - ko: 오일이 잘 돌도록 엔진 회전수를 높여 달린다.
      en: Raise the engine speed to push the oil round.
    - ko: 다음 오일 교환 시기까지 그대로 운행한다.
      en: Carry on until the next oil change is due.
    - ko: 가까운 주유소에서 연료를 보충하고 계속 간다.
      en: Fill up with fuel at the next station and go on.
    - ko: 안전한 곳에 세우고 시동을 끈 뒤 점검한다.
      en: Stop somewhere safe, switch off and check.
      correct: true
  explanation:
    ko: 이 경고등은 엔진에 오일이 제대로 공급되지 않는다는 뜻이므로 바로 안전한 곳에 세우고 시동을 꺼야 합니다. 교환 시기를 알리는 표시가 아니며, 계속 달리면 엔진이 눌어붙을 수 있습니다.
    en: The light means oil is not reaching the engine properly, so stop safely and switch off straight away. It is not a service reminder, and driving on can seize the engine.

- id: Q0820
  classes: [C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 주행 중 냉각수 온도가 위험 수준까지 올라 안전한 곳에 차를 세웠다. 알맞은 조치는?
    en: The coolant temperature has reached the danger zone and you have stopped somewhere safe. What should you do?
  options:
    - ko: 라디에이터 뚜껑을 바로 열어 증기를 빼낸다.
      en: Open the radiator cap at once to let the steam out.
    - ko: 뜨거운 엔진에 찬물을 끼얹어 빨리 식힌다.
      en: Pour cold water over the hot engine to cool it quickly.
    - ko: 가속 페달을 밟아 엔진 회전수를 계속 높인다.
      en: Press the accelerator and keep the engine revving.
    - ko: 엔진이 충분히 식은 뒤에 냉각수를 점검한다.
      en: Let the engine cool fully before checking the coolant.
      correct: true
  explanation:
    ko: 과열된 냉각 계통은 압력이 높아 뚜껑을 바로 열면 끓는 냉각수가 뿜어져 화상을 입을 수 있습니다. 엔진이 식은 뒤 점검하고, 새는 곳이 있으면 운행하지 말고 정비를 받습니다.
    en: An overheated cooling system is under pressure, and opening the cap can spray boiling coolant. Check it once the engine has cooled, and get it repaired rather than drive on if it leaks.

- id: Q0821
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 긴 내리막에서 브레이크를 계속 사용하여 브레이크액에 기포가 생기고 제동력이 전달되지 않는 현상은?
    en: Constant braking on a long descent makes bubbles form in the brake fluid, so the brakes stop responding. What is this called?
  options:
    - ko: 베이퍼 록
      en: Vapour lock
      correct: true
    - ko: 페이드
      en: Pad fade
    - ko: 스탠딩 웨이브
      en: Standing wave
    - ko: 수막현상
      en: Aquaplaning
  explanation:
    ko: 브레이크액이 끓어 생긴 기포 때문에 압력이 전달되지 않는 것이 베이퍼 록입니다. 페이드는 패드나 라이닝이 과열되어 마찰력이 떨어지는 현상입니다. 둘 다 엔진 브레이크를 함께 써서 예방합니다.
    en: Vapour lock is when boiling fluid forms bubbles that absorb the braking pressure. Pad fade is the loss of friction in overheated pads or linings. Engine braking helps to prevent both.

- id: Q0822
  classes: [C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: ABS(바퀴잠김방지식 제동장치)가 달린 자동차로 급제동할 때 페달에 진동이 느껴진다. 알맞은 조작은?
    en: You brake hard in a car with anti-lock brakes (ABS) and feel the pedal pulsing. What should you do?
  options:
    - ko: 페달을 밟았다 떼었다 빠르게 반복한다.
      en: Pump the pedal rapidly on and off.
    - ko: 고장 신호이므로 페달을 놓고 주차 브레이크를 쓴다.
      en: Treat it as a fault and use the parking brake instead.
    - ko: 진동이 없어질 때까지 페달을 밟는 힘을 줄인다.
      en: Ease off the pedal until the pulsing stops.
    - ko: 페달을 계속 세게 밟으면서 필요한 만큼 조향한다.
      en: Keep pressing hard and steer as needed.
      correct: true
  explanation:
    ko: 페달의 진동은 ABS가 바퀴의 잠김을 막으며 정상 작동한다는 뜻입니다. 계속 세게 밟아야 하며, 발을 떼거나 나누어 밟으면 정지거리가 길어집니다.
    en: The pulsing shows that the ABS is working to keep the wheels from locking. Keep pressing hard, because easing off or pumping lengthens the stopping distance.

- id: Q0823
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 브레이크를 쓸 때마다 바퀴 쪽에서 날카로운 쇳소리가 계속 난다. 가장 먼저 점검할 것은?
    en: Every time you brake, a sharp metallic squeal comes from a wheel. What should be checked first?
  options:
    - ko: 타이어의 공기압
      en: Tyre pressure
    - ko: 엔진오일의 양
      en: Engine oil level
    - ko: 구동 벨트의 장력
      en: Drive belt tension
    - ko: 브레이크 패드의 마모
      en: Brake pad wear
      correct: true
  explanation:
    ko: 제동할 때마다 나는 쇳소리는 패드가 한계까지 닳았다는 신호일 수 있습니다. 느슨한 벨트도 소리를 내지만 제동할 때 바퀴에서 나지는 않으며, 닳은 패드를 방치하면 제동력이 떨어집니다.
    en: A metallic squeal on braking often means the pads are worn to their limit. A loose belt can squeal too, but not from a wheel under braking. Worn pads left in place weaken the brakes.

- id: Q0824
  classes: [C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 내연기관 자동차의 주행 중에 배터리 모양의 경고등이 켜졌다. 가장 의심되는 것은?
    en: A battery-shaped warning light comes on while you drive a petrol or diesel car. What is the most likely cause?
  options:
    - ko: 발전기나 구동 벨트의 이상
      en: A fault in the alternator or its belt
      correct: true
    - ko: 스마트키의 건전지 소모
      en: A flat battery in the remote key
    - ko: 점화 플러그의 마모나 오염
      en: Worn or dirty spark plugs in the engine
    - ko: 시동 전동기의 고장
      en: A fault in the starter motor
  explanation:
    ko: 배터리 모양의 경고등은 충전이 되지 않고 있다는 뜻으로, 발전기나 벨트의 이상이 흔한 원인입니다. 스마트키 건전지와는 관계가 없으며, 그대로 달리면 전기가 바닥나 시동이 꺼질 수 있습니다.
    en: The light means the battery is not being charged, commonly because of the alternator or its belt. It has nothing to do with the key's battery, and the engine may stop once the charge runs out.

- id: Q0825
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 엔진이 충분히 데워진 뒤에도 4행정 엔진의 배기구에서 푸른빛을 띤 연기가 계속 나온다. 가장 의심되는 원인은?
    en: A four-stroke engine keeps giving off bluish smoke even when fully warm. What is the most likely cause?
  options:
    - ko: 공기 여과기가 막혀 연료가 불완전 연소한다.
      en: A blocked air filter is making the fuel burn poorly.
    - ko: 배기관에 맺힌 수분이 증발하고 있다.
      en: Moisture in the exhaust pipe is evaporating.
    - ko: 엔진오일이 연소실에 들어가 타고 있다.
      en: Engine oil is burning in the cylinders.
      correct: true
    - ko: 냉각수가 연소실에 새어 들어가고 있다.
      en: Coolant is leaking into the cylinders.
  explanation:
    ko: 푸른빛 연기는 엔진오일이 연료와 함께 타고 있다는 신호이므로 오일 양을 확인하고 정비를 받아야 합니다. 불완전 연소는 검은 연기를 내고, 배기관의 수분이나 새어 든 냉각수는 흰 김으로 보입니다.
    en: Bluish smoke is a sign of burning oil, so check the level and have the engine examined. Poor combustion makes black smoke, while moisture in the pipe or leaking coolant shows as white vapour.

- id: Q0826
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 방향지시등을 켰더니 한쪽만 평소보다 훨씬 빠르게 깜빡인다. 가장 가능성이 큰 원인은?
    en: The direction indicator on one side flashes much faster than usual. What is the most likely cause?
  options:
    - ko: 배터리의 전압이 낮아졌다.
      en: The battery voltage is low.
    - ko: 그쪽 방향지시등의 전구 하나가 끊어졌다.
      en: A bulb on that side has failed.
      correct: true
    - ko: 발전기가 배터리를 지나치게 충전하고 있다.
      en: The alternator is overcharging.
    - ko: 양쪽 방향지시등의 공용 퓨즈가 끊어졌다.
      en: The fuse for both indicators has blown.
  explanation:
    ko: 한쪽만 빠르게 깜빡이면 대개 그쪽 전구 하나가 끊어진 것이므로 앞뒤를 확인하여 교체합니다. 배터리나 발전기의 이상은 한쪽에만 나타나지 않고, 공용 퓨즈가 끊어지면 양쪽 모두 켜지지 않습니다.
    en: Fast flashing on one side usually means one of its bulbs has failed, so check front and rear. A battery or alternator fault would not affect just one side, and a blown shared fuse would stop both from working.

- id: Q0827
  classes: [C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 경유 자동차에 휘발유를 잘못 넣은 것을 주유 직후에 알았다. 알맞은 조치는?
    en: Just after filling up, you realise you have put petrol in a diesel car. What should you do?
  options:
    - ko: 경유를 더 넣어 희석한 뒤 운행한다.
      en: Top up with diesel to dilute it and drive on.
    - ko: 시동을 걸지 않고 정비업체에 연락한다.
      en: Leave the engine off and call for assistance.
      correct: true
    - ko: 정비소까지 천천히 직접 운전하여 간다.
      en: Drive slowly to the nearest garage.
    - ko: 공회전으로 휘발유를 모두 태워 없앤다.
      en: Let the engine idle until the petrol is used up.
  explanation:
    ko: 시동을 걸면 잘못 넣은 연료가 펌프와 분사 장치로 퍼져 큰 고장이 납니다. 가까운 정비소라도 직접 운전하지 말고, 시동을 끈 채 견인하여 연료를 빼내야 합니다.
    en: Starting the engine sends the wrong fuel through the pump and injectors and can wreck them. Do not drive even to a nearby garage, but have the car recovered and the tank drained.

- id: Q0828
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 전기로 움직이는 차를 안전하게 충전하는 방법 2가지는?
    en: Which two practices make charging an electric vehicle safe?
  options:
    - ko: 커넥터와 충전구에 물기가 없는지 확인한다.
      en: Check that the connector and the socket are dry.
      correct: true
    - ko: 그 차의 규격에 맞는 인증된 충전기를 쓴다.
      en: Use a certified charger that matches the vehicle.
      correct: true
    - ko: 선이 짧으면 가정용 멀티탭을 여러 개 이어 쓴다.
      en: Chain household extension leads if the cable is short.
    - ko: 피복이 벗겨진 케이블은 테이프로 감아 계속 쓴다.
      en: Tape up a cable with torn insulation and keep using it.
  explanation:
    ko: 충전할 때에는 규격에 맞는 충전기를 쓰고 손과 접속부에 물기가 없어야 합니다. 멀티탭을 이어 쓰거나 손상된 케이블을 쓰면 오래 흐르는 큰 전류 때문에 화재나 감전이 생길 수 있습니다.
    en: Use the right charger, with dry hands and dry connections. Charging draws a heavy current for a long time, so chained extension leads or a damaged cable can cause fire or electric shock.

- id: Q0829
  classes: [C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: LPG 자동차에서 가스 냄새가 나 누출이 의심된다. 알맞은 조치는?
    en: You smell gas in an LPG car and suspect a leak. What should you do?
  options:
    - ko: 창문을 조금 열고 다니다가 다음 충전 때 점검받는다.
      en: Drive with a window open and have it checked at the next refill.
    - ko: 트인 곳에 세워 시동을 끄고 환기한다.
      en: Stop in the open, switch off and air the car.
      correct: true
    - ko: 바람이 없는 지하주차장으로 차를 옮긴다.
      en: Move the car to a sheltered underground car park.
    - ko: 창문을 닫고 내부 순환으로 바꾸어 계속 간다.
      en: Close the windows, recirculate the air and drive on.
  explanation:
    ko: 누출이 의심되면 불씨가 없는 트인 곳에 세워 시동을 끄고 환기한 뒤 전문 정비를 요청합니다. LPG는 공기보다 무거워 낮은 곳에 고이므로 지하주차장에서는 폭발 위험이 더 큽니다.
    en: Stop in the open away from flames, switch off, ventilate and call for qualified help. LPG is heavier than air and collects in low places, so an underground car park raises the risk of an explosion.

- id: Q0830
  classes: [C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 운전석의 머리지지대를 조절하는 방법으로 알맞은 것은?
    en: How should the driver's head restraint be set?
  options:
    - ko: 중심을 목 뒤에 맞추어 베개처럼 목을 받치게 한다.
      en: Centred behind the neck, so that it supports it like a pillow
    - ko: 뒤가 잘 보이도록 키와 관계없이 가장 낮게 내려 둔다.
      en: As low as it goes, for a better view to the rear
    - ko: 중심을 귀 윗부분 높이에 맞추고 뒤통수에 가깝게 둔다.
      en: Centred near the top of the ears, close behind the head
      correct: true
    - ko: 머리가 닿지 않도록 뒤통수에서 최대한 멀리 둔다.
      en: As far from the head as possible, so it does not touch
  explanation:
    ko: 머리지지대는 추돌당할 때 머리가 뒤로 꺾이는 것을 막는 장치이므로 머리 높이에 맞추고 가깝게 둡니다. 목 높이로 낮추면 머리가 그 위로 넘어가 목을 더 크게 다칠 수 있습니다.
    en: The restraint stops the head whipping back in a rear-end crash, so it must be level with the head and close to it. Set at neck height, it lets the head tip over it and can worsen the injury.

- id: Q0831
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 주차장에서 일행을 15분쯤 기다려야 한다. 연료 소모와 배출가스를 가장 많이 줄이는 방법은?
    en: You have to wait about 15 minutes for someone in a car park. What saves the most fuel and emissions?
  options:
    - ko: 시동을 끄고 기다렸다가 출발할 때 다시 건다.
      en: Switch off, and restart when you are ready to leave.
      correct: true
    - ko: 재시동에 연료가 더 들므로 공회전한다.
      en: Keep idling, since a restart uses more fuel.
    - ko: 기어를 중립에 두고 시동을 켜 둔다.
      en: Leave the engine running in neutral.
    - ko: 가끔 가속하여 엔진 온도를 유지한다.
      en: Rev now and then to keep the engine warm.
  explanation:
    ko: 공회전 중에는 움직이지 않아도 연료를 쓰고 배출가스를 냅니다. 다시 시동을 거는 데 드는 연료는 몇 분의 공회전보다 훨씬 적으므로 오래 기다릴 때에는 시동을 끕니다.
    en: An idling engine burns fuel and pollutes while going nowhere. A restart uses far less fuel than a few minutes of idling, so switch off for a long wait.
