- id: Q0901
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 2]
  text:
    ko: 도로교통법상 원동기장치자전거에 해당하는 것 2가지는?
    en: Which two are mopeds under the Road Traffic Act?
  options:
    - ko: 배기량 150시시인 이륜자동차
      en: A 150 cc motorcycle
    - ko: 법정 요건을 갖춘 페달 보조 방식의 전기자전거
      en: A legal electric bicycle whose motor only assists pedalling
    - ko: 배기량 125시시인 이륜자동차
      en: A 125 cc motorcycle
      correct: true
    - ko: 최고정격출력 11킬로와트인 전기 이륜자동차
      en: An electric motorcycle with a maximum rated output of 11 kW
      correct: true
  explanation:
    ko: 원동기장치자전거는 배기량 125시시 이하, 전기 동력이면 최고정격출력 11킬로와트 이하인 차입니다. 125시시를 넘는 이륜자동차는 자동차이고, 법정 요건을 갖춘 페달 보조 전기자전거는 자전거입니다.
    en: A moped has an engine of up to 125 cc, or an electric motor rated at up to 11 kW. A larger motorcycle is a motor vehicle, and a pedal-assisted electric bicycle that meets the legal conditions is a bicycle.

- id: Q0902
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 2]
  text:
    ko: 개인형 이동장치의 기준으로, 전동기가 작동하지 않아야 하는 속도와 차체 중량이 옳게 짝지어진 것은?
    en: At what speed must the motor of a personal mobility device cut out, and what may the device weigh?
  options:
    - ko: 시속 20킬로미터 이상, 25킬로그램 미만
      en: At 20 km/h; under 25 kg
    - ko: 시속 25킬로미터 이상, 30킬로그램 미만
      en: At 25 km/h; under 30 kg
      correct: true
    - ko: 시속 25킬로미터 이상, 40킬로그램 미만
      en: At 25 km/h; under 40 kg
    - ko: 시속 30킬로미터 이상, 25킬로그램 미만
      en: At 30 km/h; under 25 kg
  explanation:
    ko: 개인형 이동장치는 시속 25킬로미터 이상에서 전동기가 작동하지 않고 차체 중량이 30킬로그램 미만이어야 합니다. 속도가 25, 중량이 30이라는 두 숫자를 바꿔 기억하기 쉽습니다.
    en: The motor of a personal mobility device must cut out at 25 km/h, and the device must weigh under 30 kg. The two figures are easily swapped.

- id: Q0903
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule 2-3, act 2, bicycle-act 2]
  text:
    ko: 속도·중량 기준과 안전확인 신고 요건을 갖추었을 때 개인형 이동장치에 해당하는 것 2가지는?
    en: Assuming they meet the speed, weight and safety certification conditions, which two are personal mobility devices?
  options:
    - ko: 전동이륜평행차
      en: A two-wheeled self-balancing scooter
      correct: true
    - ko: 전동외륜보드(외발 전동휠)
      en: An electric unicycle
    - ko: 페달을 밟아야만 전동기가 작동하는 자전거
      en: A bicycle whose motor works only while you pedal
    - ko: 전동기의 힘만으로 움직일 수 있는 자전거
      en: A bicycle that can run on its motor alone
      correct: true
  explanation:
    ko: 개인형 이동장치는 전동킥보드, 전동이륜평행차, 전동기의 동력만으로 움직일 수 있는 자전거의 세 종류입니다. 외발 전동휠은 이 목록에 없고, 페달 보조 방식의 전기자전거는 자전거로 분류됩니다.
    en: The three kinds of personal mobility device are electric scooters, two-wheeled self-balancing scooters and bicycles that can run on the motor alone. Electric unicycles are not on the list, and pedal-assisted bicycles are classed as bicycles.

- id: Q0904
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 43, act 80(1), act 82(1), rule annex 18, decree annex 8]
  text:
    ko: 최고속도가 시속 25킬로미터인 전동킥보드(개인형 이동장치)를 도로에서 운전할 수 있는 사람은?
    en: Who may ride an electric scooter (a personal mobility device with a top speed of 25 km/h) on the road?
  options:
    - ko: 원동기장치자전거면허를 가진 16세
      en: A 16-year-old with a moped licence
      correct: true
    - ko: 보호자의 동의를 받은 15세
      en: A 15-year-old with a parent's consent
    - ko: 제2종 보통면허가 정지 중인 30세
      en: A 30-year-old whose class 2 licence is suspended
    - ko: 면허 없이 대여 업체의 안전교육을 받은 20세
      en: An unlicensed 20-year-old trained by the hire firm
  explanation:
    ko: 개인형 이동장치를 운전하려면 16세부터 받을 수 있는 원동기장치자전거면허나 이를 운전할 수 있는 다른 면허가 있어야 합니다. 성인이라도 면허가 없거나 정지 중이면 무면허 운전으로 범칙금 10만 원이 부과됩니다.
    en: A personal mobility device needs a moped licence, available from age 16, or another licence that covers mopeds. An adult with no licence or a suspended one is riding unlicensed, with an on-the-spot fine of 100,000 won.

- id: Q0905
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 18, act 2]
  text:
    ko: 배기량 250시시인 이륜자동차를 운전할 수 있는 면허는?
    en: Which licence lets you ride a 250 cc motorcycle?
  options:
    - ko: 제1종 대형면허
      en: Class 1 large
    - ko: 제1종 보통면허
      en: Class 1 ordinary
    - ko: 제2종 소형면허
      en: Class 2 small
      correct: true
    - ko: 원동기장치자전거면허
      en: Moped
  explanation:
    ko: 125시시를 넘는 이륜자동차는 제2종 소형면허가 있어야 운전할 수 있습니다. 제1종 대형·보통면허나 원동기장치자전거면허로 탈 수 있는 이륜차는 원동기장치자전거까지입니다.
    en: A motorcycle over 125 cc needs a class 2 small licence. Class 1 large, class 1 ordinary and moped licences cover two-wheelers only up to moped size.

- id: Q0906
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 50(3), decree annex 8, decree annex 6]
  text:
    ko: 배기량 110시시 원동기장치자전거에 동승자를 태울 때 안전모에 관한 설명으로 옳은 것은?
    en: You carry a passenger on a 110 cc moped. Which is true of helmets?
  options:
    - ko: 운전자는 의무이지만 성인 동승자는 본인의 선택이다.
      en: You must wear one, but an adult passenger may choose.
    - ko: 운전자가 착용하고 동승자에게도 착용하게 해야 한다.
      en: You must wear one and make sure your passenger does too.
      correct: true
    - ko: 안전모가 하나뿐이면 동승자가 착용하면 된다.
      en: If there is just one helmet, it is enough for the passenger to wear it.
    - ko: 제한속도가 시속 30킬로미터인 도로에서는 면제된다.
      en: Neither of you needs one on roads with a 30 km/h limit.
  explanation:
    ko: 운전자는 승차용 안전모를 쓰고 동승자에게도 쓰게 해야 하며, 나이나 도로의 제한속도에 따른 예외는 없습니다. 운전자가 쓰지 않으면 범칙금 2만 원, 동승자에게 쓰게 하지 않으면 과태료 2만 원이 운전자에게 부과됩니다.
    en: The rider must wear a motorcycle helmet and make the passenger wear one, whatever their age or the speed limit. The rider pays a 20,000 won on-the-spot fine for going without, and a 20,000 won administrative fine for a bare-headed passenger.

- id: Q0907
  classes: [MOPED]
  source: [rule 32(1)]
  text:
    ko: 이륜자동차 승차용 안전모의 기준으로 옳은 것 2가지는?
    en: Which two standards must a motorcycle helmet meet?
  options:
    - ko: 턱까지 얼굴 전체를 덮는 형태일 것
      en: It is a full-face type that covers the chin.
    - ko: 무게가 2킬로그램 이하일 것
      en: It weighs no more than 2 kg.
      correct: true
    - ko: 뒷부분에 야간 운행용 반사체가 붙어 있을 것
      en: It has a reflector on the back for night riding.
      correct: true
    - ko: 겉면이 흰색이나 노란색 등 밝은색일 것
      en: Its shell is a bright colour, such as white or yellow.
  explanation:
    ko: 승차용 안전모는 2킬로그램 이하이고 뒷부분에 반사체가 있어야 합니다. 또한 청력에 현저한 장애를 주지 않아야 하고, 충격으로 쉽게 벗겨지지 않게 고정할 수 있어야 합니다. 얼굴 전체를 덮는 형태나 색깔은 기준에 들어 있지 않습니다.
    en: A motorcycle helmet must weigh 2 kg or less and have a reflector on the back. It must not seriously impair hearing, and must fasten so that it does not come off easily on impact. The standards do not require a full-face type or any colour.

- id: Q0908
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 50(4), decree annex 8]
  text:
    ko: 안전모를 쓰지 않고 도로에서 전동킥보드(개인형 이동장치)를 운전한 사람의 범칙금은?
    en: What is the on-the-spot fine for riding an electric scooter (a personal mobility device) on the road without a helmet?
  options:
    - ko: 2만 원
      en: 20,000 won
      correct: true
    - ko: 3만 원
      en: 30,000 won
    - ko: 4만 원
      en: 40,000 won
    - ko: 10만 원
      en: 100,000 won
  explanation:
    ko: 개인형 이동장치 운전자가 안전모를 쓰지 않으면 범칙금 2만 원입니다. 4만 원은 승차정원 초과, 10만 원은 무면허 운전이나 음주운전의 범칙금입니다.
    en: Riding a personal mobility device without a helmet costs 20,000 won. The 40,000 won fine is for carrying too many people, and 100,000 won is for riding unlicensed or drunk.

- id: Q0909
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 50(10), rule 33-3]
  text:
    ko: 개인형 이동장치의 승차정원에 관한 설명으로 옳은 것은?
    en: Which is true of how many people a personal mobility device may carry?
  options:
    - ko: 전동이륜평행차에는 어린이 1명을 더 태울 수 있다.
      en: A self-balancing scooter may carry the rider and a child.
    - ko: 전동킥보드에는 모두 안전모를 쓰면 2명이 탈 수 있다.
      en: An electric scooter may carry two if both wear helmets.
    - ko: 전동기만으로 움직이는 자전거에는 3명까지 탈 수 있다.
      en: A bicycle that runs on its motor alone may carry three.
    - ko: 전동킥보드에는 운전자 1명만 탈 수 있다.
      en: An electric scooter may carry only the rider.
      correct: true
  explanation:
    ko: 전동킥보드와 전동이륜평행차의 승차정원은 1명이고, 전동기의 동력만으로 움직일 수 있는 자전거는 2명입니다. 동승자가 어린이이거나 안전모를 써도 정원은 늘지 않습니다.
    en: Electric scooters and self-balancing scooters may carry one person, and bicycles that can run on the motor alone may carry two. A helmet or a small passenger does not raise the limit.

- id: Q0910
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 44(1), act 44(4), act 156, decree annex 8]
  text:
    ko: 혈중알코올농도 0.05퍼센트 상태로 전동킥보드(개인형 이동장치)를 운전하였다. 범칙금은?
    en: Someone rides an electric scooter (a personal mobility device) with a blood alcohol level of 0.05%. What is the on-the-spot fine?
  options:
    - ko: 3만 원
      en: 30,000 won
    - ko: 5만 원
      en: 50,000 won
    - ko: 10만 원
      en: 100,000 won
      correct: true
    - ko: 13만 원
      en: 130,000 won
  explanation:
    ko: 개인형 이동장치도 혈중알코올농도 0.03퍼센트 이상이면 음주운전이며 범칙금은 10만 원입니다. 13만 원은 음주 측정에 불응한 경우, 3만 원은 자전거 음주운전의 금액입니다.
    en: The 0.03% limit applies to personal mobility devices too, and the fine is 100,000 won. Refusing a breath test costs 130,000 won, while 30,000 won is the fine for drunk cycling.

- id: Q0911
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 44(1), act 44(2), act 44(4), decree annex 8]
  text:
    ko: 자전거 음주운전에 관한 설명으로 옳은 것은?
    en: Which is true of cycling after drinking?
  options:
    - ko: 혈중알코올농도 0.03퍼센트 이상이면 범칙금 대상이다.
      en: You can be fined from a blood alcohol level of 0.03%.
      correct: true
    - ko: 자전거도로에서 타는 경우에는 음주운전이 되지 않는다.
      en: It is no offence as long as you keep to a cycle path.
    - ko: 혈중알코올농도 0.08퍼센트 미만이면 위반이 아니다.
      en: It is no offence below a blood alcohol level of 0.08%.
    - ko: 면허가 필요 없으므로 음주 측정에 응할 의무가 없다.
      en: You may refuse a breath test, as cycling needs no licence.
  explanation:
    ko: 자전거에도 혈중알코올농도 0.03퍼센트 기준이 적용되고, 자전거도로에서도 마찬가지입니다. 음주운전의 범칙금은 3만 원이며, 술에 취했다고 볼 만한 운전자가 측정에 불응하면 10만 원입니다.
    en: The 0.03% limit applies to cyclists, on cycle paths as well. The fine is 30,000 won, or 100,000 won for an apparently drunk cyclist who refuses a breath test.

- id: Q0912
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 13-2(1), act 13-2(2)]
  text:
    ko: 개인형 이동장치가 통행해야 하는 곳으로 옳은 것 2가지는?
    en: Which two statements about where to ride a personal mobility device are correct?
  options:
    - ko: 자전거도로가 따로 있으면 그 자전거도로로 통행한다.
      en: Where there is a cycle path, use it.
      correct: true
    - ko: 자전거도로가 없으면 보도의 가운데로 통행한다.
      en: Where there is no cycle path, use the middle of the pavement.
    - ko: 자전거도로가 없으면 도로 우측 가장자리에 붙어 통행한다.
      en: Where there is no cycle path, keep to the right-hand edge of the road.
      correct: true
    - ko: 자전거도로가 있어도 원동기가 있으므로 차도로 통행한다.
      en: Use the carriageway even beside a cycle path, as the device has a motor.
  explanation:
    ko: 개인형 이동장치는 자전거처럼 자전거도로가 있으면 그곳으로, 없으면 도로 우측 가장자리로 다녀야 합니다. 자전거도로가 없다는 이유만으로 보도를 달릴 수는 없습니다.
    en: Like a bicycle, a personal mobility device must use the cycle path if there is one, and otherwise the right-hand edge of the road. The lack of a cycle path does not open the pavement to it.

- id: Q0913
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 13-2(4), act 2, act 11(6)]
  text:
    ko: 통행을 허용하는 표지가 없고 차도에도 장애가 없을 때, 보도로 타고 갈 수 있는 사람은?
    en: No sign allows riding on the pavement, and the carriageway is clear. Who may ride on the pavement all the same?
  options:
    - ko: 일반 자전거를 타는 15세 중학생
      en: A 15-year-old on an ordinary bicycle
    - ko: 일반 자전거를 타는 70세 노인
      en: A 70-year-old on an ordinary bicycle
      correct: true
    - ko: 원동기를 켠 전기자전거를 타는 70세 노인
      en: A 70-year-old on an electric bicycle with the motor on
    - ko: 전동킥보드를 타는 70세 노인
      en: A 70-year-old on an electric scooter
  explanation:
    ko: 어린이(13세 미만), 노인(65세 이상)과 법령이 정한 신체장애인은 자전거를 타고 보도로 다닐 수 있습니다. 이 예외는 전동킥보드나 원동기를 끄지 않은 전기자전거에는 적용되지 않습니다.
    en: Children under 13, people aged 65 or over and certain physically disabled people may cycle on the pavement. The exception does not cover electric scooters, or electric bicycles with the motor on.

- id: Q0914
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 13-2(4)]
  text:
    ko: 도로공사로 차도를 지날 수 없어 자전거를 타고 보도로 통행할 때 옳은 방법은?
    en: Roadworks block the carriageway, so you cycle along the pavement. How must you ride?
  options:
    - ko: 건물 쪽으로 서행하고 보행자에게 방해되면 일시정지한다.
      en: Slowly on the building side, stopping if you would hinder pedestrians
    - ko: 보도 가운데로 서행하고 보행자가 있으면 벨로 비키게 한다.
      en: Slowly down the middle, ringing the bell to move pedestrians aside
    - ko: 차도 쪽으로 서행하고 보행자에게 방해되면 일시정지한다.
      en: Slowly on the kerb side, stopping if you would hinder pedestrians
      correct: true
    - ko: 차도 쪽으로 평소 속도를 유지하며 보행자 사이로 지나간다.
      en: At your usual speed on the kerb side, steering between pedestrians
  explanation:
    ko: 보도 통행이 허용되는 경우에도 보도 중앙에서 차도 쪽 또는 표지로 지정된 곳으로 서행하고, 보행자에게 방해가 되면 일시정지해야 합니다. 건물 쪽으로 달리거나 보행자를 비키게 해서는 안 됩니다.
    en: When you may use the pavement, ride slowly on the half nearer the carriageway, or where signs direct, and stop if you would hinder pedestrians. You may not take the building side or make people move.

- id: Q0915
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 13-2(6), act 27(1)]
  text:
    ko: 자전거횡단도가 없는 횡단보도로 전동킥보드 운전자가 길을 건너는 방법으로 옳은 것은?
    en: How must an electric scooter rider use a pedestrian crossing that has no cycle crossing beside it?
  options:
    - ko: 보행자의 걸음 속도에 맞추어 타고 건넌다.
      en: Ride across at the same speed as the people walking.
    - ko: 횡단보도의 가장자리를 따라 타고 건넌다.
      en: Ride across along the edge of the crossing.
    - ko: 전동킥보드에서 내려 끌거나 들고 걸어서 건넌다.
      en: Get off and walk across, pushing or carrying the scooter.
      correct: true
    - ko: 보행자가 없을 때를 기다려 타고 건넌다.
      en: Ride across once there are no pedestrians.
  explanation:
    ko: 자전거나 개인형 이동장치로 횡단보도를 이용할 때에는 내려서 끌거나 들고 걸어야 하며, 그래야 보행자로 보호받습니다. 천천히 가거나 보행자가 없어도 타고 건널 수 없습니다.
    en: To use a pedestrian crossing with a bicycle or personal mobility device, get off and push or carry it, which also gives you a pedestrian's protection. Riding across is not allowed, however slow you are or empty it is.

- id: Q0916
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 50(4), act 50(7), act 50(8), rule 33-2]
  text:
    ko: 자전거 운전자의 준수사항으로 옳은 것 2가지는?
    en: Which two rules apply to cyclists?
  options:
    - ko: 자전거도로에서는 성인도 안전모를 착용해야 한다.
      en: Adults too must wear a helmet on a cycle path.
      correct: true
    - ko: 약물의 영향으로 정상 운전이 어려울 수 있으면 운전해서는 안 된다.
      en: You must not ride when drugs may prevent you from riding properly.
      correct: true
    - ko: 뒤에 태운 사람이 성인이면 안전모를 쓰게 하지 않아도 된다.
      en: You need not make a passenger wear a helmet if they are an adult.
    - ko: 보행자를 다치게 할 금속 모서리가 드러나 있어도 서행하면 운전할 수 있다.
      en: A bicycle with dangerous bare metal edges may be ridden if you go slowly.
  explanation:
    ko: 자전거도로와 도로법상 도로에서는 나이와 관계없이 운전자가 안전모를 쓰고 동승자에게도 쓰게 해야 합니다. 약물 등으로 정상적으로 운전하지 못할 우려가 있을 때에는 운전할 수 없습니다. 보행자에게 위험한 금속 모서리는 둥글게 가공하거나 덮어야 합니다.
    en: On cycle paths and public roads, cyclists of any age must wear a helmet and make a passenger wear one. You must not ride when drugs or anything else may prevent proper riding. Metal edges that could hurt a pedestrian must be rounded or covered.

- id: Q0917
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 25(3), act 25(2)]
  text:
    ko: 자전거나 개인형 이동장치가 교차로에서 좌회전하는 방법으로 옳은 것은?
    en: How must a bicycle or personal mobility device turn left at an intersection?
  options:
    - ko: 미리 중앙선 쪽으로 옮겨 교차로의 중심 안쪽을 이용한다.
      en: Move to the centre line and pass inside the centre of the intersection.
    - ko: 미리 도로 좌측 가장자리로 건너가 모퉁이를 따라 돈다.
      en: Cross to the left-hand edge in advance and hug the corner.
    - ko: 좌회전 차로에서 기다렸다가 자동차의 뒤를 따라 돈다.
      en: Wait in the left-turn lane and follow the cars round.
    - ko: 우측 가장자리로 서행하며 교차로의 가장자리를 이용한다.
      en: Keep right and go slowly round the edge of the intersection.
      correct: true
  explanation:
    ko: 자전거와 개인형 이동장치는 미리 우측 가장자리로 붙어 서행하면서 교차로의 가장자리 부분을 이용해 좌회전합니다. 중앙선을 따라 중심 안쪽으로 도는 것은 자동차와 일반 원동기장치자전거의 방법입니다.
    en: Bicycles and personal mobility devices keep to the right-hand edge and turn left slowly round the edge of the intersection. Following the centre line and passing inside the centre is the method for cars and ordinary mopeds.

- id: Q0918
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 21(2)]
  text:
    ko: 자전거 운전자가 승객을 내려 주려고 정차한 차를 앞지르는 방법에 관한 설명으로 옳은 것은?
    en: Which is true of a cyclist passing a vehicle that has pulled up to set down a passenger?
  options:
    - ko: 우측으로 지날 때에는 차에서 내리는 사람보다 자전거가 우선한다.
      en: The cyclist has priority over people getting out when passing on the right-hand side.
    - ko: 타고 내리는 사람에 유의하며 우측으로 서행하여 지날 수 있다.
      en: The cyclist may pass slowly on the right, watching for people getting in or out.
      correct: true
    - ko: 자동차와 마찬가지로 좌측으로만 앞지를 수 있다.
      en: The cyclist may pass on the left only, just like a car.
    - ko: 벨을 울리면 속도를 줄이지 않고 우측으로 지날 수 있다.
      en: The cyclist may pass on the right at full speed after ringing the bell.
  explanation:
    ko: 자전거와 개인형 이동장치는 서행하거나 정지한 차의 우측으로 앞지를 수 있습니다. 이때 타고 내리는 사람의 안전에 유의하여 서행하고 필요하면 일시정지해야 합니다. 좌측 앞지르기 원칙에 대한 예외입니다.
    en: Bicycles and personal mobility devices may pass a slow or stopped vehicle on its right, as an exception to overtaking on the left. The rider must go slowly, and stop if need be, for people getting in or out.

- id: Q0919
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 13-2(5), act 13-2(2)]
  text:
    ko: 자전거 여러 대가 함께 차도를 통행하는 방법으로 옳은 것은? (별도의 안전표지는 없다)
    en: Several cyclists are riding together on a carriageway where no sign makes an exception. How must they ride?
  options:
    - ko: 마주 오는 차가 보이게 좌측에서 한 줄로 간다.
      en: In single file on the left, facing oncoming traffic
    - ko: 차로 하나를 채워 무리 지어 간다.
      en: In a group that fills one lane
    - ko: 우측 가장자리에서 한 줄로 간다.
      en: In single file at the right-hand edge
      correct: true
    - ko: 2대까지는 나란히 갈 수 있다.
      en: Side by side, up to two abreast
  explanation:
    ko: 자전거와 개인형 이동장치는 안전표지로 허용된 경우가 아니면 2대 이상이 나란히 차도를 달릴 수 없습니다. 2대만 나란히 가도 위반이므로 우측 가장자리에서 한 줄로 가야 합니다.
    en: Unless a sign allows it, bicycles and personal mobility devices may not ride two or more abreast on the carriageway. Even two side by side is an offence, so keep in single file at the right-hand edge.

- id: Q0920
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 50(9)]
  text:
    ko: 밤에 자전거로 도로를 통행할 때의 의무로 옳은 것은?
    en: What does the law require of a cyclist on the road at night?
  options:
    - ko: 밝은색 옷을 입었다면 등화나 발광장치는 필요 없다.
      en: Wear pale clothing, in which case no lights or luminous gear are needed.
    - ko: 가로등이 없는 구간에 한하여 전조등과 미등을 켠다.
      en: Use front and rear lights, but only on stretches with no street lighting.
    - ko: 전조등만 켜면 되고 미등이나 발광장치는 필요 없다.
      en: Use a front light, with no need for a rear light or luminous gear.
    - ko: 전조등과 미등을 켜거나 야광띠 등 발광장치를 착용한다.
      en: Use front and rear lights, or wear something luminous such as a band.
      correct: true
  explanation:
    ko: 자전거와 개인형 이동장치 운전자는 밤에 전조등과 미등을 켜거나 야광띠 등 발광장치를 착용해야 합니다. 가로등이나 밝은색 옷은 이를 대신하지 못합니다.
    en: At night, riders of bicycles and personal mobility devices must use front and rear lights or wear a luminous device such as a band. Street lighting and pale clothes are no substitute.

- id: Q0921
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 11(4), act 160(2), decree annex 6]
  text:
    ko: 보호자가 11세 자녀에게 도로에서 전동킥보드(개인형 이동장치)를 운전하게 하였다. 옳은 설명은?
    en: A parent lets an 11-year-old ride an electric scooter (a personal mobility device) on the road. Which is correct?
  options:
    - ko: 보호자에게 과태료 10만 원이 부과된다.
      en: The parent is liable to an administrative fine of 100,000 won.
      correct: true
    - ko: 자녀가 안전모를 썼다면 위반이 아니다.
      en: There is no offence if the child wears a helmet.
    - ko: 보호자에게 과태료 3만 원이 부과된다.
      en: The parent is liable to an administrative fine of 30,000 won.
    - ko: 자전거도로에서 타게 했다면 위반이 아니다.
      en: There is no offence if the child keeps to a cycle path.
  explanation:
    ko: 보호자는 13세 미만 어린이가 도로에서 개인형 이동장치를 운전하게 해서는 안 되며, 어기면 과태료 10만 원이 부과됩니다. 안전모 착용이나 자전거도로 이용은 예외가 아닙니다.
    en: A guardian must not let a child under 13 ride a personal mobility device on the road, and faces a 100,000 won administrative fine for doing so. A helmet or a cycle path makes no exception.

- id: Q0922
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [bicycle-act 2, bicycle-act 22-2, act 2, act 80(1)]
  text:
    ko: 페달을 밟을 때만 전동기가 돕는, 법정 요건을 갖춘 전기자전거에 관한 설명으로 옳은 것 2가지는?
    en: Which two are true of a legal electric bicycle whose motor only assists pedalling?
  options:
    - ko: 전동기가 있으므로 자전거도로를 이용할 수 없다.
      en: It may not use cycle paths, because it has a motor.
    - ko: 운전면허 없이 탈 수 있다.
      en: It may be ridden without a driving licence.
      correct: true
    - ko: 시속 30킬로미터까지 전동기가 작동해도 된다.
      en: Its motor may go on assisting up to 30 km/h.
    - ko: 보호자는 13세 미만 어린이가 운행하게 해서는 안 된다.
      en: A guardian must not let a child under 13 ride it.
      correct: true
  explanation:
    ko: 이런 전기자전거는 자전거이므로 면허 없이 자전거도로를 다닐 수 있지만, 13세 미만 어린이에게 운행하게 해서는 안 됩니다. 전동기는 시속 25킬로미터 이상에서 작동하지 않아야 합니다.
    en: Such a machine is a bicycle, so it needs no licence and may use cycle paths, but children under 13 must not be allowed to ride it. Its motor must cut out at 25 km/h.

- id: Q0923
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 43, act 154, act 152, decree annex 8]
  text:
    ko: 운전면허를 받은 적이 없는 사람이 도로에서 배기량 110시시 원동기장치자전거를 운전하였다. 처벌로 옳은 것은?
    en: Someone who has never held a licence rides a 110 cc moped on the road. What is the penalty?
  options:
    - ko: 범칙금 10만 원
      en: An on-the-spot fine of 100,000 won
    - ko: 20만 원 이하의 과태료
      en: An administrative fine of up to 200,000 won
    - ko: 1년 이하의 징역이나 300만 원 이하의 벌금
      en: Up to 1 year in prison or a fine of up to 3 million won
    - ko: 30만 원 이하의 벌금이나 구류
      en: A criminal fine of up to 300,000 won, or detention
      correct: true
  explanation:
    ko: 원동기장치자전거를 무면허로 운전하면 30만 원 이하의 벌금이나 구류에 처합니다. 범칙금 10만 원은 개인형 이동장치의 무면허 운전에, 1년 이하의 징역이나 300만 원 이하의 벌금은 자동차의 무면허 운전에 적용됩니다.
    en: Riding a moped unlicensed carries a criminal fine of up to 300,000 won or detention. The 100,000 won on-the-spot fine is for personal mobility devices, and up to 1 year or 3 million won is for motor vehicles.

- id: Q0924
  classes: [MOPED]
  source: [rule annex 9]
  text:
    ko: 편도 4차로인 일반도로를 직진하는 배기량 125시시 원동기장치자전거의 지정 차로는? (전용차로는 없다)
    en: Which lanes are assigned to a 125 cc moped going straight along an ordinary road with four lanes each way and no bus lane?
  options:
    - ko: 4차로만
      en: Lane 4 only
    - ko: 2차로와 3차로
      en: Lanes 2 and 3
    - ko: 1차로와 2차로
      en: Lanes 1 and 2
    - ko: 3차로와 4차로
      en: Lanes 3 and 4
      correct: true
  explanation:
    ko: 이륜자동차와 원동기장치자전거는 '오른쪽 차로'로 다녀야 하며, 편도 4차로에서는 3차로와 4차로가 이에 해당합니다. 가장 오른쪽 차로로만 다녀야 하는 것은 자전거와 개인형 이동장치입니다.
    en: Motorcycles and mopeds belong in the right-hand group of lanes, which with four lanes each way is lanes 3 and 4. It is bicycles and personal mobility devices that are confined to the far right lane.

- id: Q0925
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 13(6), bicycle-act 3]
  text:
    ko: 통행을 허용하는 안전표지가 없어도 자동차와 일반 원동기장치자전거가 다닐 수 있는 자전거도로는?
    en: Which kind of cycle path may cars and ordinary mopeds use without a sign allowing them to?
  options:
    - ko: 자전거 우선도로
      en: A bicycle-priority road
      correct: true
    - ko: 자전거 전용도로
      en: A bicycle-only path
    - ko: 자전거 전용차로
      en: A bicycle-only lane
    - ko: 자전거·보행자 겸용도로
      en: A shared cycle and pedestrian path
  explanation:
    ko: 자전거 우선도로는 자전거와 다른 차가 함께 다니도록 노면에 표시한 도로입니다. 그 밖의 자전거도로는 안전표지로 허용된 곳이 아니면 자동차나 일반 원동기장치자전거가 통행할 수 없습니다.
    en: A bicycle-priority road is marked for bicycles and other vehicles to share. Cars and ordinary mopeds must keep off every other kind of cycle path unless a sign allows them on.

- id: Q0926
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 19(2)]
  text:
    ko: 자동차나 원동기장치자전거로 같은 방향의 자전거 옆을 지날 때 법에서 정한 의무는?
    en: What does the law require when you drive or ride past a cyclist going the same way?
  options:
    - ko: 충돌을 피할 수 있는 거리를 확보한다.
      en: Leave enough room to avoid a collision.
      correct: true
    - ko: 자전거가 보도로 올라가도록 유도한 후 지나간다.
      en: Wave the cyclist onto the pavement, then pass.
    - ko: 차로를 벗어나지 않도록 자전거에 붙어 지나간다.
      en: Pass close to the cyclist so as to stay in your lane.
    - ko: 경음기를 울려 자전거를 멈추게 한 후 지나간다.
      en: Sound the horn so that the cyclist stops, then pass.
  explanation:
    ko: 같은 방향으로 가는 자전거나 개인형 이동장치에 주의하고, 그 옆을 지날 때에는 충돌을 피할 수 있는 거리를 확보해야 합니다. 공간이 부족하면 붙어 지나가거나 비키게 하지 말고 기다려야 합니다.
    en: Watch for bicycles and personal mobility devices going your way, and leave enough room to avoid a collision as you pass. If there is no room, wait rather than squeeze by or make the rider move.

- id: Q0927
  classes: [MOPED]
  source: [act 50(3), act 160(3), decree annex 6, decree annex 8]
  text:
    ko: 배기량 110시시 원동기장치자전거의 운전자가 안전모를 쓰지 않은 모습이 단속 장비에 찍혔으나 운전자에게 범칙금 통고처분을 할 수 없다. 차의 사용자에게 부과되는 과태료는?
    en: A camera records someone riding a 110 cc moped without a helmet, but no on-the-spot fine can be served on the rider. What administrative fine does the keeper of the moped receive?
  options:
    - ko: 1만 원
      en: 10,000 won
    - ko: 2만 원
      en: 20,000 won
    - ko: 3만 원
      en: 30,000 won
      correct: true
    - ko: 5만 원
      en: 50,000 won
  explanation:
    ko: 안전모 미착용이 영상으로 입증되었으나 운전자에게 범칙금을 부과할 수 없으면 차의 사용자나 고용주에게 과태료 3만 원이 부과됩니다. 2만 원은 운전자 본인에게 부과하는 범칙금입니다.
    en: When pictures prove that no helmet was worn but the rider cannot be fined, the keeper or employer receives an administrative fine of 30,000 won. The 20,000 won figure is the on-the-spot fine for the rider in person.

- id: Q0928
  classes: [MOPED]
  source: [vehicle-act 48(1), vehicle-act 49(1)]
  text:
    ko: 배기량 110시시 이륜자동차를 새로 사서 도로에서 타려고 한다. 옳은 절차는?
    en: You have bought a new 110 cc motorcycle to ride on the road. What must you do first?
  options:
    - ko: 관할 경찰서장에게 사용신고를 하고 뒤에 번호판을 붙인다.
      en: Report its use to the local police station and fit a plate at the rear.
    - ko: 시장·군수·구청장에게 사용신고를 하고 번호판은 수납함에 보관한다.
      en: Report its use to the local authority and keep the plate under the seat.
    - ko: 125시시 이하이므로 사용신고와 번호판 없이 운행한다.
      en: Nothing, as machines up to 125 cc need no report or plate.
    - ko: 시장·군수·구청장에게 사용신고를 하고 뒤에 번호판을 붙인다.
      en: Report its use to the local authority and fit a plate at the rear.
      correct: true
  explanation:
    ko: 이륜자동차는 시장·군수·구청장에게 사용신고를 하고 뒷면의 잘 보이는 곳에 번호판을 붙여야 운행할 수 있습니다. 125시시 이하라는 이유로 면제되지 않으며, 신고하는 곳은 경찰서가 아닙니다.
    en: A motorcycle must be reported to the city, county or district office and carry a plate clearly visible at the rear. Being 125 cc or less is no exemption, and the report does not go to the police.

- id: Q0929
  classes: [MOPED]
  source: [act 37(1), decree 19(1)]
  text:
    ko: 밤에 배기량 100시시 원동기장치자전거를 운행할 때 켜야 하는 등화로 법령에 정해진 것 2가지는?
    en: Which two lights does the law require on a 100 cc moped ridden at night?
  options:
    - ko: 비상점멸등
      en: The hazard lights
    - ko: 안개등
      en: A fog light
    - ko: 전조등
      en: The headlight
      correct: true
    - ko: 미등
      en: The tail light
      correct: true
  explanation:
    ko: 원동기장치자전거는 밤에 운행할 때 전조등과 미등을 켜야 합니다. 전조등만으로는 뒤차가 알아보기 어렵고, 비상점멸등과 안개등은 운행 중 켜야 하는 등화가 아닙니다.
    en: A moped must show its headlight and tail light at night. A headlight alone does not show you to traffic behind, and hazard lights and fog lights are not among the required lights.

- id: Q0930
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 13-2(3)]
  text:
    ko: 자전거 통행을 금지하는 표지가 없는 길가장자리구역에서 자전거의 통행 방법으로 옳은 것은?
    en: No sign bans bicycles from a marked roadside strip. Which is true of cycling in it?
  options:
    - ko: 보행자만 쓰는 공간이므로 자전거에서 내려서 끌고 가야 한다.
      en: You must get off and push, because the strip is reserved for people on foot.
    - ko: 통행할 수 있으나 보행자에게 방해되면 서행하거나 일시정지한다.
      en: You may ride there, slowing or stopping if you would hinder pedestrians.
      correct: true
    - ko: 어린이와 노인에 한하여 자전거를 타고 통행할 수 있다.
      en: You may ride there only if you are a child or an older person.
    - ko: 통행할 수 있고 보행자가 자전거에 길을 비켜 주어야 한다.
      en: You may ride there, and pedestrians must make way for you.
  explanation:
    ko: 자전거와 개인형 이동장치는 표지로 금지된 구간이 아니면 길가장자리구역을 다닐 수 있고, 보행자에게 방해가 되면 서행하거나 일시정지해야 합니다. 어린이와 노인 등에 대한 예외는 보도 통행에 관한 것입니다.
    en: Bicycles and personal mobility devices may use the roadside strip unless a sign bans them, and must slow or stop if they would hinder pedestrians. The exception for children and older people concerns pavements.

- id: Q0931
  classes: [MOPED]
  source: [general]
  text:
    ko: 원동기장치자전거로 젖은 노면의 굽은 길을 지날 때 가장 안전한 방법은?
    en: What is the safest way to take a bend on a moped when the road is wet?
  options:
    - ko: 속도를 유지하고 평소보다 차체를 더 깊이 기울여 돈다.
      en: Keep your speed and lean further than usual.
    - ko: 굽은 길에 들어가기 전에 앞뒤 브레이크로 충분히 감속한다.
      en: Slow down well with both brakes before you start to lean into the bend.
      correct: true
    - ko: 차체를 기울인 상태에서 앞 브레이크를 세게 잡아 감속한다.
      en: Brake hard with the front brake while leaning into the bend.
    - ko: 노면이 매끈한 차선 도색이나 맨홀 뚜껑 위를 따라 돈다.
      en: Steer over the smooth painted lines and manhole covers.
  explanation:
    ko: 차체가 바로 서 있을 때 앞뒤 브레이크를 부드럽게 써서 미리 속도를 줄여야 합니다. 기울인 채 급제동하거나 젖은 도색면과 맨홀 뚜껑을 밟으면 바퀴가 쉽게 미끄러집니다.
    en: Lose speed beforehand, using both brakes gently while the machine is upright. Hard braking while leaning, or riding over wet paint and manhole covers, easily makes a tyre slide.
