- id: Q1001
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 54(1)]
  text:
    ko: 운전 중 사람을 다치게 하는 교통사고를 낸 운전자가 가장 먼저 해야 할 일은?
    en: You have injured someone in a traffic accident. What must you do first?
  options:
    - ko: 보험회사에 전화하여 사고를 접수한다.
      en: Phone your insurer to open a claim.
    - ko: 즉시 정차하여 다친 사람을 구호한다.
      en: Stop at once and help the injured person.
      correct: true
    - ko: 목격자를 찾아 누구의 과실인지 확인한다.
      en: Find witnesses and establish who was at fault.
    - ko: 가까운 경찰서로 차를 몰고 가서 신고한다.
      en: Drive to the nearest police station to report it.
  explanation:
    ko: 교통사고가 나면 즉시 정차하여 사상자를 구호하는 것이 가장 먼저입니다. 경찰 신고와 보험 접수는 그다음이며, 신고하러 간다며 다친 사람을 두고 떠나서는 안 됩니다.
    en: After an accident you must stop at once and help anyone hurt. Reporting and insurance come next, and going to report it is no reason to leave an injured person behind.

- id: Q1002
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 54(2)]
  text:
    ko: 교통사고를 경찰에 신고할 때 도로교통법상 알려야 하는 사항 2가지는?
    en: Which two things does the law require you to tell the police when reporting an accident?
  options:
    - ko: 사고가 일어난 곳
      en: Where the accident happened
      correct: true
    - ko: 당사자 사이의 과실 비율
      en: How the blame is shared between the parties
    - ko: 사상자 수와 부상 정도
      en: The number of casualties and how badly they are hurt
      correct: true
    - ko: 가입한 보험회사와 보상 한도
      en: Your insurer and the limit of your cover
  explanation:
    ko: 신고할 사항은 사고가 일어난 곳, 사상자 수와 부상 정도, 손괴한 물건과 손괴 정도, 그 밖의 조치사항입니다. 과실 비율이나 보험 내용은 신고 사항이 아닙니다.
    en: You must report the place, the casualties and their injuries, the damage, and the steps taken. Shares of blame and insurance details are not part of the report.

- id: Q1003
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 54(2)]
  text:
    ko: 교통사고를 낸 운전자가 경찰에 신고하지 않아도 되는 경우는?
    en: When does a driver not have to report an accident to the police?
  options:
    - ko: 중상을 입은 사람이 있으나 종합보험에 가입되어 있는 경우
      en: Someone is seriously hurt, but the driver is fully insured.
    - ko: 차만 손괴된 것이 분명하고 위험 방지와 소통 조치를 한 경우
      en: Clearly only vehicles are damaged, and the road is made safe and clear.
      correct: true
    - ko: 여러 명이 다쳤으나 치료비를 주기로 합의한 경우
      en: Several people are hurt, but the driver has agreed to pay them.
    - ko: 부상자가 차도에 쓰러져 있으나 보험 접수를 한 경우
      en: Someone lies hurt in the road, but the insurer has been told.
  explanation:
    ko: 차만 손괴된 것이 분명하고 도로의 위험 방지와 원활한 소통을 위한 조치를 했다면 신고하지 않아도 됩니다. 보험 가입이나 당사자 간 합의는 법에 정한 신고 면제 사유가 아닙니다.
    en: No report is needed when it is clear that only vehicles were damaged and steps have been taken to prevent danger and keep traffic moving. Insurance and private settlements are not exemptions.

- id: Q1004
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 54(1), act 156, act 2]
  text:
    ko: 주차장에서 사람이 없는 주차된 차를 긁었다. 운전자의 조치로 옳은 것은?
    en: You scrape an empty parked car in a car park. What must you do?
  options:
    - ko: 주차장은 도로가 아니므로 그대로 가도 된다.
      en: Nothing, because a car park is not a road.
    - ko: 다친 사람이 없으므로 사진만 찍어 두고 간다.
      en: Take photos and leave, as nobody is hurt.
    - ko: 피해자에게 성명과 전화번호 등 인적 사항을 알린다.
      en: Give the owner your name, phone number and other details.
      correct: true
    - ko: 10분쯤 기다려도 주인이 없으면 그대로 간다.
      en: Wait ten minutes, and leave if nobody comes.
  explanation:
    ko: 주차된 차만 손괴했더라도 즉시 정차하여 피해자에게 성명, 전화번호, 주소 등을 제공하여야 합니다. 이 의무는 도로가 아닌 주차장에도 적용되며, 어기면 20만 원 이하의 벌금이나 구류 또는 과료의 대상입니다.
    en: Even if only a parked car is damaged, you must stop and give the owner details such as your name, phone number and address. The duty also applies off the road, and breaking it carries a fine of up to 200,000 won or detention.

- id: Q1005
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 54(1), act 148]
  text:
    ko: 상대 차의 신호 위반으로 충돌 사고가 나 상대 운전자가 다쳤다. 잘못이 없는 운전자의 의무로 옳은 것은?
    en: Another driver runs a red light, hits you and is injured. You are not at fault and are unhurt. What is your duty?
  options:
    - ko: 과실이 없으므로 그대로 현장을 떠나도 된다.
      en: You may leave the scene, since you are not at fault.
    - ko: 블랙박스 영상만 나중에 경찰에 제출하면 된다.
      en: You need only hand in dashcam footage later.
    - ko: 과실이 없어도 즉시 정차하여 구호하여야 한다.
      en: You must stop and help, even though you are not at fault.
      correct: true
    - ko: 경찰공무원이 지시한 경우에만 구호하면 된다.
      en: You need to help only if the police tell you to.
  explanation:
    ko: 법은 교통사고가 나면 그 차의 운전자가 즉시 정차하여 사상자를 구호하도록 하며, 과실이 없는 운전자를 예외로 두지 않습니다. 이 조치를 하지 않으면 5년 이하의 징역이나 1천500만 원 이하의 벌금에 처할 수 있습니다.
    en: The Act requires a driver in an accident to stop at once and help anyone hurt, and makes no exception for a driver who is not at fault. Failing to do so can bring up to 5 years in prison or a fine of up to 15 million won.

- id: Q1006
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 54(5)]
  text:
    ko: 교통사고를 냈더라도 긴급한 경우 동승자에게 구호조치와 신고를 맡기고 운전을 계속할 수 있는 차 2가지는?
    en: In an urgent case, the drivers of which two vehicles may leave a passenger to give help and report an accident, and drive on?
  options:
    - ko: 승객을 태우고 공항으로 가는 택시
      en: A taxi taking a passenger to the airport
    - ko: 어린이를 태우고 등교 중인 통학버스
      en: A school bus taking children to school
    - ko: 부상자를 운반 중인 승용자동차
      en: A car carrying an injured person
      correct: true
    - ko: 우편물을 운송 중인 우편물자동차
      en: A postal vehicle carrying mail
      correct: true
  explanation:
    ko: 긴급자동차, 부상자를 운반 중인 차, 우편물자동차, 노면전차 등의 운전자는 긴급한 경우 동승자에게 조치와 신고를 맡기고 운전을 계속할 수 있습니다. 승객이나 어린이가 늦는다는 사정은 이에 해당하지 않습니다.
    en: In an urgent case, drivers of emergency vehicles, vehicles carrying an injured person, postal vehicles and trams may leave those duties to a passenger. Running late with fares or schoolchildren does not qualify.

- id: Q1007
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 54, act 55]
  text:
    ko: 교통사고 현장에서의 조치에 대한 설명으로 옳은 것은?
    en: Which statement about the scene of an accident is correct?
  options:
    - ko: 경찰공무원은 신고한 운전자에게 현장 대기를 명할 수 있다.
      en: Police may order the driver who reported it to wait there.
      correct: true
    - ko: 동승자는 운전자의 면허를 지키기 위해 신고를 막을 수 있다.
      en: A passenger may prevent a report to protect the driver's licence.
    - ko: 사상자 구호 의무는 운전자에게만 있고 승무원에게는 없다.
      en: Only the driver, and no other crew member, must help casualties.
    - ko: 경찰공무원이 현장에 있어도 경찰서에 찾아가 신고하여야 한다.
      en: You must report at a police station even if an officer is there.
  explanation:
    ko: 신고를 받은 경찰공무원은 구호와 위험 방지에 필요하면 경찰이 도착할 때까지 현장에서 기다리도록 명할 수 있습니다. 구호 의무는 승무원에게도 있고, 경찰공무원이 현장에 있으면 그에게 신고하면 되며, 누구도 구호나 신고를 방해해서는 안 됩니다.
    en: Police who take a report may order the driver to wait until they arrive, if that is needed for aid or safety. Crew members share the duty to help, a report is made to the officer at the scene if there is one, and nobody may obstruct help or reporting.

- id: Q1008
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [aggravated-act 5-3(1)]
  text:
    ko: 과실로 교통사고를 내어 피해자를 사망에 이르게 하고 구호조치 없이 도주한 운전자에 대한 처벌은? (피해자를 옮겨 유기하지는 않았다.)
    en: A driver carelessly kills someone and flees without giving help, leaving the victim where they lay. What is the penalty?
  options:
    - ko: 무기 또는 3년 이상의 징역
      en: Life imprisonment, or at least 3 years
    - ko: 5년 이하의 금고 또는 2천만 원 이하의 벌금
      en: Up to 5 years, or a fine of up to 20 million won
    - ko: 1년 이상의 징역 또는 3천만 원 이하의 벌금
      en: At least 1 year, or a fine of up to 30 million won
    - ko: 무기 또는 5년 이상의 징역
      en: Life imprisonment, or at least 5 years
      correct: true
  explanation:
    ko: 피해자를 사망에 이르게 하고 도주하거나 도주 후 피해자가 사망하면 무기 또는 5년 이상의 징역에 처하며 벌금형은 없습니다. 5년 이하의 금고 또는 2천만 원 이하의 벌금은 도주하지 않은 일반 과실 사고의 기준입니다.
    en: Fleeing a fatal accident, or one whose victim later dies, carries life imprisonment or at least 5 years, with no option of a fine. Up to 5 years or 20 million won is for an ordinary careless accident where the driver stays.

- id: Q1009
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 54(1), act 54(2)]
  text:
    ko: 부주의로 어린이와 부딪쳐 어린이의 무릎에서 피가 난다. 어린이가 괜찮다고 말할 때 도로교통법상 운전자의 조치로 옳은 것은?
    en: You carelessly knock down a child, whose knee is bleeding. The child says it is fine. What does the Road Traffic Act require?
  options:
    - ko: 괜찮다는 말을 녹음해 두고 출발한다.
      en: Record the child saying so, then drive on.
    - ko: 치료비와 명함을 어린이에게 건네고 출발한다.
      en: Give the child money for treatment and your card, then drive on.
    - ko: 보험회사에 사고를 접수하고 구호는 보험회사에 맡긴다.
      en: Tell your insurer about the accident and leave any care to them.
    - ko: 구호하고 인적 사항을 알리며 경찰에 신고한다.
      en: Help the child, give your details and report it to the police.
      correct: true
  explanation:
    ko: 사람이 다친 사고에서는 즉시 정차하여 구호하고, 인적 사항을 제공하며, 지체 없이 경찰에 신고하여야 합니다. 다친 사람이 괜찮다고 말하거나 돈과 명함을 건넸다는 것은 법에 정한 예외가 아닙니다.
    en: When someone is hurt you must stop at once, give help, provide your details and report to the police without delay. The Act makes no exception because the injured person says it is fine or has been handed money and a card.

- id: Q1010
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [accident-act 3(2)]
  text:
    ko: 사람을 다치게 하면 피해자가 처벌을 원하지 않아도 공소를 제기할 수 있는 12개 중과실 행위에 해당하는 것 2가지는?
    en: Twelve serious faults allow prosecution for an injury accident even against the victim's wishes. Which two are among them?
  options:
    - ko: 앞차와의 안전거리 미확보
      en: Following the vehicle ahead too closely
    - ko: 철길건널목 통과방법 위반
      en: Breaking the rules for level crossings
      correct: true
    - ko: 운전 중 휴대용 전화 사용
      en: Using a hand-held phone
    - ko: 보도 침범
      en: Driving onto the pavement
      correct: true
  explanation:
    ko: 철길건널목 통과방법 위반과 보도 침범은 신호 위반, 중앙선 침범, 무면허·음주운전 등과 함께 12개 중과실에 속합니다. 안전거리 미확보와 휴대용 전화 사용은 도로교통법 위반이지만 이 목록에는 없습니다.
    en: Level crossing offences and driving onto the pavement are among the twelve, along with faults such as running a red light, crossing the centre line and unlicensed or drink driving. Tailgating and phone use are offences but are not on the list.

- id: Q1011
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [accident-act 3(2)]
  text:
    ko: 과속으로 사람을 다치게 한 사고에서 종합보험 가입이나 합의와 관계없이 공소를 제기할 수 있는 과속의 기준은?
    en: A speeding driver injures someone. From what margin over the limit does the speeding allow prosecution despite full insurance or a settlement?
  options:
    - ko: 제한속도를 시속 10킬로미터 초과
      en: More than 10 km/h over
    - ko: 제한속도를 시속 20킬로미터 초과
      en: More than 20 km/h over
      correct: true
    - ko: 제한속도를 시속 30킬로미터 초과
      en: More than 30 km/h over
    - ko: 제한속도를 시속 40킬로미터 초과
      en: More than 40 km/h over
  explanation:
    ko: 제한속도를 시속 20킬로미터 초과하여 운전하다 사람을 다치게 하면 12개 중과실에 해당합니다. 그보다 작은 과속도 도로교통법 위반이지만 그것만으로 특례가 배제되지는 않습니다.
    en: Injuring someone while more than 20 km/h over the limit is one of the twelve serious faults. Lesser speeding is still an offence, but does not by itself remove the protection from prosecution.

- id: Q1012
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [accident-act 3(2), accident-act 4(1)]
  text:
    ko: 손해 전액을 보상하는 종합보험에 가입한 운전자가 과실로 사고를 냈다. 교통사고처리 특례법상 공소를 제기할 수 없는 경우는? (다른 위반은 없고 구호조치를 하였다.)
    en: A driver whose insurance covers all losses carelessly causes an accident, gives help and commits no other offence. In which case can the driver not be prosecuted?
  options:
    - ko: 전방 주시 태만으로 앞차 운전자를 사망하게 한 경우
      en: A lapse of attention kills the driver ahead.
    - ko: 전방 주시 태만으로 앞차 운전자에게 경상을 입힌 경우
      en: A lapse of attention slightly injures the driver ahead.
      correct: true
    - ko: 신호 위반으로 다른 차의 운전자에게 경상을 입힌 경우
      en: Running a red light slightly injures another driver.
    - ko: 횡단보도를 건너는 보행자에게 멈추지 않아 경상을 입힌 경우
      en: Failing to stop slightly injures a pedestrian on a crossing.
  explanation:
    ko: 종합보험에 가입되어 있으면 일반 과실로 가벼운 부상을 입힌 사고는 공소를 제기할 수 없습니다. 사망 사고와 신호 위반, 횡단보도 보행자 보호의무 위반 같은 12개 중과실 사고는 보험이 있어도 처벌 대상입니다.
    en: Full insurance bars prosecution for a slight injury caused by ordinary carelessness. It gives no protection after a death, or after one of the twelve serious faults such as running a red light or failing to protect a pedestrian on a crossing.

- id: Q1013
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [accident-act 4(1), accident-act 3(2)]
  text:
    ko: 12개 중과실이나 도주가 아닌 일반 과실 사고로 피해자가 생명이 위험한 중상해를 입었다. 운전자가 종합보험에 가입되어 있을 때 옳은 설명은?
    en: An ordinarily careless driver, with none of the twelve serious faults and no flight, leaves a victim with life-threatening injuries. The driver is fully insured. Which is correct?
  options:
    - ko: 종합보험에 가입되어 있으므로 피해자의 뜻과 관계없이 공소를 제기할 수 없다.
      en: The insurance bars prosecution, whatever the victim may want.
    - ko: 피해자가 처벌을 원하지 않는다고 밝혀도 공소를 제기할 수 있다.
      en: Prosecution may go ahead even if the victim clearly says they do not want it.
    - ko: 보험회사가 치료비를 먼저 지급하면 공소를 제기할 수 없다.
      en: Prosecution is barred once the insurer has paid for treatment.
    - ko: 피해자가 처벌을 원하지 않는다고 밝히면 공소를 제기할 수 없다.
      en: Prosecution is barred if the victim clearly says they do not want it.
      correct: true
  explanation:
    ko: 생명에 대한 위험, 불구, 불치나 난치의 질병이 생긴 중상해 사고에는 보험 가입의 특례가 적용되지 않습니다. 다만 12개 중과실이나 도주 등이 아니라면 피해자의 명시적인 의사에 반하여 공소를 제기할 수는 없습니다.
    en: Insurance gives no protection when the injury threatens life, disables or leaves an incurable or intractable illness. But without a serious fault, flight or the like, the driver still cannot be prosecuted against the victim's express wish.

- id: Q1014
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [accident-act 3(1), accident-act 3(2)]
  text:
    ko: 과실로 사망 사고를 낸 운전자가 구호조치를 하고 유족과 합의하였다. 옳은 설명은?
    en: A driver carelessly causes a death, stays to give help and later settles with the family. Which is correct?
  options:
    - ko: 합의하였으므로 공소를 제기할 수 없다.
      en: The settlement bars any prosecution of the driver.
    - ko: 합의하였더라도 형사처벌 대상이다.
      en: The driver can be prosecuted despite the settlement.
      correct: true
    - ko: 12개 중과실이 없으면 공소를 제기할 수 없다.
      en: There is no prosecution without one of the twelve serious faults.
    - ko: 처음 낸 사고라면 범칙금 납부로 끝난다.
      en: A first accident is settled with an on-the-spot fine.
  explanation:
    ko: 피해자의 뜻에 따라 공소를 제기하지 않는 특례는 부상 사고와 물적 피해 사고에만 적용됩니다. 사망 사고는 합의나 중과실 여부와 관계없이 5년 이하의 금고 또는 2천만 원 이하의 벌금 대상입니다.
    en: The victim's wishes can bar prosecution only for injury or damage to property. A fatal accident carries up to 5 years' imprisonment without labour or a fine of up to 20 million won, with or without a settlement or a serious fault.

- id: Q1015
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [rule annex 28]
  text:
    ko: 교통사고 결과에 따른 벌점에서 '사망'(1명마다 90점)은 사고 발생 시부터 몇 시간 이내에 사망한 경우인가?
    en: Each death in an accident brings 90 penalty points. For this purpose, within what time of the accident must the death occur?
  options:
    - ko: 12시간
      en: 12 hours
    - ko: 24시간
      en: 24 hours
    - ko: 48시간
      en: 48 hours
    - ko: 72시간
      en: 72 hours
      correct: true
  explanation:
    ko: 벌점 기준에서 사망은 사고 발생 시부터 72시간 이내에 사망한 경우입니다. 현장에서 또는 하루 안에 사망한 경우만을 뜻하는 것이 아닙니다.
    en: For penalty points, a death counts if it occurs within 72 hours of the accident. It is not limited to deaths at the scene or on the first day.
  recheck: true

- id: Q1016
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 사고로 쓰러진 사람이 의식은 있으나 목의 통증을 호소한다. 화재나 2차 사고의 위험이 없을 때 알맞은 조치는?
    en: A crash victim is conscious but complains of neck pain. There is no risk of fire or of being hit again. What should you do?
  options:
    - ko: 부축하여 일으킨 뒤 걸을 수 있는지 확인한다.
      en: Help them up to see whether they can walk.
    - ko: 목을 좌우로 돌려 보게 하여 다친 정도를 확인한다.
      en: Have them turn their head to see how bad it is.
    - ko: 일으켜 앉히고 물을 마시게 하여 안정시킨다.
      en: Sit them up and give them water to calm them.
    - ko: 119에 신고하고 머리와 목을 움직이지 않게 한다.
      en: Call 119 and keep the head and neck still.
      correct: true
  explanation:
    ko: 목의 통증은 척추 손상의 신호일 수 있으므로 급한 위험이 없으면 움직이지 않게 하고 구급대를 기다립니다. 일으키거나 목을 돌리게 하면 신경이 손상되어 마비가 올 수 있습니다.
    en: Neck pain may mean a spinal injury, so unless there is immediate danger keep the person still and wait for the ambulance. Sitting them up or turning the head can cause paralysis.

- id: Q1017
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 사고를 당한 성인이 반응이 없고 정상적으로 숨을 쉬지 않는다. 심폐소생술 방법으로 옳은 것 2가지는?
    en: An adult crash victim is unresponsive and not breathing normally. Which two are correct for resuscitation?
  options:
    - ko: 갈비뼈를 보호하기 위해 1~2센티미터 깊이로 압박한다.
      en: Press only 1 to 2 cm deep to protect the ribs.
    - ko: 가슴 중앙을 분당 100~120회의 속도로 압박한다.
      en: Press the centre of the chest 100 to 120 times a minute.
      correct: true
    - ko: 단단하고 평평한 바닥에 등을 대고 눕힌다.
      en: Lay the person on their back on a firm, flat surface.
      correct: true
    - ko: 인공호흡을 할 줄 모르면 구급대가 올 때까지 기다린다.
      en: Wait for the ambulance if you cannot give rescue breaths.
  explanation:
    ko: 119에 신고한 뒤 단단한 바닥에 눕히고 가슴 중앙을 약 5센티미터 깊이로 분당 100~120회 압박합니다. 얕은 압박으로는 피가 돌지 않으며, 인공호흡을 못 하더라도 가슴 압박만은 바로 시작하여야 합니다.
    en: Call 119, lay the person on a firm surface and press the centre of the chest about 5 cm deep, 100 to 120 times a minute. Shallow presses do not move the blood, and compressions should start at once even without rescue breaths.

- id: Q1018
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 교통사고 부상자의 팔에서 피가 계속 흐른다. 상처에 박힌 물체가 없을 때 가장 먼저 할 응급처치는?
    en: A casualty's arm is bleeding steadily, and nothing is lodged in the wound. What first aid comes first?
  options:
    - ko: 깨끗한 천을 대고 상처를 직접 누른다.
      en: Press directly on the wound with a clean cloth.
      correct: true
    - ko: 피가 멎을 때까지 흐르는 물로 씻는다.
      en: Rinse it under running water until the bleeding stops.
    - ko: 팔을 심장보다 낮게 내리고 주무른다.
      en: Lower the arm below the heart and massage it.
    - ko: 상처에 연고를 바르고 공기 중에 말린다.
      en: Put ointment on the wound and leave it open to dry.
  explanation:
    ko: 출혈에는 깨끗한 천이나 거즈를 대고 상처를 직접, 계속 누르는 것이 우선입니다. 계속 씻거나 주무르면 피가 굳지 못해 출혈이 이어집니다.
    en: The first step for bleeding is firm, continuous pressure on the wound with a clean cloth or gauze. Constant rinsing or massage keeps the blood from clotting.

- id: Q1019
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 30, act 2, decree 3(1)]
  text:
    ko: 소방차에 적용되는 긴급자동차의 특례에 대한 설명으로 옳은 것은?
    en: Which statement about the exemptions that a fire engine has as an emergency vehicle is correct?
  options:
    - ko: 사이렌을 울리며 긴급 출동할 때에는 끼어들기를 할 수 있다.
      en: It may cut in while on an emergency call with its siren on.
      correct: true
    - ko: 긴급자동차에 대하여 따로 정한 속도 제한도 적용받지 않는다.
      en: It may ignore a speed limit set specifically for emergency vehicles.
    - ko: 출동을 마치고 소방서로 돌아갈 때에도 특례를 적용받는다.
      en: It keeps the exemptions while returning to the station after a call.
    - ko: 긴급 출동 중이면 사이렌과 경광등을 모두 꺼도 특례를 적용받는다.
      en: It keeps the exemptions on a call with both siren and beacon off.
  explanation:
    ko: 긴급자동차에는 속도 제한, 앞지르기 금지, 끼어들기 금지가 적용되지 않지만, 긴급자동차에 대하여 따로 정한 속도 제한은 지켜야 합니다. 소방차는 본래의 긴급한 용도로 운행하면서 사이렌을 울리거나 경광등을 켠 때에만 이 특례를 적용받습니다.
    en: Emergency vehicles are exempt from speed limits and from the bans on overtaking and cutting in, but must obey a limit set specifically for them. A fire engine has these exemptions only while in use for its urgent purpose, with its siren or beacon on.

- id: Q1020
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 29(5)]
  text:
    ko: 교차로 부근이 아닌 도로에서 출동 중인 소방차가 뒤에서 접근한다. 운전자의 의무로 옳은 것은?
    en: Away from any intersection, a fire engine on a call comes up behind you. What is your duty?
  options:
    - ko: 소방차 앞이라도 그 자리에 즉시 멈춘다.
      en: Stop dead where you are, even in its path.
    - ko: 제한속도로 달리고 있다면 차로를 유지한다.
      en: Hold your lane if you are at the speed limit.
    - ko: 소방차가 먼저 지나가도록 진로를 양보한다.
      en: Move aside so that it can pass first.
      correct: true
    - ko: 확성기로 비켜 달라고 할 때에만 양보한다.
      en: Give way only if told to by loudspeaker.
  explanation:
    ko: 교차로 부근 외의 곳에서는 긴급자동차가 우선 통행할 수 있도록 진로를 양보하여야 합니다. 따로 요청이 없어도 양보하여야 하며, 그 앞에 그대로 멈추면 오히려 길을 막습니다.
    en: Away from intersections you must give way so that an emergency vehicle can go first. You need not be asked, and stopping dead in front of it only blocks the way.

- id: Q1021
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 29(5), decree annex 8]
  text:
    ko: 긴급자동차에 진로를 양보하지 않은 승용자동차 운전자에 대한 도로교통법상 범칙금은?
    en: Under the Road Traffic Act, what is the on-the-spot fine for a car driver who fails to give way to an emergency vehicle?
  options:
    - ko: 3만 원
      en: 30,000 won
    - ko: 4만 원
      en: 40,000 won
    - ko: 6만 원
      en: 60,000 won
      correct: true
    - ko: 9만 원
      en: 90,000 won
  explanation:
    ko: 긴급자동차에 대한 양보·일시정지 위반의 범칙금은 승용자동차 6만 원입니다. 승합자동차는 7만 원이고, 4만 원은 이륜자동차의 금액입니다.
    en: Failing to give way or stop for an emergency vehicle costs a car driver 60,000 won. It is 70,000 won for a bus, and 40,000 won is the amount for a motorcycle.

- id: Q1022
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 2, decree 2(2)]
  text:
    ko: 도로교통법령상 긴급자동차이거나 긴급자동차로 보는 차 2가지는?
    en: Which two are emergency vehicles in law, or are treated as such?
  options:
    - ko: 화재 현장으로 출동 중인 소방차
      en: A fire engine on its way to a fire
      correct: true
    - ko: 정기검사를 받으러 가는 빈 구급차
      en: An empty ambulance going for its routine inspection
    - ko: 식사하러 가는 경찰공무원이 탄 순찰차
      en: A patrol car taking officers to a meal break
    - ko: 생명이 위급한 환자를 운송 중인 자가용 승용자동차
      en: A private car carrying a patient whose life is in danger
      correct: true
  explanation:
    ko: 긴급자동차는 본래의 긴급한 용도로 사용되고 있을 때에만 긴급자동차입니다. 일반 자동차도 생명이 위급한 환자를 운송 중이면 긴급자동차로 보지만, 구급차나 순찰차라도 일상적인 이동 중에는 그렇지 않습니다.
    en: A vehicle is an emergency vehicle only while in use for its urgent purpose. An ordinary car carrying a patient whose life is in danger is treated as one, but an ambulance or patrol car on a routine trip is not.

- id: Q1023
  classes: [C2, C1, LARGE_SPECIAL]
  source: [decree 3(2), decree 2(2), rule 29]
  text:
    ko: 자가용 승용자동차로 생명이 위급한 환자를 병원에 옮기고 있다. 긴급한 운행임을 알리는 방법으로 옳은 것은?
    en: You are rushing a patient whose life is in danger to hospital in a private car. How should you show that the journey is an emergency?
  options:
    - ko: 전조등이나 비상표시등을 켠다.
      en: Switch on the headlights or hazard lights.
      correct: true
    - ko: 미리 달아 둔 사이렌을 울린다.
      en: Sound a siren you have fitted beforehand.
    - ko: 경찰서에 들러 긴급자동차 지정증을 받는다.
      en: Collect an emergency vehicle certificate from the police.
    - ko: 환자가 타고 있으면 따로 표시하지 않는다.
      en: Show nothing, as having the patient on board is enough.
  explanation:
    ko: 긴급자동차로 보는 자동차는 전조등이나 비상표시등을 켜는 등의 방법으로 긴급한 목적의 운행임을 표시하여야 합니다. 따로 지정받을 필요는 없으며, 일반 자동차에 사이렌을 달아 두는 것은 불법입니다.
    en: A vehicle treated as an emergency vehicle must show its purpose by headlights, hazard lights or another suitable means. No designation is needed, and fitting a siren to an ordinary car is illegal.

- id: Q1024
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 29(1), act 29(2), act 29(3), act 54(5)]
  text:
    ko: 긴급 출동 중인 구급차의 통행에 대한 설명으로 옳은 것 2가지는?
    en: Which two statements about an ambulance on an emergency call are correct?
  options:
    - ko: 긴급하고 부득이하면 도로의 중앙이나 좌측으로 통행할 수 있다.
      en: It may use the centre or left of the road when urgent and unavoidable.
      correct: true
    - ko: 긴급하고 부득이하면 정지 신호에도 정지하지 않을 수 있다.
      en: It may pass a stop signal when urgent and unavoidable.
      correct: true
    - ko: 사이렌을 울리는 동안에는 교통안전에 주의할 의무가 없다.
      en: Its driver has no duty of care while the siren is sounding.
    - ko: 사람을 다치게 하여도 별도의 조치 없이 운전을 계속할 수 있다.
      en: If it injures someone, it may drive on without arranging any help.
  explanation:
    ko: 긴급자동차는 긴급하고 부득이한 경우 도로의 중앙이나 좌측으로 통행하고 정지하지 않을 수 있습니다. 그때에도 교통안전에 특히 주의하여야 하며, 사고를 내면 직접 또는 동승자를 통해 구호와 신고를 하여야 합니다.
    en: When urgent and unavoidable, an emergency vehicle may use the centre or left of the road and need not stop. Its driver must still take special care, and after an accident must give help and report it or have a passenger do so.

- id: Q1025
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 29(6), decree 10-2]
  text:
    ko: 긴급한 용도로 운행하지 않을 때에도 경광등을 켜거나 사이렌을 울릴 수 있는 경우는?
    en: When may a beacon or siren be used although the vehicle is not on an emergency call?
  options:
    - ko: 소방차가 화재 예방을 위하여 순찰하는 경우
      en: A fire engine is on a fire prevention patrol.
      correct: true
    - ko: 구급차가 교대 시간에 맞추어 차고로 돌아가는 경우
      en: An ambulance is returning to base for a shift change.
    - ko: 소방차가 정비를 받으러 정비소로 가는 경우
      en: A fire engine is going to a garage for servicing.
    - ko: 구급차가 직원을 출근시키다 정체를 만난 경우
      en: An ambulance taking staff to work meets a traffic jam.
  explanation:
    ko: 긴급한 용도가 아니면 경광등과 사이렌을 쓸 수 없고, 화재·범죄 예방 등을 위한 순찰과 긴급 용도와 관련된 훈련만 예외입니다. 교대, 정비, 출근을 위한 이동은 예외가 아닙니다.
    en: Outside emergencies, beacons and sirens are allowed only on patrols such as those against fire or crime, and in training for emergency work. Shift changes, servicing and commuting are not exceptions.

- id: Q1026
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [accident-act 3(2), accident-act 4(1)]
  text:
    ko: 종합보험에 가입한 운전자가 일반 과실로 사람에게 경상을 입혔다. 사고 뒤의 행동 때문에 보험 가입의 특례를 받지 못하게 되는 경우는?
    en: A fully insured driver slightly injures someone through ordinary carelessness. Which later conduct removes the insurance protection from prosecution?
  options:
    - ko: 호흡조사 대신 채혈 측정을 요청하여 측정을 받았다.
      en: Asking for and taking a blood test instead of a breath test
    - ko: 구호조치를 마친 뒤 피해자와 합의하지 못하였다.
      en: Giving help but failing to settle with the victim
    - ko: 적법한 음주측정 요구를 거부하고 채혈에도 동의하지 않았다.
      en: Refusing a lawful breath test and a blood test too
      correct: true
    - ko: 구호조치를 마친 뒤 경찰 조사에서 과실 비율을 다투었다.
      en: Giving help but disputing the share of blame with the police
  explanation:
    ko: 사람을 다치게 한 뒤 도주하거나, 음주측정을 거부하거나, 측정방해행위를 하면 보험 가입의 특례를 받지 못합니다. 채혈 측정을 요청하거나 동의한 경우는 제외되며, 합의 여부는 보험 특례의 요건이 아닙니다.
    en: After causing injury, a driver loses the protection by fleeing, refusing an alcohol test or obstructing one. A driver who asks for or agrees to a blood test keeps it, and it does not depend on reaching a settlement.
