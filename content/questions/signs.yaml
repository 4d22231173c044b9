- id: Q0401
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-106.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 끝이 뾰족한 굵은 세로선과 가는 가로선이 교차하고, 세로선에 두 글자가 적혀 있다.
      en: A yellow triangle with a red border, showing a thick pointed upright bar with two Korean syllables on it, crossed by a thin bar.
  text:
    ko: 다음 안전표지에 대한 설명으로 옳은 것은?
    en: Which statement about this sign is correct?
  options:
    - ko: 앞에서 교차하는 도로가 우선도로이고, 지금 달리는 도로는 우선도로가 아니다.
      en: You are on a non-priority road, and the priority road crosses it ahead.
    - ko: 지금 달리는 도로가 우선도로이고, 앞에서 우선도로가 아닌 도로와 교차한다.
      en: You are on the priority road, and a non-priority road crosses it ahead.
      correct: true
    - ko: 앞의 교차로에서는 직진만 할 수 있다.
      en: You may only go straight on at the intersection ahead.
    - ko: 앞의 좁은 구간에서 마주 오는 차보다 먼저 통행할 수 있다.
      en: You go before oncoming traffic on the narrow stretch ahead.
  explanation:
    ko: 우선도로표지는 우선도로가 우선도로 아닌 도로와 교차하는 것을 알리며, 우선도로의 우측에 설치합니다. 굵은 세로선이 지금 달리는 도로입니다. 교차하는 도로가 우선도로일 때에는 규제표지에 ‘앞에 우선도로’ 보조표지를 붙여 알립니다.
    en: The priority road sign stands on the priority road and warns that a non-priority road crosses it. The thick upright bar is your road. When the crossing road has priority, a plate under a regulatory sign says so instead.

- id: Q0402
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-107.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 굵은 세로선과, 오른쪽 아래에서 비스듬히 이어지는 가는 선이 있다.
      en: A yellow triangle with a red border, showing a thick upright bar and a thin bar meeting it at a slant from the lower right.
  text:
    ko: 다음 안전표지를 본 운전자가 대비해야 할 상황은?
    en: What should you be ready for after this sign?
  options:
    - ko: 왼쪽 도로에서 합류해 들어오는 차
      en: Vehicles merging from a road on the left
    - ko: 오른쪽으로 갈라지는 도로로 빠져나가는 차
      en: Vehicles leaving by a road that forks to the right
    - ko: Y자형 교차로에서 마주 오는 차
      en: Oncoming vehicles at a Y-junction
    - ko: 오른쪽 도로에서 합류해 들어오는 차
      en: Vehicles merging from a road on the right
      correct: true
  explanation:
    ko: 우합류도로표지는 앞에 오른쪽에서 합류하는 도로가 있음을 알립니다. 가는 선이 진행 방향 쪽으로 모여 붙으므로 갈라져 나가는 길이 아닙니다. 합류도로 전 50미터에서 200미터 사이에 설치합니다.
    en: This sign warns that a road merges from the right. The thin bar runs into your road in the direction of travel, so it is not an exit. The sign stands 50 to 200 metres before the merge.

- id: Q0403
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 24(1)]
  picture:
    file: sign-110.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 연기를 내뿜는 검은 기관차가 있다.
      en: A yellow triangle with a red border, showing a black locomotive giving off smoke.
  text:
    ko: 다음 안전표지에 대한 설명으로 옳은 것 2가지는?
    en: Which two statements about this sign are correct?
  options:
    - ko: 앞에 노면전차와 교차하는 지점이 있음을 알린다.
      en: It warns of a place where trams cross the road.
    - ko: 앞에 철길건널목이 있음을 알리는 주의표지이다.
      en: It is a warning sign for a level crossing ahead.
      correct: true
    - ko: 알리는 장소에 신호기 등이 없으면 그 앞에서 일시정지해야 한다.
      en: If the place it warns of has no signals, you must come to a full stop before it.
      correct: true
    - ko: 알리는 장소에 신호기 등이 없으면 서행하며 그대로 통과한다.
      en: If the place it warns of has no signals, you may drive slowly through without stopping.
  explanation:
    ko: 기관차 그림은 철길건널목표지이며, 노면전차 주의표지에는 전차 그림이 따로 쓰입니다. 건널목 앞에서는 일시정지하여 안전을 확인한 뒤 통과해야 하고 서행만으로는 부족합니다. 신호기 등의 신호에 따를 때에만 정지하지 않고 통과할 수 있습니다.
    en: The locomotive warns of a level crossing; the tram warning has its own picture. You must come to a full stop and check before crossing, so driving slowly is not enough. You may cross without stopping only when following a signal.

- id: Q0404
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-113.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 두 번 휘어진 뒤 위를 향하는 검은 화살표가 있다.
      en: A yellow triangle with a red border, showing a black arrow that curves twice and ends pointing up.
  text:
    ko: 다음 안전표지가 알리는 앞쪽 도로의 모양은?
    en: What does the road do after this sign?
  options:
    - ko: 왼쪽으로 굽은 뒤 오른쪽으로 굽는다.
      en: It bends left and then right.
    - ko: 오르막 뒤에 내리막이 이어진다.
      en: It climbs and then descends.
    - ko: 장애물을 사이에 두고 양쪽으로 갈라진다.
      en: It divides around an obstacle.
    - ko: 오른쪽으로 굽은 뒤 왼쪽으로 굽는다.
      en: It bends right and then left.
      correct: true
  explanation:
    ko: 우좌로이중굽은도로표지입니다. 화살표를 아래에서 위로 따라가면 먼저 오른쪽, 다음에 왼쪽으로 굽습니다. 왼쪽으로 먼저 굽는 도로에는 좌우가 뒤집힌 표지를 씁니다.
    en: 'This is the double bend sign, first to the right. Follow the arrow from the bottom: it turns right and then left. A road that bends left first has the mirror image.'

- id: Q0405
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-115.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 아래를 향한 왼쪽 화살표와 위를 향한 오른쪽 화살표가 나란히 있다.
      en: A yellow triangle with a red border, showing two straight arrows side by side, the left pointing down and the right pointing up.
  text:
    ko: 다음 안전표지가 설치되는 곳으로 옳은 것은?
    en: Where is this sign put up?
  options:
    - ko: 2방향 통행 도로가 일방통행 도로로 이어지는 곳
      en: Where a two-way road becomes one-way
    - ko: 중앙분리대가 시작되는 곳
      en: Where a central reservation begins
    - ko: 일방통행 도로가 2방향 통행 도로로 이어지는 곳
      en: Where a one-way road becomes two-way
      correct: true
    - ko: 도로가 좁아 한 대씩 교대로 통행하는 곳
      en: Where vehicles take turns on a narrow stretch
  explanation:
    ko: 2방향통행표지는 일방통행 도로가 2방향 통행 도로로 이어지는 지점에 설치하여 마주 오는 차가 있음을 알립니다. 중앙분리대시작표지에는 두 화살표 사이에 분리대 모양이 함께 그려져 있습니다.
    en: The two-way traffic sign stands where a one-way road joins a two-way road, so expect oncoming vehicles. The sign for the start of a central reservation also shows an island between the arrows.

- id: Q0406
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-117.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 검은 쐐기 모양, 오른쪽 아래를 향한 화살표와 ‘10%’가 있다.
      en: A yellow triangle with a red border, showing a black wedge, an arrow pointing to the lower right and “10%”.
  text:
    ko: 다음 안전표지의 뜻으로 옳은 것은?
    en: What does this sign mean?
  options:
    - ko: 앞에 경사도 10%의 오르막이 있다.
      en: There is a 10% uphill slope ahead.
    - ko: 노면이 오른쪽으로 10% 기울어져 있다.
      en: The road surface tilts 10% to the right.
    - ko: 제한속도보다 10% 줄여 운행해야 한다.
      en: You must drive 10% below the speed limit.
    - ko: 앞에 경사도 10%의 내리막이 있다.
      en: There is a 10% downhill slope ahead.
      correct: true
  explanation:
    ko: 내리막경사표지이며 숫자는 경사도입니다. 오르막경사표지는 화살표가 오른쪽 위를 향합니다. 숫자는 속도를 줄여야 하는 비율이 아닙니다.
    en: This sign warns of a downhill slope, and the figure is its gradient. On the uphill sign the arrow points to the upper right. The figure is not a required cut in speed.

- id: Q0407
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-118.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 위로 갈수록 둘 다 안쪽으로 꺾이는 두 개의 세로선이 있다.
      en: A yellow triangle with a red border, showing two upright bars that both bend inwards towards the top.
  text:
    ko: 다음 안전표지가 알리는 것은?
    en: What does this sign warn of?
  options:
    - ko: 좌측 차로가 없어진다.
      en: The left lane ends.
    - ko: 도로의 폭이 좁아진다.
      en: The road narrows.
      correct: true
    - ko: 중앙분리대가 끝난다.
      en: The central reservation ends.
    - ko: 두 도로가 하나로 합류한다.
      en: Two roads merge into one.
  explanation:
    ko: 두 선이 모두 안쪽으로 꺾인 것은 도로폭이 좁아짐 표지입니다. 좌측이나 우측 차로가 없어질 때에는 그쪽 선 하나만 꺾여 있습니다.
    en: When both bars bend inwards, the road itself narrows. On the signs for a lane that ends, only the bar on that side bends.

- id: Q0408
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-119.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 곧은 왼쪽 세로선과, 위쪽에서 안으로 꺾이는 오른쪽 세로선이 있다.
      en: A yellow triangle with a red border, showing a straight bar on the left and a bar on the right that bends inwards.
  text:
    ko: 편도 3차로 도로에서 다음 안전표지를 보았다. 차로 변경을 미리 준비해야 하는 차는?
    en: You see this sign on a road with three lanes in your direction. Who needs to prepare to change lanes?
  options:
    - ko: 맨 왼쪽 차로로 계속 직진하려는 차
      en: A driver going straight on in the far left lane
    - ko: 가운데 차로로 계속 직진하려는 차
      en: A driver going straight on in the middle lane
    - ko: 맨 오른쪽 차로로 계속 직진하려는 차
      en: A driver going straight on in the far right lane
      correct: true
    - ko: 맨 왼쪽 차로에서 좌회전하려는 차
      en: A driver about to turn left from the far left lane
  explanation:
    ko: 우측차로없어짐표지는 편도 2차로 이상의 도로에서 오른쪽 차로가 없어질 때 설치합니다. 따라서 맨 오른쪽 차로의 차가 왼쪽으로 옮길 준비를 해야 합니다. 왼쪽 차로가 없어질 때에는 왼쪽 선이 꺾인 표지를 씁니다.
    en: This sign warns that the right lane ends on a road with two or more lanes in your direction. Drivers in the far right lane should prepare to move left. If the left lane ended, the left bar would bend.

- id: Q0409
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-122.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 위쪽의 작은 검은 도형과, 두 갈래로 나뉘어 모두 위를 향하는 화살표가 있다.
      en: A yellow triangle with a red border, showing a small black shape above an arrow that forks into two heads, both pointing up.
  text:
    ko: 다음 안전표지가 설치되는 곳으로 옳은 것은?
    en: Where is this sign put up?
  options:
    - ko: 반대 방향 차로와의 사이에 분리대가 시작되는 곳
      en: Before a barrier that separates you from oncoming traffic
    - ko: 같은 방향 차로 사이에 장애물이 있는 곳
      en: Before an obstacle between lanes going the same way
      correct: true
    - ko: 도로가 Y자형 교차로로 갈라지는 곳
      en: Before the road splits at a Y-junction
    - ko: 좌회전과 우회전만 할 수 있는 곳
      en: Before a junction with only left and right turns
  explanation:
    ko: 양측방통행표지는 편도 2차로 이상의 도로에서 차로 중간에 장애물이 있어 그 양쪽으로 통행해야 할 때 설치합니다. 화살표가 둘 다 위를 향하므로 양쪽 모두 같은 방향입니다. 중앙분리대시작표지는 화살표 하나가 아래를 향합니다.
    en: This sign warns that traffic in your direction passes on both sides of an obstacle between the lanes. Both arrowheads point up, so both sides go your way. On the central reservation sign, one arrow points down.

- id: Q0410
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-123.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 위쪽의 작은 검은 도형과, 그 아래에서 서로 반대쪽을 향하는 휘어진 화살표 두 개가 있다.
      en: A yellow triangle with a red border, showing a small black shape at the top, with two curved arrows below it pointing opposite ways.
  text:
    ko: 다음 안전표지의 뜻으로 옳은 것은?
    en: What does this sign mean?
  options:
    - ko: 중앙분리대가 끝난다.
      en: A central reservation ends.
    - ko: 장애물의 양쪽 어디로든 통행할 수 있다.
      en: You may pass either side of an obstacle.
    - ko: 중앙분리대가 시작된다.
      en: A central reservation begins.
      correct: true
    - ko: 앞에 회전형 교차로가 있다.
      en: There is a roundabout ahead.
  explanation:
    ko: 분리대 모양이 위쪽, 곧 진행 방향 앞쪽에 있으면 중앙분리대시작표지입니다. 중앙분리대끝남표지는 분리대 모양이 아래쪽에 있습니다. 왼쪽 화살표는 마주 오는 차이므로 분리대의 오른쪽으로 통행합니다.
    en: The island is at the top, ahead of you, so a central reservation begins. On the sign for its end, the island is at the bottom. The left arrow is oncoming traffic, so keep to the right of the reservation.

- id: Q0411
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-126.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 기울어진 자동차와 그 아래 구불구불한 두 줄이 있다.
      en: A yellow triangle with a red border, showing a tilted car above two wavy tracks.
  text:
    ko: 다음 안전표지가 알리는 것은?
    en: What does this sign warn of?
  options:
    - ko: 미끄러지기 쉬운 도로
      en: A slippery road
      correct: true
    - ko: 좌우로 연이어 굽은 도로
      en: A series of bends
    - ko: 노면이 고르지 못한 도로
      en: An uneven road surface
    - ko: 옆바람이 강하게 부는 도로
      en: Strong crosswinds
  explanation:
    ko: 미끄러운도로표지는 자동차 등이 미끄러지기 쉬운 곳임을 알립니다. 구불구불한 두 줄은 바퀴 자국이며 도로의 모양이 아닙니다. 굽은 도로는 휘어진 화살표로 나타냅니다.
    en: This sign warns of a place where vehicles skid easily. The wavy lines are tyre marks, not the shape of the road. Bends are shown by a curved arrow.

- id: Q0412
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-112.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 아래에서 올라와 왼쪽을 가리키는 검은 화살표가 있다.
      en: A yellow triangle with a red border, showing a black arrow that rises from the bottom and points left.
  text:
    ko: 다음 안전표지의 뜻으로 옳은 것은?
    en: What does this sign mean?
  options:
    - ko: 앞의 교차로에서 좌회전해야 한다.
      en: You must turn left at the next intersection.
    - ko: 앞에서 왼쪽 차로가 없어진다.
      en: The left lane ends ahead.
    - ko: 앞에 왼쪽으로 굽은 도로가 있다.
      en: The road ahead bends to the left.
      correct: true
    - ko: 앞에 왼쪽에서 합류하는 도로가 있다.
      en: A road merges from the left ahead.
  explanation:
    ko: 좌로굽은도로표지는 도로가 왼쪽으로 굽어 있음을 미리 알리는 주의표지입니다. 빨간 테두리의 노란 삼각형은 위험을 알릴 뿐 진행 방향을 지시하지 않습니다. 좌회전을 지시하는 표지는 파란 원에 흰 화살표입니다.
    en: This sign warns that the road bends to the left. A yellow triangle with a red border warns of a hazard and does not order a turn. The sign that tells you to turn left is a white arrow on a blue circle.
