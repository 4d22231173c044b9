- id: Q1101
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 39(1), decree 22]
  text:
    ko: 도로교통법령상 적재중량이 4톤인 화물자동차에 별도의 허가 없이 실을 수 있는 화물의 최대 중량은?
    en: Under the road traffic safety limits, what is the heaviest load that a lorry with a 4-tonne load capacity may carry without a permit?
  options:
    - ko: 4톤
      en: 4 tonnes
    - ko: 4.4톤
      en: 4.4 tonnes
      correct: true
    - ko: 4.8톤
      en: 4.8 tonnes
    - ko: 5.2톤
      en: 5.2 tonnes
  explanation:
    ko: 화물자동차의 적재중량은 구조와 성능에 따른 적재중량의 110퍼센트 이내여야 하므로 4.4톤까지 실을 수 있습니다. 4.8톤은 120퍼센트여서 운행상의 안전기준을 넘습니다.
    en: A lorry may carry up to 110 per cent of its rated load capacity, which here is 4.4 tonnes. A load of 4.8 tonnes is 120 per cent and breaks the limit.

- id: Q1102
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 39(1), decree 22]
  text:
    ko: 길이가 6미터인 화물자동차의 적재 길이는 별도의 허가 없이 최대 얼마까지 허용되는가?
    en: A lorry is 6 metres long. Without a permit, what is the greatest length allowed once it is loaded?
  options:
    - ko: 6미터
      en: 6 metres
    - ko: 6.3미터
      en: 6.3 metres
    - ko: 6.6미터
      en: 6.6 metres
      correct: true
    - ko: 7.2미터
      en: 7.2 metres
  explanation:
    ko: 화물자동차의 적재 길이는 자동차 길이에 그 10분의 1을 더한 길이까지이므로 6.6미터입니다. 30센티미터를 더하는 것은 이륜자동차의 승차장치나 적재장치에 적용되는 기준입니다.
    en: The limit is the length of the vehicle plus one tenth, which here is 6.6 metres. Adding 30 centimetres is the rule for the seat or carrier of a motorcycle.

- id: Q1103
  classes: [C2, C1, LARGE_SPECIAL]
  source: [decree 22]
  text:
    ko: 따로 고시된 노선이 아닌 도로에서 화물자동차의 적재 높이 기준은?
    en: On a road that is not a specially designated route, how high may a lorry's load reach?
  options:
    - ko: 지상으로부터 4미터
      en: 4 metres above the ground
      correct: true
    - ko: 적재함 바닥으로부터 4미터
      en: 4 metres above the load bed
    - ko: 지상으로부터 4.2미터
      en: 4.2 metres above the ground
    - ko: 지상으로부터 3.5미터
      en: 3.5 metres above the ground
  explanation:
    ko: 화물자동차의 적재 높이는 적재함 바닥이 아니라 지상으로부터 재어 4미터까지입니다. 4.2미터는 도로 구조의 보전과 통행의 안전에 지장이 없다고 고시한 노선에서만 허용됩니다.
    en: A load may reach 4 metres, measured from the ground and not from the load bed. The 4.2-metre limit applies only on routes officially designated as suitable for it.

- id: Q1104
  classes: [C2, C1, LARGE_SPECIAL]
  source: [decree 22]
  text:
    ko: 운행상의 안전기준에서 정한 화물자동차의 적재 너비는?
    en: What limit do the road traffic safety rules set on the width of a lorry's load?
  options:
    - ko: 자동차의 너비에 그 너비의 10분의 1을 더한 너비
      en: The width of the vehicle plus one tenth of that width
    - ko: 적재함의 좌우에 30센티미터씩 더한 너비
      en: The load bed plus 30 centimetres on each side
    - ko: 후사경으로 뒤쪽을 확인할 수 있는 범위의 너비
      en: A width that still lets you see behind in the mirrors
      correct: true
    - ko: 통행하는 차로의 너비와 같은 너비
      en: The width of the lane you are driving in
  explanation:
    ko: 적재 너비는 후사경으로 뒤쪽을 확인할 수 있는 범위까지입니다. 10분의 1을 더하는 것은 너비가 아니라 길이의 기준입니다.
    en: A load may be only so wide that you can still check behind in the mirrors. The extra tenth applies to length, not width.

- id: Q1105
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 39(1)]
  text:
    ko: 운행상의 안전기준을 넘는 화물을 싣고 운행하려면 도로교통법상 누구의 허가를 받아야 하는가?
    en: Under the Road Traffic Act, whose permit do you need to carry a load that exceeds the safety limits?
  options:
    - ko: 도착지를 관할하는 경찰서장
      en: The local police chief for the destination
    - ko: 차를 등록한 곳의 시장·군수
      en: The mayor of the place where the lorry is registered
    - ko: 운전자 주소지의 시·도경찰청장
      en: The police commissioner for the driver's home province
    - ko: 출발지를 관할하는 경찰서장
      en: The local police chief for the place of departure
      correct: true
  explanation:
    ko: 승차 인원, 적재중량, 적재용량의 안전기준을 넘어 운행하려면 출발지를 관할하는 경찰서장의 허가를 받아야 합니다. 운행을 시작하는 곳이 기준이며 도착지나 차의 등록지는 관계없습니다.
    en: A permit to exceed the limits on passengers, weight or size comes from the local police chief for the place of departure. The destination and the place of registration do not matter.

- id: Q1106
  classes: [C2, C1, LARGE_SPECIAL]
  source: [decree 23(1)]
  text:
    ko: 경찰서장이 안전기준을 넘는 승차나 적재를 허가할 수 있는 경우 2가지는?
    en: In which two cases may the police permit a vehicle to exceed the limits on passengers or loads?
  options:
    - ko: 납품 기한을 맞추려고 상자 화물을 한 번에 모두 싣는 경우
      en: Boxed goods must all go in one trip to meet a deadline.
    - ko: 분할할 수 없어 적재 기준을 지킬 수 없는 화물을 수송하는 경우
      en: A load cannot be divided to fit within the limits.
      correct: true
    - ko: 명절에 승객이 몰려 고속버스의 승차정원을 넘는 경우
      en: A holiday rush leaves an express bus short of seats.
    - ko: 제설작업을 위하여 부득이 화물자동차의 승차정원을 넘는 경우
      en: Snow clearing makes it necessary to carry extra workers in a lorry.
      correct: true
  explanation:
    ko: 허가는 분할할 수 없는 화물을 수송할 때와, 전기·수도 공사나 제설 등 공익 작업을 위하여 부득이 화물자동차의 승차정원을 넘을 때에만 할 수 있습니다. 나누어 실을 수 있는 화물이나 승객의 증가는 허가 사유가 아닙니다.
    en: A permit is available only for an indivisible load, or for extra people in a lorry when public work such as utility repairs or snow clearing makes that unavoidable. Goods that can be split, or a surge in passengers, do not qualify.

- id: Q1107
  classes: [C2, C1, LARGE_SPECIAL]
  source: [rule 26(3)]
  text:
    ko: 안전기준을 넘는 화물의 적재허가를 받은 차가 화물의 길이 또는 폭의 양 끝에 달아야 하는 표지로 옳은 것 2가지는?
    en: You have a permit for an oversized load. Which two statements about the markers on its ends are correct?
  options:
    - ko: 낮에는 너비 30센티미터, 길이 50센티미터 이상의 빨간 헝겊을 단다.
      en: By day, use red cloth at least 30 cm wide and 50 cm long.
      correct: true
    - ko: 밤에는 반사체로 된 표지를 단다.
      en: At night, use reflective markers.
      correct: true
    - ko: 낮에는 너비 30센티미터, 길이 50센티미터 이상의 노란 헝겊을 단다.
      en: By day, use yellow cloth at least 30 cm wide and 50 cm long.
    - ko: 밤에는 반사되지 않는 흰 헝겊을 단다.
      en: At night, use plain white cloth.
  explanation:
    ko: 적재허가를 받은 화물의 양 끝에는 너비 30센티미터, 길이 50센티미터 이상의 빨간 헝겊 표지를 달아야 합니다. 밤에는 헝겊이 밝은색이어도 잘 보이지 않으므로 반사체로 된 표지를 달아야 합니다.
    en: Each end of the load must carry a red cloth marker at least 30 cm wide and 50 cm long. At night even pale cloth is hard to see, so the markers must be reflective.

- id: Q1108
  classes: [C1, LARGE_SPECIAL]
  source: [act 39(1), decree 22, safety-rule 2]
  text:
    ko: 승차정원이 15명인 승합자동차로 일반도로를 운행할 때 운전자를 포함하여 최대 몇 명까지 탈 수 있는가?
    en: A minibus has a capacity of 15 people. How many, including the driver, may it carry on an ordinary road?
  options:
    - ko: 15명
      en: "15"
      correct: true
    - ko: 16명
      en: "16"
    - ko: 17명
      en: "17"
    - ko: 18명
      en: "18"
  explanation:
    ko: 자동차의 승차 인원은 도로의 종류와 관계없이 승차정원 이내여야 하며, 승차정원에는 운전자도 포함됩니다. 110퍼센트까지 허용하는 기준은 화물의 적재중량에만 적용됩니다.
    en: A vehicle may carry no more than its rated capacity, which includes the driver, on any kind of road. The 110 per cent allowance applies only to the weight of goods.

- id: Q1109
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 39(4), act 93(1)]
  text:
    ko: 화물자동차에 실은 화물의 추락 방지에 관한 설명으로 옳은 것은?
    en: Which statement about keeping a lorry's load from falling is correct?
  options:
    - ko: 화주가 직접 실은 화물이면 운전자에게는 고정할 의무가 없다.
      en: The driver has no duty to secure goods loaded by the shipper.
    - ko: 적재중량 이내의 화물이면 고정하지 않아도 된다.
      en: A load within the weight limit does not need to be secured.
    - ko: 운전자는 덮개를 씌우거나 묶는 등 화물을 확실하게 고정해야 한다.
      en: The driver must secure it firmly, such as with a cover or straps.
      correct: true
    - ko: 고정하지 않았어도 화물이 떨어지기 전에는 위반이 아니다.
      en: An unsecured load is no offence until something actually falls off.
  explanation:
    ko: 운전자는 누가 실었든 화물이 떨어지지 않도록 확실하게 고정해야 합니다. 실제로 떨어지지 않아도 조치를 하지 않은 것 자체가 위반이며, 화물자동차 운전자는 면허 정지나 취소 처분을 받을 수도 있습니다.
    en: Whoever loaded it, the driver must secure the load so that it cannot fall. Failing to do so is an offence even if nothing falls, and it can lead to action against a lorry driver's licence.

- id: Q1110
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 49(1)]
  text:
    ko: 이삿짐을 실은 화물자동차의 좌석이 모자란다. 일행을 적재함에 태우는 것에 관한 설명으로 옳은 것은?
    en: You are moving house by lorry and there are not enough seats. May a helper ride in the load bed?
  options:
    - ko: 짐을 붙잡을 사람 한 명은 태울 수 있다.
      en: Yes, one person may ride there to steady the load.
    - ko: 거리나 속도와 관계없이 태우고 운행할 수 없다.
      en: No, whatever the distance or speed.
      correct: true
    - ko: 덮개가 있는 적재함이면 태울 수 있다.
      en: Yes, if the load bed is covered.
    - ko: 일반도로에서 서행하는 경우에는 태울 수 있다.
      en: Yes, if you drive slowly on ordinary roads.
  explanation:
    ko: 운전자는 자동차의 화물 적재함에 사람을 태우고 운행해서는 안 됩니다. 짐은 사람이 붙잡는 것이 아니라 덮개나 끈으로 고정해야 하며, 적재함에 덮개가 있어도 사람을 태울 수 없습니다.
    en: You must not drive with anyone in the load bed, covered or not. A load has to be secured with covers or straps, not held by a person.

- id: Q1111
  classes: [C1, LARGE_SPECIAL]
  source: [act 39(3), act 49(1)]
  text:
    ko: 승객을 태운 버스 운전자의 행동으로 옳은 것 2가지는?
    en: Which two are correct for the driver of a bus carrying passengers?
  options:
    - ko: 배차 시간이 늦으면 출발하면서 문을 닫는다.
      en: Close the doors while moving off if you are running late.
    - ko: 전세버스에서는 승객 모두가 동의하면 춤을 추게 두고 운행한다.
      en: On a chartered bus, let passengers dance if they all agree.
    - ko: 타고 내리는 승객이 떨어지지 않도록 문을 정확히 닫고 출발한다.
      en: Close the doors properly before moving off, so that nobody falls.
      correct: true
    - ko: 승객이 통로에서 춤을 추며 소란을 피우면 그만두게 한 뒤 운행한다.
      en: Put a stop to rowdy dancing in the aisle before driving on.
      correct: true
  explanation:
    ko: 운전자는 승객이 떨어지지 않도록 문을 정확히 여닫아야 하고, 안전운전에 현저히 장해가 되는 춤 등의 소란행위를 내버려 둔 채 운행해서는 안 됩니다. 전세버스이거나 승객이 동의했더라도 운전자의 의무는 같습니다.
    en: The driver must work the doors so that nobody falls, and must not drive on while dancing or other disorder seriously hinders safe driving. A private charter or the passengers' consent makes no difference.

- id: Q1112
  classes: [C1, LARGE_SPECIAL]
  source: [act 50(5), rule 33]
  text:
    ko: 운행기록계를 설치해야 하는 사업용 자동차의 운전에 관한 설명으로 옳은 것은?
    en: A commercial vehicle is required to have a tachograph. Which statement is correct?
  options:
    - ko: 운행기록계가 고장 나 사용할 수 없으면 운전해서는 안 된다.
      en: It must not be driven while the tachograph is out of order.
      correct: true
    - ko: 운행기록계가 고장 난 동안에는 운행일지를 손으로 쓰면 운전할 수 있다.
      en: A handwritten log will do while the tachograph is broken.
    - ko: 승객이나 화물이 없을 때에는 운행기록계를 떼어 내도 된다.
      en: The tachograph may be taken out when the vehicle is running empty.
    - ko: 운행기록계는 고속도로를 운행할 때에만 사용하면 된다.
      en: The tachograph needs to be used only on expressways.
  explanation:
    ko: 운행기록계가 없거나 고장 등으로 사용할 수 없는 차를 운전하는 것과, 운행기록계를 원래 목적대로 사용하지 않고 운전하는 것은 모두 금지됩니다. 수기 기록으로 대신할 수 있다는 예외는 없습니다.
    en: You must not drive such a vehicle if its tachograph is missing or unusable, or without using it for its intended purpose. The Act makes no exception for a handwritten log.

- id: Q1113
  classes: [C2, C1, LARGE_SPECIAL]
  source: [rule 20]
  text:
    ko: 견인자동차가 아닌 총중량 6톤의 화물자동차로 총중량 1.5톤의 고장 난 승용자동차를 일반도로에서 견인할 때의 최고속도는?
    en: A lorry of 6 tonnes gross weight, which is not a purpose-built towing vehicle, tows a broken-down car of 1.5 tonnes gross weight on an ordinary road. What is the maximum speed?
  options:
    - ko: 시속 25킬로미터
      en: 25 km/h
    - ko: 시속 30킬로미터
      en: 30 km/h
      correct: true
    - ko: 시속 40킬로미터
      en: 40 km/h
    - ko: 시속 50킬로미터
      en: 50 km/h
  explanation:
    ko: 총중량 2톤 미만인 자동차를 총중량이 그 3배 이상인 자동차로 견인할 때에는 시속 30킬로미터 이내로 통행합니다. 시속 25킬로미터는 이 조건에 맞지 않거나 이륜자동차가 견인하는 경우의 기준입니다.
    en: The limit is 30 km/h when the towed vehicle weighs under 2 tonnes gross and the towing vehicle at least three times as much. The 25 km/h limit applies in other cases, and when a motorcycle does the towing.

- id: Q1114
  classes: [LARGE_SPECIAL]
  source: [rule annex 18]
  text:
    ko: 제1종 보통면허로 운전할 수 있는 화물자동차로 총중량 2톤의 트레일러를 견인하려 한다. 필요한 면허는?
    en: You want to tow a trailer of 2 tonnes gross weight behind a lorry that your class 1 ordinary licence covers. What licence do you need?
  options:
    - ko: 제1종 보통면허에 더하여 구난차면허
      en: A recovery vehicle licence as well
    - ko: 제1종 보통면허에 더하여 제1종 대형면허
      en: A class 1 large licence as well
    - ko: 다른 면허 없이 제1종 보통면허
      en: Only the class 1 ordinary licence
    - ko: 제1종 보통면허에 더하여 소형견인차면허 또는 대형견인차면허
      en: A small or large towing licence as well
      correct: true
  explanation:
    ko: 총중량 750킬로그램 초과 3톤 이하의 피견인자동차를 끌려면 견인하는 차의 면허와 함께 소형견인차면허나 대형견인차면허가 있어야 합니다. 보통면허나 대형면허만으로는 750킬로그램까지만 견인할 수 있고, 3톤을 넘으면 대형견인차면허가 필요합니다.
    en: A trailer of over 750 kg and up to 3 tonnes gross needs a small or large towing licence in addition to the licence for the towing vehicle. An ordinary or large licence alone covers trailers up to 750 kg, and above 3 tonnes the large towing licence is required.

- id: Q1115
  classes: [C1, LARGE_SPECIAL]
  source: [rule annex 18]
  text:
    ko: 위험물 등을 운반하는 화물자동차 중 제1종 대형면허가 있어야 운전할 수 있는 것은?
    en: Which lorry carrying dangerous goods may be driven only with a class 1 large licence?
  options:
    - ko: 적재중량 2톤, 적재용량 2,000리터인 차
      en: One with a capacity of 2 tonnes and 2,000 litres
    - ko: 적재중량 3톤, 적재용량 3,000리터인 차
      en: One with a capacity of 3 tonnes and 3,000 litres
    - ko: 적재중량 4톤, 적재용량 4,000리터인 차
      en: One with a capacity of 4 tonnes and 4,000 litres
      correct: true
    - ko: 적재중량 2.5톤, 적재용량 3,000리터인 차
      en: One with a capacity of 2.5 tonnes and 3,000 litres
  explanation:
    ko: 위험물 등을 운반하는 화물자동차는 적재중량 3톤 또는 적재용량 3,000리터를 초과하면 제1종 대형면허가 필요합니다. 정확히 3톤, 3,000리터인 차까지는 제1종 보통면허로 운전할 수 있습니다.
    en: A dangerous goods lorry needs a class 1 large licence if its capacity exceeds 3 tonnes or 3,000 litres. Up to and including those figures, a class 1 ordinary licence is enough.

- id: Q1116
  classes: [C1, LARGE_SPECIAL]
  source: [rule annex 9]
  text:
    ko: 편도 4차로 일반도로에서 가장 오른쪽 차로로 통행해야 하는 차 2가지는?
    en: On an ordinary road with four lanes each way, which two vehicles must keep to the rightmost lane?
  options:
    - ko: 승객을 태운 45인승 전세버스
      en: A 45-seat bus carrying passengers
    - ko: 화약류를 운반하는 화물자동차
      en: A lorry carrying explosives
      correct: true
    - ko: 액화석유가스를 운반하는 탱크로리
      en: A tanker carrying liquefied petroleum gas
      correct: true
    - ko: 철근을 운반하는 25톤 화물자동차
      en: A 25-tonne lorry carrying steel bars
  explanation:
    ko: 화약류, 고압가스, 액화석유가스, 지정수량 이상의 위험물 등을 운반하는 자동차는 가장 오른쪽 차로로 통행해야 합니다. 대형 승합자동차와 일반 화물자동차는 크거나 무거워도 오른쪽 차로인 3·4차로를 모두 이용할 수 있습니다.
    en: Vehicles carrying explosives, high-pressure gas, LPG and other listed dangerous goods must use the rightmost lane. Large buses and ordinary lorries, however heavy, may use both of the right lanes, which are lanes 3 and 4.

- id: Q1117
  classes: [LARGE_SPECIAL]
  source: [decree 19(1)]
  text:
    ko: 밤에 도로에서 견인되는 차가 켜야 하는 등화를 모두 나열한 것은?
    en: Which is the full list of lights that a vehicle being towed must show at night?
  options:
    - ko: 전조등, 미등, 차폭등
      en: Headlights, tail lights and side lights
    - ko: 미등, 번호등, 실내조명등
      en: Tail lights, number plate light and interior light
    - ko: 전조등, 차폭등, 번호등
      en: Headlights, side lights and number plate light
    - ko: 미등, 차폭등, 번호등
      en: Tail lights, side lights and number plate light
      correct: true
  explanation:
    ko: 견인되는 차는 미등, 차폭등, 번호등을 켜야 합니다. 앞을 비추는 전조등은 견인하는 차가 켜므로 견인되는 차에는 요구되지 않습니다.
    en: A towed vehicle must show its tail lights, side (position) lights and number plate light. The towing vehicle lights the road, so headlights are not required on the one behind.

- id: Q1118
  classes: [C1, LARGE_SPECIAL]
  source: [decree 19(1)]
  text:
    ko: 밤에 운행할 때 전조등, 차폭등, 미등, 번호등 외에 실내조명등도 켜야 하는 차 2가지는?
    en: Which two vehicles must also have their interior lights on when driven at night?
  options:
    - ko: 승합자동차
      en: A bus
      correct: true
    - ko: 사업용 화물자동차
      en: A lorry in commercial haulage service
    - ko: 구난형 특수자동차
      en: A recovery vehicle
    - ko: 여객자동차운송사업용 승용자동차
      en: A car in passenger service, such as a taxi
      correct: true
  explanation:
    ko: 실내조명등은 승합자동차와 택시 같은 여객자동차운송사업용 승용자동차가 켜야 합니다. 화물자동차와 특수자동차는 사업용이라도 해당하지 않습니다.
    en: Interior lights are required in buses and in cars used for a passenger transport business, such as taxis. Lorries and special vehicles are not covered, even in commercial use.

- id: Q1119
  classes: [C1, LARGE_SPECIAL]
  source: [safety-rule 54(2), safety-rule 54(3)]
  text:
    ko: 승합자동차와 차량총중량 3.5톤 초과 화물자동차에 설치하는 최고속도제한장치의 제한속도로 옳은 것은?
    en: Buses, and lorries over 3.5 tonnes gross weight, must have speed limiters. What are the highest settings allowed?
  options:
    - ko: 승합 시속 100킬로미터, 화물 시속 80킬로미터
      en: Buses 100 km/h, lorries 80 km/h
    - ko: 승합 시속 110킬로미터, 화물 시속 90킬로미터
      en: Buses 110 km/h, lorries 90 km/h
      correct: true
    - ko: 승합 시속 110킬로미터, 화물 시속 100킬로미터
      en: Buses 110 km/h, lorries 100 km/h
    - ko: 승합 시속 120킬로미터, 화물 시속 90킬로미터
      en: Buses 120 km/h, lorries 90 km/h
  explanation:
    ko: 최고속도제한장치는 승합자동차가 시속 110킬로미터, 차량총중량 3.5톤을 초과하는 화물·특수자동차가 시속 90킬로미터를 넘지 못하게 하는 구조여야 합니다. 시속 100킬로미터와 80킬로미터는 장치의 기준이 아니라 편도 2차로 이상 고속도로의 기본 최고속도입니다.
    en: A limiter must hold a bus to 110 km/h, and a lorry or special vehicle over 3.5 tonnes gross to 90 km/h. The figures of 100 and 80 km/h are the standard limits on multi-lane expressways, not limiter settings.

- id: Q1120
  classes: [LARGE_SPECIAL]
  source: [safety-rule 4(1)]
  text:
    ko: 자동차 안전기준상 견인차와 트레일러를 연결한 연결자동차의 길이는 원칙적으로 최대 얼마인가?
    en: Under the vehicle safety standards, what is the normal maximum length of a tractor unit and trailer coupled together?
  options:
    - ko: 12미터
      en: 12 metres
    - ko: 13미터
      en: 13 metres
    - ko: 15미터
      en: 15 metres
    - ko: 16.7미터
      en: 16.7 metres
      correct: true
  explanation:
    ko: 연결자동차의 길이는 16.7미터를 초과할 수 없습니다. 13미터는 연결하지 않은 자동차 한 대의 길이 기준입니다.
    en: A coupled combination must not be longer than 16.7 metres. Thirteen metres is the limit for a single vehicle.

- id: Q1121
  classes: [LARGE_SPECIAL]
  source: [safety-rule 6(1)]
  text:
    ko: 자동차 안전기준상 화물자동차와 특수자동차의 차량총중량과 축하중의 한도는?
    en: Under the vehicle safety standards, what are the limits on gross weight and axle load for lorries and special vehicles?
  options:
    - ko: 차량총중량 30톤, 축하중 10톤
      en: 30 tonnes gross and 10 tonnes per axle
    - ko: 차량총중량 40톤, 축하중 15톤
      en: 40 tonnes gross and 15 tonnes per axle
    - ko: 차량총중량 40톤, 축하중 10톤
      en: 40 tonnes gross and 10 tonnes per axle
      correct: true
    - ko: 차량총중량 30톤, 축하중 5톤
      en: 30 tonnes gross and 5 tonnes per axle
  explanation:
    ko: 화물자동차와 특수자동차는 차량총중량 40톤, 축하중 10톤, 윤중 5톤을 초과할 수 없습니다. 차량총중량 30톤은 승합자동차의 한도입니다.
    en: Lorries and special vehicles must not exceed 40 tonnes gross, 10 tonnes on an axle or 5 tonnes on a wheel. Thirty tonnes is the gross limit for buses.

- id: Q1122
  classes: [C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 차체가 긴 대형차로 우회전할 때 내륜차 때문에 특히 주의해야 할 것은?
    en: When a long vehicle turns right, its wheels do not all follow the same path. What is the main danger?
  options:
    - ko: 오른쪽 뒷바퀴가 앞바퀴보다 안쪽을 지나 보행자를 칠 수 있다.
      en: The right rear wheel cuts inside the front one and may hit a pedestrian.
      correct: true
    - ko: 오른쪽 앞바퀴가 뒷바퀴보다 안쪽을 지나 보도를 침범할 수 있다.
      en: The right front wheel cuts inside the rear one and may mount the kerb.
    - ko: 왼쪽 뒷바퀴가 앞바퀴보다 바깥쪽을 지나 중앙선을 넘을 수 있다.
      en: The left rear wheel runs outside the front one and may cross the centre line.
    - ko: 오른쪽 뒷바퀴가 앞바퀴보다 바깥쪽을 지나 옆 차와 닿을 수 있다.
      en: The right rear wheel runs outside the front one and may hit the next vehicle.
  explanation:
    ko: 회전할 때 뒷바퀴는 앞바퀴보다 안쪽을 지나며, 앞뒤 바퀴 사이가 길수록 그 차이가 커집니다. 앞바퀴가 모퉁이를 무사히 지났더라도 뒷바퀴가 보행자나 자전거를 칠 수 있으므로 오른쪽을 확인하며 천천히 돌아야 합니다.
    en: In a turn the rear wheels track inside the front ones, and the longer the wheelbase, the greater the difference. The front may clear the corner while the rear hits a pedestrian or cyclist, so turn slowly and keep checking the right side.

- id: Q1123
  classes: [C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 짐을 가득 실은 화물자동차로 긴 내리막길을 내려갈 때의 안전한 운전방법은?
    en: What is the safe way to take a fully loaded lorry down a long hill?
  options:
    - ko: 고단 기어를 유지하고 풋 브레이크를 계속 밟으며 내려간다.
      en: Stay in a high gear and keep the foot brake on all the way.
    - ko: 기어를 중립에 놓고 필요할 때마다 풋 브레이크를 밟는다.
      en: Select neutral and press the foot brake whenever it is needed.
    - ko: 풋 브레이크를 짧게 자주 밟았다 떼어 공기압을 높인다.
      en: Pump the foot brake rapidly to build up the air pressure.
    - ko: 미리 저단 기어로 바꾸고 엔진 브레이크와 보조 브레이크를 쓴다.
      en: Change down beforehand and use engine braking and the retarder.
      correct: true
  explanation:
    ko: 풋 브레이크만 계속 쓰면 과열되어 제동력이 떨어지므로, 내리막 전에 저단 기어를 넣고 엔진 브레이크와 배기 브레이크·리타더로 속도를 억제합니다. 공기식 브레이크는 자주 밟았다 떼면 압축 공기가 소모되어 오히려 압력이 낮아집니다.
    en: Constant use of the foot brake overheats it until it fades, so select a low gear before the descent and hold the speed with the engine, exhaust brake or retarder. Pumping air brakes uses up the stored air and lowers the pressure.

- id: Q1124
  classes: [LARGE_SPECIAL]
  source: [general]
  text:
    ko: 미끄러운 길에서 트레일러를 연결한 차가 급제동할 때, 견인차와 트레일러가 연결부에서 V자로 꺾이는 현상은?
    en: An articulated lorry brakes hard on a slippery road, and the tractor unit and trailer fold into a V at the coupling. What is this called?
  options:
    - ko: 스탠딩 웨이브 현상
      en: Standing wave
    - ko: 잭나이프 현상
      en: Jackknifing
      correct: true
    - ko: 페이드 현상
      en: Brake fade
    - ko: 노즈 다이브 현상
      en: Nose dive
  explanation:
    ko: 견인차의 바퀴가 접지력을 잃은 상태에서 트레일러가 뒤에서 밀면 연결부가 접히는 잭나이프 현상이 일어납니다. 미리 감속하고 급제동과 급조향을 피해야 합니다. 노즈 다이브는 제동할 때 차의 앞부분이 내려앉는 현상입니다.
    en: Jackknifing happens when the tractor unit loses grip and the trailer pushes it round. Slow down early and avoid harsh braking or steering. Nose dive is only the dipping of a vehicle's front under braking.

- id: Q1125
  classes: [LARGE_SPECIAL]
  source: [general]
  text:
    ko: 세미트레일러를 견인차에 연결한 뒤 출발하기 전에 해야 할 일 2가지는?
    en: You have coupled a semi-trailer to a tractor unit. Which two things must be done before you drive off?
  options:
    - ko: 킹핀이 커플러에 물려 잠겼는지 확인한다.
      en: Check that the kingpin is locked in the fifth wheel.
      correct: true
    - ko: 흔들림을 막도록 랜딩 기어를 지면에 닿게 내려 둔다.
      en: Leave the landing legs touching the ground for stability.
    - ko: 공기 호스와 전기 케이블을 잇고 제동과 등화를 점검한다.
      en: Connect the air lines and cable, and test the brakes and lights.
      correct: true
    - ko: 트레일러가 밀지 않도록 트레일러의 주차 브레이크를 계속 걸어 둔다.
      en: Leave the trailer's parking brake on so that it cannot push the tractor.
  explanation:
    ko: 킹핀이 확실히 잠기지 않으면 주행 중 트레일러가 분리되고, 호스와 케이블을 잇지 않으면 트레일러의 제동장치와 등화가 제대로 작동하지 않습니다. 랜딩 기어는 분리된 트레일러를 받치는 다리이므로 출발 전에 끝까지 올리고, 트레일러의 주차 브레이크도 풀어야 합니다.
    en: An unlocked kingpin can let the trailer come away, and without the lines and cable its brakes and lights will not work properly. The landing legs only support an uncoupled trailer, and must be fully raised, and the trailer's parking brake released, before you move.

- id: Q1126
  classes: [C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 화물자동차가 굽은 길에서 넘어질 위험을 줄이는 적재 방법은?
    en: How should a lorry be loaded to reduce the risk of overturning on bends?
  options:
    - ko: 무거운 짐을 아래쪽에 놓고 좌우로 고르게 싣는다.
      en: Put heavy goods at the bottom, spread evenly from side to side.
      correct: true
    - ko: 가벼운 짐이 눌려 고정되도록 무거운 짐을 위에 싣는다.
      en: Put heavy goods on top, so that they hold the light ones down.
    - ko: 내리기 쉽도록 무거운 짐을 맨 뒤에 모아 싣는다.
      en: Put heavy goods together at the very back, for easy unloading.
    - ko: 바닥 공간이 남도록 짐을 한가운데에 좁고 높게 쌓는다.
      en: Stack the goods high in the middle, to leave floor space free.
  explanation:
    ko: 무게중심이 낮고 좌우가 균형을 이룰수록 차가 잘 넘어지지 않습니다. 무거운 짐을 위에 올리면 무게중심이 높아져, 빈 차로는 문제없던 속도에서도 굽은 길에서 넘어질 수 있습니다.
    en: A lorry is most stable with a low centre of gravity and an even load. Heavy goods on top raise the centre of gravity, so it may overturn at a speed that would be safe when empty.
