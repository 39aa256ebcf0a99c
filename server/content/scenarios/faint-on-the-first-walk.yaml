id: faint-on-the-first-walk
title: Faint on the first walk
setting: floor
outlineCode: DCJ.cardiovascular
caseText: >-
  A 58-year-old man has spent six days in bed with a leg infection and has declined his daily
  heparin injections. On his first walk in the hall, he becomes breathless and nearly faints. He has
  no lung disease, recent surgery or history of bleeding. You arrive with the rapid response team.
steps:
  - prompt: |
      He is back in bed, alert and anxious on room air. The oximeter shows a clear waveform.

      What should you do first?
    vitalSigns: { heartRate: 122, respiratoryRate: 32, spo2Percent: 83, bloodPressure: 112/74 }
    options:
      - text: Apply a nasal cannula at 2 L/min
        points: 0
        feedback: Oxygen is right, but this is too little for an SpO₂ of 83% with such a high minute volume.
        caseUpdate: His SpO₂ reaches only 86%, so you change to a nonrebreathing mask.
      - text: Coach slow breathing for a panic attack
        points: -2
        feedback: Anxiety does not lower saturation to 83%.
        caseUpdate: He cannot slow down. The team leader asks for a nonrebreathing mask.
      - text: Draw a blood gas before giving oxygen
        points: -1
        feedback: A room air baseline does not justify prolonging hypoxemia.
        caseUpdate: He grows more distressed, and the nurse applies a nonrebreathing mask.
      - text: Apply a nonrebreathing mask
        points: 2
        feedback: An SpO₂ of 83% with distress is treated at once, while the cause is being sought.
        caseUpdate: His saturation climbs over the next two minutes.
  - prompt: |
      Breath sounds are clear and equal, and the neck veins are distended. His left thigh is newly
      swollen. A portable radiograph is clear, and the ECG shows sinus tachycardia with inverted T
      waves in V1 to V3. Kidney function is normal.

      Which test should you recommend?
    vitalSigns: { heartRate: 118, respiratoryRate: 28, spo2Percent: 94, bloodPressure: 114/72 }
    options:
      - text: Bedside spirometry
        points: -1
        feedback: Nothing suggests airway disease, and forced exhalation could make him faint.
        caseUpdate: He becomes dizzy on the first effort. Heparin is started and he goes for CT angiography.
      - text: Compression ultrasound of the leg
        points: 1
        feedback: A clot in the leg would justify treatment, but a negative study would not exclude embolism.
        caseUpdate: The sonographer is an hour away. Heparin is started and he goes for CT angiography.
      - text: CT pulmonary angiography
        points: 2
        feedback: Embolism is highly probable, and he is stable enough for the definitive test.
        caseUpdate: Heparin is started, and you escort him to the scanner with a monitor and oxygen.
      - text: Plasma D-dimer
        points: -1
        feedback: Infection raises D-dimer, and a normal result would not be trusted at this probability.
        caseUpdate: The result is high and changes nothing. Heparin is started and he goes for CT angiography.
  - prompt: |
      CT shows clots in both main pulmonary arteries. In the ICU, on heparin and the nonrebreathing
      mask, his gas shows pH 7.49, PaCO₂ 30 mm Hg, PaO₂ 54 mm Hg and HCO₃⁻ 22 mEq/L. He is alert.

      Which support should you recommend?
    vitalSigns: { heartRate: 120, respiratoryRate: 30, spo2Percent: 89, bloodPressure: 106/70 }
    options:
      - text: Heated high-flow nasal oxygen
        points: 2
        feedback: It delivers a high, steady FiO₂ with little added pressure on the right heart.
        caseUpdate: His SpO₂ rises to 94% at 50 L/min.
      - text: Air-entrainment mask at 50%
        points: -1
        feedback: This would lower the FiO₂ of a patient who is still hypoxemic.
        caseUpdate: His SpO₂ falls to 85%, and you set up high-flow nasal oxygen.
      - text: Elective intubation with propofol
        points: -2
        feedback: Sedation and positive pressure can cause arrest in right heart strain, and he is ventilating well.
        caseUpdate: The intensivist stops the plan and asks for high-flow nasal oxygen.
      - text: Mask CPAP at 12 cm H₂O
        points: -1
        feedback: His lungs need no recruitment, and the pressure reduces right ventricular output.
        caseUpdate: His blood pressure dips, so you change to high-flow nasal oxygen.
  - prompt: |
      An hour later he is restless. His hands are cool and his knees are mottled. Breath sounds
      remain equal, and no bleeding is visible.

      Which assessment is most useful now?
    vitalSigns: { heartRate: 132, respiratoryRate: 32, spo2Percent: 93, bloodPressure: 88/62 }
    options:
      - text: Bedside echocardiography
        points: 2
        feedback: It shows within minutes whether the right ventricle is failing.
        caseUpdate: The intensivist brings the ultrasound machine to the bed.
      - text: Lactate and hemoglobin levels
        points: 1
        feedback: They confirm poor perfusion and screen for bleeding but do not show the heart.
        caseUpdate: Lactate is 4.6 mmol/L and hemoglobin is unchanged. An echocardiogram follows.
      - text: Pulmonary artery catheterization
        points: -1
        feedback: It takes time and can provoke arrhythmias in a strained ventricle.
        caseUpdate: While the kit is being found, the intensivist performs an echocardiogram.
      - text: Repeat CT angiography
        points: -2
        feedback: The diagnosis is known, and he is too unstable to travel.
        caseUpdate: His pressure falls as the bed is unlocked. An echocardiogram is done in the room.
  - prompt: |
      The right ventricle is severely dilated and flattens the septum. The left ventricle is small
      and vigorous, and the vena cava is distended. Norepinephrine is started, but systolic pressure
      has been below 90 mm Hg for 20 minutes.

      Which treatment should you support?
    vitalSigns: { heartRate: 134, respiratoryRate: 32, spo2Percent: 92, bloodPressure: 84/58 }
    options:
      - text: Systemic thrombolysis
        points: 2
        feedback: Embolism with shock needs reperfusion, and he has no contraindication.
        caseUpdate: Alteplase is started, and his pressure improves within the hour.
      - text: A rapid 2 L saline bolus
        points: -2
        feedback: More volume distends the right ventricle and further compresses the left.
        caseUpdate: His pressure falls after 500 mL. The fluid is stopped and alteplase is given.
      - text: An inferior vena cava filter
        points: -1
        feedback: A filter does nothing about clot that is already in the lungs.
        caseUpdate: The radiologist advises reperfusion instead, and alteplase is given.
      - text: Heparin alone at a higher dose
        points: -1
        feedback: Heparin prevents new clot but will not relieve this obstruction in time.
        caseUpdate: His norepinephrine requirement doubles, and alteplase is given.
  - prompt: |
      Shortly after the alteplase infusion ends, he is warm, alert and breathing easily. His IV
      sites are oozing. An earlier order calls for an arterial puncture with each oxygen change, and
      he has no arterial catheter.

      How should you propose to guide oxygen weaning?
    vitalSigns: { heartRate: 96, respiratoryRate: 20, spo2Percent: 98, bloodPressure: 118/72 }
    options:
      - text: Samples from a new femoral arterial catheter
        points: -2
        feedback: A femoral puncture just after thrombolysis can cause severe hidden bleeding.
        caseUpdate: The intensivist declines, and he is weaned by oximetry overnight.
      - text: Radial punctures with prolonged pressure
        points: -1
        feedback: The site can be compressed, but these punctures are unnecessary.
        caseUpdate: A wrist hematoma forms. The order is changed, and he is weaned by oximetry.
      - text: Venous PO₂ from his existing IV catheter
        points: -1
        feedback: This avoids a puncture, but venous PO₂ does not reflect arterial oxygenation.
        caseUpdate: The value cannot be used. He is weaned by oximetry overnight.
      - text: Continuous pulse oximetry and observation
        points: 2
        feedback: Oximetry answers the question without a puncture while his bleeding risk is highest.
        caseUpdate: The order is changed. By morning he is on a 2 L/min cannula with no bleeding.
