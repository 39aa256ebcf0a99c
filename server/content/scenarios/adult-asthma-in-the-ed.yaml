id: adult-asthma-in-the-ed
title: Asthma in the ED
setting: ED
outlineCode: DCJ.chronicLung
caseText: >-
  A 29-year-old woman with asthma arrives after 2 days of worsening wheeze with a cold. She ran out of her controller last month and has used albuterol every hour today. She is 165 cm (5 ft 5 in) tall and weighs 82 kg.
steps:
  - prompt: |
      She sits bolt upright, uses her neck muscles and speaks in single words. Loud wheezes fill both lungs. She is breathing room air.

      What should you recommend first?
    vitalSigns: { heartRate: 126, respiratoryRate: 32, spo2Percent: 89, bloodPressure: 146/86 }
    options:
      - text: Oxygen and lorazepam to slow her breathing
        points: -2
        feedback: She is anxious because she cannot breathe. A sedative could cause respiratory arrest.
        caseUpdate: The physician declines the sedative and orders albuterol and ipratropium with the oxygen.
      - text: Oxygen, albuterol and ipratropium
        points: 2
        feedback: A severe attack needs oxygen and both short-acting bronchodilators at once.
        caseUpdate: The first treatment starts, and her SpO₂ rises to 94%.
      - text: A room-air blood gas and a radiograph
        points: -1
        feedback: The examination already shows a severe attack. Tests should not delay treatment.
        caseUpdate: Her SpO₂ slips to 86% while she waits. Oxygen, albuterol and ipratropium are started.
      - text: Oxygen and albuterol alone
        points: 1
        feedback: This is the core of treatment, but adding ipratropium reduces admissions in severe attacks.
        caseUpdate: Her SpO₂ rises to 94%. The physician adds ipratropium to the nebulizer.
  - prompt: |
      The first of three treatments is running and an IV line is in place. She is afebrile, and her scant sputum is clear.

      Which drug should be added now?
    vitalSigns: { heartRate: 128, respiratoryRate: 32, spo2Percent: 94, bloodPressure: 142/84 }
    options:
      - text: IV methylprednisolone
        points: 2
        feedback: A systemic corticosteroid takes hours to work, so it is given early. She is too breathless for tablets.
        caseUpdate: The corticosteroid is given 15 minutes after her arrival.
      - text: IV azithromycin
        points: -1
        feedback: Nothing suggests bacterial infection, and the inflammation would go untreated.
        caseUpdate: The antibiotic is declined. IV methylprednisolone is given after a short delay.
      - text: IV aminophylline
        points: -1
        feedback: It adds vomiting and arrhythmias with little extra bronchodilation.
        caseUpdate: The pharmacist questions the order, and IV methylprednisolone is given instead.
      - text: Nebulized budesonide suspension
        points: 0
        feedback: An inhaled corticosteroid cannot replace a systemic one in an attack this severe.
        caseUpdate: The physician orders IV methylprednisolone instead.
  - prompt: |
      After three treatments she is alert but no less distressed. Her peak flow is 160 L/min, against a personal best of 460. Breath sounds are equal.

      Which information do you need most?
    vitalSigns: { heartRate: 132, respiratoryRate: 34, spo2Percent: 93, bloodPressure: 144/88 }
    options:
      - text: A portable chest radiograph
        points: 1
        feedback: It is reasonable after a poor response, but her ventilation is the more urgent question.
        caseUpdate: The radiograph shows only hyperinflation. A blood gas is then drawn.
      - text: Full bedside spirometry
        points: -1
        feedback: Repeated forced breaths would tire her and add little to the peak flow.
        caseUpdate: She cannot finish one effort and coughs for a minute. A blood gas is drawn.
      - text: A blood gas
        points: 2
        feedback: Her peak flow is still 35% of her best. Oximetry cannot show whether ventilation is failing.
        caseUpdate: You draw an arterial sample while the nebulizer keeps running.
      - text: A CT angiogram of the chest
        points: -2
        feedback: Nothing suggests embolism, and lying flat away from the team is dangerous for her.
        caseUpdate: She cannot lie down, so the scan is canceled. A blood gas is drawn.
  - prompt: |
      The gas shows pH 7.38, PaCO₂ 42 mm Hg, PaO₂ 68 mm Hg and HCO₃⁻ 24 mEq/L. She is still alert and working hard.

      What should you recommend?
    vitalSigns: { heartRate: 134, respiratoryRate: 34, spo2Percent: 93, bloodPressure: 140/86 }
    options:
      - text: IV magnesium, continuous albuterol and ICU review
        points: 2
        feedback: At 34 breaths a minute, a normal PaCO₂ means that she is close to failure. Escalate and prepare.
        caseUpdate: Both drugs are started, and you bring the airway cart to the bedside.
      - text: A nonrebreathing mask and another gas in 2 hours
        points: -1
        feedback: Her oxygenation is adequate. More oxygen does nothing for the obstruction.
        caseUpdate: Her SpO₂ rises but her effort does not ease. Magnesium and continuous albuterol are started.
      - text: A closely watched trial of bilevel ventilation
        points: 1
        feedback: A trial is reasonable while she is alert, provided that drug treatment is intensified too.
        caseUpdate: She cannot tolerate the mask. Magnesium and continuous albuterol are started.
      - text: Albuterol every 4 hours and admission to a general ward
        points: -2
        feedback: The normal-looking gas is a danger sign. She needs more treatment and closer watching.
        caseUpdate: The physician keeps her in the resuscitation room and orders magnesium and continuous albuterol.
  - prompt: |
      Thirty minutes later she is hard to rouse and her chest is almost silent. The gas shows pH 7.21, PaCO₂ 62 mm Hg and HCO₃⁻ 24 mEq/L.

      What should you recommend now?
    vitalSigns: { heartRate: 138, respiratoryRate: 16, spo2Percent: 88, bloodPressure: 118/72 }
    options:
      - text: Observation, since the wheeze and rate have eased
        points: -2
        feedback: The chest is quiet because almost no air is moving. The slower rate is exhaustion.
        caseUpdate: She becomes apneic within minutes and is intubated as an emergency.
      - text: Bilevel ventilation with a full face mask
        points: -1
        feedback: She can no longer protect her airway or cooperate with a mask.
        caseUpdate: Her chest barely moves with the mask on. The team intubates her.
      - text: Heliox 80/20 by nonrebreathing mask
        points: -2
        feedback: She needs ventilation, and a mixture with 20% oxygen would worsen her hypoxemia.
        caseUpdate: Her SpO₂ falls to 80%. She is ventilated with oxygen by bag and intubated.
      - text: Intubation with ketamine and rocuronium
        points: 2
        feedback: Drowsiness, a silent chest and rising PaCO₂ mean that arrest is near. Ketamine also bronchodilates.
        caseUpdate: She is preoxygenated and intubated with an 8.0-mm tube. Capnography confirms its position.
  - prompt: |
      She is deeply sedated and still paralyzed. Her predicted body weight is 57 kg. You select volume control with a PEEP of 5 cm H₂O.

      Which settings should you use?
    vitalSigns: { heartRate: 128, spo2Percent: 97, bloodPressure: 108/66 }
    options:
      - text: VT 400 mL, rate 12/min, flow 30 L/min
        points: 1
        feedback: The volume and rate are right, but a faster flow would leave more time to exhale.
        caseUpdate: Exhalation is not quite finished at each breath, so you raise the flow to 70 L/min.
      - text: VT 400 mL, rate 12/min, flow 70 L/min
        points: 2
        feedback: About 7 mL/kg with a low rate and a short inspiration limits air trapping.
        caseUpdate: Expiratory flow nearly reaches zero before each breath.
      - text: VT 400 mL, rate 28/min, flow 70 L/min
        points: -2
        feedback: Chasing the PaCO₂ with a high rate stacks breaths in obstructed lungs.
        caseUpdate: Auto-PEEP climbs to 18 cm H₂O. It falls when the rate is lowered to 12/min.
      - text: VT 650 mL, rate 16/min, flow 70 L/min
        points: -1
        feedback: This volume is based on her actual weight and is over 11 mL/kg of predicted weight.
        caseUpdate: Pplat reaches 38 cm H₂O. The settings are changed to 400 mL at 12/min.
  - prompt: |
      For the move to the ICU, a colleague ventilates her by bag at about 30/min. The bag grows stiff and her pressure drops. The chest is distended, with equal faint sounds and a midline trachea.

      What should you do first?
    vitalSigns: { heartRate: 146, respiratoryRate: 30, spo2Percent: 91, bloodPressure: 68/40 }
    options:
      - text: Disconnect the bag and let her exhale
        points: 2
        feedback: Trapped gas is blocking venous return. A pause both tests and treats this.
        caseUpdate: Air escapes for 20 seconds, and her blood pressure recovers.
      - text: Ask for a fluid bolus and norepinephrine
        points: 0
        feedback: Fluid may help, but the pressure in her chest is the cause.
        caseUpdate: Little changes until the physician disconnects the bag. Her pressure then recovers.
      - text: Call for needle decompression of both sides
        points: -1
        feedback: Pneumothorax is the next suspect if a pause fails. Needles could puncture her overinflated lungs.
        caseUpdate: The bag is disconnected while supplies are opened, and her pressure recovers without them.
      - text: Squeeze the bag harder and faster
        points: -2
        feedback: This traps more gas and can cause cardiac arrest.
        caseUpdate: Her pulse becomes faint. The physician disconnects the bag, and it slowly returns.
  - prompt: |
      In the ICU, on 400 mL at 12/min, PIP is 48, Pplat 24 and auto-PEEP 5 cm H₂O. The gas shows pH 7.24, PaCO₂ 60 mm Hg, PaO₂ 86 mm Hg and HCO₃⁻ 25 mEq/L.

      What should you recommend?
    vitalSigns: { heartRate: 116, respiratoryRate: 12, spo2Percent: 95, bloodPressure: 116/70 }
    options:
      - text: Give sodium bicarbonate to correct the pH
        points: -1
        feedback: This pH is well tolerated, and bicarbonate generates more CO₂.
        caseUpdate: The intensivist declines and continues the bronchodilators. She is extubated on day 2.
      - text: Raise the rate until the PaCO₂ is back to 40 mm Hg
        points: -2
        feedback: A normal PaCO₂ is not worth another episode of air trapping and shock.
        caseUpdate: Her pressure falls again and the rate is restored. She is extubated on day 4.
      - text: Keep the settings and continue bronchodilators
        points: 2
        feedback: Pplat is safe and the pH is above 7.20. Accept the hypercapnia while the drugs work.
        caseUpdate: Her airways open overnight. She is extubated on day 2 and goes home with a controller and an action plan.
      - text: Cut the VT until the PIP is below 30 cm H₂O
        points: -1
        feedback: The high PIP reflects airway resistance. Pplat shows that her alveoli are not overstretched.
        caseUpdate: Her pH drops to 7.08 and the volume is restored. She is extubated on day 3.
