- id: Q0101
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 27(1), decree annex 8, decree annex 10]
  text:
    ko: 보호구역이 아닌 도로에서 횡단보도를 건너는 보행자의 횡단을 방해하였다. 범칙금이 옳게 짝지어진 것은? (개인형 이동장치는 제외)
    en: Outside any protection zone, what are the on-the-spot fines for obstructing a pedestrian on a crossing? (Leave aside personal mobility devices.)
  options:
    - ko: 승용자동차 4만 원, 원동기장치자전거 3만 원
      en: Car 40,000 won, moped 30,000 won
    - ko: 승용자동차 6만 원, 원동기장치자전거 4만 원
      en: Car 60,000 won, moped 40,000 won
      correct: true
    - ko: 승용자동차 9만 원, 원동기장치자전거 6만 원
      en: Car 90,000 won, moped 60,000 won
    - ko: 승용자동차 12만 원, 원동기장치자전거 8만 원
      en: Car 120,000 won, moped 80,000 won
  explanation:
    ko: 횡단보도에서 보행자의 횡단을 방해하면 범칙금은 승용자동차 6만 원, 원동기장치자전거 4만 원으로 신호 위반과 같습니다. 12만 원과 8만 원은 오전 8시부터 오후 8시까지 보호구역에서 위반한 경우의 금액입니다.
    en: Obstructing a pedestrian on a crossing costs 60,000 won in a car and 40,000 won on a moped, the same as running a red light. The fines of 120,000 and 80,000 won apply in protection zones from 8 am to 8 pm.

- id: Q0102
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 12(1)]
  text:
    ko: 주변 도로를 어린이 보호구역으로 지정할 수 있는 시설이 아닌 것은? (조례로 따로 정한 경우는 제외)
    en: Unless a local by-law adds it, which of these is NOT a place around which a school zone may be designated?
  options:
    - ko: 유치원
      en: A kindergarten
    - ko: 특수학교
      en: A special school
    - ko: 일반 중학교
      en: An ordinary middle school
      correct: true
    - ko: 초등학교 과정이 있는 외국인학교
      en: A school for foreigners that teaches primary years
  explanation:
    ko: 유치원, 초등학교, 특수학교와 유치원·초등학교 과정이 있는 외국인학교 등의 주변 도로는 어린이 보호구역으로 지정할 수 있습니다. 일정한 어린이집과 학원도 대상이지만, 일반 중학교는 법에 열거되어 있지 않습니다.
    en: School zones may be designated around kindergartens, primary schools, special schools and schools for foreigners with kindergarten or primary years. Certain nurseries and private academies also qualify, but the Act does not list ordinary middle schools.

- id: Q0103
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 8(1), act 8(4)]
  text:
    ko: 보도와 차도가 구분된 도로에서 보행자의 통행 방법으로 옳은 것은?
    en: Which is true for pedestrians on a road that has a separate pavement?
  options:
    - ko: 보도에서는 좌측통행을 원칙으로 한다.
      en: As a rule, they keep to the left on the pavement.
    - ko: 다가오는 차가 없으면 차도를 따라 걸어도 된다.
      en: They may walk along the carriageway if nothing is coming.
    - ko: 공사로 보도 통행이 금지되어도 차도로는 걸을 수 없다.
      en: They may not use the carriageway even if works close the pavement.
    - ko: 보도에서는 우측통행을 원칙으로 한다.
      en: As a rule, they keep to the right on the pavement.
      correct: true
  explanation:
    ko: 보행자는 보도로 다녀야 하고, 보도에서는 우측통행이 원칙입니다. 차도를 횡단할 때나 공사로 보도 통행이 금지된 때처럼 부득이한 경우는 예외이지만, 차가 없다는 것만으로는 차도로 걸을 수 없습니다.
    en: Pedestrians must use the pavement, and as a rule keep to the right on it. They may leave it to cross the road or when they have no choice, as when works close it, but not merely because no traffic is coming.

- id: Q0104
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 52(4), decree annex 8]
  text:
    ko: 어린이통학버스 신고도 한정면허도 없는 자동차에 어린이통학버스와 비슷한 도색과 표지를 하는 것에 관한 설명으로 옳은 것은?
    en: A vehicle is neither reported nor licensed as a school bus. Which is true of painting and marking it to look like one?
  options:
    - ko: 그렇게 꾸미는 것과 그 차를 운전하는 것 모두 금지된다.
      en: Both doing so and driving the vehicle are forbidden.
      correct: true
    - ko: 실제로 어린이를 태우고 다니는 차라면 허용된다.
      en: It is allowed if the vehicle really does carry children.
    - ko: 꾸민 사람만 위반이고 그 차를 운전한 사람은 위반이 아니다.
      en: Whoever does it breaks the law, but the driver does not.
    - ko: 승하차 점멸등을 달지 않으면 허용된다.
      en: It is allowed as long as no boarding lights are fitted.
  explanation:
    ko: 신고나 한정면허 없이 어린이통학버스와 비슷한 도색과 표지를 해서는 안 되고, 그런 차를 운전해서도 안 됩니다. 실제로 어린이를 태우는 차라도 예외가 아니며, 운전자는 범칙금 대상입니다.
    en: Without the report or licence, nobody may paint and mark a vehicle like a school bus, or drive one that looks so. Actually carrying children makes no exception, and the driver faces an on-the-spot fine.

- id: Q0105
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 2, act 27(1), rule 2-4]
  text:
    ko: 운행안전인증을 받은 배달용 실외이동로봇이 신호기 없는 횡단보도를 건너고 있다. 도로교통법상 옳은 설명은?
    en: A safety-certified outdoor delivery robot is going over a crossing that has no lights. Which is correct under the Road Traffic Act?
  options:
    - ko: 로봇은 차에 해당하므로 직진하는 차가 우선한다.
      en: It counts as a vehicle, so traffic going straight on has priority.
    - ko: 로봇은 보행자에 포함되므로 일시정지해야 한다.
      en: It counts as a pedestrian, so you must come to a full stop.
      correct: true
    - ko: 운용하는 사람이 함께 건널 때에만 일시정지하면 된다.
      en: You need to stop only if its operator is crossing with it.
    - ko: 로봇은 물건이므로 서행하며 피해 가면 된다.
      en: It counts as an object, so you may steer slowly round it.
  explanation:
    ko: 운행안전인증을 받은 실외이동로봇은 차가 아니라 보행자에 포함됩니다. 운용하는 사람이 옆에 없어도, 로봇이 횡단보도를 건너고 있으면 그 앞에서 일시정지해야 합니다.
    en: The Act counts a safety-certified outdoor mobile robot as a pedestrian, not a vehicle. You must come to a full stop for it at a crossing, whether or not its operator is with it.

- id: Q0106
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 27(4), act 27(1), act 49(1)]
  text:
    ko: 일시정지까지는 하지 않더라도 안전한 거리를 두고 서행하여야 하는 경우 2가지는?
    en: In which two cases must you keep a safe distance and drive slowly, without necessarily having to stop?
  options:
    - ko: 성인 보행자가 앞의 횡단보도를 건너고 있는 경우
      en: An adult is walking over the crossing ahead of you.
    - ko: 어린이가 보호자 없이 도로를 건너고 있는 경우
      en: A child is crossing the road without a guardian.
    - ko: 도로의 안전지대에 성인 보행자가 서 있는 경우
      en: An adult is standing in a safety zone in the road.
      correct: true
    - ko: 차로가 없는 좁은 도로에서 성인 보행자 옆을 지나는 경우
      en: You are passing an adult on a narrow road with no lanes.
      correct: true
  explanation:
    ko: 안전지대에 보행자가 있을 때와 차로가 없는 좁은 도로에서 보행자 옆을 지날 때에는 안전한 거리를 두고 서행합니다. 횡단보도를 건너는 보행자나 혼자 길을 건너는 어린이가 있으면 서행으로는 부족하고 일시정지해야 합니다.
    en: Keep a safe distance and drive slowly when a pedestrian is in a safety zone, or when you pass one on a narrow road with no lanes. For someone on a crossing, or a child crossing alone, slowing is not enough and you must come to a full stop.

- id: Q0107
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 11(2), decree 8]
  text:
    ko: 도로교통법령이 앞을 보지 못하는 사람에 준하여 보호하는 사람은?
    en: Whom does road traffic law protect in the same way as a blind person?
  options:
    - ko: 한국어를 읽지 못하는 사람
      en: A person who cannot read Korean
    - ko: 한쪽 팔을 쓰지 못하는 사람
      en: A person who cannot use one arm
    - ko: 임신 중인 사람
      en: A person who is pregnant
    - ko: 듣지 못하는 사람
      en: A person who cannot hear
      correct: true
  explanation:
    ko: 듣지 못하는 사람, 신체의 평형기능에 장애가 있는 사람, 의족 등이 없으면 걸을 수 없는 사람은 앞을 보지 못하는 사람에 준하여 보호됩니다. 팔의 장애나 임신은 이 범위에 들어 있지 않습니다.
    en: The protection given to blind people extends to those who cannot hear, have a balance disorder, or cannot walk without an artificial leg or the like. An arm disability and pregnancy are not on that list.

- id: Q0108
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 27(6), act 2]
  text:
    ko: 아파트 단지 안 통로나 주차장처럼 도로가 아닌 곳에서 보행자 옆을 지날 때에 관한 설명으로 옳은 것은?
    en: Which is true of passing pedestrians in a place that is not a road, such as a private car park or the grounds of a block of flats?
  options:
    - ko: 안전한 거리를 두고 서행할 법적 의무가 있다.
      en: The law requires you to keep a safe distance and drive slowly.
      correct: true
    - ko: 횡단보도 표시가 있는 곳에서만 보호 의무가 있다.
      en: You have a duty to them only where a crossing is painted.
    - ko: 관리자가 제한속도를 정한 경우에만 서행 의무가 있다.
      en: You must drive slowly only if the owner has set a speed limit.
    - ko: 도로가 아니므로 도로교통법상 보호 의무는 없다.
      en: The Road Traffic Act imposes no duty, as the place is not a road.
  explanation:
    ko: 보행자 보호 의무는 도로 외의 곳에도 적용됩니다. 보행자 옆을 지날 때에는 안전한 거리를 두고 서행하며, 통행에 방해가 되면 서행하거나 일시정지해야 합니다. 횡단보도 표시나 관리자가 정한 속도가 있는지는 관계없습니다.
    en: The duty to protect pedestrians extends to places that are not roads. Pass them slowly at a safe distance, and slow further or stop if you would hinder them. It does not depend on painted crossings or a limit set by the owner.

- id: Q0109
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 28-2, act 12(1)]
  text:
    ko: 도로교통법은 보행자우선도로의 통행속도를 시속 몇 킬로미터 이내로 제한할 수 있다고 정하고 있는가?
    en: Which figure does the Road Traffic Act give for the speed limit that police may set on a pedestrian-priority road?
  options:
    - ko: 시속 10킬로미터 이내
      en: Up to 10 km/h
    - ko: 시속 20킬로미터 이내
      en: Up to 20 km/h
      correct: true
    - ko: 시속 30킬로미터 이내
      en: Up to 30 km/h
    - ko: 시속 40킬로미터 이내
      en: Up to 40 km/h
  explanation:
    ko: 보행자우선도로에서는 보행자 보호를 위해 필요하면 통행속도를 시속 20킬로미터 이내로 제한할 수 있습니다. 시속 30킬로미터는 어린이 보호구역의 기준입니다.
    en: On a pedestrian-priority road, the police may limit vehicles to 20 km/h or less to protect people on foot. The figure of 30 km/h belongs to school zones.

- id: Q0110
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 8(3), act 27(6)]
  text:
    ko: 보행자우선도로에서 보행자의 통행 방법으로 옳은 것 2가지는?
    en: Which two statements about people walking on a pedestrian-priority road are correct?
  options:
    - ko: 도로의 오른쪽 가장자리로 통행해야 한다.
      en: They must keep to the right-hand edge.
    - ko: 도로의 모든 부분으로 통행할 수 있다.
      en: They may walk on any part of the road.
      correct: true
    - ko: 횡단보도가 아닌 곳에서는 차에 양보해야 한다.
      en: They must give way to vehicles except at crossings.
    - ko: 고의로 차의 진행을 방해해서는 안 된다.
      en: They must not obstruct vehicles on purpose.
      correct: true
  explanation:
    ko: 보행자우선도로에서 보행자는 도로의 전 부분으로 다닐 수 있지만 고의로 차의 진행을 막아서는 안 됩니다. 서행하거나 일시정지하여 상대를 보호할 의무는 보행자가 아니라 운전자에게 있습니다.
    en: Pedestrians may use the whole of a pedestrian-priority road, though they must not obstruct vehicles on purpose. It is the driver who has to drive slowly or stop to let them pass safely.

- id: Q0111
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 9(1), act 9(2), decree 7]
  text:
    ko: 행렬이 도로의 중앙으로 통행할 수 있는 경우는?
    en: When may a procession use the middle of the road?
  options:
    - ko: 학생의 대열이 교사의 인솔을 받아 현장학습을 가는 경우
      en: When a teacher is leading a column of pupils on a school trip
    - ko: 군부대의 행렬이 훈련장으로 이동하는 경우
      en: When a military column is moving to a training ground
    - ko: 동호회 회원들이 현수막을 들고 걸어가는 경우
      en: When members of a club are walking with a banner
    - ko: 사회적으로 중요한 행사에 따라 시가를 행진하는 경우
      en: When it is a street parade for an important public event
      correct: true
  explanation:
    ko: 사회적으로 중요한 행사에 따라 시가를 행진하는 행렬은 도로의 중앙으로 통행할 수 있습니다. 학생의 대열, 군부대의 행렬, 기나 현수막을 든 행렬은 차도로 다닐 수 있지만 그 우측으로 통행해야 합니다.
    en: A procession may use the middle of the road when parading through the streets for an event of public importance. Columns of pupils or troops and processions with flags or banners may use the carriageway, but must keep to its right.

- id: Q0112
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 2, rule 2(1)]
  text:
    ko: 도로교통법상 보행자에 해당하는 사람 2가지는? (기구의 너비는 모두 1미터 이하이다)
    en: Which two people count as pedestrians in law? (Each item is no more than 1 metre wide.)
  options:
    - ko: 자전거를 걷는 속도로 타고 가는 사람
      en: Someone riding a bicycle at walking pace
    - ko: 의료기기 기준에 맞는 전동휠체어를 타고 가는 사람
      en: Someone using an approved powered wheelchair
      correct: true
    - ko: 원동기장치자전거에서 내려 끌고 가는 사람
      en: Someone who has got off a moped and is pushing it
      correct: true
    - ko: 전동킥보드를 타고 횡단보도를 건너는 사람
      en: Someone riding an electric scooter over a crossing
  explanation:
    ko: 전동휠체어나 유모차를 이용하는 사람, 이륜차나 자전거에서 내려 끌고 가는 사람은 보행자입니다. 자전거나 전동킥보드를 타고 있으면 속도가 느리거나 횡단보도 위에 있어도 차의 운전자입니다.
    en: People using wheelchairs or pushchairs, and riders who have dismounted to push a two-wheeler, are pedestrians. Anyone riding a bicycle or electric scooter is driving a vehicle, however slowly and even on a crossing.

- id: Q0113
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 8(2), act 8(3)]
  text:
    ko: 보도는 없고 중앙선이 있는 도로에서 보행자가 통행해야 하는 곳은?
    en: A road has a centre line but no pavement. Where must pedestrians walk?
  options:
    - ko: 차에 방해가 되지 않는 도로의 모든 부분
      en: On any part of the road, if they do not hinder traffic
    - ko: 양쪽 차가 잘 보이는 중앙선 부근
      en: Near the centre line, in view of both directions
    - ko: 길가장자리 또는 길가장자리구역
      en: At the edge of the road or in the roadside strip
      correct: true
    - ko: 차와 같은 방향 차로의 가운데
      en: In the middle of the lane going their way
  explanation:
    ko: 보도가 없고 중앙선이 있는 도로에서는 길가장자리나 길가장자리구역으로 걸어야 합니다. 도로의 모든 부분을 이용할 수 있는 곳은 보도와 중앙선이 모두 없는 도로와 보행자우선도로입니다.
    en: Where there is a centre line but no pavement, pedestrians must keep to the edge of the road or the marked roadside strip. They may use the whole width on roads with neither a pavement nor a centre line, and on pedestrian-priority roads.

- id: Q0114
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 10(2), act 10(3), act 10(4), act 10(5)]
  text:
    ko: 보행자의 도로 횡단 방법으로 옳은 것 2가지는?
    en: Which two statements about crossing the road on foot are correct?
  options:
    - ko: 횡단보도가 없는 도로에서는 가장 짧은 거리로 건넌다.
      en: On a road with no crossing, take the shortest route across.
      correct: true
    - ko: 육교를 이용할 수 없는 지체장애인은 교통에 방해되지 않게 도로를 건널 수 있다.
      en: A physically disabled person who cannot use a footbridge may cross the road without hindering traffic.
      correct: true
    - ko: 횡단보도가 없는 곳에서는 멈춰 있는 차의 바로 앞이나 뒤로 건넌다.
      en: Away from a crossing, cross directly in front of or behind a stopped vehicle.
    - ko: 횡단금지 표지가 있어도 다가오는 차가 없으면 건널 수 있다.
      en: Where a sign forbids crossing, you may still cross if nothing is coming.
  explanation:
    ko: 횡단보도가 없는 도로는 가장 짧은 거리로 건너야 하고, 육교나 지하도를 이용할 수 없는 지체장애인은 다른 교통을 방해하지 않는 방법으로 도로를 건널 수 있습니다. 차의 바로 앞뒤나 횡단이 금지된 곳으로 건너서는 안 됩니다.
    en: With no crossing, pedestrians take the shortest route, and a physically disabled person who cannot use a footbridge or subway may cross the road without hindering traffic. Crossing directly in front of or behind a vehicle, or where a sign forbids it, is not allowed.

- id: Q0115
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 9(1), decree 7]
  text:
    ko: 보도가 있는 도로에서도 차도의 우측으로 통행할 수 있는 경우 2가지는?
    en: Which two may go along the right-hand side of the carriageway even where there is a pavement?
  options:
    - ko: 장의 행렬
      en: A funeral procession
      correct: true
    - ko: 유모차를 밀고 가는 사람
      en: Someone pushing a pushchair
    - ko: 보행에 지장을 줄 만한 긴 사다리를 운반하는 사람
      en: Someone carrying a long ladder that could hinder pedestrians
      correct: true
    - ko: 작은 반려견에게 목줄을 채워 산책시키는 사람
      en: Someone out walking a small dog on a lead
  explanation:
    ko: 학생의 대열, 장의 행렬, 사다리처럼 보행에 지장을 줄 물건을 나르는 사람, 말이나 소 같은 큰 동물을 모는 사람 등은 차도 우측으로 다닐 수 있습니다. 유모차를 밀거나 작은 개를 데리고 가는 사람은 보도로 다녀야 합니다.
    en: Columns of pupils, funeral processions, people carrying awkward items such as ladders, and people leading large animals may use the right of the carriageway. Someone with a pushchair or a small dog must use the pavement.

- id: Q0116
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 2]
  text:
    ko: 보행 신호등의 녹색 등화가 깜박이고 있을 때 보행자의 행동으로 옳은 것은?
    en: The green pedestrian light is flashing. What does this mean for pedestrians?
  options:
    - ko: 건너던 사람은 신속히 마저 건너거나 보도로 되돌아온다.
      en: Those already crossing must finish quickly or turn back.
      correct: true
    - ko: 아직 보도에 있는 사람도 뛰어서라면 건너기 시작할 수 있다.
      en: Those still on the pavement may start to cross if they run.
    - ko: 녹색 등화와 뜻이 같으므로 평소대로 건너기 시작한다.
      en: Anyone may start to cross, just as on a steady green.
    - ko: 건너던 사람은 중앙선에 멈추어 다음 신호를 기다린다.
      en: Those already crossing must wait at the centre line.
  explanation:
    ko: 녹색 등화가 점멸하면 횡단을 시작해서는 안 되고, 이미 건너던 사람은 신속히 횡단을 마치거나 보도로 되돌아와야 합니다. 빨리 뛸 수 있다고 해서 새로 건너기 시작할 수는 없습니다.
    en: On a flashing green, nobody may start to cross, and those on the crossing must finish quickly or return to the pavement. Being able to run does not entitle anyone to start.

- id: Q0117
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 49(1)]
  text:
    ko: 횡단보도가 아닌 곳에서 운전자가 일시정지하여야 하는 경우 2가지는?
    en: Away from any crossing, in which two cases must you come to a full stop?
  options:
    - ko: 어린이가 앞쪽 차도에 앉아 놀고 있을 때
      en: A child is sitting and playing in the carriageway ahead.
      correct: true
    - ko: 어린이가 보호자의 손을 잡고 보도를 걷고 있을 때
      en: A child is walking on the pavement, holding a parent's hand.
    - ko: 노인이 도로 위의 육교를 건너고 있을 때
      en: An older person is crossing on a footbridge over the road.
    - ko: 흰색 지팡이를 든 시각장애인이 도로를 건너고 있을 때
      en: A blind person with a white cane is crossing the road.
      correct: true
  explanation:
    ko: 어린이가 도로에 앉아 있거나 노는 등 사고 위험이 있을 때, 흰색 지팡이나 장애인보조견을 이용하는 시각장애인이 도로를 건널 때에는 일시정지해야 합니다. 보호자와 보도를 걷거나 육교를 이용하는 사람 때문에 멈출 의무는 없습니다.
    en: You must come to a full stop for a child at risk, such as one sitting or playing in the road, and for a blind person crossing with a white cane or guide dog. There is no duty to stop for people safely on a pavement or footbridge.

- id: Q0118
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 13(1), act 13(6)]
  text:
    ko: 차도가 정체되어 있을 때 원동기장치자전거(개인형 이동장치 제외)나 자동차의 통행에 관한 설명으로 옳은 것은? (통행을 허용하는 표지는 없다)
    en: Traffic is queuing and no sign allows any exception. Which is true for a car or a moped (other than a personal mobility device)?
  options:
    - ko: 보도나 길가장자리구역으로 앞질러 갈 수 없다.
      en: It may not use the pavement or the roadside strip to get ahead.
      correct: true
    - ko: 배달 중이면 보도의 차도 쪽 부분으로 갈 수 있다.
      en: It may use the kerb side of the pavement when making a delivery.
    - ko: 우회전할 차는 길가장자리구역으로 갈 수 있다.
      en: It may use the roadside strip if it is going to turn right.
    - ko: 보행자가 없으면 보도로 서행하여 갈 수 있다.
      en: It may go slowly along the pavement if there are no pedestrians.
  explanation:
    ko: 차는 차도로 다녀야 하고, 보도는 도로 밖의 장소로 드나들 때 가로지를 수 있을 뿐입니다. 길가장자리구역도 보행자의 안전을 위한 공간이므로 표지로 허용되지 않는 한 통행할 수 없습니다. 정체나 배달은 예외가 아닙니다.
    en: Vehicles must use the carriageway, and may only cross a pavement to enter or leave premises. The roadside strip is there to protect pedestrians and is also barred unless a sign allows it. Queues and deliveries are not exceptions.

- id: Q0119
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 12(5), zones-rule 8(1), zones-rule 8(2)]
  text:
    ko: 어린이 보호구역에서 학교의 주 출입문과 직접 연결된 도로에 설치해서는 안 되는 것은?
    en: In a school zone, what must NOT be installed on the road that leads directly to the main gate?
  options:
    - ko: 과속방지시설
      en: Speed humps
    - ko: 방호울타리
      en: Guard fences
    - ko: 노상주차장
      en: On-street parking bays
      correct: true
    - ko: 미끄럼 방지시설
      en: Anti-skid road surfacing
  explanation:
    ko: 주 출입문과 직접 연결된 도로에는 노상주차장을 설치할 수 없고, 어린이 보호구역에 이미 있는 노상주차장은 지체 없이 폐지해야 합니다. 과속방지시설, 미끄럼 방지시설과 방호울타리는 우선적으로 설치해야 하는 시설입니다.
    en: On-street parking may not be provided on the road leading directly to the main gate, and existing bays in a school zone must be removed without delay. Speed humps, anti-skid surfacing and guard fences are among the things to be installed as a priority.

- id: Q0120
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 10(1), rule 11]
  text:
    ko: 간선도로에서 횡단보도는 육교, 지하도나 다른 횡단보도로부터 몇 미터 이내에는 설치하지 않는 것이 기준인가? (보호구역 등 예외는 제외)
    en: On a main (arterial) road, what is the standard distance from a footbridge, subway or other crossing within which no new crossing is placed? (Leave aside protection zones and other exceptions.)
  options:
    - ko: 30미터
      en: 30 metres
    - ko: 50미터
      en: 50 metres
    - ko: 100미터
      en: 100 metres
    - ko: 200미터
      en: 200 metres
      correct: true
  explanation:
    ko: 횡단보도는 육교, 지하도나 다른 횡단보도로부터 200미터 이내에는 설치하지 않는 것이 원칙이고, 100미터는 집산도로와 국지도로의 기준입니다. 보호구역이나 보행자의 안전을 위해 특히 필요한 곳에는 더 가깝게 설치할 수 있습니다.
    en: As a rule, no crossing is placed within 200 metres of a footbridge, subway or other crossing; the 100 metre figure is for collector and local roads. Crossings may be closer together in protection zones or where pedestrians especially need them.

- id: Q0121
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 2, act 11(1), act 11(6)]
  text:
    ko: 도로교통법에서 보호 대상의 나이 기준으로 옳은 것 2가지는?
    en: Which two age definitions are those of the Road Traffic Act?
  options:
    - ko: 영유아는 8세 미만이다.
      en: An infant is under 8.
    - ko: 어린이는 13세 미만이다.
      en: A child is under 13.
      correct: true
    - ko: 노인은 70세 이상이다.
      en: An older person is 70 or over.
    - ko: 노인은 65세 이상이다.
      en: An older person is 65 or over.
      correct: true
  explanation:
    ko: 도로교통법상 어린이는 13세 미만, 영유아는 6세 미만, 노인은 65세 이상입니다. 노인의 기준을 70세로, 영유아의 기준을 취학 나이로 혼동하기 쉽습니다.
    en: Under the Act, a child is under 13, an infant is under 6 and an older person is 65 or over. It is easy to assume, wrongly, that old age starts at 70 or that infancy lasts until school.

- id: Q0122
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 11(1), act 11(3), rule 13]
  text:
    ko: 어린이나 영유아의 보호자가 도로에서 지켜야 할 사항으로 옳은 것은?
    en: Which is a legal duty of a parent or guardian on the road?
  options:
    - ko: 어린이가 자전거를 탈 때 안전모 대신 무릎보호대를 채운다.
      en: Giving a child on a bicycle knee pads in place of a helmet
    - ko: 영유아가 번잡한 도로를 혼자 걸을 때 밝은 옷을 입힌다.
      en: Dressing an infant brightly to walk alone on a busy road
    - ko: 어린이가 인라인스케이트를 탈 때 안전모를 쓰게 한다.
      en: Making a child wear a helmet when using inline skates
      correct: true
    - ko: 교통이 빈번한 도로에서는 어린이를 가장자리에서 놀게 한다.
      en: Making a child who plays on a busy road keep to the edge
  explanation:
    ko: 어린이가 도로에서 자전거, 킥보드, 인라인스케이트 등을 탈 때 보호자는 안전모를 쓰게 해야 합니다. 교통이 빈번한 도로에서는 어린이를 놀게 하거나 영유아를 혼자 걷게 하는 것 자체가 금지됩니다.
    en: A guardian must make a child wear a helmet when riding a bicycle, kick scooter, inline skates or the like on a road. Letting a child play, or an infant walk alone, on a busy road is forbidden altogether.

- id: Q0123
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 12(1), rule 19(1)]
  text:
    ko: 도로교통법은 어린이 보호구역의 통행속도를 시속 몇 킬로미터 이내로 제한할 수 있다고 정하고 있는가?
    en: Which figure does the Road Traffic Act give for the speed limit that may be set in a school zone?
  options:
    - ko: 시속 30킬로미터 이내
      en: Up to 30 km/h
      correct: true
    - ko: 시속 40킬로미터 이내
      en: Up to 40 km/h
    - ko: 시속 50킬로미터 이내
      en: Up to 50 km/h
    - ko: 시속 60킬로미터 이내
      en: Up to 60 km/h
  explanation:
    ko: 어린이 보호구역에서는 자동차와 원동기장치자전거의 속도를 시속 30킬로미터 이내로 제한할 수 있습니다. 시속 50킬로미터는 주거·상업·공업지역 일반도로의 기본 제한속도입니다.
    en: In a school zone, motor vehicles and mopeds may be limited to 30 km/h or less. The figure of 50 km/h is the standard limit on ordinary roads in residential, commercial and industrial areas.

- id: Q0124
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [zones-rule 3(6)]
  text:
    ko: 어린이 보호구역은 원칙적으로 시설의 주 출입문에서 반경 몇 미터 이내의 도로에 지정하는가? (필요에 따라 넓히는 경우는 제외)
    en: Leaving aside special extensions, within what radius of a school's main gate is a school zone designated?
  options:
    - ko: 100미터
      en: 100 metres
    - ko: 200미터
      en: 200 metres
    - ko: 300미터
      en: 300 metres
      correct: true
    - ko: 500미터
      en: 500 metres
  explanation:
    ko: 보호구역은 주 출입문을 기준으로 반경 300미터 이내의 도로 중 일정 구간에 지정합니다. 500미터는 교통 여건 등을 검토하여 필요할 때 넓힐 수 있는 한도입니다.
    en: A zone covers stretches of road within 300 metres of the main gate. The figure of 500 metres is the most it can be extended to where local traffic conditions call for it.

- id: Q0125
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 32, act 34-2(2)]
  text:
    ko: 어린이 보호구역에서 자녀를 내려 주려고 차를 잠시 세우는 것에 관한 설명으로 옳은 것은?
    en: You want to pull over briefly in a school zone to drop off your child. Which is correct?
  options:
    - ko: 안전표지로 허용된 구역과 시간에만 정차할 수 있다.
      en: You may stop only in the places and at the times that signs allow.
      correct: true
    - ko: 비상점멸등을 켜면 학교 정문 앞에 정차할 수 있다.
      en: You may stop at the school gate with the hazard lights on.
    - ko: 주차만 금지되므로 승하차를 위한 정차는 할 수 있다.
      en: You may stop to set down, since only parking is banned.
    - ko: 운전자가 차에 타고 있으면 5분까지 어디서나 정차할 수 있다.
      en: You may stop anywhere for up to five minutes if you stay with the vehicle.
  explanation:
    ko: 어린이 보호구역에서는 주차뿐 아니라 정차도 금지됩니다. 시·도경찰청장이 안전표지로 구역, 시간, 방법과 차의 종류를 정해 허용한 곳에서는 세울 수 있습니다. 5분 이내이거나 비상점멸등을 켰다는 것은 예외 사유가 아닙니다.
    en: Both stopping and parking are banned in a school zone. You may pull over where police signs allow it for set places, times, methods and vehicle types. Staying under five minutes or using hazard lights makes no exception.

- id: Q0126
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [decree 93(2), decree 88(4)]
  text:
    ko: 어린이 보호구역에서 신호 위반이나 속도 위반의 범칙금이 가중되는 시간대는?
    en: During which hours are on-the-spot fines for signal and speeding offences higher in a school zone?
  options:
    - ko: 오전 6시부터 오후 6시까지
      en: 6 am to 6 pm
    - ko: 오전 7시부터 오후 7시까지
      en: 7 am to 7 pm
    - ko: 오전 8시부터 오후 6시까지
      en: 8 am to 6 pm
    - ko: 오전 8시부터 오후 8시까지
      en: 8 am to 8 pm
      correct: true
  explanation:
    ko: 보호구역의 가중된 범칙금과 과태료는 오전 8시부터 오후 8시까지의 위반에 적용됩니다. 학교 수업이 끝난 저녁에도 오후 8시까지는 가중됩니다.
    en: The higher on-the-spot and administrative fines in protection zones apply from 8 am to 8 pm. They carry on into the evening, after lessons have ended.

- id: Q0127
  classes: [C2, C1, LARGE_SPECIAL]
  source: [decree annex 10, decree annex 8, decree 93(2)]
  text:
    ko: 오전 10시에 어린이 보호구역에서 승용자동차 운전자가 신호를 위반하였다. 범칙금은?
    en: A car driver runs a red light in a school zone at 10 am. What is the on-the-spot fine?
  options:
    - ko: 6만 원
      en: 60,000 won
    - ko: 9만 원
      en: 90,000 won
    - ko: 12만 원
      en: 120,000 won
      correct: true
    - ko: 15만 원
      en: 150,000 won
  explanation:
    ko: 오전 8시부터 오후 8시까지 어린이 보호구역에서 승용자동차의 신호 위반 범칙금은 12만 원입니다. 6만 원은 보호구역이 아닌 곳의 금액입니다.
    en: Between 8 am and 8 pm, a car driver who disobeys a signal in a school zone is fined 120,000 won. The 60,000 won fine applies outside protection zones.

- id: Q0128
  classes: [C2, C1, LARGE_SPECIAL]
  source: [decree annex 10, decree annex 8, decree 93(2)]
  text:
    ko: 오후 2시에 제한속도가 시속 30킬로미터인 어린이 보호구역에서 승용자동차가 시속 55킬로미터로 주행하였다. 범칙금은?
    en: At 2 pm a car is driven at 55 km/h in a school zone with a 30 km/h limit. What is the on-the-spot fine?
  options:
    - ko: 6만 원
      en: 60,000 won
    - ko: 9만 원
      en: 90,000 won
      correct: true
    - ko: 12만 원
      en: 120,000 won
    - ko: 15만 원
      en: 150,000 won
  explanation:
    ko: 제한속도를 시속 25킬로미터 초과했으므로 '20킬로미터 초과 40킬로미터 이하' 구간이고, 낮 시간 보호구역에서 승용자동차의 범칙금은 9만 원입니다. 같은 위반을 보호구역 밖에서 하면 6만 원입니다.
    en: The car is 25 km/h over, in the band of more than 20 and up to 40 km/h, which costs 90,000 won in a protection zone by day. The same excess outside the zone costs 60,000 won.

- id: Q0129
  classes: [C2, C1, LARGE_SPECIAL]
  source: [decree annex 7, decree 88(4)]
  text:
    ko: 오전 9시에 어린이 보호구역에 승용자동차를 30분 동안 불법 주차하였다. 과태료는?
    en: A car is parked illegally in a school zone for 30 minutes at 9 am. What is the administrative fine?
  options:
    - ko: 4만 원
      en: 40,000 won
    - ko: 6만 원
      en: 60,000 won
    - ko: 8만 원
      en: 80,000 won
    - ko: 12만 원
      en: 120,000 won
      correct: true
  explanation:
    ko: 오전 8시부터 오후 8시까지 어린이 보호구역의 승용자동차 주정차 위반 과태료는 12만 원이고, 같은 곳에서 2시간 이상이면 13만 원입니다. 8만 원은 노인·장애인 보호구역의 금액입니다.
    en: From 8 am to 8 pm, the administrative fine for a car stopped or parked illegally in a school zone is 120,000 won, or 130,000 won after two hours in the same place. The 80,000 won fine is for senior and disabled persons' zones.

- id: Q0130
  classes: [MOPED]
  source: [decree annex 10, decree annex 8, decree 93(2)]
  text:
    ko: 오후 3시에 노인 보호구역에서 배기량 110시시 원동기장치자전거가 횡단보도를 건너는 보행자의 횡단을 방해하였다. 범칙금은?
    en: At 3 pm in a senior zone, the rider of a 110 cc moped obstructs a pedestrian on a crossing. What is the on-the-spot fine?
  options:
    - ko: 3만 원
      en: 30,000 won
    - ko: 4만 원
      en: 40,000 won
    - ko: 6만 원
      en: 60,000 won
    - ko: 8만 원
      en: 80,000 won
      correct: true
  explanation:
    ko: 오전 8시부터 오후 8시까지는 노인 보호구역에서도 범칙금이 가중되어, 원동기장치자전거의 횡단보도 보행자 횡단 방해는 8만 원입니다. 4만 원은 보호구역 밖의 금액입니다.
    en: Fines are also raised in senior zones from 8 am to 8 pm, and obstructing a pedestrian on a crossing then costs a moped rider 80,000 won. The 40,000 won fine applies outside the zones.

- id: Q0131
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 28]
  text:
    ko: 오전 11시에 어린이 보호구역에서 신호를 위반한 자동차나 원동기장치자전거(개인형 이동장치 제외)의 운전자가 받는 벌점은?
    en: How many penalty points does the driver of a car or moped (other than a personal mobility device) get for running a red light in a school zone at 11 am?
  options:
    - ko: 15점
      en: 15 points
    - ko: 30점
      en: 30 points
      correct: true
    - ko: 40점
      en: 40 points
    - ko: 60점
      en: 60 points
  explanation:
    ko: 신호 위반의 벌점은 15점이지만, 오전 8시부터 오후 8시까지 보호구역 안에서는 2배인 30점입니다. 보호구역에서는 범칙금뿐 아니라 벌점도 가중됩니다.
    en: Disobeying a signal normally carries 15 penalty points, which double to 30 in a protection zone between 8 am and 8 pm. The zone raises the points as well as the fine.
  recheck: true

- id: Q0132
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [aggravated-act 5-13, accident-act 3(1)]
  text:
    ko: 어린이 보호구역에서 안전운전 의무를 어겨 어린이를 사망하게 한 자동차 운전자의 법정형은?
    en: The driver of a motor vehicle kills a child by failing to take the care required in a school zone. What penalty does the law set?
  options:
    - ko: 무기 또는 3년 이상의 징역
      en: Imprisonment for life or for at least 3 years
      correct: true
    - ko: 10년 이하의 징역 또는 3천만 원 이하의 벌금
      en: Up to 10 years in prison or a fine of up to 30 million won
    - ko: 5년 이하의 금고 또는 2천만 원 이하의 벌금
      en: Up to 5 years in prison or a fine of up to 20 million won
    - ko: 1년 이상 15년 이하의 징역
      en: Imprisonment for between 1 and 15 years
  explanation:
    ko: 어린이 보호구역에서 의무를 위반하여 13세 미만 어린이를 사망하게 하면 무기 또는 3년 이상의 징역에 처하며 벌금형은 없습니다. 다치게 한 경우에는 1년 이상 15년 이하의 징역 또는 500만 원 이상 3천만 원 이하의 벌금입니다.
    en: Killing a child under 13 by breaching the school zone duty carries life imprisonment or at least 3 years, with no option of a fine. Causing injury carries 1 to 15 years or a fine of 5 to 30 million won.

- id: Q0133
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 12(3), aggravated-act 5-13, accident-act 3(2)]
  text:
    ko: 어린이 보호구역에서 안전운전 의무를 어겨 어린이를 다치게 한 사고에 관한 설명으로 옳은 것 2가지는?
    en: A driver injures a child by failing to take the care required in a school zone. Which two statements are correct?
  options:
    - ko: 피해자 측이 처벌을 원하지 않아도 기소될 수 있다.
      en: The driver can be prosecuted even against the victim's wishes.
      correct: true
    - ko: 제한속도를 지켰다면 가중처벌 대상이 될 수 없다.
      en: The heavier penalty cannot apply if the speed limit was kept.
    - ko: 오후 8시 이후의 사고는 가중처벌 대상이 아니다.
      en: The heavier penalty does not apply after 8 pm.
    - ko: 원동기장치자전거 운전자도 가중처벌 대상이다.
      en: The heavier penalty applies to moped riders too.
      correct: true
  explanation:
    ko: 이 사고는 피해자의 의사와 관계없이 기소할 수 있고, 가중처벌은 자동차와 원동기장치자전거 운전자에게 적용됩니다. 제한속도를 지켰어도 어린이의 안전에 유의하지 않았다면 대상이 되며, 범칙금 가중과 달리 시간대 제한도 없습니다.
    en: Such a crash can be prosecuted whatever the victim wishes, and the heavier penalty covers both motor vehicles and mopeds. Keeping to the limit is not enough if the driver failed to watch for children, and unlike the higher fines this penalty applies at any hour.

- id: Q0134
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [zones-rule 9(1)]
  text:
    ko: 경찰이 어린이 보호구역에서 구간별·시간대별로 할 수 있는 조치로 규정된 것 2가지는?
    en: Which two measures do the rules let the police apply in a school zone, by section and time of day?
  options:
    - ko: 차의 통행을 금지하거나 제한하는 것
      en: Banning or restricting vehicle traffic
      correct: true
    - ko: 정체를 줄이도록 차의 보도 통행을 허용하는 것
      en: Opening the pavement to vehicles to ease queues
    - ko: 이면도로를 일방통행로로 운영하는 것
      en: Making side streets one-way
      correct: true
    - ko: 신호기 없는 횡단보도의 일시정지 의무를 면제하는 것
      en: Lifting the duty to stop at crossings with no lights
  explanation:
    ko: 보호구역에서는 통행 금지·제한, 주정차 금지, 시속 30킬로미터 이내의 속도 제한, 이면도로의 일방통행 지정을 할 수 있습니다. 차의 보도 통행을 허용하거나 횡단보도 일시정지 의무를 면제하는 조치는 없습니다.
    en: In a protection zone the police may ban or restrict traffic, ban stopping and parking, limit speed to 30 km/h or less, and make side streets one-way. None of the measures opens pavements to vehicles or lifts the duty to stop at crossings.

- id: Q0135
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 12-2(1)]
  text:
    ko: 도로교통법상 주변 도로를 노인 보호구역으로 지정할 수 있는 시설 2가지는? (조례로 따로 정한 경우는 제외)
    en: Which two places does the Road Traffic Act itself list as sites around which a senior zone may be designated?
  options:
    - ko: 대형마트
      en: A large supermarket
    - ko: 고속버스 터미널
      en: An express bus terminal
    - ko: 노인복지시설
      en: A welfare facility for older people
      correct: true
    - ko: 도시공원
      en: An urban park
      correct: true
  explanation:
    ko: 노인복지시설, 자연공원과 도시공원, 생활체육시설의 주변 도로는 노인 보호구역으로 지정할 수 있습니다. 마트나 터미널은 법에 열거되어 있지 않아, 노인이 자주 다니는 곳으로 조례에서 따로 정해야 대상이 됩니다.
    en: The Act lists welfare facilities for older people, natural and urban parks, and community sports facilities. Shops and terminals are not listed, and qualify only if a local by-law names them as places that older people often visit.

- id: Q0136
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 12-2(3), zones-rule 9(1), decree 93(2)]
  text:
    ko: 노인 보호구역과 장애인 보호구역에 관한 설명으로 옳은 것은?
    en: Which is true of senior zones and disabled persons' zones?
  options:
    - ko: 어린이 보호구역과 달리 범칙금이 가중되지 않는다.
      en: Unlike in school zones, fines there are not raised.
    - ko: 이륜차에는 보호구역의 제한이 적용되지 않는다.
      en: Their restrictions do not apply to two-wheelers.
    - ko: 속도는 제한할 수 있지만 차의 통행은 금지할 수 없다.
      en: Speed there may be limited, but vehicles may not be banned.
    - ko: 통행속도를 시속 30킬로미터 이내로 제한할 수 있다.
      en: Speed there may be limited to 30 km/h or less.
      correct: true
  explanation:
    ko: 노인·장애인 보호구역에서도 속도를 시속 30킬로미터 이내로 제한하거나 통행을 금지·제한할 수 있고, 이륜차를 포함한 모든 차가 이를 지켜야 합니다. 오전 8시부터 오후 8시까지 신호 위반 등의 범칙금이 가중되는 것도 어린이 보호구역과 같습니다.
    en: In these zones too, speed may be limited to 30 km/h or less and traffic may be restricted or banned, for every vehicle including two-wheelers. As in school zones, fines for offences such as running a red light are higher from 8 am to 8 pm.

- id: Q0137
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 51(1)]
  text:
    ko: 편도 2차로 도로의 2차로에 어린이통학버스가 정차하여 승하차 점멸등을 켜고 있다. 같은 방향 1차로 운전자의 행동으로 옳은 것은?
    en: On a road with two lanes each way, a school bus has stopped in lane 2 with its boarding lights flashing. You are going the same way in lane 1. What must you do?
  options:
    - ko: 버스에 이르기 전에 일시정지하여 안전을 확인한 후 서행한다.
      en: Stop before you reach the bus, check it is safe, then drive slowly.
      correct: true
    - ko: 버스 옆을 지난 뒤 그 앞쪽에서 일시정지하여 안전을 확인한다.
      en: Pass the bus, then stop level with its front and check it is safe.
    - ko: 멈추지 않고 서행하면서 버스와 간격을 넓게 두고 지나간다.
      en: Drive past slowly without stopping, leaving the bus plenty of room.
    - ko: 버스와 차로가 다르므로 제한속도 안에서 그대로 지나간다.
      en: Carry on within the speed limit, as the bus is in another lane.
  explanation:
    ko: 승하차 점멸등을 켠 통학버스가 정차한 차로와 바로 옆 차로의 차는 버스에 이르기 전에 일시정지하여 안전을 확인한 후 서행해야 합니다. 차로가 다르더라도 서행만으로는 부족합니다.
    en: Drivers in the bus's lane and the lane next to it must come to a full stop before reaching the bus, check that it is safe and then drive slowly. Being in the next lane does not make slowing down enough.

- id: Q0138
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 51(2)]
  text:
    ko: 어린이통학버스가 정차하여 승하차 점멸등을 켜고 있을 때, 반대 방향에서 오는 차도 일시정지해야 하는 도로 2가지는?
    en: A school bus has stopped at the kerb with its boarding lights flashing. On which two roads must oncoming traffic also come to a full stop?
  options:
    - ko: 중앙선이 없는 도로
      en: A road with no centre line
      correct: true
    - ko: 중앙선이 있는 편도 1차로 도로
      en: A road with a centre line and one lane each way
      correct: true
    - ko: 중앙선이 있는 편도 2차로 도로
      en: A road with a centre line and two lanes each way
    - ko: 중앙분리대가 있는 편도 3차로 도로
      en: A divided road with three lanes each way
  explanation:
    ko: 중앙선이 없는 도로와 편도 1차로 도로에서는 반대 방향의 차도 버스에 이르기 전에 일시정지하여 안전을 확인한 후 서행해야 합니다. 중앙선이 있는 편도 2차로 이상의 도로에서는 반대 방향 차에 이 의무가 없습니다.
    en: On a road with no centre line, or with one lane each way, oncoming drivers must also stop before the bus, check and then drive slowly. The duty does not reach oncoming traffic where a centre line divides two or more lanes each way.

- id: Q0139
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 51(3)]
  text:
    ko: 어린이를 태우고 있다는 표시를 한 어린이통학버스가 앞에서 천천히 달리고 있다. 옳은 행동은?
    en: A school bus ahead is moving slowly and showing that it has children on board. What should you do?
  options:
    - ko: 어린이 보호구역을 벗어난 뒤에 앞지른다.
      en: Overtake once you have left the school zone.
    - ko: 앞지르지 않고 안전거리를 유지하면서 뒤따라간다.
      en: Stay behind it at a safe distance and do not overtake it.
      correct: true
    - ko: 중앙선이 점선인 구간에서 왼쪽으로 앞지른다.
      en: Overtake on the left where the centre line is broken.
    - ko: 전조등으로 신호하여 양보를 받은 뒤 앞지른다.
      en: Flash your headlights and overtake when it moves over.
  explanation:
    ko: 어린이나 영유아를 태우고 있다는 표시를 하고 달리는 통학버스는 어떤 차도 앞지를 수 없습니다. 보호구역 밖이거나 중앙선이 점선인 곳에서도 마찬가지입니다.
    en: No vehicle may overtake a moving school bus that shows it is carrying children or infants. This holds outside school zones and where the centre line is broken.

- id: Q0140
  classes: [C2, C1, LARGE_SPECIAL]
  source: [decree annex 8, act 51]
  text:
    ko: 승용자동차 운전자가 어린이통학버스 특별보호 의무를 위반하였다. 범칙금은?
    en: What is the on-the-spot fine for a car driver who breaks the rules on stopping for or overtaking a school bus?
  options:
    - ko: 4만 원
      en: 40,000 won
    - ko: 6만 원
      en: 60,000 won
    - ko: 9만 원
      en: 90,000 won
      correct: true
    - ko: 12만 원
      en: 120,000 won
  explanation:
    ko: 어린이통학버스 특별보호 위반의 범칙금은 승용자동차 9만 원, 승합자동차 10만 원, 이륜자동차 6만 원입니다. 승용자동차의 일반적인 신호 위반 범칙금인 6만 원보다 무겁습니다.
    en: Breaking the special protection of school buses costs 90,000 won in a car, 100,000 won in a bus or minibus and 60,000 won on a motorcycle. For a car this is more than the usual 60,000 won for running a red light.

- id: Q0141
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 53(1), act 53(2)]
  text:
    ko: 어린이통학버스 운전자의 행동으로 옳은 것 2가지는?
    en: Which two are correct for the driver of a school bus?
  options:
    - ko: 다른 차의 주의를 끌도록 주행 중에도 승하차 점멸등을 켜 둔다.
      en: Keep the boarding lights flashing on the move to alert other drivers.
    - ko: 탄 어린이가 모두 좌석안전띠를 매게 한 후 출발한다.
      en: Move off after every child on board has fastened a seat belt.
      correct: true
    - ko: 내린 어린이가 보도 등 안전한 곳에 도착한 것을 확인한 후 출발한다.
      en: Move off after seeing that children who got off have reached a safe place.
      correct: true
    - ko: 빈 차로 차고지에 돌아갈 때에도 어린이 탑승 표시를 해 둔다.
      en: Keep showing that children are on board when returning to the depot empty.
  explanation:
    ko: 운전자는 어린이가 모두 안전띠를 맨 뒤에, 그리고 내린 어린이가 안전한 곳에 도착한 것을 확인한 뒤에 출발해야 합니다. 승하차 점멸등은 타고 내릴 때에만, 탑승 표시는 실제로 태우고 운행할 때에만 사용합니다.
    en: The driver may move off only when all the children are belted in and any who got off have reached a safe place. The boarding lights are only for boarding and alighting, and the on-board indication only for when children really are aboard.

- id: Q0142
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 53(4), act 53(5)]
  text:
    ko: 어린이통학버스 운행을 마친 운전자가 해야 할 일로 옳은 것은?
    en: What must the driver of a school bus do at the end of a run?
  options:
    - ko: 하차 인원을 관할 경찰서에 그날 안으로 보고한다.
      en: Report the number of children to the police the same day.
    - ko: 실내 거울로 좌석을 살피고 하차확인장치는 꺼 둔다.
      en: Look over the seats in the mirror and leave the child-check device off.
    - ko: 모두 내렸는지 확인하고 하차확인장치를 작동한다.
      en: Check that every child is off and operate the child-check device.
      correct: true
    - ko: 동승 보호자가 인원을 세었다면 확인을 생략한다.
      en: Skip the check if the escort has already counted the children off.
  explanation:
    ko: 운행을 마치면 운전자가 어린이나 영유아가 모두 내렸는지 확인하고, 이때 어린이 하차확인장치를 작동해야 합니다. 운전자 본인의 의무이므로 동승 보호자의 확인으로 대신할 수 없습니다.
    en: After a run, the driver must check that all the children have got off and operate the child-check device when doing so. The duty is the driver's own, so the escort's count does not replace it.

- id: Q0143
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 53(3), act 53(6)]
  text:
    ko: 어린이통학버스에 동승하는 보호자에 관한 설명으로 옳은 것은?
    en: Which is true of the escort who travels on a school bus?
  options:
    - ko: 어린이가 타고 내릴 때 차에서 내려 안전한지 확인한다.
      en: The escort gets off to see children board and alight safely.
      correct: true
    - ko: 보호자가 없는 날에도 보호자 동승표지는 붙여 둔다.
      en: The escort-on-board sign stays up on days when there is no escort.
    - ko: 승하차 때 좌석에 앉은 채 출입문을 지켜보면 된다.
      en: The escort may stay seated and watch the door at each stop.
    - ko: 운영자가 지명하면 미성년자도 보호자가 될 수 있다.
      en: A minor may be the escort if named by the operator.
  explanation:
    ko: 보호자는 운영자가 지명한 성년이어야 하며, 어린이가 타고 내릴 때 차에서 내려 안전을 확인해야 합니다. 보호자를 태우지 않고 운행하면서 보호자 동승표지를 붙이는 것은 금지됩니다.
    en: The escort must be an adult named by the operator, and must get off the bus to see that children board and alight safely. Displaying the escort-on-board sign without an escort is forbidden.

- id: Q0144
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 52(1), act 52(2), rule 34]
  text:
    ko: 유치원이 어린이통학버스를 운영하기 위한 요건으로 옳은 것 2가지는? (한정면허 운송사업용 차와 장애아동을 위해 튜닝한 차는 제외)
    en: Which two requirements apply to a kindergarten's own school bus? (Leave aside licensed transport businesses and vehicles converted for disabled children.)
  options:
    - ko: 미리 관할 경찰서장에게 신고해야 한다.
      en: It must be reported to the local police chief in advance.
      correct: true
    - ko: 승차정원 9인승 이상의 자동차여야 한다.
      en: It must have at least 9 seats.
      correct: true
    - ko: 신고증명서는 유치원 사무실에 보관해야 한다.
      en: Its certificate must be kept in the kindergarten office.
    - ko: 어린이 2명을 승차정원 1명으로 계산한다.
      en: Two children count as one person for its seating capacity.
  explanation:
    ko: 어린이통학버스는 9인승 이상이어야 하고, 운영 전에 관할 경찰서장에게 신고해야 합니다. 신고증명서는 버스 안에 항상 갖추어 두어야 하며, 어린이 1명은 승차정원 1명으로 셉니다.
    en: A school bus must have at least 9 seats and be reported to the local police chief before use. The certificate must be kept in the bus at all times, and each child counts as one person.

- id: Q0145
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 53-3(2), decree 31-2(3)]
  text:
    ko: 어린이통학버스를 계속 운전하는 사람이 받아야 하는 정기 안전교육의 주기는?
    en: How often must a serving school bus driver take refresher safety training?
  options:
    - ko: 1년마다
      en: Every year
    - ko: 2년마다
      en: Every 2 years
      correct: true
    - ko: 3년마다
      en: Every 3 years
    - ko: 5년마다
      en: Every 5 years
  explanation:
    ko: 운영자, 운전자와 동승 보호자는 일을 시작하기 전에 신규 안전교육을 받고, 그 뒤 2년마다 정기 안전교육을 받아야 합니다. 교육 시간은 3시간 이상이지만 주기는 3년이 아니라 2년입니다.
    en: Operators, drivers and escorts take safety training before they start and every 2 years after that. The course lasts at least 3 hours, but the interval is 2 years, not 3.

- id: Q0146
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 어린이 보호구역을 지나는데 길가에 서 있는 차들 사이에서 공이 굴러 나왔다. 가장 안전한 행동은?
    en: In a school zone, a ball rolls out from between vehicles at the roadside. What is the safest response?
  options:
    - ko: 경음기를 울려 알린 뒤 그대로 지나간다.
      en: Sound the horn as a warning and carry on.
    - ko: 어린이가 뒤따라 나올 것에 대비해 멈추고 살핀다.
      en: Stop and look, expecting a child to run out after it.
      correct: true
    - ko: 공이 지나간 직후 속도를 높여 그곳을 벗어난다.
      en: Accelerate away as soon as the ball has rolled past.
    - ko: 속도를 유지한 채 반대 차로 쪽으로 공을 피한다.
      en: Keep your speed and steer round it towards the other lane.
  explanation:
    ko: 어린이는 한 가지에 몰두하면 차를 살피지 않고 뛰어나오며, 키가 작아 서 있는 차에 쉽게 가려집니다. 공만 피하거나 경음기에 기대지 말고 멈추어 어린이가 있는지 확인해야 합니다.
    en: "A child intent on a ball may run out without looking, and is small enough to be hidden by a stationary vehicle. Do not just avoid the ball or rely on the horn: stop and see whether a child is following."

- id: Q0147
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 27(1), rule annex 2]
  text:
    ko: 차량 신호가 녹색으로 바뀌었는데 걸음이 느린 노인이 아직 앞의 횡단보도를 건너고 있다. 옳은 행동은?
    en: Your light turns green while an older person is still walking slowly over the crossing in front of you. What should you do?
  options:
    - ko: 보행 신호가 끝났으므로 경음기로 재촉한다.
      en: Sound the horn, as the pedestrian light has changed.
    - ko: 노인이 횡단보도를 다 건널 때까지 멈춘 채 기다린다.
      en: Stay where you are until the person has finished crossing safely.
      correct: true
    - ko: 차를 조금씩 전진시켜 신호가 바뀐 것을 알린다.
      en: Creep forward to show that the lights have changed.
    - ko: 노인의 앞쪽 공간으로 서행하여 먼저 지나간다.
      en: Drive slowly through the space in front of the person.
  explanation:
    ko: 녹색 등화는 진행할 수 있다는 뜻일 뿐, 횡단보도에 남아 있는 보행자를 보호할 의무를 없애지 않습니다. 재촉하거나 앞으로 지나가지 말고 다 건널 때까지 기다려야 합니다.
    en: A green light lets you go, but it does not remove your duty to someone still on the crossing. Wait until they are across, without hurrying them or cutting in front.
