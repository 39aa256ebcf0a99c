id: pancreatitis-with-stiff-lungs
title: Pancreatitis, day three
setting: ICU
outlineCode: DCJ.ards
caseText: >-
  A 55-year-old man with pancreatitis is ventilated for ARDS. His predicted body weight is
  73 kg. He is on volume control with a VT of 440 mL, a rate of 22/min, a PEEP of 14 cm
  H₂O and an FiO₂ of 0.60, through a heat and moisture exchanger.
steps:
  - prompt: |
      He is passive. Pplat is 33 cm H₂O and pH is 7.36. PEEP was titrated to best compliance
      this morning, and bladder pressure is normal.

      What do you recommend?
    vitalSigns: { heartRate: 102, respiratoryRate: 22, spo2Percent: 92, bloodPressure: 114/66 }
    options:
      - text: Lower PEEP to 6 cm H₂O
        points: -1
        feedback: This gives up recruited lung.
        caseUpdate: SpO₂ falls to 83%. PEEP is restored and VT is lowered to 365 mL.
      - text: Keep the present settings
        points: -1
        feedback: Six mL/kg is too much when the plateau is this high.
        caseUpdate: On rounds, the intensivist lowers VT to 365 mL.
      - text: Lower VT to 365 mL
        points: 2
        feedback: A Pplat above 30 cm H₂O calls for a step down of 1 mL/kg.
        caseUpdate: Pplat falls to 29 cm H₂O.
      - text: Lower the inspiratory flow
        points: 0
        feedback: Flow affects PIP and leaves Pplat unchanged.
        caseUpdate: Pplat stays at 33 cm H₂O until VT is lowered to 365 mL.
  - prompt: |
      On a VT of 365 mL, pH is 7.23, PaCO₂ 62 mm Hg, HCO₃⁻ 25 mEq/L and PaO₂ 68 mm Hg. Pplat
      is 29 cm H₂O, and expiratory flow reaches zero early.

      How do you respond?
    vitalSigns: { heartRate: 108, respiratoryRate: 22, spo2Percent: 91, bloodPressure: 116/68 }
    options:
      - text: Raise VT to 580 mL until the pH is normal
        points: -2
        feedback: This corrects a tolerable gas at the cost of lung injury.
        caseUpdate: Pplat reaches 40 cm H₂O. VT is restored and the rate is raised to 28/min.
      - text: Ask for a sodium bicarbonate infusion
        points: -1
        feedback: The rate has room to rise, and bicarbonate generates more CO₂.
        caseUpdate: The physician orders a rate of 28/min and a heated humidifier.
      - text: Raise the rate and change to a heated humidifier
        points: 2
        feedback: Both increase alveolar ventilation without enlarging the breath.
        caseUpdate: At 28/min with the exchanger removed, pH rises to 7.33.
      - text: Accept the gas and repeat it in the morning
        points: 0
        feedback: Hypercapnia can be tolerated, but safe ways to reduce it remain.
        caseUpdate: The pH drifts lower. The rate is raised to 28/min.
  - prompt: |
      That night, the high-pressure alarm sounds and he deteriorates within minutes. You give
      100% oxygen and call for help. The bag is stiff, but a suction catheter passes easily.

      Which assessment comes next?
    vitalSigns: { heartRate: 138, respiratoryRate: 28, spo2Percent: 80, bloodPressure: 74/44 }
    options:
      - text: Auscultate and percuss both sides of the chest
        points: 2
        feedback: Seconds of examination can separate pleural air from collapse or air trapping.
        caseUpdate: You find a marked difference between the two sides.
      - text: Draw an arterial sample and wait for the result
        points: -1
        feedback: A gas cannot identify the cause and costs time.
        caseUpdate: His pressure falls further while the physician examines his chest.
      - text: Call for a portable chest radiograph
        points: -1
        feedback: Shock this severe cannot wait for an image.
        caseUpdate: The physician arrives first and examines his chest.
      - text: Take him for a CT scan of the chest
        points: -2
        feedback: He is too unstable to travel.
        caseUpdate: The physician stops the move and examines his chest.
  - prompt: |
      The right chest is silent and hyperresonant, with crepitus above the clavicle. The
      tube's depth is unchanged and his neck veins are distended.

      What do you recommend?
    vitalSigns: { heartRate: 144, respiratoryRate: 28, spo2Percent: 77, bloodPressure: 66/38 }
    options:
      - text: Give fluid and start norepinephrine
        points: -1
        feedback: Neither removes the obstruction.
        caseUpdate: His pressure barely moves until the chest is decompressed and drained.
      - text: Withdraw the tracheal tube 2 cm
        points: -1
        feedback: The depth is unchanged, and malposition does not cause crepitus.
        caseUpdate: Nothing improves until the chest is decompressed and drained.
      - text: Decompress the right chest now
        points: 2
        feedback: This is a tension pneumothorax, and releasing it restores venous return.
        caseUpdate: Air rushes out and his pressure recovers. A chest tube is placed.
      - text: Perform a recruitment maneuver
        points: -2
        feedback: More pressure forces more gas into the pleural space.
        caseUpdate: His pulse fades. The physician decompresses the chest and places a tube.
  - prompt: |
      A day later, the lung is re-expanded. The water seal bubbles with each breath, and exhaled VT is 50
      mL below the set value. On a PEEP of 14 cm H₂O and an FiO₂ of 0.50, PaO₂ is 92 mm Hg and
      pH is 7.32.

      How do you manage the leak?
    vitalSigns: { heartRate: 104, respiratoryRate: 28, spo2Percent: 97, bloodPressure: 112/64 }
    options:
      - text: Lower PEEP in small steps as SpO₂ allows
        points: 2
        feedback: Less distending pressure reduces flow through the tear, and he has oxygenation to spare.
        caseUpdate: At a PEEP of 10 cm H₂O the leak shrinks, and SpO₂ is 92%.
      - text: Add 50 mL to the set tidal volume
        points: -1
        feedback: His pH is acceptable, and more volume feeds the leak.
        caseUpdate: The leak grows. VT is restored and PEEP is lowered.
      - text: Increase drain suction to −40 cm H₂O
        points: -1
        feedback: The lung is already up, and more suction can keep the tear open.
        caseUpdate: Bubbling increases. Suction is turned back and PEEP is lowered.
      - text: Clamp the chest tube to keep the volume in
        points: -2
        feedback: A leaking lung under positive pressure will develop tension again.
        caseUpdate: Airway pressure climbs and the clamp is removed. PEEP is lowered instead.
  - prompt: |
      Four days later the leak has stopped and the pancreatitis is settling. He is edematous
      and 9 L above his admission fluid balance, with normal kidney function and no
      vasopressors. Oxygenation has stalled.

      What do you suggest on rounds?
    vitalSigns: { heartRate: 86, respiratoryRate: 22, spo2Percent: 93, bloodPressure: 132/76 }
    options:
      - text: Diuresis and a daily screen for a breathing trial
        points: 2
        feedback: Removing excess fluid after shock has resolved shortens ventilation.
        caseUpdate: He loses 5 L over 3 days and is extubated.
      - text: Another week of deep sedation to rest the lungs
        points: -1
        feedback: Needless sedation causes weakness and delirium.
        caseUpdate: The intensivist chooses light sedation and diuresis.
      - text: Extra intravenous fluid to thin his secretions
        points: -2
        feedback: This adds lung water and does not thin mucus.
        caseUpdate: His oxygen need rises, and the team begins diuresis a day later.
      - text: Scheduled albuterol to help clear the edema
        points: 0
        feedback: Beta agonists do not improve outcomes in ARDS.
        caseUpdate: He becomes tachycardic, and improves only after diuresis.
