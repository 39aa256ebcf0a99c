id: fever-cough-and-confusion
title: Fever, cough and confusion
setting: ED
outlineCode: DCJ.infection
caseText: >-
  A 67-year-old man with diabetes has had fever and rusty sputum for three days and became confused
  this morning. He is 175 cm (5 ft 9 in) tall and weighs 80 kg, with a predicted body weight of 70
  kg. His temperature is 39.3 °C. He has no history of heart or lung disease.
steps:
  - prompt: |
      He is receiving oxygen by mask. The right lower chest is dull, with bronchial breath sounds.
      Capillary refill takes 5 seconds. A portable radiograph has been ordered.

      Which tests should you recommend first?
    vitalSigns: { heartRate: 122, respiratoryRate: 30, spo2Percent: 92, bloodPressure: 86/48 }
    options:
      - text: Chest CT with intravenous contrast
        points: -1
        feedback: The examination already shows consolidation, and he is too unstable for the scanner.
        caseUpdate: The physician defers CT and orders lactate, cultures and a gas.
      - text: Bronchoscopy with alveolar lavage
        points: -2
        feedback: Sedation and lavage are hazardous in unresuscitated shock.
        caseUpdate: The pulmonologist declines. Lactate, cultures and a gas are drawn.
      - text: Lactate, blood cultures and a blood gas
        points: 2
        feedback: These grade the shock and capture the organism without delaying treatment.
        caseUpdate: The samples are drawn as a second IV is placed.
      - text: Sputum culture, urine antigens and a viral swab
        points: 0
        feedback: These help identify the organism, but none assesses his circulation.
        caseUpdate: The specimens are sent, and the physician adds lactate, blood cultures and a gas.
  - prompt: |
      The radiograph shows right middle and lower lobe consolidation. Lactate is 5.2 mmol/L. The gas
      shows pH 7.32, PaCO₂ 30 mm Hg, PaO₂ 68 mm Hg and HCO₃⁻ 15 mEq/L.

      Which treatment should begin now?
    vitalSigns: { heartRate: 124, respiratoryRate: 30, spo2Percent: 92, bloodPressure: 84/46 }
    options:
      - text: Fluid now and antibiotics after culture results
        points: -2
        feedback: Cultures take a day or more, and mortality in shock rises with each hour of delay.
        caseUpdate: The pharmacist intervenes, and antibiotics are given with the fluid.
      - text: Antibiotics and sodium bicarbonate
        points: -1
        feedback: The acidosis comes from poor perfusion, which bicarbonate does not correct.
        caseUpdate: His pressure drifts lower until 30 mL/kg of crystalloid is started.
      - text: Antibiotics and 2.4 L of crystalloid
        points: 2
        feedback: Sepsis with hypoperfusion calls for antibiotics within the hour and about 30 mL/kg of fluid.
        caseUpdate: Both are running within 15 minutes.
      - text: Antibiotics and furosemide
        points: -2
        feedback: The opacity is pneumonia, and diuresis would deepen the shock.
        caseUpdate: The physician rejects the diuretic and orders 30 mL/kg of crystalloid.
  - prompt: |
      After the fluid, his mean arterial pressure is 57 mm Hg. A passive leg raise does not increase
      stroke volume. New crackles are heard on the left, and you have started high-flow nasal
      oxygen.

      What should you recommend for his circulation?
    vitalSigns: { heartRate: 118, respiratoryRate: 32, spo2Percent: 91, bloodPressure: 84/44 }
    options:
      - text: Another 2 L of crystalloid under pressure
        points: -2
        feedback: The leg raise predicts no benefit, and his lungs are getting wetter.
        caseUpdate: His SpO₂ falls with no gain in pressure. Norepinephrine is started.
      - text: Dopamine through a good peripheral IV
        points: -1
        feedback: Dopamine causes more arrhythmias, and he is already tachycardic.
        caseUpdate: His heart rate reaches 150/min, and the drug is changed to norepinephrine.
      - text: Norepinephrine through a good peripheral IV
        points: 2
        feedback: It is the first-choice vasopressor and need not wait for central access.
        caseUpdate: His mean pressure reaches 68 mm Hg within 10 minutes.
      - text: Norepinephrine once a central line is placed
        points: 0
        feedback: The drug is right, but waiting prolongs the hypotension.
        caseUpdate: The line proves difficult, so norepinephrine is started peripherally.
  - prompt: |
      An hour later, on 60 L/min and an FiO₂ of 1.0, he responds only to pain and his abdomen sinks
      with each inspiration. The gas shows pH 7.19, PaCO₂ 38 mm Hg, PaO₂ 62 mm Hg and HCO₃⁻ 14
      mEq/L.

      What should you recommend?
    vitalSigns: { heartRate: 120, respiratoryRate: 36, spo2Percent: 86, bloodPressure: 102/54 }
    options:
      - text: Give bicarbonate and repeat the gas
        points: -1
        feedback: Bicarbonate generates CO₂ that he cannot exhale.
        caseUpdate: His PaCO₂ rises further, and he is intubated.
      - text: Begin bilevel ventilation by face mask
        points: -1
        feedback: Shock, sputum and a depressed level of consciousness make a mask trial unsafe.
        caseUpdate: Secretions pool in his throat, and he is intubated.
      - text: Intubate with the vasopressor running
        points: 2
        feedback: A PaCO₂ of 38 mm Hg is well above the 29 expected for this bicarbonate. He is tiring and cannot protect his airway.
        caseUpdate: He is preoxygenated and intubated on the first attempt.
      - text: Continue, because the PaCO₂ is normal
        points: -2
        feedback: A normal PaCO₂ in severe metabolic acidosis means that compensation is failing.
        caseUpdate: His breathing slows and he is intubated as an emergency.
  - prompt: |
      The tube position is confirmed, and the neuromuscular blocker is still active. You select
      volume control with a PEEP of 10 cm H₂O and an FiO₂ of 1.0.

      Which tidal volume and rate should you set?
    vitalSigns: { heartRate: 116, spo2Percent: 92, bloodPressure: 100/54 }
    options:
      - text: 420 mL at 28/min
        points: 2
        feedback: This gives 6 mL/kg and nearly 12 L/min, which protects the lungs while supporting his compensation.
        caseUpdate: Expiratory flow returns to zero between breaths, and plateau pressure is 25 cm H₂O.
      - text: 420 mL at 12/min
        points: -2
        feedback: A minute volume of 5 L would let PaCO₂ climb on top of a metabolic acidosis.
        caseUpdate: His pH falls to 7.02. The rate is raised to 28/min.
      - text: 560 mL at 16/min
        points: 0
        feedback: This is the upper limit of a safe volume, yet 9 L/min is too little for his acidosis.
        caseUpdate: His pH drifts down. The settings are changed to 420 mL at 28/min.
      - text: 800 mL at 16/min
        points: -2
        feedback: More than 11 mL/kg would overdistend his injured lungs.
        caseUpdate: Plateau pressure is 38 cm H₂O. The settings are changed to 420 mL at 28/min.
  - prompt: |
      Two hours later he is in the ICU with an FiO₂ of 0.60 and a mean arterial pressure of 73 mm Hg
      on norepinephrine. The team wants to know whether resuscitation is working.

      Which findings should you follow?
    vitalSigns: { heartRate: 102, respiratoryRate: 28, spo2Percent: 94, bloodPressure: 108/56 }
    options:
      - text: Central venous pressure and fluid balance
        points: 0
        feedback: They describe volume but do not show that perfusion has recovered.
        caseUpdate: The values settle nothing. A repeat lactate is 2.8 mmol/L, and he is extubated on day four.
      - text: White cell count, temperature and sputum color
        points: 0
        feedback: They follow the infection over days and say little about shock over hours.
        caseUpdate: All are unchanged. A repeat lactate is 2.8 mmol/L, and he is extubated on day four.
      - text: Lactate, capillary refill and urine output
        points: 2
        feedback: These show whether the tissues are being perfused, which pressure alone cannot.
        caseUpdate: Lactate has fallen to 2.8 mmol/L and urine is flowing. He is extubated on day four.
      - text: Serial portable chest radiographs
        points: -1
        feedback: Consolidation takes weeks to clear and often looks worse after fluid.
        caseUpdate: The image is worse, yet lactate has fallen to 2.8 mmol/L. He is extubated on day four.
