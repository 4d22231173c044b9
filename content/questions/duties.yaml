- id: Q0301
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 44(4)]
  text:
    ko: 도로교통법상 운전이 금지되는 술에 취한 상태의 기준은?
    en: From what blood alcohol level does the law forbid driving?
  options:
    - ko: 혈중알코올농도 0.03퍼센트 이상
      en: 0.03% or more
      correct: true
    - ko: 혈중알코올농도 0.05퍼센트 이상
      en: 0.05% or more
    - ko: 혈중알코올농도 0.08퍼센트 이상
      en: 0.08% or more
    - ko: 혈중알코올농도 0.10퍼센트 이상
      en: 0.10% or more
  explanation:
    ko: 혈중알코올농도가 0.03퍼센트 이상이면 술에 취한 상태로 보아 운전이 금지됩니다. 취한 느낌이 없더라도 수치가 기준에 이르면 음주운전입니다. 0.05퍼센트는 지금의 기준이 아닙니다.
    en: Driving is forbidden from a blood alcohol level of 0.03%. It is drink driving at that level even if you feel sober. The figure of 0.05% is not the current limit.

- id: Q0302
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 93(1), rule annex 28]
  text:
    ko: 음주운전 전력이 없고 사고도 내지 않은 운전자의 운전면허가 취소되는 혈중알코올농도의 최저 기준은?
    en: A driver has no drink-driving record and has caused no accident. From what blood alcohol level is the licence revoked?
  options:
    - ko: 0.03퍼센트
      en: 0.03%
    - ko: 0.05퍼센트
      en: 0.05%
    - ko: 0.08퍼센트
      en: 0.08%
      correct: true
    - ko: 0.10퍼센트
      en: 0.10%
  explanation:
    ko: 혈중알코올농도 0.08퍼센트 이상으로 운전하면 처음이고 사고가 없어도 면허 취소 대상입니다. 0.03퍼센트 이상 0.08퍼센트 미만이면 벌점 100점을 받아 면허가 정지됩니다.
    en: From 0.08% the licence is revoked, even for a first offence with no accident. From 0.03% to under 0.08% the driver receives 100 penalty points, which means suspension.
  recheck: true

- id: Q0303
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 148-2(3)]
  text:
    ko: 음주운전 전력이 없는 사람이 혈중알코올농도 0.06퍼센트로 자동차등(개인형 이동장치 제외)을 운전하였다. 형사처벌 기준은?
    en: A first offender drives a motor vehicle or moped (not a personal mobility device) with a blood alcohol level of 0.06%. What is the criminal penalty?
  options:
    - ko: 1년 이하의 징역이나 500만 원 이하의 벌금
      en: Up to 1 year in prison or a fine of up to 5 million won
      correct: true
    - ko: 6개월 이하의 징역이나 300만 원 이하의 벌금
      en: Up to 6 months in prison or a fine of up to 3 million won
    - ko: 2년 이하의 징역이나 1천만 원 이하의 벌금
      en: Up to 2 years in prison or a fine of up to 10 million won
    - ko: 형사처벌 없이 범칙금 10만 원
      en: None, only an on-the-spot fine of 100,000 won
  explanation:
    ko: 0.03퍼센트 이상 0.08퍼센트 미만의 음주운전은 1년 이하의 징역이나 500만 원 이하의 벌금에 처합니다. 면허 정지 수준의 수치라도 범칙금으로 끝나지 않고 형사처벌을 받습니다.
    en: Driving at 0.03% to under 0.08% carries up to 1 year in prison or a fine of up to 5 million won. Even a level that only suspends the licence is a crime, and cannot be settled with an on-the-spot fine.

- id: Q0304
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 148-2(3)]
  text:
    ko: 음주운전 전력이 없는 운전자에게 가장 무거운 기준인 '2년 이상 5년 이하의 징역이나 1천만 원 이상 2천만 원 이하의 벌금'이 적용되기 시작하는 혈중알코올농도는?
    en: For a first drink-driving offence, the heaviest band is 2 to 5 years in prison or a fine of 10 to 20 million won. At what blood alcohol level does it begin?
  options:
    - ko: 0.08퍼센트
      en: 0.08%
    - ko: 0.10퍼센트
      en: 0.10%
    - ko: 0.15퍼센트
      en: 0.15%
    - ko: 0.20퍼센트
      en: 0.20%
      correct: true
  explanation:
    ko: 가장 무거운 기준은 0.2퍼센트 이상에 적용됩니다. 0.08퍼센트 이상 0.2퍼센트 미만은 1년 이상 2년 이하의 징역이나 500만 원 이상 1천만 원 이하의 벌금입니다.
    en: The heaviest band begins at 0.2%. From 0.08% to under 0.2% the penalty is 1 to 2 years in prison or a fine of 5 to 10 million won.

- id: Q0305
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 44(2), act 93(1), act 148-2(2)]
  text:
    ko: 술에 취했다고 인정할 상당한 이유가 있는 자동차등(개인형 이동장치 제외)의 운전자가 경찰공무원의 음주측정을 거부하였다. 그 결과로 옳은 것 2가지는?
    en: Police have good grounds to believe that the driver of a motor vehicle or moped (not a personal mobility device) is drunk, and the driver refuses a breath test. Which two consequences follow?
  options:
    - ko: 운전면허가 취소된다.
      en: The licence is revoked.
      correct: true
    - ko: 운전면허가 100일간 정지된다.
      en: The licence is suspended for 100 days.
    - ko: 징역형이나 벌금형의 대상이 된다.
      en: The driver faces prison or a criminal fine.
      correct: true
    - ko: 측정 수치가 없으므로 과태료만 부과된다.
      en: With no reading, only an administrative fine applies.
  explanation:
    ko: 측정 거부는 그 자체가 범죄로, 처음이라도 1년 이상 5년 이하의 징역이나 500만 원 이상 2천만 원 이하의 벌금에 처합니다. 운전면허는 정지가 아니라 반드시 취소되며, 수치가 없다고 가벼워지지 않습니다.
    en: Refusing the test is itself a crime, carrying 1 to 5 years in prison or a fine of 5 to 20 million won for a first offence. The licence must be revoked, not merely suspended. The lack of a reading does not help the driver.

- id: Q0306
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 44(3)]
  text:
    ko: 호흡조사에 의한 음주측정 결과에 운전자가 불복하는 경우에 대한 설명으로 옳은 것은?
    en: A driver disputes the result of a breath test. What does the law provide?
  options:
    - ko: 운전자가 원하는 날에 경찰서에서 호흡조사를 다시 한다.
      en: The breath test is repeated on a day the driver chooses.
    - ko: 불복하는 것만으로 음주측정을 거부한 것으로 본다.
      en: Disputing the result counts as refusing the test.
    - ko: 운전자의 동의를 받아 혈액 채취로 다시 측정할 수 있다.
      en: A blood test may be taken with the driver's consent.
      correct: true
    - ko: 직선 보행 검사를 통과하면 측정 결과가 무효가 된다.
      en: The result is void if the driver can walk a straight line.
  explanation:
    ko: 호흡조사 결과에 불복하는 운전자는 본인의 동의 아래 혈액 채취 등의 방법으로 다시 측정받을 수 있습니다. 측정에 응한 뒤 결과를 다투는 것은 측정 거부가 아니며, 날짜를 골라 다시 측정받는 제도는 없습니다.
    en: A driver who disputes a breath result may, with their consent, be tested again by a method such as a blood sample. Disputing a test already taken is not a refusal, and there is no right to a retest on another day.

- id: Q0307
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 44(5), act 148-2(2), act 93(1)]
  text:
    ko: 술에 취했다고 인정할 상당한 이유가 있는 사람이 자동차등(개인형 이동장치 제외)을 운전한 뒤, 음주측정을 곤란하게 하려고 술을 더 마셨다. 옳은 설명은?
    en: There are good grounds to believe a person was drunk while driving a motor vehicle or moped (not a personal mobility device). Afterwards they drink more to spoil the alcohol test. Which is correct?
  options:
    - ko: 운전을 마친 뒤에 마신 것이므로 처벌 대상이 아니다.
      en: It is not punishable, because the driving had already ended.
    - ko: 교통사고를 낸 뒤에 마신 경우에 한하여 처벌 대상이 된다.
      en: It is punishable only after a traffic accident.
    - ko: 측정 거부와 같은 기준으로 처벌되고 면허가 취소된다.
      en: It is punished like refusing a test, and the licence is revoked.
      correct: true
    - ko: 형사처벌은 받지 않고 운전면허 정지처분만 받는다.
      en: It is not a crime, but the licence is suspended.
  explanation:
    ko: 측정을 곤란하게 할 목적으로 운전 후 술을 더 마시는 것은 음주측정방해행위입니다. 사고가 없어도 측정 거부와 같이 1년 이상 5년 이하의 징역이나 500만 원 이상 2천만 원 이하의 벌금에 처하고 면허를 취소합니다.
    en: Drinking more after driving in order to defeat a test is the offence of obstructing an alcohol test. With or without an accident, it carries the same penalty as refusal, 1 to 5 years or 5 to 20 million won, and the licence is revoked.

- id: Q0308
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 2, act 44(1), act 148-2(3)]
  text:
    ko: 도로에 해당하지 않는 아파트 지하주차장에서 술에 취한 상태로 자동차등(개인형 이동장치 제외)을 운전한 경우에 대한 설명으로 옳은 것은?
    en: A drunk person drives a motor vehicle or moped (not a personal mobility device) in a residents' underground car park that is not legally a road. Which is correct?
  options:
    - ko: 주차를 위한 짧은 이동이면 처벌되지 않는다.
      en: It is not punishable if the move was only to park.
    - ko: 도로가 아니어도 음주운전으로 처벌된다.
      en: It is punishable as drink driving even off the road.
      correct: true
    - ko: 사람을 다치게 한 경우에만 처벌된다.
      en: It is punishable only if someone is injured.
    - ko: 사유지이므로 형사처벌 없이 과태료가 부과된다.
      en: It brings an administrative fine, as the land is private.
  explanation:
    ko: 음주운전 금지와 그 처벌 규정은 도로 외의 곳에서 한 운전에도 적용됩니다. 주차하려고 조금만 움직였거나 사고가 없었더라도 처벌 대상입니다.
    en: The ban on drink driving and its criminal penalties also cover places that are not roads. It makes no difference that the move was short or that nobody was hurt.

- id: Q0309
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 148-2(1)]
  text:
    ko: 음주운전으로 벌금 이상의 형이 확정된 사람이 다시 음주운전을 하면 가중처벌된다. 그 기간은 형이 확정된 날부터 몇 년 내인가?
    en: A person convicted of drink driving and given a fine or more faces a heavier criminal penalty for doing it again. For how long after the conviction becomes final does this apply?
  options:
    - ko: 2년
      en: 2 years
    - ko: 3년
      en: 3 years
    - ko: 5년
      en: 5 years
    - ko: 10년
      en: 10 years
      correct: true
  explanation:
    ko: 형이 확정된 날부터 10년 내에 다시 음주운전, 측정 거부 또는 측정방해행위를 하면 가중처벌됩니다. 앞선 형이 실효되었더라도 마찬가지이므로 5년이 지났다고 초범으로 처벌되지는 않습니다.
    en: The heavier penalties apply to drink driving, refusing a test or obstructing a test within 10 years of the conviction becoming final. This holds even if the earlier sentence is spent, so five clean years do not make the driver a first offender.

- id: Q0310
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 93(1), rule annex 28]
  text:
    ko: 혈중알코올농도 0.05퍼센트로 운전하다 적발되었다. 운전면허가 정지가 아니라 취소되는 경우 2가지는? (다른 벌점은 없다.)
    en: A driver with no other penalty points is caught at a blood alcohol level of 0.05%. In which two cases is the licence revoked rather than suspended?
  options:
    - ko: 면허를 받은 지 2년이 되지 않은 초보운전자인 경우
      en: The driver is a novice who has held a licence for under two years.
    - ko: 교통사고를 내어 사람을 다치게 한 경우
      en: The driver caused an accident that injured someone.
      correct: true
    - ko: 3년 전에도 자동차 음주운전으로 면허가 정지된 적이 있는 경우
      en: The driver was suspended for drink driving in a car three years ago.
      correct: true
    - ko: 자정이 지난 심야에 동승자를 태우고 운전한 경우
      en: The driver was carrying a passenger after midnight.
  explanation:
    ko: 0.03퍼센트 이상 0.08퍼센트 미만은 원칙적으로 정지 사유이지만, 사람을 사상하는 사고를 냈거나 음주운전 전력이 있으면 취소됩니다. 초보운전자인지 여부나 시간대, 동승자 유무로 취소 기준이 달라지지는 않습니다.
    en: A level from 0.03% to under 0.08% normally means suspension, but the licence is revoked if the driver kills or injures someone or has driven drunk before. Being a novice, the hour and carrying passengers do not change the threshold.
  recheck: true

- id: Q0311
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [aggravated-act 5-11(1)]
  text:
    ko: 음주의 영향으로 정상적인 운전이 곤란한 상태에서 자동차등을 운전하여 사람을 사망에 이르게 한 경우의 처벌은?
    en: A person too drunk to drive properly drives a motor vehicle or moped and kills someone. What is the penalty?
  options:
    - ko: 무기 또는 3년 이상의 징역
      en: Life imprisonment, or at least 3 years
      correct: true
    - ko: 1년 이상 15년 이하의 징역
      en: Imprisonment for 1 to 15 years
    - ko: 5년 이하의 금고 또는 2천만 원 이하의 벌금
      en: Up to 5 years, or a fine of up to 20 million won
    - ko: 2년 이상 5년 이하의 징역
      en: Imprisonment for 2 to 5 years
  explanation:
    ko: 음주나 약물로 정상적인 운전이 곤란한 상태에서 사망 사고를 내면 위험운전치사죄로 무기 또는 3년 이상의 징역에 처합니다. 1년 이상 15년 이하의 징역은 같은 상태에서 사람을 다치게 한 경우의 징역형입니다.
    en: Causing death while unable to drive properly through drink or drugs carries life imprisonment or at least 3 years. The range of 1 to 15 years is the prison term for causing injury in that state.

- id: Q0312
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [general]
  text:
    ko: 밤늦게까지 술을 많이 마신 다음 날 아침에 출근하려고 한다. 음주운전을 피하는 방법으로 가장 알맞은 것은?
    en: You drank heavily until late last night and must get to work this morning. What is the best way to avoid drink driving?
  options:
    - ko: 진한 커피를 마셔 정신을 맑게 한 뒤 운전한다.
      en: Drink strong coffee to clear your head, then drive.
    - ko: 운전하지 않고 대중교통이나 택시를 이용한다.
      en: Leave the vehicle and take a bus or taxi.
      correct: true
    - ko: 찬물로 샤워하고 양치질을 한 뒤 운전한다.
      en: Take a cold shower and brush your teeth, then drive.
    - ko: 숙취해소 음료를 마시고 천천히 운전한다.
      en: Take a hangover drink and drive slowly.
  explanation:
    ko: 알코올은 시간이 지나야 분해되므로 자고 일어난 뒤에도 기준치 이상 남아 있을 수 있습니다. 커피, 샤워, 숙취해소 음료로 개운해져도 운전할 수 있을 만큼 혈중알코올농도가 내려가는 것은 아닙니다.
    en: Only time clears alcohol, so you may still be over the limit after sleeping. Coffee, a shower or a hangover drink may make you feel better without making you fit to drive.

- id: Q0313
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 50-3(3), act 50-3(4), act 50-3(5)]
  text:
    ko: 음주운전 방지장치 부착 조건부 운전면허를 받은 사람이 지켜야 할 사항으로 옳은 것은?
    en: Which rule applies to the holder of a licence that requires an alcohol ignition interlock?
  options:
    - ko: 술을 마시지 않았다면 동승자가 대신 호흡을 불어넣어도 된다.
      en: A passenger may blow into it instead if the holder is sober.
    - ko: 렌터카는 장치가 없어도 운전할 수 있다.
      en: They may drive a hire vehicle that does not have one.
    - ko: 장치가 없는 차는 술을 마시지 않았어도 운전할 수 없다.
      en: They may not drive a vehicle without one, even when sober.
      correct: true
    - ko: 1년간 위반이 없으면 스스로 장치를 떼어도 된다.
      en: They may remove it themselves after a year with no offence.
  explanation:
    ko: 조건부 면허를 받은 사람은 기준에 맞는 음주운전 방지장치가 설치된 차만 운전할 수 있고, 빌린 차도 예외가 아닙니다. 다른 사람이 대신 호흡을 불어넣거나 부착 기간 중 임의로 장치를 떼는 것도 금지됩니다.
    en: The holder may drive only vehicles fitted with a compliant interlock, and hired vehicles are no exception. It is also forbidden for someone else to blow into it, or to remove it at will during the required period.

- id: Q0314
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 45(1), act 148-2(5)]
  text:
    ko: 약물의 영향으로 정상적으로 운전하지 못할 우려가 있는 상태에서 자동차등(개인형 이동장치 제외)을 운전한 초범에 대한 처벌 기준은?
    en: What is the penalty for a first offence of driving a motor vehicle or moped (not a personal mobility device) when drugs may prevent proper driving?
  options:
    - ko: 3년 이하의 징역이나 1천만 원 이하의 벌금
      en: Up to 3 years in prison or a fine of up to 10 million won
    - ko: 1년 이하의 징역이나 500만 원 이하의 벌금
      en: Up to 1 year in prison or a fine of up to 5 million won
    - ko: 2년 이하의 징역이나 500만 원 이하의 벌금
      en: Up to 2 years in prison or a fine of up to 5 million won
    - ko: 5년 이하의 징역이나 2천만 원 이하의 벌금
      en: Up to 5 years in prison or a fine of up to 20 million won
      correct: true
  explanation:
    ko: 약물운전은 5년 이하의 징역이나 2천만 원 이하의 벌금에 처합니다. 2026년 4월부터 처벌이 강화되었으므로 3년 이하라는 예전 기준과 혼동하지 않아야 합니다.
    en: Drug driving carries up to 5 years in prison or a fine of up to 20 million won. The penalty was raised in April 2026, so the 3-year maximum is out of date.

- id: Q0315
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 2, act 45(1), act 45(2), act 148-2(6)]
  text:
    ko: 약물운전에 대한 설명으로 옳은 것 2가지는?
    en: Which two statements about drug driving are correct?
  options:
    - ko: 약물 측정은 음주측정과 달리 운전자가 거부해도 처벌되지 않는다.
      en: Unlike a breath test, a drug test may be refused without any penalty.
    - ko: 약물의 영향으로 교통사고를 일으킨 경우에 한하여 처벌된다.
      en: It is punishable only when the drug leads to a traffic accident.
    - ko: 약물운전으로 볼 상당한 이유가 있으면 경찰공무원은 타액 검사를 할 수 있다.
      en: Police with good grounds to suspect it may carry out a saliva test.
      correct: true
    - ko: 처방받은 향정신성의약품이라도 정상 운전을 못 할 우려가 있으면 운전할 수 없다.
      en: Driving is banned even when the psychotropic drug that may impair you was prescribed.
      correct: true
  explanation:
    ko: 약물의 영향으로 정상적으로 운전하지 못할 우려가 있으면 처방 여부나 사고 여부와 관계없이 운전이 금지됩니다. 경찰공무원은 상당한 이유가 있으면 타액 간이시약검사 등으로 측정할 수 있고, 이를 거부하면 약물운전과 같은 기준으로 처벌됩니다.
    en: Driving is forbidden whenever a drug may prevent proper driving, prescribed or not, and with or without an accident. Police with good grounds may test by saliva or other set methods, and refusing carries the same penalty as drug driving.

- id: Q0316
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 45(1), act 154]
  text:
    ko: 과로로 정상적인 운전을 하지 못할 우려가 있는 상태에서 자동차등(개인형 이동장치 제외)을 운전하는 행위에 대한 설명으로 옳은 것은?
    en: What does the law say about driving a motor vehicle or moped (not a personal mobility device) when you may be too exhausted to drive properly?
  options:
    - ko: 금지되며 30만 원 이하의 벌금이나 구류에 처한다.
      en: It is forbidden, with a fine of up to 300,000 won or detention.
      correct: true
    - ko: 자제하도록 권고할 뿐 처벌 규정은 없다.
      en: It is advised against, but there is no penalty.
    - ko: 사업용 자동차의 운전자에게만 금지된다.
      en: It is forbidden only for commercial drivers.
    - ko: 4시간 이상 쉬지 않고 운전한 경우에만 금지된다.
      en: It is forbidden only after four hours at the wheel.
  explanation:
    ko: 과로나 질병으로 정상적으로 운전하지 못할 우려가 있으면 운전해서는 안 되며, 위반하면 30만 원 이하의 벌금이나 구류에 처합니다. 사업용 차량인지, 몇 시간을 운전했는지와 관계없이 적용됩니다.
    en: You must not drive when exhaustion or illness may prevent proper driving, and the penalty is a fine of up to 300,000 won or detention. The rule does not depend on commercial use or on the hours driven.

- id: Q0317
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 47(2)]
  text:
    ko: 술에 취한 상태로 운전하는 사람을 적발한 경찰공무원이 위험 방지를 위하여 현장에서 할 수 있는 조치는?
    en: A police officer stops a drunk driver. What may the officer do at the scene to prevent danger?
  options:
    - ko: 정상 운전이 가능할 때까지 운전을 금지하고 차를 이동시킨다.
      en: Ban driving until the driver is fit, and have the vehicle moved.
      correct: true
    - ko: 비상점멸등을 켜고 집까지만 서행하여 운전하도록 허가한다.
      en: Let the driver go slowly home with hazard lights on.
    - ko: 음주운전을 하지 않겠다는 각서를 받고 계속 운전하게 한다.
      en: Take a written promise not to reoffend and let the driver go on.
    - ko: 함께 타고 있던 사람의 운전면허를 그 자리에서 정지한다.
      en: Suspend the licences of the passengers on the spot.
  explanation:
    ko: 경찰공무원은 정상적으로 운전할 수 있는 상태가 될 때까지 운전 금지를 명하고 차를 이동시키는 등의 조치를 할 수 있습니다. 집이 가깝더라도 술에 취한 채 운전을 계속하게 할 수는 없습니다.
    en: The officer may order the person not to drive until fit to do so, and may have the vehicle moved. A drunk driver cannot be allowed to carry on, however near home is.

- id: Q0318
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 56(2)]
  text:
    ko: 배달업체의 고용주가 술에 취한 직원이 배달 차량을 운전하려는 것을 알게 되었다. 도로교통법상 고용주의 조치로 옳은 것은?
    en: An employer learns that a drunk employee is about to drive a delivery vehicle. What does the law require of the employer?
  options:
    - ko: 본인이 책임진다는 서약서를 받고 운전하게 한다.
      en: Have the employee sign to accept responsibility first.
    - ko: 직원이 운전하지 못하도록 말린다.
      en: Stop the employee from driving.
      correct: true
    - ko: 가까운 곳의 배달만 맡긴다.
      en: Give the employee only nearby deliveries.
    - ko: 직접 지시한 운전이 아니므로 관여하지 않는다.
      en: Nothing, unless the employer ordered the trip.
  explanation:
    ko: 고용주는 무면허, 음주, 과로 등으로 운전해서는 안 되는 사람에게 운전을 시켜서는 안 됩니다. 직접 시키지 않았더라도 알면서 말리지 않는 것 역시 금지되며, 서약서로 이 의무를 피할 수 없습니다.
    en: An employer must not have anyone drive who is unlicensed, drunk or unfit. Knowing of it and failing to stop it is forbidden too, and a signed promise does not remove that duty.

- id: Q0319
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 50(1)]
  text:
    ko: 승용자동차의 좌석안전띠 착용 의무에 대한 설명으로 옳은 것은? (법령상 예외 사유는 없다.)
    en: Who must wear a seat belt in a car, where no legal exemption applies?
  options:
    - ko: 일반도로에서는 운전자와 옆 좌석 동승자만 매면 된다.
      en: On ordinary roads, only the driver and front passenger
    - ko: 뒷좌석에서는 13세 미만 어린이만 매면 된다.
      en: In the rear seats, only children under 13
    - ko: 에어백이 없는 좌석의 탑승자만 매면 된다.
      en: Only those whose seats have no airbag
    - ko: 모든 도로에서 모든 좌석의 탑승자가 매야 한다.
      en: Everyone in every seat, on all roads
      correct: true
  explanation:
    ko: 운전자는 자신이 안전띠를 매고 모든 좌석의 동승자도 매도록 하여야 합니다. 이 의무는 고속도로뿐 아니라 일반도로의 뒷좌석에도 적용됩니다.
    en: The driver must wear a belt and make sure that passengers in every seat do too. This covers the rear seats on ordinary roads as well as on expressways.

- id: Q0320
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 50(1), rule 31]
  text:
    ko: 운전자가 좌석안전띠를 매지 않아도 되는 경우 2가지는?
    en: In which two cases may a driver leave the seat belt off?
  options:
    - ko: 정체 구간에서 시속 20킬로미터 이하로 운전하는 때
      en: While driving at 20 km/h or less in a traffic jam
    - ko: 자동차를 후진시키기 위하여 운전하는 때
      en: While reversing the vehicle
      correct: true
    - ko: 집 근처 주택가 도로에서 짧은 거리를 운전하는 때
      en: On a short trip along residential streets near home
    - ko: 부상으로 안전띠 착용이 적당하지 않다고 인정되는 때
      en: When an injury makes wearing a belt unsuitable
      correct: true
  explanation:
    ko: 후진할 때와 부상·질병·장애·임신 등으로 착용이 적당하지 않다고 인정될 때는 안전띠를 매지 않아도 됩니다. 속도가 느리거나 거리가 짧다는 것은 예외 사유가 아닙니다.
    en: A belt is not required while reversing, or when injury, illness, disability or pregnancy makes it unsuitable. Low speed and a short trip are not exemptions.

- id: Q0321
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 50(1), act 11(1)]
  text:
    ko: 4세 아이를 승용자동차에 태우는 방법으로 옳은 것은?
    en: How must a four-year-old travel in a car?
  options:
    - ko: 뒷좌석에서 안전띠를 맨 보호자가 안고 탄다.
      en: On the lap of an adult who is belted in the rear
    - ko: 뒷좌석에 앉히고 성인용 안전띠만 매게 한다.
      en: In a rear seat, using only the adult belt
    - ko: 유아보호용 장구를 장착하고 안전띠를 매게 한다.
      en: Belted into a fitted child seat
      correct: true
    - ko: 방석 위에 앉히고 보호자와 안전띠 하나를 함께 맨다.
      en: On a cushion, sharing one belt with an adult
  explanation:
    ko: 6세 미만의 영유아는 유아보호용 장구를 장착한 뒤 안전띠를 매게 하여야 합니다. 뒷좌석이라도 성인용 안전띠만 매게 하거나 보호자가 안고 타는 것으로는 의무를 지킨 것이 아닙니다.
    en: A child under six must be belted in with a child restraint. Even in the rear, an adult belt alone or an adult's arms do not meet the rule.

- id: Q0322
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 160(2), decree annex 6]
  text:
    ko: 승용자동차 뒷좌석에 탄 10세 어린이에게 좌석안전띠를 매도록 하지 않은 운전자에 대한 과태료는?
    en: A car driver fails to make a ten-year-old in the rear seat wear a belt. What is the administrative fine?
  options:
    - ko: 2만 원
      en: 20,000 won
    - ko: 3만 원
      en: 30,000 won
    - ko: 5만 원
      en: 50,000 won
    - ko: 6만 원
      en: 60,000 won
      correct: true
  explanation:
    ko: 안전띠를 매지 않은 동승자가 13세 미만이면 운전자에게 과태료 6만 원이 부과됩니다. 3만 원은 동승자가 13세 이상인 경우의 금액입니다.
    en: The driver is fined 60,000 won when the unbelted passenger is under 13. The amount is 30,000 won for a passenger aged 13 or over.

- id: Q0323
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 49(1), decree 29]
  text:
    ko: 운전자가 휴대용 전화를 사용할 수 있는 경우 2가지는?
    en: In which two cases may a driver use a mobile phone?
  options:
    - ko: 주행 중 범죄나 재해를 긴급히 신고하는 경우
      en: To report a crime or disaster urgently while moving
      correct: true
    - ko: 손으로 잡지 않고 쓸 수 있는 장치를 이용하는 경우
      en: Through a hands-free device
      correct: true
    - ko: 정체 구간에서 서행하며 문자를 보내는 경우
      en: To send a text while creeping along in a jam
    - ko: 주행 중 전화기를 손에 들고 스피커로 통화하는 경우
      en: On speaker, holding the phone in one hand while moving
  explanation:
    ko: 운전 중 휴대용 전화는 차가 정지해 있을 때, 긴급자동차를 운전할 때, 범죄·재해 신고 등 긴급한 필요가 있을 때, 손으로 잡지 않는 장치를 쓸 때에만 허용됩니다. 서행은 정지가 아니며, 스피커로 통화해도 손에 들고 있으면 위반입니다.
    en: A phone may be used only when stopped, in an emergency vehicle, for an urgent need such as reporting a crime, or hands-free. Creeping along is not being stopped, and a phone held in the hand is not hands-free even on speaker.

- id: Q0324
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 49(1), decree annex 8, rule annex 28]
  text:
    ko: 승용자동차를 운전하면서 휴대용 전화를 손에 들고 통화하다 단속된 경우의 범칙금과 벌점은?
    en: A car driver is stopped for making a hand-held call while moving. What are the on-the-spot fine and penalty points?
  options:
    - ko: 3만 원, 벌점 없음
      en: 30,000 won and no points
    - ko: 4만 원, 벌점 10점
      en: 40,000 won and 10 points
    - ko: 6만 원, 벌점 15점
      en: 60,000 won and 15 points
      correct: true
    - ko: 6만 원, 벌점 30점
      en: 60,000 won and 30 points
  explanation:
    ko: 운전 중 휴대용 전화 사용은 승용자동차 기준 범칙금 6만 원과 벌점 15점입니다. 4만 원과 10점은 일반적인 안전운전 의무 위반의 기준입니다.
    en: Using a phone at the wheel of a car costs 60,000 won and 15 points. The lower 40,000 won and 10 points is for a general breach of the duty to drive safely.
  recheck: true

- id: Q0325
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 49(1)]
  text:
    ko: 주행 중 운전자가 볼 수 있는 위치에 거치한 영상표시장치에 표시하여서는 안 되는 영상은?
    en: Which of these must not be shown on a mounted screen that the driver can see while moving?
  options:
    - ko: 목적지까지의 지리안내 영상
      en: A map guiding you to your destination
    - ko: 소리를 끈 스포츠 중계 영상
      en: A sports broadcast with the sound off
      correct: true
    - ko: 재난 등 긴급한 상황을 안내하는 영상
      en: An announcement about a disaster or emergency
    - ko: 차의 좌우와 후방을 보여 주는 영상
      en: A camera view of the sides and rear
  explanation:
    ko: 주행 중에는 지리·교통정보 안내, 긴급 상황 안내, 차 주변을 보여 주는 영상만 운전자가 볼 수 있는 곳에 표시할 수 있습니다. 방송이나 동영상은 소리를 끄거나 보지 않더라도 표시하는 것 자체가 위반입니다.
    en: While moving, a screen in the driver's view may show only navigation or traffic information, emergency announcements and views around the vehicle. Showing a broadcast is an offence even if it is muted or not being watched.

- id: Q0326
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 49(1)]
  text:
    ko: 직접 운전하던 중 내비게이션 화면을 눌러 목적지를 바꾸려고 한다. 옳은 방법은?
    en: While driving, you want to enter a new destination on the navigation screen. What should you do?
  options:
    - ko: 안전한 곳에 차를 정지시킨 뒤 조작한다.
      en: Stop somewhere safe, then enter it.
      correct: true
    - ko: 비상점멸등을 켜고 서행하면서 조작한다.
      en: Enter it while driving slowly with the hazard lights on.
    - ko: 앞차와의 거리를 넓힌 뒤 직선 구간에서 조작한다.
      en: Drop back and enter it on a straight stretch.
    - ko: 거치대에 고정되어 있으면 주행하면서 조작한다.
      en: Enter it on the move, if the device is in a mount.
  explanation:
    ko: 운전 중 영상표시장치의 조작은 차가 정지하고 있을 때에만 허용됩니다. 거치한 내비게이션에 지리안내 영상을 표시하는 것은 괜찮지만, 주행하면서 조작하는 것은 서행 중이라도 위반입니다.
    en: A screen device may be operated only while the vehicle is stopped. A mounted device may display a map on the move, but operating it then is an offence, however slowly you drive.

- id: Q0327
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 46-3]
  text:
    ko: 연달아 하거나 반복하여 다른 사람에게 위협을 가하면 도로교통법상 난폭운전이 되는 위반행위 2가지는?
    en: Which two offences count as reckless driving when done in succession or repeatedly so as to threaten others?
  options:
    - ko: 중앙선 침범
      en: Crossing the centre line
      correct: true
    - ko: 운전 중 휴대용 전화 사용
      en: Using a hand-held phone while driving
    - ko: 야간에 전조등을 켜지 않은 운행
      en: Driving without headlights at night
    - ko: 정당한 사유 없는 급제동
      en: Braking suddenly without good reason
      correct: true
  explanation:
    ko: 난폭운전의 대상은 신호 위반, 중앙선 침범, 속도 위반, 횡단·유턴·후진 위반, 안전거리·진로변경·급제동 위반, 앞지르기 위반, 정당한 사유 없는 소음 등으로 정해져 있습니다. 휴대용 전화 사용과 등화 위반은 따로 처벌되지만 이 목록에는 없습니다.
    en: The listed acts include ignoring signals, crossing the centre line, speeding, illegal U-turns or reversing, tailgating, illegal lane changes, sudden braking, illegal overtaking and needless noise. Phone use and driving without lights are offences, but they are not on that list.

- id: Q0328
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 46-3, act 151-2, act 150]
  text:
    ko: 난폭운전을 한 사람에 대한 도로교통법상 형사처벌 기준은?
    en: What is the criminal penalty for reckless driving under the Road Traffic Act?
  options:
    - ko: 2년 이하의 징역이나 500만 원 이하의 벌금
      en: Up to 2 years in prison or a fine of up to 5 million won
    - ko: 3년 이하의 징역이나 700만 원 이하의 벌금
      en: Up to 3 years in prison or a fine of up to 7 million won
    - ko: 20만 원 이하의 벌금이나 구류 또는 과료
      en: A fine of up to 200,000 won, or detention
    - ko: 1년 이하의 징역이나 500만 원 이하의 벌금
      en: Up to 1 year in prison or a fine of up to 5 million won
      correct: true
  explanation:
    ko: 난폭운전은 사고가 나지 않아도 1년 이하의 징역이나 500만 원 이하의 벌금에 처합니다. 2년 이하의 징역은 여러 대가 함께 하는 공동 위험행위의 기준입니다.
    en: Reckless driving carries up to 1 year in prison or a fine of up to 5 million won, even with no accident. The 2-year maximum is for dangerous driving in a group.

- id: Q0329
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 93(1), rule annex 28]
  text:
    ko: 자동차등을 이용한 보복운전(형법상 특수협박)으로 입건되었으나 구속되지는 않았다. 운전면허 행정처분 기준은? (다른 벌점은 없다.)
    en: A driver with no other penalty points is booked, but not held in custody, for retaliatory driving (using a vehicle to commit aggravated intimidation). What happens to the licence?
  options:
    - ko: 벌점 40점으로 면허가 정지된다.
      en: It is suspended, with 40 penalty points.
    - ko: 벌점 100점으로 면허가 정지된다.
      en: It is suspended, with 100 penalty points.
      correct: true
    - ko: 벌점 없이 곧바로 면허가 취소된다.
      en: It is revoked outright, with no penalty points.
    - ko: 벌점 15점을 받고 면허는 유지된다.
      en: It stays valid, with 15 penalty points.
  explanation:
    ko: 자동차등을 이용하여 특수상해·특수폭행·특수협박·특수손괴를 하는 보복운전으로 입건되면 벌점 100점을 받아 면허가 정지되고, 구속되면 취소됩니다. 벌점 40점은 난폭운전이나 공동 위험행위로 입건된 때의 기준입니다.
    en: Retaliatory driving is using a vehicle to commit aggravated injury, assault, intimidation or damage. Being booked for it brings 100 points and suspension, and being held in custody brings revocation. Forty points is for being booked for reckless driving or dangerous driving in a group.
  recheck: true

- id: Q0330
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 46(1), act 46(2), act 150]
  text:
    ko: 공동 위험행위에 대한 설명으로 옳은 것 2가지는?
    en: Which two statements about dangerous driving in a group are correct?
  options:
    - ko: 2명 이상이 2대 이상으로 정당한 사유 없이 줄지어 다니며 위험을 일으키는 행위이다.
      en: It means two or more people in two or more vehicles causing danger by driving in formation without good reason.
      correct: true
    - ko: 앞뒤로 줄지어 가는 경우만 해당하고 좌우로 줄지어 가는 경우는 제외된다.
      en: It covers driving one behind another, but not driving side by side.
    - ko: 직접 운전하지 않은 동승자도 이를 주도하면 처벌된다.
      en: A passenger who leads it is punished too.
      correct: true
    - ko: 교통사고가 나지 않았다면 범칙금 통고처분으로 끝난다.
      en: If no accident happens, it is settled with an on-the-spot fine.
  explanation:
    ko: 2명 이상이 2대 이상의 자동차등으로 정당한 사유 없이 앞뒤 또는 좌우로 줄지어 통행하며 위해나 위험을 일으키면 공동 위험행위입니다. 사고가 없어도 운전자와 이를 주도한 동승자는 2년 이하의 징역이나 500만 원 이하의 벌금에 처합니다.
    en: The offence is two or more people, in two or more vehicles, causing harm or danger by travelling in line or abreast without good reason. Drivers and any passenger who leads it face up to 2 years in prison or a fine of up to 5 million won, accident or not.

- id: Q0331
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 49(1), act 160(2)]
  text:
    ko: 물이 고인 도로를 지나다 보행자에게 물을 튀겨 옷을 젖게 하였다. 옳은 설명은?
    en: A driver goes through a puddle and soaks a pedestrian. Which is correct?
  options:
    - ko: 제한속도를 지켰다면 도로교통법 위반이 아니다.
      en: It is no offence if the driver kept to the speed limit.
    - ko: 배수 불량이 원인이므로 도로관리청에만 책임이 있다.
      en: Only the road authority is responsible, for poor drainage.
    - ko: 보행자가 다친 경우에만 도로교통법 위반이 된다.
      en: It is an offence only if the pedestrian is injured.
    - ko: 운전자 준수사항 위반으로 과태료 부과 대상이다.
      en: It breaches a driver's duty and carries an administrative fine.
      correct: true
  explanation:
    ko: 운전자는 고인 물을 튀게 하여 다른 사람에게 피해를 주어서는 안 되며, 위반하면 과태료가 부과됩니다. 제한속도 이내였더라도 물이 튀지 않을 만큼 속도를 줄이거나 피해 가야 합니다.
    en: Drivers must not cause harm to others by splashing standing water, and an administrative fine applies. Keeping to the speed limit is not enough, so slow right down or steer clear.

- id: Q0332
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 49(1)]
  text:
    ko: 정당한 사유 없이 다른 사람에게 피해를 주는 소음을 내는 행위로서 도로교통법이 금지하는 것 2가지는?
    en: Which two acts does the law forbid as needless noise that disturbs others?
  options:
    - ko: 기어를 중립에 두고 엔진 회전수를 크게 높이는 행위
      en: Revving the engine hard in neutral
      correct: true
    - ko: 충돌 위험을 알리려고 경음기를 한 번 울리는 행위
      en: Sounding the horn once to warn of a collision
    - ko: 긴 내리막에서 저단 기어로 엔진 브레이크를 쓰는 행위
      en: Using a low gear for engine braking on a long descent
    - ko: 앞차를 재촉하려고 경음기를 연속해서 울리는 행위
      en: Sounding the horn again and again to hurry the driver ahead
      correct: true
  explanation:
    ko: 정당한 사유 없이 급출발·급가속하거나, 바퀴에 동력을 전달하지 않고 엔진 회전수를 높이거나, 경음기를 반복·연속해서 울려 소음 피해를 주는 것은 금지됩니다. 위험을 알리는 경음기나 안전을 위한 엔진 브레이크는 이에 해당하지 않습니다.
    en: Without good reason, you must not disturb others by starting or accelerating abruptly, revving with the drive disengaged, or sounding the horn repeatedly. A warning of real danger and engine braking for safety are not covered.

- id: Q0333
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 49(1)]
  text:
    ko: 도로 가장자리에 정차한 뒤 뒷좌석 동승자가 내리려고 한다. 운전자의 행동으로 옳은 것은?
    en: You have stopped at the roadside and a rear passenger is about to get out. What must you do?
  options:
    - ko: 성인 동승자의 하차는 본인 책임이므로 맡겨 둔다.
      en: Leave it to the passenger, since adults answer for themselves.
    - ko: 비상점멸등을 켰으므로 바로 문을 열고 내리게 한다.
      en: Let the door be opened at once, as the hazard lights are on.
    - ko: 뒤에서 오는 차가 없는지 확인한 뒤 문을 열게 한다.
      en: Check that nothing is coming before the door is opened.
      correct: true
    - ko: 뒤차가 보고 피하도록 문을 먼저 활짝 열어 두게 한다.
      en: Have the door opened wide first so that traffic steers round it.
  explanation:
    ko: 운전자는 안전을 확인하지 않고 문을 열거나 내려서는 안 되며, 동승자가 위험을 일으키지 않도록 조치할 의무도 있습니다. 비상점멸등을 켰더라도 옆을 지나는 이륜차나 자전거가 없는지 먼저 확인하여야 합니다.
    en: A driver must not open a door or get out without checking, and must also keep passengers from causing danger. Hazard lights are no substitute for looking for motorcycles and bicycles passing alongside.

- id: Q0334
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 49(1)]
  text:
    ko: 물건을 사려고 차를 세우고 잠시 떠날 때 운전자가 해야 할 조치로 옳은 것은?
    en: You leave your vehicle for a moment to buy something. What must you do?
  options:
    - ko: 곧 돌아올 것이므로 시동을 켜 둔 채 비상점멸등만 켠다.
      en: Leave the engine running with the hazard lights on.
    - ko: 차가 움직이지 않게 하고 시동을 끈 뒤 열쇠를 가져간다.
      en: Secure it against moving, switch off and take the key.
      correct: true
    - ko: 누구든지 차를 옮길 수 있도록 열쇠를 꽂아 둔다.
      en: Leave the key in so that anyone can move it if needed.
    - ko: 연락처를 남겼다면 열쇠를 꽂아 둔 채 다녀온다.
      en: Leave the key in and display your phone number.
  explanation:
    ko: 차를 떠날 때에는 교통사고를 방지하고 다른 사람이 함부로 운전하지 못하도록 조치하여야 합니다. 잠깐이거나 연락처를 남겼더라도 시동을 켜 두거나 열쇠를 꽂아 두면 이 의무를 다한 것이 아닙니다.
    en: A driver leaving a vehicle must take steps to prevent an accident and to stop anyone else driving it. A running engine or a key left in fails that duty, however short the errand.

- id: Q0335
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 39(5)]
  text:
    ko: 도로교통법상 금지되는 운전 방법 2가지는?
    en: Which two ways of driving does the law forbid?
  options:
    - ko: 반려견을 이동장에 넣어 뒤쪽에 단단히 고정하고 운전한다.
      en: Driving with a pet dog in a carrier firmly secured behind you
    - ko: 반려견을 품에 안고 운전한다.
      en: Driving with a pet dog held in your arms
      correct: true
    - ko: 조작에 방해가 되는 짐을 운전석 주위에 싣고 운전한다.
      en: Driving with luggage around you that hinders the controls
      correct: true
    - ko: 햇빛이 강한 낮에 선글라스를 쓰고 운전한다.
      en: Driving in sunglasses on a bright day
  explanation:
    ko: 영유아나 동물을 안고 운전 장치를 조작하거나 운전석 주위에 물건을 싣는 등 안전에 지장을 줄 우려가 있는 상태로 운전해서는 안 됩니다. 동물을 태우는 것 자체는 금지되지 않으므로 이동장에 넣어 고정하면 됩니다.
    en: You must not drive holding an infant or an animal, or with things around the driving seat that may affect safety. Carrying an animal is not itself forbidden, so use a secured carrier.

- id: Q0336
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 68(3), decree annex 8]
  text:
    ko: 도로를 달리는 차에서 담배꽁초나 빈 병을 밖으로 던지는 행위에 대한 설명으로 옳은 것은?
    en: Which is correct about throwing a cigarette end or an empty bottle from a moving vehicle?
  options:
    - ko: 동승자가 던져도 범칙금은 운전자에게 부과된다.
      en: If a passenger throws it, the on-the-spot fine goes to the driver.
    - ko: 운전자든 동승자든 던진 사람은 범칙금 대상이다.
      en: Whoever throws it, driver or passenger, faces an on-the-spot fine.
      correct: true
    - ko: 사람이나 다른 차에 맞지 않았다면 위반이 아니다.
      en: It is no offence as long as it does not hit a person or vehicle.
    - ko: 고속도로에서 던진 경우에만 범칙금 대상이다.
      en: There is an on-the-spot fine only if it is thrown on an expressway.
  explanation:
    ko: 도로를 통행하는 차에서 밖으로 물건을 던지는 행위는 누구에게나 금지되며 범칙금은 5만 원입니다. 동승자도 포함되고, 도로의 종류나 실제 피해 여부는 따지지 않습니다.
    en: Nobody may throw anything out of a vehicle travelling on a road, and the fine is 50,000 won. It covers passengers, on any road, whether or not anything is hit.

- id: Q0337
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 49(1)]
  text:
    ko: 다른 운전자와 시비가 붙어 차로에 자동차나 오토바이를 세워 둔 채 다투느라 뒤차들이 지나가지 못하고 있다. 옳은 설명은?
    en: Two drivers leave their vehicles standing in a traffic lane while they argue, and block the traffic behind. Which is correct?
  options:
    - ko: 5분을 넘기지 않으면 위반이 아니다.
      en: It is no offence if it lasts five minutes or less.
    - ko: 비상점멸등을 켜 두었다면 위반이 아니다.
      en: It is no offence if the hazard lights are on.
    - ko: 다투면서 통행을 방해한 것 자체가 위반이다.
      en: Blocking traffic to argue is itself an offence.
      correct: true
    - ko: 폭행이 있었던 경우에만 위반이 된다.
      en: It is an offence only if it turns violent.
  explanation:
    ko: 도로에 차를 세워 둔 채 시비나 다툼을 하여 다른 차의 통행을 방해해서는 안 됩니다. 시간이 짧거나 비상점멸등을 켰더라도 마찬가지이므로, 할 이야기가 있으면 차를 안전한 곳으로 먼저 옮겨야 합니다.
    en: Drivers must not obstruct traffic by leaving vehicles on the road while they quarrel. Neither a short stop nor hazard lights excuse it, so move somewhere safe before talking.

- id: Q0338
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 48(1)]
  text:
    ko: 도로교통법상 안전운전 의무에 대한 설명으로 옳은 것 2가지는?
    en: Which two statements describe the legal duty to drive safely?
  options:
    - ko: 제한속도 이내로 달렸다면 이 의무를 다한 것으로 본다.
      en: Staying within the speed limit is enough to meet the duty.
    - ko: 조향장치와 제동장치 등을 정확하게 조작하여야 한다.
      en: You must operate the steering, brakes and other controls accurately.
      correct: true
    - ko: 자동차에만 적용되고 원동기장치자전거에는 적용되지 않는다.
      en: It applies to motor vehicles but does not apply to mopeds.
    - ko: 교통상황과 차의 성능에 맞는 속도와 방법으로 운전하여야 한다.
      en: Your speed and manner must suit the traffic and the vehicle.
      correct: true
  explanation:
    ko: 모든 차의 운전자는 장치를 정확하게 조작하고, 교통상황과 차의 구조·성능에 비추어 남에게 위험과 장해를 주는 속도나 방법으로 운전하지 않아야 합니다. 제한속도 이내라도 상황에 맞지 않게 빠르면 이 의무를 위반할 수 있습니다.
    en: The driver of any vehicle must handle the controls accurately and avoid any speed or manner that endangers others, given the traffic and the vehicle. A speed within the limit can still be too fast for the conditions.

- id: Q0339
  classes: [C2, C1, LARGE_SPECIAL]
  source: [act 56-2(1)]
  text:
    ko: 부분 자율주행시스템으로 주행하던 중 시스템이 운전자에게 직접 운전을 요구하였다. 운전자의 의무로 옳은 것은?
    en: A partially automated driving system asks you to take over. What must you do?
  options:
    - ko: 지체 없이 조향장치와 제동장치 등을 직접 조작한다.
      en: Take over the steering and brakes without delay.
      correct: true
    - ko: 같은 요구가 한 번 더 나올 때까지 지켜본다.
      en: Watch the road until the request is repeated.
    - ko: 시스템이 차를 갓길에 세울 때까지 기다린다.
      en: Wait for the system to stop the car on the shoulder.
    - ko: 눈에 보이는 위험이 없으면 시스템에 계속 맡긴다.
      en: Leave the system in charge if you can see no danger.
  explanation:
    ko: 완전 자율주행시스템이 아닌 차의 운전자는 시스템의 직접 운전 요구에 지체 없이 대응하여 직접 운전하여야 합니다. 위험이 보이지 않는다고 기다리는 것도 준수사항 위반입니다.
    en: Unless the system is fully automated, the driver must respond to a takeover request without delay and drive by hand. Waiting because no danger is visible breaches that duty.

- id: Q0340
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 92(1), act 92(2), act 85-2(2)]
  text:
    ko: 운전면허증의 휴대와 제시에 대한 설명으로 옳은 것 2가지는?
    en: Which two statements about carrying and showing your licence are correct?
  options:
    - ko: 경찰공무원이 교통안전을 위해 제시를 요구하면 응하여야 한다.
      en: You must show it when a police officer asks for road safety reasons.
      correct: true
    - ko: 정식으로 발급받은 모바일운전면허증을 제시해도 된다.
      en: An officially issued mobile licence may be shown.
      correct: true
    - ko: 휴대전화로 찍어 둔 면허증 사진도 면허증과 효력이 같다.
      en: A photo of the licence on your phone has the same legal force.
    - ko: 법규를 위반하지 않았다면 신원 확인 질문을 거부할 수 있다.
      en: If you broke no rule, you may refuse questions about your identity.
  explanation:
    ko: 운전할 때에는 면허증을 지녀야 하고, 경찰공무원이 교통안전이나 질서 유지를 위해 제시를 요구하거나 신원을 물으면 위반 여부와 관계없이 응하여야 합니다. 모바일운전면허증은 면허증으로 인정되지만 단순한 사진은 그렇지 않습니다.
    en: You must carry your licence, and must show it or answer identity questions when police ask for road safety or order, whether or not you broke a rule. An official mobile licence counts as the licence, but a photo does not.

- id: Q0341
  classes: [MOPED, C2, C1, LARGE_SPECIAL]
  source: [act 44(2)]
  text:
    ko: 교통안전을 위한 음주 단속 현장에서 경찰공무원이 호흡조사를 요구한다. 술을 마시지 않은 운전자의 행동으로 옳은 것은?
    en: At a road safety checkpoint, a police officer asks you for a breath test. You have not been drinking. What should you do?
  options:
    - ko: 요구에 따라 측정에 응한다.
      en: Take the test as asked.
      correct: true
    - ko: 영장을 제시할 때까지 응하지 않는다.
      en: Decline until a warrant is shown.
    - ko: 면허증만 보여 주고 그대로 출발한다.
      en: Show your licence instead and drive on.
    - ko: 마시지 않았다고 말하고 그대로 출발한다.
      en: Say that you are sober and drive on.
  explanation:
    ko: 경찰공무원은 교통의 안전과 위험 방지에 필요하다고 인정하면 호흡조사를 할 수 있고, 운전자는 이에 응하여야 합니다. 영장은 필요하지 않으며, 술을 마시지 않았다는 말로 측정을 대신할 수 없습니다.
    en: Police may carry out a breath test when they consider it necessary for road safety, and the driver must comply. No warrant is needed, and saying that you are sober does not replace the test.

- id: Q0342
  classes: [C2, C1, LARGE_SPECIAL]
  source: [aggravated-act 5-10(1)]
  text:
    ko: 운행 중인 자동차의 운전자를 폭행하거나 협박한 사람에 대한 설명으로 옳은 것은?
    en: Which is correct about assaulting or threatening the driver of a motor vehicle in operation?
  options:
    - ko: 교통사고로 이어진 경우에 한하여 가중처벌된다.
      en: The heavier penalty applies only if it leads to a traffic accident.
    - ko: 승객의 승하차를 위해 정차한 시내버스의 운전자를 폭행해도 가중처벌된다.
      en: The heavier penalty also applies when a city bus has paused for passengers.
      correct: true
    - ko: 자가용 자동차의 운전자를 폭행하면 가중처벌되지 않는다.
      en: The heavier penalty does not protect drivers of private cars.
    - ko: 폭행 없이 협박만 한 경우에는 가중처벌되지 않는다.
      en: The heavier penalty does not apply to threats without violence.
  explanation:
    ko: 운행 중인 자동차의 운전자를 폭행하거나 협박하면 사고가 없어도 5년 이하의 징역 또는 2천만 원 이하의 벌금에 처합니다. 자가용 운전자도 보호 대상이며, 시내버스나 택시 같은 여객운송사업용 자동차가 승하차를 위해 일시 정차한 때도 운행 중으로 봅니다.
    en: Assaulting or threatening the driver of a vehicle in operation carries up to 5 years in prison or a fine of up to 20 million won, even with no accident. Private drivers are covered, and a bus or taxi in passenger service counts as in operation while paused for passengers.
