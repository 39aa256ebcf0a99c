id: breathless-before-dawn
title: Breathless before dawn
setting: ED
outlineCode: DCJ.cardiovascular
caseText: >-
  A 72-year-old woman with hypertension and a previous myocardial infarction wakes at 3 a.m. unable
  to breathe. Her son drives her to the emergency department. She is alert, sweating and sitting
  bolt upright, and she speaks two or three words at a time.
steps:
  - prompt: |
      The triage nurse has applied a nonrebreathing mask. A cardiac monitor is attached and an IV is
      being placed.

      What should you assess first?
    vitalSigns: { heartRate: 118, respiratoryRate: 34, spo2Percent: 86, bloodPressure: 204/112 }
    options:
      - text: Breath sounds, heart sounds and neck veins
        points: 2
        feedback: These take under a minute and separate edema from bronchospasm and pneumothorax.
        caseUpdate: You complete the examination while the nurse secures the IV.
      - text: An arterial blood gas with CO-oximetry
        points: 0
        feedback: A gas will grade the severity but will not reveal the cause.
        caseUpdate: The sample goes to the analyzer, and the physician asks what you hear in the chest.
      - text: Chest CT with intravenous contrast
        points: -2
        feedback: Lying flat outside the department is unsafe for a patient in this much distress.
        caseUpdate: She panics as the stretcher is lowered. You sit her up and examine her instead.
      - text: Peak flow before and after a bronchodilator
        points: -1
        feedback: She is too breathless for forced maneuvers and would have to remove her oxygen.
        caseUpdate: Her SpO₂ dips to 81% with the mask off. You replace it and examine her.
  - prompt: |
      There are crackles to the upper lung fields, faint wheezes, an S₃ and distended neck veins.
      Ultrasound shows B-lines throughout both lungs. A gas on the mask shows pH 7.29, PaCO₂ 50 mm
      Hg, PaO₂ 57 mm Hg and HCO₃⁻ 23 mEq/L. She follows commands.

      Which respiratory support should you recommend?
    vitalSigns: { heartRate: 120, respiratoryRate: 36, spo2Percent: 86, bloodPressure: 206/114 }
    options:
      - text: High-flow nasal oxygen at 50 L/min
        points: 1
        feedback: It improves oxygenation but provides little pressure to unload the heart.
        caseUpdate: Her SpO₂ reaches 89%, but her effort is unchanged. The team changes to mask CPAP.
      - text: Continuous albuterol by aerosol mask
        points: -1
        feedback: The wheeze comes from airway edema, and albuterol adds to the tachycardia.
        caseUpdate: Her heart rate climbs with no relief. The physician orders mask CPAP.
      - text: Immediate intubation and ventilation
        points: -1
        feedback: An alert patient with a rapidly reversible problem should have a noninvasive trial first.
        caseUpdate: Mask CPAP is applied for preoxygenation, and she improves enough to defer intubation.
      - text: Mask CPAP at 10 cm H₂O with oxygen
        points: 2
        feedback: Positive pressure reopens flooded alveoli and reduces preload and afterload. Bilevel ventilation would work as well.
        caseUpdate: You hold the mask and coach her until she accepts the straps.
  - prompt: |
      On CPAP of 10 cm H₂O and an FiO₂ of 0.80, she is a little calmer. Furosemide has been ordered.
      The ECG shows sinus tachycardia and old Q waves without ST elevation.

      Which additional drug should you suggest?
    vitalSigns: { heartRate: 112, respiratoryRate: 30, spo2Percent: 93, bloodPressure: 198/108 }
    options:
      - text: Intravenous dobutamine
        points: -1
        feedback: She has no sign of low output, and an inotrope would increase cardiac oxygen demand.
        caseUpdate: The physician points to her blood pressure and orders nitroglycerin.
      - text: Intravenous metoprolol
        points: -2
        feedback: Beta blockade can tip an acutely failing ventricle into shock.
        caseUpdate: The pharmacist questions the order, and nitroglycerin is started instead.
      - text: Intravenous morphine
        points: -1
        feedback: She is already retaining CO₂, and morphine is linked to more intubations in pulmonary edema.
        caseUpdate: A small dose makes her briefly drowsy. The physician starts nitroglycerin.
      - text: Intravenous nitroglycerin
        points: 2
        feedback: Rapidly lowering preload and afterload treats the cause of hypertensive edema.
        caseUpdate: The infusion is started and titrated upward every few minutes.
  - prompt: |
      Forty-five minutes later, she speaks in sentences and has passed 600 mL of urine. The
      physician asks whether her ventilation has recovered.

      Which information best answers that question?
    vitalSigns: { heartRate: 94, respiratoryRate: 22, spo2Percent: 99, bloodPressure: 152/86 }
    options:
      - text: A repeat blood gas
        points: 2
        feedback: Only pH and PaCO₂ confirm that the respiratory acidosis has cleared.
        caseUpdate: You draw the sample without interrupting CPAP.
      - text: The pulse oximetry trend
        points: -1
        feedback: On a high FiO₂, saturation can stay normal while PaCO₂ rises.
        caseUpdate: The physician notes that this shows only oxygenation and requests a gas.
      - text: A repeat chest radiograph
        points: 0
        feedback: The image lags behind recovery and does not measure ventilation.
        caseUpdate: The edema looks much the same. A blood gas is requested.
      - text: End-tidal CO₂ under the mask
        points: 0
        feedback: Mask flow dilutes the sample, and edema widens the gap from the arterial value.
        caseUpdate: The reading varies from breath to breath, so you draw a gas.
  - prompt: |
      On CPAP of 10 cm H₂O and an FiO₂ of 0.80, the gas shows pH 7.38, PaCO₂ 42 mm Hg, PaO₂ 188 mm
      Hg and HCO₃⁻ 24 mEq/L. Crackles remain over the lower half of both lungs.

      Which change should you make?
    vitalSigns: { heartRate: 90, respiratoryRate: 20, spo2Percent: 100, bloodPressure: 146/82 }
    options:
      - text: Change to a nasal cannula at 2 L/min
        points: -1
        feedback: Removing both the pressure and most of the oxygen at once invites a relapse.
        caseUpdate: Her dyspnea returns. You restart CPAP and then wean the FiO₂.
      - text: Keep the settings for another hour
        points: 0
        feedback: This leaves her needlessly hyperoxic.
        caseUpdate: The physician sees the PaO₂ and asks you to reduce the FiO₂.
      - text: Lower the FiO₂ in steps by oximetry
        points: 2
        feedback: She is hyperoxic, and excess oxygen constricts coronary arteries. The pressure is still needed.
        caseUpdate: Her SpO₂ holds at 96% as the FiO₂ comes down.
      - text: Raise the CPAP to 14 cm H₂O
        points: -1
        feedback: Oxygenation is more than adequate, and extra pressure adds leak and the risk of hypotension.
        caseUpdate: The mask leaks and she complains. You return to 10 cm H₂O and wean the FiO₂.
  - prompt: |
      Three hours later she has passed 1.6 L of urine. She is comfortable on CPAP of 5 cm H₂O and an
      FiO₂ of 0.30, with a few crackles at the bases.

      What should you recommend now?
    vitalSigns: { heartRate: 80, respiratoryRate: 16, spo2Percent: 96, bloodPressure: 132/76 }
    options:
      - text: A change to bilevel ventilation
        points: -1
        feedback: Her PaCO₂ and effort are normal, so she needs no inspiratory support.
        caseUpdate: She finds the pressure changes uncomfortable. She is admitted on a cannula instead.
      - text: Uninterrupted CPAP for 24 hours
        points: 0
        feedback: Continuing after recovery adds discomfort and the risk of skin injury.
        caseUpdate: She asks to remove the mask for a drink and does well on a cannula. She is admitted.
      - text: A monitored trial on a nasal cannula
        points: 2
        feedback: The cause is controlled and she needs only minimal support.
        caseUpdate: She stays at 95% on 2 L/min and is admitted to the cardiac unit.
      - text: Discharge home on room air
        points: -2
        feedback: She has just had respiratory failure, and its trigger has not been found.
        caseUpdate: The physician declines and admits her on a cannula for troponin testing and echocardiography.
