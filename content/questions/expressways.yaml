- id: Q0701
  classes: [C2, C1, LARGE_SPECIAL]
  source: [rule 19(1)]
  text:
    ko: 속도가 따로 지정·고시되지 않은 편도 2차로 이상 고속도로에서 승용자동차의 최고속도와 최저속도는?
    en: An expressway has two or more lanes each way and no specially designated limit. What are the maximum and minimum speeds for a car?
  options:
    - ko: 최고 시속 100킬로미터, 최저 시속 50킬로미터
      en: Maximum 100 km/h, minimum 50 km/h
      correct: true
    - ko: 최고 시속 100킬로미터, 최저 시속 60킬로미터
      en: Maximum 100 km/h, minimum 60 km/h
    - ko: 최고 시속 110킬로미터, 최저 시속 50킬로미터
      en: Maximum 110 km/h, minimum 50 km/h
    - ko: 최고 시속 110킬로미터, 최저 시속 60킬로미터
      en: Maximum 110 km/h, minimum 60 km/h
  explanation:
    ko: 편도 2차로 이상 고속도로에서 승용자동차의 최고속도는 시속 100킬로미터, 최저속도는 시속 50킬로미터입니다. 시속 110킬로미터는 경찰청장이 따로 지정·고시한 노선이나 구간에서만 허용되며, 그런 곳도 시속 120킬로미터를 넘게 정할 수는 없습니다.
    en: With two or more lanes each way, the limits for a car are 100 km/h and 50 km/h. A limit of 110 km/h applies only on routes or sections specially designated by the national police, who may allow up to 120 km/h.

- id: Q0702
  classes: [C2, C1, LARGE_SPECIAL]
  source: [rule 19(1)]
  text:
    ko: 속도가 따로 지정·고시되지 않은 편도 3차로 고속도로에서 최고속도가 시속 80킬로미터인 차 2가지는? (위험물은 싣지 않음)
    en: An expressway has three lanes each way and no specially designated limit. Which two vehicles are limited to 80 km/h? None carries dangerous goods.
  options:
    - ko: 적재중량 2.5톤 화물자동차
      en: A lorry with a 2.5-tonne load capacity
      correct: true
    - ko: 적재중량 1톤 화물자동차
      en: A lorry with a 1-tonne load capacity
    - ko: 45인승 승합자동차
      en: A bus with 45 seats
    - ko: 특수자동차
      en: A special vehicle, such as a tractor unit
      correct: true
  explanation:
    ko: 적재중량 1.5톤을 초과하는 화물자동차, 특수자동차, 위험물운반자동차, 건설기계의 최고속도는 시속 80킬로미터입니다. 1.5톤 이하 화물자동차와 승합자동차는 승용자동차와 같이 시속 100킬로미터입니다.
    en: The 80 km/h limit covers lorries with a load capacity over 1.5 tonnes, special vehicles, dangerous goods carriers and construction machines. Smaller lorries and buses of any size share the 100 km/h limit for cars.

- id: Q0703
  classes: [C2, C1, LARGE_SPECIAL]
  source: [rule 19(1)]
  text:
    ko: 편도 1차로 고속도로에서 승용자동차의 법정 최고속도는?
    en: What is the standard maximum speed for a car on an expressway with one lane each way?
  options:
    - ko: 시속 60킬로미터
      en: 60 km/h
    - ko: 시속 70킬로미터
      en: 70 km/h
    - ko: 시속 80킬로미터
      en: 80 km/h
      correct: true
    - ko: 시속 100킬로미터
      en: 100 km/h
  explanation:
    ko: 편도 1차로 고속도로의 최고속도는 차종과 관계없이 시속 80킬로미터이고 최저속도는 시속 50킬로미터입니다. 시속 100킬로미터는 편도 2차로 이상 고속도로의 기준입니다.
    en: On an expressway with one lane each way, every vehicle is limited to 80 km/h, with a minimum of 50 km/h. The 100 km/h limit needs at least two lanes each way.

- id: Q0704
  classes: [C2, C1, LARGE_SPECIAL]
  source: [rule 19(1)]
  text:
    ko: 자동차전용도로의 법정 최고속도와 최저속도는?
    en: What are the standard maximum and minimum speeds on a motor-vehicle-only road?
  options:
    - ko: 최고 시속 80킬로미터, 최저 시속 30킬로미터
      en: Maximum 80 km/h, minimum 30 km/h
    - ko: 최고 시속 80킬로미터, 최저 시속 50킬로미터
      en: Maximum 80 km/h, minimum 50 km/h
    - ko: 최고 시속 90킬로미터, 최저 시속 50킬로미터
      en: Maximum 90 km/h, minimum 50 km/h
    - ko: 최고 시속 90킬로미터, 최저 시속 30킬로미터
      en: Maximum 90 km/h, minimum 30 km/h
      correct: true
  explanation:
    ko: 자동차전용도로의 법정 속도는 차로 수와 관계없이 최고 시속 90킬로미터, 최저 시속 30킬로미터이며, 표지로 더 낮게 제한한 곳에서는 그에 따릅니다. 최저 시속 50킬로미터는 고속도로의 기준입니다.
    en: A motor-vehicle-only road has a maximum of 90 km/h and a minimum of 30 km/h, however many lanes it has, unless signs set a lower limit. The 50 km/h minimum is for expressways.

- id: Q0705
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule 19(2)]
  text:
    ko: 최고속도가 시속 60킬로미터인 일반도로에서 비가 내려 노면이 젖어 있다. 시야는 양호하고 가변형 속도제한표지가 없을 때 최고속도는?
    en: Rain has wet the surface of an ordinary road with a 60 km/h limit. Visibility is good and there is no variable speed sign. What is the maximum speed now?
  options:
    - ko: 시속 30킬로미터
      en: 30 km/h
    - ko: 시속 40킬로미터
      en: 40 km/h
    - ko: 시속 48킬로미터
      en: 48 km/h
      correct: true
    - ko: 시속 54킬로미터
      en: 54 km/h
  explanation:
    ko: 비로 노면이 젖었거나 눈이 20밀리미터 미만 쌓였을 때에는 최고속도의 20퍼센트를 줄여야 하므로 시속 48킬로미터입니다. 시속 20킬로미터를 빼는 것이 아니라 비율로 줄입니다.
    en: When rain has wet the road, or less than 20 mm of snow has settled, you must cut the limit by 20 per cent, which gives 48 km/h. The cut is a percentage, not a flat 20 km/h.

- id: Q0706
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule 19(2)]
  text:
    ko: 최고속도의 100분의 50을 줄여 운행해야 하는 경우 2가지는?
    en: In which two conditions must you cut the maximum speed by half?
  options:
    - ko: 눈이 10밀리미터 쌓인 경우
      en: Snow has settled to a depth of 10 mm.
    - ko: 비로 노면이 젖고 가시거리가 300미터인 경우
      en: The road is wet with rain and visibility is 300 metres.
    - ko: 노면이 얼어붙은 경우
      en: The road surface is frozen.
      correct: true
    - ko: 안개로 가시거리가 80미터인 경우
      en: Fog has cut visibility to 80 metres.
      correct: true
  explanation:
    ko: 폭우·폭설·안개 등으로 가시거리가 100미터 이내이거나, 노면이 얼었거나, 눈이 20밀리미터 이상 쌓이면 최고속도의 절반으로 줄여야 합니다. 눈이 20밀리미터 미만 쌓였거나 노면이 젖기만 한 경우는 20퍼센트 감속입니다.
    en: The limit is halved when heavy rain, snow or fog cuts visibility to 100 metres or less, when the road is frozen, or when 20 mm or more of snow has settled. Thinner snow or a road that is merely wet calls for a 20 per cent cut.

- id: Q0707
  classes: [C2, C1, LARGE_SPECIAL]
  source: [rule 19(2)]
  text:
    ko: 비로 노면이 젖은 고속도로에서 고정된 최고속도 표지는 100, 가변형 속도제한표지는 60을 나타내고 있다. 지켜야 할 최고속도는?
    en: On an expressway that is wet with rain, the fixed speed sign shows 100 and a variable speed sign shows 60. What is the maximum speed?
  options:
    - ko: 시속 48킬로미터
      en: 48 km/h
    - ko: 시속 60킬로미터
      en: 60 km/h
      correct: true
    - ko: 시속 80킬로미터
      en: 80 km/h
    - ko: 시속 100킬로미터
      en: 100 km/h
  explanation:
    ko: 가변형 속도제한표지로 최고속도를 정한 경우에는 다른 표지보다 그 속도를 따라야 합니다. 이 속도는 날씨에 따른 감속 기준을 대신하므로, 고정 표지나 가변형 표지의 숫자에서 다시 20퍼센트를 줄여 계산하지 않습니다.
    en: A limit shown on a variable speed sign prevails over other signs. It also takes the place of the standard weather reduction, so you do not work out 20 per cent off either figure.

- id: Q0708
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 60(1), rule annex 9]
  text:
    ko: 전용차로가 없는 편도 2차로 고속도로의 1차로를 통행할 수 있는 경우 2가지는?
    en: An expressway has two lanes each way and no reserved lane. In which two cases may you use lane 1?
  options:
    - ko: 소통이 원활할 때 최고속도에 맞추어 계속 주행하는 경우
      en: Traffic is flowing and you are cruising at the speed limit.
    - ko: 2차로의 앞차를 앞지르려는 경우
      en: You are overtaking a vehicle in lane 2.
      correct: true
    - ko: 통행량이 많아 시속 80킬로미터 미만으로 갈 수밖에 없는 경우
      en: Heavy traffic forces you to travel below 80 km/h.
      correct: true
    - ko: 뒤따르는 차가 없어 앞지르기를 마친 뒤에도 계속 주행하는 경우
      en: You have finished overtaking, but nothing is behind you.
  explanation:
    ko: 고속도로의 1차로는 앞지르기 차로이며, 통행량 증가 등으로 부득이하게 시속 80킬로미터 미만으로 갈 때에만 앞지르기가 아니어도 통행할 수 있습니다. 최고속도로 달리거나 뒤차가 없더라도 앞지르기를 마치면 주행 차로로 돌아와야 합니다.
    en: Lane 1 is for overtaking, and is open to other driving only when conditions force traffic below 80 km/h. Return to the driving lane after overtaking, even if you are at the limit or nobody is behind.

- id: Q0709
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 60(2), rule annex 9]
  text:
    ko: 전용차로가 없고 소통이 원활한 편도 3차로 고속도로에서 적재중량 1톤 화물자동차의 통행방법으로 옳은 것은?
    en: Traffic is flowing on an expressway with three lanes each way and no reserved lane. Which lanes are for a 1-tonne lorry?
  options:
    - ko: 2차로로 주행하고 1차로로 앞지른다.
      en: Lane 2 for driving and lane 1 for overtaking
    - ko: 2차로로 주행하고 3차로로 앞지른다.
      en: Lane 2 for driving and lane 3 for overtaking
    - ko: 3차로로 주행하고 1차로로 앞지른다.
      en: Lane 3 for driving and lane 1 for overtaking
    - ko: 3차로로 주행하고 2차로로 앞지른다.
      en: Lane 3 for driving and lane 2 for overtaking
      correct: true
  explanation:
    ko: 편도 3차로 고속도로에서 화물자동차는 크기와 관계없이 오른쪽 차로인 3차로로 주행하고, 앞지르기할 때에만 바로 왼쪽인 2차로를 이용합니다. 1차로는 승용자동차와 중형 이하 승합자동차의 앞지르기 차로입니다.
    en: A lorry of any size drives in the right lane, here lane 3, and may use the next lane to the left only to overtake. Lane 1 is the overtaking lane for cars and for buses up to medium size.

- id: Q0710
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 61(2), decree annex 1]
  text:
    ko: 운영 중인 고속도로 버스전용차로를 통행할 수 있는 차 2가지는? (인원은 운전자 포함, 따로 고시한 경우는 제외)
    en: Which two may use an expressway bus lane during its hours, where no special notice applies? The numbers aboard include the driver.
  options:
    - ko: 7명이 탄 7인승 승용자동차
      en: A 7-seat car with seven people aboard
    - ko: 6명이 탄 9인승 승용자동차
      en: A 9-seat car with six people aboard
      correct: true
    - ko: 5명이 탄 12인승 승합자동차
      en: A 12-seat minibus with five people aboard
    - ko: 3명이 탄 15인승 승합자동차
      en: A 15-seat minibus with three people aboard
      correct: true
  explanation:
    ko: 고속도로 버스전용차로는 9인승 이상의 승용자동차와 승합자동차가 통행할 수 있고, 승용자동차와 12인승 이하 승합자동차는 6명 이상이 타야 합니다. 13인승 이상 승합자동차에는 인원 조건이 없으며, 7인승은 가득 타도 통행할 수 없습니다.
    en: The lane is for cars and buses with nine or more seats, and a car or a minibus with up to 12 seats must carry at least six people. Larger buses have no minimum, while a 7-seater does not qualify even when full.

- id: Q0711
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 60(1)]
  text:
    ko: 정체된 고속도로에서 일반 승용자동차가 갓길로 통행할 수 있는 경우는?
    en: When may an ordinary car drive on the shoulder of a congested expressway?
  options:
    - ko: 바로 앞의 나들목으로 빠져나가려는 경우
      en: When it is leaving at the exit just ahead
    - ko: 신호기가 갓길 통행을 허용하고 있는 경우
      en: When a lane signal shows that the shoulder is open
      correct: true
    - ko: 갓길로 가는 긴급자동차를 뒤따르는 경우
      en: When it is following an emergency vehicle
    - ko: 비상점멸등을 켜고 서행하는 경우
      en: When it goes slowly with hazard lights on
  explanation:
    ko: 정체 시에는 신호기나 경찰공무원등의 신호·지시가 있을 때 갓길로 통행할 수 있습니다. 그 밖에는 고장 등 부득이한 경우와 긴급자동차, 보수·유지 작업차만 예외이므로 출구가 가깝다는 이유로 갓길을 달릴 수 없습니다.
    en: In congestion you may use the shoulder when a signal or a police officer directs you to. Otherwise it is only for breakdowns and similar necessity, emergency vehicles and maintenance vehicles, so a nearby exit is no excuse.

- id: Q0712
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 65(1), act 65(2)]
  text:
    ko: 고속도로에 진입할 때 본선을 달리는 일반 차보다 우선하는 차는?
    en: Which vehicle, when joining an expressway, has priority over ordinary traffic already on it?
  options:
    - ko: 긴급 출동 중인 소방차
      en: A fire engine on an emergency call
      correct: true
    - ko: 가속차로의 끝에 다다른 승용자동차
      en: A car at the end of the acceleration lane
    - ko: 승객을 태운 고속버스
      en: An express bus carrying passengers
    - ko: 짐이 무거워 가속이 느린 화물자동차
      en: A heavy lorry that is slow to accelerate
  explanation:
    ko: 긴급자동차가 고속도로에 들어갈 때에는 다른 차가 그 진입을 방해해서는 안 됩니다. 그 밖의 차는 본선을 통행하는 차를 방해해서는 안 되며, 가속차로가 끝나 가더라도 우선권이 생기지 않습니다.
    en: Other drivers must not obstruct an emergency vehicle that is joining an expressway. Every other joining vehicle must avoid obstructing the traffic already there, even when the acceleration lane is running out.

- id: Q0713
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 62]
  text:
    ko: 고속도로와 자동차전용도로에서의 횡단·유턴·후진에 관한 설명으로 옳은 것은?
    en: Which statement about crossing, U-turns and reversing on expressways and motor-vehicle-only roads is correct?
  options:
    - ko: 자동차전용도로에서는 마주 오는 차가 없으면 유턴할 수 있다.
      en: On a motor-vehicle-only road, you may make a U-turn if it is clear.
    - ko: 갓길에서는 비상점멸등을 켜면 후진할 수 있다.
      en: You may reverse on the shoulder with hazard lights on.
    - ko: 일반 차는 두 도로 모두에서 세 가지가 다 금지된다.
      en: Ordinary vehicles may do none of them on either road.
      correct: true
    - ko: 정체가 심하면 중앙분리대가 열린 곳으로 횡단할 수 있다.
      en: In a long jam, you may cross at a gap in the central reservation.
  explanation:
    ko: 고속도로뿐 아니라 자동차전용도로에서도 횡단·유턴·후진이 금지되며, 갓길에서의 짧은 후진도 위반입니다. 예외는 위험 방지나 사고 응급조치를 위하여 반드시 필요한 긴급자동차와 도로 작업차뿐입니다.
    en: All three are banned on motor-vehicle-only roads as well as expressways, and that includes a short reverse on the shoulder. The only exceptions are emergency and road maintenance vehicles that must do so to remove a danger or deal with an accident.

- id: Q0714
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 64]
  text:
    ko: 고속도로에서 정차나 주차가 허용되지 않는 경우는?
    en: In which case is stopping on an expressway NOT allowed?
  options:
    - ko: 뒤처진 일행의 차를 기다리려고 갓길에 세우는 경우
      en: Waiting on the shoulder for friends in another car
      correct: true
    - ko: 엔진 고장으로 부득이하게 갓길에 세우는 경우
      en: Pulling onto the shoulder because the engine has failed
    - ko: 통행료를 내려고 요금소에서 멈추는 경우
      en: Stopping at a toll booth to pay the toll
    - ko: 교통이 밀려 움직일 수 없어 차로에 멈추는 경우
      en: Halting in your lane because traffic is at a standstill
  explanation:
    ko: 고속도로에서는 정차와 주차가 금지되지만, 고장 등 부득이한 사유로 갓길에 세우는 경우, 통행료를 내는 경우, 정체로 움직일 수 없는 경우 등은 예외입니다. 일행을 기다리는 것은 부득이한 사유가 아니므로 휴게소를 이용해야 합니다.
    en: Stopping and parking on an expressway are banned, with exceptions that include a breakdown, paying a toll and standing traffic. Waiting for friends is not a necessity, so use a service area.

- id: Q0715
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 66, act 67(2), rule 40(3)]
  text:
    ko: 낮에 고속도로에서 고장으로 운행할 수 없게 되었을 때 안전삼각대에 관한 현행 기준으로 옳은 것은?
    en: Your car breaks down on an expressway in daytime. What is the current rule on the warning triangle?
  options:
    - ko: 차의 뒤쪽 100미터 이상 지점에 설치하도록 정해져 있다.
      en: It has to be placed at least 100 metres behind the car.
    - ko: 뒤에서 접근하는 운전자가 확인할 수 있는 위치에 설치한다.
      en: Place it where drivers approaching from behind can see it.
      correct: true
    - ko: 차의 앞쪽과 뒤쪽에 하나씩 설치하도록 정해져 있다.
      en: One has to be placed in front of the car and one behind.
    - ko: 비상점멸등을 켜 두면 설치하지 않아도 된다.
      en: It is not needed if the hazard lights are on.
  explanation:
    ko: 안전삼각대는 항상 차에 갖추어 두고, 고장 시 후방에서 접근하는 운전자가 확인할 수 있는 위치에 설치해야 합니다. 현행 규정은 100미터 같은 거리를 정하고 있지 않으며, 비상점멸등으로 대신할 수도 없습니다.
    en: You must carry a warning triangle and, after a breakdown, put it where drivers coming from behind can see it. The current rule sets no distance such as 100 metres, and hazard lights are no substitute.

- id: Q0716
  classes: [C2, C1, LARGE_SPECIAL]
  source: [rule 40(1)]
  text:
    ko: 밤에 고속도로에서 고장이 났을 때 안전삼각대와 함께 설치하는 적색 섬광신호나 불꽃신호는 사방 몇 미터 지점에서 식별할 수 있어야 하는가?
    en: After a breakdown on an expressway at night, you must set out a red flashing light or flare as well as the triangle. From what distance must it be visible in all directions?
  options:
    - ko: 100미터
      en: 100 metres
    - ko: 200미터
      en: 200 metres
    - ko: 300미터
      en: 300 metres
    - ko: 500미터
      en: 500 metres
      correct: true
  explanation:
    ko: 밤에는 안전삼각대 외에 사방 500미터 지점에서 식별할 수 있는 적색의 섬광신호·전기제등 또는 불꽃신호를 설치해야 합니다. 이 수치는 신호가 보여야 하는 거리이지 차에서 떨어뜨려 놓는 거리가 아닙니다.
    en: At night you must add a red flashing light, electric lantern or flare that can be seen from 500 metres in every direction. The figure is how far it must be visible, not how far from the car to put it.

- id: Q0717
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 38(1), decree annex 2]
  text:
    ko: 고속도로에서 차로를 바꿀 때에는 바꾸려는 지점의 최소 몇 미터 전부터 신호를 해야 하는가?
    en: On an expressway, at least how far before a lane change must you start signalling?
  options:
    - ko: 30미터
      en: 30 metres
    - ko: 50미터
      en: 50 metres
    - ko: 80미터
      en: 80 metres
    - ko: 100미터
      en: 100 metres
      correct: true
  explanation:
    ko: 고속도로에서는 진로를 바꾸려는 지점에 이르기 100미터 이상 전에 신호를 시작하여 변경이 끝날 때까지 계속해야 합니다. 30미터는 고속도로가 아닌 도로의 기준입니다.
    en: On an expressway, start signalling at least 100 metres before you change lanes and keep the signal on until you have finished. Thirty metres is the distance for other roads.

- id: Q0718
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 37(1)]
  text:
    ko: 낮에도 전조등과 미등 등의 등화를 켜야 하는 경우 2가지는?
    en: In which two cases does the law require your headlights and tail lights in daytime?
  options:
    - ko: 조명이 켜진 터널 안을 운행할 때
      en: Driving through a lit tunnel
      correct: true
    - ko: 맑은 날 어린이 보호구역을 운행할 때
      en: Driving through a school zone in fine weather
    - ko: 비가 오는 도로를 운행할 때
      en: Driving in rain
      correct: true
    - ko: 맑은 날 긴 다리 위를 운행할 때
      en: Crossing a long bridge in fine weather
  explanation:
    ko: 밤뿐 아니라 안개가 끼거나 비 또는 눈이 올 때와 터널 안을 운행할 때에도 등화를 켜야 합니다. 터널에 조명이 있어도 마찬가지입니다. 보호구역이나 다리 위라는 이유만으로 등화를 켤 의무는 없습니다.
    en: Lights are required at night, in fog, rain or snow, and in tunnels, whether or not the tunnel is lit. A school zone or a bridge does not in itself require them.

- id: Q0719
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 37(2), decree 20(1)]
  text:
    ko: 밤에 좁은 도로에서 상향등을 켜고 가다가 마주 오는 차를 만났다. 올바른 등화 조작은?
    en: You are using full beam on a narrow road at night when a vehicle comes towards you. What must you do?
  options:
    - ko: 전조등의 밝기를 줄이거나 불빛을 아래로 향하게 한다.
      en: Dim your headlights or dip the beam.
      correct: true
    - ko: 상대 차가 먼저 불빛을 낮출 때까지 상향등을 유지한다.
      en: Keep full beam until the other driver dips.
    - ko: 상향등과 하향등을 번갈아 켜면서 지나간다.
      en: Switch between full and dipped beam as you pass.
    - ko: 상향등을 유지한 채 비상점멸등을 켠다.
      en: Keep full beam and add the hazard lights.
  explanation:
    ko: 밤에 서로 마주 보고 진행할 때에는 전조등의 밝기를 줄이거나 불빛을 아래로 향하게 하거나 잠시 꺼야 합니다. 상대 운전자의 눈부심을 막기 위한 의무이므로 상대가 먼저 낮추기를 기다려서는 안 됩니다.
    en: When meeting a vehicle at night you must dim or dip your headlights, or switch them off briefly. The aim is to avoid dazzling its driver, so do not wait for the other vehicle to dip first.

- id: Q0720
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [decree 20(1), decree 20(2)]
  text:
    ko: 밤에 마주 오는 차가 없더라도 전조등 불빛을 아래로 향하게 해야 하는 경우 2가지는?
    en: At night, in which two cases must your headlights be dipped even if nothing is coming towards you?
  options:
    - ko: 앞차의 바로 뒤를 따라갈 때
      en: Following close behind another vehicle
      correct: true
    - ko: 교통이 빈번한 곳에서 운행할 때
      en: Driving where traffic is busy
      correct: true
    - ko: 가로등과 다른 차가 없는 시골길을 운행할 때
      en: Driving alone on an unlit country road
    - ko: 다른 차가 없는 산길의 오르막을 운행할 때
      en: Climbing a mountain road with no other traffic
  explanation:
    ko: 앞차의 바로 뒤를 따라갈 때와 교통이 빈번한 곳에서는 전조등 불빛을 아래로 향하게 해야 합니다. 뒤차의 상향등도 거울에 반사되어 앞차 운전자를 눈부시게 합니다. 다른 교통이 없는 어두운 길에서는 상향등을 쓸 수 있습니다.
    en: You must dip your headlights when directly behind another vehicle and wherever traffic is busy. Full beam from behind dazzles a driver through the mirrors. On a dark road with no other traffic, you may use full beam.

- id: Q0721
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 37(1), decree 19(2)]
  text:
    ko: 밤에 고장으로 부득이하게 도로에 승용자동차를 세워 둘 때 법령상 켜야 하는 등화는?
    en: A breakdown forces you to leave your car standing on the road at night. Which lights does the law require?
  options:
    - ko: 전조등과 번호등
      en: Headlights and number plate light
    - ko: 미등과 차폭등
      en: Tail lights and side (position) lights
      correct: true
    - ko: 실내조명등과 미등
      en: Interior light and tail lights
    - ko: 안개등과 차폭등
      en: Fog lights and side (position) lights
  explanation:
    ko: 밤에 도로에 정차하거나 주차하는 자동차는 미등과 차폭등을 켜서 차의 위치와 너비를 알려야 합니다. 전조등과 번호등은 운행할 때 켜야 하는 등화입니다.
    en: A car stopped or parked on the road at night must show its tail lights and side lights, so that others can see its position and width. Headlights and the number plate light are required when driving.

- id: Q0722
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 37(1)]
  text:
    ko: 등화를 켜야 하는 '밤'을 도로교통법은 어떻게 정하고 있는가?
    en: How does the Road Traffic Act define the night, during which lights must be on?
  options:
    - ko: 오후 8시부터 다음 날 오전 6시까지
      en: From 8 pm until 6 am
    - ko: 가로등이 켜진 때부터 꺼질 때까지
      en: While the street lights are on
    - ko: 해가 지고 1시간 뒤부터 해 뜨기 1시간 전까지
      en: From an hour after sunset until an hour before sunrise
    - ko: 해가 진 후부터 해가 뜨기 전까지
      en: From sunset until sunrise
      correct: true
  explanation:
    ko: 도로교통법에서 밤은 해가 진 후부터 해가 뜨기 전까지입니다. 정해진 시각이나 가로등이 기준이 아니므로, 아직 환해 보여도 해가 지면 등화를 켜야 합니다.
    en: Night runs from sunset to sunrise. It does not depend on the clock or on street lighting, so switch your lights on at sunset even if it still seems bright.

- id: Q0723
  classes: [C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 고속도로에서 고장 난 차를 갓길에 세우고 비상점멸등을 켰다. 2차 사고를 피하기 위하여 탑승자가 기다릴 곳으로 가장 안전한 곳은?
    en: You have stopped a broken-down car on the expressway shoulder with its hazard lights on. Where is it safest for everyone to wait?
  options:
    - ko: 가드레일 바깥의 안전한 곳
      en: Beyond the guard rail, away from the road
      correct: true
    - ko: 안전띠를 맨 채 차 안
      en: Inside the car with seat belts fastened
    - ko: 뒤차가 잘 볼 수 있는 차 바로 뒤
      en: Just behind the car, where drivers can see them
    - ko: 차가 막아 주는 차 바로 앞
      en: Just in front of the car, shielded by it
  explanation:
    ko: 갓길에 선 차도 뒤차에 들이받힐 수 있으므로 모두 가드레일 밖으로 대피한 뒤 신고해야 합니다. 차 안이나 차의 앞뒤에 있으면 추돌 충격이나 밀려난 차에 그대로 노출됩니다.
    en: A car on the shoulder can still be hit from behind, so get everyone beyond the guard rail and then call for help. Anyone inside it, or just ahead of or behind it, is exposed to the impact.

- id: Q0724
  classes: [C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 터널 안에서 화재가 발생하여 차를 몰고 빠져나갈 수 없다. 올바른 대피 요령 2가지는?
    en: A fire in a tunnel makes it impossible to drive out. Which two actions are correct?
  options:
    - ko: 차를 가장자리에 세우고 시동을 끈 뒤 열쇠를 두고 내린다.
      en: Pull to the side, switch off and leave the key in the car.
      correct: true
    - ko: 유도등을 따라 연기를 피하여 비상구로 대피한다.
      en: Follow the exit lights away from the smoke to an escape door.
      correct: true
    - ko: 도난을 막도록 문을 잠그고 열쇠를 가지고 대피한다.
      en: Lock the car against theft and take the key with you.
    - ko: 창문을 닫고 차 안에서 불이 꺼질 때까지 기다린다.
      en: Close the windows and wait inside until the fire is out.
  explanation:
    ko: 구조대가 차를 옮길 수 있도록 가장자리에 세우고 시동을 끈 뒤 열쇠를 차에 둡니다. 터널에는 유독한 연기가 빠르게 차므로 차 안에 머물지 말고 유도등을 따라 대피해야 합니다.
    en: Leave the car at the side with the engine off and the key inside, so that rescuers can move it. Toxic smoke fills a tunnel quickly, so follow the exit lights out instead of staying in the car.

- id: Q0725
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 맑은 낮에 터널에 들어갈 때의 안전한 운전방법은?
    en: What is the safe way to enter a tunnel on a bright day?
  options:
    - ko: 눈부심을 막도록 터널 안에서도 선글라스를 쓴다.
      en: Keep sunglasses on inside to guard against glare.
    - ko: 앞차의 미등이 잘 보이도록 바짝 따라간다.
      en: Close up so that you can follow the tail lights ahead.
    - ko: 미리 속도를 줄이고 앞차와의 거리를 넉넉히 둔다.
      en: Ease off beforehand and leave a longer gap ahead.
      correct: true
    - ko: 들어선 직후 세게 제동하여 눈이 적응하기를 기다린다.
      en: Brake hard just inside to let your eyes adjust.
  explanation:
    ko: 밝은 곳에서 어두운 곳으로 들어가면 눈이 적응할 때까지 앞이 잘 보이지 않으므로, 입구 전에 감속하고 차간거리를 늘립니다. 들어선 뒤 급히 제동하면 똑같이 시야가 나빠진 뒤차에 추돌당하기 쉽습니다.
    en: Your eyes need time to adjust from light to dark, so slow down and lengthen the gap before the entrance. Braking hard inside invites a collision from a driver behind who can see no better than you.

- id: Q0726
  classes: [C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 빗길을 빠르게 달릴 때 타이어가 물 위에 떠서 조향과 제동이 듣지 않는 현상을 예방하는 방법은?
    en: At speed in rain, tyres can ride up on the water so that steering and brakes stop working. How do you prevent this?
  options:
    - ko: 타이어 공기압을 적정치보다 낮추어 둔다.
      en: Keep the tyres below their recommended pressure.
    - ko: 속도를 줄이고 홈이 충분히 남은 타이어를 쓴다.
      en: Slow down and use tyres with plenty of tread.
      correct: true
    - ko: 물이 고인 구간은 가속하여 빨리 벗어난다.
      en: Accelerate to get through standing water quickly.
    - ko: 접지면이 넓어지도록 매끈하게 닳은 타이어를 쓴다.
      en: Use smooth, worn tyres for a larger contact area.
  explanation:
    ko: 수막현상은 속도가 높을수록, 타이어의 홈이 얕을수록 잘 일어납니다. 공기압을 낮추면 접지력이 좋아질 것 같지만 물을 밀어내는 능력이 떨어져 오히려 더 위험합니다.
    en: Aquaplaning is more likely at high speed and on shallow tread. Lower pressure may seem to promise more grip, but it makes the tyre worse at clearing water.

- id: Q0727
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 겨울 새벽, 다른 구간은 얼지 않았어도 도로 살얼음(블랙 아이스)을 특히 조심해야 하는 곳은?
    en: Early on a winter morning, where is black ice most likely even when the rest of the road has not frozen?
  options:
    - ko: 햇볕이 잘 드는 평지의 직선 도로
      en: On level, straight roads that get the sun
    - ko: 차가 끊임없이 다니는 도심 도로
      en: On city streets with constant traffic
    - ko: 다리 위와 그늘진 터널 출입구
      en: On bridges and at shaded tunnel mouths
      correct: true
    - ko: 바깥바람이 닿지 않는 긴 터널의 한가운데
      en: Deep inside long, sheltered tunnels
  explanation:
    ko: 다리는 땅의 열을 받지 못하고 위아래로 식으며, 그늘진 터널 출입구는 습기가 잘 마르지 않아 먼저 업니다. 터널 깊은 곳은 온도 변화가 작습니다. 살얼음은 젖은 노면처럼 보이므로 이런 곳에서는 미리 감속해야 합니다.
    en: Bridges cool from above and below, and shaded tunnel mouths stay damp, so both freeze first. Deep inside a tunnel the temperature changes little. Black ice looks like a wet road, so slow down before you reach such places.

- id: Q0728
  classes: [C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 빙판길에서 차의 뒷부분이 오른쪽으로 미끄러지기 시작했다. 올바른 조작은?
    en: On ice, the rear of your car starts to slide to the right. What should you do?
  options:
    - ko: 가속 페달에서 발을 천천히 떼고 핸들을 오른쪽으로 돌린다.
      en: Ease off the accelerator and steer to the right.
      correct: true
    - ko: 가속 페달에서 발을 천천히 떼고 핸들을 왼쪽으로 돌린다.
      en: Ease off the accelerator and steer to the left.
    - ko: 핸들을 그대로 잡고 주차 브레이크를 힘껏 건다.
      en: Hold the wheel still and apply the parking brake.
    - ko: 브레이크를 힘껏 밟으면서 핸들을 왼쪽으로 돌린다.
      en: Brake as hard as you can and steer to the left.
  explanation:
    ko: 뒷부분이 미끄러지면 그 미끄러지는 쪽으로 핸들을 돌려야 차체가 바로 섭니다. 반대쪽으로 돌리거나 주차 브레이크로 뒷바퀴를 잠그면 차가 더 크게 회전합니다.
    en: Steer the way that the rear is sliding to bring the car straight. Steering the other way, or locking the rear wheels with the parking brake, makes the car spin further.

- id: Q0729
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 짙은 안개 속에서의 안전한 운전방법은?
    en: What is the safe way to drive in thick fog?
  options:
    - ko: 멀리 볼 수 있도록 상향등을 켜고 달린다.
      en: Use full beam so that you can see further ahead.
    - ko: 앞차의 미등을 놓치지 않도록 가까이 따라간다.
      en: Stay close enough to keep the tail lights ahead in view.
    - ko: 길을 벗어나지 않도록 중앙선을 밟고 달린다.
      en: Drive along the centre line so as not to leave the road.
    - ko: 하향등을 켜고 감속하며 차간거리를 늘린다.
      en: Use dipped headlights, slow down and leave a longer gap.
      correct: true
  explanation:
    ko: 안개 속에서는 하향등과, 있다면 안개등을 켜고 보이는 거리 안에서 멈출 수 있게 속도를 줄입니다. 상향등은 안개에 반사되어 시야를 더 흐리게 하고, 앞차에 붙어 가면 급정지에 대처할 수 없습니다.
    en: Use dipped headlights, and fog lights if fitted, and go slowly enough to stop within the distance you can see. Full beam reflects off the fog and worsens your view, and following closely leaves no room to stop.

- id: Q0730
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 집중호우로 앞의 지하차도에 물이 차오르고 있고 깊이를 알 수 없다. 올바른 행동은?
    en: In a downpour, water of unknown depth is rising in the underpass ahead. What should you do?
  options:
    - ko: 저단 기어로 멈추지 않고 통과한다.
      en: Drive through in low gear without stopping.
    - ko: 앞서가는 큰 차의 바로 뒤를 따라간다.
      en: Follow close behind a larger vehicle.
    - ko: 진입하지 않고 다른 길로 돌아간다.
      en: Stay out and take another route.
      correct: true
    - ko: 물이 더 차기 전에 속도를 높여 통과한다.
      en: Speed through before it gets any deeper.
  explanation:
    ko: 지하차도는 몇 분 만에도 물에 잠길 수 있으므로 물이 차기 시작하면 들어가지 말아야 합니다. 저단 기어로 통과하는 요령은 얕은 것이 확인된 물웅덩이에서만 쓸 수 있습니다.
    en: An underpass can flood within minutes, so do not enter once water is collecting. Driving through in low gear is only for water that you know to be shallow.

- id: Q0731
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 밤에 마주 오는 차의 전조등 때문에 눈이 부실 때 시선을 두는 방법으로 옳은 것은?
    en: Where should you look when oncoming headlights dazzle you at night?
  options:
    - ko: 눈이 빨리 적응하도록 불빛을 똑바로 본다.
      en: Look straight at the lights so that your eyes adjust.
    - ko: 속도를 줄이고 도로의 오른쪽 가장자리 쪽을 본다.
      en: Slow down and look towards the right edge of the road.
      correct: true
    - ko: 상대 차와의 간격을 재도록 중앙선 너머를 본다.
      en: Look across the centre line to judge the gap between you.
    - ko: 상대 차가 지나갈 때까지 계기판을 내려다본다.
      en: Look down at the instruments until it has gone by.
  explanation:
    ko: 강한 불빛을 직접 보면 몇 초 동안 앞이 보이지 않을 수 있으므로 시선을 약간 오른쪽으로 돌리고 감속합니다. 도로에서 눈을 아주 떼면 불빛에 가려진 보행자를 놓치게 됩니다.
    en: Looking at bright lights can blind you for several seconds, so shift your gaze slightly to the right and slow down. If you take your eyes off the road altogether, you may miss a pedestrian hidden in the glare.
