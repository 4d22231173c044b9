- id: Q0401
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-106.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 끝이 뾰족한 굵은 세로선과 가는 가로선이 교차하고, 세로선에 ‘우선’이라고 적혀 있다.
      en: A yellow triangle with a red border, showing a thick pointed upright bar with the Korean word “우선” on it, crossed by a thin bar.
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
    ko: 다음 안전표지가 미리 알리는 곳은?
    en: What does this sign warn of ahead?
  options:
    - ko: 2방향 통행이 끝나고 일방통행이 시작되는 곳
      en: A two-way road becomes one-way.
    - ko: 중앙분리대가 시작되는 곳
      en: A central reservation begins.
    - ko: 일방통행이 끝나고 2방향 통행이 시작되는 곳
      en: A one-way road becomes two-way.
      correct: true
    - ko: 도로가 좁아 한 대씩 교대로 통행하는 곳
      en: Vehicles take turns on a narrow stretch.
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
      en: Before an intersection with only left and right turns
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

- id: Q0413
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-127.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 턱 너머로 기울어진 자동차와 그 아래 물결 두 줄이 있다.
      en: A yellow triangle with a red border, showing a car tipping over an edge above two wavy lines.
  text:
    ko: 다음 안전표지가 설치되는 곳으로 옳은 것은?
    en: Where is this sign put up?
  options:
    - ko: 비가 오면 노면에 물이 고이기 쉬운 곳
      en: Where standing water makes aquaplaning likely in the rain
    - ko: 도로 한쪽이 강변이나 계곡이어서 추락 위험이 있는 곳
      en: Where a vehicle could fall into a river or valley beside the road
      correct: true
    - ko: 강을 건너는 교량이 시작되는 곳
      en: Where a bridge over a river begins
    - ko: 배에 차를 싣는 선착장으로 들어가는 곳
      en: Where vehicles drive down to board a ferry
  explanation:
    ko: 강변도로표지는 도로의 한쪽이 강변, 해변, 계곡 등이어서 추락할 위험이 있는 지점을 알립니다. 물결은 도로 옆의 물이며 노면에 고인 물이 아닙니다. 교량에는 다리 모양의 표지를 따로 씁니다.
    en: The riverside road sign warns of a drop into a river, the sea or a valley on one side of the road. The waves are water beside the road, not on it. Bridges have a sign of their own.

- id: Q0414
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-128.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 둥근 봉우리 두 개가 이어진 검은 도형이 있다.
      en: A yellow triangle with a red border, showing a black shape with two rounded peaks.
  text:
    ko: 다음 안전표지의 뜻으로 옳은 것은?
    en: What does this sign mean?
  options:
    - ko: 노면이 고르지 못하다.
      en: The road surface is uneven.
      correct: true
    - ko: 과속방지턱이 있다.
      en: There is a speed hump.
    - ko: 터널 두 개가 이어진다.
      en: There are two tunnels in a row.
    - ko: 가파른 고갯길이 이어진다.
      en: There is a series of steep hills.
  explanation:
    ko: 봉우리가 두 개인 표지는 노면이 고르지 못함을 알립니다. 과속방지턱표지는 낮은 봉우리가 하나뿐입니다.
    en: Two peaks warn of an uneven road surface. The speed hump sign has a single low mound.

- id: Q0415
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-129.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 가운데가 낮게 솟은 납작한 검은 도형이 있다.
      en: A yellow triangle with a red border, showing a flat black shape with one low mound in the middle.
  text:
    ko: 다음 안전표지로 미리 알리는 시설 2가지는?
    en: Which two features does this sign warn of?
  options:
    - ko: 아치형 교량
      en: An arched bridge
    - ko: 터널 입구
      en: The entrance to a tunnel
    - ko: 과속방지턱
      en: A speed hump
      correct: true
    - ko: 고원식 횡단보도
      en: A raised pedestrian crossing
      correct: true
  explanation:
    ko: 이 표지는 과속방지턱, 고원식 횡단보도 또는 고원식 교차로가 있음을 알리며, 그 지점 전 30미터에서 200미터 사이에 설치합니다. 교량과 터널에는 각각 다른 주의표지를 씁니다.
    en: This sign warns of a speed hump, a raised crossing or a raised intersection 30 to 200 metres ahead. Bridges and tunnels each have their own warning sign.

- id: Q0416
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-130.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 오른쪽의 가파른 검은 면과 그 옆에 늘어선 작은 덩어리들이 있다.
      en: A yellow triangle with a red border, showing a steep black face on the right with a line of small lumps beside it.
  text:
    ko: 다음 안전표지가 있는 도로에서 특히 주의해야 할 것은?
    en: What should you watch for on a road with this sign?
  options:
    - ko: 앞차의 바퀴에서 튀는 자갈
      en: Gravel thrown up by the vehicle ahead
    - ko: 도로공사로 쌓아 둔 흙더미
      en: Heaps of earth at roadworks
    - ko: 급하게 시작되는 오르막
      en: A sudden steep climb
    - ko: 비탈에서 떨어지는 돌
      en: Rocks falling from a slope
      correct: true
  explanation:
    ko: 낙석도로표지는 돌이 떨어질 우려가 있는 장소를 알리며, 그 지점 전 30미터에서 200미터 사이에 설치합니다. 도로공사중표지에는 삽질하는 사람이, 오르막경사표지에는 경사도와 화살표가 그려져 있습니다.
    en: This sign stands 30 to 200 metres before a place where rocks may fall. The roadworks sign shows a person digging, and the uphill sign shows a gradient and an arrow.

- id: Q0417
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, rule 8(1)]
  picture:
    file: sign-132.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 줄무늬 위를 걷는 사람이 있다.
      en: A yellow triangle with a red border, showing a person walking over a row of stripes.
  text:
    ko: 다음 안전표지의 종류와 뜻이 바르게 짝지어진 것은?
    en: What kind of sign is this, and what does it mean?
  options:
    - ko: '지시표지: 보행자는 여기서 건넌다.'
      en: 'Instruction sign: pedestrians are to cross here.'
    - ko: '규제표지: 보행자의 횡단을 금지한다.'
      en: 'Regulatory sign: pedestrians must not cross.'
    - ko: '주의표지: 앞에 어린이 통행로가 있다.'
      en: 'Warning sign: a route used by children is ahead.'
    - ko: '주의표지: 앞에 횡단보도가 있다.'
      en: 'Warning sign: a pedestrian crossing is ahead.'
      correct: true
  explanation:
    ko: 빨간 테두리의 노란 삼각형은 주의표지이며, 이 표지는 횡단보도 전 50미터에서 120미터 사이에 설치합니다. 보행자에게 횡단보도로 통행하라고 지시하는 표지는 그림이 비슷하지만 파란 오각형입니다.
    en: A yellow triangle with a red border is a warning sign, and this one stands 50 to 120 metres before a crossing. The sign that tells pedestrians to use a crossing has a similar figure on a blue five-sided board.

- id: Q0418
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-137.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 기둥에 매달려 옆으로 뻗은 줄무늬 원뿔이 있다.
      en: A yellow triangle with a red border, showing a striped cone stretching sideways from a pole.
  text:
    ko: 다음 안전표지를 본 운전자가 대비해야 할 상황은?
    en: What should you be ready for after this sign?
  options:
    - ko: 낮게 뜨고 내리는 비행기
      en: Aircraft taking off and landing
    - ko: 도로를 가로막는 차단기
      en: A barrier across the road
    - ko: 옆에서 부는 강한 바람
      en: Strong wind from the side
      correct: true
    - ko: 공사 구간의 교통콘
      en: Traffic cones at roadworks
  explanation:
    ko: 바람자루 그림은 횡풍표지로, 강한 옆바람이 불 우려가 있는 지점을 알립니다. 비행기가 이착륙하는 지점에는 비행기 모양의 표지를 씁니다.
    en: The windsock warns of a place where strong crosswinds are likely. Places where aircraft take off and land are shown by an aeroplane.

- id: Q0419
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-141.svg
    alt:
      ko: 빨간 테두리의 노란 삼각형 안에 비스듬히 겹쳐 늘어선 자동차 세 대가 있다.
      en: A yellow triangle with a red border, showing three cars overlapping in a slanting row.
  text:
    ko: 다음 안전표지의 뜻으로 옳은 것은?
    en: What does this sign mean?
  options:
    - ko: 노상주차장이 있는 구간이다.
      en: There is on-street parking on this stretch.
    - ko: 자동차만 다닐 수 있는 구간이다.
      en: Only motor vehicles may use this stretch.
    - ko: 정체가 자주 생기는 구간이다.
      en: Queues often form on this stretch.
      correct: true
    - ko: 앞지르기가 금지된 구간이다.
      en: Overtaking is banned on this stretch.
  explanation:
    ko: 상습정체구간표지는 정체가 잦아 사고 위험이 있는 구간을 미리 알립니다. 주의표지이므로 주차 장소를 안내하거나 앞지르기를 금지하는 뜻은 없습니다.
    en: This sign warns of a stretch where frequent congestion brings a risk of crashes. As a warning sign, it neither marks parking nor bans overtaking.

- id: Q0420
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-201.svg
    alt:
      ko: 빨간 테두리의 흰 원 안에 빨간 X자와 ‘통행금지’라는 글자가 있다.
      en: A white circle with a red border, showing a red X and the Korean word “통행금지”.
  text:
    ko: 다음 안전표지가 통행을 금지하는 대상은? (따로 정한 예외는 없다)
    en: No exceptions are posted with this sign. Who does it keep out?
  options:
    - ko: 보행자를 제외한 모든 차마
      en: All vehicles, but not pedestrians
    - ko: 자동차와 원동기장치자전거만
      en: Only motor vehicles and mopeds
    - ko: 보행자와 차마 모두
      en: Both pedestrians and vehicles
      correct: true
    - ko: 차마를 제외한 보행자만
      en: Pedestrians, but not vehicles
  explanation:
    ko: 통행금지표지는 보행자와 차마 등의 통행을 모두 금지합니다. 차의 진입만 금지하는 진입금지표지와 달리 걸어서도 지나갈 수 없습니다.
    en: The road closed sign bars pedestrians as well as vehicles. Unlike the no entry sign, which applies only to vehicles, it does not let you through on foot.

- id: Q0421
  classes: [C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-203.svg
    alt:
      ko: 빨간 테두리의 흰 원 안에 적재함이 달린 차의 옆모습과 빨간 사선이 있다.
      en: A white circle with a red border, showing a side view of a vehicle with an open bed, and a red diagonal bar.
  text:
    ko: 다음 안전표지의 뜻으로 옳은 것은?
    en: What does this sign mean?
  options:
    - ko: 화물자동차의 통행을 금지한다.
      en: Lorries may not use the road.
      correct: true
    - ko: 화물자동차의 주차를 금지한다.
      en: Lorries may not park.
    - ko: 위험물을 실은 차의 통행만 금지한다.
      en: Only vehicles with dangerous loads are banned.
    - ko: 화물을 싣고 내리는 것을 금지한다.
      en: Loading and unloading are not allowed.
  explanation:
    ko: 화물자동차통행금지표지는 짐을 실었는지와 관계없이 화물자동차의 통행을 금지합니다. 필요하면 구간, 기간, 총중량 등을 보조표지로 밝힙니다. 위험물적재차량 통행금지표지는 차 위에 불꽃 모양이 그려져 있습니다.
    en: This sign bans lorries, loaded or not. A plate may add details such as the stretch, the period or a gross weight. The sign for dangerous loads shows a burst of flame above the vehicle.

- id: Q0422
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-205.svg
    alt:
      ko: 빨간 테두리의 흰 원 안에 엔진이 달린 두 바퀴 탈것에 탄 사람과 빨간 사선이 있다.
      en: A white circle with a red border, showing a rider on a two-wheeled machine with an engine, and a red diagonal bar.
  text:
    ko: 다음 안전표지가 통행을 금지하는 차 2가지는?
    en: Which two vehicles does this sign ban?
  options:
    - ko: 배기량 250시시인 이륜자동차
      en: A 250 cc motorcycle
      correct: true
    - ko: 페달로만 움직이는 자전거
      en: A bicycle driven by pedals alone
    - ko: 배기량 50시시인 원동기장치자전거
      en: A 50 cc moped
      correct: true
    - ko: 배기량 1,000시시 미만인 경형 승용자동차
      en: A light car of under 1,000 cc
  explanation:
    ko: 이 표지는 이륜자동차와 원동기장치자전거의 통행을 함께 금지하므로 배기량이 작아도 통행할 수 없습니다. 자전거와 승용자동차의 통행은 각각 다른 표지로 금지합니다.
    en: This sign bans both motorcycles and mopeds, so a small engine is no exception. Bicycles and cars are banned by other signs.

- id: Q0423
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 2]
  picture:
    file: sign-211.svg
    alt:
      ko: 빨간 원 가운데의 흰 가로띠에 ‘진입금지’라고 적혀 있다.
      en: A red circle with a white horizontal bar bearing the Korean word “진입금지”.
  text:
    ko: 다음 안전표지에 대한 설명으로 옳은 것 2가지는? (따로 정한 예외는 없다)
    en: No exceptions are posted with this sign. Which two statements are correct?
  options:
    - ko: 원동기장치자전거를 타고 들어갈 수 없다.
      en: You may not ride a moped past it.
      correct: true
    - ko: 보행자에게는 적용되지 않는다.
      en: It does not apply to pedestrians.
      correct: true
    - ko: 일시정지한 뒤에는 차가 들어갈 수 있다.
      en: Vehicles may enter after a full stop.
    - ko: 마주 오는 차가 없으면 차가 들어갈 수 있다.
      en: Vehicles may enter if nothing is coming.
  explanation:
    ko: 진입금지표지는 차의 진입을 금지하며 원동기장치자전거도 차에 속합니다. 일시정지하였거나 마주 오는 차가 없어도 들어갈 수 없습니다. 보행자까지 막는 것은 통행금지표지입니다.
    en: The no entry sign applies to vehicles, and a moped is a vehicle. Stopping first or finding the road empty makes no difference. It is the road closed sign that also bars pedestrians.

- id: Q0424
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-216.svg
    alt:
      ko: 빨간 테두리의 흰 원 안에 위로 올라갔다가 왼쪽으로 돌아 내려오는 화살표와 빨간 사선이 있다.
      en: A white circle with a red border, showing an arrow that rises, curves left and comes back down, and a red diagonal bar.
  text:
    ko: 다음 안전표지가 금지하는 것은?
    en: What does this sign prohibit?
  options:
    - ko: 좌회전만
      en: Left turns only
    - ko: 유턴과 좌회전
      en: U-turns and left turns
    - ko: 유턴과 후진
      en: U-turns and reversing
    - ko: 유턴만
      en: U-turns only
      correct: true
  explanation:
    ko: 유턴금지표지는 차마의 유턴을 금지합니다. 좌회전이나 후진까지 금지하는 표지는 아닙니다. 좌회전금지표지는 화살표가 왼쪽을 가리킵니다.
    en: This sign bans U-turns. It says nothing about turning left or reversing. On the no left turn sign, the arrow points to the left.

- id: Q0425
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-217.svg
    alt:
      ko: 빨간 테두리의 흰 원 안에 자동차, 그 왼쪽으로 휘어 올라가는 화살표와 빨간 사선이 있다.
      en: A white circle with a red border, showing a car, an arrow curving up along its left side, and a red diagonal bar.
  text:
    ko: 다음 안전표지가 있는 구간에서 해서는 안 되는 행위는?
    en: What must you not do on a stretch with this sign?
  options:
    - ko: 교차로에서 좌회전하는 행위
      en: Turn left at an intersection
    - ko: 승용자동차로 통행하는 행위
      en: Drive a passenger car
    - ko: 느리게 가는 앞차를 앞지르는 행위
      en: Overtake a slow vehicle ahead
      correct: true
    - ko: 도로 가장자리에 잠시 정차하는 행위
      en: Stop briefly at the edge of the road
  explanation:
    ko: 앞지르기금지표지는 그 구간에서 차의 앞지르기를 금지하며, 앞차가 느려도 마찬가지입니다. 그림의 자동차는 앞지르기를 당하는 차를 나타낼 뿐 승용자동차의 통행을 금지하는 뜻이 아닙니다.
    en: This sign bans overtaking, even when the vehicle ahead is slow. The car in the picture is the one being passed; it does not mean that cars are banned.

- id: Q0426
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 32, act 2]
  picture:
    file: sign-218.svg
    alt:
      ko: 빨간 테두리의 파란 원 안에 빨간 X자와 ‘주정차금지’라는 글자가 있다.
      en: A blue circle with a red border, a red X and the Korean word “주정차금지”.
  text:
    ko: 다음 안전표지가 있는 곳에서 차를 세울 수 있는 경우 2가지는? (따로 허용된 시간이나 차종은 없다)
    en: This sign applies at all hours and to all vehicles. In which two cases may you still stop here?
  options:
    - ko: 비상점멸등을 켜고 동승자를 내려 주는 경우
      en: You drop off a passenger with hazard lights on
    - ko: 경찰공무원의 지시에 따르는 경우
      en: A police officer tells you to
      correct: true
    - ko: 위험을 방지하려고 일시정지하는 경우
      en: You halt for a moment to avoid danger
      correct: true
    - ko: 운전석에 앉은 채 3분 동안 통화하는 경우
      en: You stay at the controls for a three-minute call
  explanation:
    ko: 정차·주차금지표지가 있는 곳에서는 5분 이내의 정차도 할 수 없습니다. 법령이나 경찰공무원의 지시에 따르는 경우와 위험방지를 위하여 일시정지하는 경우는 예외입니다. 비상점멸등을 켜도 정차가 허용되지는 않습니다.
    en: The no stopping or parking sign bans even a stop of five minutes or less. The exceptions are obeying the law or a police officer, and halting to avoid danger. Hazard lights do not make a stop lawful.

- id: Q0427
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 2]
  picture:
    file: sign-219.svg
    alt:
      ko: 빨간 테두리의 파란 원 안에 빨간 사선 하나와 ‘주차금지’라는 글자가 있다.
      en: A blue circle with a red border, one red diagonal bar and the Korean word “주차금지”.
  text:
    ko: 다른 규제 없이 다음 안전표지만 있는 곳에서 할 수 있는 행위는?
    en: This sign is the only restriction here. What may you do?
  options:
    - ko: 운전석에 앉아 15분 동안 일행을 기다린다.
      en: Wait at the controls for 15 minutes for a friend.
    - ko: 1분 동안 멈추어 동승자를 내려 준다.
      en: Stop for one minute to drop off a passenger.
      correct: true
    - ko: 시동을 끄고 3분 동안 가게에 다녀온다.
      en: Switch off and go into a shop for three minutes.
    - ko: 비상점멸등을 켜고 20분 동안 짐을 싣는다.
      en: Load goods for 20 minutes with hazard lights on.
  explanation:
    ko: 주차금지표지는 주차만 금지하므로 5분을 넘지 않는 정차는 할 수 있습니다. 계속 세워 두고 사람을 기다리거나 짐을 싣는 것은 주차입니다. 운전자가 차에서 떠나 즉시 운전할 수 없으면 5분 이내라도 주차입니다.
    en: The no parking sign still allows a stop of up to five minutes. Staying longer to wait or load is parking. So is leaving the vehicle so that you cannot drive it at once, however briefly.

- id: Q0428
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-220.svg
    alt:
      ko: 빨간 테두리의 흰 원 안에 ‘5.5t’이라고 적혀 있다.
      en: A white circle with a red border, showing “5.5 t”.
  text:
    ko: 다음 안전표지의 뜻으로 옳은 것은?
    en: What does this sign mean?
  options:
    - ko: 중량이 5.5톤에 못 미치는 차의 통행을 제한한다.
      en: Vehicles weighing under 5.5 tonnes may not pass.
    - ko: 중량이 5.5톤을 초과하는 차의 통행을 제한한다.
      en: Vehicles weighing over 5.5 tonnes may not pass.
      correct: true
    - ko: 중량이 5.5톤을 초과하는 차는 서행해야 한다.
      en: Vehicles weighing over 5.5 tonnes must go slowly.
    - ko: 중량이 5.5톤을 초과하는 차의 주차를 금지한다.
      en: Vehicles weighing over 5.5 tonnes may not park.
  explanation:
    ko: 차중량제한표지는 표시된 중량을 초과하는 차의 통행을 제한합니다. 통행 자체를 막는 표지이므로 서행한다고 해서 지나갈 수 있는 것은 아닙니다.
    en: The weight limit sign keeps out vehicles heavier than the figure shown. It restricts passage itself, so driving slowly does not let a heavier vehicle through.

- id: Q0429
  classes: [C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-221.svg
    alt:
      ko: 빨간 테두리의 흰 원 안에 ‘3.5m’와, 위아래에서 숫자를 향하는 화살표가 있다.
      en: A white circle with a red border, showing “3.5 m” between arrows pointing in from the top and bottom.
  text:
    ko: 다음 안전표지에 따라 통행이 제한되는 차 2가지는?
    en: Which two vehicles does this sign keep out?
  options:
    - ko: 차체 높이가 3.7미터인 빈 화물자동차
      en: An empty lorry 3.7 m high
      correct: true
    - ko: 차체 높이 2.5미터, 화물을 포함한 높이 3.3미터인 차
      en: A lorry 2.5 m high that stands 3.3 m with its load
    - ko: 차체 높이 2미터, 길이 5미터인 승합자동차
      en: A minibus 2 m high and 5 m long
    - ko: 차체 높이 3미터, 화물을 포함한 높이 3.8미터인 차
      en: A lorry 3 m high that stands 3.8 m with its load
      correct: true
  explanation:
    ko: 위아래 화살표는 차높이제한표지로, 높이가 3.5미터를 초과하는 차의 통행을 제한합니다. 높이에는 적재한 화물이 포함되므로 차체가 낮아도 화물까지 3.5미터를 넘으면 통행할 수 없습니다. 길이와는 관계가 없습니다.
    en: Arrows above and below mark a height limit, here 3.5 metres. The height includes the load, so a lower lorry is kept out if its load takes it over the limit. Length does not matter.

- id: Q0430
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-222.svg
    alt:
      ko: 빨간 테두리의 흰 원 안에 ‘2.2m’와, 좌우에서 숫자를 향하는 화살표가 있다.
      en: A white circle with a red border, showing “2.2 m” between arrows pointing in from the left and right.
  text:
    ko: 다음 안전표지의 2.2미터가 뜻하는 것은?
    en: What is the 2.2 metres on this sign?
  options:
    - ko: 화물을 제외한 차체의 최대 폭
      en: The greatest width allowed, not counting the load
    - ko: 화물을 포함한 차의 최대 폭
      en: The greatest width allowed, including the load
      correct: true
    - ko: 화물을 포함한 차의 최대 높이
      en: The greatest height allowed, including the load
    - ko: 옆 차와 두어야 할 최소 간격
      en: The smallest gap to leave beside another vehicle
  explanation:
    ko: 좌우 화살표는 차폭제한표지로, 표시된 폭을 초과하는 차의 통행을 제한합니다. 이때 적재한 화물의 폭도 포함합니다. 높이를 제한하는 표지는 화살표가 위아래에 있습니다.
    en: Arrows at the sides mark a width limit, and the width of any load counts. On the height limit sign the arrows are above and below the figure.

- id: Q0431
  classes: [C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-223.svg
    alt:
      ko: 빨간 테두리의 흰 원 안에 ‘50m’, 양쪽의 자동차 일부와 그 사이의 양방향 화살표가 있다.
      en: A white circle with a red border, showing “50 m” above parts of two cars and a double-headed arrow.
  text:
    ko: 다음 안전표지에 따른 운전 방법으로 옳은 것은?
    en: What must you do where this sign stands?
  options:
    - ko: 앞차와 50미터 이상 거리를 둔다.
      en: Keep at least 50 m from the vehicle ahead.
      correct: true
    - ko: 앞차와의 거리를 50미터 이내로 유지한다.
      en: Keep within 50 m of the vehicle ahead.
    - ko: 50미터 앞에서 마주 오는 차에 양보한다.
      en: Give way to oncoming traffic 50 m ahead.
    - ko: 앞으로 50미터 동안 차로를 바꾸지 않는다.
      en: Stay in your lane for the next 50 m.
  explanation:
    ko: 차간거리확보표지는 표시된 거리 이상으로 차간거리를 확보하라는 뜻이며 자동차전용도로에 설치합니다. 50미터는 최소 간격이고, 최대 간격이나 규제 구간의 길이가 아닙니다.
    en: This sign, used on motor-vehicle-only roads, tells you to keep at least the distance shown from the vehicle ahead. The figure is a minimum gap, not a maximum or the length of a restriction.

- id: Q0432
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, rule 8(1), act 17(3)]
  picture:
    file: sign-224.svg
    alt:
      ko: 빨간 테두리의 흰 원 안에 숫자 ‘50’이 있다.
      en: A white circle with a red border, showing the number 50.
  text:
    ko: 다음 안전표지에 대한 설명으로 옳은 것 2가지는?
    en: Which two statements about this sign are correct?
  options:
    - ko: 최고속도를 시속 50킬로미터로 지정한다.
      en: It sets a maximum speed of 50 km/h.
      correct: true
    - ko: 최저속도를 시속 50킬로미터로 지정한다.
      en: It sets a minimum speed of 50 km/h.
    - ko: 권장 속도를 알리는 주의표지이다.
      en: It is a warning sign giving an advised speed.
    - ko: 원동기장치자전거에도 적용된다.
      en: It applies to mopeds too.
      correct: true
  explanation:
    ko: 최고속도제한표지는 자동차와 원동기장치자전거의 최고속도를 지정하는 규제표지이며, 권고가 아니라 지켜야 할 제한입니다. 최저속도제한표지에는 숫자 아래에 밑줄이 있습니다.
    en: This regulatory sign sets the maximum speed for motor vehicles and mopeds; it is a limit, not advice. The minimum speed sign has a line under the number.

- id: Q0433
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 17(3)]
  picture:
    file: sign-225.svg
    alt:
      ko: 빨간 테두리의 흰 원 안에 숫자 ‘30’과 그 아래 가로줄이 있다.
      en: A white circle with a red border, showing the number 30 with a line under it.
  text:
    ko: 맑은 날 소통이 원활한 도로에서 다음 안전표지가 정한 속도를 위반한 것은?
    en: The weather is fine and the road is clear. Which of these disobeys this sign?
  options:
    - ko: 시속 20킬로미터로 계속 주행한다.
      en: Driving steadily at 20 km/h
      correct: true
    - ko: 시속 40킬로미터로 계속 주행한다.
      en: Driving steadily at 40 km/h
    - ko: 시속 50킬로미터로 계속 주행한다.
      en: Driving steadily at 50 km/h
    - ko: 시속 60킬로미터로 계속 주행한다.
      en: Driving steadily at 60 km/h
  explanation:
    ko: 숫자 아래에 밑줄이 있으면 최저속도제한표지입니다. 교통이 밀리는 등 부득이한 사유가 없으면 시속 30킬로미터보다 느리게 운전해서는 안 됩니다. 밑줄이 없는 표지가 최고속도를 정합니다.
    en: A line under the number makes it a minimum speed. You must not go slower than 30 km/h unless congestion or another unavoidable cause forces you to. Without the line, the sign would set a maximum.

- id: Q0434
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 31(1), act 2]
  picture:
    file: sign-226.svg
    alt:
      ko: 빨간 테두리의 흰 역삼각형에 ‘천천히’와 ‘SLOW’가 적혀 있다.
      en: A white downward triangle with a red border and the words “천천히” and “SLOW”.
  text:
    ko: 다음 안전표지가 요구하는 속도는?
    en: What speed does this sign require?
  options:
    - ko: 그 도로 최고속도의 절반인 속도
      en: Half the speed limit for the road
    - ko: 최고속도에서 100분의 20을 줄인 속도
      en: 20% below the speed limit for the road
    - ko: 시속 30킬로미터를 넘지 않는 모든 속도
      en: Any speed that does not exceed 30 km/h
    - ko: 차를 즉시 정지시킬 수 있는 느린 속도
      en: A speed at which you can stop at once
      correct: true
  explanation:
    ko: 서행표지가 있는 곳에서는 서행해야 합니다. 서행은 차를 즉시 정지시킬 수 있는 정도의 느린 속도로 진행하는 것이며, 시속 30킬로미터처럼 정해진 숫자가 있는 것은 아닙니다.
    en: This sign marks a place where you must drive slowly. The law defines that as slowly enough to stop at once, not as a fixed figure such as 30 km/h.

- id: Q0435
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 31(2), act 2]
  picture:
    file: sign-227.svg
    alt:
      ko: 빨간 팔각형에 ‘정지’와 ‘STOP’이 적혀 있다.
      en: A red octagon with the words “정지” and “STOP”.
  text:
    ko: 신호기가 없는 교차로에 다음 안전표지가 있다. 다른 차나 보행자가 보이지 않을 때의 운전 방법은?
    en: This sign stands at an intersection without signals, and you see no other traffic or pedestrians. What must you do?
  options:
    - ko: 즉시 멈출 수 있는 속도로 줄여 그대로 통과한다.
      en: Roll through slowly enough to stop at once.
    - ko: 경음기를 울려 알린 뒤 서행하며 통과한다.
      en: Sound the horn, then drive slowly through.
    - ko: 바퀴를 완전히 멈춘 뒤 안전을 확인하고 간다.
      en: Stop the wheels completely, check, then go.
      correct: true
    - ko: 좌우를 살피면서 속도를 유지하여 통과한다.
      en: Look both ways and keep to your speed.
  explanation:
    ko: 일시정지표지가 있는 곳에서는 다른 차나 보행자가 없어도 일시정지해야 합니다. 일시정지는 바퀴를 일시적으로 완전히 정지시키는 것이므로 아무리 느려도 굴러가면 위반입니다.
    en: At a stop sign you must come to a full stop even when nobody else is there. That means the wheels stop completely, so rolling through is an offence however slowly you do it.

- id: Q0436
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 25(6), rule 8(1)]
  picture:
    file: sign-228.svg
    alt:
      ko: 빨간 테두리의 흰 역삼각형에 ‘양보’와 ‘YIELD’가 적혀 있다.
      en: A white downward triangle with a red border and the words “양보” and “YIELD”.
  text:
    ko: 교통정리가 없는 교차로 앞의 다음 안전표지에 대한 설명으로 옳은 것 2가지는?
    en: This sign faces you at an uncontrolled intersection. Which two statements are correct?
  options:
    - ko: 위험을 미리 알리기만 하는 주의표지이다.
      en: It is a warning sign that only points out a hazard.
    - ko: 지켜야 할 의무가 있는 규제표지이다.
      en: It is a regulatory sign that you must obey.
      correct: true
    - ko: 교차하는 도로의 차가 내 차에 양보해야 한다.
      en: Traffic on the crossing road must give way to you.
    - ko: 다른 차의 진행을 방해하지 않아야 한다.
      en: You must not get in the way of other vehicles.
      correct: true
  explanation:
    ko: 양보표지는 삼각형이지만 주의표지가 아니라 규제표지입니다. 이 표지를 마주한 운전자가 다른 차의 진행을 방해하지 않도록 양보해야 합니다.
    en: Although it is a triangle, the give way sign is a regulatory sign, not a warning. The driver facing it is the one who must give way and keep out of the path of other vehicles.

- id: Q0437
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 63]
  picture:
    file: sign-301.svg
    alt:
      ko: 파란 원 안에 흰 자동차의 앞모습과 ‘전용’이라는 글자가 있다.
      en: A blue circle showing the front of a white car and the Korean word “전용”.
  text:
    ko: 다음 안전표지가 있는 도로를 통행할 수 없는 차 2가지는? (긴급자동차는 제외)
    en: Which two vehicles may not use a road with this sign? None is an emergency vehicle.
  options:
    - ko: 배기량 600시시인 이륜자동차
      en: A 600 cc motorcycle
      correct: true
    - ko: 원동기장치자전거
      en: A moped
      correct: true
    - ko: 적재중량 1톤인 화물자동차
      en: A one-tonne lorry
    - ko: 15인승 승합자동차
      en: A 15-seat minibus
  explanation:
    ko: 자동차전용도로표지입니다. 그림은 승용자동차이지만 승합자동차와 화물자동차도 통행할 수 있습니다. 원동기장치자전거는 통행할 수 없고, 이륜자동차는 배기량과 관계없이 긴급자동차만 통행할 수 있습니다.
    en: This sign marks a motor-vehicle-only road. It shows a car, but buses and lorries may use the road too. Mopeds may not, and nor may motorcycles of any size unless they are emergency vehicles.

- id: Q0438
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, bicycle-act 3, act 13(6)]
  picture:
    file: sign-303.svg
    alt:
      ko: 파란 원 안에 손을 잡은 어른과 아이, 그 아래 자전거가 있다.
      en: A blue circle showing an adult and a child holding hands, with a bicycle below them.
  text:
    ko: 다음 안전표지의 뜻으로 옳은 것은?
    en: What does this sign mean?
  options:
    - ko: 자전거와 보행자의 통행이 금지된 도로이다.
      en: Cyclists and pedestrians may not use this path.
    - ko: 자전거에서 내려 끌고 가야 하는 도로이다.
      en: Cyclists must get off and push on this path.
    - ko: 자전거와 보행자가 함께 쓰는 도로이다.
      en: Cyclists and pedestrians share this path.
      correct: true
    - ko: 어린이만 자전거를 탈 수 있는 도로이다.
      en: Only children may cycle on this path.
  explanation:
    ko: 자전거·보행자 겸용도로표지로, 자전거등과 보행자가 함께 통행하는 도로임을 나타냅니다. 자전거에서 내릴 필요는 없습니다. 자동차나 일반 원동기장치자전거는 따로 허용된 곳이 아니면 통행할 수 없습니다.
    en: This sign marks a path shared by cyclists and pedestrians, so cyclists need not dismount. Motor vehicles and ordinary mopeds must stay off it unless a sign allows them.

- id: Q0439
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, rule 8(1), act 25-2(1)]
  picture:
    file: sign-304.svg
    alt:
      ko: 파란 원 안에 원을 이루며 이어지는 흰 화살표 세 개가 있다.
      en: A blue circle showing three white arrows following one another in a ring.
  text:
    ko: 다음 안전표지에 대한 설명으로 옳은 것 2가지는?
    en: Which two statements about this sign are correct?
  options:
    - ko: 유턴할 지점을 정하는 지시표지이다.
      en: It is an instruction sign for a U-turn point.
    - ko: 좌회전하려면 시계 방향으로 돌 수 있다.
      en: You may go round clockwise to turn left.
    - ko: 회전교차로의 통행 방향을 정하는 지시표지이다.
      en: It is an instruction sign for a roundabout.
      correct: true
    - ko: 반시계 방향으로 돌아야 한다.
      en: You must go round anticlockwise.
      correct: true
  explanation:
    ko: 회전교차로표지는 화살표 방향으로 회전하여 진행하라는 지시표지입니다. 어느 출구로 나가든 반시계 방향으로 돌아야 하며, 왼쪽 출구로 갈 때에도 거꾸로 돌 수 없습니다.
    en: The roundabout sign instructs you to circle in the direction of the arrows. That is anticlockwise whichever exit you want, including one on the left.

- id: Q0440
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-309-2.svg
    alt:
      ko: 파란 원 안에 한 줄기에서 갈라져 왼쪽과 아래쪽을 가리키는 흰 화살표가 있다.
      en: A blue circle showing a white arrow that branches, one head pointing left and the other curving back down.
  text:
    ko: 다음 안전표지가 지시하는 진행 방향 2가지는?
    en: Which two movements does this sign direct?
  options:
    - ko: 직진
      en: Going straight on
    - ko: 좌회전
      en: Turning left
      correct: true
    - ko: 유턴
      en: Making a U-turn
      correct: true
    - ko: 왼쪽 차로로 진로 변경
      en: Changing to the left lane
  explanation:
    ko: 좌회전 및 유턴표지는 차가 좌회전하거나 유턴할 것을 지시합니다. 위를 향한 화살촉이 없으므로 직진은 포함되지 않으며, 차로 변경을 뜻하는 표지도 아닙니다.
    en: This sign directs vehicles to turn left or make a U-turn. No arrowhead points up, so going straight on is not included, and the sign is not about changing lanes.

- id: Q0441
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-313.svg
    alt:
      ko: 파란 원 안에 오른쪽 아래를 가리키는 곧은 흰 화살표가 있다.
      en: A blue circle showing a straight white arrow pointing to the lower right.
  text:
    ko: 다음 안전표지에 따른 운전 방법으로 옳은 것은?
    en: What does this sign tell you to do?
  options:
    - ko: 표지의 오른쪽 면으로 통행한다.
      en: Pass on the right-hand side.
      correct: true
    - ko: 다음 교차로에서 우회전한다.
      en: Turn right at the next intersection.
    - ko: 오른쪽 가장자리에 정차한다.
      en: Pull in and stop on the right.
    - ko: 내리막이므로 속도를 줄인다.
      en: Slow down for a downhill slope.
  explanation:
    ko: 우측면통행표지는 차가 우측면으로 통행할 것을 지시합니다. 우회전표지는 화살표가 위로 올라가다 오른쪽으로 꺾이고, 내리막은 노란 삼각형의 주의표지로 알립니다.
    en: This sign tells vehicles to pass on the right. The turn right sign has an arrow that rises and bends to the right, and a downhill slope is shown on a yellow warning triangle.

- id: Q0442
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-316.svg
    alt:
      ko: 파란 원 안에 위로 올라가 오른쪽으로 고리를 그린 뒤 왼쪽을 가리키는 흰 화살표가 있다.
      en: A blue circle showing a white arrow that rises, loops round to the right and ends pointing left.
  text:
    ko: 다음 안전표지가 있는 교차로에서 왼쪽 도로로 가는 방법은?
    en: This sign stands at an intersection. How do you reach the road on the left?
  options:
    - ko: 마주 오는 차가 없을 때 교차로에서 바로 좌회전한다.
      en: Turn left at the intersection when nothing is coming.
    - ko: 교차로를 지난 뒤 유턴하여 돌아와 우회전한다.
      en: Go past the intersection, make a U-turn and turn right.
    - ko: 교차로 중앙의 교통섬을 시계 방향으로 돈다.
      en: Circle the island in the intersection clockwise.
    - ko: 교차로를 지난 뒤 우회전을 거듭하여 돌아간다.
      en: Go past the intersection and loop round to the right.
      correct: true
  explanation:
    ko: 우회로표지는 좌회전이 금지된 곳에서 우회도로로 통행할 것을 지시합니다. 화살표대로 직진한 뒤 오른쪽으로 돌아 교차 도로에 들어섭니다. 마주 오는 차가 없어도 바로 좌회전할 수 없습니다.
    en: 'The detour sign is used where left turns are banned. Follow the arrow: go straight on, then loop round to the right to join the crossing road. You may not turn left directly even when the road is clear.'

- id: Q0443
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 28]
  picture:
    file: sign-321.svg
    alt:
      ko: 파란 오각형에 손을 잡은 어른과 아이, ‘보행자전용도로’라는 글자가 있다.
      en: A blue five-sided sign with an adult and a child holding hands, and the Korean words “보행자전용도로”.
  text:
    ko: 다음 안전표지가 있는 도로에 대한 설명으로 옳은 것 2가지는?
    en: Which two statements about a road with this sign are correct?
  options:
    - ko: 경찰이 따로 허용하지 않은 차마는 통행할 수 없다.
      en: Vehicles may not use it unless the police allow them.
      correct: true
    - ko: 배달 중인 원동기장치자전거는 허용받지 않아도 통행할 수 있다.
      en: A moped on a delivery may use it without permission.
    - ko: 통행이 허용된 차마는 걸음 속도로 가거나 일시정지한다.
      en: A permitted vehicle must go at walking pace or stop.
      correct: true
    - ko: 통행이 허용된 차마는 시속 20킬로미터로 달릴 수 있다.
      en: A permitted vehicle may travel along it at 20 km/h.
  explanation:
    ko: 보행자전용도로는 시·도경찰청장이나 경찰서장이 특별히 허용한 경우가 아니면 차마가 통행할 수 없으며 배달도 예외가 아닙니다. 허용된 차마도 보행자를 방해하지 않도록 보행자의 걸음 속도로 운행하거나 일시정지해야 합니다.
    en: This sign marks a pedestrian-only road, closed to vehicles unless the police specially allow them; deliveries are no exception. Even a permitted vehicle must move at walking pace or stop so as not to hinder pedestrians.

- id: Q0444
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-324.svg
    alt:
      ko: 파란 오각형에 손을 잡고 걷는 두 사람과 ‘어린이보호’라는 글자가 있다.
      en: A blue five-sided sign with two figures walking hand in hand, and the Korean words “어린이보호”.
  text:
    ko: 다음 안전표지가 설치되는 곳으로 옳은 것은?
    en: Where is this sign put up?
  options:
    - ko: 어린이 보호구역이 시작되는 지점
      en: At the start of a school zone
      correct: true
    - ko: 보행자전용도로가 시작되는 지점
      en: At the start of a pedestrian-only road
    - ko: 어린이 보호구역이 시작되기 200미터 전 지점
      en: 200 m before the start of a school zone
    - ko: 어린이통학버스만 다닐 수 있는 도로의 입구
      en: At the entrance to a school-bus-only road
  explanation:
    ko: 파란 오각형의 어린이보호표지는 어린이 보호구역 안에서 어린이와 영유아를 보호하라는 지시표지로, 구역이 시작되는 지점과 구역 안 도로 양측에 설치합니다. 구역 전 200미터 이내에서 미리 알리는 것은 노란 삼각형의 주의표지입니다.
    en: This blue sign instructs you to protect children inside a school zone, and stands at the start of the zone and on both sides of its roads. The advance warning, up to 200 metres before the zone, is a yellow triangle.

- id: Q0445
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 13(4)]
  picture:
    file: sign-326.svg
    alt:
      ko: 네모난 표지의 파란 윗부분에 오른쪽을 가리키는 화살표, 흰 아랫부분에 ‘일방통행’이라는 글자가 있다.
      en: A square sign with a white arrow pointing right on blue, above the Korean word “일방통행” on white.
  text:
    ko: T자형 교차로 정면에 다음 안전표지가 있다. 앞을 가로지르는 도로에 대한 설명으로 옳은 것 2가지는?
    en: This sign faces you at a T-junction. Which two statements about the road running across in front of you are correct?
  options:
    - ko: 우회전하여 들어갈 수 있다.
      en: You may turn right into it.
      correct: true
    - ko: 들어간 뒤에는 도로의 좌측 부분으로도 통행할 수 있다.
      en: Once on it, you may also use its left-hand part.
      correct: true
    - ko: 오는 차가 없으면 좌회전하여 들어갈 수 있다.
      en: You may turn left into it if nothing is coming.
    - ko: 원동기장치자전거는 양쪽 방향으로 통행할 수 있다.
      en: Mopeds may travel along it in either direction.
  explanation:
    ko: 오른쪽 방향으로만 진행할 수 있는 일방통행표지입니다. 좌회전하면 역주행이 되며 원동기장치자전거도 예외가 아닙니다. 일방통행 도로에서는 도로의 중앙이나 좌측 부분으로도 통행할 수 있습니다.
    en: This sign marks a one-way road running to the right. Turning left would take you the wrong way, and mopeds are no exception. On a one-way road you may use the middle or the left-hand part as well.

- id: Q0446
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, rule annex 2]
  picture:
    file: sign-329.svg
    alt:
      ko: 파란 직사각형에 왼쪽으로 꺾인 흰 화살표와 ‘비보호’라는 글자가 있다.
      en: A blue rectangle with a white arrow bending left and the Korean word “비보호”.
  text:
    ko: 다음 안전표지의 뜻으로 옳은 것은?
    en: What does this sign mean?
  options:
    - ko: 적색 등화에서 마주 오는 차를 방해하지 않으면 좌회전할 수 있다.
      en: You may turn left on red if you do not hinder oncoming traffic.
    - ko: 녹색 등화에서 마주 오는 직진 차보다 먼저 좌회전할 수 있다.
      en: You may turn left on green with priority over oncoming traffic.
    - ko: 녹색 등화에서 마주 오는 차를 방해하지 않으면 좌회전할 수 있다.
      en: You may turn left on green if you do not hinder oncoming traffic.
      correct: true
    - ko: 녹색 화살표 등화가 켜질 때에만 좌회전할 수 있다.
      en: You may turn left only on a green arrow signal.
  explanation:
    ko: 비보호좌회전표지가 있으면 녹색 등화에서 반대 방면의 차에 방해가 되지 않도록 조심하여 좌회전할 수 있습니다. 적색 등화에서는 마주 오는 차가 없어도 좌회전할 수 없습니다.
    en: The unprotected left turn sign lets you turn left with care on a green light, without hindering oncoming vehicles. It never allows a left turn on red, even when the road is empty.

- id: Q0447
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 15(3)]
  picture:
    file: sign-330.svg
    alt:
      ko: 파란 사각형의 흰 세로띠 두 개 사이에 버스, ‘전용’이라는 글자와 아래를 향한 화살표가 있다.
      en: A blue square with a bus, the Korean word “전용” and a downward arrow between two white upright bars.
  text:
    ko: 다음 안전표지의 뜻으로 옳은 것은?
    en: What does this sign mean?
  options:
    - ko: 버스가 승객을 태우고 내리는 정류장이다.
      en: This is a stop where buses pick up and set down.
    - ko: 버스전용차로 통행차만 다닐 수 있는 차로이다.
      en: The lane is reserved for vehicles allowed in a bus lane.
      correct: true
    - ko: 도로의 모든 차로를 버스만 다닐 수 있다.
      en: Every lane of the road is reserved for buses.
    - ko: 3명 이상 탄 차를 위한 다인승 전용차로이다.
      en: The lane is for cars carrying three or more people.
  explanation:
    ko: 버스전용차로표지는 지정된 차로를 버스전용차로 통행차만 통행할 수 있음을 알립니다. 도로 전체를 막는 것은 아니며, 운영 구간과 시간 등은 보조표지로 밝힙니다. 다인승차량 전용차로표지에는 버스 그림 대신 ‘다인승’이라는 글자가 있습니다.
    en: This sign reserves a lane, not the whole road, for vehicles entitled to use a bus lane. A plate gives the stretch, days and hours. The sign for a high-occupancy lane has a word in place of the bus.

- id: Q0448
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-332.svg
    alt:
      ko: 파란 사각형에 위를 향한 큰 흰 화살표와 아래를 향한 작은 빨간 화살표가 있다.
      en: A blue square with a large white arrow pointing up and a small red arrow pointing down.
  text:
    ko: 다음 안전표지에 대한 설명으로 옳은 것 2가지는?
    en: Which two statements about this sign are correct?
  options:
    - ko: 빨간 화살표 방향으로 가는 차가 먼저 통행한다.
      en: Traffic in the direction of the red arrow goes first.
    - ko: 흰 화살표 방향으로 가는 차가 먼저 통행한다.
      en: Traffic in the direction of the white arrow goes first.
      correct: true
    - ko: 마주 오는 차가 들어올 수 없는 일방통행 구간에 설치한다.
      en: It is used on one-way roads that oncoming traffic cannot enter.
    - ko: 폭이 좁아 한 대씩 교대로 통행하는 구간에 설치한다.
      en: It is used where a narrow road takes one vehicle at a time.
      correct: true
  explanation:
    ko: 통행우선표지는 도로 폭이 좁아 차가 한 대씩 교대로 통행하는 구간에서 흰 화살표 방향의 차가 우선함을 나타냅니다. 빨간 화살표는 양보해야 하는 방향이며, 그쪽의 통행을 금지한다는 뜻이 아닙니다.
    en: The priority sign is used on narrow stretches where vehicles take turns, and traffic in the direction of the white arrow goes first. The red arrow shows the direction that waits, not one that is banned.

- id: Q0449
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-333.svg
    alt:
      ko: 파란 원 안에 자전거를 탄 두 사람의 앞모습이 있다.
      en: A blue circle showing a front view of two people on bicycles.
  text:
    ko: 다음 안전표지의 뜻으로 옳은 것은?
    en: What does this sign mean?
  options:
    - ko: 자전거가 양쪽 방향으로 통행할 수 있다.
      en: Bicycles may travel in both directions.
    - ko: 자전거 한 대에 두 사람이 탈 수 있다.
      en: Two people may ride on one bicycle.
    - ko: 자전거 2대 이상이 나란히 통행할 수 있다.
      en: Bicycles may be ridden side by side.
      correct: true
    - ko: 자전거가 나란히 통행하는 것을 금지한다.
      en: Bicycles must be ridden in single file.
  explanation:
    ko: 자전거 나란히 통행 허용표지는 폭이 충분한 자전거도로에서 2대 이상의 자전거등이 나란히 통행하는 것을 허용합니다. 통행 방향이나 승차 인원을 정하는 표지는 아닙니다.
    en: This sign allows two or more bicycles to travel abreast on a cycle path that is wide enough. It says nothing about direction of travel or carrying a passenger.

- id: Q0450
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, rule 19(1)]
  picture:
    file: sign-334.svg
    alt:
      ko: 파란 사각형에 높고 낮은 건물의 윤곽과 ‘도시부’라는 글자가 있다.
      en: A blue square with a skyline of buildings and the Korean word “도시부”.
  text:
    ko: 다음 안전표지가 알리는 것은?
    en: What does this sign tell you?
  options:
    - ko: 도심으로 이어지는 자동차전용도로이다.
      en: It is a motor-vehicle-only road to the city centre.
    - ko: 주거·상업·공업지역 안의 도로이다.
      en: The road is in a residential, commercial or industrial area.
      correct: true
    - ko: 혼잡통행료를 내야 하는 도심 구간이다.
      en: The road is in a congestion charge zone.
    - ko: 고층 건물 사이로 강풍이 부는 구간이다.
      en: Strong winds blow between the tall buildings here.
  explanation:
    ko: 도시부표지는 주거지역·상업지역·공업지역 안의 도로임을 알리며 통행료와는 관계가 없습니다. 이 지역 일반도로의 속도는 따로 지정된 곳이 아니면 시속 50킬로미터 이내입니다.
    en: The urban area sign marks roads in residential, commercial and industrial areas, and has nothing to do with charges. Ordinary roads there are limited to 50 km/h unless another limit is set.

- id: Q0451
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 18(1)]
  picture:
    file: sign-407.svg
    alt:
      ko: 위로 올라갔다 돌아 내려오는 흰 화살표가 있는 파란 원과, 그 아래 ‘적신호시’라고 적힌 흰 판이 있다.
      en: A blue circle with a white arrow that rises and curves back down, above a white plate reading “적신호시” (on a red signal).
  text:
    ko: '다음 안전표지가 있는 곳에서 유턴할 수 있는 때는? (보조표지: 적신호시)'
    en: The plate under this sign reads “on a red signal”. When may you make a U-turn?
  options:
    - ko: 전방 차량 신호가 녹색이고 마주 오는 차가 없을 때
      en: When your traffic light is green and nothing is coming
    - ko: 전방 차량 신호가 적색이고 다른 통행에 방해가 없을 때
      en: When your traffic light is red and you would hinder nobody
      correct: true
    - ko: 차량 신호와 관계없이 횡단보도의 보행 신호가 적색일 때
      en: When the pedestrian light is red, whatever your light shows
    - ko: 전방 차량 신호가 적색이면 다른 차의 통행을 막더라도
      en: When your traffic light is red, even if others have to brake
  explanation:
    ko: 신호등화상태 보조표지는 위의 지시표지를 따라야 하는 신호를 정하므로, 여기서는 차량 신호가 적색일 때 유턴합니다. 그때에도 보행자나 다른 차마의 정상적인 통행을 방해할 우려가 있으면 유턴해서는 안 됩니다.
    en: The plate names the signal on which the sign above applies, so here you make a U-turn while your traffic light is red. Even then, you must not turn if you might hinder pedestrians or other vehicles.

- id: Q0452
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, rule 8(1)]
  picture:
    file: sign-409.svg
    alt:
      ko: 검은 테두리의 흰 사각형에 ‘안전속도’와 숫자 ‘30’이 적혀 있다.
      en: A white square with a black border, the Korean word “안전속도” (safe speed) and the number 30.
  text:
    ko: 다음 안전표지에 대한 설명으로 옳은 것은?
    en: Which statement about this sign is correct?
  options:
    - ko: 단독으로 설치하여 최고속도를 정하는 규제표지이다.
      en: It is a regulatory sign that sets the maximum speed.
    - ko: 규제표지에 붙여 최저속도를 알리는 보조표지이다.
      en: It is a plate giving a minimum speed under a regulatory sign.
    - ko: 어린이 보호구역의 시작을 알리는 지시표지이다.
      en: It is an instruction sign for the start of a school zone.
    - ko: 주의표지에 붙여 안전한 속도를 알리는 보조표지이다.
      en: It is a plate giving a safe speed under a warning sign.
      correct: true
  explanation:
    ko: 안전속도표지는 주의표지에 붙여 그 뜻을 보충하는 보조표지입니다. 최고속도나 최저속도를 지정하는 규제표지는 빨간 테두리의 원 모양입니다.
    en: The safe speed plate is a supplementary sign, fixed to a warning sign to add to its message. The regulatory signs that set maximum and minimum speeds are circles with a red border.

- id: Q0453
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: sign-424.svg
    alt:
      ko: 흰 직사각형에 ‘3.5m’와, 좌우에서 안쪽을 향하는 삼각형이 있다.
      en: A white rectangle with “3.5 m” between two triangles pointing in from the sides.
  text:
    ko: 다음 보조표지의 3.5미터가 나타내는 것은?
    en: What does the 3.5 metres on this plate refer to?
  options:
    - ko: 도로의 폭
      en: The width of the road
      correct: true
    - ko: 구조물의 높이
      en: The height of a structure
    - ko: 앞차와의 거리
      en: The gap to the vehicle ahead
    - ko: 규제 구간의 길이
      en: The length of a restriction
  explanation:
    ko: 숫자 양옆에 삼각형이 있는 보조표지는 노폭표지로, 본 표지의 뜻 가운데 도로의 폭을 보충합니다. 거리를 나타내는 보조표지에는 이 삼각형이 없습니다.
    en: A plate with a triangle on each side of the figure gives the width of the road, adding to the sign above it. Plates that give a distance have no triangles.

- id: Q0454
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, rule 19(1)]
  picture:
    file: sign-427.svg
    alt:
      ko: 흰 사각형에 흐린 빨간 원과 숫자 ‘50’, 그 위를 지나는 검은 사선 네 줄, ‘해제’라는 글자가 있다.
      en: A white square with a faded red ring and the number 50, crossed by four black diagonal lines, above the Korean word “해제”.
  text:
    ko: 다음 안전표지를 지난 뒤의 속도에 대한 설명으로 옳은 것은?
    en: What speed rule applies once you pass this sign?
  options:
    - ko: 시속 50킬로미터 지정이 끝나고 최고속도의 제한이 없어진다.
      en: The posted 50 km/h limit ends, and there is no speed limit at all.
    - ko: 이 지점부터 최고속도가 시속 50킬로미터로 새로 지정된다.
      en: A posted maximum speed of 50 km/h begins at this point.
    - ko: 시속 50킬로미터 지정이 끝나고 그 도로의 법정속도 등을 따른다.
      en: The posted 50 km/h limit ends, and the road's usual limit applies.
      correct: true
    - ko: 이 지점부터 시속 50킬로미터보다 느리게 운전해서는 안 된다.
      en: A posted minimum speed of 50 km/h begins at this point.
  explanation:
    ko: 해제표지는 사선 뒤에 흐리게 그려진 규제나 지시가 끝남을 나타냅니다. 표지로 지정한 제한이 끝날 뿐이므로 도로 종류에 따른 법정속도나 다른 속도 지정은 계속 지켜야 합니다.
    en: This sign ends the restriction or instruction shown faintly behind the diagonal lines. Only that posted limit ends, so the statutory limit for the road, or any other posted limit, still applies.

- id: Q0455
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: marking-501.svg
    alt:
      ko: 도로 가운데에 노란 실선과 점선이 나란히 있다. 점선 쪽의 A는 위로, 실선 쪽의 B는 아래로 향한다.
      en: A solid and a broken yellow line run down the middle of a road. Car A heads up on the broken side and car B heads down on the solid side.
  text:
    ko: 다음 노면표시에 대한 설명으로 옳은 것 2가지는?
    en: Which two statements about this road marking are correct?
  options:
    - ko: B는 반대 방향 교통에 주의하며 넘었다가 돌아올 수 있다.
      en: B may cross and return, watching for oncoming traffic.
    - ko: A는 선을 넘은 뒤 반대편 차로로 계속 주행할 수 있다.
      en: A may cross and keep driving in the opposite lane.
    - ko: A는 반대 방향 교통에 주의하며 넘었다가 돌아올 수 있다.
      en: A may cross and return, watching for oncoming traffic.
      correct: true
    - ko: B는 앞지르기를 하려고 이 선을 넘을 수 없다.
      en: B may not cross the lines to overtake.
      correct: true
  explanation:
    ko: 황색 실선과 점선이 나란한 중앙선에서는 자기 쪽에 있는 선을 따릅니다. 점선 쪽에서는 반대 방향 교통에 주의하며 넘어갔다가 다시 돌아올 수 있고, 실선 쪽에서는 넘어갈 수 없습니다.
    en: With a solid and a broken yellow centre line, obey the line nearer to you. From the broken side you may cross with care, but you must come back. From the solid side you may not cross.

- id: Q0456
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: marking-502.svg
    alt:
      ko: 노란 두 줄의 중앙선 일부가 짧고 굵은 흰 점선으로 바뀌어 있다.
      en: Part of a double yellow centre line is replaced by a row of short, thick white blocks.
  text:
    ko: 중앙선 사이에 그려진 굵은 흰색 점선의 뜻은?
    en: What do the thick white blocks in the centre line mark?
  options:
    - ko: 허용 표지에 따라 유턴하는 구역
      en: Where to make a U-turn that a sign allows
      correct: true
    - ko: 반대 차로로 앞지르기를 하는 구역
      en: Where to overtake using the opposite lane
    - ko: 보행자가 도로를 건너는 구역
      en: Where pedestrians are to cross the road
    - ko: 시간에 따라 진행 방향이 바뀌는 구역
      en: Where the direction of a lane changes by time
  explanation:
    ko: 유턴구역선표시는 유턴을 허용하는 안전표지가 있는 곳에서 차마가 유턴하는 구역을 나타내며, 편도 3차로 이상의 도로에 설치합니다. 점선이라고 해서 앞지르기를 위해 넘어도 되는 것은 아닙니다.
    en: These blocks mark where to turn at a place with a sign allowing U-turns, on roads with three or more lanes each way. Although the line is broken, it is not there for overtaking.

- id: Q0457
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 15(3)]
  picture:
    file: marking-504.svg
    alt:
      ko: ‘버스전용’이라고 적힌 맨 오른쪽 차로와 옆 차로 사이에 파란 점선이 한 줄 있다.
      en: A single broken blue line separates the far right lane, painted with the Korean words “버스전용” (buses only), from the next lane.
  text:
    ko: 전용차로 통행차가 아닌 차가 다음 청색 점선을 넘을 수 있는 경우 2가지는?
    en: Your vehicle is not entitled to use the bus lane. In which two cases may you cross this broken blue line?
  options:
    - ko: 오른쪽의 다른 도로로 나가려는 경우
      en: To leave by a side road on the right
      correct: true
    - ko: 운영 시간에 느린 앞차를 앞지르려는 경우
      en: To overtake a slow vehicle during its hours
    - ko: 전용차로제가 시행되지 않는 시간인 경우
      en: When the bus lane is not in operation
      correct: true
    - ko: 운영 시간에 버스가 없어 정체를 피하려는 경우
      en: To avoid a queue during its hours if it is empty
  explanation:
    ko: 전용차로를 통행할 수 없는 차도 다른 도로 등으로 나가거나 들어올 때에는 청색 점선을 넘을 수 있습니다. 전용차로제가 시행되지 않는 시간에는 이 선을 일반 차선으로 봅니다. 운영 시간에 앞지르기나 정체 회피를 위해 들어갈 수는 없습니다.
    en: Other vehicles may cross a broken blue line to leave for, or join from, another road. Outside the lane's hours it counts as an ordinary lane line. During its hours you may not enter it to overtake or avoid a queue.

- id: Q0458
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: marking-507.svg
    alt:
      ko: 같은 방향으로 가는 A와 B 사이에 흰 점선과 실선이 나란히 있다. 점선은 A 쪽, 실선은 B 쪽이다.
      en: Cars A and B travel the same way with a broken and a solid white line between them. The broken line is on A's side.
  text:
    ko: 다음 노면표시를 넘어 진로를 변경할 수 있는 차는?
    en: Which car may change lanes across these lines?
  options:
    - ko: B만 할 수 있다.
      en: Only B
    - ko: A와 B 모두 할 수 있다.
      en: Both A and B
    - ko: A와 B 모두 할 수 없다.
      en: Neither A nor B
    - ko: A만 할 수 있다.
      en: Only A
      correct: true
  explanation:
    ko: 점선과 실선이 나란한 진로변경제한선에서는 점선 쪽의 차만 진로를 변경할 수 있습니다. 실선 쪽의 차는 건너편에 점선이 있어도 넘을 수 없습니다. 주로 도로가 갈라지거나 합류하는 구간에 설치합니다.
    en: Where a broken and a solid white line run together, only the vehicle on the broken side may change lanes. The one on the solid side may not, despite the broken line beyond. The marking is used where roads divide or merge.

- id: Q0459
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: marking-512.svg
    alt:
      ko: 차로에 앞을 가리키는 흰 화살표가 있고, 화살표 줄기에 X자가 있다.
      en: A white arrow in a lane points ahead, with an X across its shaft.
  text:
    ko: 다음 노면표시의 뜻으로 옳은 것은?
    en: What does this road marking mean?
  options:
    - ko: 직진을 해서는 안 된다.
      en: You must not go straight on.
      correct: true
    - ko: 차로를 변경해서는 안 된다.
      en: You must not change lanes.
    - ko: 앞에 철길건널목이 있다.
      en: There is a level crossing ahead.
    - ko: 앞에 십자형 교차로가 있다.
      en: There is a crossroads ahead.
  explanation:
    ko: 화살표에 X자가 함께 있으면 그 방향으로 진행하는 것을 금지하므로 이 표시는 직진금지표시입니다. X자는 교차로나 건널목의 모양이 아니며, 차로 변경은 흰색 실선으로 제한합니다.
    en: An X on an arrow bans travel in that direction, so this marking means no going straight on. The X is not a picture of a crossing, and lane changes are restricted by solid white lines.

- id: Q0460
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 2]
  picture:
    file: marking-515.svg
    alt:
      ko: 보도 옆 도로 가장자리에 노란 점선이 한 줄 있다.
      en: A single broken yellow line runs along the edge of the road beside the pavement.
  text:
    ko: 도로 가장자리에 있는 다음 황색 점선의 뜻은?
    en: What does this broken yellow line at the edge of the road mean?
  options:
    - ko: 정차와 주차가 모두 금지된다.
      en: No stopping and no parking.
    - ko: 정차와 주차를 모두 할 수 있다.
      en: You may both stop and park.
    - ko: 주차는 금지되고 정차는 할 수 있다.
      en: No parking, but you may stop briefly.
      correct: true
    - ko: 운전자가 타고 있으면 주차할 수 있다.
      en: You may park if you stay in the vehicle.
  explanation:
    ko: 길가장자리의 황색 점선은 주차금지표시이므로 5분을 넘지 않는 정차만 할 수 있습니다. 운전자가 타고 있어도 계속 세워 두면 주차입니다. 정차까지 금지하는 곳에는 황색 실선을 긋습니다.
    en: A broken yellow edge line bans parking but allows a stop of up to five minutes. Staying longer is parking even if you remain in the vehicle. Where stopping is banned too, the yellow line is solid.

- id: Q0461
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 32]
  picture:
    file: marking-516-2.svg
    alt:
      ko: 보도 옆 도로 가장자리에 노란 실선이 두 줄 있다.
      en: Two solid yellow lines run along the edge of the road beside the pavement.
  text:
    ko: 보도 옆에 그어진 다음 노면표시의 뜻은?
    en: What do these lines beside the pavement mean?
  options:
    - ko: 주차만 금지하고 5분 이내의 정차는 허용한다.
      en: Parking is banned, but a five-minute stop is allowed.
    - ko: 출퇴근 시간에만 정차와 주차를 금지한다.
      en: Stopping and parking are banned only in rush hours.
    - ko: 안쪽이 하루 종일 버스전용차로임을 나타낸다.
      en: The lane beside them is an all-day bus lane.
    - ko: 정차와 주차를 모두 금지한다.
      en: Both stopping and parking are banned.
      correct: true
  explanation:
    ko: 길가장자리의 황색 복선은 정차·주차금지표시이므로 잠깐의 정차도 할 수 없습니다. 주차만 금지하는 곳은 황색 점선이고, 전용차로의 경계는 파란색으로 표시합니다.
    en: Double yellow lines at the edge ban both stopping and parking, even for a moment. A ban on parking alone is a broken yellow line, and bus lanes are marked in blue.

- id: Q0462
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 32, decree 10-3(2)]
  picture:
    file: marking-516-3.svg
    alt:
      ko: 연석이 없는 도로의 가장자리에 빨간 실선이 두 줄 있다.
      en: Two solid red lines run along the edge of a road that has no kerb.
  text:
    ko: 다음 적색 노면표시에 대한 설명으로 옳은 것 2가지는?
    en: Which two statements about these red lines are correct?
  options:
    - ko: 버스 정류지로부터 10미터 이내인 곳에 설치한다.
      en: They are painted within 10 m of a bus stop.
    - ko: 소방 관련 시설로부터 5미터 이내인 곳에 설치한다.
      en: They are painted within 5 m of a fire-fighting facility.
      correct: true
    - ko: 운전자가 타고 있으면 5분 이내의 정차는 허용한다.
      en: They allow a five-minute stop if the driver stays aboard.
    - ko: 주차뿐 아니라 정차도 금지한다.
      en: They ban stopping as well as parking.
      correct: true
  explanation:
    ko: 적색 복선은 소방시설 주변 정차·주차금지표시로, 소방용수시설 등으로부터 5미터 이내인 곳 중 신속한 소방활동에 특히 필요한 곳에 설치합니다. 운전자가 타고 있어도 정차할 수 없습니다.
    en: Double red lines mark places within 5 metres of a hydrant or other fire-fighting facility that crews must reach quickly. You may neither stop nor park there, even if you stay in the vehicle.

- id: Q0463
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: marking-520.svg
    alt:
      ko: 차로 양쪽의 흰 선이 지그재그 모양이다.
      en: The white lines on both sides of a lane run in a zigzag.
  text:
    ko: 다음 노면표시가 있는 곳에서 운전자가 해야 할 일은?
    en: What does this road marking require you to do?
  options:
    - ko: 일시정지한다.
      en: Come to a full stop.
    - ko: 차로를 변경한다.
      en: Change lanes.
    - ko: 전조등을 켠다.
      en: Use headlights.
    - ko: 서행한다.
      en: Drive slowly.
      correct: true
  explanation:
    ko: 지그재그 선은 서행표시로, 어린이 보호구역 등의 횡단보도 앞처럼 서행이 필요한 곳에 설치합니다. 이 표시 자체가 일시정지를 요구하지는 않으며, 일시정지표시는 정지선과 ‘정지’라는 글자로 나타냅니다.
    en: Zigzag lines mean drive slowly, and are used in places such as the approach to a school-zone crossing. They do not in themselves require a full stop; that is marked by a stop line and the Korean word for “stop”.

- id: Q0464
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: marking-522.svg
    alt:
      ko: 차로에 속이 빈 흰 역삼각형과 ‘양보’라는 글자가 있다.
      en: A hollow white triangle points towards the driver, above the Korean word “양보”.
  text:
    ko: 다음 노면표시가 설치되는 곳은?
    en: Where is this road marking used?
  options:
    - ko: 합류도로에서 다른 차를 먼저 보내야 하는 지점
      en: Where you must let other traffic go first at a merge
      correct: true
    - ko: 합류도로에서 다른 차보다 먼저 갈 수 있는 지점
      en: Where you may go ahead of other traffic at a merge
    - ko: 과속방지턱의 오르막 경사면이 시작되는 지점
      en: Where the upward ramp of a speed hump begins
    - ko: 다른 차가 없어도 바퀴를 완전히 멈추어야 하는 지점
      en: Where you must stop even if the road is clear
  explanation:
    ko: 속이 빈 역삼각형은 양보표시로, 교차로나 합류도로 등에서 그 차로의 차가 양보해야 하는 지점에 설치합니다. 일시정지표시와 달리 언제나 멈추라는 뜻은 아닙니다. 오르막 경사면은 속을 채운 삼각형으로 표시합니다.
    en: The hollow triangle is the give way marking, used at intersections and merges where traffic in that lane must give way. Unlike the stop marking, it does not demand a stop every time. A ramp is marked with solid triangles.

- id: Q0465
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: marking-524.svg
    alt:
      ko: 교차로 가운데에 노란 사각형이 있고, 테두리 안쪽을 따라 짧은 빗금이 있다.
      en: A yellow box in the middle of an intersection, with short slanting strokes along the inside of its border.
  text:
    ko: 다음 노면표시의 뜻으로 옳은 것은?
    en: What does this road marking mean?
  options:
    - ko: 이 구획을 밟고 통과해서는 안 된다.
      en: You must not drive across the box at all.
    - ko: 이 구획 안에 들어가 정차해서는 안 된다.
      en: You must not enter the box and stop in it.
      correct: true
    - ko: 좌회전하려는 차는 이 구획 안에서 기다린다.
      en: You should wait in the box to turn left.
    - ko: 이 구획 안에서 일시정지한 뒤 통과해야 한다.
      en: You must stop in the box before driving on.
  explanation:
    ko: 정차금지지대표시는 광장이나 교차로 중앙 등의 구획에 차가 들어가 정차하는 것을 금지합니다. 멈추지 않고 지나가는 것은 허용됩니다. 들어가는 것 자체가 금지되는 곳은 안전지대입니다.
    en: This box, used in the middle of intersections and squares, is an area where vehicles must not stop. You may drive through it without stopping. It is a safety zone that you may not enter at all.

- id: Q0466
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: marking-529.svg
    alt:
      ko: 두 차로에 속이 빈 흰 마름모가 하나씩 있다.
      en: Each of two lanes has a hollow white diamond in it.
  text:
    ko: 다음 노면표시가 알리는 것은?
    en: What does this road marking tell you?
  options:
    - ko: 앞에 횡단보도가 있다.
      en: There is a pedestrian crossing ahead.
      correct: true
    - ko: 앞에 과속방지턱이 있다.
      en: There is a speed hump ahead.
    - ko: 앞에서 다른 차에 양보해야 한다.
      en: You must give way to other traffic ahead.
    - ko: 다인승 전용차로가 시작된다.
      en: A high-occupancy lane begins.
  explanation:
    ko: 마름모는 횡단보도예고표시로, 횡단보도 전 50미터에서 60미터의 노면에 설치하고 필요하면 더 앞에 추가합니다. 양보표시와 과속방지턱의 오르막 경사면 표시는 삼각형입니다.
    en: The diamond warns of a pedestrian crossing and is painted 50 to 60 metres before it, with more further back if needed. The markings for giving way and for the ramp of a hump are triangles.

- id: Q0467
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, act 13(5)]
  picture:
    file: marking-531.svg
    alt:
      ko: 서로 반대 방향인 두 차로 사이에 노란 테두리와 빗금으로 채운 길쭉한 구역이 있다.
      en: A long area outlined and hatched in yellow lies between two lanes whose arrows point opposite ways.
  text:
    ko: 다음 빗금 친 노면표시에 대한 설명으로 옳은 것 2가지는?
    en: Which two statements about this hatched area are correct?
  options:
    - ko: 차마가 들어가서는 안 되는 곳이다.
      en: Vehicles must not enter it.
      correct: true
    - ko: 좌회전이나 유턴을 기다리는 차는 들어갈 수 있다.
      en: You may wait in it to turn left or make a U-turn.
    - ko: 멈추지 않고 지나가기만 하면 들어갈 수 있다.
      en: You may drive over it if you do not stop.
    - ko: 노란색은 양쪽의 진행 방향이 서로 반대임을 뜻한다.
      en: Yellow means it separates opposing traffic.
      correct: true
  explanation:
    ko: 안전지대표시는 차마가 들어가지 못하는 곳을 나타내므로 그 안에서 기다리거나 밟고 지나갈 수 없습니다. 양방향 교통을 나누는 안전지대는 노란색, 같은 방향의 교통 사이에 있는 안전지대는 흰색으로 표시합니다.
    en: This is a safety zone, which vehicles must not enter, whether to wait or to pass through. It is yellow where it separates opposing traffic, and white where traffic on both sides goes the same way.

- id: Q0468
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: marking-532-2.svg
    alt:
      ko: 교차로의 네 변과 두 대각선을 따라 흰 줄무늬가 있고, 그 사이는 비어 있다.
      en: White stripes run along the four sides and both diagonals of an intersection, with bare road between them.
  text:
    ko: 다음 노면표시에 대한 설명으로 옳은 것은?
    en: Which statement about this road marking is correct?
  options:
    - ko: 줄무늬가 칠해진 부분만 횡단보도에 해당한다.
      en: Only the striped bands count as a pedestrian crossing.
    - ko: 줄무늬 사이의 빈 공간도 횡단보도에 포함된다.
      en: The bare spaces between the stripes are part of the crossing.
      correct: true
    - ko: 대각선 줄무늬는 자전거만 건널 수 있는 곳이다.
      en: The diagonal bands are crossings for bicycles only.
    - ko: 대각선 줄무늬는 좌회전 진로를 안내한다.
      en: The diagonal bands guide vehicles turning left.
  explanation:
    ko: 대각선 횡단보도표시는 보행자가 모든 방향으로 건널 수 있는 횡단보도를 나타냅니다. 줄무늬 사이의 빈 공간도 횡단보도에 포함되므로 그곳을 걷는 사람도 횡단보도의 보행자입니다.
    en: This is a diagonal crossing, where pedestrians may cross in any direction. The bare spaces between the striped bands are part of it, so someone walking there is on the crossing.

- id: Q0469
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: marking-533.svg
    alt:
      ko: 도로를 가로지르는 흰 줄무늬가 있고, 양쪽 진입 차로에 줄무늬를 향한 흰 삼각형이 두 개씩 있다.
      en: White stripes cross a road, with two solid white triangles pointing at them in each approach lane.
  text:
    ko: 다음 노면표시에 대한 설명으로 옳은 것 2가지는?
    en: Which two statements about this road marking are correct?
  options:
    - ko: 보행자보다 차가 먼저 통행하는 횡단보도이다.
      en: It is a crossing where vehicles go before pedestrians.
    - ko: 노면보다 높게 만든 횡단보도이다.
      en: It is a crossing raised above the road surface.
      correct: true
    - ko: 제한속도가 시속 30킬로미터 이하인 도로에 설치한다.
      en: It is used where the limit is 30 km/h or less.
      correct: true
    - ko: 제한속도가 시속 60킬로미터 이상인 도로에 설치한다.
      en: It is used where the limit is 60 km/h or more.
  explanation:
    ko: 고원식 횡단보도표시입니다. 제한속도를 시속 30킬로미터 이하로 할 필요가 있는 도로에서 횡단보도를 노면보다 10센티미터 높여 운전자의 주의를 끕니다. 삼각형은 경사면을 나타내며 차의 우선권을 뜻하지 않습니다.
    en: This is a raised crossing, built 10 centimetres above the road where the limit needs to be 30 km/h or less. The triangles mark its ramps and give vehicles no priority.

- id: Q0470
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6, bicycle-act 3, act 13(6)]
  picture:
    file: marking-535-2.svg
    alt:
      ko: 차로에 흰 자전거 그림과 그 위의 꺾쇠 두 개가 있다.
      en: A white bicycle is painted in a lane, below two chevrons.
  text:
    ko: 다음 노면표시가 있는 차로에 대한 설명으로 옳은 것은?
    en: Which statement about a lane with this marking is correct?
  options:
    - ko: 자동차가 들어갈 수 없는 자전거 전용차로이다.
      en: It is a bicycle-only lane that cars must stay out of.
    - ko: 자전거와 다른 차가 함께 통행하는 자전거 우선도로이다.
      en: It is a bicycle-priority road that other vehicles share.
      correct: true
    - ko: 자전거와 보행자만 통행하는 자전거·보행자 겸용도로이다.
      en: It is a shared path for cyclists and pedestrians only.
    - ko: 자전거가 도로를 가로질러 건너는 자전거횡단도이다.
      en: It is a place for bicycles to cross the road.
  explanation:
    ko: 자전거 그림 위에 꺾쇠 두 개가 있으면 자전거 우선도로표시입니다. 자전거등과 다른 차가 서로 안전하게 통행하도록 만든 도로이므로 자동차도 다닐 수 있습니다. 자전거 전용도로나 전용차로의 표시에는 꺾쇠가 없습니다.
    en: A bicycle with two chevrons marks a bicycle-priority road. It is meant for bicycles and other vehicles to share safely, so cars may use it. The marking for a bicycle-only path or lane has no chevrons.

- id: Q0471
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: marking-543.svg
    alt:
      ko: 오른쪽 차로에 왼쪽 앞을 비스듬히 가리키는 곧은 흰 화살표가 있다.
      en: A straight white arrow in the right-hand lane points ahead and slightly to the left.
  text:
    ko: 다음 노면표시의 뜻으로 옳은 것은?
    en: What does this road marking mean?
  options:
    - ko: 이 차로에서 바로 좌회전한다.
      en: Turn left directly from this lane.
    - ko: 왼쪽 차로로 차로를 변경한다.
      en: Change to the lane on the left.
      correct: true
    - ko: 앞의 도로가 왼쪽으로 굽는다.
      en: The road ahead bends to the left.
    - ko: 왼쪽 차로의 차가 이 차로로 합류한다.
      en: Traffic on the left merges into this lane.
  explanation:
    ko: 비스듬한 곧은 화살표는 차로변경표시로, 앞에서 차로 수가 줄어드는 곳 등에 설치합니다. 좌회전을 나타내는 진행방향표시는 화살표의 끝이 왼쪽으로 꺾여 있습니다.
    en: A straight, slanting arrow marks a lane change, for example where the number of lanes drops ahead. The arrow for a left turn bends to the left at its tip.

- id: Q0472
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 6]
  picture:
    file: marking-544.svg
    alt:
      ko: 차로에 속을 채운 흰 삼각형 두 개가 꼭짓점을 앞으로 하여 나란히 있다.
      en: Two solid white triangles stand side by side in a lane, pointing ahead.
  text:
    ko: 다음 노면표시가 알리는 것은?
    en: What does this road marking tell you?
  options:
    - ko: 앞의 합류 지점에서 다른 차에 양보해야 한다.
      en: You must give way to other traffic at the merge ahead.
    - ko: 앞차와의 차간거리를 확인하는 구간이다.
      en: This is a stretch for checking your following distance.
    - ko: 두 대가 나란히 직진할 수 있는 넓은 차로이다.
      en: The lane is wide enough for two vehicles abreast.
    - ko: 과속방지턱이나 교차로에 오르막 경사면이 있다.
      en: There is an upward ramp at a hump or intersection.
      correct: true
  explanation:
    ko: 속을 채운 삼각형은 오르막 경사면 표시로, 횡단보도와 결합된 과속방지턱이나 도로보다 높게 만든 교차로의 경사진 부분에 설치합니다. 양보표시는 속이 비어 있고 꼭짓점이 운전자 쪽을 향합니다.
    en: Solid triangles mark the upward ramp of a hump with a crossing on it, or of a raised intersection. The give way triangle is hollow and points towards the driver.
