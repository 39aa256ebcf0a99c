id: third-day-of-sepsis
title: The third day of sepsis
setting: ICU
outlineCode: DCJ.ards
caseText: >-
  A 51-year-old woman is moved to the ICU on the third day of treatment for sepsis from a
  kidney infection. Her blood pressure has recovered, but she needs more and more oxygen. She
  has no heart or lung disease and wants full treatment.
steps:
  - prompt: |
      She is alert on a nonrebreathing mask at 15 L/min. Her gas shows pH 7.46, PaCO₂ 32 mm Hg,
      PaO₂ 56 mm Hg and HCO₃⁻ 22 mEq/L. She is nauseated and vomited an hour ago.

      Which support should you recommend?
    vitalSigns: { heartRate: 112, respiratoryRate: 30, spo2Percent: 89, bloodPressure: 128/74 }
    options:
      - text: Immediate intubation
        points: 0
        feedback: She may come to need it, but she is alert and stable enough for a closely watched trial.
        caseUpdate: The intensivist chooses a trial of high flow first.
      - text: Bilevel ventilation by face mask
        points: -1
        feedback: Her ventilation is adequate, and vomiting into a strapped mask risks aspiration.
        caseUpdate: She retches and pulls the mask off. You change to a high-flow cannula.
      - text: Air-entrainment mask at 50%
        points: -1
        feedback: This lowers her FiO₂, and its total flow is below her demand.
        caseUpdate: Her SpO₂ falls to 84%, and you change to a high-flow cannula.
      - text: High-flow cannula at 60 L/min
        points: 2
        feedback: It supplies a high, steady FiO₂ and reduces her work without covering her mouth.
        caseUpdate: You start at an FiO₂ of 1.00 and titrate down as she settles.
  - prompt: |
      On 60 L/min and an FiO₂ of 0.60, she feels a little better. You hear crackles on both sides.
      The team wants to know why she is hypoxemic.

      Which assessment is most useful?
    vitalSigns: { heartRate: 106, respiratoryRate: 28, spo2Percent: 93, bloodPressure: 126/72 }
    options:
      - text: Repeat urine culture and white cell count
        points: 0
        feedback: These follow the infection but will not show what is happening in her lungs.
        caseUpdate: The white count is still high. Bedside imaging is ordered.
      - text: Chest radiograph and bedside echocardiogram
        points: 2
        feedback: Together they show whether there is edema and whether the heart explains it.
        caseUpdate: Both are done without moving her.
      - text: Vital capacity and inspiratory pressure
        points: 0
        feedback: Nothing suggests muscle weakness, and she would have to interrupt her oxygen.
        caseUpdate: She desaturates during the attempt. Bedside imaging is ordered.
      - text: Bronchoscopy with bronchoalveolar lavage
        points: -1
        feedback: Sedation and lavage could precipitate respiratory arrest.
        caseUpdate: The intensivist judges it too risky and orders bedside imaging.
  - prompt: |
      There are new bilateral opacities, with normal heart function and no sign of fluid overload.
      Six hours later she needs an FiO₂ of 0.90 at 60 L/min. She is sweating, using her neck
      muscles and becoming confused.

      What should you recommend?
    vitalSigns: { heartRate: 128, respiratoryRate: 38, spo2Percent: 89, bloodPressure: 134/78 }
    options:
      - text: Raise the FiO₂ to 1.00 and review in 2 hours
        points: -2
        feedback: Delay uses up the reserve that she needs for a safe intubation.
        caseUpdate: Within 20 minutes she is harder to rouse, and the team prepares to intubate.
      - text: Turn her prone on high flow
        points: -1
        feedback: Awake proning needs a cooperative patient and must not postpone a needed airway.
        caseUpdate: She cannot tolerate lying on her abdomen. The team prepares to intubate.
      - text: Give morphine to slow her breathing
        points: -2
        feedback: Suppressing her drive does nothing for the shunt and may cause an arrest.
        caseUpdate: The intensivist declines and calls for the airway cart.
      - text: Proceed to intubation
        points: 2
        feedback: She has ARDS, her ROX index has fallen from 5.5 to 2.6, and her mental state is changing. High flow has failed.
        caseUpdate: The team gathers while you prepare the airway equipment.
  - prompt: |
      She has not vomited again, her stomach has been emptied through a gastric tube, and suction
      is ready. The intensivist asks you to preoxygenate her while the drugs are drawn up.

      Which method should you use?
    vitalSigns: { heartRate: 126, respiratoryRate: 36, spo2Percent: 89, bloodPressure: 130/76 }
    options:
      - text: Head up, high-flow cannula at an FiO₂ of 1.00
        points: 1
        feedback: This continues oxygen during apnea, but positive pressure protects better in severe hypoxemia.
        caseUpdate: Her SpO₂ dips to 84% during intubation and then recovers.
      - text: Head up, sealed mask, 100% oxygen with PEEP
        points: 2
        feedback: In a shunt, pressure recruits lung that oxygen alone cannot reach, and sitting up adds volume.
        caseUpdate: Her SpO₂ reaches 97% and stays above 92% during intubation.
      - text: Lying flat, nonrebreathing mask at 15 L/min
        points: -1
        feedback: This is less support than she already has, in a position that shrinks her lungs.
        caseUpdate: Her SpO₂ falls to 80%. You raise her head and use a sealed mask with PEEP before intubation.
      - text: Lying flat, forceful bag-mask breaths
        points: -2
        feedback: Forceful breaths inflate the stomach and invite aspiration.
        caseUpdate: Her abdomen swells. You vent the gastric tube and change to gentle support with PEEP before intubation.
  - prompt: |
      Waveform capnography confirms the tube, and breath sounds are equal. She is 165 cm (65 in)
      tall and weighs 92 kg. You select volume control at 26/min with a PEEP of 12 cm H₂O.

      Which tidal volume should you set?
    vitalSigns: { heartRate: 116, respiratoryRate: 26, spo2Percent: 93, bloodPressure: 108/64 }
    options:
      - text: '170 mL'
        points: -1
        feedback: This is 3 mL/kg of predicted weight, little more than her dead space.
        caseUpdate: Her PaCO₂ climbs quickly, and you raise the volume to 340 mL.
      - text: '340 mL'
        points: 2
        feedback: Her predicted weight is 45.5 + 2.3 × 5 = 57 kg, and 6 mL/kg is about 340 mL.
        caseUpdate: Her plateau pressure is 26 cm H₂O.
      - text: '550 mL'
        points: -1
        feedback: This is 6 mL/kg of actual weight, but lung size follows height.
        caseUpdate: Her plateau pressure is 35 cm H₂O, and you reduce the volume to 340 mL.
      - text: '700 mL'
        points: -2
        feedback: Volumes near 12 mL/kg of predicted weight increase mortality in ARDS.
        caseUpdate: Her plateau pressure exceeds 40 cm H₂O, and you reduce the volume to 340 mL.
  - prompt: |
      Twelve hours later she is sedated and synchronous on 340 mL, a PEEP of 14 cm H₂O and an FiO₂
      of 0.80. Plateau pressure is 28 cm H₂O. Her gas shows pH 7.30, PaCO₂ 50 mm Hg, PaO₂ 68 mm Hg
      and HCO₃⁻ 24 mEq/L.

      What should you recommend next?
    vitalSigns: { heartRate: 102, respiratoryRate: 26, spo2Percent: 91, bloodPressure: 112/66 }
    options:
      - text: A larger tidal volume to correct the pH
        points: -1
        feedback: A pH of 7.30 is acceptable, and larger breaths would push the plateau above 30 cm H₂O.
        caseUpdate: The plateau rises to 33 cm H₂O. The team restores the volume and turns her prone.
      - text: Prone positioning for 16 hours
        points: 2
        feedback: Her P/F ratio is 85 despite protective ventilation. Long prone sessions reduce mortality when it is below 150.
        caseUpdate: Four hours after the turn, her FiO₂ is down to 0.55.
      - text: Inhaled nitric oxide at 20 ppm
        points: 0
        feedback: It can raise PaO₂ briefly but does not improve survival.
        caseUpdate: Her saturation rises slightly. It improves much more when the team turns her prone.
      - text: Cannulation for extracorporeal support
        points: 0
        feedback: This is considered when proning and protective ventilation have failed.
        caseUpdate: The referral center advises proning first, and she responds.
