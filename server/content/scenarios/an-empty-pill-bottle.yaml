id: an-empty-pill-bottle
title: An empty pill bottle
setting: ED
outlineCode: DCJ.otherMedical
caseText: >-
  A 26-year-old woman is brought in 5 hours after swallowing a bottle of pain tablets. She has
  vomited twice and says that her ears are ringing. She is alert and sweating, with no history
  of lung disease. Her predicted body weight is 60 kg.
steps:
  - prompt: |
      Her breathing is deep and fast, and her lungs are clear. Her temperature is 37.9 °C and her
      bedside glucose is normal.

      Which tests should you recommend first?
    vitalSigns: { heartRate: 116, respiratoryRate: 32, spo2Percent: 99, bloodPressure: 122/72 }
    options:
      - text: Peak flow and a chest radiograph
        points: 0
        feedback: Clear lungs and a normal SpO₂ make an airway cause unlikely.
        caseUpdate: Both are normal. Blood tests are then sent.
      - text: Blood gas, electrolytes and drug levels
        points: 2
        feedback: Tinnitus with deep breathing suggests salicylate. Acetaminophen is measured too, since it is often taken alongside.
        caseUpdate: Blood is drawn at once, and the poison center is called.
      - text: A urine screen for drugs of abuse
        points: 0
        feedback: It does not measure salicylate or show her acid-base status.
        caseUpdate: The screen is negative. Blood tests are then sent.
      - text: D-dimer and CT pulmonary angiography
        points: -1
        feedback: The history points to poisoning, and imaging delays treatment.
        caseUpdate: The physician cancels the scan and sends a gas, electrolytes and drug levels.
  - prompt: |
      On room air, pH is 7.45, PaCO₂ 18 mm Hg, PaO₂ 116 mm Hg and HCO₃⁻ 12 mEq/L. Na⁺ is 140 and
      Cl⁻ is 104 mEq/L.

      How should you interpret these results?
    vitalSigns: { heartRate: 118, respiratoryRate: 32, spo2Percent: 99, bloodPressure: 120/70 }
    options:
      - text: Metabolic acidosis with expected compensation
        points: 0
        feedback: Compensation alone would leave the PaCO₂ near 26 mm Hg and the pH low.
        caseUpdate: The physician notes the pH and diagnoses a mixed disorder.
      - text: Hyperventilation caused by a panic attack
        points: -2
        feedback: Anxiety cannot explain an HCO₃⁻ of 12 mEq/L, and sedating her could be fatal.
        caseUpdate: The physician sees the anion gap and withholds a sedative.
      - text: Respiratory alkalosis plus metabolic acidosis
        points: 2
        feedback: The anion gap is 24 mEq/L, and the PaCO₂ is below the 24 to 28 mm Hg that Winter's formula predicts.
        caseUpdate: The physician recognizes the pattern of salicylate poisoning.
      - text: Respiratory alkalosis with renal compensation
        points: 0
        feedback: The ranges alone suggest this, but kidneys need days to compensate, and the anion gap is 24 mEq/L.
        caseUpdate: The physician notes the wide gap and diagnoses a mixed disorder.
  - prompt: |
      The salicylate level is 68 mg/dL (4.9 mmol/L), and no acetaminophen is found. K⁺ is 3.3
      mEq/L. She is still alert and has received activated charcoal and fluids.

      What should you recommend next?
    vitalSigns: { heartRate: 118, respiratoryRate: 34, spo2Percent: 98, bloodPressure: 118/70 }
    options:
      - text: Observation, since her pH is in range
        points: -1
        feedback: The normal pH hides two serious disorders, and absorption may be continuing.
        caseUpdate: The poison center calls back and advises bicarbonate with potassium.
      - text: Acetazolamide to alkalinize the urine
        points: -2
        feedback: It makes the blood more acid, which increases brain toxicity.
        caseUpdate: The pharmacist intervenes, and bicarbonate with potassium is started.
      - text: Lorazepam to slow her breathing
        points: -2
        feedback: Her hyperventilation is protective. A falling pH moves salicylate into the brain.
        caseUpdate: The toxicologist stops the order and starts bicarbonate with potassium.
      - text: A bicarbonate infusion with potassium
        points: 2
        feedback: Alkaline blood keeps salicylate out of the brain, and alkaline urine removes it. Low potassium prevents the urine from turning alkaline.
        caseUpdate: The infusion begins, with a urine pH goal of 7.5 to 8.
  - prompt: |
      Two hours later she is confused and has new crackles. She now needs 4 L/min of oxygen. The
      salicylate level is 96 mg/dL (7.0 mmol/L). Dextrose has not improved her confusion.

      Which treatment should you recommend?
    vitalSigns: { heartRate: 128, respiratoryRate: 36, spo2Percent: 92, bloodPressure: 110/64 }
    options:
      - text: Faster fluids to force a diuresis
        points: -1
        feedback: This removes little salicylate and worsens pulmonary edema.
        caseUpdate: Her crackles spread. The team calls for emergency dialysis.
      - text: Emergency hemodialysis
        points: 2
        feedback: Confusion and new hypoxemia are each an indication. Dialysis removes the drug and corrects acid and fluid balance.
        caseUpdate: The nephrologist comes in, and a catheter is placed.
      - text: Another level in 4 hours
        points: -1
        feedback: She already has signs of life-threatening poisoning.
        caseUpdate: The toxicologist refuses to wait and calls for emergency dialysis.
      - text: Heated high-flow oxygen alone
        points: 0
        feedback: It may support her oxygenation, but it removes no drug.
        caseUpdate: Her SpO₂ improves while her confusion deepens. Dialysis is requested.
  - prompt: |
      Before dialysis can start, she becomes unresponsive and vomits. She must be intubated. She is
      still breathing deeply, at about 20 L/min.

      Which plan should you recommend?
    vitalSigns: { heartRate: 132, respiratoryRate: 36, spo2Percent: 91, bloodPressure: 108/62 }
    options:
      - text: Routine induction with no special preparation
        points: 0
        feedback: The airway is secured, but even a routine apnea can drop her pH sharply.
        caseUpdate: She has a run of wide beats that settles with bicarbonate after the tube is in.
      - text: Sedation to slow her breathing before laryngoscopy
        points: -2
        feedback: Slowing her breathing removes her main defense against acidemia.
        caseUpdate: The toxicologist objects. She receives bicarbonate and is intubated quickly.
      - text: A trial of bilevel ventilation by full face mask
        points: -2
        feedback: An unresponsive, vomiting patient is likely to aspirate.
        caseUpdate: She needs suctioning again, then receives bicarbonate and is intubated.
      - text: A bicarbonate bolus and the briefest possible apnea
        points: 2
        feedback: Any pause lets PaCO₂ rise and pH fall, which drives salicylate into the brain.
        caseUpdate: The most experienced operator places the tube in seconds.
  - prompt: |
      The tube is confirmed, and she is still paralyzed. Her last PaCO₂ before intubation was 19 mm
      Hg.

      Which tidal volume and rate should you set?
    vitalSigns: { heartRate: 130, respiratoryRate: 32, spo2Percent: 96, bloodPressure: 106/62 }
    options:
      - text: 360 mL at 14/min
        points: -2
        feedback: About 5 L/min is a quarter of what she was breathing.
        caseUpdate: Her PETCO₂ climbs fast and her pressure falls. The settings are raised to 480 mL at 34/min.
      - text: 420 mL at 20/min
        points: -1
        feedback: About 8 L/min would suit many patients, but it lets her PaCO₂ double.
        caseUpdate: Her PETCO₂ climbs. The settings are raised to 480 mL at 34/min.
      - text: 480 mL at 34/min
        points: 2
        feedback: At 8 mL/kg, about 16 L/min comes close to her own ventilation. Check for air trapping and repeat the gas soon.
        caseUpdate: Expiratory flow reaches zero before each breath, and dialysis begins.
      - text: 900 mL at 20/min
        points: -1
        feedback: The minute volume is near her own, but 15 mL/kg injures edematous lungs.
        caseUpdate: Pplat reaches 38 cm H₂O. The settings are changed to 480 mL at 34/min.
  - prompt: |
      Dialysis is under way. Her pH is 7.47, PaCO₂ 24 mm Hg and HCO₃⁻ 17 mEq/L. Pplat is 24 cm H₂O
      with no auto-PEEP. A resident asks you to correct the low PaCO₂.

      What should you recommend?
    vitalSigns: { heartRate: 112, respiratoryRate: 34, spo2Percent: 96, bloodPressure: 114/68 }
    options:
      - text: Keep the ventilation and repeat gases often
        points: 2
        feedback: Mild alkalemia is the goal until the salicylate has been removed.
        caseUpdate: Her level falls through the night. She is extubated 2 days later and meets the mental health team.
      - text: Raise the rate to reach a pH above 7.60
        points: -1
        feedback: Severe alkalemia adds a risk of arrhythmia, and a faster rate may trap air.
        caseUpdate: Auto-PEEP appears and the rate is restored. She recovers after dialysis.
      - text: Lower the rate to reach a PaCO₂ of 40 mm Hg
        points: -2
        feedback: At this HCO₃⁻, her pH would fall to about 7.25.
        caseUpdate: Her pH drops and the rate is restored. She recovers after a longer stay.
      - text: Add dead space to the ventilator circuit
        points: -1
        feedback: Raising PaCO₂ by any method moves salicylate into the brain.
        caseUpdate: The toxicologist has it removed. She recovers after dialysis.
